import {defineErrors} from '../common/errors.ts';
import {ENTRIES_PER_REQUEST} from './rules.ts';

export const requestErrors = defineErrors('requests', {
  awaiting_reply: {status: 409, values: {entries: ENTRIES_PER_REQUEST}},
  verified_only: {status: 403},
  matches_only: {status: 403},
  may_offend: {status: 409},
  own_request: {status: 409},
});
