import {
  appealNotice,
  getScamAlert,
  getSuspension,
  listNotices,
  markNoticesRead,
} from '#contract/moderationNotices/endpoints';
import {
  countUnread,
  fileAppeal,
  listNoticesOf,
  markRead,
  suspensionOf,
  wasWarnedOf,
} from '../features/moderationNotices/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listNotices, async ({deps, caller, query}) => ({
    ...(await listNoticesOf(deps, caller.userId, query.cursor)),
    unread: query.cursor ? undefined : await countUnread(deps, caller.userId),
  })),
  handle(markNoticesRead, ({deps, caller, body}) => markRead(deps, caller.userId, body.ids)),
  handle(appealNotice, ({deps, caller, params, body}) =>
    fileAppeal(deps, caller.userId, params.id, body.text),
  ),
  handle(getSuspension, ({deps, caller}) => suspensionOf(deps, caller.userId)),
  handle(getScamAlert, async ({deps, caller, params}) => ({
    warned: await wasWarnedOf(deps.db, caller.userId, params.userId),
  })),
];
