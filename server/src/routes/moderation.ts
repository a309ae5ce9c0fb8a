import * as decided from '#contract/moderation/decidedReports';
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

  handle(decided.listDecidedReports, ({deps, caller, query}) =>
    desk.listDecidedReports(deps, caller.userId, query),
  ),
  handle(decided.getDecidedReport, ({deps, caller, params}) =>
    desk.loadDecidedReport(deps, caller.userId, params.id),
  ),
  handle(decided.reopenReport, ({deps, caller, params}) =>
    desk.reopenReport(deps, caller.userId, params.id),
  ),

  handle(members.lookUpMembers, ({deps, caller, body}) => desk.lookUp(deps, caller.userId, body)),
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
  handle(members.takeDownMemberPhoto, ({deps, caller, params, body}) =>
    desk.takeDownAccountPhoto(deps, {...params, ...body, moderatorId: caller.userId}),
  ),
  handle(members.restoreMemberPhoto, ({deps, caller, params}) =>
    desk.restoreAccountPhoto(deps, {...params, moderatorId: caller.userId}),
  ),
  handle(members.listMemberNotes, ({deps, caller, params, query}) =>
    desk.listNotes(deps, caller.userId, params.userId, query.cursor),
  ),
  handle(members.getAuditLog, ({deps, caller, query}) =>
    desk.readAuditLog(deps, caller.userId, query),
  ),
];
