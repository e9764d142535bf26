import { expect, holdIdleTime, keyIn, startWith, test } from './support/app';

const calculators = (page) => page.getByTestId('calculate');

/** Resolves to the titles of the calculators that wait behind Home. */
async function waitingTitles(page) {
  await expect(calculators(page)).toHaveCount(2);
  await expect(calculators(page).filter({ visible: true })).toHaveCount(0);
  return page.locator('[role=main]:has([data-testid=calculate]) h1').allTextContents();
}

test('a tile shows the calculator that was drawn behind Home, and no other stays', async ({ page }) => {
  await page.goto('/');
  expect(await waitingTitles(page)).toEqual(['Drywall', 'Right Angle']);
  const drawn = await calculators(page).last().elementHandle();
  await page.getByTestId('tile-right-angle').dblclick();
  await expect(page).toHaveURL('/calc/right-angle');
  await expect(calculators(page)).toHaveCount(1);
  expect(await drawn.isVisible()).toBe(true);
  await page.getByTestId('back').click();
  await expect(page).toHaveURL('/');
});

test('favorites are drawn ahead first, and any other tile opens its own calculator', async ({ page }) => {
  await startWith(page, 'favourites', { types: ['retired-calculator', 'paint'] });
  await page.goto('/');
  expect(await waitingTitles(page)).toEqual(['Paint', 'Drywall']);
  await page.getByTestId('tile-stairs').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Stairs');
  await expect(calculators(page)).toHaveCount(1);
});

test('a calculator drawn ahead holds the work in hand, after Back, Forward and a restart', async ({
  page,
}) => {
  await page.goto('/');
  await waitingTitles(page);
  await page.getByTestId('tile-drywall').click();
  await keyIn(page, 'length', '14');
  const reopenings = [
    () => page.getByTestId('tile-drywall').click(),
    () => page.goForward(),
    async () => {
      await page.reload();
      await waitingTitles(page);
      await page.getByTestId('tile-drywall').click();
    },
  ];
  for (const reopen of reopenings) {
    await page.goBack();
    await waitingTitles(page);
    await reopen();
    await expect(page).toHaveURL('/calc/drywall');
    await expect(page.getByTestId('field-length')).toHaveText("14'");
  }
});

test('drawing ahead takes no focus from the search, and leaves nothing behind other screens', async ({
  page,
}) => {
  const releaseIdleTime = await holdIdleTime(page);
  await page.goto('/');
  await page.getByTestId('home-search').fill('dry');
  await releaseIdleTime();
  await waitingTitles(page);
  await expect(page.getByTestId('home-search')).toBeFocused();
  await page.getByTestId('open-settings').click();
  await expect(page).toHaveURL('/settings');
  await expect(calculators(page)).toHaveCount(0);
});

test('a tap at any moment of drawing ahead opens its screen once, and Back closes it once', async ({
  page,
}) => {
  test.slow();
  await holdIdleTime(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (const delay of [0, 20, 40, 80, 120, 160, 240, 320]) {
    await page.goto('/', { waitUntil: 'networkidle' });
    await page.getByTestId('open-settings').evaluate((button, delay) => {
      window.moves = [];
      for (const name of ['pushState', 'go']) {
        const move = history[name].bind(history);
        history[name] = (...given) => (window.moves.push(name), move(...given));
      }
      window.releaseIdleTime();
      setTimeout(() => button.click(), delay);
    }, delay);
    await page.getByTestId('back').filter({ visible: true }).click();
    await expect(page).toHaveURL('/');
    await waitingTitles(page);
    expect(await page.evaluate(() => window.moves)).toEqual(['pushState', 'go']);
  }
});
