import type {TencentLink, TencentOptions, TencentSdk, TencentStatus} from './types';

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
/** How long a lost link may take to come back before our own socket is relied on. */
export const GRACE_MS = 10_000;

/** Asks the server whether Tencent Cloud Chat is in use and, if it is, stays logged in to it. */
export function linkToTencent(options: TencentOptions): TencentLink {
  const {fetchDelivery, loadSdk, onActivity, onStatus, retryDelayMs} = options;
  let phase: 'logging_in' | 'logged_in' | 'waiting' | 'evicted' | 'stopped' = 'logging_in';
  let sdk: TencentSdk | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let grace: ReturnType<typeof setTimeout> | undefined;
  let isLinked = false;
  let failures = 0;
  const isStopped = () => phase === 'stopped';

  function release() {
    // It rejects while a login is unfinished, and nobody is listening to it any more.
    sdk?.destroy().catch(() => {});
  }

  function report(status: TencentStatus) {
    clearTimeout(grace);
    onStatus(status);
  }

  function connected() {
    isLinked = true;
    report('connected');
    onActivity();
  }

  function lost() {
    if (!isLinked) return;
    isLinked = false;
    report('disconnected');
    grace = setTimeout(() => report('connected'), GRACE_MS);
  }

  function tryLater() {
    if (phase !== 'logging_in' && phase !== 'logged_in') return;
    // A login that failed leaves delivery to our socket, so nobody need wait for the next one.
    if (phase === 'logging_in') report('connected');
    else lost();
    phase = 'waiting';
    retry = setTimeout(reconnect, retryDelayMs(failures++));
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
      else lost();
    });
    on(EVENT.KICKED_OUT, ({type = ''}) => {
      if (!EVICTIONS.includes(type)) return tryLater();
      // Logging in again unasked would make two devices evict each other for ever.
      clearTimeout(retry);
      phase = 'evicted';
      isLinked = false;
      report('evicted');
    });
  }

  async function logIn() {
    const delivery = await fetchDelivery();
    if (!delivery) return tryLater();
    if (isStopped()) return;
    if (!delivery.tencent) return report('connected');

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
      clearTimeout(grace);
      release();
    },
  };
}
