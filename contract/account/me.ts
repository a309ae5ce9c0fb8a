import * as z from 'zod';
import {whenUnknown} from '../common/unknown.ts';
import {entitlementView} from '../billing/views.ts';
import {endpoint} from '../common/endpoint.ts';
import {serverEvent} from '../common/event.ts';
import {LANGUAGES} from '../common/wording.ts';
import {ownProfile} from '../profile/views.ts';

const meView = z.object({
  userId: z.string(),
  email: z.string(),
  role: whenUnknown(z.enum(['member', 'moderator']), () => 'member'),
  language: whenUnknown(z.enum(LANGUAGES), () => 'en'),
  profile: ownProfile.nullable(),
  entitlement: entitlementView,
  coins: z.number(),
});
export type Me = z.infer<typeof meView>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The account with its profile, entitlement and coins',
  access: 'activeAccount',
  about: ['me'],
  response: meView,
});

export const getBadges = endpoint({
  method: 'GET',
  path: '/me/badges',
  summary: 'What waits for the member, without the lists themselves',
  access: 'activeAccount',
  about: ['friends', 'notices', 'dates', 'people'],
  response: z.object({
    /** Counted up to 100. */
    friendRequests: z.number(),
    unreadNotices: z.number(),
    /** Whether `GET /dates?awaiting=check_in` has any. */
    awaitsCheckIn: z.boolean(),
  }),
});

export const setLanguage = endpoint({
  method: 'PUT',
  path: '/me/language',
  summary: 'Choose the language of mail and notifications',
  access: 'activeAccount',
  changes: [],
  ifLost: 'background',
  body: z.object({language: z.enum(LANGUAGES)}),
});

/** Something in `GET /me` changed. */
export const meChanged = serverEvent('me.changed', z.object({}), ['me']);

/** The server closes the sockets of that session, or of all of them when it is null. */
export const sessionEnded = serverEvent(
  'session.ended',
  z.object({
    sessionId: z.string().nullable(),
    reason: z.enum(['signed_out', 'suspended', 'deleted']),
  }),
);
