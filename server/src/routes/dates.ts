import {
  acceptDate,
  cancelDate,
  declineDate,
  getDate,
  getDateCalendar,
  listDates,
  proposeDate,
} from '#contract/dates/endpoints';
import {
  checkIn,
  giveDateFeedback,
  shareDate,
  stopSharingDate,
} from '#contract/dateSafety/endpoints';
import {answerDate, calendarFile, datePage, loadDate, propose} from '../features/dates/index.ts';
import {recordCheckIn, recordFeedback, share, stopSharing} from '../features/dateSafety/index.ts';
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

  handle(shareDate, ({deps, caller, params, body}) =>
    share(deps, caller.userId, params.id, body.timeZone),
  ),
  handle(stopSharingDate, ({deps, caller, params}) => stopSharing(deps, caller.userId, params.id)),
  handle(checkIn, ({deps, caller, params}) => recordCheckIn(deps, caller.userId, params.id)),
  handle(giveDateFeedback, ({deps, caller, params, body}) =>
    recordFeedback(deps, caller.userId, params.id, body),
  ),
];
