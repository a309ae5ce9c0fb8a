import {getApps} from '@react-native-firebase/app';

let autoInit = false;
const subscription = () => jest.fn(() => () => undefined);

export function getMessaging(): object {
  if (getApps().length === 0) throw new Error('There is no default Firebase app');
  return {};
}

export const isAutoInitEnabled = (): boolean => autoInit;
export async function setAutoInitEnabled(_: object, enabled: boolean): Promise<void> {
  autoInit = enabled;
}

export const getToken = jest.fn(async () => 'token-1');
export const deleteToken = jest.fn(async () => undefined);
export const getInitialNotification = jest.fn(async () => null);
export const setBackgroundMessageHandler = jest.fn();
export const onTokenRefresh = subscription();
export const onMessage = subscription();
export const onNotificationOpenedApp = subscription();
