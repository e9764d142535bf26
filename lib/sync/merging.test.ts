import { createBackend } from '@/lib/account/backend';
import { ServerError } from '@/lib/account/server-error';
import { jobOf } from '@/lib/projects/job/job';
import { orderFor } from '@/lib/projects/order';
import { orderCsv, supplierText } from '@/lib/projects/order-export';
import { deletedCalculations, deletedProjects } from '@/lib/projects/recently-deleted';
import { restoreRecords } from '@/lib/projects/restore';
import { addJob, backupOf, contents, ordering } from '@/lib/projects/testing/jobs';
import { BRANDING_ID, ticksId } from '@/lib/records/bodies';
import { reportHtml } from '@/lib/report/template';
import { DAY, PASSWORD, startStandIn } from '@/server/src/testing/stand-in';

import { tellNews } from './news';
import { startPhone } from './testing/phone';

const sheets = (count) => ordering(['board', String(count)]);
const DELIVERY = { id: 'delivery', name: 'Delivery', quantity: '1', unit: '', cents: 7500 };

let server, backend, user, a, b, smith, den;
let time = Date.now();

/** Each look at its clock is a second later than the last on any phone. */
function newPhone(changes = {}) {
  const clock = { ahead: 0 };
  const now = () => (time += 1000) + clock.ahead;
  return Object.assign(startPhone({ backend: { ...backend, ...changes }, now }), { clock });
}

async function signIn(phone) {
  await phone.account.logIn({ email: user.email, password: PASSWORD });
  await phone.engine.sync();
  return phone;
}

async function sync(...phones) {
  for (const phone of [...phones, ...phones]) await phone.engine.sync();
}

const board = (phone) => orderFor(phone.library.project(smith)).lines[0].quantity.valueOf();
const brand = (phone, fields) => phone.records.edit((batch) => batch.put('branding', BRANDING_ID, fields));
const ticked = (phone, id = den) =>
  phone.library
    .ticks(id)
    ?.marks.map((mark) => mark.id)
    .sort();
const tick = (phone, id) =>
  phone.records.edit((batch) =>
    batch.put('ticks', ticksId(den), {
      calculationId: den,
      marks: [...(phone.library.ticks(den)?.marks ?? []), { id }],
    }),
  );
const told = (phone) => tellNews(phone.news)?.message;

beforeAll(async () => {
  server = await startStandIn();
  backend = createBackend(() => server.address);
});
afterAll(() => server.close());
beforeEach(async () => {
  time = Date.now();
  user = await server.register();
  a = await signIn(newPhone());
  smith = await addJob(a, 'Smith', { Den: sheets(22), Hall: sheets(20) });
  den = a.library.project(smith).calculations[0].id;
  await a.engine.sync();
  b = await signIn(newPhone());
});

describe.each([
  ['A', () => sync(a, b)],
  ['B', () => sync(b, a)],
])('when %s syncs first', (_, syncBoth) => {
  test('the first ticks of two phones are both kept, and a later tick brings back a deleted project', async () => {
    await tick(a, 'A1');
    await tick(b, 'B2');
    await syncBoth();
    expect([ticked(a), ticked(b)]).toEqual(Array(2).fill(['A1', 'B2']));

    await a.deleteProject(smith);
    await tick(b, 'B3');
    await syncBoth();
    expect([contents(a), contents(b)]).toEqual(Array(2).fill({ Smith: ['Den', 'Hall'] }));
    expect([ticked(a), ticked(b)]).toEqual(Array(2).fill(['A1', 'B2', 'B3']));
  });

  test('ticks come back with their room, which an automatic write leaves deleted', async () => {
    await tick(a, 'A1');
    await syncBoth();
    await a.deleteCalculation(den);
    await b.editCalculation(den, { note: 'Skylight' });
    await syncBoth();
    expect([ticked(a), ticked(b)]).toEqual([['A1'], ['A1']]);

    await a.deleteCalculation(den);
    await b.records.edit((batch) => batch.put('calculation', den, { note: '' }, { automatic: true }));
    await syncBoth();
    expect([contents(b), ticked(b)]).toEqual([{ Smith: ['Hall'] }, undefined]);
  });

  test('edits to different fields are all kept, and one field goes to the later edit', async () => {
    await a.editProject(smith, { address: '12 Oak St', notes: 'Dog', client: 'Early' });
    await a.editCalculation(den, { note: 'Skylight' });
    await brand(a, { companyName: 'Acme' });
    await b.editProject(smith, { client: 'Late' });
    await b.setPrice(smith, 'board', 1498);
    await b.putExtra(smith, DELIVERY);
    await b.editCalculation(den, { excluded: true });
    await brand(b, { companyPhone: '555 0142' });
    await a.setPrice(smith, 'tape', 500);
    await syncBoth();
    for (const { library, records } of [a, b]) {
      const project = library.project(smith);
      expect(project).toMatchObject({
        address: '12 Oak St',
        notes: 'Dog',
        client: 'Late',
        extras: [DELIVERY],
        syncState: 'synced',
      });
      expect(Object.fromEntries(project.prices.map((each) => [each.material, each.cents]))).toEqual({
        board: 1498,
        tape: 500,
      });
      expect(library.calculation(den)).toMatchObject({ note: 'Skylight', excluded: true });
      expect(records.read('branding', BRANDING_ID)).toMatchObject({
        companyName: 'Acme',
        companyPhone: '555 0142',
      });
    }
  });

  test.each([
    ['a line', () => b.putExtra(smith, DELIVERY), 42],
    ['a room', () => b.save({ projectId: smith }, 'Loft', sheets(9)), 51],
    ["a room's note", () => b.editCalculation(den, { note: 'Skylight' }), 42],
  ])('a deleted project that later gains %s returns whole, with a notice', async (_, edit, expected) => {
    await a.deleteProject(smith);
    await edit();
    await syncBoth();
    for (const phone of [a, b]) {
      expect([board(phone), told(phone)]).toEqual([expected, expect.stringMatching(/^Smith came back\./)]);
    }
  });

  test('a delete that is later than the edit stands', async () => {
    await b.putExtra(smith, DELIVERY);
    await a.deleteProject(smith);
    await syncBoth();
    expect([contents(a), contents(b)]).toEqual([{}, {}]);
  });

  test('a deleted room that is later renamed returns left out of the order', async () => {
    await a.deleteCalculation(den);
    await b.editCalculation(den, { label: 'Study' });
    await syncBoth();
    for (const phone of [a, b]) {
      expect([contents(phone), board(phone)]).toEqual([{ Smith: ['Study', 'Hall'] }, 20]);
      expect(told(phone)).toMatch('Study came back, left out of the order');
    }
  });

  test('a room moved out of a project is not deleted with it', async () => {
    await b.moveCalculation(den, { newName: 'Jones' });
    await a.deleteProject(smith);
    await syncBoth();
    expect([contents(a), contents(b)]).toEqual([{ Jones: ['Den'] }, { Jones: ['Den'] }]);
  });

  test('prices typed after a clock is corrected win, and no note is dropped', async () => {
    a.clock.ahead = 365 * DAY;
    await a.setPrice(smith, 'board', 1000);
    await a.setTaxRate(smith, 5000);
    a.clock.ahead = 0;
    await b.editProject(smith, { notes: 'Dog' });
    const jones = await a.createProject({ name: 'Jones' });
    await a.setPrice(jones, 'board', 1200);
    await a.setTaxRate(jones, 6000);
    await syncBoth();
    const next = b.library.project(await b.createProject({ name: 'Lee' }));
    expect(next).toMatchObject({ prices: [{ cents: 1200 }], taxRate: 6000 });
    expect(a.library.project(smith).notes).toBe('Dog');
  });
});

test('an undo after the delete has synced puts the room back in the order, with no notice', async () => {
  const removed = await a.deleteCalculation(den);
  await sync(a, b);
  await a.undo(removed);
  await sync(a, b);
  expect([board(a), board(b), a.news, b.news]).toEqual([42, 42, [], []]);
});

test('branding typed before a sign-in fills only what the account lacks', async () => {
  await brand(a, { companyName: 'Acme', logoHash: 'ab' });
  await a.engine.sync();
  const fresh = newPhone();
  await brand(fresh, { companyName: 'Acm', companyPhone: '555 0142' });
  await sync(await signIn(fresh), a);
  for (const { records } of [a, fresh]) {
    expect(records.read('branding', BRANDING_ID)).toEqual({
      companyName: 'Acme',
      companyPhone: '555 0142',
      logoHash: 'ab',
      coverage: [],
    });
  }
});

test('a room restored on a new phone stays deleted in the account, and can be brought back', async () => {
  const backup = backupOf(a);
  await a.deleteCalculation(den);
  await a.save({ projectId: smith }, 'Den', sheets(23));
  await a.engine.sync();
  const fresh = newPhone();
  await restoreRecords(fresh.records, backup);
  await sync(await signIn(fresh), a, b);
  expect([a, b, fresh].map(board)).toEqual([43, 43, 43]);
  expect(told(fresh)).toMatch('Den from the backup had been deleted');
  expect(deletedCalculations(fresh.records, smith, time)).toMatchObject([{ id: den }]);
});

test('a download that is cut short marks the job and its exports, through a restart, until it ends', async () => {
  for (let room = 0; room < 210; room++) await a.save({ projectId: smith }, `Room ${room}`, sheets(1));
  await a.engine.sync();
  const pull = (caller, since) =>
    since ? Promise.reject(new ServerError(null, 'No signal')) : backend.pull(caller, since);
  const { storage } = await signIn(newPhone({ pull }));
  const phone = startPhone({ backend, storage });
  await phone.records.load();
  const warnings = () => {
    const project = phone.library.project(smith);
    const paper = reportHtml({
      project,
      company: { name: '', phone: '', logo: null },
      date: new Date(),
      reader: { for: 'client' },
    });
    const exports = [supplierText(jobOf(project), []), orderCsv(jobOf(project)), paper];
    return [project.syncState, ...exports.map((text) => text.includes('Incomplete'))];
  };
  expect(warnings()).toEqual(['pending', true, true, true]);
  await phone.engine.sync();
  expect([warnings(), board(phone)]).toEqual([['synced', false, false, false], 252]);
});

describe('an upload that is cut short', () => {
  /** A phone that loses its signal after one push, with the same storage as A. */
  function cutAfterOnePush() {
    let pushes = 0;
    const push = (...request) =>
      pushes++ ? Promise.reject(new ServerError(null, 'No signal')) : backend.push(...request);
    return startPhone({ backend: { ...backend, push }, storage: a.storage }).engine.sync();
  }
  const marks = (phone) =>
    Object.fromEntries(
      phone.library
        .projects()
        .map(({ name, calculations, incomplete }) => [name, [calculations.length, incomplete]]),
    );

  test('sends whole projects first, and marks the one that it stopped in until the rest arrives', async () => {
    const jones = await a.createProject({ name: 'Jones' });
    const lee = await a.createProject({ name: 'Lee' });
    for (let room = 0; room < 30; room++) {
      for (const projectId of [jones, lee]) await a.save({ projectId }, `Room ${room}`, sheets(1));
    }
    await cutAfterOnePush();
    await b.engine.sync();
    // Of 50 records, Jones took 31.
    expect(marks(b)).toEqual({ Smith: [2, false], Jones: [30, false], Lee: [18, true] });

    await startPhone({ backend, storage: a.storage }).engine.sync();
    await b.engine.sync();
    expect(marks(b)).toEqual({ Smith: [2, false], Jones: [30, false], Lee: [30, false] });
  });

  test('marks a project that is half deleted', async () => {
    for (let room = 0; room < 58; room++) await a.save({ projectId: smith }, `Room ${room}`, sheets(1));
    await sync(a, b);
    await a.deleteProject(smith);
    await cutAfterOnePush();
    await b.engine.sync();
    expect(marks(b)).toEqual({ Smith: [10, true] });
  });
});

test('ticks go through a delete, Recently deleted and a backup with their room, and not into a copy', async () => {
  const before = backupOf(a);
  await tick(a, 'A1');
  const backup = backupOf(a);
  const copy = a.library.project(await a.duplicateProject(smith));
  expect(copy.calculations.map(({ id }) => ticked(a, id))).toEqual([undefined, undefined]);

  await a.deleteProject(smith);
  expect(ticked(a)).toBeUndefined();
  await a.undo(deletedProjects(a.records, a.now())[0].removed);
  expect(ticked(a)).toEqual(['A1']);

  await a.deleteCalculation(den);
  await restoreRecords(a.records, backup, new Set());
  expect(ticked(a)).toBeUndefined();
  await restoreRecords(a.records, backup);
  await restoreRecords(a.records, before);
  expect(ticked(a)).toEqual(['A1']);

  await tick(b, 'B2');
  await restoreRecords(b.records, backup, new Set([ticksId(den)]));
  expect(ticked(b)).toEqual(['A1', 'B2']);
  expect((await restoreRecords(b.records, backup)).projects).toEqual([]);
});
