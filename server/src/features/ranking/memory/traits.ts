import {GENDERS, type Answers, type Gender, type Goal} from '#contract/catalogue/ids';
import {CHOICE_FIELDS, CHOICES, type ChoiceField} from '#contract/discovery/choices';
import type {DealBreakers} from '#contract/discovery/dealBreakers';

/**
 * Everything that can rule a member out is one bit of a 64-bit set, held as two words: each
 * answer, each question left unanswered and each flag. A filter, a gender sought and a
 * deal-breaker are then all the same thing, a set of refused traits.
 */
export type Traits = readonly [low: number, high: number];

export const NO_TRAITS: Traits = [0, 0];

export function union(...sets: Traits[]): Traits {
  let low = 0;
  let high = 0;
  for (const set of sets) {
    low |= set[0];
    high |= set[1];
  }
  return [low, high];
}

let bitsUsed = 0;

function newTrait(): Traits {
  const bit = bitsUsed++;
  if (bit >= 64) throw new Error('The catalogue has outgrown the 64 traits of the ranking index');
  return bit < 32 ? [1 << bit, 0] : [0, 1 << (bit - 32)];
}

type Field = ChoiceField | 'gender';
type Answer = string | null;

function newTraits(answers: readonly Answer[]): Map<Answer, Traits> {
  return new Map(answers.map(answer => [answer, newTrait()]));
}

const traitsByField = Object.fromEntries([
  ['gender', newTraits(GENDERS)],
  ...CHOICE_FIELDS.map(field => [field, newTraits([...CHOICES[field], null])]),
]) as Record<Field, Map<Answer, Traits>>;

export const FLAGS = {
  noPhotos: newTrait(),
  unverified: newTrait(),
  hiddenFromSearch: newTrait(),
  closedToFriendship: newTrait(),
  incognito: newTrait(),
};

export function traitOf(field: Field, answer: Answer): Traits {
  return traitsByField[field].get(answer) ?? NO_TRAITS;
}

/** Refuses every answer to one question but these; `null` stands for leaving it unanswered. */
export function allBut(field: Field, accepted: readonly Answer[]): Traits {
  let refused = NO_TRAITS;
  for (const [answer, trait] of traitsByField[field]) {
    if (!accepted.includes(answer)) refused = union(refused, trait);
  }
  return refused;
}

export function answerTraits(member: Answers & {gender: Gender; goal: Goal}): Traits {
  let [low, high] = traitOf('gender', member.gender);
  for (const field of CHOICE_FIELDS) {
    const trait = traitOf(field, member[field]);
    low |= trait[0];
    high |= trait[1];
  }
  return [low, high];
}

export interface Preferences {
  seekingGender: readonly Gender[];
  dealBreakers: DealBreakers;
}

export function refusedTraits({seekingGender, dealBreakers}: Preferences): Traits {
  let refused = allBut('gender', seekingGender);
  for (const field of CHOICE_FIELDS) {
    const rule = dealBreakers[field];
    if (!rule) continue;
    const accepted = rule.acceptUnanswered ? [...rule.accepted, null] : rule.accepted;
    refused = union(refused, allBut(field, accepted));
  }
  return refused;
}
