export {fileReport} from './fileReport.ts';
export {answerReporters} from './outcome.ts';
export {receivePublicReport} from './publicReports.ts';
export {pageOfEvidence, reportsIn} from './readEvidence.ts';
