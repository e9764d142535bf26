import { readFileSync } from 'node:fs';

import { expect, startAsPro, startWith, test } from './support/app';
import { downloadedBy, fromMenu, startJob } from './support/projects';

async function fromBackupMenu(page, item) {
  await page.getByTestId('backup-menu').click();
  await page.getByTestId(`pick-${item}`).click();
}

async function offer(page, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), fromBackupMenu(page, 'restore')]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(contents),
  });
}

test('a backup that an editor saved again restores on a free device, without the subscription', async ({
  page,
  secondDevice,
}) => {
  await startAsPro(page);
  await startWith(page, 'settings', { bagLb: 60 });
  await startJob(page, 'Smith 🏠', { Den: { length: 12, width: 10 } });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const one = await downloadedBy(page, () => fromMenu(page, 'project', 'Smith', 'backup'));
  expect(Object.keys(JSON.parse(one.text))).toEqual(['app', 'version', 'exportedAt', 'records']);
  const { text } = await downloadedBy(page, () => fromBackupMenu(page, 'backup'));
  expect(text).not.toMatch(/receipt|expiresAt|freeUsed|token/);

  await secondDevice.goto('/projects');
  await offer(secondDevice, `\uFEFF${JSON.stringify(JSON.parse(text), null, 4).replaceAll('\n', '\r\n')}`);
  await expect(secondDevice.getByTestId('restore-preview')).toContainText(
    /Smith 🏠New project, adds 1 calculation.*Settings/,
  );
  await expect(secondDevice.getByTestId('project-row')).toHaveCount(0);
  await secondDevice.getByTestId('restore-confirm').click();
  await expect(secondDevice.getByTestId('project-row')).toContainText('1 calculation');
  await secondDevice.reload();
  await offer(secondDevice, text);
  await expect(secondDevice.getByTestId('restore-preview')).toContainText('nothing to add');
});

test('a bad file is refused with its cause; the version 1 file restores with its logo', async ({ page }) => {
  const good = readFileSync('fixtures/backup-v1.json', 'utf8');
  await page.goto('/projects');
  for (const [contents, cause] of [
    [good.slice(0, 3000), 'cut off'],
    ['{"version":1,"data":{}}', 'not a Construction Calculator backup'],
    [JSON.stringify({ ...JSON.parse(good), version: 2 }), 'newer version'],
    [good.padEnd(25 * 1024 * 1024 + 1), 'over 25 MB'],
  ]) {
    await offer(page, contents);
    await expect(page.getByTestId('notice')).toContainText(cause);
  }
  await expect(page.getByText('No projects yet')).toBeVisible();

  await offer(page, good);
  await page.getByTestId('restore-confirm').click();
  await page.getByTestId('restore-done').waitFor();
  const again = JSON.parse((await downloadedBy(page, () => fromBackupMenu(page, 'backup'))).text);
  const { logo, records } = JSON.parse(good);
  expect([again.logo, new Set(again.records)]).toEqual([logo, new Set(records)]);
});
