#!/bin/sh
set -e
. "$SRCROOT/scripts/environment.sh"

if [ "$CONFIGURATION" = Release ] && [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SENTRY_SCRIPTS/sentry-xcode-debug-files.sh"
fi
