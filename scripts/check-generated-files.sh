#!/usr/bin/env bash
# Runs the generators in a temporary copy, and fails if their output differs from the work tree or a server message
# has no Spanish translation.
set -euo pipefail
cd "$(dirname "$0")/.."

copy_directory=$(mktemp -d)
trap 'rm -rf "$copy_directory"' EXIT

tar --create --file - --exclude .venv --exclude '.*_cache' --exclude server/media package.json dev/server.env server |
  tar --extract --file - --directory "$copy_directory"
ln -s "$PWD/node_modules" "$copy_directory/node_modules"
ln -s "$PWD/server/.venv" "$copy_directory/server/.venv"

root_directory=$PWD
cd "$copy_directory"
npm run -s generate:api >/dev/null
npm run -s generate:messages >/dev/null

exit_code=0

report_failure() {
  echo "$1" >&2
  exit_code=1
}

for file in server/openapi.yaml services/api/schema.ts; do
  cmp -s "$file" "$root_directory/$file" || report_failure "$file is stale: run npm run generate:api"
done

shopt -s nullglob
for catalog in server/{*,backoffice/*}/locale/es/LC_MESSAGES/django.po; do
  compiled_catalog=${catalog%.po}.mo
  # Headers, order and line wrapping vary between gettext versions, so only the messages are compared.
  msgcmp "$root_directory/$catalog" "$catalog" && msgcmp "$catalog" "$root_directory/$catalog" ||
    report_failure "$catalog is stale or incomplete: run npm run generate:messages and translate the new messages"
  diff --ignore-matching-lines '^"[A-Za-z-]*: ' <(msgunfmt "$compiled_catalog") <(msgunfmt "$root_directory/$compiled_catalog") ||
    report_failure "$compiled_catalog is stale: run npm run generate:messages"
done

exit $exit_code
