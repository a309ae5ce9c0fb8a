# Xcode's own window does not inherit a terminal's variables, so they may be exported here.
. "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi
SENTRY_SCRIPTS="$SRCROOT/../node_modules/@sentry/react-native/scripts"
