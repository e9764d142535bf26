import keypadCases from '../fixtures/keypad.json';
import { expectAccessible } from './support/access';
import { calculate, copiedBy, expect, keyIn, linkTo, tapKeys, test } from './support/app';

const ROOM = { length: "12'", width: "10'", height: "8'" };

test('a room takes 10 taps from Home to the gold number, which is in view', async ({ page }) => {
  await page.goto('/');
  for (const id of ['tile-drywall', 'field-length']) await page.getByTestId(id).click();
  await tapKeys(page, ['1', '2', 'next', '1', '0', 'next', '8']);
  await expect(page.getByTestId('key-next')).toHaveText('Calculate');
  await tapKeys(page, ['next']);
  // 44' × 8' is 352 sq ft; with 10% that is 12.1 sheets.
  await expect(page.getByTestId('result-primary')).toHaveText('13 sheets');
  await expect(page.getByTestId('result-primary')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('back').click();
  await expect(page.getByTestId('credit-badge')).toHaveText('14 of 15 free left');
});

test(`acceptance check 2: the keypad reads 3 ' 5 3 / 8 " as 41.375"`, async ({ page }) => {
  await page.goto('/calc/fraction');
  await page.getByTestId('field-value').click();
  await tapKeys(page, `3'53/8"`);
  await expect(page.getByTestId('keypad-preview')).toHaveText(`3' 5 3/8"`);
  await tapKeys(page, ['next']);
  await expect(page.getByTestId('result-primary')).toHaveText('41.375 in');
});

test('acceptance check 5: openings over the wall area are refused, at no cost', async ({ page }) => {
  await page.goto('/calc/drywall');
  await page.getByTestId('field-mode-area').click();
  await keyIn(page, 'wallArea', '40');
  await keyIn(page, 'doors', '3');
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('field-error')).toHaveText('Openings exceed wall area');
  await page.getByTestId('back').click();
  await expect(page.getByTestId('credit-badge')).toHaveText('15 of 15 free left');
});

test('the keypad offers, asks and refuses, and Done keeps the field on a bad entry', async ({ page }) => {
  await page.goto(linkTo('drywall', ROOM));
  await page.getByTestId('field-length').click();
  for (const { keys, offers, asks, error } of keypadCases.filter((row) => row.offers || !row.preview)) {
    await tapKeys(page, ['clear', ...keys]);
    if (error) await expect(page.getByTestId('keypad')).toContainText(error);
    else await expect(page.getByTestId('keypad-reading')).toHaveText(offers ?? asks);
    await expectAccessible(page);
  }
  await tapKeys(page, ['done']);
  await expect(page.getByTestId('field-length')).toHaveText("12'");

  await tapKeys(page, ['clear', ...'113/16', 'done']);
  await page.getByTestId('keypad-reading').last().click();
  await tapKeys(page, ['done']);
  await expect(page.getByTestId('field-length')).toHaveText('11 3/16"');
});

test('the keypad takes a hardware keyboard and a paste, and closes by a drag', async ({ page }) => {
  await page.goto('/calc/drywall');
  await page.getByTestId('field-length').click();
  await tapKeys(page, '1');
  await page.keyboard.type("2'61/2\n");
  await expect(page.getByTestId('field-length')).toHaveText(`12' 6 1/2"`);
  await page.keyboard.insertText('9'.repeat(5000));
  await expect(page.getByTestId('keypad-error')).toContainText('at most 200 characters');
  await tapKeys(page, ['clear']);
  await page.keyboard.insertText('10’ 3⅝”');

  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByTestId('keypad')).toHaveCount(0);
  await expect(page.getByTestId('field-width')).toHaveText(`10' 3 5/8"`);
});

test('the field being edited stays above the keypad on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/calc/drywall');
  await page.getByTestId('field-length').click();
  for (const name of ['length', 'width', 'height']) {
    const isClear = async () => {
      const field = await page.getByTestId(`field-${name}`).boundingBox();
      return field.y > 64 && field.y + field.height <= (await page.getByTestId('keypad').boundingBox()).y;
    };
    await expect.poll(isClear).toBe(true);
    await tapKeys(page, ['9', 'next']);
  }
});

test('a link never calculates, and its bad values are named at once', async ({ page }) => {
  await page.goto(linkTo('drywall', { length: '53/8', width: '9'.repeat(3000), height: '3 m' }));
  await expect(page.getByTestId('field-error')).toHaveText([
    /numerator/,
    /200 characters/,
    /feet and inches/,
  ]);
  await expect(page.getByTestId('result-panel')).toHaveCount(0);
  await expectAccessible(page);
  await page.goto('/calc/plumbing');
  await expect(page.getByText('There is nothing at this link')).toBeVisible();
});

test('an edit puts the result out of date; drafts, Clear and Recent lose nothing', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(linkTo('drywall', ROOM));
  await page.getByTestId('calculate').dblclick();
  expect(await copiedBy(page, 'copy')).toMatch(/^Drywall: 13 sheets/);
  await keyIn(page, 'width', '14');
  await expect(page.getByTestId('result-stale')).toBeVisible();
  await expect(page.getByTestId('copy')).toBeDisabled();
  await expect(page.getByTestId('save-to-project')).toBeDisabled();

  await page.reload();
  await expect(page.getByTestId('field-width')).toHaveText("14'");
  await page.getByTestId('clear').click();
  await expect(page.getByTestId('field-width')).not.toHaveText("14'");
  await page.getByTestId('notice-action').click();
  await expect(page.getByTestId('field-width')).toHaveText("14'");

  await page.getByTestId('recent-row').click();
  await expect(page.getByTestId('field-width')).toHaveText("10'");
  await expect(page.getByTestId('copy')).toBeEnabled();
  await expect(page.getByTestId('calculate')).toContainText('14 free left');
});

test('an unlikely length is worked, with a warning that names the slip', async ({ page }) => {
  await calculate(page, 'drywall', { ...ROOM, height: '96' });
  await expect(page.getByTestId('result-warning').first()).toContainText('Did you mean 96"?');
});

test('Home finds calculators by trade words and keeps favorites', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('home-search').fill(' SheetRock ');
  await expect(page.getByTestId(/^tile-/)).toHaveText([/Drywall/]);
  await page.getByTestId('home-search').fill('');
  await page.getByTestId('favourite-fraction').click();
  await page.reload();
  await expect(page.getByTestId(/^tile-/).first()).toContainText('Fractions');
});

test('a fast run of 20 keys on a slow phone drops none', async ({ page, context }) => {
  const digits = '1.234567890123456789';
  await page.goto('/calc/fraction');
  await page.getByTestId('field-value').click();
  const centres = {};
  for (const digit of new Set(digits)) {
    const key = page.getByTestId(digit === '.' ? 'key-dot' : `key-${digit}`);
    await key.hover();
    const { x, y, width, height } = await key.boundingBox();
    centres[digit] = { x: x + width / 2, y: y + height / 2 };
  }
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  // Sent at once, without waiting for the page to take each one.
  await Promise.all(
    [...digits].flatMap((digit) =>
      ['mousePressed', 'mouseReleased'].map((type) =>
        session.send('Input.dispatchMouseEvent', { type, ...centres[digit], button: 'left', clickCount: 1 }),
      ),
    ),
  );
  await expect(page.getByTestId('keypad-preview')).toHaveText(`${digits}"`);
});
