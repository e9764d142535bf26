import { createBackend } from '@/lib/account/backend';
import { ServerError } from '@/lib/account/server-error';
import { choicesOn, floorEdit } from '@/lib/projects/floor-choices';
import { jobOf } from '@/lib/projects/job/job';
import { orderFor } from '@/lib/projects/order';
import { orderCsv } from '@/lib/projects/order-export';
import { supplierText } from '@/lib/projects/orders/wording';
import { deletedCalculations, deletedProjects } from '@/lib/projects/recently-deleted';
import { restoreRecords } from '@/lib/projects/restore';
import { jobOn } from '@/lib/projects/testing/houses';
import { addJob, backupOf, contents, ordering, room } from '@/lib/projects/testing/jobs';
import { nextOrder } from '@/lib/projects/testing/orders';
import { BRANDING_ID, ticksId } from '@/lib/records/bodies';
import { reportHtml } from '@/lib/report/template';
import { forClient } from '@/lib/report/testing/job';
import { DAY, PASSWORD, startStandIn } from '@/server/src/testing/stand-in';

import { conflictOf } from './conflicts';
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
const conflicts = (phone) => phone.news.flatMap((news) => conflictOf(phone.records, news) ?? []);
const shown = (phone) =>
  conflicts(phone).flatMap(({ values }) => values.map(({ label, here, there }) => [label, here, there]));
const measure = (phone, calculation, options?) =>
  phone.records.edit((batch) => batch.put('calculation', den, { calculation }, options));
const measured = (phone) => phone.library.calculation(den).calculation;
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
  test("one room's length and a change to all rooms are both kept, and the result is worked again", async () => {
    await measure(a, room(25));
    await measure(b, room(12, { finish: 5, height: 9 }), { manyRooms: true });
    await syncBoth();
    expect([measured(a), measured(b)]).toEqual(Array(2).fill(room(25, { finish: 5, height: 9 })));
    expect([a.news, b.news]).toEqual([[], []]);
  });

  test('of one input the later stands, and both devices can take the other back', async () => {
    await measure(a, room(25, { height: 9 }));
    await measure(b, room(20));
    await syncBoth();
    expect(measured(a)).toEqual(room(20, { height: 9 }));
    expect([shown(a), shown(b)]).toEqual(Array(2).fill([['Length', "20'", "25'"]]));
    await a.records.edit((batch) => batch.put('calculation', den, conflicts(a)[0].takeBack()));
    await syncBoth();
    expect([measured(b), shown(b)]).toEqual([room(25, { height: 9 }), []]);
  });

  test('two inputs that both devices changed each go to the later change', async () => {
    await measure(a, room(25));
    await measure(b, room(20, { height: 9 }));
    await measure(a, room(25, { height: 10 }));
    await syncBoth();
    expect(measured(b)).toEqual(room(20, { height: 10 }));
  });

  test("inputs that can't be built together are a conflict", async () => {
    await measure(a, room(12, { doors: 12 }));
    await measure(b, room(3));
    await syncBoth();
    expect([measured(a), shown(a)]).toEqual([
      room(3),
      [
        ['Length', "3'", "12'"],
        ['Doors', '0', '12'],
      ],
    ]);
  });

  test("the app's own write gives way to a user's earlier edit, and two of them raise no notice", async () => {
    await measure(a, room(25, { sheet: '4x10' }));
    await measure(b, room(12, { sheet: '4x12' }), { automatic: true });
    await syncBoth();
    expect(measured(b)).toEqual(room(25, { sheet: '4x10' }));
    await measure(a, room(25, { sheet: '4x8' }), { automatic: true });
    await measure(b, room(25, { sheet: '4x12' }), { automatic: true });
    await syncBoth();
    expect([measured(a), a.news, b.news]).toEqual([measured(b), [], []]);
  });

  test("planning the job raises no notice over another's waste and length", async () => {
    await measure(a, room(25, { waste: 15 }));
    await jobOn(b, smith).plan();
    await syncBoth();
    await jobOn(a, smith).bringUpToDate();
    await syncBoth();
    expect([measured(b).inputs, a.news, b.news]).toMatchObject([
      { length: { ratio: '300' }, sheet: 'mixed' },
      [],
      [],
    ]);
  });

  test('a change to many rooms brings back neither a room nor its project', async () => {
    await a.deleteProject(smith);
    await measure(b, room(12, { height: 9 }), { manyRooms: true });
    await syncBoth();
    expect([contents(a), contents(b), b.status.problem, b.records.counts()]).toEqual([
      {},
      {},
      null,
      { pending: 0, error: 0 },
    ]);
  });

  test("a typed line's quantity and price are both kept, and a priced line that was deleted returns left out", async () => {
    await a.putExtra(smith, DELIVERY);
    await syncBoth();
    await a.putExtra(smith, DELIVERY, { quantity: '40' });
    await b.setPrice(smith, 'delivery', 600);
    await syncBoth();
    expect([orderFor(a.library.project(smith)).cost.total, a.news, b.news]).toEqual([40 * 600, [], []]);

    await a.removeExtra(smith, 'delivery');
    await b.setPrice(smith, 'delivery', 700);
    await syncBoth();
    for (const phone of [a, b]) {
      const project = phone.library.project(smith);
      expect([project.extras, orderFor(project).cost]).toEqual([
        [{ ...DELIVERY, quantity: '40', cents: 700, excluded: true }],
        null,
      ]);
    }
  });

  test('a deleted line that release 2 edited returns left out, though the delete went down with its project', async () => {
    await a.putExtra(smith, DELIVERY);
    await syncBoth();
    await a.removeExtra(smith, 'delivery');
    await a.deleteProject(smith);
    await a.engine.sync();
    // Release 2 stamped a line only as a whole.
    const edited = { extras: [{ ...DELIVERY, quantity: '2' }] };
    await b.records.edit((batch) =>
      batch.put('project', smith, { changedAt: { 'extras/delivery': time + 1000 } }),
    );
    await b.records.edit((batch) => batch.put('project', smith, edited));
    await syncBoth();
    for (const phone of [a, b])
      expect(phone.library.project(smith).extras).toEqual([{ ...edited.extras[0], excluded: true }]);
  });

  test('a deleted line that is put back stays in the order, whatever the other device changed', async () => {
    await a.putExtra(smith, DELIVERY);
    await a.removeExtra(smith, 'delivery');
    await syncBoth();
    a.clock.ahead = -DAY;
    await a.putExtra(smith, DELIVERY);
    await b.editProject(smith, { notes: 'Gate code 4' });
    await syncBoth();
    for (const phone of [a, b])
      expect([orderFor(phone.library.project(smith)).cost.total, phone.news]).toEqual([7500, []]);
  });

  test('of two notes the later stands, and the other is shown on both devices', async () => {
    await a.editProject(smith, { notes: 'Dog' });
    await b.editProject(smith, { notes: 'Gate 4412' });
    await syncBoth();
    expect([shown(a), shown(b)]).toEqual(Array(2).fill([['Notes', 'Gate 4412', 'Dog']]));
    await a.editProject(smith, conflicts(a)[0].keepBoth());
    await syncBoth();
    expect([b.library.project(smith).notes, shown(b)]).toEqual(['Gate 4412\nDog', []]);
  });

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
      license: '',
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
      reader: forClient(project),
    });
    const exports = [supplierText(nextOrder(jobOf(project))), orderCsv(jobOf(project)), paper];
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

test('a lost reply makes no conflict of an edit that was typed over knowingly', async () => {
  const push = (...request) =>
    backend.push(...request).then(() => Promise.reject(new ServerError(null, 'Lost')));
  const cutOff = startPhone({ backend: { ...backend, push }, storage: a.storage, now: a.now });
  await cutOff.editProject(smith, { notes: 'Dog', client: 'Ortis' });
  await cutOff.engine.sync();
  await cutOff.editProject(smith, { client: 'Ortiz' });
  await b.engine.sync();
  await b.editProject(smith, { notes: 'Dog bites' });
  await b.engine.sync();

  a = startPhone({ backend, storage: a.storage, now: a.now });
  await sync(a, b);
  expect([b.library.project(smith), a.news, b.news]).toMatchObject([
    { notes: 'Dog bites', client: 'Ortiz' },
    [],
    [],
  ]);
});

test('each choice of a floor, and each stage of a room, merges on its own and is in a backup', async () => {
  const choose = (phone, floor, changes) =>
    phone.editRooms([], floorEdit(phone.library.project(smith), [floor], 'drywall', changes));
  const mark = (phone, fields) =>
    phone.records.edit((batch) => batch.put('ticks', ticksId(den), { calculationId: den, ...fields }));
  await choose(a, 'Upstairs', { ceilingBoard: 'typeX', finish: '3' });
  await choose(b, 'upstairs', { ceilingFraming: '24', finish: '5' });
  await mark(a, { stages: [{ id: 'hung', at: 1 }] });
  await mark(b, { marks: [{ id: 'A' }] });
  await sync(a, b);
  const restored = newPhone();
  await restored.records.load();
  await restoreRecords(restored.records, backupOf(b));
  for (const { library } of [a, b, restored]) {
    expect(choicesOn(library.project(smith), 'Upstairs', 'drywall')).toEqual({
      ceilingBoard: 'typeX',
      ceilingFraming: '24',
      finish: '5',
    });
    expect(library.ticks(den)).toMatchObject({ stages: [{ id: 'hung' }], marks: [{ id: 'A' }] });
  }
});
