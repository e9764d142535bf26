import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { httpClient } from './stand-in';

/** Runs main.ts as `npm run server` does, but as one process, so that a signal reaches the server itself. */
export function runMain(env, ...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, '../main.ts'), ...args], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT_SCALE: '1000', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const lines = createInterface(child.stdout);
  return { child, lines, ended: once(child, 'close').then(([code]) => ({ code, errors })) };
}

export async function startServerProcess(env) {
  const { child, lines, ended } = runMain(env);
  const address = await new Promise((resolve, reject) => {
    lines.on('line', (line) => line.startsWith('Listening on ') && resolve(line.split(' ')[2]));
    ended.then(({ errors }) => reject(new Error(errors)));
  });
  const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
  return { address, pid: child.pid, stop, ...httpClient(address) };
}
