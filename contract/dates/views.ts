import * as z from 'zod';
import {instant} from '../common/schemas.ts';
import {memberRef} from '../members/views.ts';
import {SCAM_WARNINGS} from '../scams/kinds.ts';
import {DATE_ROLES, DATE_STATUSES} from './machine.ts';

export const dateFeedback = z.object({met: z.boolean(), again: z.boolean()});
export type DateFeedback = z.infer<typeof dateFeedback>;

/** The caller's own arrangements. Of the other member's, only a mutual yes ever shows. */
const dateSafety = z.object({
  share: z.object({url: z.string(), expiresAt: instant}).nullable(),
  checkedInAt: instant.nullable(),
  feedback: dateFeedback.nullable(),
  mutualYes: z.boolean(),
});
export type DateSafety = z.infer<typeof dateSafety>;

export const dateView = z.object({
  id: z.string(),
  conversationId: z.string(),
  partner: memberRef,
  /** The caller's part in it. */
  role: z.enum(DATE_ROLES),
  status: z.enum(DATE_STATUSES),
  startsAt: instant,
  place: z.string(),
  note: z.string().nullable(),
  /** About the place or the note. Only the recipient receives it. */
  warning: z.enum(SCAM_WARNINGS).optional(),
  /** The place or the note may offend. Only the recipient receives it. */
  folded: z.boolean().optional(),
  highlighted: z.boolean(),
  /** Null until the date is accepted; a later cancellation leaves it in place. */
  safety: dateSafety.nullable(),
});
export type DateView = z.infer<typeof dateView>;
