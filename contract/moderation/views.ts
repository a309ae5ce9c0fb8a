import * as z from 'zod';
import {allOrNothing} from '../common/unknown.ts';
import {instant} from '../common/schemas.ts';
import {photoView} from '../photos/views.ts';
import {ownPhoto, revisionContent} from '../profile/views.ts';
import {CONTACT_KINDS} from '../scams/kinds.ts';
import {noticeView} from '../moderationNotices/endpoints.ts';
import {REASONS, REPORT_REASONS} from './reasons.ts';
import {POSES} from '../verification/endpoints.ts';

export const CASE_KINDS = [
  'profile',
  'verification',
  'report',
  'public_report',
  'appeal',
  'signal',
] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

export const queueItem = z.object({
  id: z.string(),
  kind: z.enum(CASE_KINDS),
  /** Null for a report from outside that names no profile by its link. */
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
  /** Underage and scam reports, which come first. */
  urgent: z.boolean(),
  openedAt: instant,
  /** Whether a profile item changes an approved profile. */
  isEdit: z.boolean(),
  /** One for each report in the item. */
  reportReasons: z.array(z.enum(REPORT_REASONS)),
  claimedByOther: z.boolean(),
});
export type QueueItem = z.infer<typeof queueItem>;

export const memberSummary = z.object({
  userId: z.string(),
  displayName: z.string().nullable(),
  city: z.string().nullable(),
  age: z.number().nullable(),
  photo: photoView.nullable(),
  standing: z.enum(['no_profile', 'unapproved', 'approved', 'taken_down', 'suspended', 'deleted']),
  joinedAt: instant,
});
export type MemberSummary = z.infer<typeof memberSummary>;

const warningSign = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('similar_photo'),
    photoId: z.string(),
    otherUserId: z.string(),
    otherPhoto: photoView,
  }),
  z.object({kind: z.literal('pasted_opener'), recipients: z.number()}),
  z.object({kind: z.literal('contact_details'), found: z.array(z.enum(CONTACT_KINDS))}),
  z.object({kind: z.literal('rejoined')}),
  z.object({kind: z.literal('reused_selfie'), otherUserIds: z.array(z.string())}),
  z.object({kind: z.literal('throwaway_address'), domain: z.string()}),
]);
export type WarningSign = z.infer<typeof warningSign>;

export const AUDIT_ACTIONS = [
  'profile_approved',
  'profile_rejected',
  'photo_rejected',
  'photo_taken_down',
  'photo_restored',
  'selfie_approved',
  'selfie_rejected',
  'dismissed',
  'report_upheld',
  'report_reopened',
  'taken_down',
  'restored',
  'suspended',
  'suspension_lifted',
  'appeal_accepted',
  'appeal_refused',
  'suspension_carried_over',
  'log_trimmed',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditEntry = z.object({
  id: z.string(),
  at: instant,
  action: z.enum(AUDIT_ACTIONS),
  reason: z.enum(REASONS).nullable(),
  /** Null for what the service did by itself. */
  moderatorId: z.string().nullable(),
  moderatorEmail: z.string().nullable(),
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const evidenceMessage = z.object({
  fromReported: z.boolean(),
  kind: z.enum(['text', 'date', 'closed', 'reopened']),
  text: z.string().nullable(),
  sentAt: instant,
});
export type EvidenceMessage = z.infer<typeof evidenceMessage>;

const reportView = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  text: z.string().nullable(),
  createdAt: instant,
  /** As they were when the report was made. */
  profile: revisionContent.nullable(),
  photos: z.array(photoView),
  /** The latest of the frozen messages, oldest first, and how many come before them. */
  messages: z.array(evidenceMessage),
  earlierMessages: z.number(),
});
export type ReportView = z.infer<typeof reportView>;

/** What a moderator knows about a member, whichever item brought them here. */
export const memberFile = memberSummary.extend({
  verified: z.boolean(),
  /** The approved revision, or the latest when there is none. */
  profile: revisionContent.nullable(),
  photos: z.array(ownPhoto),
  signals: z.array(warningSign),
  /** These two include accounts that the member had before. */
  timesReported: z.number(),
  history: z.array(auditEntry),
});
export type MemberFile = z.infer<typeof memberFile>;

/** A decision against a member as they were told it, with any appeal. */
export const memberNote = noticeView.extend({
  appealText: z.string().nullable(),
  appealAnswer: z.string().nullable(),
});
export type MemberNote = z.infer<typeof memberNote>;

const publicReport = z.object({
  kind: z.literal('public_report'),
  reason: z.enum(REPORT_REASONS),
  location: z.string(),
  explanation: z.string(),
  senderName: z.string().nullable(),
  /** What was frozen when the report was tied to a member. */
  reports: z.array(reportView),
});

export const reportDetails = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('report'), reports: z.array(reportView)}),
  publicReport,
]);
export type ReportDetails = z.infer<typeof reportDetails>;

/** The birth dates that the member gave before the present one. */
const earlierBirthDates = z.array(z.string());

const caseDetails = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('profile'),
    submitted: revisionContent,
    approved: revisionContent.nullable(),
    photos: z.array(ownPhoto),
    earlierBirthDates,
    /** The rejections and take-downs that this edit follows, the latest first. */
    notes: z.array(memberNote),
  }),
  z.object({
    kind: z.literal('verification'),
    pose: z.enum(POSES),
    /** A `data:` URL, so that the selfie has no address of its own and no cache keeps it. */
    selfie: z.string(),
  }),
  ...reportDetails.options,
  z.object({
    kind: z.literal('appeal'),
    text: z.string(),
    notice: noticeView,
    decidedByYou: z.boolean(),
    /** What the decision was about: the rejected revision or photo, or the reports that led to it. */
    submitted: revisionContent.nullable(),
    approved: revisionContent.nullable(),
    earlierBirthDates,
    photos: z.array(ownPhoto),
    reports: z.array(reportView),
    publicReport: publicReport.nullable(),
  }),
  z.object({kind: z.literal('signal')}),
]);
export type CaseDetails = z.infer<typeof caseDetails>;

export const caseView = z.object({
  id: z.string(),
  openedAt: instant,
  member: memberFile.nullable(),
  details: caseDetails,
});
// Nobody may decide a case of which their app hides a part.
allOrNothing(caseView);
export type CaseView = z.infer<typeof caseView>;
