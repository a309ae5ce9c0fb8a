import * as z from 'zod';
import {endpoint, pageOf} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {serverEvent} from '../common/event.ts';
import {memberParams} from '../common/schemas.ts';
import {memberCard} from '../members/views.ts';

export const INTRODUCTIONS_PER_DAY = 3;

const answer = z.enum(['interested', 'not_for_me']);
export type IntroductionAnswer = z.infer<typeof answer>;

const introduction = z.object({
  member: memberCard,
  /** The member's own answer. The other's is never sent. */
  answer: answer.nullable(),
  /** True once both are interested. */
  mutual: z.boolean(),
});
export type Introduction = z.infer<typeof introduction>;

export const listIntroductions = endpoint({
  method: 'GET',
  path: '/introductions',
  summary: "Today's introductions, after those of the last days in which both are interested",
  access: 'member',
  about: ['introductions', 'people', 'ranking'],
  response: pageOf(introduction),
});

export const answerIntroduction = endpoint({
  method: 'PUT',
  path: '/introductions/{userId}/answer',
  summary: 'Say "interested" or "not for me". Only mutual interest is revealed',
  access: 'member',
  changes: ['introductions'],
  ifLost: 'repeat',
  params: memberParams,
  body: z.object({answer}),
  response: introduction,
  errors: [commonErrors.not_found, commonErrors.unavailable],
});

/** An introduction has turned out to be mutual. */
export const introductionsChanged = serverEvent('introductions.changed', z.object({}), [
  'introductions',
]);
