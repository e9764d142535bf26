import lengths from '../fixtures/lengths.json';
import sums from '../fixtures/sums.json';
import { expectAccessible } from './support/access';
import { calculate, copiedBy, expect, keyIn, linkTo, tapKeys, test } from './support/app';

const FIELD_FOR = { ft: 'length', in: 'thickness' };

test('every sum gives its preview, or names its cause and leaves the field', async ({ page }) => {
  await page.goto(linkTo('concrete', { length: 9, thickness: 4 }));
  for (const { keys, bare, preview, error } of sums) {
    const field = page.getByTestId(`field-${FIELD_FOR[bare]}`);
    const before = await field.textContent();
    await field.click();
    await tapKeys(page, keys);
    if (error) {
      await expect(page.getByTestId('keypad-error')).toContainText(error);
      await tapKeys(page, ['done']);
      await expect(field).toHaveText(before);
    } else {
      await expect(page.getByTestId('keypad-preview')).toHaveText(preview);
    }
    await page.getByTestId('keypad-cancel').click();
    await expect(page.getByTestId('keypad')).toHaveCount(0);
    await expect(field).toHaveText(before);
  }
});

test('every written length can be pasted', async ({ page }) => {
  await page.goto('/calc/concrete');
  await page.getByTestId('field-length').click();
  const previews = {
    123.625: `10' 3 5/8"`,
    42: `3' 6"`,
    6: '6"',
    1200: "100'",
    150: `12' 6"`,
    84.5: `7' 0 1/2"`,
    190: `15' 10"`,
    92.5: `7' 8 1/2"`,
    222: `18' 6"`,
  };
  for (const { text, inches, error } of lengths) {
    await tapKeys(page, ['clear']);
    await page.keyboard.insertText(text);
    if (error) await expect(page.getByTestId('keypad-error'), text).toContainText(error);
    else await expect(page.getByTestId('keypad-preview'), text).toHaveText(previews[inches]);
  }
});

test('an area is keyed as lengths, and the field follows', async ({ page }) => {
  await page.goto(linkTo('drywall', { mode: 'area' }));
  await page.getByTestId('field-wallArea').click();
  await tapKeys(page, [..."12'", 'times', ..."10'", 'plus', ..."4'", 'times', ..."6'"]);
  await expect(page.getByTestId('keypad-expression')).toHaveText("12' × 10' + 4' × 6'");
  await expect(page.getByTestId('field-wallArea')).toHaveText('144 sq ft');
  await expectAccessible(page);
});

test('a value is mended, by keys or a keyboard, and a decimal stays as typed', async ({ page }) => {
  await page.goto(linkTo('concrete', { length: `24' 6 3/4"` }));
  await keyIn(page, 'length', ['back', '1/2']);
  await expect(page.getByTestId('field-length')).toHaveText(`24' 6 1/2"`);
  await page.getByTestId('field-length').click();
  await expect(page.getByTestId('keypad-input')).toBeFocused();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('+19');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('\n57.23');
  await page.getByTestId('key-done').press('Enter');
  await expect(page.getByTestId(/^field-(length|width)$/)).toHaveText([`25' 6"`, "57.23'"]);
  await expect(page.getByTestId('keypad')).toHaveCount(0);
});

test('the converter carries on exactly, after a restart too, and keeps its direction', async ({ page }) => {
  await page.goto('/calc/fraction');
  await keyIn(page, 'value', [..."10'", 'divide', '7']);
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-primary')).toHaveText('17.142857 in');
  await page.reload();
  await expect(page.getByTestId('field-value')).toHaveText(`1' 5 1/8"`);
  await page.getByTestId('calculate').click();
  await page.getByTestId('continue-from-result').click();
  await tapKeys(page, ['times', '7', '0', 'next']);
  await expect(page.getByTestId('result-primary')).toHaveText('1,200 in');

  await page.getByTestId('field-precision-32').click();
  await keyIn(page, 'value', [...'3/16', 'divide', '2']);
  await expect(page.getByTestId('field-value')).toHaveText('3/32"');

  await page.getByTestId('field-mode-toFraction').click();
  await keyIn(page, 'decimal', '.5');
  await page.getByTestId('clear').click();
  await expect(page.getByTestId('field-mode-toFraction')).toBeChecked();
  await calculate(page, 'fraction', { value: 3 });
  await expect(page.getByTestId('result-primary')).toHaveText('3 in');
});

test('the scratch pad gives an area and a volume, and keeps its results through a restart', async ({
  page,
}) => {
  const preview = page.getByTestId('keypad-preview');
  await page.goto('/calc/fraction');
  await page.getByTestId('field-value').click();
  await tapKeys(page, [..."12'66"]);
  await expect(page.getByTestId('keypad-caution')).toContainText('66" is a foot or more');
  await tapKeys(page, ['back', 'times', ..."10'3", 'equals']);
  await expect(preview).toHaveText('128.13 sq ft');
  await page.keyboard.type(`*4''=`);
  await expect(preview).toHaveText('42.71 ft³ = 1.58 yd³');
  await expectAccessible(page);
  await tapKeys(page, ['next']);
  await expect(page.getByTestId('result-primary')).toHaveText('42.71 ft³');

  await page.reload();
  await page.getByTestId('field-value').click();
  const results = page.getByTestId('last-result');
  await expect(results).toHaveText(['42.71 ft³', '128.13 sq ft']);
  await results.first().click();
  await tapKeys(page, ['divide']);
  await results.last().click();
  await expect(preview).toHaveText('4"');
});

test('the gold number stays on one line on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await calculate(page, 'fraction', { value: `20' 0 3/64"` });
  const gold = page.getByTestId('result-primary');
  await expect(gold).toHaveText('240.046875 in');
  const lines = await gold.evaluate((element) => {
    const range = new Range();
    range.selectNode(element.firstChild);
    return range.getClientRects().length;
  });
  expect(lines).toBe(1);
});

test('a long sum leaves the keys and the field in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/calc/concrete');
  const field = page.getByTestId('field-length');
  await field.click();
  await expect(page.getByTestId('keypad-input')).toBeFocused();
  await page.keyboard.insertText(Array(15).fill(`12' 7 15/16"`).join('+'));
  await expect(field).toHaveText(`189' 11 1/16"`);
  await expect(page.getByTestId('key-done')).toBeInViewport({ ratio: 1 });
  const isClear = async () => {
    const { y, height } = await field.boundingBox();
    return y > 64 && y + height <= (await page.getByTestId('keypad').boundingBox()).y;
  };
  await expect.poll(isClear).toBe(true);
  await tapKeys(page, ['done']);
  await expect(page.getByTestId('keypad')).toHaveCount(0);
  await expectAccessible(page);
});

test('no length breaks across lines, and Copy keeps plain spaces', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await calculate(page, 'rafter', { run: `16' 4 1/8"`, pitch: 7, overhang: `1' 4 1/8"` });
  const sentence = page.getByText('For a run of');
  const linesOfLengths = await sentence.evaluate((element) =>
    [...Array(50).keys()].flatMap((step) => {
      element.style.width = `${100 + 5 * step}px`;
      return [...element.children].map((length) => Math.round(length.getBoundingClientRect().height / 22));
    }),
  );
  expect(linesOfLengths).toEqual(Array(100).fill(1));
  expect(await copiedBy(page, 'copy')).toContain(`a run of 16' 4 1/8" at`);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two thumbs that overlap type both digits, and a tap types one', async ({ page, context }) => {
    await page.goto('/calc/concrete');
    await page.getByTestId('field-length').tap();
    await page.getByTestId('key-3').tap();
    const thumbOn = async (id) => {
      const { x, y } = await page.getByTestId(`key-${id}`).boundingBox();
      return { id, x: x + 20, y: y + 20 };
    };
    const [left, right] = [await thumbOn(1), await thumbOn(2)];
    const session = await context.newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [left] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [left, right] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.getByTestId('key-done').tap();
    await expect(page.getByTestId('keypad')).toHaveCount(0);
    await expect(page.getByTestId('field-length')).toHaveText("312'");
  });
});
