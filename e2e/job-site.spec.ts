import { expect, startAsPro, tap, tapKeys, test } from './support/app';
import { catchPrinting, printedByShare } from './support/printing';
import { downloadedBy, saveResult } from './support/projects';

test('with reduced motion, a sheet appears in place instead of sliding', async ({ page }) => {
  /** How many different heights the keypad is drawn at as it opens. */
  async function stopsOnTheWayUp(reducedMotion) {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/calc/stairs');
    await page.getByTestId('field-rise').waitFor();
    return page.evaluate(async () => {
      const find = (id) => document.querySelector(`[data-testid=${id}]`);
      const moves = new Set();
      find('field-rise').click();
      for (let frames = 0; frames < 30; await new Promise(requestAnimationFrame)) {
        if (!find('keypad')) continue;
        moves.add(new DOMMatrix(getComputedStyle(find('keypad')).transform).f);
        frames++;
      }
      return moves.size;
    });
  }
  expect(await stopsOnTheWayUp('no-preference')).toBeGreaterThan(1);
  expect(await stopsOnTheWayUp('reduce')).toBe(1);
});

test('with the network off, every calculator, a save and each export works', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await catchPrinting(page);
  await startAsPro(page);
  await page.goto('/');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  // A comma stands for the Next key, which on the last field is Calculate.
  for (const [type, first, keys, gold] of [
    ['drywall', 'length', '12,10,8,', '13 sheets'], // 352 × 1.1 ÷ 32 = 12.1
    ['right-angle', 'a', '32,24,,', "40'"],
    ['rafter', 'run', '12,5,,', "13'"],
    ['stairs', 'rise', '93,,,,', '12 risers'],
    ['studs', 'length', '20,,', '18 studs'], // 16 × 1.1 = 17.6
    ['paint', 'length', '12,10,8,', '2.25 gallons'], // 704 ÷ 350 = 2.01
    ['flooring', 'length', '10,10,12,12,,', '110 tiles'],
    ['masonry', 'length', '10,8,,', '99 blocks'], // 80 × 1.125 × 1.1
    ['area-volume', 'length', '10,10,,', '110 sq ft'],
    ['fraction', 'value', `1'6",`, '18 in'],
    ['concrete', 'length', '9,9,4,', '1.00 yd³'],
  ]) {
    await tap(page, `tile-${type}`, `field-${first}`);
    await tapKeys(
      page,
      [...keys].map((key) => (key === ',' ? 'next' : key)),
    );
    await expect(page.getByTestId('result-primary'), type).toHaveText(gold);
    if (type !== 'concrete') await tap(page, 'back');
  }
  await saveResult(page, { project: 'Shed' });
  await tap(page, 'notice-action', 'section-order', 'share-order');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('1 yd³: Ready-mix concrete');
  expect((await downloadedBy(page, () => tap(page, 'share-csv'))).text).toContain('Ready-mix concrete,1,yd³');
  const backup = await downloadedBy(page, () => tap(page, 'project-actions', 'pick-backup'));
  expect(JSON.parse(backup.text).records).toHaveLength(2);
  await tap(page, 'export-pdf');
  expect((await printedByShare(page)).html).toContain('1.00 yd³');

  expect([...origins]).toEqual([baseURL]);
});
