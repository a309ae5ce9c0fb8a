import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {allOrNothing} from '../common/unknown.ts';
import {shapeOfChoices, someOf, type Choice, type ChoiceField} from '../discovery/choices.ts';

function dealBreaker<Id extends string>(ids: readonly Id[]) {
  return z.object({accepted: someOf(ids, 1), acceptUnanswered: z.boolean()}).optional();
}

/** A question that is left out accepts everyone. Nobody but their owner receives these. */
export const dealBreakers = z.object(
  shapeOfChoices<{[Field in ChoiceField]: ReturnType<typeof dealBreaker<Choice<Field>>>}>(
    dealBreaker,
  ),
);
// They are saved whole, so an app that showed only a part would erase the rest.
allOrNothing(dealBreakers);
export type DealBreakers = z.infer<typeof dealBreakers>;

export const getDealBreakers = endpoint({
  method: 'GET',
  path: '/deal-breakers',
  summary: 'The answers that the member accepts',
  access: 'member',
  about: ['dealBreakers'],
  response: dealBreakers,
});

export const setDealBreakers = endpoint({
  method: 'PUT',
  path: '/deal-breakers',
  summary: 'Replace the deal-breakers. They apply at once, in both directions',
  access: 'member',
  changes: ['dealBreakers', 'ranking'],
  ifLost: 'repeat',
  body: dealBreakers,
  response: dealBreakers,
});

const dealBreakersPreview = z.object({
  /** Members in Discover with no deal-breakers set. */
  total: z.number(),
  /** How many of them these deal-breakers would hide. */
  hidden: z.number(),
});
export type DealBreakersPreview = z.infer<typeof dealBreakersPreview>;

export const previewDealBreakers = endpoint({
  method: 'POST',
  path: '/deal-breakers/preview',
  summary: 'How many members of Discover these deal-breakers would hide, without saving them',
  access: 'member',
  about: ['ranking'],
  body: dealBreakers,
  response: dealBreakersPreview,
});
