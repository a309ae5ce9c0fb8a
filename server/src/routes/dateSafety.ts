import {
  checkIn,
  giveDateFeedback,
  shareDate,
  stopSharingDate,
} from '#contract/dateSafety/endpoints';
import {recordCheckIn, recordFeedback, share, stopSharing} from '../features/dateSafety/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(shareDate, ({deps, caller, params, body}) =>
    share(deps, caller.userId, params.id, body.timeZone),
  ),
  handle(stopSharingDate, ({deps, caller, params}) => stopSharing(deps, caller.userId, params.id)),
  handle(checkIn, ({deps, caller, params}) => recordCheckIn(deps, caller.userId, params.id)),
  handle(giveDateFeedback, ({deps, caller, params, body}) =>
    recordFeedback(deps, caller.userId, params.id, body),
  ),
];
