import * as z from 'zod';
import {chatErrors} from '../chat/errors.ts';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {serverEvent} from '../common/event.ts';
import {instant, memberParams} from '../common/schemas.ts';
import {memberRef} from '../members/views.ts';
import {memberErrors} from '../members/errors.ts';

export const FRIEND_REQUESTS_A_DAY = 30;

export const friendErrors = defineErrors('friends', {
  friend_request_limit: {status: 429, values: {friendRequestsADay: FRIEND_REQUESTS_A_DAY}},
  no_friend_request: {status: 404},
});

export const FRIEND_LISTS = ['friends', 'received', 'sent'] as const;
export type FriendList = (typeof FRIEND_LISTS)[number];

/** A request that was declined is still `sent` to the member who made it. */
const friendship = z.object({state: z.enum([...FRIEND_LISTS, 'none'])});
export type Friendship = z.infer<typeof friendship>;

const friendView = z.object({member: memberRef, since: instant});
export type FriendView = z.infer<typeof friendView>;

export const listFriends = endpoint({
  method: 'GET',
  path: '/friends',
  summary: 'Friends, or the requests received or sent, latest first',
  access: 'member',
  about: ['friends', 'people'],
  query: pageQuery.extend({list: z.enum(FRIEND_LISTS).default('friends')}),
  response: pageOf(friendView),
  errors: [commonErrors.invalid_cursor],
});

export const getFriendship = endpoint({
  method: 'GET',
  path: '/friends/{userId}',
  summary: 'Where the caller stands with a member',
  access: 'member',
  about: ['friends', 'people'],
  params: memberParams,
  response: friendship,
});

export const requestFriendship = endpoint({
  method: 'PUT',
  path: '/friends/{userId}',
  summary: 'Send a friend request, or become friends if that member has sent one too',
  access: 'member',
  changes: ['friends'],
  ifLost: 'repeat',
  params: memberParams,
  response: friendship,
  errors: [
    commonErrors.unavailable,
    chatErrors.profile_taken_down,
    memberErrors.own_profile,
    friendErrors.friend_request_limit,
  ],
});

export const acceptFriendship = endpoint({
  method: 'POST',
  path: '/friends/{userId}/accept',
  summary: 'Accept a member’s friend request',
  access: 'member',
  changes: ['friends'],
  ifLost: 'repeat',
  params: memberParams,
  response: friendship,
  errors: [commonErrors.unavailable, chatErrors.profile_taken_down, friendErrors.no_friend_request],
});

export const declineFriendship = endpoint({
  method: 'POST',
  path: '/friends/{userId}/decline',
  summary: 'Decline a member’s friend request without telling them',
  access: 'member',
  changes: ['friends'],
  ifLost: 'repeat',
  params: memberParams,
});

export const endFriendship = endpoint({
  method: 'DELETE',
  path: '/friends/{userId}',
  summary: 'Withdraw a friend request or remove a friend',
  access: 'member',
  changes: ['friends'],
  ifLost: 'repeat',
  params: memberParams,
});

/** The caller's friendship with this member changed. */
export const friendshipChanged = serverEvent('friendship.changed', z.object({userId: z.string()}), [
  'friends',
]);
