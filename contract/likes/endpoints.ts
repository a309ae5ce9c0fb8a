import * as z from 'zod';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {serverEvent} from '../common/event.ts';
import {memberParams} from '../common/schemas.ts';
import {memberErrors} from '../members/errors.ts';
import {memberCard} from '../members/views.ts';
import {likeErrors} from './errors.ts';
import {likesSummary, likeSubject, receivedLike} from './views.ts';

export const likeMember = endpoint({
  method: 'PUT',
  path: '/likes/{userId}',
  summary: 'Like a member, in place of any pass. They see it, even if the caller is incognito',
  access: 'member',
  changes: ['likes'],
  ifLost: 'repeat',
  params: memberParams,
  body: z.object({about: likeSubject.optional()}),
  response: z.object({matched: z.boolean()}),
  errors: [commonErrors.unavailable, memberErrors.own_profile, ...Object.values(likeErrors)],
});

export const undoLike = endpoint({
  method: 'DELETE',
  path: '/likes/{userId}',
  summary: 'Take a like back, which also ends a match',
  access: 'member',
  changes: ['likes'],
  ifLost: 'repeat',
  params: memberParams,
});

export const passMember = endpoint({
  method: 'PUT',
  path: '/passes/{userId}',
  summary: 'Pass on a member, in place of any like. They are never told',
  access: 'member',
  changes: ['likes'],
  ifLost: 'repeat',
  params: memberParams,
  errors: [commonErrors.unavailable, memberErrors.own_profile],
});

export const undoPass = endpoint({
  method: 'DELETE',
  path: '/passes/{userId}',
  summary: 'Take a pass back',
  access: 'member',
  changes: ['likes'],
  ifLost: 'repeat',
  params: memberParams,
});

export const listLikes = endpoint({
  method: 'GET',
  path: '/likes',
  summary: 'Those who like the caller and are not yet answered, latest first',
  access: 'member',
  about: ['likes', 'people', 'ranking', 'me'],
  query: pageQuery,
  response: pageOf(receivedLike),
  errors: [commonErrors.invalid_cursor],
});

export const getLikesSummary = endpoint({
  method: 'GET',
  path: '/likes/summary',
  summary: 'How many likes wait for an answer, and how many the caller can still give',
  access: 'member',
  about: ['likes', 'people'],
  response: likesSummary,
});

/** A like for this member came or went, or a match of theirs began or ended. */
export const likesChanged = serverEvent('likes.changed', z.object({}), ['likes']);

/** The member's own answer to someone changed, on this device or another. */
export const choiceChanged = serverEvent(
  'choice.changed',
  memberCard.pick({userId: true, choice: true}),
);
