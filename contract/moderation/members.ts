import * as z from 'zod';
import {REJECTION_REASONS} from '../catalogue/ids.ts';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {id, memberParams, text} from '../common/schemas.ts';
import {SUSPENSION_REASONS} from './reasons.ts';
import {moderationErrors} from './errors.ts';
import {note} from './queue.ts';
import {auditEntry, memberFile, memberNote, memberSummary} from './views.ts';

export const LOOKUP_LENGTH = {min: 2, max: 254};

const memberErrors = [commonErrors.not_found, moderationErrors.own_case];
const standingChange = {
  access: 'moderator',
  params: memberParams,
  errors: [...memberErrors, moderationErrors.standing_changed],
} as const;

export const lookUpMembers = endpoint({
  // Not a GET, so that names and addresses stay out of access logs.
  method: 'POST',
  path: '/moderation/lookup',
  summary:
    'Find members by the start of a name (and a town), a whole e-mail address, an id or a profile link',
  access: 'moderator',
  about: ['records'],
  body: pageQuery.extend({query: text(LOOKUP_LENGTH)}),
  response: pageOf(memberSummary),
  errors: [commonErrors.invalid_cursor],
});

export const getMemberFile = endpoint({
  method: 'GET',
  path: '/moderation/members/{userId}',
  summary: 'A member’s profile, standing, signals and history',
  access: 'moderator',
  about: ['records'],
  params: memberParams,
  response: memberFile,
  errors: memberErrors,
});

export const suspendMember = endpoint({
  ...standingChange,
  method: 'PUT',
  path: '/moderation/members/{userId}/suspension',
  summary: 'Suspend an account and end its sessions',
  changes: ['records', 'queue'],
  ifLost: 'receipt',
  body: z.object({reason: z.enum(SUSPENSION_REASONS), note}),
});

export const liftSuspension = endpoint({
  ...standingChange,
  method: 'DELETE',
  path: '/moderation/members/{userId}/suspension',
  summary: 'Lift a suspension',
  changes: ['records', 'queue'],
  ifLost: 'receipt',
});

export const takeDownMember = endpoint({
  ...standingChange,
  method: 'PUT',
  path: '/moderation/members/{userId}/takedown',
  summary: 'Hide a profile until a new revision is approved',
  changes: ['records', 'queue'],
  ifLost: 'receipt',
  body: z.object({reason: z.enum(REJECTION_REASONS), note}),
});

export const restoreMember = endpoint({
  ...standingChange,
  method: 'DELETE',
  path: '/moderation/members/{userId}/takedown',
  summary: 'Show a taken-down profile again',
  changes: ['records', 'queue'],
  ifLost: 'receipt',
});

const photoParams = memberParams.extend({photoId: id});

export const takeDownMemberPhoto = endpoint({
  ...standingChange,
  method: 'PUT',
  path: '/moderation/members/{userId}/photos/{photoId}/takedown',
  summary: 'Hide one approved photo. No later edit brings it back',
  changes: ['records', 'queue'],
  ifLost: 'receipt',
  params: photoParams,
  body: z.object({reason: z.enum(REJECTION_REASONS), note}),
});

export const restoreMemberPhoto = endpoint({
  ...standingChange,
  method: 'DELETE',
  path: '/moderation/members/{userId}/photos/{photoId}/takedown',
  summary: 'Show a photo that was taken down or rejected',
  changes: ['records'],
  ifLost: 'receipt',
  params: photoParams,
});

export const listMemberNotes = endpoint({
  method: 'GET',
  path: '/moderation/members/{userId}/notes',
  summary: 'Decisions against a member with the moderators’ words and any appeal, newest first',
  access: 'moderator',
  about: ['records'],
  params: memberParams,
  query: pageQuery,
  response: pageOf(memberNote),
  errors: [moderationErrors.own_case, commonErrors.invalid_cursor],
});

export const getAuditLog = endpoint({
  method: 'GET',
  path: '/moderation/audit',
  summary: 'Every decision, newest first',
  access: 'moderator',
  about: ['records'],
  query: pageQuery.extend({userId: id.optional()}),
  response: pageOf(auditEntry),
  errors: [commonErrors.invalid_cursor],
});
