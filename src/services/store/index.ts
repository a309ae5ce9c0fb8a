export {addSlice} from './addSlice';
export {
  accountSuspended,
  copiesOutdated,
  sessionClosed,
  sessionStarted,
  type SessionEnd,
} from './lifecycle';
export {middleware, persistor, rootReducer, store} from './store';
