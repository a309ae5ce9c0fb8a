import type {TencentLink, TencentOptions, TencentSdk} from './types';

// The values of the SDK's `EVENT`, repeated here so that it is loaded only when in use.
export const EVENT = {
  SDK_READY: 'sdkStateReady',
  SDK_NOT_READY: 'sdkStateNotReady',
  MESSAGE_RECEIVED: 'onMessageReceived',
  CONVERSATION_LIST_UPDATED: 'onConversationListUpdated',
  KICKED_OUT: 'kickedOut',
  NET_STATE_CHANGE: 'netStateChange',
};
const EVICTIONS = ['multipleAccount', 'multipleDevice'];

/** Asks the server whether Tencent Cloud Chat is in use and, if it is, stays logged in to it. */
export function linkToTencent(options: TencentOptions): TencentLink {
  const {fetchDelivery, loadSdk, onActivity, onStatus, retryDelayMs} = options;
  let phase: 'logging_in' | 'logged_in' | 'waiting' | 'evicted' | 'stopped' = 'logging_in';
  let sdk: TencentSdk | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  const isStopped = () => phase === 'stopped';

  function release() {
    // It rejects while a login is unfinished, and nobody is listening to it any more.
    sdk?.destroy().catch(() => {});
  }

  function tryLater() {
    if (phase !== 'logging_in' && phase !== 'logged_in') return;
    phase = 'waiting';
    if (sdk) onStatus('disconnected');
    retry = setTimeout(reconnect, retryDelayMs(failures++));
  }

  function connected() {
    onStatus('connected');
    onActivity();
  }

  function listenTo(source: TencentSdk) {
    const on = (event: string, handler: (data: {type?: string; state?: string}) => void) =>
      source.on(event, ({data}) => isStopped() || handler(data ?? {}));

    on(EVENT.SDK_READY, () => {
      clearTimeout(retry);
      phase = 'logged_in';
      failures = 0;
      connected();
    });
    on(EVENT.SDK_NOT_READY, tryLater);
    on(EVENT.MESSAGE_RECEIVED, onActivity);
    on(EVENT.CONVERSATION_LIST_UPDATED, onActivity);
    on(EVENT.NET_STATE_CHANGE, ({state}) => {
      if (phase !== 'logged_in') return;
      if (state === 'connected') connected();
      else onStatus('disconnected');
    });
    on(EVENT.KICKED_OUT, ({type = ''}) => {
      if (!EVICTIONS.includes(type)) return tryLater();
      // Logging in again unasked would make two devices evict each other for ever.
      clearTimeout(retry);
      phase = 'evicted';
      onStatus('evicted');
    });
  }

  async function logIn() {
    const delivery = await fetchDelivery();
    if (!delivery) return tryLater();
    if (isStopped() || !delivery.tencent) return;

    const {sdkAppId, userId, userSig} = delivery.tencent;
    if (!sdk) {
      sdk = await loadSdk(sdkAppId);
      if (isStopped()) return release();
      listenTo(sdk);
    }
    await sdk.login({userID: userId, userSig});
  }

  function reconnect() {
    if (isStopped()) return;
    clearTimeout(retry);
    phase = 'logging_in';
    logIn().catch(tryLater);
  }

  reconnect();
  return {
    reconnect,
    stop() {
      phase = 'stopped';
      clearTimeout(retry);
      release();
    },
  };
}
