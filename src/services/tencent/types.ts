import type {DeliveryView} from '#contract/chat/views';

/** The part of Tencent's SDK that the app uses. It never sends through it. */
export interface TencentSdk {
  login(options: {userID: string; userSig: string}): Promise<unknown>;
  on(event: string, handler: (event: {data?: unknown}) => void): void;
  destroy(): Promise<unknown>;
}

/**
 * `connected`: messages arrive, through Tencent or else our socket. `disconnected`: the link was
 * lost a moment ago. `evicted`: another device of the member took it.
 */
export type TencentStatus = 'connected' | 'disconnected' | 'evicted';

export interface TencentOptions {
  /** A fresh login from our server, or undefined when it could not be asked. */
  fetchDelivery: () => Promise<DeliveryView | undefined>;
  loadSdk: (sdkAppId: number) => Promise<TencentSdk>;
  /** Something happened. What it was is read from our API, since clients can edit Tencent's copy. */
  onActivity: () => void;
  onStatus: (status: TencentStatus) => void;
  retryDelayMs: (failures: number) => number;
}

export interface TencentLink {
  /** Takes the connection back after an eviction. */
  reconnect(): void;
  stop(): void;
}
