#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster on loopback.
set -euo pipefail
if [ -n "${TEST_DATABASE_URL:-}" ]; then exec "$@"; fi

# Debian keeps the server's programs off the PATH.
for folder in /usr/lib/postgresql/*/bin; do PATH="$PATH:$folder"; done
if ! command -v initdb >/dev/null; then
  echo 'error: Install PostgreSQL, or set TEST_DATABASE_URL' >&2
  exit 1
fi

cluster=$(mktemp -d /tmp/forestry-postgres-XXXXXX)
owner=(env)
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  owner=(runuser -u postgres --)
fi
as_owner() { (cd "$cluster" && "${owner[@]}" "$(command -v "$1")" "${@:2}" >/dev/null); }
trap 'as_owner pg_ctl stop -D data -m immediate || true; rm -rf "$cluster"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(s.address().port)); s.close(); })")
as_owner initdb -D data --username forestry --auth trust --encoding UTF8 --no-locale --no-sync
as_owner pg_ctl start -D data -l log -w -o "-h 127.0.0.1 -p $port -k $cluster"

TEST_DATABASE_URL="postgres://forestry@127.0.0.1:$port/postgres" "$@"
