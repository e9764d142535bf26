import { expect, keyIn, linkTo, startAsPro, test } from './support/app';

test('a room opens over the calculator that saved it, and Back retraces each step', async ({ page }) => {
  await startAsPro(page);
  await page.goto(linkTo('drywall', { length: 12, width: 10, height: 8 }));
  for (const id of ['calculate', 'save-to-project']) await page.getByTestId(id).click();
  await page.getByTestId('new-project-name').fill('Smith');
  for (const id of ['save-confirm', 'notice-action', 'calculation-row']) await page.getByTestId(id).click();
  await expect(page).toHaveURL(/saved=/);
  await keyIn(page, 'length', '14');

  await page.getByTestId('back').filter({ visible: true }).click();
  await expect(page).toHaveURL(/projects/);
  await page.goBack();
  await expect(page).toHaveURL('/calc/drywall');
  await expect(page.getByTestId('field-length')).toHaveText("12'");
  await expect(page.getByTestId('unsaved-edit-row')).toBeVisible();
});
