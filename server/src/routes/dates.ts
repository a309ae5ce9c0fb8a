import {
  acceptDate,
  cancelDate,
  declineDate,
  getDate,
  getDateCalendar,
  listDates,
  proposeDate,
} from '#contract/dates/endpoints';
import {answerDate, calendarFile, datePage, loadDate, propose} from '../features/dates/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(proposeDate, ({deps, caller, body}) => propose(deps, caller.userId, body)),
  handle(listDates, ({deps, caller, query}) => datePage(deps, caller.userId, query)),
  handle(getDate, ({deps, caller, params}) => loadDate(deps.db, deps, caller.userId, params.id)),
  handle(acceptDate, ({deps, caller, params}) =>
    answerDate(deps, caller.userId, params.id, 'accept'),
  ),
  handle(declineDate, ({deps, caller, params}) =>
    answerDate(deps, caller.userId, params.id, 'decline'),
  ),
  handle(cancelDate, ({deps, caller, params}) =>
    answerDate(deps, caller.userId, params.id, 'cancel'),
  ),
  handle(getDateCalendar, ({deps, caller, params, language}) =>
    calendarFile(deps, caller.userId, params.id, language),
  ),
];
