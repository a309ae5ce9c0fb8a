import {defineErrors} from '../common/errors.ts';

export const dateErrors = defineErrors('dates', {
  date_open: {status: 409},
  date_not_yours_to_answer: {status: 403},
  date_settled: {status: 409},
  date_started: {status: 409},
  date_not_accepted: {status: 409},
  date_not_started: {status: 409},
  date_not_over: {status: 409},
  sharing_over: {status: 409},
  feedback_given: {status: 409},
});
