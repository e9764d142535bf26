// Redraws docs/screenshots from the web build: npm run build && npm run screenshots
import { calculate, linkTo, startAsPro, tapKeys, test } from './support/app';
import { startWithHouse } from './support/house';
import { outline } from '../lib/calculators/right-angle/testing/site';

const BEDROOM = { length: `14' 6"`, width: "12'", height: "8'", ceiling: 'yes', doors: '1', windows: '2' };

async function shoot(page, name) {
  await page.waitForTimeout(800);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('the calculators', async ({ page }) => {
  await startAsPro(page);
  await page.goto(linkTo('drywall', BEDROOM));
  await page.getByTestId('field-width').click();
  await tapKeys(page, "11'53/8");
  await shoot(page, 'keypad');
  await page.goto(linkTo('drywall', { mode: 'walls', sheet: 'mixed', stock: '8,10,12,14,16' }));
  await page.getByRole('button', { name: 'Dismiss' }).click();
  // prettier-ignore
  for (const id of ['add-wall', 'key-2', 'key-4', 'turn-right', 'key-1', 'key-8', 'turn-right', 'key-1', 'key-2', 'turn-right', 'key-6', 'turn-left'])
    await page.getByTestId(id).click();
  await shoot(page, 'drywall-walk');
  for (const id of ['turn-close', 'field-ceilingShape-outline', 'add-vault', 'calculate'])
    await page.getByTestId(id).click();
  await shoot(page, 'drywall-order');
  for (const id of ['hanging-plan', 'plan-surface-9']) await page.getByTestId(id).click();
  await shoot(page, 'drywall-plan');
  await calculate(
    page,
    'right-angle',
    outline('48 left 20 right 4 left 22 left 24 left 12 right 28 left 30 left'),
  );
  await page.getByTestId('stake-set').click();
  await shoot(page, 'stake-out');
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [..."52'1", 'next', ..."19'11", 'next']);
  await shoot(page, 'stake-check');
});

test('the whole job', async ({ page }) => {
  await startAsPro(page);
  const cents = {
    'board:regular:4x12': 2140,
    'board:moisture:4x8': 1895,
    'drywall-screws:1-1/4': 425,
    'joint-tape:250': 598,
    'joint-compound:4.5': 1948,
  };
  const rates = { hanging: 550, finishing: 950, markup: 20_000 };
  const id = await startWithHouse(page, {
    taxRate: 8000,
    prices: Object.entries(cents).map(([material, each]) => ({ material, cents: each, at: 1 })),
    rates: Object.entries(rates).map(([name, thousandths]) => ({ name, thousandths, at: 1 })),
  });
  await page.goto(`/projects/${id}/rooms`);
  await shoot(page, 'rooms');
  await page.goto(`/projects/${id}`);
  await page.getByTestId('section-order').click();
  await page.getByTestId('plan-job').click();
  await page.getByTestId('job-plan').waitFor();
  await page.reload();
  await shoot(page, 'project');
  await page.getByTestId('section-bid').click();
  await shoot(page, 'bid');
  await page.getByTestId('section-order').click();
  await shoot(page, 'order');
});
