import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SearchRequest} from '#contract/discovery/endpoints';
import {withoutFilter, type FilterName, type SearchFilters} from '#contract/discovery/filters';
import {ageRangeRule} from '#contract/profile/rules';
import {addSlice} from '../../../services/store';

/** What is being searched for. A saved search has the same shape, without an origin. */
export interface Criteria {
  filters: SearchFilters;
  /** The name of the town in `filters.cityId`. */
  city: string | null;
  origin?: SearchRequest['origin'];
}

export type Place = Pick<SearchFilters, 'cityId' | 'distanceKm'> &
  Partial<Omit<Criteria, 'filters'>>;

const everyone: Criteria = {filters: {}, city: null};

// In memory only, because the origin is the device's position.
export const criteria = addSlice(
  createSlice({
    name: 'searchCriteria',
    initialState: everyone,
    reducers: {
      changed(state, {payload}: PayloadAction<SearchFilters>) {
        Object.assign(state.filters, payload);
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
      }),
      applied: (_, {payload: {filters, city}}: PayloadAction<Criteria>) => ({filters, city}),
      cleared: () => everyone,
    },
  }),
  {lifetime: 'memory'},
);

/** A reversed age range is pointed out beside its fields, and left out until it is put right. */
export function filtersOf({filters}: Criteria): SearchFilters {
  return ageRangeRule(filters) ? withoutFilter(filters, 'age') : filters;
}
