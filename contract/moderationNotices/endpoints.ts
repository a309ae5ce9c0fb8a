import * as z from 'zod';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {serverEvent} from '../common/event.ts';
import {id, idParams, instant, memberParams, text} from '../common/schemas.ts';
import {REASONS, REPORT_REASONS} from '../moderation/reasons.ts';

export const APPEAL_LENGTH = {min: 10, max: 2000};
/** Six months, however long they are. */
export const APPEAL_DAYS = 184;

/** Decisions that restrict a member, each of which can be appealed once. */
export const RESTRICTIONS = [
  'profile_rejected',
  'photo_rejected',
  'photo_taken_down',
  'taken_down',
  'suspended',
] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export const NOTICE_KINDS = [
  ...RESTRICTIONS,
  'suspension_lifted',
  'profile_restored',
  'photo_restored',
  'verified',
  'selfie_rejected',
  'appeal_accepted',
  'appeal_refused',
  'report_upheld',
  'report_dismissed',
  'scam_contact',
  'scam_retracted',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export function isRestriction(kind: NoticeKind): kind is Restriction {
  return RESTRICTIONS.some(restriction => restriction === kind);
}

export function isAboutPhoto(kind: NoticeKind): boolean {
  return kind === 'photo_rejected' || kind === 'photo_taken_down';
}

export const noticeView = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  reason: z.enum(REASONS).nullable(),
  /** The moderator's own words. */
  note: z.string().nullable(),
  /** Whether a report led to the decision. Who made it is never told. */
  afterReport: z.boolean(),
  /** With a scam warning or its correction: the member whose conversation it concerns. */
  aboutUserId: z.string().nullable(),
  createdAt: instant,
  read: z.boolean(),
  /** Whether what it announced has stopped holding. */
  withdrawn: z.boolean().optional(),
  /** With an outcome: the member's own report, and the name that they saw when they sent it. */
  report: z
    .object({reason: z.enum(REPORT_REASONS), displayName: z.string().nullable(), sentAt: instant})
    .optional(),
  appeal: z.enum(['possible', 'pending', 'accepted', 'refused', 'lapsed']).nullable(),
});
export type Notice = z.infer<typeof noticeView>;

export const noticeErrors = defineErrors('moderationNotices', {
  appeal_not_possible: {status: 409},
});

export const UNREAD_COUNTED = 100;

export const listNotices = endpoint({
  method: 'GET',
  path: '/notices',
  summary: 'What moderators have told the member, newest first',
  access: 'activeAccount',
  about: ['notices'],
  query: pageQuery,
  response: pageOf(noticeView).extend({
    unread: z
      .number()
      .optional()
      .describe(`On the first page: how many are unread, up to ${UNREAD_COUNTED}`),
  }),
  errors: [commonErrors.invalid_cursor],
});

export const markNoticesRead = endpoint({
  method: 'POST',
  path: '/notices/read',
  summary: 'Mark notices as read',
  access: 'activeAccount',
  changes: ['notices'],
  ifLost: 'background',
  body: z.object({ids: z.array(id).max(100)}),
});

export const appealNotice = endpoint({
  method: 'POST',
  path: '/notices/{id}/appeal',
  summary: 'Ask for a decision to be looked at again',
  access: 'anyAccount',
  changes: ['notices'],
  ifLost: 'receipt',
  params: idParams,
  body: z.object({text: text(APPEAL_LENGTH)}),
  response: noticeView,
  errors: [commonErrors.not_found, noticeErrors.appeal_not_possible],
});

const suspensionView = z.object({
  /** Null when the account is not suspended. */
  notice: noticeView.nullable(),
  /** Why the appeal was refused, once it has been. */
  appealAnswer: z.string().nullable(),
});
export type SuspensionView = z.infer<typeof suspensionView>;

export const getSuspension = endpoint({
  method: 'GET',
  path: '/me/suspension',
  summary: 'Why the account is suspended, and how its appeal stands',
  access: 'anyAccount',
  about: ['notices'],
  response: suspensionView,
});

export const getScamAlert = endpoint({
  method: 'GET',
  path: '/scam-alerts/{userId}',
  summary: 'Whether the member was warned that this conversation partner is suspended for a scam',
  access: 'member',
  about: ['notices'],
  params: memberParams,
  response: z.object({warned: z.boolean()}),
});

export const noticesChanged = serverEvent('notices.changed', z.object({}), ['notices']);
