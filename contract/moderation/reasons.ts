import {REJECTION_REASONS} from '../catalogue/ids.ts';
import type {Rule} from '../common/wording.ts';

export const REPORT_REASONS = ['fake', 'offensive', 'scam', 'underage', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A profile is taken down for the same reasons as it is rejected; these are for the account. */
export const SUSPENSION_REASONS = [
  'scam',
  'impersonation',
  'harassment',
  'underage',
  'inappropriate_content',
  'advertising',
  'illegal_content',
] as const;
export type SuspensionReason = (typeof SUSPENSION_REASONS)[number];

export const SELFIE_REASONS = ['wrong_pose', 'no_clear_face', 'different_person'] as const;
export type SelfieReason = (typeof SELFIE_REASONS)[number];

export const REASONS = [
  ...new Set([...REJECTION_REASONS, ...SUSPENSION_REASONS, ...SELFIE_REASONS]),
];
export type Reason = (typeof REASONS)[number];

export const reasonRule: Rule<string | null> = reason =>
  reason ? null : 'moderation:reasonRule.chooseReason';

export const photoRule: Rule<string | null> = photoId =>
  photoId ? null : 'moderation:reasonRule.choosePhoto';
