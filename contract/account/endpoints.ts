import * as z from 'zod';
import {addressProof, authErrors, email} from '../auth/endpoints.ts';
import {endpoint, pageOf} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {idParams, instant} from '../common/schemas.ts';

export const accountErrors = defineErrors('account', {
  email_taken: {status: 409},
});

const signedInDevice = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;

export const listSessions = endpoint({
  method: 'GET',
  path: '/me/sessions',
  summary: 'The devices that are signed in',
  access: 'activeAccount',
  about: ['sessions'],
  response: pageOf(signedInDevice),
});

export const endSession = endpoint({
  method: 'DELETE',
  path: '/me/sessions/{id}',
  summary: 'Sign a device out',
  access: 'activeAccount',
  changes: ['sessions'],
  ifLost: 'receipt',
  params: idParams,
  errors: [commonErrors.not_found],
});

export const requestEmailChange = endpoint({
  method: 'POST',
  path: '/me/email/code',
  summary: 'Mail a code to the address that the account is to move to',
  access: 'activeAccount',
  changes: [],
  ifLost: 'receipt',
  body: z.object({email}),
  errors: [commonErrors.rate_limited],
});

export const confirmEmailChange = endpoint({
  method: 'PUT',
  path: '/me/email',
  summary: 'Move the account to the new address',
  access: 'activeAccount',
  changes: ['me', 'sessions'],
  ifLost: 'receipt',
  body: addressProof,
  errors: [authErrors.invalid_code, accountErrors.email_taken, commonErrors.rate_limited],
});

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'All of the account’s data and photos, as a ZIP archive',
  access: 'anyAccount',
  about: [],
  produces: 'application/zip',
  errors: [commonErrors.rate_limited],
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account for good',
  access: 'anyAccount',
  changes: [],
  ifLost: 'receipt',
});
