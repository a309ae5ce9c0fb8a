#!/bin/sh
set -e
. "$SRCROOT/scripts/environment.sh"

if [ "$CONFIGURATION" = Release ]; then
  case "$API_URL" in
    https://?*) ;;
    *) echo "error: A release needs API_URL, the server's https address."; exit 1 ;;
  esac
fi

BUNDLER="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [ "$CONFIGURATION" = Release ] && [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SENTRY_SCRIPTS/sentry-xcode.sh" "$BUNDLER"
fi
exec /bin/bash "$BUNDLER"
