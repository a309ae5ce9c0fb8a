import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SearchRequest} from '#contract/discovery/endpoints';
import {
  activeFilters,
  FILTER_FIELDS,
  withoutFilter,
  type FilterName,
  type SearchFilters,
} from '#contract/discovery/filters';
import type {SavedSearch} from '#contract/discovery/savedSearches';
import {ageRangeRule} from '#contract/profile/rules';
import {addSlice} from '../../../services/store';

/** What is being searched for. A saved search has the same shape, without an origin. */
export interface Criteria {
  filters: SearchFilters;
  /** The name of the town in `filters.cityId`. */
  city: string | null;
  /** What is typed in place of that name, until a town is chosen. */
  typedTown?: string;
  origin?: SearchRequest['origin'];
  /** The saved search that these came from, until any of them is changed. */
  saved?: Pick<SavedSearch, 'id' | 'name'>;
}

export type Place = Pick<SearchFilters, 'cityId' | 'distanceKm'> &
  Partial<Pick<Criteria, 'city' | 'origin'>>;

const everyone: Criteria = {filters: {}, city: null};

// In memory only, because the origin is the device's position.
export const criteria = addSlice(
  createSlice({
    name: 'searchCriteria',
    initialState: everyone,
    reducers: {
      changed(state, {payload}: PayloadAction<SearchFilters>) {
        Object.assign(state.filters, payload);
        delete state.saved;
      },
      typedTown(state, {payload}: PayloadAction<string>) {
        state.typedTown = payload;
      },
      placed: (
        {filters},
        {payload: {cityId, distanceKm, city = null, origin}}: PayloadAction<Place>,
      ) => ({
        filters: {...filters, cityId, distanceKm},
        city,
        origin,
      }),
      removed: (state, {payload: name}: PayloadAction<FilterName>) => ({
        ...(name === 'place' ? everyone : state),
        filters: withoutFilter(state.filters, name),
        saved: undefined,
      }),
      applied: (_, {payload: {id, name, filters, city}}: PayloadAction<SavedSearch>) => ({
        filters,
        city,
        saved: {id, name},
      }),
      cleared: () => everyone,
    },
  }),
  {lifetime: 'memory'},
);

/** A reversed age range is pointed out beside its fields, and left out until it is put right. */
export function filtersOf({filters}: Criteria): SearchFilters {
  return ageRangeRule(filters) ? withoutFilter(filters, 'age') : filters;
}

/** Whatever the order in which filters and their choices were picked. */
export function isSameSearch(one: SearchFilters, other: SearchFilters): boolean {
  const spell = (filters: SearchFilters) =>
    activeFilters(filters)
      .flatMap(name => [...FILTER_FIELDS[name]])
      .map(field => `${field}=${[filters[field]].flat().sort().join()}`)
      .join();
  return spell(one) === spell(other);
}
