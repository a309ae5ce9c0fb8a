import * as z from 'zod';
import {cursor, endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {memberCard} from '../members/views.ts';
import {FILTER_NAMES, searchFilters} from './filters.ts';

export const CARDS_PER_PAGE = 20;

export const DISCOVER_ORDERS = ['best', 'newest'] as const;
export type DiscoverOrder = (typeof DISCOVER_ORDERS)[number];

const cardPage = pageOf(memberCard);

const emptyDiscover = z.object({
  /** The member's own setting that hides everyone; `several` if no single one does. */
  reason: z.enum(['distance', 'age', 'deal_breakers', 'several', 'nobody_yet']),
  /** How many members lifting it would show. */
  count: z.number(),
});
export type EmptyDiscover = z.infer<typeof emptyDiscover>;

export const discover = endpoint({
  method: 'GET',
  path: '/discover',
  summary:
    'Members who fit both ways, and are neither answered nor resting: boosted first, then by score or newest',
  access: 'member',
  about: ['ranking', 'people', 'likes'],
  ranked: true,
  query: pageQuery.extend({order: z.enum(DISCOVER_ORDERS).optional()}),
  response: cardPage.extend({
    /** Set only when the first page has nobody. */
    empty: emptyDiscover.nullable(),
    /** Set on the last page: what would bring more members. */
    end: emptyDiscover.nullish(),
  }),
  errors: [commonErrors.invalid_cursor],
});

export const listAnswered = endpoint({
  method: 'GET',
  path: '/discover/answered',
  summary: 'Whom the caller has liked or passed, latest first, and then whom they only wrote to',
  access: 'member',
  about: ['likes', 'people', 'ranking'],
  query: pageQuery,
  response: cardPage,
  errors: [commonErrors.invalid_cursor],
});

/** Answered members are counted this far, and one further to say that there are more. */
export const ANSWERED_COUNTED = 99;

export const countAnswered = endpoint({
  method: 'GET',
  path: '/discover/answered/count',
  summary: `How many members have left the caller's Discover by an answer, up to ${ANSWERED_COUNTED + 1}`,
  access: 'member',
  about: ['likes', 'people'],
  response: z.object({count: z.number()}),
});

export const findFriends = endpoint({
  method: 'GET',
  path: '/discover/friends',
  summary: 'Members of any gender and age who are open to friendship, by score',
  access: 'member',
  about: ['ranking', 'people'],
  ranked: true,
  query: pageQuery,
  response: cardPage.extend({
    /** Set only when the first page has nobody: how many live beyond the member's distance. */
    fartherAway: z.number().optional(),
  }),
  errors: [commonErrors.invalid_cursor],
});

const searchRequest = searchFilters.safeExtend({
  /** The device's position. It serves this request only and is never stored or logged. */
  origin: z
    .object({lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180)})
    .optional(),
});
export type SearchRequest = z.infer<typeof searchRequest>;

export const search = endpoint({
  method: 'POST',
  path: '/search',
  summary: 'Members who pass every filter, by score',
  access: 'member',
  about: ['ranking', 'people'],
  ranked: true,
  // The cursor is taken in the query, like any list's, or beside the filters.
  query: pageQuery,
  body: searchRequest.safeExtend({cursor: cursor.optional()}),
  response: cardPage,
  errors: [commonErrors.invalid_cursor],
});

const searchCount = z.object({
  count: z.number(),
  /** With no results: the one filter whose removal brings the most members, if any does. */
  widen: z.object({filter: z.enum(FILTER_NAMES), count: z.number()}).nullable(),
});
export type SearchCount = z.infer<typeof searchCount>;

export const countSearch = endpoint({
  method: 'POST',
  path: '/search/count',
  summary: 'How many members a search finds, and which filter to widen if it finds none',
  access: 'member',
  about: ['ranking', 'people'],
  body: searchRequest,
  response: searchCount,
});
