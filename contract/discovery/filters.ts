import * as z from 'zod';
import {COUNTRIES, GENDERS, INTERESTS, VALUES} from '../catalogue/ids.ts';
import {obeys} from '../common/schemas.ts';
import {REST_AFTER_DAYS} from '../members/rest.ts';
import {age} from '../profile/endpoints.ts';
import {DISTANCE_KM} from '../profile/limits.ts';
import {ageRangeRule} from '../profile/rules.ts';
import {CHOICE_FIELDS, shapeOfChoices, someOf, type Choice, type ChoiceField} from './choices.ts';

const choiceFilters =
  shapeOfChoices<{[Field in ChoiceField]: ReturnType<typeof someOf<Choice<Field>>>}>(someOf);

/** All filters apply together. Within a list any choice is enough, and an empty list is no filter. */
export const searchFilters = z
  .object({
    ageMin: age,
    ageMax: age,
    /** Narrows the genders sought; it cannot add to them. */
    gender: someOf(GENDERS),
    /** That town alone, or the centre of `distanceKm`. */
    cityId: z.string().max(20),
    /** From `cityId`, else from the search's `origin`, else from the member's own town. */
    distanceKm: z.int().min(DISTANCE_KM.min).max(DISTANCE_KM.max),
    /** Where the member's town is. */
    country: z.enum(COUNTRIES),
    values: someOf(VALUES),
    interests: someOf(INTERESTS),
    ...choiceFilters,
    hasPhotos: z.boolean(),
    verified: z.boolean(),
    /** Last here no more than so many days before today. Leaves out whoever hides that day. */
    activeWithinDays: z.int().min(1).max(REST_AFTER_DAYS),
  })
  .partial()
  .check(obeys(ageRangeRule, 'ageMax'));
export type SearchFilters = z.infer<typeof searchFilters>;

const choiceFilterFields = Object.fromEntries(CHOICE_FIELDS.map(field => [field, [field]])) as {
  [Field in ChoiceField]: [Field];
};

/** The filters as a member sees them, each with the fields that clearing it removes. */
export const FILTER_FIELDS = {
  place: ['cityId', 'distanceKm'],
  country: ['country'],
  age: ['ageMin', 'ageMax'],
  gender: ['gender'],
  values: ['values'],
  interests: ['interests'],
  ...choiceFilterFields,
  hasPhotos: ['hasPhotos'],
  verified: ['verified'],
  activity: ['activeWithinDays'],
} as const satisfies Record<string, readonly (keyof SearchFilters)[]>;
export type FilterName = keyof typeof FILTER_FIELDS;
export const FILTER_NAMES = Object.keys(FILTER_FIELDS) as FilterName[];

export function activeFilters(filters: SearchFilters): FilterName[] {
  const isSet = (value: unknown) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  return FILTER_NAMES.filter(name => FILTER_FIELDS[name].some(field => isSet(filters[field])));
}

export function withoutFilter<Filters extends SearchFilters>(
  filters: Filters,
  name: FilterName,
): Filters {
  const rest = {...filters};
  for (const field of FILTER_FIELDS[name]) delete rest[field];
  return rest;
}
