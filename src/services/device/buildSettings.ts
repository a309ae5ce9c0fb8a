declare const process: {env: Record<'API_URL' | 'SENTRY_DSN', string | undefined>};

/** Babel writes these into the phone bundle from the environment in which it is built. */
export const buildSettings = {
  apiUrl: process.env.API_URL,
  sentryDsn: process.env.SENTRY_DSN,
};
