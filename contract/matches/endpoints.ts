import * as z from 'zod';
import {INTERESTS} from '../catalogue/ids.ts';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {instant, memberParams} from '../common/schemas.ts';
import {pointedAt} from '../likes/views.ts';
import {memberCard} from '../members/views.ts';

const match = memberCard.extend({
  matchedAt: instant,
  /** What their like pointed at. */
  about: pointedAt,
  sharedInterests: z.array(z.enum(INTERESTS)),
  /** Writing needs Premium, also in a match. */
  canWrite: z.object({you: z.boolean(), they: z.boolean()}),
  /** Neither has written yet. */
  isNew: z.boolean(),
  /** Not yet celebrated for the caller. */
  isUnseen: z.boolean(),
});
export type Match = z.infer<typeof match>;

/** `fresh` is whatever is new or unseen. */
const matchFilter = z.enum(['new', 'unseen', 'fresh']);
export type MatchFilter = z.infer<typeof matchFilter>;

export const listMatches = endpoint({
  method: 'GET',
  path: '/matches',
  summary: 'The caller’s matches, latest first',
  access: 'member',
  about: ['likes', 'people', 'ranking', 'me'],
  query: pageQuery.extend({only: matchFilter.optional()}),
  response: pageOf(match),
  errors: [commonErrors.invalid_cursor],
});

export const getMatch = endpoint({
  method: 'GET',
  path: '/matches/{userId}',
  summary: 'The caller’s match with one member, or null',
  access: 'member',
  about: ['likes', 'people', 'ranking', 'me'],
  params: memberParams,
  response: z.object({match: match.nullable()}),
});

export const markMatchSeen = endpoint({
  method: 'PUT',
  path: '/matches/{userId}/seen',
  summary: 'Note that a match was celebrated, so that no device does it again',
  access: 'member',
  changes: ['likes'],
  ifLost: 'background',
  params: memberParams,
});

export const endMatch = endpoint({
  method: 'DELETE',
  path: '/matches/{userId}',
  summary: 'End a match without a notification. The caller’s like becomes a pass',
  access: 'member',
  changes: ['likes'],
  ifLost: 'repeat',
  params: memberParams,
});
