#!/bin/sh
# Stops any build but Debug that lacks its addresses or its signing team.
[ "$CONFIGURATION" = Debug ] && exit 0

status=0

for key in WARMREAD_API_URL WARMREAD_TERMS_URL WARMREAD_PRIVACY_URL; do
  if ! printenv "$key" | grep -Eq '^https://[^/[:space:]][^[:space:]]*$'; then
    echo "error: $key must be an https:// address." >&2
    status=1
  fi
done

if [ -z "$DEVELOPMENT_TEAM" ]; then
  echo "error: WARMREAD_APPLE_TEAM_ID must be set." >&2
  status=1
fi

exit $status
