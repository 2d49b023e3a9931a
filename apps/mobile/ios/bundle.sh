#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e
cd "$SRCROOT"

flags=(--xcconfig)
if [[ "$CONFIGURATION" == Release && "$PLATFORM_NAME" == iphoneos ]]; then flags+=(--release ios); fi
settings=$("$NODE_BINARY" "../scripts/printSettings.js" "${flags[@]}")
if [[ "$settings" != "$(cat Settings.xcconfig)" ]]; then
  echo "error: The settings have changed. Run \`bundle exec pod install\` in apps/mobile/ios." >&2
  exit 1
fi

bundler="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  /bin/bash "../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundler"
else
  "$bundler"
fi
