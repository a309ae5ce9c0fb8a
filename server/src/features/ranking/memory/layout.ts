// A member's row is spread over three arrays, so that each kind of scan reads only what it needs.
// These are the words of each. Scans copy them into local constants, because V8 reads an imported
// binding afresh at every use, which doubles the time of a scan.

/** All that the score needs. The first word holds the values, and above them two counts. */
export const TASTE = {
  WORDS: 6,
  INTEREST_COUNT_SHIFT: 24,
  VALUE_COUNT_SHIFT: 28,
  OUTLOOK: 1,
  INTERESTS: 2,
} as const;

/** What decides whether two members fit. */
export const FACT = {
  WORDS: 8,
  TRAITS: 0,
  REFUSED: 2,
  BORN_EARLIEST: 4,
  BORN_LATEST: 5,
  /** The lowest age sought in the low byte and the highest in the next. */
  AGES_SOUGHT: 6,
  TOWN: 7,
} as const;

/** The id in four words, then two times. */
export const LABEL = {WORDS: 6, JOINED_AT: 4, BOOSTED_UNTIL: 5} as const;
