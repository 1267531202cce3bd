#!/bin/sh
# Xcode build phase. Lets a debug build reach Metro and the development server over cleartext HTTP.
# It edits the built Info.plist, so the source file and release builds have no such exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "This build connects to the development server on your computer." "$info_plist"
fi
