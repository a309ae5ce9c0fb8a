export {addSlice} from './addSlice';
export {accountSuspended, sessionClosed, sessionStarted, type SessionEnd} from './lifecycle';
export {middleware, persistor, rootReducer, store} from './store';
