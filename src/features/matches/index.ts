export {MatchCelebration} from './MatchCelebration';
export {MatchScreen} from './MatchScreen';
export {NewMatches} from './NewMatches';
export {UnseenMatchesWatch} from './unseenMatches';
