import * as z from 'zod';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {idParams} from '../common/schemas.ts';
import {moderationErrors} from '../moderation/errors.ts';
import {evidenceMessage} from '../moderation/views.ts';

/** How many of a conversation's latest entries a report freezes. */
export const EVIDENCE_MESSAGES = 1000;

export const listEarlierMessages = endpoint({
  method: 'GET',
  path: '/moderation/evidence/{id}/messages',
  summary: 'The frozen messages of a report that its item left out, newest first',
  access: 'moderator',
  about: [],
  params: idParams,
  query: pageQuery.extend({
    /** The report's `earlierMessages`. Without it, the list starts at the latest message. */
    before: z.coerce
      .number<number>()
      .int()
      .min(0)
      .max(2 ** 31 - 1)
      .optional(),
  }),
  response: pageOf(evidenceMessage.extend({position: z.number()})),
  errors: [commonErrors.not_found, commonErrors.invalid_cursor, moderationErrors.own_case],
});
