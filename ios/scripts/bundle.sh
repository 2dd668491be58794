#!/bin/bash
set -e

# With a source map beside it, Hermes leaves its debug tables out of the app.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

# Sentry's wrapper also uploads the source map, without which a crash report shows only positions in the bundle.
if [ -n "$SENTRY_AUTH_TOKEN" ] && [ "$CONFIGURATION" = "Release" ]; then
  /bin/bash ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh
else
  /bin/bash "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
fi
