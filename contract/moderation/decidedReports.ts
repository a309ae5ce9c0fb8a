import * as z from 'zod';
import {endpoint, pageOf, pageQuery} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';
import {id, idParams, instant} from '../common/schemas.ts';
import {moderationErrors} from './errors.ts';
import {REPORT_REASONS} from './reasons.ts';
import {reportDetails} from './views.ts';

const decidedReport = z.object({
  /** The id that it had in the queue. */
  id: z.string(),
  kind: z.enum(['report', 'public_report']),
  outcome: z.enum(['upheld', 'dismissed']),
  decidedAt: instant,
  displayName: z.string().nullable(),
  /** One for each report in the item. */
  reportReasons: z.array(z.enum(REPORT_REASONS)),
});
export type DecidedReport = z.infer<typeof decidedReport>;

const errors = [commonErrors.not_found, moderationErrors.own_case];

export const listDecidedReports = endpoint({
  method: 'GET',
  path: '/moderation/reports',
  summary: 'Decided reports, of one member or of all, the latest decision first',
  access: 'moderator',
  about: ['records'],
  query: pageQuery.extend({userId: id.optional()}),
  response: pageOf(decidedReport),
  errors: [commonErrors.invalid_cursor],
});

export const getDecidedReport = endpoint({
  method: 'GET',
  path: '/moderation/reports/{id}',
  summary: 'What a decided report said, with its evidence',
  access: 'moderator',
  about: ['records'],
  params: idParams,
  response: reportDetails,
  errors,
});

export const reopenReport = endpoint({
  method: 'POST',
  path: '/moderation/reports/{id}/reopen',
  summary: 'Return a dismissed report to the queue, where it joins any open one on that member',
  access: 'moderator',
  changes: ['records', 'queue'],
  ifLost: 'receipt',
  params: idParams,
  response: z.object({id: z.string()}),
  errors: [...errors, moderationErrors.not_dismissed],
});
