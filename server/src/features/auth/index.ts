export {authenticate} from './authenticate.ts';
export {changeEmail} from './changeEmail.ts';
export {proveAddress, sendCode} from './codes.ts';
export {forgetCodesOf} from './codeStore.ts';
export {setDeviceLanguage, signedInDevices, signOutDevice} from './devices.ts';
export {clearRefreshCookie, presentSession, refreshCookieOf} from './refreshCookie.ts';
export {endAllSessions, openSession, refreshSession, signOutByToken} from './sessions.ts';
export {signInByCode} from './signIn.ts';
