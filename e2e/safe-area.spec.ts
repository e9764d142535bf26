import { expect, test } from './support/app';

const PHONES = {
  upright: { size: { width: 390, height: 844 }, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
  sideways: { size: { width: 667, height: 375 }, insets: { top: 0, right: 59, bottom: 21, left: 59 } },
};

for (const [held, { size, insets }] of Object.entries(PHONES))
  test(`the bar, Calculate and the keypad clear the notch and the home bar, ${held}`, async ({ page }) => {
    await page.setViewportSize(size);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto('/calc/stairs');

    const isClear = async (testID) => {
      const { x, y, width, height } = await page.getByTestId(testID).boundingBox();
      return (
        x >= insets.left &&
        y >= insets.top &&
        x + width <= size.width - insets.right &&
        y + height <= size.height - insets.bottom
      );
    };
    expect([await isClear('back'), await isClear('calculate')]).toEqual([true, true]);

    await page.getByTestId('field-rise').click();
    await page.getByTestId('key-done').scrollIntoViewIfNeeded();
    // The sheet slides up.
    await expect.poll(() => isClear('key-done')).toBe(true);
  });
