import {GOALS, VIEWS} from '#contract/catalogue/ids';
import type {Tastes} from '#contract/members/score';

// An outlook is a member's goal and three views as one number: a digit for each, in its own base.
// A view's digit is 0 while it is unanswered.
const VIEW_FIELDS = Object.keys(VIEWS) as (keyof typeof VIEWS)[];
const VIEW_BASES = VIEW_FIELDS.map(field => VIEWS[field].length + 1);

export const OUTLOOKS = VIEW_BASES.reduce((product, base) => product * base, GOALS.length);

function placeOf(answer: string | null, answers: readonly (string | null)[]): number {
  return answers.indexOf(answer);
}

export function outlookOf(member: Tastes): number {
  return VIEW_FIELDS.reduce(
    (outlook, field, place) =>
      outlook * VIEW_BASES[place]! + placeOf(member[field], VIEWS[field]) + 1,
    placeOf(member.goal, GOALS),
  );
}

/** Five bits: the same goal (1), then how many views match (2) and how many both answered (2). */
export function agreementOf(one: number, other: number): number {
  let matched = 0;
  let answered = 0;
  for (let place = VIEW_BASES.length - 1; place >= 0; place--) {
    const base = VIEW_BASES[place]!;
    if (one % base > 0 && other % base > 0) {
      answered++;
      if (one % base === other % base) matched++;
    }
    one = (one / base) | 0;
    other = (other / base) | 0;
  }
  return (one === other ? 16 : 0) | (matched << 2) | answered;
}
