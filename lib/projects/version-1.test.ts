import { readFileSync } from 'node:fs';

import { goldQuantity } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { createRecentLists } from '@/lib/records/recent';
import { memoryStorage } from '@/lib/records/testing/device';

import { readBackup } from './backup-file';
import { orderFor, quantityText } from './order';
import { canReopen } from './project';
import { restoreRecords } from './restore';
import { sortProjects } from './search';
import { startApp } from './testing/jobs';

// These files are what users have. When this test fails, change the code, never the files.
const backup = () => readBackup(readFileSync('fixtures/backup-v1.json', 'utf8')).value;
const stored = () =>
  Object.entries(JSON.parse(readFileSync('fixtures/stored-records-v1.json', 'utf8'))).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);

const OPENERS = {
  'stored records': () => startApp(memoryStorage(stored())),
  async 'backup file'() {
    const app = await startApp();
    await restoreRecords(app.records, backup());
    return app;
  },
};

test.each(Object.keys(OPENERS))('the version 1 %s opens whole', async (name) => {
  const { library, records } = await OPENERS[name]();
  const [alder, shop] = sortProjects(library.projects(), 'name');
  expect(alder).toMatchObject({
    name: 'Alder Ct 🏠',
    client: 'José Ortiz',
    address: '418 Alder Ct',
    phone: '555 0142',
    notes: 'Gate on the left.\nDog.',
    calculations: [
      { label: 'Den' },
      { label: 'Hall', note: 'Skylight' },
      { excluded: true },
      { label: 'Slab' },
    ],
  });
  expect(shop.archived).toBe(true);
  expect(records.read('branding', 'branding').companyName).toBe('Acme Drywall');

  const all = [...alder.calculations, ...shop.calculations];
  // prettier-ignore
  expect(all.map((saved) => goldQuantity(saved.calculation))).toEqual([
    '13 sheets', '16 sheets', '9 sheets', "40'", '14 risers', "15'", '27 studs', '2 gallons', '11 boxes',
    '1.23 yd³', '90 blocks', '100 sq ft', '41.375 in',
  ]);
  const inputs = all.map(
    (saved) => canReopen(saved) && findCalculator(saved.calculation.type).load().inputOf(saved.calculation),
  );
  expect(inputs.filter(Boolean)).toHaveLength(13);
  expect(inputs[1].length.toFraction(true)).toBe('243 5/8');
  expect(inputs[3].earlier[0].measured.valueOf()).toBe(482);

  // 29 × 14.98 + 75 is 509.42, and 8.25% of that is 42.03.
  const { lines, cost } = orderFor(alder);
  expect([quantityText(lines[0]), cost.total]).toEqual(['29 sheets', 55145]);
});

test('version 1 keeps its account, sync state, recent results and settings', async () => {
  const app = await OPENERS['stored records']();
  expect([app.records.setAside(), app.records.cursor()]).toEqual([0, 'epoch.17']);
  expect(app.records.nextPush('user-1').records).toMatchObject([{ deleted: true }]);
  expect(await createRecentLists(app).read('fraction')).toHaveLength(1);
  expect(backup()).toMatchObject({ damaged: 0, settings: { bagLb: 60 } });
});
