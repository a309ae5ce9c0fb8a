export {authenticate} from './authenticate.ts';
export {endSessions, openSession, refreshSession} from './sessions.ts';
