import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {serverEvent} from '../common/event.ts';
import {text} from '../common/schemas.ts';
import {NOTIFICATION_KINDS} from './kinds.ts';

/** `email`: whether the wanted kinds come by mail when no push reaches the member. */
export const NOTIFICATION_SWITCHES = [...NOTIFICATION_KINDS, 'email'] as const;
const switchName = z.enum(NOTIFICATION_SWITCHES);

const notificationSettings = z.record(switchName, z.boolean());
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
  ifLost: 'background',
  body: deviceRegistration,
});

export const getNotificationSettings = endpoint({
  method: 'GET',
  path: '/notifications/settings',
  summary: 'The kinds of notification that the member wants, and whether also by mail',
  access: 'activeAccount',
  about: ['notificationSettings'],
  response: notificationSettings,
});

export const changeNotificationSettings = endpoint({
  method: 'PATCH',
  path: '/notifications/settings',
  summary: 'Switch kinds of notification, or mail, on or off, leaving the others as they are',
  access: 'activeAccount',
  changes: ['notificationSettings'],
  ifLost: 'repeat',
  body: z.partialRecord(switchName, z.boolean()),
  response: notificationSettings,
});

export const WAITING_LINKS_LISTED = 100;

export const getWaitingNews = endpoint({
  method: 'GET',
  path: '/notifications/waiting',
  summary: 'The screens with news that the next mail would tell of, apart from messages',
  access: 'activeAccount',
  about: ['waitingNews'],
  response: z.object({links: z.array(z.string())}),
});

export const markNewsSeen = endpoint({
  method: 'POST',
  path: '/notifications/seen',
  summary: 'Leave the news on these screens out of the next mail',
  access: 'activeAccount',
  changes: ['waitingNews'],
  ifLost: 'background',
  body: z.object({links: z.array(text({min: 1, max: 200})).max(WAITING_LINKS_LISTED)}),
});

export const newsIsWaiting = serverEvent('notifications.waiting', z.object({}), ['waitingNews']);

export const notificationSettingsChanged = serverEvent('notifications.changed', z.object({}), [
  'notificationSettings',
]);
