import { orderFor } from './order';
import { orderChanges } from './order-changes';
import { deletedCalculations, deletedProjects } from './recently-deleted';
import { applyRestore, planRestore, restoreRecords } from './restore';
import { boxRoom, startJob } from './testing/houses';
import { addJob, backupOf, contents, ordering, room, startApp } from './testing/jobs';

const sheets = (count) => ordering(['board', String(count)]);
const DELIVERY = { id: 'delivery', name: 'Delivery', quantity: '1', unit: '', cents: 7500 };

let app, smith, den, hall;
const later = (action) => ((app.clock.time += 60_000), action());
const order = (id, on = app) =>
  Object.fromEntries(
    orderFor(on.library.project(id)).lines.map((line) => [line.name, line.quantity.valueOf()]),
  );
const offered = (backup, on = app) =>
  planRestore(backup, on.records).projects.flatMap((each) => each.differences);
const inWords = ({ title, values: [{ here, there }] }) => [title, here, there];
const everything = (backup, on = app) => new Set(offered(backup, on).map(({ key }) => key));

beforeEach(async () => {
  app = await startApp();
  smith = await addJob(app, 'Smith', { Den: sheets(22), Hall: sheets(20) });
  [den, hall] = app.library.project(smith).calculations.map(({ id }) => id);
  await app.putExtra(smith, DELIVERY);
  await app.setPrice(smith, 'board', 1000);
});

test('a room moved since the backup stays where it is, unless it is ticked', async () => {
  const backup = backupOf(app);
  const jones = await later(() => app.moveCalculation(den, { newName: 'Jones' }));
  await restoreRecords(app.records, backup);
  expect([order(smith).board, order(jones).board]).toEqual([20, 22]);
  expect(offered(backup)).toMatchObject([
    { title: 'Den · Project', values: [{ here: 'Jones', there: 'Smith' }], newer: 'here' },
  ]);

  const edits = app.records.preview((batch) =>
    applyRestore(batch, planRestore(backup, app.records), everything(backup)),
  );
  expect(
    (await orderChanges(app.records, app.library, edits, async (project) => project)).map(
      ({ name, changes }) => [name, changes[0]],
    ),
  ).toEqual([
    ['Smith', { name: 'board', before: '20 units', after: '42 units' }],
    ['Jones', { name: 'board', before: '22 units', after: 'none' }],
  ]);
  await restoreRecords(app.records, backup, everything(backup));
  expect(contents(app)).toEqual({ Smith: ['Den', 'Hall'], Jones: [] });
});

test('a changed price or an archived project makes no second project', async () => {
  const backup = backupOf(app);
  await later(() => app.setPrice(smith, 'board', 1200));
  await app.setArchived(smith, true);
  const before = app.records.all();
  await restoreRecords(app.records, backup);
  expect(app.records.all()).toEqual(before);
  expect(offered(backup).map(inWords).sort()).toEqual([
    ['Archived', 'yes', 'no'],
    ['Price: board', '$12.00', '$10.00'],
  ]);
  await restoreRecords(app.records, backup, everything(backup));
  expect([app.library.projects().length, offered(backup)]).toEqual([1, []]);
});

test("after an older backup, a newer one's prices, rooms and lines are offered", async () => {
  const older = backupOf(app);
  await later(() => app.setPrice(smith, 'board', 1200));
  await app.editCalculation(hall, { calculation: sheets(25) });
  await app.save({ projectId: smith }, 'Loft', sheets(9));
  await app.removeExtra(smith, 'delivery');
  const newer = backupOf(app);

  const phone = await startApp();
  await restoreRecords(phone.records, older);
  expect(offered(newer, phone).map((each) => [each.title, each.newer ?? each.type])).toEqual([
    ['Price: board', 'backup'],
    ['Line: Delivery', 'backup'],
    ['Hall · Result', 'backup'],
    ['Loft', 'missing'],
    ['Loft', 'order'],
  ]);
  await restoreRecords(phone.records, newer, everything(newer, phone));
  expect(order(smith, phone)).toEqual({ board: 22 + 25 + 9 });
  expect(orderFor(phone.library.project(smith)).cost.total).toBe(56 * 1200);
});

test('a room that was deleted and measured again comes back marked and left out, once', async () => {
  const backup = backupOf(app);
  await app.deleteCalculation(den);
  await app.save({ projectId: smith }, 'Den', sheets(23));
  expect(offered(backup)).toMatchObject([
    { type: 'missing', namesake: true },
    { type: 'order', namesake: true },
  ]);
  for (let times = 0; times < 2; times++) await restoreRecords(app.records, backup);
  expect([contents(app), order(smith).board]).toEqual([{ Smith: ['Den', 'Hall', 'Den'] }, 43]);
  expect(app.library.calculation(den)).toMatchObject({ excluded: true, leftOutBy: 'backup' });
});

test('either of two rooms deleted in a row can be brought back, after a restart', async () => {
  for (const id of [den, hall]) await later(() => app.deleteCalculation(id));
  const next = await startApp(app.storage, app.clock);
  const deleted = deletedCalculations(next.records, smith, next.now());
  expect(deleted.map(({ title }) => title)).toEqual(['Hall', 'Den']);
  await next.undo(deleted[1].removed);
  expect(order(smith, next).board).toBe(22);
  expect(deletedCalculations(next.records, smith, next.now() + 31 * 86_400_000)).toEqual([]);
});

test('a deleted project is brought back with the rooms that it then had', async () => {
  await app.deleteCalculation(den);
  await app.deleteProject(smith);
  await app.undo(deletedProjects(app.records, app.now())[0].removed);
  expect(contents(app)).toEqual({ Smith: ['Hall'] });
});

test("the job's lengths and the list's order are each one difference, and a supplier is named", async () => {
  const job = await startJob(app, 'Jones');
  for (const label of ['Den', 'Hall', 'Loft']) await job.add(label, boxRoom(12, 10));
  await job.plan();
  const [planned, backup] = [job.ordered(), backupOf(app)];
  await later(() => job.plan({ stock: '8' }));
  await app.swapCalculations(job.room('Den').id, job.room('Hall').id);
  await app.sendLineTo(job.id, 'board:regular:4x12', '');
  expect(offered(backup).map(inWords)).toEqual([
    ['Board lengths', '8', '8,10,12,14,16'],
    ['Supplier: Drywall, 1/2" regular 4×12', 'nobody', 'the usual one'],
    ['The order of the list, for 2 rooms', null, 'none'],
  ]);
  await restoreRecords(app.records, backup, everything(backup));
  await job.bringUpToDate();
  expect([job.ordered(), contents(app).Jones, offered(backup)]).toEqual([
    planned,
    ['Den', 'Hall', 'Loft'],
    [],
  ]);
});

test('each input that differs is named with its values, and can be taken without the others', async () => {
  await app.editCalculation(den, { calculation: room(12, { height: 10 }) });
  const backup = backupOf(app);
  await later(() => app.editCalculation(den, { calculation: room(20, { height: 9 }) }));
  expect(offered(backup).map(inWords)).toEqual([
    ['Den · Length', "20'", "12'"],
    ['Den · Height', "9'", "10'"],
  ]);
  await restoreRecords(app.records, backup, new Set([offered(backup)[1].key]));
  expect(app.library.calculation(den).calculation).toEqual(room(20, { height: 10 }));
});
