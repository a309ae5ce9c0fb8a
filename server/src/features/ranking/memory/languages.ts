import {SPOKEN_LANGUAGES} from '#contract/catalogue/ids';
import type {Matchable} from './listing.ts';

// A member may speak several, and one that is accepted is enough, so these cannot be traits.

/** `null` stands for naming none. */
export type Languages = readonly (string | null)[];

export const ANY_LANGUAGE: Languages = [...SPOKEN_LANGUAGES, null];

export function spokenBy({languages}: Matchable): Languages {
  return languages.length > 0 ? languages : [null];
}

/** Null where the member has no such deal-breaker. */
export function acceptedBy({dealBreakers: {languages: rule}}: Matchable): Languages | null {
  if (!rule) return null;
  return rule.acceptUnanswered ? [...rule.accepted, null] : rule.accepted;
}
