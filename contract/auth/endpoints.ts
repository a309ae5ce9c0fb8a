import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {obeys, text} from '../common/schemas.ts';
import {LANGUAGES} from '../common/wording.ts';
import {cleanCode, cleanEmail, codeRule, emailRule} from './rules.ts';

export const authErrors = defineErrors('auth', {
  invalid_code: {status: 400},
});

export const email = z.string().overwrite(cleanEmail).check(obeys(emailRule));
const code = z.string().overwrite(cleanCode).check(obeys(codeRule));
export const addressProof = z.object({email, code});

export const sessionView = z.object({
  accessToken: z.string(),
  /** Null when it was set as an HttpOnly cookie instead. */
  refreshToken: z.string().nullable(),
  /** Can end this session and nothing else, so a device that signed out offline may keep it. */
  signOutToken: z.string(),
  userId: z.string(),
});
export type SessionView = z.infer<typeof sessionView>;

/** A random text that the page keeps. The cookie then works only together with it. */
const cookieKey = z
  .string()
  .regex(/^[\w-]{20,100}$/)
  .optional();

export const newSessionOptions = z.object({
  /** For browsers, where scripts must not be able to read the refresh token. */
  useCookie: z.boolean().optional(),
  cookieKey,
  deviceName: text({min: 0, max: 120}).optional(),
});

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a six-digit sign-in code and a link, whether or not the address has an account',
  access: 'public',
  changes: [],
  ifLost: 'receipt',
  body: z.object({email}),
  errors: [commonErrors.rate_limited],
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/session',
  summary: 'Exchange a code for a session, creating the account if it is new',
  access: 'public',
  changes: [],
  ifLost: 'receipt',
  body: addressProof.extend(newSessionOptions.shape),
  response: sessionView,
  errors: [authErrors.invalid_code, commonErrors.rate_limited],
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Rotate the refresh token, taken from the body or else from the cookie',
  access: 'public',
  changes: [],
  ifLost: 'background',
  body: z.object({refreshToken: z.string().max(200).optional(), cookieKey}),
  response: sessionView,
  errors: [commonErrors.unauthorized],
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the session that the token came with, if it is still open',
  access: 'public',
  changes: [],
  ifLost: 'background',
  body: z.object({signOutToken: z.string().max(200)}),
});

export const setDeviceLanguage = endpoint({
  method: 'PUT',
  path: '/me/device/language',
  summary: 'Choose the language of this device’s notifications, in place of the account’s',
  access: 'activeAccount',
  changes: [],
  ifLost: 'background',
  body: z.object({language: z.enum(LANGUAGES)}),
});
