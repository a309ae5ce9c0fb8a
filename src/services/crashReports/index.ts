import {makeFetchTransport} from '@sentry/react';
import {captureException, init} from '@sentry/react-native';
import {buildSettings} from '../device/buildSettings';
import type {CrashReports} from './types';
import {withoutPersonalData} from './withoutPersonalData';

export const startCrashReports: CrashReports['startCrashReports'] = () => {
  if (!buildSettings.sentryDsn) return;
  init({
    dsn: buildSettings.sentryDsn,
    beforeSend: withoutPersonalData,
    // The default transport would keep unsent events on the phone. This one drops them.
    transport: makeFetchTransport,

    // Native crashes never pass `beforeSend`, so what could describe a member is not collected.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // A native crash can only be sent at the next start, so it needs this one place on disk.
    maxCacheItems: 1,
  });
};

export const reportError: CrashReports['reportError'] = error => {
  captureException(error);
};
