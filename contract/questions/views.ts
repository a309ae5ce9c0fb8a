import * as z from 'zod';
import {pageOf} from '../common/endpoint.ts';
import {optionsOf, QUESTION_IDS} from './catalogue.ts';

const questionId = z.enum(QUESTION_IDS);
const optionId = z.enum([...new Set(QUESTION_IDS.flatMap(optionsOf))]);

/** Only its owner ever receives `accepted` and `importance`. */
export const ownAnswer = z.object({
  questionId,
  answer: optionId,
  accepted: z.array(optionId),
  importance: z.number(),
});
export type OwnAnswer = z.infer<typeof ownAnswer>;

const comparedAnswer = z.object({
  questionId,
  mine: optionId,
  theirs: optionId,
  /** Whether the caller said that they could live with `theirs`. */
  acceptable: z.boolean(),
});
export type ComparedAnswer = z.infer<typeof comparedAnswer>;

export const comparison = pageOf(comparedAnswer).extend({
  displayName: z.string(),
  /** The questions that only the other member has answered. */
  theirOthers: z.array(questionId),
});
export type Comparison = z.infer<typeof comparison>;

/** A comparison in numbers. Two members agree where they gave the same answer. */
export const agreement = z.object({
  agreed: z.number(),
  compared: z.number(),
  theirOthers: z.number(),
});
export type Agreement = z.infer<typeof agreement>;
