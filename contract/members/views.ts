import * as z from 'zod';
import {whenUnknown} from '../common/unknown.ts';
import {GENDERS, GOALS, INTERESTS, PROMPTS, VALUES} from '../catalogue/ids.ts';
import {photoView} from '../photos/views.ts';

const choice = z.enum(['liked', 'passed', 'matched']);
export type Choice = z.infer<typeof choice>;

export const memberCard = z.object({
  userId: z.string(),
  displayName: z.string(),
  gender: z.enum(GENDERS),
  /** Null when the member hides it. */
  age: z.number().nullable(),
  city: z.string(),
  occupation: z.string().nullish(),
  goal: z.enum(GOALS),
  score: z.number(),
  sharedValues: z.array(z.enum(VALUES)),
  sharedInterests: z.array(z.enum(INTERESTS)).optional(),
  bothWantChildren: z.boolean().optional(),
  /** The member's first answer or, without a `prompt`, the start of their bio. */
  quote: z.object({prompt: z.enum(PROMPTS).nullable(), text: z.string()}).nullish(),
  photo: photoView.nullable(),
  /** A Warsaw calendar day, `YYYY-MM-DD`; null when the member hides it. */
  lastActiveOn: z.string().nullable(),
  verified: z.boolean(),
  /** True only where a boost put this card in its place. */
  boosted: z.boolean(),
  /** Between the centres of the two towns. */
  distanceKm: z.number().optional(),
  /** The member's answer on children, where it is the opposite of the viewer's. */
  childrenClash: z.enum(['yes', 'no']).nullish(),
  /** Away for over 30 days, and so out of Discover until their next visit. */
  resting: z.boolean().optional(),
  /** The viewer has written to this member. */
  wroteTo: z.boolean().optional(),
  /** In Discover, Search and Find friends: joined since the viewer's previous visit. */
  newcomer: z.boolean().optional(),
  /** The viewer's own answer to this member, if any. */
  choice: choice.nullish(),
});
export type MemberCard = z.infer<typeof memberCard>;

/** The other person in a conversation, date or list. Only `visible` carries a name or photo. */
export const memberRef = z.object({
  userId: z.string(),
  state: whenUnknown(
    z.enum(['visible', 'under_review', 'unavailable', 'deleted']),
    () => 'unavailable',
  ),
  displayName: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  photo: photoView.nullable(),
});
export type MemberRef = z.infer<typeof memberRef>;
