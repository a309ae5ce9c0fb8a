import {GENDERS, VIEWS, type Answers, type Gender, type Goal} from '#contract/catalogue/ids';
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

export function without(set: Traits, removed: Traits): Traits {
  return [set[0] & ~removed[0], set[1] & ~removed[1]];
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

function anyOf(field: Field, answers: readonly Answer[]): Traits {
  return union(...answers.map(answer => traitOf(field, answer)));
}

/** Refuses every answer to one question but these; `null` stands for leaving it unanswered. */
export function allBut(field: Field, accepted: readonly Answer[]): Traits {
  return without(union(...traitsByField[field].values()), anyOf(field, accepted));
}

const viewFields = Object.keys(VIEWS) as (keyof typeof VIEWS)[];
export const ANY_GOAL = anyOf('goal', CHOICES.goal);
export const ANY_VIEW = union(...viewFields.map(field => anyOf(field, VIEWS[field])));
export const UNANSWERED_VIEWS = union(...viewFields.map(field => traitOf(field, null)));
export const VIEW_COUNT = viewFields.length;

export function answerTraits(member: Answers & {gender: Gender; goal: Goal}): Traits {
  const answers = CHOICE_FIELDS.map(field => traitOf(field, member[field]));
  return union(traitOf('gender', member.gender), ...answers);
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
