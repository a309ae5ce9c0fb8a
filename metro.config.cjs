const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryFeedbackResolver, withSentryResolver} = require('@sentry/react-native/metro');
const escapeRegExp = require('lodash/escapeRegExp');

const NOT_THE_APP = ['.data', '.toolchain', 'dist', 'ios', 'android'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel compiles these two into the code, which Metro's cache would not notice.
  cacheVersion: JSON.stringify([process.env.API_URL, process.env.SENTRY_DSN]),
  resolver: {
    blockList: NOT_THE_APP.map(
      folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder, path.sep))}`),
    ),
  },
});

// These leave out two parts of Sentry that are for browsers. Its whole `withSentryConfig` would
// also write the bundle with Expo's version of Metro rather than React Native's.
module.exports = withSentryFeedbackResolver(withSentryResolver(config, false), false);
