import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

// Once in a few hundred pages, headless Chromium's renderer falls asleep on a lock of its own and never wakes.
// A test that this stops gets a new browser. A test that fails in any other way is not run again.

const SILENCE_MS = 10_000;
/** A script that never ends is the app's fault, and keeps a processor busier than this. */
const ASLEEP_SECONDS = 0.5;

const noteFor = ({ project, testId }) => join(project.outputDir, 'frozen', testId);

async function rendererSeconds(session) {
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return processInfo.reduce((sum, { type, cpuTime }) => sum + (type === 'renderer' ? cpuTime : 0), 0);
}

async function isFrozen(context) {
  const session = await context.browser().newBrowserCDPSession();
  const before = await rendererSeconds(session);
  const answers = Promise.allSettled(context.pages().map((page) => page.evaluate('0')));
  const answered = await Promise.race([answers, setTimeout(SILENCE_MS, null, { ref: false })]);
  return !answered && (await rendererSeconds(session)) - before < ASLEEP_SECONDS;
}

/** Call it after a test, while its pages are still open. */
export async function noteIfFrozen(context, testInfo) {
  if (testInfo.status === testInfo.expectedStatus || !(await isFrozen(context))) return;
  console.log(`Chromium stopped answering, and is restarted for: ${testInfo.title}`);
  mkdirSync(dirname(noteFor(testInfo)), { recursive: true });
  writeFileSync(noteFor(testInfo), '');
}

/** Playwright offers every failed test a second run, in a new browser. Only one that froze may take it. */
export function refuseOtherRetries(testInfo) {
  if (testInfo.retry && !existsSync(noteFor(testInfo)))
    throw new Error('Not run again, since the browser had not frozen. The failure is the one above.');
}
