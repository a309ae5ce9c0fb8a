export {makeIntroductions} from './dailyJob.ts';
export {loadIntroductions, recordAnswer} from './introductions.ts';
