export {makeIntroductions} from './dailyJob.ts';
export {loadIntroductions} from './introductions.ts';
