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

/** Taps a control's centre twice, as a glove does: the second tap goes to whatever is there by then. */
export async function doubleTap(page, control, gapMs) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const tapAt = (across, down) =>
    Promise.all(
      ['mousePressed', 'mouseReleased'].map((type) =>
        session.send('Input.dispatchMouseEvent', {
          type,
          x: x + width / 2 + across,
          y: y + height / 2 + down,
          button: 'left',
          clickCount: 1,
        }),
      ),
    );
  // The second is sent on time, whether or not the page has finished with the first, and it lands a little off.
  await Promise.all([tapAt(0, 0), page.waitForTimeout(gapMs).then(() => tapAt(6, -4))]);
  await session.detach();
}
