import * as z from 'zod';
import {GOALS, INTERESTS} from '../catalogue/ids.ts';
import {endpoint, pageOf} from '../common/endpoint.ts';
import {serverEvent} from '../common/event.ts';
import {timeZone} from '../common/schemas.ts';
import {memberCard} from '../members/views.ts';

export const INTRODUCTIONS_PER_DAY = 3;

/** What the two profiles share now, besides the values on the card. */
const reason = z.object({
  goal: z.enum(GOALS).nullable(),
  wantChildren: z.boolean(),
  interests: z.array(z.enum(INTERESTS)),
  sameTown: z.boolean(),
});
export type Reason = z.infer<typeof reason>;

const introduction = z.object({
  member: memberCard,
  /** The date in the caller's zone, `YYYY-MM-DD`, at whose end it expires. */
  day: z.string(),
  reason,
});
export type Introduction = z.infer<typeof introduction>;

export const listIntroductions = endpoint({
  method: 'GET',
  path: '/introductions',
  summary: "Today's introductions that the caller has not answered, best first",
  access: 'member',
  about: ['introductions', 'likes', 'people', 'ranking'],
  query: z.object({timeZone}),
  response: pageOf(introduction),
});

/** An introduction was made during the day, because one of its two is new. */
export const introductionsChanged = serverEvent('introductions.changed', z.object({}), [
  'introductions',
]);
