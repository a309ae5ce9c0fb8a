export {DateCard} from './DateCard';
export {DateDetails} from './DateDetails';
export {DatesTab} from './DatesTab';
export {ProposeDate} from './ProposeDate';
export {progressOf} from './progress';
export {useSettle} from './useSettle';
export {DateUpdates, useProposalsToAnswer} from './live';
