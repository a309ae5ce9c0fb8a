import {
  acceptConversation,
  changeRequestSettings,
  getRequestSettings,
} from '#contract/requests/endpoints';
import {acceptRequest} from '../features/chat/index.ts';
import {changeSettings, loadRequestSettings} from '../features/requests/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(acceptConversation, ({deps, caller, params}) =>
    acceptRequest(deps, caller.userId, params.id),
  ),
  handle(getRequestSettings, ({deps, caller}) => loadRequestSettings(deps.db, caller.userId)),
  handle(changeRequestSettings, ({deps, caller, body}) =>
    changeSettings(deps, caller.userId, body),
  ),
];
