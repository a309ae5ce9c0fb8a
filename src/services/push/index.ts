import {getApps} from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  isAutoInitEnabled,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setAutoInitEnabled,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import {Platform} from 'react-native';
import {pushData} from '#contract/notifications/push';
import {checkNotificationAccess, requestNotificationAccess, type Access} from '../permissions';
import type {PushAddress, PushPermission, PushService, ReceivedPush} from './types';

export type {PushAddress, PushPermission, ReceivedPush} from './types';

const hasFirebase = () => getApps().length > 0;

function addressOf(pushToken: string): PushAddress {
  return {platform: Platform.OS === 'ios' ? 'ios' : 'android', pushToken};
}

async function permissionFrom(learn: () => Promise<Access>): Promise<PushPermission> {
  const access = hasFirebase() ? await learn() : 'unavailable';
  return access === 'unavailable' ? 'unsupported' : access;
}

function relayTo(listener: (push: ReceivedPush) => void) {
  return (message: RemoteMessage | null) => {
    const {data} = pushData.safeParse(message?.data);
    if (data) listener({...data, text: message?.notification?.body ?? ''});
  };
}

let askedForInitial = false;

/**
 * iOS keeps every tapped push as the initial one, so asking again would open it again. Android
 * gives each once, and its process outlives the screen, so there a later start has its own.
 */
async function takeInitialPush(): Promise<RemoteMessage | null> {
  if (askedForInitial && Platform.OS === 'ios') return null;
  askedForInitial = true;
  return getInitialNotification(getMessaging());
}

export const startPush: PushService['startPush'] = () => {
  askedForInitial = false;
  // The system shows a push in the background, but Android starts this task for it all the same.
  if (hasFirebase()) setBackgroundMessageHandler(getMessaging(), () => Promise.resolve());
};

export const checkPushPermission: PushService['checkPushPermission'] = () =>
  permissionFrom(checkNotificationAccess);

export const requestPushPermission: PushService['requestPushPermission'] = () =>
  permissionFrom(requestNotificationAccess);

export const getPushAddress: PushService['getPushAddress'] = async () => {
  await setAutoInitEnabled(getMessaging(), true);
  return addressOf(await getToken(getMessaging()));
};

export const dropPushAddress: PushService['dropPushAddress'] = async () => {
  if (!hasFirebase() || !isAutoInitEnabled(getMessaging())) return;
  // In this order, a deletion that fails offline is tried again by the next call.
  await deleteToken(getMessaging());
  await setAutoInitEnabled(getMessaging(), false);
};

export const listenToPush: PushService['listenToPush'] = ({onAddress, onArrive, onOpen}) => {
  if (!hasFirebase()) return () => undefined;
  const messaging = getMessaging();
  void takeInitialPush().then(relayTo(onOpen));
  const stops = [
    onTokenRefresh(messaging, token => onAddress(addressOf(token))),
    onMessage(messaging, relayTo(onArrive)),
    onNotificationOpenedApp(messaging, relayTo(onOpen)),
  ];
  return () => stops.forEach(stop => stop());
};
