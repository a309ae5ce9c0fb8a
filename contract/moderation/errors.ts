import {defineErrors} from '../common/errors.ts';

export const moderationErrors = defineErrors('moderation', {
  already_decided: {status: 409},
  claimed: {status: 409},
  new_reports: {status: 409},
  not_dismissed: {status: 409},
  own_case: {status: 403},
  wrong_decision: {status: 400},
  standing_changed: {status: 409},
});
