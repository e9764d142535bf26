import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

/** Runs the Expo CLI with no telemetry, on any shell. A failure ends the process. */
export function expo(...options) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Expo Go on an iPhone opens only what a signed-in CLI serves. Nothing else needs Expo's servers.
  const offline = options[0] === 'start' ? {} : { EXPO_OFFLINE: '1' };
  const env = { ...offline, EXPO_NO_TELEMETRY: '1', ...process.env };
  const { status } = spawnSync(process.execPath, [cli, ...options], { env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (import.meta.url === pathToFileURL(process.argv[1]).href) expo(...process.argv.slice(2));
