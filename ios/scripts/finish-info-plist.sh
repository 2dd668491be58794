#!/bin/bash
set -e

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
app="$SRCROOT/../app.json"

plutil -replace CFBundleShortVersionString -string "$(plutil -extract version raw -o - "$app")" "$plist"
plutil -replace CFBundleVersion -string "$(plutil -extract buildNumber raw -o - "$app")" "$plist"

# Metro and the emulators speak plain HTTP, which only a debug build may use.
if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
fi
