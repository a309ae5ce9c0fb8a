import type {PushService} from './types';

export type {PushAddress, PushPermission, ReceivedPush} from './types';

// Only phones get pushes. An open page learns everything through the socket.
export const startPush: PushService['startPush'] = () => undefined;

export const checkPushPermission: PushService['checkPushPermission'] = () =>
  Promise.resolve('unsupported');

export const requestPushPermission: PushService['requestPushPermission'] = () =>
  checkPushPermission();

export const getPushAddress: PushService['getPushAddress'] = () =>
  Promise.reject(new Error('A browser has no push address.'));

export const dropPushAddress: PushService['dropPushAddress'] = () => Promise.resolve();

export const listenToPush: PushService['listenToPush'] = () => () => undefined;
