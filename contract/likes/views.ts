import * as z from 'zod';
import {PROMPTS, VALUES} from '../catalogue/ids.ts';
import {id, instant} from '../common/schemas.ts';
import {whenUnknown} from '../common/unknown.ts';
import {memberCard} from '../members/views.ts';
import {photoView} from '../photos/views.ts';

/** The one thing on a profile that a like points at. */
export const likeSubject = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('photo'), id}),
  z.object({kind: z.literal('prompt'), id: z.enum(PROMPTS)}),
  z.object({kind: z.literal('value'), id: z.enum(VALUES)}),
]);
export type LikeSubject = z.infer<typeof likeSubject>;

const likedPart = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('photo'), photo: photoView}),
  z.object({kind: z.literal('prompt'), prompt: z.enum(PROMPTS), answer: z.string()}),
  z.object({kind: z.literal('value'), value: z.enum(VALUES)}),
]);
export type LikedPart = z.infer<typeof likedPart>;

/** Of the reader's own profile. Null for the whole of it, or a part that is no longer shown. */
export const pointedAt = whenUnknown(likedPart.nullable(), () => null);

export const receivedLike = memberCard.extend({likedAt: instant, about: pointedAt});
export type ReceivedLike = z.infer<typeof receivedLike>;

export const likesSummary = z.object({
  /** At most `LIKES_COUNTED` + 1, which stands for any greater number. */
  waiting: z.number(),
  /** The main photos of the latest few. */
  faces: z.array(photoView.nullable()),
  /** How many more people the caller can like now. */
  likesLeft: z.number(),
});
export type LikesSummary = z.infer<typeof likesSummary>;
