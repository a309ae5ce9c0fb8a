export {audit} from './audit.ts';
export {closeCase, closingCases, openCase, withdrawCases, type Case} from './cases.ts';
export {REPORT_KINDS, retentionCutoff} from './retention.ts';
export {memberIdIn} from './memberIdIn.ts';
