import * as z from 'zod';
import {endpoint, pageOf} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {idParams, text} from '../common/schemas.ts';
import {memberCard} from '../members/views.ts';
import {searchFilters} from './filters.ts';

export const SAVED_SEARCHES_MAX = 5;
/** How long after an alert those whom it announced are marked as new. */
export const NEWS_DAYS = 7;
export const SEARCH_NAME_LENGTH = {min: 1, max: 40};

export const savedSearchErrors = defineErrors('discovery', {
  saved_search_limit: {status: 409, values: {savedSearchesMax: SAVED_SEARCHES_MAX}},
});

const savedSearch = z.object({
  id: z.string(),
  name: z.string(),
  filters: searchFilters,
  /** The name of the town in `filters.cityId`. */
  city: z.string().nullable(),
  /** Whether the member is told, at most once a day, when new members match. */
  alert: z.boolean(),
});
export type SavedSearch = z.infer<typeof savedSearch>;

const savedSearchFields = z.object({
  name: text(SEARCH_NAME_LENGTH),
  filters: searchFilters,
  alert: z.boolean().optional(),
});

export const listSavedSearches = endpoint({
  method: 'GET',
  path: '/saved-searches',
  summary: 'The saved searches, oldest first',
  access: 'member',
  about: ['savedSearches'],
  response: pageOf(savedSearch),
});

export const listNewcomers = endpoint({
  method: 'GET',
  path: '/saved-searches/{id}/newcomers',
  summary: 'Whom its latest alert announced and who has joined since: the newest 20, for a week',
  access: 'member',
  about: ['savedSearches', 'ranking', 'people'],
  params: idParams,
  response: pageOf(memberCard),
  errors: [commonErrors.not_found],
});

export const saveSearch = endpoint({
  method: 'POST',
  path: '/saved-searches',
  summary: 'Save a set of filters under a name; the same name and filters are stored once',
  access: 'member',
  changes: ['savedSearches'],
  ifLost: 'repeat',
  body: savedSearchFields,
  response: savedSearch,
  errors: [savedSearchErrors.saved_search_limit],
});
export type NewSavedSearch = z.infer<typeof saveSearch.body>;

export const changeSavedSearch = endpoint({
  method: 'PATCH',
  path: '/saved-searches/{id}',
  summary: 'Rename a saved search, replace its filters or switch its alert',
  access: 'member',
  changes: ['savedSearches'],
  ifLost: 'repeat',
  params: idParams,
  body: savedSearchFields.partial(),
  response: savedSearch,
  errors: [commonErrors.not_found],
});

export const deleteSavedSearch = endpoint({
  method: 'DELETE',
  path: '/saved-searches/{id}',
  summary: 'Delete a saved search',
  access: 'member',
  changes: ['savedSearches'],
  ifLost: 'receipt',
  params: idParams,
  errors: [commonErrors.not_found],
});
