import { freeLabel, suggestLabel } from './labels';
import { canReopen } from './project';
import { nameInUse, searchProjects, sortProjects } from './search';
import { addJob, contents, room, startApp } from './testing/jobs';

test('a save is one write, leaves its project as it was, and moves the last-edited date', async () => {
  const app = await startApp();
  const projectId = await addJob(app, 'Smith', {});
  const other = app.library.project(await addJob(app, 'Jones', { Den: room() }));
  const head = app.records.get(projectId);
  app.clock.time += 5000;
  app.storage.faults.writesLeft = 1;
  await app.save({ projectId }, '  Kitchen ', room());
  expect(app.records.get(projectId)).toBe(head);
  expect(app.library.project(projectId)).toMatchObject({
    editedAt: app.clock.time,
    calculations: [{ label: 'Kitchen' }],
  });
  expect(app.library.project(other.id)).toBe(other);
});

test('rooms keep the order of saving when the clock goes back', async () => {
  const app = await startApp();
  const projectId = await addJob(app, 'Smith', { Z: room() });
  app.clock.time -= 3_600_000;
  await app.save({ projectId }, 'A', room());
  expect(contents(app)).toEqual({ Smith: ['Z', 'A'] });
});

test('a refused save makes no project', async () => {
  const app = await startApp();
  await expect(app.save({ newName: 'Smith' }, 'x'.repeat(61), room())).rejects.toThrow('at most 60');
  await expect(app.save({ newName: ' ' }, 'Den', room())).rejects.toThrow("can't be empty");
  await expect(app.save({ projectId: 'gone' }, 'Den', room())).rejects.toThrow('has been deleted');
  expect(app.storage.data.size).toBe(0);
});

test('move, copy and duplicate leave the originals independent', async () => {
  const app = await startApp();
  const smith = await addJob(app, 'Smith', { Den: room(), Hall: room(20) });
  const [den, hall] = app.library.project(smith).calculations;
  const jones = await app.moveCalculation(hall.id, { newName: 'Jones' });
  await app.copyCalculation(den.id, { projectId: jones });
  await app.copyCalculation(den.id, { projectId: smith });
  await app.duplicateProject(jones);
  await app.editCalculation(hall.id, { label: 'Landing' });
  expect(contents(app)).toEqual({
    Smith: ['Den', 'Den copy'],
    Jones: ['Landing', 'Den'],
    'Jones copy': ['Hall', 'Den'],
  });
});

test('undo brings back a deleted project whole', async () => {
  const app = await startApp();
  const id = await addJob(app, 'Smith', { Den: room(), Hall: room(20) });
  await app.setPrice(id, 'board', 1498);
  const { prices, calculations } = app.library.project(id);
  const removed = await app.deleteProject(id);
  expect(contents(app)).toEqual({});
  await app.undo(removed);
  expect(app.library.project(id)).toMatchObject({
    prices,
    calculations: calculations.map(({ id, calculation }) => ({ id, calculation })),
  });
});

test('a calculation whose project is gone shows under Recovered until it is moved', async () => {
  const app = await startApp();
  const id = await addJob(app, 'Smith', { Den: room() });
  const [den] = app.library.project(id).calculations;
  await app.putBack({ ...den, projectId: 'gone' });
  await app.deleteProject(id);
  expect(contents(app)).toEqual({ Recovered: ['Den'] });
  await app.moveCalculation(den.id, { newName: 'Found' });
  expect(contents(app)).toEqual({ Found: ['Den'] });
});

test('a new project starts from the price last typed for each material, wherever that was', async () => {
  const app = await startApp();
  const later = (action) => ((app.clock.time += 1000), action());
  const first = await addJob(app, 'First', {});
  await later(() => app.setPrice(first, 'board', 1000));
  const second = await addJob(app, 'Second', {});
  await later(() => app.setPrice(first, 'board', 1200));
  await later(() => app.setTaxRate(first, 8250));
  await later(() => app.setPrice(second, 'tape', 500));
  const third = app.library.project(await addJob(app, 'Third', {}));
  expect(third).toMatchObject({
    taxRate: 8250,
    prices: [
      { material: 'tape', cents: 500 },
      { material: 'board', cents: 1200 },
    ],
  });
  expect(app.library.project(second).prices[0]).toMatchObject({ material: 'board', cents: 1000 });
});

test("a later release's calculations stay listed in their project, but don't reopen", async () => {
  const app = await startApp();
  const projectId = await addJob(app, 'Smith', {
    Den: room(),
    Fence: { ...room(), type: 'fence' },
    Loft: { ...room(), inputVersion: 99 },
  });
  const body = { projectId, label: 'Attic', result: 'in a new form' };
  const record = {
    id: 'attic',
    kind: 'calculation',
    v: 2,
    updatedAt: 2e12,
    editId: 'e',
    deleted: false,
    body,
  };
  await app.records.edit((batch) => batch.restore(record));
  expect(contents(app)).toEqual({ Smith: ['Den', 'Fence', 'Loft', 'Attic'] });
  expect(app.library.project(projectId).calculations.map(canReopen)).toEqual([true, false, false, false]);
  await expect(app.editCalculation('attic', { label: 'x' })).rejects.toThrow('Update the app');
});

test('labels are suggested by counting on', async () => {
  const app = await startApp();
  const suggestion = async (...labels) => {
    const id = await addJob(app, 'Job', Object.fromEntries(labels.map((label) => [label, room()])));
    const project = app.library.project(id);
    return [suggestLabel(project, 'drywall'), freeLabel(project, 'drywall', 'Bedroom')];
  };
  expect(await suggestion()).toEqual(['Room 1', 'Bedroom']);
  expect(await suggestion('Kitchen', 'bedroom')).toEqual(['Room 3', 'Bedroom 2']);
  expect(await suggestion('Closet', 'Closet 2')).toEqual(['Room 3', 'Bedroom']);
  expect(await suggestion('Unit 102', 'Unit 101')).toEqual(['Unit 103', 'Bedroom']);
});

test('search takes words from anywhere in a project, and a phone number however it is written', async () => {
  const app = await startApp();
  const id = await addJob(app, 'Smith', { Den: room(), Hall: room() });
  await app.editProject(id, { phone: '(406) 555-0123', notes: 'Gate code 77' });
  await app.editCalculation(app.library.project(id).calculations[1].id, { note: 'Skylight' });
  const found = (query) => searchProjects(app.library.projects(), query).map(({ labels }) => labels);
  expect(['gate smith', '4065550123', '555.0123', '406-555'].map(found)).toEqual(Array(4).fill([[]]));
  expect(['skylight', 'den hall', 'den attic', '555-9999'].map(found)).toEqual([
    [['Hall']],
    [['Den', 'Hall']],
    [],
    [],
  ]);
});

test('rooms keep the order that the user gave them, and a move can be taken back', async () => {
  const app = await startApp();
  const id = await addJob(app, 'Smith', { Den: room(), Hall: room(), Bath: room() });
  const [, hall, bath] = app.library.project(id).calculations;
  await app.swapCalculations(hall.id, bath.id);
  await app.save({ projectId: id }, 'Attic', room());
  const moved = app.library.calculation(bath.id);
  await app.moveCalculation(bath.id, { newName: 'Jones' });
  await app.putBack(moved);
  expect(contents(app)).toEqual({ Smith: ['Den', 'Bath', 'Hall', 'Attic'], Jones: [] });
});

test('search finds names, clients and labels, whatever the case and accents; names sort by number', async () => {
  const app = await startApp();
  await app.editProject(await addJob(app, 'Lot 10', { Cocina: room() }), { client: 'José O’Neil' });
  await addJob(app, 'lot 9', { 台所: room(), Den: room() });
  const projects = sortProjects(app.library.projects(), 'name');
  const found = (query) =>
    searchProjects(projects, query).map(({ project, labels }) => [project.name, ...labels]);
  expect(found(' ')).toEqual([['lot 9'], ['Lot 10']]);
  expect(found("JOSE o'neil")).toEqual([['Lot 10']]);
  expect(found('台')).toEqual([['lot 9', '台所']]);
  expect(found('jose coc')).toEqual([['Lot 10', 'Cocina']]);
  expect(found('jose den')).toEqual([]);
  expect([nameInUse(projects, 'LOT 9 '), nameInUse(projects, 'lot 9', projects[0].id)]).toEqual([
    true,
    false,
  ]);
});

test("a project's rooms stay the same list through a price, and not through a room's change", async () => {
  const app = await startApp();
  const projectId = await addJob(app, 'Smith', { Den: room(), Hall: room(20) });
  const { calculations } = app.library.project(projectId);
  await app.setTaxRate(projectId, 8000);
  expect(app.library.project(projectId).calculations).toBe(calculations);
  await app.editCalculation(calculations[1].id, { label: 'Entry' });
  expect(contents(app)).toEqual({ Smith: ['Den', 'Entry'] });
});
