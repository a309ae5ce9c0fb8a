import * as z from 'zod';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {memberParams} from '../common/schemas.ts';
import {memberCard} from '../members/views.ts';
import {memberErrors} from '../members/errors.ts';

export const addFavourite = endpoint({
  method: 'PUT',
  path: '/favourites/{userId}',
  summary: 'Keep a member among the favourites; they are never told',
  access: 'member',
  changes: ['favourites'],
  ifLost: 'repeat',
  params: memberParams,
  errors: [commonErrors.unavailable, memberErrors.own_profile],
});

export const removeFavourite = endpoint({
  method: 'DELETE',
  path: '/favourites/{userId}',
  summary: 'Take a member out of the favourites',
  access: 'member',
  changes: ['favourites'],
  ifLost: 'repeat',
  params: memberParams,
});

export const getFavourite = endpoint({
  method: 'GET',
  path: '/favourites/{userId}',
  summary: 'Whether a member is among the caller’s favourites',
  access: 'member',
  about: ['favourites', 'people'],
  params: memberParams,
  response: z.object({favourite: z.boolean()}),
});

export const listFavourites = endpoint({
  method: 'GET',
  path: '/favourites',
  summary: 'The caller’s favourites, latest first',
  access: 'member',
  about: ['favourites', 'people', 'ranking', 'likes'],
  query: pageQuery,
  response: pageOf(memberCard),
  errors: [commonErrors.invalid_cursor],
});
