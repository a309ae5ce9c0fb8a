import * as members from '#contract/moderation/members';
import * as queue from '#contract/moderation/queue';
import * as desk from '../features/moderation/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(queue.getQueue, ({deps, caller, query}) => desk.loadQueue(deps, caller.userId, query)),
  handle(queue.getCase, ({deps, caller, params}) => desk.loadCase(deps, caller.userId, params.id)),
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
  handle(queue.dismissCase, ({deps, caller, params, body}) =>
    desk.dismiss(deps, caller.userId, params.id, body.reportsSeen),
  ),
  handle(queue.sanctionCase, ({deps, caller, params, body}) =>
    desk.sanction(deps, caller.userId, params.id, body),
  ),

  handle(members.lookUpMembers, async ({deps, caller, body}) => ({
    items: await desk.lookUp(deps, caller.userId, body.query),
  })),
  handle(
    members.getMemberFile,
    async ({deps, caller, params}) =>
      (await desk.loadMemberFile(deps, caller.userId, params.userId)).file,
  ),
  handle(members.suspendMember, ({deps, caller, params, body}) =>
    desk.suspendAccount(deps, {...params, ...body, moderatorId: caller.userId}),
  ),
  handle(members.liftSuspension, ({deps, caller, params}) =>
    desk.liftAccount(deps, {...params, moderatorId: caller.userId}),
  ),
  handle(members.takeDownMember, ({deps, caller, params, body}) =>
    desk.takeDownAccount(deps, {...params, ...body, moderatorId: caller.userId}),
  ),
  handle(members.restoreMember, ({deps, caller, params}) =>
    desk.restoreAccount(deps, {...params, moderatorId: caller.userId}),
  ),
  handle(members.getAuditLog, ({deps, caller, query}) =>
    desk.readAuditLog(deps, caller.userId, query),
  ),
];
