import {
  changeNotificationSettings,
  getNotificationSettings,
  getWaitingNews,
  markNewsSeen,
  registerDevice,
} from '#contract/notifications/endpoints';
import {
  changeSettings,
  forgetSeen,
  loadSettings,
  loadWaitingLinks,
  saveDevice,
} from '../features/notifications/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(registerDevice, ({deps, caller, body}) => saveDevice(deps, caller, body)),
  handle(getNotificationSettings, ({deps, caller}) => loadSettings(deps.db, caller.userId)),
  handle(changeNotificationSettings, ({deps, caller, body}) =>
    changeSettings(deps.db, caller.userId, body),
  ),
  handle(getWaitingNews, ({deps, caller}) => loadWaitingLinks(deps.db, caller.userId)),
  handle(markNewsSeen, ({deps, caller, body}) => forgetSeen(deps.db, caller.userId, body.links)),
];
