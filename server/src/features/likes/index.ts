export {like, pass, undo, unmatch} from './choose.ts';
export {likesPage, summariseLikes} from './likesYou.ts';
export {partFinder} from './parts.ts';
export {isMatch} from './predicates.ts';
export {pairOf} from './pair.ts';
