import type {CrashReports} from './types';

// The web app talks to no one but our server, so its errors stay in the browser's console.
export const startCrashReports: CrashReports['startCrashReports'] = () => undefined;

export const reportError: CrashReports['reportError'] = error => console.error(error);
