import * as z from 'zod';
import {email} from '../auth/endpoints.ts';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {id, obeys, text} from '../common/schemas.ts';
import {cleanText} from '../common/text.ts';
import type {Rule} from '../common/wording.ts';
import {REPORT_REASONS, type ReportReason} from '../moderation/reasons.ts';

export const REPORT_TEXT_LENGTH = {min: 0, max: 1000};
export const REPORTS_PER_DAY = 30;
/** For an account that no moderator has approved yet. */
export const NEWCOMER_REPORTS_PER_DAY = 5;

export const reportTextRule: Rule<{reason?: ReportReason | null; text?: string}> = report =>
  report.reason === 'other' && !cleanText(report.text ?? '')
    ? 'reports:reportTextRule.tellUsFew'
    : null;

export const reportMember = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a member, freezing their profile and any named conversation as evidence',
  access: 'member',
  changes: [],
  ifLost: 'repeat',
  body: z
    .object({
      userId: id,
      conversationId: id.optional(),
      reason: z.enum(REPORT_REASONS),
      text: text(REPORT_TEXT_LENGTH).optional(),
      /** Makes a retry count once. */
      clientId: id.optional(),
    })
    .check(obeys(reportTextRule, 'text')),
  response: z.object({id: z.string()}),
  errors: [commonErrors.not_found, commonErrors.rate_limited],
});
export type NewReport = z.infer<typeof reportMember.body>;

const senderRule: Rule<{reason: ReportReason; name?: string; email?: string}> = report =>
  report.reason !== 'underage' && !(report.name && report.email)
    ? 'reports:senderRule.giveNameAnd'
    : null;

export const reportWithoutAccount = endpoint({
  method: 'POST',
  path: '/public-reports',
  summary: 'Report content without having an account',
  access: 'public',
  changes: [],
  ifLost: 'receipt',
  body: z
    .object({
      reason: z.enum(REPORT_REASONS),
      /** A link to the profile, or whatever else lets a moderator find it. */
      location: text({min: 3, max: 500}),
      explanation: text({min: 10, max: 3000}),
      name: text({min: 0, max: 120}).optional(),
      email: email.optional(),
      goodFaith: z.literal(true),
    })
    .check(obeys(senderRule, 'email')),
  errors: [commonErrors.rate_limited],
});
export type PublicReport = z.infer<typeof reportWithoutAccount.body>;
