import * as z from 'zod';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {instant, memberParams} from '../common/schemas.ts';
import {memberRef} from '../members/views.ts';
import {memberErrors} from '../members/errors.ts';

const blockedMember = z.object({member: memberRef, blockedAt: instant});
export type BlockedMember = z.infer<typeof blockedMember>;

export const blockMember = endpoint({
  method: 'PUT',
  path: '/blocks/{userId}',
  summary: 'Hide two members from each other and end their dates, friendship and favourites',
  access: 'member',
  changes: ['blocks', 'people'],
  hidesMember: true,
  ifLost: 'repeat',
  params: memberParams,
  errors: [commonErrors.not_found, memberErrors.own_profile],
});

export const unblockMember = endpoint({
  method: 'DELETE',
  path: '/blocks/{userId}',
  summary: 'Lift a block; nothing that it ended comes back',
  access: 'member',
  changes: ['blocks', 'people'],
  ifLost: 'repeat',
  params: memberParams,
});

export const getBlock = endpoint({
  method: 'GET',
  path: '/blocks/{userId}',
  summary: 'Whether the caller blocked a member; never whether they were blocked',
  access: 'member',
  about: ['blocks'],
  params: memberParams,
  response: z.object({
    blocked: z.boolean(),
    /** The conversation that the block hides, which can still be reported. */
    conversationId: z.string().optional(),
  }),
});

export const listBlocks = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The members whom the caller blocked, latest first',
  access: 'member',
  about: ['blocks', 'people'],
  query: pageQuery,
  response: pageOf(blockedMember),
  errors: [commonErrors.invalid_cursor],
});
