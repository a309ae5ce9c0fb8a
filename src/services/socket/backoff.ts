const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 20_000;

/** Doubles with each failure. The jitter keeps a restarted server from meeting every app at once. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}
