import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {text} from '../common/schemas.ts';
import {NOTIFICATION_KINDS} from './kinds.ts';

const kind = z.enum(NOTIFICATION_KINDS);

const notificationSettings = z.record(kind, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettings>;

const deviceRegistration = z.object({
  installationId: text({min: 1, max: 100}),
  platform: z.enum(['ios', 'android']),
  pushToken: z.string().regex(/^[\w:.-]{1,1000}$/),
});
export type DeviceRegistration = z.infer<typeof deviceRegistration>;

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/notifications/device',
  summary: 'Send pushes to this phone for as long as this session lasts',
  access: 'activeAccount',
  changes: [],
  ifLost: 'repeat',
  body: deviceRegistration,
});

export const getNotificationSettings = endpoint({
  method: 'GET',
  path: '/notifications/settings',
  summary: 'The kinds of push that the member wants',
  access: 'activeAccount',
  about: ['notificationSettings'],
  response: notificationSettings,
});

export const changeNotificationSettings = endpoint({
  method: 'PATCH',
  path: '/notifications/settings',
  summary: 'Switch kinds of push on or off, leaving the others as they are',
  access: 'activeAccount',
  changes: ['notificationSettings'],
  ifLost: 'repeat',
  body: z.partialRecord(kind, z.boolean()),
  response: notificationSettings,
});
