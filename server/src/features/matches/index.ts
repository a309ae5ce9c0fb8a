export {findMatch, markCelebrated, matchesPage} from './matches.ts';
