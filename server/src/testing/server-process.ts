import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

type Settings = Record<string, string>;

/** Runs main.ts as `npm run server` does, on a free loopback port. */
export function runMain(settings: Settings, ...args: string[]) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', join(__dirname, '../main.ts'), ...args], {
    env: { NODE_ENV: 'test', PORT: '0', RATE_LIMIT_SCALE: '1000', ...settings },
  });
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const lines = createInterface(child.stdout);
  return { child, lines, ended: once(child, 'close').then(([code]) => ({ code, errors })) };
}

export async function startServerProcess(settings: Settings) {
  const { child, lines, ended } = runMain(settings);
  const address = await new Promise<string>((resolve, reject) => {
    lines.on(
      'line',
      (line) => line.startsWith('Listening on ') && resolve(line.replace('Listening on ', '')),
    );
    void ended.then(({ errors }) => reject(new Error(errors)));
  });
  return {
    address,
    pid: child.pid,
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended),
  };
}
