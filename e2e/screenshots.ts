// Redraws docs/screenshots from the web build: npm run build && npm run screenshots
import { calculate, linkTo, startAsPro, tapKeys, test } from './support/app';
import { startWithProject } from './support/saved-project';
import { outline } from '../lib/calculators/right-angle/testing/site';

const BEDROOM = { length: `14' 6"`, width: "12'", height: "8'", ceiling: 'yes', doors: '1', windows: '2' };

test('screenshots', async ({ page }) => {
  async function shoot(name) {
    await page.waitForTimeout(800);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await startAsPro(page);
  const project = await startWithProject(page, '14 Maple Street', [
    ['Bedroom', 'drywall', BEDROOM],
    ['Hall', 'drywall', { length: "18'", width: "4'", doors: 4 }],
    ['Patio', 'concrete', { length: "12'", width: "10'", thickness: '4"' }],
  ]);

  await page.goto(linkTo('drywall', BEDROOM));
  await page.getByTestId('field-width').click();
  await tapKeys(page, "11'53/8");
  await shoot('keypad');
  await calculate(page, 'drywall', BEDROOM);
  await shoot('drywall');
  await calculate(page, 'right-angle', { a: "16'", b: "12'", measured: `20' 0 1/2"` });
  await shoot('right-angle');
  await calculate(
    page,
    'right-angle',
    outline('48 left 20 right 4 left 22 left 24 left 12 right 28 left 30 left'),
  );
  await page.getByTestId('stake-set').click();
  await shoot('stake-out');
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [..."52'1", 'next', ..."19'11", 'next']);
  await shoot('stake-check');
  await page.goto(`/projects/${project}`);
  await shoot('project');
});
