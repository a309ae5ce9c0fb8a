interface DeliberateBreak {
  /** The release whose clients break. */
  release: string;
  /** Matches the lines that `openApi.test.ts` prints for it. */
  change: RegExp;
  /** What members gain, and what a client must do instead. */
  reason: string;
}

export const DELIBERATE_BREAKS: DeliberateBreak[] = [];
