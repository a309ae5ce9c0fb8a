export {reportsIn} from './evidence.ts';
export {fileReport} from './fileReport.ts';
export {answerReporters} from './outcome.ts';
export {receivePublicReport} from './publicReports.ts';
