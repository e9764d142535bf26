import { setTimeout } from 'node:timers/promises';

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

/**
 * Taps a control's centre twice, as a glove does: the second tap goes to whatever is there by then.
 * The taps start `gapMs` apart, and the second stays down for `heldMs`. By touch, the page needs `hasTouch`.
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
  // Each is sent on time, whether or not the page has finished with the one before.
  await Promise.all(
    [
      [0, true, first],
      [PRESS_MS, false, first],
      [gapMs, true, second],
      [gapMs + heldMs, false, second],
    ].map(([ms, down, at]) => setTimeout(ms).then(() => send(down, at))),
  );
  await session.detach();
}
