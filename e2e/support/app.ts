import { test as base, expect } from '@playwright/test';

import { keepOnLoopback } from './browser';
import { noteIfFrozen, refuseOtherRetries } from './frozen-browser';
import { actOnlyAtRest } from './navigation';

export { expect };

/** Fails a test whose app throws or calls anything but its own backend. */
async function watch(context) {
  const problems = await keepOnLoopback(context);
  context.on('weberror', (error) => problems.push(error.error().stack));
  await actOnlyAtRest(context);
  return problems;
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  firstRunOrFrozen: [({}, provide, testInfo) => provide(refuseOtherRetries(testInfo)), { auto: true }],
  async context({ context }, provide, testInfo) {
    const problems = await watch(context);
    await provide(context);
    await noteIfFrozen(context, testInfo);
    expect(problems).toEqual([]);
  },
  /** A page on a device of its own. */
  async secondDevice({ browser, baseURL, viewport }, provide, testInfo) {
    const context = await browser.newContext({ baseURL, viewport });
    const problems = await watch(context);
    await provide(await context.newPage());
    await noteIfFrozen(context, testInfo);
    await context.close();
    expect(problems).toEqual([]);
  },
});

/** The one on the screen in front; a screen behind may have the same id. */
export const inFront = (page, testID) => page.getByTestId(testID).filter({ visible: true }).last();

export async function tap(page, ...testIDs) {
  for (const testID of testIDs) await inFront(page, testID).click();
}

/** Taps a control, and resolves to the text that it copies. The context needs the clipboard's permissions. */
export async function copiedBy(page, testID) {
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await tap(page, testID);
  await expect.poll(clipboard).not.toBe('');
  return clipboard();
}

export const linkTo = (type, fields = {}) => `/calc/${type}?${new URLSearchParams(fields)}`;

/** Opens a calculator by link and presses Calculate. */
export async function calculate(page, type, fields) {
  await page.goto(linkTo(type, fields));
  await page.getByTestId('calculate').click();
}

const KEY_IDS = { "'": 'ft', '"': 'in', '/': 'slash', '.': 'dot' };

/** Taps keys: a list of key ids, or text such as `3'53/8"`. */
export async function tapKeys(page, keys) {
  for (const key of keys) await page.getByTestId(`key-${KEY_IDS[key] ?? key}`).click();
}

/** Enters one field on the keypad. */
export async function keyIn(page, name, keys) {
  await page.getByTestId(`field-${name}`).click();
  await tapKeys(page, [...keys, 'done']);
  await expect(page.getByTestId('keypad')).toHaveCount(0);
}

/** Stores a value (settings, billing, sandbox) before the app first starts; later changes survive a reload. */
export const startWith = (page, name, data) =>
  page.addInitScript(
    ([key, text]) => window === top && localStorage.getItem(key) === null && localStorage.setItem(key, text),
    [`calc:${name}`, JSON.stringify({ v: 1, data })],
  );

/** Starts as if the monthly plan had been bought. Pass a time in the past for a lapsed subscriber. */
export async function startAsPro(page, expiresAt = Date.now() + 20 * 86_400_000) {
  const receipt = { id: crypto.randomUUID(), plan: 'monthly', expiresAt };
  await startWith(page, 'sandbox', { receipt });
  const fromStore = { isPro: expiresAt > Date.now(), plan: 'monthly', expiresAt, lastCheckedAt: Date.now() };
  await startWith(page, 'billing', { receipt, fromStore });
}

/** As the browser's own text size setting would. Call it before the app loads. */
export async function enlargeText(page, scale = 2) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Holds back what the app does while idle. Call it before the page opens; it resolves to how to let go. */
export async function holdIdleTime(page) {
  await page.addInitScript(() => {
    const whenIdle = window.requestIdleCallback;
    const released = new Promise((release) => (window.releaseIdleTime = release));
    window.requestIdleCallback = (...request) => void released.then(() => whenIdle(...request));
  });
  return () => page.evaluate(() => window.releaseIdleTime());
}

/** Resolves to how to read the count. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}
