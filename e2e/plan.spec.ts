import { calculate, expect, test } from './support/app';

const drawing = (page) => page.getByTestId('plan-drawing');

async function tap(page, ...ids) {
  for (const id of ids) await page.getByTestId(id).click();
}

/** The pieces listed under the drawing, in inches. Each must be lettered in the drawing too. */
async function listedPieces(page) {
  const rows = await page.locator('[data-testid^=surface-piece-]').allInnerTexts();
  const words = (await drawing(page).locator('text').allTextContents()).map((text) => text.split(' ')[0]);
  return rows.map((row) => {
    const [, letter, length, height] = /^(\w+)\s+(\d+)" × (\d+)"/.exec(row);
    expect(words).toContain(letter);
    return { length: Number(length), height: Number(height), row };
  });
}

const total = (pieces, of) => pieces.reduce((sum, piece) => sum + of(piece), 0);

test('a gabled room lists its slopes and rakes', async ({ page }) => {
  await calculate(page, 'drywall', { length: 20, width: 16, ceiling: 'yes', rise: 6 });
  await tap(page, 'hanging-plan');
  await tap(page, 'plan-surface-0');
  expect(total(await listedPieces(page), ({ length, height }) => length * height)).toBe(240 * 120);

  // The tip above 12' is 2' high, on a 9-in-12 pitch.
  await tap(page, 'plan-surface-3');
  await expect(page.getByRole('main', { name: 'Hanging plan' })).toContainText("16' × 8', 14' at the peak");
  const [tip] = await listedPieces(page);
  expect(tip).toMatchObject({ length: 64, height: 24 });
  expect(tip.row).toContain('Rake: from the lower left corner to the top edge, 32" from the left');
});
