import { expectAccessible } from './support/access';
import { calculate, enlargeText, expect, keyIn, startAsPro, tapKeys, test } from './support/app';
import { downloadedBy } from './support/projects';

/** A photo-sized picture of noise, the worst case for compression. */
async function noisyPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 600 });
    const image = new ImageData(canvas.width, canvas.height);
    let seed = 1;
    image.data.set(image.data.map(() => (seed = (seed * 48271) % 2147483647) & 255));
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL().split(',')[1];
  });
  return { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

async function chooseLogo(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-logo').click();
  await (await chooser).setFiles(file);
}

test('each setting survives a restart and takes effect in the next calculation', async ({ page }) => {
  await page.goto('/settings');
  await keyIn(page, 'wastePct', '15');
  await keyIn(page, 'paintCoverage', '400');
  await keyIn(page, 'blocksPerMortarBag', '35');
  await keyIn(page, 'bricksPerMortarBag', '125');
  for (const id of ['fractionDenom-8', 'bagLb-60', 'vibration', 'diagnostics'])
    await page.getByTestId(`setting-${id}`).click();

  await page.reload();
  await expect(page.getByTestId('setting-vibration')).not.toBeChecked();
  await expect(page.getByTestId('setting-diagnostics')).not.toBeChecked();

  for (const [type, fields, shown] of [
    // 106 ÷ 14 = 7.571
    ['stairs', { rise: 106 }, '14 risers at 7 5/8"'],
    // 33.33 × 1.15 ÷ 0.45 = 85.2
    ['concrete', { length: 10, width: 10, thickness: 4 }, '86 bags of 60 lb'],
    // 800 × 2 × 1.15 ÷ 400 = 4.6
    ['paint', { mode: 'area', wallArea: 800 }, '4 gallons + 3 quarts'],
    // 1,035 blocks ÷ 35 = 29.6, and 6,210 bricks ÷ 125 = 49.7
    ['masonry', { length: 100, height: 8 }, /1,035 blocks.*30\s*Mortar bags/],
    ['masonry', { mode: 'brick', length: 100, height: 8 }, /6,210 bricks.*50\s*Mortar bags/],
  ]) {
    await calculate(page, type, fields);
    await expect(page.getByTestId('result-panel')).toContainText(shown);
  }
});

test('a new default replaces the waste and bag size left on a calculator', async ({ page }) => {
  await calculate(page, 'concrete', { length: 10, width: 10, thickness: 4, bag: 40, waste: 5 });
  // 33.33 × 1.05 ÷ 0.30 = 116.7
  await expect(page.getByTestId('result-panel')).toContainText('117 bags of 40 lb');
  await page.goto('/settings');
  await keyIn(page, 'wastePct', '15');
  await page.getByTestId('setting-bagLb-60').click();
  await page.getByTestId('back').click();
  await page.getByTestId('tile-concrete').click();
  await expect(page.getByTestId('result-stale')).toBeVisible();
  await page.getByTestId('calculate').click();
  await expect(page.getByTestId('result-panel')).toContainText('86 bags of 60 lb');
});

test('a bad entry names its cause and leaves the setting as it was', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('field-paintCoverage').click();
  await tapKeys(page, ['0', 'done']);
  await expect(page.getByTestId('keypad')).toContainText('from 1 to 999');
  await tapKeys(page, ['clear', 'done']);
  await expect(page.getByTestId('field-error')).toHaveText(
    "Paint coverage can't be empty, so it is still 350",
  );

  await page.getByTestId('setting-companyName').pressSequentially('Peña & Sons');
  await page.getByTestId('setting-companyPhone').fill('call me');
  await expect(page.getByTestId('field-error').first()).toContainText('Phone needs digits');
  await chooseLogo(page, { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
  await expect(page.getByTestId('logo-error')).toContainText("couldn't be read as a picture");
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByTestId('setting-companyName')).toHaveValue('Peña & Sons');
  await expect(page.getByTestId('setting-companyPhone')).toHaveValue('');
  await expect(page.getByTestId('field-paintCoverage')).toHaveText('350 sq ft');
});

test('a name or phone that is refused part-way keeps the old one, after a restart too', async ({ page }) => {
  const fields = page.getByTestId(/^setting-company/);
  await page.goto('/settings');
  await fields.first().fill('Ridgeline Builders');
  await fields.last().fill('406-555-0123');
  for (const [field, text] of [
    [fields.first(), 'Long name '.repeat(9)],
    [fields.last(), 'call me'],
  ]) {
    await field.clear();
    await field.pressSequentially(text);
  }
  await expect(page.getByTestId('field-error')).toHaveText([
    /80 characters.*still show Ridgeline Builders$/,
    /needs digits.*still show 406-555-0123$/,
  ]);
  await page.reload();
  await expect(fields.first()).toHaveValue('Ridgeline Builders');
  await expect(fields.last()).toHaveValue('406-555-0123');
});

test('stepping the default waste leaves concrete and paint as they were set', async ({ page }) => {
  const toggle = page.getByTestId('setting-wasteChosen');
  await page.goto('/settings');
  await page.getByLabel('More: Default waste').click();
  await toggle.uncheck();
  await page.reload();
  await page.getByLabel('Less: Default waste').click({ clickCount: 2 });
  await expect(page.getByTestId('field-wastePct')).toHaveText('9%');
  await expect(toggle).not.toBeChecked();
});

test('a large logo is shrunk under 1 MB and kept, on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  await page.goto('/settings');
  const photo = await noisyPhoto(page);
  expect(photo.buffer.length).toBeGreaterThan(3e6);
  await chooseLogo(page, photo);
  const logo = page.getByRole('img', { name: 'Your logo' });
  await expect(logo).toBeVisible();

  await page.reload();
  await expect(logo).toHaveJSProperty('naturalWidth', 600);
  const [, base64] = (await logo.getAttribute('src')).split('data:image/png;base64,');
  expect(Buffer.from(base64, 'base64').length).toBeLessThan(1e6);
  await expectAccessible(page);

  await page.getByTestId('remove-logo').click();
  await expect(logo).toHaveCount(0);
});

test('a backup made in Settings brings the company, logo and rates to another device', async ({
  page,
  secondDevice,
}) => {
  await page.goto('/settings');
  await page.getByTestId('setting-companyName').fill('Ridgeline Builders');
  await page.getByTestId('setting-bagLb-60').click();
  await chooseLogo(page, 'assets/icon.png');
  await expect(page.getByTestId('logo')).toBeVisible();
  const { name, text } = await downloadedBy(page, () => page.getByTestId('settings-backup').click());

  await secondDevice.goto('/settings');
  const chooser = secondDevice.waitForEvent('filechooser');
  await secondDevice.getByTestId('settings-restore').click();
  await (await chooser).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
  await secondDevice.getByTestId('restore-confirm').click();
  await expect(secondDevice.getByTestId('setting-companyName')).toHaveValue('Ridgeline Builders');
  await expect(secondDevice.getByTestId('setting-bagLb-60')).toBeChecked();
  await expect(secondDevice.getByTestId('logo')).toBeVisible();
});

test('a removed logo comes back with Undo, and stays after a restart', async ({ page }) => {
  await page.goto('/settings');
  await chooseLogo(page, await noisyPhoto(page));
  await page.getByTestId('remove-logo').click();
  await expect(page.getByTestId('logo')).toBeHidden();
  await page.getByTestId('notice-action').click();
  await expect(page.getByTestId('logo')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('logo')).toBeVisible();
});

test('a Paywall that is open when the plan ends offers to subscribe', async ({ page }) => {
  await startAsPro(page);
  await page.goto('/paywall');
  await expect(page.getByTestId('paywall-buy')).toContainText('Keep my plan');
  await page.getByTestId('open-sandbox').click();
  await page.getByTestId('sandbox-expire').click();
  await page.getByTestId('sheet-close').click();
  await expect(page.getByTestId('paywall-buy')).toContainText('Subscribe');
});
