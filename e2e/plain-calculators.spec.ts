import cases from '@/fixtures/calculators.json';

import { calculate, expect, keyIn, linkTo, startAsPro, test } from './support/app';

const figures = (page) => page.getByTestId('result-panel');

test('acceptance check 1: a rise of 8\' 10" gives 14 risers in gold, and no warning', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tile-stairs').click();
  await keyIn(page, 'rise', `8'10"`);
  await page.getByTestId('calculate').click();

  await expect(page.getByTestId('result-primary')).toHaveText('14 risers');
  await expect(page.getByTestId('result-primary')).toHaveCSS('color', 'rgb(251, 191, 36)');
  await expect(figures(page)).toContainText(`14 risers at 7 9/16", 13 treads and a total run of 10' 10"`);
  await expect(page.getByTestId('result-warning')).toHaveCount(0);
});

test('acceptance check 3: a 10 × 10 slab, 4" thick, is 1.23 yd³ or 56 bags', async ({ page }) => {
  await page.goto('/calc/concrete');
  await keyIn(page, 'length', '10');
  await keyIn(page, 'width', '10');
  await keyIn(page, 'thickness', '4');
  await page.getByTestId('field-bag-80').click();
  await page.getByTestId('calculate').click();

  await expect(page.getByTestId('result-primary')).toHaveText('1.23 yd³');
  await expect(figures(page)).toContainText('56 bags of 80 lb');
});

test("acceptance check 4: a 20' wall takes 16 field studs, 27 in all and 60' of plates", async ({ page }) => {
  await page.goto('/calc/studs');
  await keyIn(page, 'length', '20');
  await page.getByLabel('More: Corners').click({ clickCount: 2 });
  await page.getByLabel('More: Openings').click();
  await page.getByTestId('field-waste-10').click();
  await page.getByTestId('calculate').click();

  await expect(page.getByTestId('result-primary')).toHaveText('27 studs');
  await expect(figures(page)).toContainText(/16\s*Field studs.*60'\s*Plates/);
});

test('a pitch and a floor area can be keyed in', async ({ page }) => {
  await page.goto(linkTo('rafter', { run: 14 }));
  await keyIn(page, 'pitch', '7');
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-primary')).toHaveText(`16' 2 1/2"`);

  await page.goto(linkTo('flooring', { mode: 'box', length: 9, width: 9, boxArea: 22 }));
  await keyIn(page, 'area', '200');
  await expect(page.getByTestId('field-length')).toHaveCount(0);
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-primary')).toHaveText('10 boxes');
});

for (const type of new Set(cases.map((each) => each.type))) {
  test(`every ${type} case gives its answer through a link`, async ({ page }) => {
    await startAsPro(page);
    for (const { why, fields, primary, shows, error } of cases.filter((each) => each.type === type)) {
      await calculate(page, type, fields);
      if (error) {
        await expect(page.getByTestId('field-error').first(), why).toContainText(error);
        continue;
      }
      const gold = await page.getByTestId('result-primary').textContent();
      expect(gold.replace(/,|\s[a-z³]+$/g, ''), why).toBe(primary);
      for (const value of shows) await expect(figures(page), why).toContainText(value);
    }
  });
}
