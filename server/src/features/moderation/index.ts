export {readAuditLog} from './auditLog.ts';
export {loadCase} from './caseView.ts';
export {claim, release} from './claims.ts';
export {approve, dismiss, reject, sanction} from './decisions.ts';
export {loadMemberFile, lookUp} from './memberFile.ts';
export {loadQueue} from './queue.ts';
export {liftAccount, restoreAccount, suspendAccount, takeDownAccount} from './standing.ts';
