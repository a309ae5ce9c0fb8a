type Reason = 'invalid_purchase' | 'wrong_app' | 'unknown_product';

/** Asking again would give the same answer. */
export class StoreRejection extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(`The store rejected this: ${reason}`);
    this.reason = reason;
  }
}

/** It never wraps the vendor's error, whose URL and headers hold tokens that logs must not. */
export class StoreOutage extends Error {
  constructor(store: string, detail: string | number | undefined) {
    super(`${store} did not answer (${detail ?? 'no response'})`);
  }
}

/** Short enough for the app, which gives up after ten seconds, to hear that it should retry. */
export const STORE_TIMEOUT_MS = 8000;
