export {CrashBoundary} from './CrashBoundary';
