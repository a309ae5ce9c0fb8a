export {Archive} from './Archive';
export {Folded} from './Folded';
export {RequestAnswers} from './RequestAnswers';
export {RequestCard} from './RequestCard';
export {RequestList} from './RequestList';
export {RequestSettings} from './RequestSettings';
export {useTidy} from './useTidy';
export {useAskIfOffensive} from './useAskIfOffensive';
