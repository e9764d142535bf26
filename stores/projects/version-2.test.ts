import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import device from '@/fixtures/device-v2.json';
import shown from '@/fixtures/shown-v2.json';
import { openJob, openPlan, sheetsCut, sizeOf, stockedIn } from '@/stores/calculator/testing/hanging';
import { startPhone } from '@/stores/calculator/testing/phone';

// These files are what users have. When this test fails, change the code, never the files.

const actual = (name) => jest.requireActual(`@/${name}`);
const backup = readFileSync('fixtures/backup-v2.json', 'utf8');
const sorted = (text) =>
  JSON.stringify(JSON.parse(text), (_, part) =>
    part?.constructor === Object ? Object.fromEntries(Object.entries(part).sort()) : part,
  );

async function restored(text) {
  const phone = await startPhone();
  await actual('lib/projects/restore').restoreRecords(
    phone.app().records,
    actual('lib/projects/backup-file').readBackup(text).value,
  );
  return phone;
}

async function downloaded() {
  const folder = mkdtempSync(join(tmpdir(), 'version-2-'));
  const file = join(folder, 'server.sqlite');
  copyFileSync('fixtures/server-v2.sqlite', file);
  const { PASSWORD, startStandIn } = actual('server/src/testing/stand-in');
  const server = await startStandIn({ open: () => actual('server/src/database/open').openSqlite(file) });
  try {
    const backend = actual('lib/account/backend').createBackend(() => server.address);
    const storage = actual('lib/records/testing/device').memoryStorage();
    const fresh = actual('lib/sync/testing/phone').startPhone({ backend, storage });
    await fresh.account.logIn({ email: shown.email, password: PASSWORD });
    await fresh.engine.sync();
    return await startPhone(Object.fromEntries(storage.data));
  } finally {
    await server.close();
    rmSync(folder, { recursive: true });
  }
}

const OPENERS = {
  device: () => startPhone(device),
  backup: () => restored(backup),
  'backup with its keys sorted': () => restored(sorted(backup)),
  server: downloaded,
};

const stored = JSON.parse(backup).records;
const idOf = (label) => stored.find(({ body }) => (body.label ?? body.name) === label).id;
const ALDER = idOf('Alder Court');

test.each(Object.keys(OPENERS))(
  "release 2's %s opens whole, in the yard's lengths, and its order does not shrink",
  async (name) => {
    const phone = await OPENERS[name]();
    const job = await openJob(phone, ALDER);
    const { project, board } = job;
    const { prices, rates, extras, taxRate } = stored.find(({ id }) => id === ALDER).body;
    expect(project).toMatchObject({ lengths: '8,10,12,14', prices, rates, extras, taxRate });
    expect(project.calculations).toHaveLength(15);
    for (const { id, label, calculation } of project.calculations) {
      const {
        sheet: _sheet,
        waste: _waste,
        stock: _stock,
        ...measured
      } = stored.find((each) => each.id === id).body.calculation.inputs;
      expect(calculation.inputs).toMatchObject(measured);
      if (calculation.type !== 'drywall') continue;
      // The laundry was saved after the plan, and ordered on its own.
      if (label !== 'Laundry') expect(calculation.inputs.stock).toBe('8,10,12,14');
      await phone.openSaved(id);
      for (const [size, sheets] of Object.entries(sheetsCut((await openPlan(phone)).plan)))
        expect(stockedIn(job, id)[size]).toBeGreaterThanOrEqual(sheets);
    }

    const from = {
      sheets: Number(shown['job-sheets']),
      squareFeet: Number(shown['job-area'].replace(/\D/g, '')),
    };
    expect(board.squareFeet).toBeGreaterThan(from.squareFeet);
    expect(project.orderGrew).toEqual({ from, to: { sheets: board.sheets, squareFeet: board.squareFeet } });
    const supplies = job.order.lines.filter((line) => !line.board);
    for (const [line, quantity] of Object.entries(shown.order).filter(
      ([line]) => !line.startsWith('Drywall,'),
    ))
      expect(
        supplies.find(({ name }) => name.startsWith(line.split(',')[0])).quantity.valueOf(),
      ).toBeGreaterThanOrEqual(parseInt(quantity));
    expect(job.order.cost.unpriced).toBe(0);

    await phone.app().operations.forgetGrowth(ALDER);
    await phone.restart();
    const again = await openJob(phone, ALDER);
    expect([again.board, again.project.orderGrew]).toEqual([board, undefined]);
  },
);

test("every piece and stake that release 2's device had ticked is still ticked, and can be unticked for good", async () => {
  const phone = await startPhone(device);
  expect(phone.app().library.ticks(idOf('Footprint')).marks).toHaveLength(3);
  for (const [label, pieces] of Object.entries(shown.ticked)) {
    await (label === 'new work' ? phone.openTile('drywall') : phone.openSaved(idOf(label)));
    const screen = await openPlan(phone);
    expect(screen.ticked().map((piece) => [piece.surface.name, sizeOf(piece)])).toEqual(pieces);
    await screen.toggle(screen.ticked()[0]);
    await phone.restart();
    expect((await openPlan(phone)).ticked()).toHaveLength(pieces.length - 1);
  }
});

test("a phone that upgrades after another still finds its ticks on the job's old plan", async () => {
  const { 'calc:ticks': ticks, ...first } = device;
  const upgraded = await startPhone(first);
  await openJob(upgraded, ALDER);
  const phone = await startPhone({ ...upgraded.stored(), 'calc:ticks': ticks });
  await phone.openSaved(idOf('Kitchen'));
  expect((await openPlan(phone)).ticked().map(sizeOf)).toEqual(shown.ticked.Kitchen.map(([, size]) => size));
});

test("an unplanned job keeps its room's count", async () => {
  const phone = await startPhone(device);
  const { project, board } = await openJob(phone, idOf('Birch Lane'));
  expect([project.lengths, project.orderGrew, board.sheets]).toEqual([undefined, undefined, 11]);
});
