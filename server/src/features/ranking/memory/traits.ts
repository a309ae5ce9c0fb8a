import {GENDERS} from '#contract/catalogue/ids';
import {CHOICES, SINGLE_CHOICE_FIELDS, type SingleChoiceField} from '#contract/discovery/choices';
import type {Listing, Matchable} from './listing.ts';

/**
 * Everything that can rule a member out is a numbered trait: each answer, each question left
 * unanswered and each flag. A filter, a gender sought and a deal-breaker are then all the same
 * thing, a list of refused traits.
 */
export type Trait = number;

let traitsUsed = 0;

function newTrait(): Trait {
  return traitsUsed++;
}

type Field = SingleChoiceField | 'gender';
type Answer = string | null;

function newTraits(answers: readonly Answer[]): Map<Answer, Trait> {
  return new Map(answers.map(answer => [answer, newTrait()]));
}

const traitsByField = Object.fromEntries([
  ['gender', newTraits(GENDERS)],
  ...SINGLE_CHOICE_FIELDS.map(field => [field, newTraits([...CHOICES[field], null])]),
]) as Record<Field, Map<Answer, Trait>>;

const flagTests: [Trait, (member: Listing) => boolean][] = [];

function newFlag(isTrueOf: (member: Listing) => boolean): Trait {
  const trait = newTrait();
  flagTests.push([trait, isTrueOf]);
  return trait;
}

export const FLAGS = {
  noPhotos: newFlag(member => !member.hasPhotos),
  unverified: newFlag(member => !member.verified),
  hiddenFromSearch: newFlag(member => member.hiddenFromSearch),
  closedToFriendship: newFlag(member => !member.openToFriendship),
  incognito: newFlag(member => member.incognito),
  hidesLastActive: newFlag(member => member.hideLastActive),
};

export const TRAIT_COUNT = traitsUsed;

export function traitOf(field: Field, answer: Answer): Trait {
  return traitsByField[field].get(answer)!;
}

/** Every answer to one question but these; `null` stands for leaving it unanswered. */
export function allBut(field: Field, accepted: readonly Answer[]): Trait[] {
  const others = [];
  for (const [answer, trait] of traitsByField[field]) {
    if (!accepted.includes(answer)) others.push(trait);
  }
  return others;
}

export function answerTraits(member: Matchable): Trait[] {
  const answers = SINGLE_CHOICE_FIELDS.map(field => traitOf(field, member[field]));
  return [traitOf('gender', member.gender), ...answers];
}

export function flagTraits(member: Listing): Trait[] {
  return flagTests.filter(([, isTrueOf]) => isTrueOf(member)).map(([trait]) => trait);
}

export function refusedTraits({seekingGender, dealBreakers}: Matchable): Trait[] {
  const refused = allBut('gender', seekingGender);
  for (const field of SINGLE_CHOICE_FIELDS) {
    const rule = dealBreakers[field];
    if (!rule) continue;
    refused.push(
      ...allBut(field, rule.acceptUnanswered ? [...rule.accepted, null] : rule.accepted),
    );
  }
  return refused;
}
