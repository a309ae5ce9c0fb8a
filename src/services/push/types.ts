import type {PushData} from '#contract/notifications/push';

/** `unsupported` is a browser, or a build without Firebase's files. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface PushAddress {
  platform: 'ios' | 'android';
  pushToken: string;
}

export interface ReceivedPush extends PushData {
  text: string;
}

export interface PushListeners {
  onAddress(address: PushAddress): void;
  /** While the app is in front, the system shows nothing by itself. */
  onArrive(push: ReceivedPush): void;
  /** A tap on a push, including the one that started the app. */
  onOpen(push: ReceivedPush): void;
}

export interface PushService {
  /** Call once, before the app is registered. */
  startPush(): void;
  checkPushPermission(): Promise<PushPermission>;
  requestPushPermission(): Promise<PushPermission>;
  /** The first contact with Firebase, so call it only once permission is granted. */
  getPushAddress(): Promise<PushAddress>;
  /** Makes the address dead, even if our server never heard of the sign-out. */
  dropPushAddress(): Promise<void>;
  listenToPush(listeners: PushListeners): () => void;
}
