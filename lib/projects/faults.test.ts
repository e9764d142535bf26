import { memoryStorage } from '@/lib/records/testing/device';

import { restoreRecords } from './restore';
import { addJob, backupOf, contents, room, startApp } from './testing/jobs';

const BEFORE = { Smith: ['Den', 'Hall', 'Bath'], Jones: ['Loft'] };

async function twoJobs() {
  const app = await startApp();
  const smith = await addJob(app, 'Smith', { Den: room(), Hall: room(20), Bath: room(6) });
  const jones = await addJob(app, 'Jones', { Loft: room(30) });
  return { app, smith, jones, den: app.library.project(smith).calculations[0].id };
}

/** Each gives the action, ready to run, and what a restart must show once it has reported success. */
const ACTIONS = {
  save: async ({ app, smith }) => [
    () => app.save({ projectId: smith }, 'New', room()),
    { ...BEFORE, Smith: [...BEFORE.Smith, 'New'] },
  ],
  'save to a new project': async ({ app }) => [
    () => app.save({ newName: 'Lee' }, 'New', room()),
    { ...BEFORE, Lee: ['New'] },
  ],
  move: async ({ app, den, jones }) => [
    () => app.moveCalculation(den, { projectId: jones }),
    { Smith: ['Hall', 'Bath'], Jones: ['Loft', 'Den'] },
  ],
  'move to a new project': async ({ app, den }) => [
    () => app.moveCalculation(den, { newName: 'Lee' }),
    { ...BEFORE, Smith: ['Hall', 'Bath'], Lee: ['Den'] },
  ],
  duplicate: async ({ app, smith }) => [
    () => app.duplicateProject(smith),
    { ...BEFORE, 'Smith copy': BEFORE.Smith },
  ],
  delete: async ({ app, smith }) => [() => app.deleteProject(smith), { Jones: ['Loft'] }],
  async undo({ app, smith }) {
    const removed = await app.deleteProject(smith);
    return [() => app.undo(removed), BEFORE];
  },
  async restore({ app, smith }) {
    const other = await startApp();
    await addJob(other, 'Lee', { Shed: room(8), Shop: room(9) });
    const backup = backupOf(app);
    backup.records.push(...backupOf(other).records);
    await app.deleteProject(smith);
    return [() => restoreRecords(app.records, backup), { ...BEFORE, Lee: ['Shed', 'Shop'] }];
  },
};

const restart = async (app) => startApp(memoryStorage(app.storage.data));
const labels = (seen) => Object.values(seen).flat();
const succeeds = (action) =>
  action().then(
    () => true,
    () => false,
  );

test.each(Object.keys(ACTIONS))('stopping at every write of %s leaves all of it or none', async (name) => {
  for (let writes = 0, done = false; !done; writes++) {
    const jobs = await twoJobs();
    const [action, after] = await ACTIONS[name](jobs);
    const before = contents(jobs.app);
    jobs.app.storage.faults.writesLeft = writes;
    done = await succeeds(action);
    expect(done && writes === 0).toBe(false);

    const next = await restart(jobs.app);
    const seen = contents(next);
    expect(seen).toEqual(done ? after : before);
    expect([next.records.setAside(), seen.Recovered]).toEqual([0, undefined]);
  }
});

test.each(['delete', 'undo', 'restore'])(
  'a %s that was cut short finishes when it is run again',
  async (name) => {
    const jobs = await twoJobs();
    const [action, after] = await ACTIONS[name](jobs);
    jobs.app.storage.faults.writesLeft = 2;
    expect(await succeeds(action)).toBe(false);
    jobs.app.storage.faults.writesLeft = Infinity;
    await action();
    expect(contents(await restart(jobs.app))).toEqual(after);
  },
);

test.each(['save', 'save to a new project', 'duplicate', 'undo', 'restore'])(
  'a %s into a full store says so, and leaves no part of itself',
  async (name) => {
    const jobs = await twoJobs();
    const [action, after] = await ACTIONS[name](jobs);
    const { storage } = jobs.app;
    const before = contents(jobs.app);
    // Room for a project, but not for a calculation.
    storage.faults.capacity = storage.used() + 600;
    await expect(action()).rejects.toThrow('storage is full');
    expect([contents(jobs.app), contents(await restart(jobs.app))]).toEqual([before, before]);
    storage.faults.capacity = Infinity;
    await action();
    expect(contents(await restart(jobs.app))).toEqual(after);
  },
);

test('an action too large for one note is taken back whole', async () => {
  const app = await startApp();
  const rooms = Object.fromEntries(Array.from({ length: 200 }, (_, at) => [`Room ${at}`, room()]));
  const id = await addJob(app, 'Tower', rooms);
  app.storage.faults.writesLeft = 190;
  await expect(app.deleteProject(id)).rejects.toThrow();
  expect(app.storage.data.has('unfinished/0')).toBe(true);
  const next = await restart(app);
  expect([contents(next), next.storage.data.size]).toEqual([{ Tower: Object.keys(rooms) }, 201]);
});

test('deleting works in a full store', async () => {
  const { app, smith } = await twoJobs();
  app.storage.faults.capacity = app.storage.used();
  await app.deleteProject(smith);
  expect(contents(await restart(app))).toEqual({ Jones: ['Loft'] });
});

test('whichever entry is damaged, every other calculation still shows', async () => {
  const { app } = await twoJobs();
  for (const [key, text] of app.storage.data) {
    const storage = memoryStorage(app.storage.data);
    storage.data.set(key, text.slice(0, text.length / 2));
    const next = await startApp(storage);
    const lost = JSON.parse(text).body.label;
    expect(labels(contents(next)).sort()).toEqual(
      labels(BEFORE)
        .filter((label) => label !== lost)
        .sort(),
    );
    expect(next.records.setAside()).toBe(1);
  }
});
