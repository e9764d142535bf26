import type { BrowserContext } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (names: string[]) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

/** Launch options for the system's own Chromium, kept off the network. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath(['chromium', 'chromium-browser', 'google-chrome']),
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};

const LOOPBACK = /^(?:https?:\/\/(?:127\.0\.0\.1|localhost)[:/]|data:|blob:|about:)/;

/** Refuses every request but loopback. Returns the list that refused addresses are added to. */
export async function keepOnLoopback(context: BrowserContext) {
  const refused: string[] = [];
  await context.route(
    (url) => !LOOPBACK.test(url.href),
    (route) => {
      refused.push(route.request().url());
      return route.abort();
    },
  );
  return refused;
}
