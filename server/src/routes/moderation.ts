import * as queue from '#contract/moderation/queue';
import * as desk from '../features/moderation/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(queue.getQueue, ({deps, caller, query}) => desk.loadQueue(deps, caller.userId, query)),
  handle(queue.claimCase, ({deps, caller, params}) => desk.claim(deps, caller.userId, params.id)),
  handle(queue.releaseCase, ({deps, caller, params}) =>
    desk.release(deps, caller.userId, params.id),
  ),
  handle(queue.approveCase, ({deps, caller, params, body}) =>
    desk.approve(deps, caller.userId, params.id, body),
  ),
  handle(queue.rejectCase, ({deps, caller, params, body}) =>
    desk.reject(deps, caller.userId, params.id, body),
  ),
];
