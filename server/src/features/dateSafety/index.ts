export {recordCheckIn, recordFeedback, share, stopSharing} from './arrangements.ts';
