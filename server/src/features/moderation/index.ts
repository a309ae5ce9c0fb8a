export {claim, release} from './claims.ts';
export {approve, reject} from './decisions.ts';
export {loadQueue} from './queue.ts';
