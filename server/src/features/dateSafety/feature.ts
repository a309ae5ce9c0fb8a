import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {SHARE_PATH} from '../dates/index.ts';
import {memberSuspended} from '../signals.ts';
import {NOT_SHARED} from './arrangements.ts';
import {forgetExpiredLinks, remindToCheckIn} from './jobs.ts';
import {sendSharePage} from './sharePage.ts';

export const feature: Feature = {
  jobs: [remindToCheckIn, forgetExpiredLinks],

  reactions: [
    // A suspended member can neither check in nor revoke, so the page would raise a false alarm.
    on(memberSuspended, (tx, _, {userId}) =>
      tx
        .updateTable('dateSafety')
        .set(NOT_SHARED)
        .where('userId', '=', userId)
        .where('shareToken', 'is not', null)
        .execute(),
    ),
  ],

  start(deps, http) {
    http.get<{Params: {'*': string}}>(`${SHARE_PATH}/*`, (request, reply) =>
      sendSharePage(deps, request.params['*'], request, reply),
    );
  },
};
