const {readFileSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryFeedbackResolver, withSentryResolver} = require('@sentry/react-native/metro');
const escapeRegExp = require('lodash/escapeRegExp');

const NOT_THE_APP = ['.data', '.toolchain', 'dist', 'ios', 'android'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  // These change what Babel writes, which Metro's cache would not notice.
  cacheVersion: JSON.stringify([
    process.env.API_URL,
    process.env.SENTRY_DSN,
    readFileSync(require.resolve('./scripts/phone/loadImports.js'), 'utf8'),
  ]),
  server: {
    // A debug build asks for each page separately. Expo's loader for those works only with Expo's
    // own command line and would fail them all, so the app is served whole.
    rewriteRequestUrl: url => url.replace(/\blazy=true\b/, 'lazy=false'),
  },
  resolver: {
    blockList: NOT_THE_APP.map(
      folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder, path.sep))}`),
    ),
  },
});

// These leave out two parts of Sentry that are for browsers. Its whole `withSentryConfig` would
// also write the bundle with Expo's version of Metro rather than React Native's.
module.exports = withSentryFeedbackResolver(withSentryResolver(config, false), false);
