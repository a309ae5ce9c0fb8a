const TOLERANCE_MS = 1_000;

let aheadByMs = 0;
const listeners = new Set<() => void>();

/** The server's time. Compare its moments with this, since a device's clock may be hours off. */
export function serverNow(): Date {
  return new Date(Date.now() + aheadByMs);
}

/** The server read its clock somewhere between `sentAt`, by the device's clock, and now. */
export function learnServerTime(told: unknown, sentAt: number): void {
  const time = typeof told === 'string' ? Date.parse(told) : NaN;
  const earliest = sentAt + aheadByMs - TOLERANCE_MS;
  const latest = serverNow().getTime() + TOLERANCE_MS;
  if (Number.isNaN(time) || (time >= earliest && time <= latest)) return;
  aheadByMs = time - Date.now();
  listeners.forEach(listener => listener());
}

export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
