import { INSTALLED_SETTINGS } from '@/lib/settings';

import { readBackup } from './backup-file';
import { planRestore, planSettings, restoreRecords } from './restore';
import { addJob, backupOf, contents, fileOf, room, startApp } from './testing/jobs';

async function smith() {
  const app = await startApp();
  const id = await addJob(app, 'Smith 🏠', { Den: room(), Hall: room(20) });
  return { app, id };
}

const stamps = (app) =>
  app.records.all().map(({ id, updatedAt, editId, body }) => ({ id, updatedAt, editId, body }));

test('a new device gets the same records, with their ids and stamps', async () => {
  const { app } = await smith();
  const fresh = await startApp();
  const backup = backupOf(app);
  expect(planRestore(backup, fresh.records).projects).toMatchObject([
    { name: 'Smith 🏠', isNew: true, added: 2 },
  ]);
  expect(fresh.storage.data.size).toBe(0);
  await restoreRecords(fresh.records, backup);
  expect(stamps(fresh)).toEqual(stamps(app));
});

test('a deleted project comes back, stamped above its tombstone', async () => {
  const { app, id } = await smith();
  const backup = backupOf(app);
  await app.deleteProject(id);
  const deletedAt = app.records.get(id).updatedAt;
  await restoreRecords(app.records, backup);
  expect(contents(app)).toEqual({ 'Smith 🏠': ['Den', 'Hall'] });
  expect(app.records.get(id).updatedAt).toBeGreaterThan(deletedAt);
});

const reversed = (_key, part) =>
  part && typeof part === 'object' && !Array.isArray(part)
    ? Object.fromEntries(Object.entries(part).reverse())
    : part;

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  [
    'indents and CRLF',
    (text) => `${JSON.stringify(JSON.parse(text), null, '\t').replace(/\n/g, '\r\n')}\r\n`,
  ],
  ['its keys in another order', (text) => JSON.stringify(JSON.parse(text), reversed)],
])('a file saved again with %s is the same backup', async (_, resave) => {
  const { app } = await smith();
  expect(planRestore(readBackup(resave(fileOf(app))).value, app.records)).toMatchObject({
    records: [],
    identical: 3,
  });
});

test.each([
  ['cut off', (text) => text.slice(0, -1)],
  ['cut off', (text) => text.slice(0, 200)],
  ['cut off', (text) => JSON.stringify({ ...JSON.parse(text), records: null })],
  ['empty', () => '\n'],
  ['not a Construction Calculator backup', () => '{"version":1,"data":{}}'],
  ['not a Construction Calculator backup', () => 'Project,Material'],
  ['not a Construction Calculator backup', () => 'null'],
  ['newer version', (text) => text.replace('"version":1', '"version":2')],
])('a file is refused as %s', async (cause, spoil) => {
  expect(readBackup(spoil(fileOf((await smith()).app))).error).toMatch(cause);
});

test('a damaged record is counted, and the rest are read', async () => {
  const file = JSON.parse(fileOf((await smith()).app));
  file.records[1].body.calculation.results.materials[0].amount = '1/0';
  expect(readBackup(JSON.stringify(file)).value).toMatchObject({ damaged: 1, records: { length: 2 } });
});

test('settings and branding fill in only what this device has not set', async () => {
  const { app } = await smith();
  const brand = (device, companyName) =>
    device.records.edit((batch) => batch.put('branding', 'branding', { companyName }));
  await brand(app, 'Old Co');
  const settings = { ...INSTALLED_SETTINGS, bagLb: 60, paintCoverage: 400, token: 'secret' };
  expect(fileOf(app, { settings })).not.toMatch('secret');
  const backup = backupOf(app, { settings });
  expect(planSettings(backup, { ...INSTALLED_SETTINGS, bagLb: 40 }).changes).toEqual({ paintCoverage: 400 });

  const [blank, branded] = [await startApp(), await startApp()];
  await brand(branded, 'New Co');
  for (const device of [blank, branded]) await restoreRecords(device.records, backup);
  expect([blank, branded].map(({ records }) => records.read('branding', 'branding').companyName)).toEqual([
    'Old Co',
    'New Co',
  ]);
});
