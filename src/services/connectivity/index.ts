import NetInfo from '@react-native-community/netinfo';

// Whether our own server answers is what matters, so no third party is asked about the internet.
NetInfo.configure({reachabilityShouldRun: () => false});

let hasNetwork = true;
let serverAnswers = true;
let failures = 0;
const listeners = new Set<(online: boolean) => void>();

/** False without a network, and from a timeout or network error until the server next answers. */
export function isOnline(): boolean {
  return hasNetwork && serverAnswers;
}

function change(apply: () => void): void {
  const before = isOnline();
  apply();
  if (isOnline() !== before) listeners.forEach(listener => listener(!before));
}

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function reportServerAnswered(answered: boolean): void {
  change(() => {
    serverAnswers = answered;
    hasNetwork ||= answered;
  });
}

/**
 * Call as a request starts, and report to the result. An answer to a request from before the last
 * failure proves nothing, and reloading on it would repeat a call that always fails without a pause.
 */
export function startAttempt(): (answered: boolean) => void {
  const failuresBefore = failures;
  return answered => {
    if (!answered) failures++;
    else if (failures !== failuresBefore) return;
    reportServerAnswered(answered);
  };
}

const PROBE_EVERY_MS = 3_000;

/** Follows the network and, while offline, keeps calling `probe`. Returns a way to stop. */
export function watchConnectivity(probe: () => Promise<unknown>): () => void {
  let probing = false;
  async function probeIfOffline() {
    if (isOnline() || probing) return;
    probing = true;
    await probe();
    probing = false;
  }

  const timer = setInterval(() => void probeIfOffline(), PROBE_EVERY_MS);
  const stopListening = NetInfo.addEventListener(({isConnected}) => {
    change(() => (hasNetwork = isConnected !== false));
    if (hasNetwork) void probeIfOffline();
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
