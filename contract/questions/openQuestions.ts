/** What two members can answer in their own words. Stored messages name these ids. */
export const OPEN_QUESTIONS = [
  'makingUp',
  'ordinaryDay',
  'feelingLoved',
  'gratitude',
  'changedMind',
  'hardDay',
  'enough',
  'tradition',
  'laughter',
  'promise',
  'firstImpression',
  'dream',
] as const;
export type OpenQuestion = (typeof OPEN_QUESTIONS)[number];
