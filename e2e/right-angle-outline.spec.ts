import { expectAccessible } from './support/access';
import { calculate, enlargeText, expect, keyIn, startAsPro, tapKeys, test } from './support/app';
import { crowdedLabels } from './support/drawing';
import { catchPrinting, printedByShare } from './support/printing';
import { saveResult } from './support/projects';
import { outline } from '../lib/calculators/right-angle/testing/site';

async function walk(page, sides) {
  await page.getByRole('radio', { name: 'Outline' }).click();
  await page.getByTestId('add-side').click();
  for (const [length, turn] of sides) {
    await tapKeys(page, length);
    await page.getByTestId(`turn-${turn}`).click();
  }
  await expect(page.getByTestId('keypad')).toHaveCount(0);
}

test('stakes an L-shaped house with a garage bump-out, then saves, copies and prints it', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startAsPro(page);
  await catchPrinting(page);
  await page.goto('/calc/right-angle');
  await walk(page, [
    ['48', 'left'],
    ['20', 'right'],
    ['4', 'left'],
    ['22', 'left'],
    ['24', 'left'],
    ['12', 'right'],
    ['28', 'close'],
  ]);
  await page.getByTestId('calculate').click();
  // E is at (52', 42').
  await expect(page.getByTestId('result-primary')).toHaveText(`66' 10 1/8"`);

  await expect(page.getByTestId('stake-set')).toBeInViewport({ ratio: 1 });

  await page.getByTestId('stake-set').dblclick();
  await expect(page.getByTestId('stake-step')).toContainText(`Corner C`);
  await expect(page.getByTestId('stake-step')).toContainText(`52'From A20'From B`);
  await expect(page.getByTestId('tape-line')).toHaveCount(2);
  await expect(page.getByTestId('stake-set')).toBeInViewport({ ratio: 1 });

  // (625² − 624²) ÷ 1152 = 1.08.
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [..."52'1", 'next', ...'20', 'next']);
  await expect(page.getByTestId('instruction')).toHaveText(
    `Move C by 1 1/16" toward A's end, parallel to AB.`,
  );
  await expect(page.getByTestId('move-arrow')).toHaveCount(1);
  await expect(page.getByTestId('layout-diagram')).toContainText('1 1/16"');
  await expect(page.getByTestId('recent-row').first()).toContainText('Out of square, 1 of 7 stakes checked');
  for (const id of ['check-again', 'layout-diagram'])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  expect(await crowdedLabels(page)).toEqual([]);
  await expectAccessible(page);

  // The phone may be put away between stakes.
  await page.reload();
  await expect(page.getByTestId('tick-B')).toBeChecked();
  await page.getByTestId('check-again').dblclick();
  await tapKeys(page, [...'52', 'next', ...'20', 'next']);
  await expect(page.getByTestId('verdict')).toHaveText('Square so far');

  await page.getByTestId('copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Corner C: 52' from A, 20' from B");
  await saveResult(page, { project: 'Lot 7', label: 'Foundation' });
  await page.goto('/projects');
  await page.getByTestId('project-row').click();
  await page.waitForURL('/projects/*');
  const project = page.url();
  await page.getByTestId('calculation-row').getByRole('button').first().click();
  await expect(page.getByTestId('tick-B')).toBeChecked();
  await expect(page.getByTestId('verdict')).toHaveText('Square so far');

  // A check made on the saved layout is saved with it.
  await page.getByTestId('stake-B').click();
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [...'48', 'next']);
  await expect(page.getByTestId('reading')).toHaveCount(2);
  await saveResult(page);
  await page.goto(project);
  await expect(page.getByTestId('calculation-row')).toContainText('Square so far, 2 of 7 stakes checked');

  await page.goto(`${project}/pdf`);
  const { html } = await printedByShare(page);
  expect(html).toMatch(/<svg[^>]*Plan of the outline, with 8 corners/);
  expect(html).toContain('52&#39; from A, 20&#39; from B');
});

test('stakes a house with a bay on a hillside from its lot line, through a restart', async ({ page }) => {
  const step = page.getByTestId('stake-step');
  const fold = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  async function turn(keys, ...actions) {
    await tapKeys(page, keys);
    for (const action of actions) await page.getByTestId(action).click();
  }
  await page.goto('/calc/right-angle');
  await page.getByRole('radio', { name: 'Outline' }).click();
  await page.getByTestId('add-side').click();
  await turn('48', 'turn-left');
  await turn('28', 'turn-left');
  await turn('18', 'turn-more', 'bay-right');
  await turn([...'2', 'next', ...'6', 'next'], 'bay-45');
  await turn('20', 'turn-close');

  await fold('Lot line');
  await page.getByTestId('field-pins').click();
  await tapKeys(page, [...'100', 'next', ...'20', 'next', ...'15', 'done']);
  await fold('Slope');
  await page.getByTestId('rods-corner').click();
  await tapKeys(
    page,
    [...'22666666'].flatMap((rod) => [rod, 'next']),
  );
  await expect(page.getByTestId('result-primary')).toHaveText(`55' 6 13/16"`);
  await expect(page.getByTestId('result-panel')).toContainText('1,360 sq ft');
  await expect(page.getByTestId('stake-title')).toHaveText('Lot pins');
  await expect(page.getByTestId('stake-set')).toBeInViewport({ ratio: 1 });

  await page.getByTestId('stake-set').click();
  await expect(step).toContainText("25'From Pin 1, level");
  await page.getByTestId('stake-set').click();
  await expect(step).toContainText('Corner B');
  await page.getByTestId('stake-set').click();
  // √(48² + 28² + 4²) = 55.714, and √(28² + 4²) = 28.284.
  await expect(step).toContainText(`55' 8 9/16"From A, on the slope`);
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [...`55'8"9/16`, 'done']);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Slope: 8 rod readings' })).toBeVisible();
  await expect(page.getByTestId('stake-check')).toBeInViewport({ ratio: 1 });
  await page.goto('/');
  await page.getByTestId('tile-right-angle').click();
  await expect(page.getByTestId('stake-check')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('half-read')).toContainText(`55' 8 9/16"`);
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [...`28'3"7/16`, 'next']);
  await expect(page.getByTestId('verdict')).toHaveText('Square so far');
  await expect(page.getByTestId('level-line')).toContainText("C, rod 6'4' up");
  await expect(page.getByTestId('lot-line')).toContainText("Corner E45'");
  await page.getByTestId('stake-set').click();

  // B is √(68² + 15²) = 69.635 from one pin, and √(32² + 15²) = 35.341 from the other.
  await page.getByTestId('stake-B').click();
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [..."69'9", 'next', ..."35'3", 'next']);
  await page.getByTestId('check-again').click();
  await tapKeys(page, [...`69'7"5/8`, 'next', ...`35'4"1/8`, 'next']);
  await expect(page.getByTestId('pull-again')).toContainText('Pull C again');
  await expect(page.getByTestId('tick-C')).not.toBeChecked();
  await expectAccessible(page);
  await page.getByTestId('tick-C').click();
  await expect(page.getByTestId('pull-again')).toHaveCount(0);
  expect(await crowdedLabels(page)).toEqual([]);
});

test('lays out six piers for a deck on a house wall', async ({ page }) => {
  await page.goto('/calc/right-angle');
  await walk(page, [
    ['20', 'left'],
    ['12', 'close'],
  ]);
  await page.getByTestId('field-house').click();
  await page.getByRole('button', { name: /^Piers and posts/ }).click();
  await page.getByTestId('add-row').click();
  await keyIn(page, 'rows.0.setback', '2');
  await keyIn(page, 'rows.0.inset', '1');
  await page.getByTestId('add-row').click();
  await keyIn(page, 'rows.1.setback', '7');
  await expect(page.getByTestId('pier-preview')).toContainText('P6');
  await page.getByTestId('calculate').click();

  await expect(page.getByTestId('running-marks').last()).toContainText("P41'P510'P619'");
  // P2 is at (10', 10').
  await page.getByTestId('stake-P2').click();
  await expect(page.getByTestId('stake-step')).toContainText(`14' 1 11/16"From A14' 1 11/16"From B`);
  await expect(page.getByTestId('layout-diagram')).toBeInViewport({ ratio: 1 });
  expect(await crowdedLabels(page)).toEqual([]);
  await expectAccessible(page);
});

test('stakes a hexagon from its center, and keeps its ticks through a check', async ({ page }) => {
  await calculate(page, 'right-angle', { mode: 'polygon', size: `14' 8"`, sizeBy: 'corners' });
  await page.getByTestId('stake-set').click();
  await expect(page.getByTestId('stake-step')).toContainText(`7' 4"From Center7' 4"From A`);
  await page.getByTestId('stake-check').click();
  await tapKeys(page, [..."7'4", 'next', ..."7'4", 'next']);
  await expect(page.getByTestId('verdict')).toHaveText('Square so far');
  await expect(page.getByTestId('tick-A')).toBeChecked();
});

test('works down the list to its checks, and starts over when the marks are cleared', async ({ page }) => {
  await calculate(page, 'right-angle', outline('40 left 30 left 40 left 30 left'));
  await page.getByTestId('tick-B').click();
  await page.getByTestId('tick-C').click();
  await expect(page.getByTestId('stake-title')).toHaveText('Corner D');
  await page.getByTestId('stake-set').click();
  await expect(page.getByTestId('stake-step')).toContainText("Diagonal B to D50'");
  await page.getByTestId('clear-ticks').click();
  await expect(page.getByTestId('stake-title')).toHaveText('Stakes A and B');
});

test("walks and stakes an outline in an engineer's decimal feet", async ({ page }) => {
  await page.goto('/calc/right-angle');
  await page.getByTestId('field-units-decimal').click();
  await page.getByRole('radio', { name: 'Outline' }).click();
  await page.getByTestId('add-side').click();
  await tapKeys(page, '40.5');
  await expect(page.getByTestId('keypad-preview')).toHaveText("40.50'");
  await page.getByTestId('turn-left').click();
  await tapKeys(page, [...'24.25', 'done']);
  await expect(page.getByTestId('close-outline')).toContainText("40.50' and 24.25'");
  await page.getByTestId('close-outline').click();
  await page.getByTestId('calculate').click();
  // √(40.5² + 24.25²) = 47.20501.
  await expect(page.getByTestId('stake-D')).toContainText("24.25' from A47.21' from B");
  await expect(page.getByTestId('result-panel')).not.toContainText('"');
});

test('says how far an outline is from closing, and uses no credit', async ({ page }) => {
  await calculate(page, 'right-angle', outline('40 left 24 left 39 left 24 left'));
  await expect(page.getByTestId('field-error')).toContainText("1' along AB and CD");
  await expect(page.getByTestId('calculate')).toContainText('15 free left');
});

test('zooms in on a crowded corner of 40 sides, on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  const teeth = '5 left 4 right 5 right 4 left '.repeat(9);
  await calculate(page, 'right-angle', outline(`95 left 40 left ${teeth}5 left 40 left`));
  await page.getByTestId('stake-R').click();
  await expect(page.getByTestId('zoom-plan')).toContainText('Whole plan');
  expect(await crowdedLabels(page)).toEqual([]);
  await page.getByTestId('zoom-plan').click();
  await expect(page.getByTestId('layout-diagram')).toContainText("95'");
  expect(await crowdedLabels(page)).toEqual([]);
  await expectAccessible(page);
});
