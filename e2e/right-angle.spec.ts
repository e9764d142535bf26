import { expectAccessible } from './support/access';
import { calculate, enlargeText, expect, keyIn, startWith, tapKeys, test } from './support/app';
import { crowdedLabels } from './support/drawing';

const freeLeft = (page, count) => expect(page.getByTestId('calculate')).toContainText(`${count} free left`);

test("squares 24' × 40' forms in two readings", async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await page.getByTestId('tile-right-angle').click();
  await page.getByRole('radio', { name: 'Rectangle' }).click();
  await expect(page.getByTestId('layout-sketch')).toContainText('AC');

  await page.getByTestId('field-a').click();
  await tapKeys(page, [...'40', 'next', ...'24', 'next', ..."46'8", '1/4', 'next', ..."46'7", '1/4', 'next']);
  await expect(page.getByTestId('result-primary')).toHaveText(`46' 7 3/4"`);
  await expect(page.getByTestId('verdict')).toHaveText('Out of square');
  await expect(page.getByTestId('instruction')).toHaveText(
    `Move C and D by 9/16" toward A's end, parallel to AB.`,
  );
  await expect(page.getByTestId('move-arrow')).toHaveCount(2);
  for (const id of ['result-primary', 'layout-diagram', 'measure-again']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);

  // The phone may be put away between readings.
  await page.reload();
  await page.getByTestId('measure-again').click();
  await expect(page.getByTestId('keypad')).toContainText('Diagonal AC');
  const square = [..."46'7", '1/2', '1/4', 'next'];
  await tapKeys(page, [...square, ...square]);
  await expect(page.getByTestId('verdict')).toHaveText('Square');
  await expect(page.getByTestId('move-arrow')).toHaveCount(0);
  await expect(page.getByTestId('reading')).toHaveCount(2);
  await expect(page.getByTestId('recent-row').first()).toContainText('Square after 2 readings');
  await freeLeft(page, 13);

  await page.getByTestId('copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      `Reading 1: AC 46' 8 1/4", BD 46' 7 1/4". Out of square, diagonals 1" apart\n` +
        `Reading 2: AC 46' 7 3/4", BD 46' 7 3/4". Square`,
    );
});

test('asks for the opposite sides, and loses nothing when Measure again is backed out of', async ({
  page,
}) => {
  await calculate(page, 'right-angle', {
    mode: 'rectangle',
    a: 24,
    b: 40,
    d1: `46' 7 1/2"`,
    d2: `46' 7 1/2"`,
  });
  await expect(page.getByTestId('verdict')).toHaveText('Measure DC and BC');
  await page.getByTestId('measure-again').click();
  await tapKeys(page, [..."23'11", 'next', ...'40', 'next']);
  await expect(page.getByTestId('result-panel')).toContainText('this is a trapezoid');

  await page.getByTestId('measure-again').click();
  await tapKeys(page, [...'47', 'next', 'done']);
  await expect(page.getByTestId('keypad')).toHaveCount(0);
  await expect(page.getByTestId('save-to-project')).toBeEnabled();
  await expect(page.getByTestId('field-d1')).toHaveText(`46' 7 1/2"`);
  await expect(page.getByTestId('half-read')).toContainText("Diagonal AC, 47'");
  await page.getByTestId('drop-half-read').click();

  await page.getByTestId('measure-again').click();
  const square = [..."46'7", '1/2', '1/4', 'next'];
  await tapKeys(page, [...square, ...square, ...'24', 'next', ...'40', 'next']);
  await expect(page.getByTestId('verdict')).toHaveText('Square');
  await expect(page.getByTestId('reading')).toHaveCount(3);
  await expect(page.getByTestId('reading').last()).toContainText("BC 40'");

  await page.getByTestId('remove-reading').last().click();
  await expect(page.getByTestId('verdict')).toHaveText('Out of square');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('reading')).toHaveCount(3);
  await freeLeft(page, 12);
});

test('keeps a run through Missing side, and clears its reading when a side changes', async ({ page }) => {
  await calculate(page, 'right-angle', { a: 16, b: 12, measured: `20' 1"` });
  await page.getByTestId('measure-again').click();
  await tapKeys(page, [...'20', 'next']);
  await expect(page.getByTestId('verdict')).toHaveText('Square');

  await page.getByRole('radio', { name: 'Missing side' }).click();
  await keyIn(page, 'diagonal', '34');
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-primary')).toHaveText("30'");
  await page.getByRole('radio', { name: 'Corner' }).click();
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('reading')).toHaveCount(2);

  await keyIn(page, 'b', "12'6");
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-warning')).toContainText('the old reading was cleared');
  await expect(page.getByTestId('verdict')).toHaveCount(0);
});

test('turns a result into decimal feet at no cost, and remembers them', async ({ page }) => {
  await calculate(page, 'right-angle', { mode: 'rectangle', a: 40, b: 24 });
  await page.getByTestId('field-units-decimal').click();
  await expect(page.getByTestId('result-primary')).toHaveText("46.65'");
  await expect(page.getByTestId('field-b')).toHaveText("24.00'");
  await freeLeft(page, 14);
  await calculate(page, 'right-angle', { mode: 'walls', a: 16, b: 12, dc: 16.1, bc: 12, ac: 20 });
  await expect(page.getByTestId('result-panel')).toContainText("0.10' out at D");
  await expect(page.getByTestId('snap-step').nth(1)).toContainText("8.10' from D along DC");
  await expectAccessible(page);
});

test('changes the fixed side, tolerance and tape on a result with no credits left', async ({ page }) => {
  await startWith(page, 'billing', { freeUsed: 14 });
  await calculate(page, 'right-angle', { a: '32', b: '24', measured: `40' 1/2"` });
  await freeLeft(page, 0);
  await expect(page.getByTestId('instruction')).toHaveText(`Move D by 5/8" toward B's end, parallel to AB.`);

  await page.getByTestId('swap-held').click();
  await expect(page.getByTestId('instruction')).toHaveText(
    `Move B by 13/16" toward D's end, parallel to AD.`,
  );
  await page.getByTestId('field-tolerance-1/2').click();
  await expect(page.getByTestId('verdict')).toHaveText('Within tolerance');
  await page.getByTestId('field-tape-25').click();
  await expect(page.getByTestId('triple-step').nth(2)).toContainText("swing B until the tape reads 25'");
  await expect(page.getByTestId('reading')).toHaveCount(1);
  await expect(page.getByTestId('paywall')).toHaveCount(0);
});

test('names a diagonal that no triangle has, and uses no credit', async ({ page }) => {
  await calculate(page, 'right-angle', { a: '16', b: '12', measured: '200' });
  await expect(page.getByTestId('field-error')).toContainText("The diagonal BD can't be 200'");
  await freeLeft(page, 15);
});

test('keeps the screen awake only while a result shows, and carries on when that is refused', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.locks = { asked: 0, held: 0 };
    navigator.wakeLock.request = async () => {
      if (window.locks.asked++) throw new DOMException('Refused', 'NotAllowedError');
      window.locks.held++;
      return { release: () => window.locks.held-- };
    };
  });
  const locks = () => expect.poll(() => page.evaluate(() => window.locks));
  await calculate(page, 'right-angle', { a: '16', b: '12' });
  await locks().toEqual({ asked: 1, held: 1 });
  await page.getByTestId('clear').click();
  await locks().toEqual({ asked: 1, held: 0 });

  await page.getByRole('button', { name: 'Undo' }).click();
  await locks().toEqual({ asked: 2, held: 0 });
  await expect(page.getByTestId('result-primary')).toHaveText("20'");
  await page.getByTestId('clear').click();
  await expect(page.getByTestId('result-panel')).toHaveCount(0);
});

test('draws crowded layouts legibly on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  for (const fields of [
    { mode: 'side', a: `28' 10 13/16"`, diagonal: `40' 10 11/16"` },
    { a: '1', b: '100', measured: `100' 1/8"`, batter: '4' },
    {
      mode: 'rectangle',
      a: '40',
      b: '30',
      d1: `49' 10 13/16"`,
      d2: `50' 1"`,
      a2: `40' 1 1/4"`,
      b2: `29' 10"`,
    },
  ]) {
    await calculate(page, 'right-angle', fields);
    expect(await crowdedLabels(page)).toEqual([]);
  }
  await page.getByTestId('smaller-triples').click();
  await expectAccessible(page);
});
