#!/bin/sh
set -e

FIREBASE_FILE=GoogleService-Info.plist
RESOURCES="$BUILT_PRODUCTS_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -f "$RESOURCES/$FIREBASE_FILE"
if [ -f "$SRCROOT/$FIREBASE_FILE" ]; then
  cp "$SRCROOT/$FIREBASE_FILE" "$RESOURCES"
fi

# Only a debug build may reach Metro and a local server without TLS.
if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$BUILT_PRODUCTS_DIR/$INFOPLIST_PATH"
fi
