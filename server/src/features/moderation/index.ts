export {readAuditLog} from './auditLog.ts';
export {loadCase} from './caseView.ts';
export {claim, release} from './claims.ts';
export {approve, dismiss, reject, sanction} from './decisions.ts';
export {listDecidedReports, loadDecidedReport, reopenReport} from './decidedReports.ts';
export {lookUp} from './lookUp.ts';
export {readEvidence} from './evidence.ts';
export {loadMemberFile} from './memberFile.ts';
export {listNotes} from './notes.ts';
export {loadQueue} from './queue.ts';
export {
  liftAccount,
  restoreAccount,
  restoreAccountPhoto,
  suspendAccount,
  takeDownAccount,
  takeDownAccountPhoto,
} from './standing.ts';
