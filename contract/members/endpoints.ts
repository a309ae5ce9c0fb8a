import * as z from 'zod';
import {INTERESTS} from '../catalogue/ids.ts';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {memberParams} from '../common/schemas.ts';
import {photoView} from '../photos/views.ts';
import {publicContent} from '../profile/views.ts';
import {agreement} from '../questions/views.ts';
import {memberCard} from './views.ts';

const memberDetail = memberCard.extend({
  ...publicContent.shape,
  photos: z.array(photoView.extend({caption: z.string().optional()})),
  sharedInterests: z.array(z.enum(INTERESTS)),
  /** On the fixed-choice questions. */
  agreement: agreement.optional(),
  /** Whole points that add up to `score`. */
  scoreParts: z.object({
    values: z.number(),
    interests: z.number(),
    goal: z.number(),
    views: z.number(),
  }),
});
export type MemberDetail = z.infer<typeof memberDetail>;

export const getMember = endpoint({
  method: 'GET',
  path: '/members/{userId}',
  summary: "A member's approved profile and what the two of you share",
  access: 'member',
  about: ['people', 'ranking', 'likes', 'answers'],
  params: memberParams,
  response: memberDetail,
  errors: [commonErrors.unavailable],
});
