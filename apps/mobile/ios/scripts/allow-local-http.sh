#!/bin/sh
# Lets a Debug build reach Metro and the local server. Info.plist itself allows HTTPS only.
[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
