/** What a user could tell apart: the address, the words on screen, and everything that is stored but times and ids. */
export const stateOf = (page) =>
  page.evaluate(() => ({
    address: location.pathname,
    words: document.body.innerText,
    typed: [...document.querySelectorAll('input')].map((input) => input.value),
    switches: [...document.querySelectorAll('[aria-checked], [aria-expanded]')].map(
      (control) => control.ariaChecked ?? control.ariaExpanded,
    ),
    keys: localStorage.length,
  }));

const PRESS_MS = 60;

/** Stops the page's clock where it stands. By itself, `pauseAt` fails once the running clock has passed its time. */
async function stopClock(page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

/**
 * Taps a control's centre twice, as a glove does: the second tap goes to whatever is there by then.
 * The taps start `gapMs` apart, and the second stays down for `heldMs`.
 * Those times are the page's own, however busy the machine is, so call `page.clock.install()` before it loads.
 * By touch, the page needs `hasTouch`.
 */
export async function doubleTap(page, control, { by, gapMs, heldMs = PRESS_MS }) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const send = (down, at) =>
    by === 'touch'
      ? session.send('Input.dispatchTouchEvent', {
          type: down ? 'touchStart' : 'touchEnd',
          touchPoints: down ? [at] : [],
        })
      : session.send('Input.dispatchMouseEvent', {
          ...at,
          type: down ? 'mousePressed' : 'mouseReleased',
          button: 'left',
          clickCount: 1,
        });
  const first = { x: x + width / 2, y: y + height / 2 };
  const second = { x: first.x + 6, y: first.y - 4 };
  await stopClock(page);
  for (const [wait, down, at] of [
    [0, true, first],
    [PRESS_MS, false, first],
    [gapMs - PRESS_MS, true, second],
    [heldMs, false, second],
  ]) {
    await page.clock.runFor(wait);
    await send(down, at);
  }
  await page.clock.resume();
  await session.detach();
}
