export {DateSafety} from './DateSafety';
export {OverdueCheckIn} from './OverdueCheckIn';
