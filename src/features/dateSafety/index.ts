export {DateSafety} from './DateSafety';
