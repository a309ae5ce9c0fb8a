import {
  confirmEmailChange,
  deleteMe,
  endSession,
  exportMe,
  listSessions,
  requestEmailChange,
} from '#contract/account/endpoints';
import {getBadges, getMe, setLanguage} from '#contract/account/me';
import {
  changeEmail,
  clearRefreshCookie,
  sendCode,
  signedInDevices,
  signOutDevice,
} from '../features/auth/index.ts';
import {changeLanguage, deleteAccount, exportAccount, loadMe} from '../features/account/index.ts';
import {datePage} from '../features/dates/index.ts';
import {countFriendRequests} from '../features/friends/index.ts';
import {countUnread} from '../features/moderationNotices/index.ts';
import type {Feature} from '../services/feature.ts';
import {handle, type Route} from '../services/http/route.ts';
import {visitorAddress} from '../services/http/visitorAddress.ts';
import {onePage} from '../services/paging.ts';

export function accountRoutes(features: Feature[]): Route[] {
  return [
    handle(getMe, ({deps, caller}) => loadMe(deps, caller.userId)),
    handle(getBadges, async ({deps, caller: {userId}}) => {
      const [friendRequests, unreadNotices, awaiting] = await Promise.all([
        countFriendRequests(deps, userId),
        countUnread(deps, userId),
        datePage(deps, userId, {awaiting: 'check_in'}),
      ]);
      return {friendRequests, unreadNotices, awaitsCheckIn: awaiting.items.length > 0};
    }),
    handle(setLanguage, ({deps, caller, body}) =>
      changeLanguage(deps, caller.userId, body.language),
    ),
    handle(listSessions, async ({deps, caller}) => onePage(await signedInDevices(deps, caller))),
    handle(endSession, ({deps, caller, params}) => signOutDevice(deps, caller.userId, params.id)),
    handle(requestEmailChange, ({deps, body, language, request}) =>
      sendCode(deps, {...body, purpose: 'changeEmail', language}, visitorAddress(request)),
    ),
    handle(confirmEmailChange, ({deps, caller, body, request}) =>
      changeEmail(deps, caller.userId, body, visitorAddress(request)),
    ),
    handle(exportMe, async ({deps, caller, language, reply}) => {
      const archive = await exportAccount(deps, features, caller.userId, language);
      reply.header('content-disposition', 'attachment; filename="my-data.zip"');
      return archive;
    }),
    handle(deleteMe, async ({deps, caller, reply}) => {
      await deleteAccount(deps, caller.userId);
      clearRefreshCookie(reply);
    }),
  ];
}
