#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throw-away PostgreSQL on loopback.
# Needs Debian's postgresql package, or initdb and pg_ctl on PATH.
set -euo pipefail

initdb=$(command -v initdb || printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)
if [ ! -x "$initdb" ]; then
  echo 'PostgreSQL is not installed. On Debian: apt-get install postgresql' >&2
  exit 1
fi
bin=$(dirname "$initdb")

# Not TMPDIR, which the postgres user may be unable to enter.
folder=$(mktemp -d /tmp/calc-postgres.XXXXXX)
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown -R postgres "$folder"
  postgres_tool() { (cd "$folder" && runuser -u postgres -- "$bin/$1" "${@:2}"); }
else
  postgres_tool() { "$bin/$1" "${@:2}"; }
fi

stop() {
  postgres_tool pg_ctl stop -D "$folder/data" -m immediate >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap stop EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log("%s", String(s.address().port)); s.close(); })')
postgres_tool initdb -D "$folder/data" -U test -A scram-sha-256 --pwfile "$folder/password" -E UTF8 --locale C --no-sync >/dev/null
if ! postgres_tool pg_ctl start -D "$folder/data" -l "$folder/log" -w -o "-h 127.0.0.1 -p $port -k $folder" >/dev/null; then
  cat "$folder/log" >&2
  exit 1
fi

TEST_DATABASE_URL="postgres://test:$password@127.0.0.1:$port/postgres" "$@"
