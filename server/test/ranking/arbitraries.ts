import * as fc from 'fast-check';
import {
  GENDERS,
  GOALS,
  INTERESTS,
  OPTIONAL_ANSWERS,
  SPOKEN_LANGUAGES,
  VALUES,
  type Answers,
} from '#contract/catalogue/ids';
import {CHOICES} from '#contract/discovery/choices';
import type {DealBreakers} from '#contract/dealBreakers/endpoints';
import type {SearchRequest} from '#contract/discovery/endpoints';
import {TOWNS} from './lists.ts';

function perField(
  fields: Record<string, readonly string[]>,
  make: (answers: string[]) => fc.Arbitrary<unknown>,
) {
  return Object.fromEntries(
    Object.entries(fields).map(([field, answers]) => [field, make([...answers])]),
  );
}

function someOf<Id>(ids: readonly Id[], minLength = 1, maxLength = ids.length) {
  return fc.shuffledSubarray([...ids], {minLength, maxLength});
}

function mostOf<Id>(ids: readonly Id[]) {
  return someOf(ids, Math.ceil(ids.length / 2));
}

/** An object with just a few of these fields, so that filters seldom rule everyone out. */
function fewOf<Shape>(fields: Record<string, fc.Arbitrary<unknown>>, most: number) {
  return someOf(Object.entries(fields), 0, most).chain(entries =>
    fc.record(Object.fromEntries(entries), {noNullPrototype: true}),
  ) as fc.Arbitrary<Shape>;
}

const cityId = fc.constantFrom(...Object.values(TOWNS));
const ageMin = fc.integer({min: 18, max: 34});
const ageMax = fc.integer({min: 34, max: 50});
// From all four words of the interests' mask, and few enough to be shared often.
const interestPool = INTERESTS.filter((_, place) => place % 5 === 1);

// Birthdays crowd round the days that the clock passes: New Year and the end of February.
const birthDate = fc.oneof(
  fc
    .tuple(
      fc.integer({min: 1984, max: 2001}),
      fc.constantFrom('12-30', '12-31', '01-01', '01-02', '02-28', '03-01'),
    )
    .map(parts => parts.join('-')),
  fc.constantFrom('1992-02-29', '1996-02-29', '1994-07-01'),
);

const reviewed = {
  birthDate,
  gender: fc.constantFrom(...GENDERS),
  cityId,
  goal: fc.constantFrom(...GOALS),
  values: someOf([...VALUES.slice(0, 4), ...VALUES.slice(-3)], 3, 5),
  interests: someOf(interestPool, 1, 15),
  heightCm: fc.option(fc.integer({min: 148, max: 202}), {freq: 3}),
  languages: someOf(SPOKEN_LANGUAGES, 0, 3),
  ...(perField(OPTIONAL_ANSWERS, answers => fc.option(fc.constantFrom(...answers), {freq: 3})) as {
    [Field in keyof Answers]-?: fc.Arbitrary<Required<Answers>[Field]>;
  }),
};
const sought = {seekingGender: mostOf(GENDERS), ageMin, ageMax};

export const profileFacts = fc.record({...reviewed, ...sought}, {noNullPrototype: true});

const rarely = fc.nat(3).map(number => number === 3);

export const profileEdit = fewOf<object>({...reviewed, ...sought}, 5);

export const switches = fc.record({
  maxDistanceKm: fc.option(fc.integer({min: 10, max: 300}), {freq: 2}),
  ownCountryOnly: fc.boolean(),
  hideLastActive: rarely,
  hideAge: rarely,
  hiddenFromSearch: rarely,
  incognito: rarely,
  openToFriendship: fc.boolean(),
});

export const dealBreakerChoices = fewOf<DealBreakers>(
  perField(CHOICES, answers =>
    fc.record({accepted: mostOf(answers), acceptUnanswered: fc.boolean()}),
  ),
  2,
);

const place = fewOf<SearchRequest>(
  {
    cityId,
    distanceKm: fc.integer({min: 10, max: 300}),
    origin: fc.constantFrom({lat: 50.3, lng: 20.4}, {lat: 53.1, lng: 19.9}),
  },
  3,
);
const filters = fewOf<SearchRequest>(
  {
    ageMin,
    ageMax,
    values: someOf(VALUES, 0, 8),
    interests: someOf(interestPool, 0, 4),
    country: fc.constantFrom('PL', 'DE', 'GB'),
    hasPhotos: fc.boolean(),
    verified: fc.boolean(),
    activeWithinDays: fc.integer({min: 1, max: 30}),
    ...perField({gender: GENDERS, ...CHOICES}, mostOf),
  },
  3,
);
export const searchRequest = fc.tuple(place, filters).map(([where, what]) => ({...where, ...what}));
