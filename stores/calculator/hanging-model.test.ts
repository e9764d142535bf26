import fc from 'fast-check';

import { openJob, openPlan, placeOf, sheetsCut, stockedIn } from './testing/hanging';
import { startPhone } from './testing/phone';

// The model knows only what a crew would: which pieces are up in each room, and what each room's count last was.

const index = fc.nat(50);
const feet = fc.integer({ min: 5, max: 15 }).map(String);
const pick = (items, at) => items[at % items.length];
const pure = (name) => jest.requireActual(`@/lib/projects/${name}`);

async function checkPromises(model, phone, touched) {
  const jobs = await Promise.all(model.projects.map((id) => openJob(phone, id)));
  const live = jobs.flatMap((job) => job.project.calculations.map(({ id }) => ({ id, job })));
  expect(live.map(({ id }) => id).sort()).toEqual(Object.keys(model.hung).sort());
  const { roomPlanOf } = jest.requireActual('@/lib/calculators/drywall/room-plan');
  const { tickedPieces } = jest.requireActual('@/lib/calculators/drywall/plan/ticks');
  for (const { id, job } of live) {
    const { calculation, excluded } = phone.saved(id);
    const { plan } = roomPlanOf(calculation).hanging;
    expect([...tickedPieces(plan, phone.app().ticksOf(id))].map(placeOf).sort()).toEqual(
      [...model.hung[id]].sort(),
    );
    if (excluded) continue;
    const stocked = stockedIn(job, id);
    for (const [board, sheets] of Object.entries(sheetsCut(plan)))
      expect(stocked[board]).toBeGreaterThanOrEqual(sheets);
    if (job.project.lengths) {
      expect(calculation.inputs).toMatchObject({ sheet: 'mixed', stock: job.project.lengths });
      expect(Object.values(stocked).reduce((a, b) => a + b)).toBe(calculation.primaryQty);
    }
    if (model.counts[id] && !touched.includes(id)) expect(stocked).toEqual(model.counts[id]);
    model.counts[id] = stocked;
  }
}

const reached = new Set();

/** `run` resolves to the rooms whose counts it may move. */
const command = (name, values, run, needsRoom = true) =>
  fc.tuple(index, ...values).map(([at, ...given]) => ({
    check: (model) => !needsRoom || Object.keys(model.hung).length > 0,
    async run(model, phone) {
      phone.dismissNotice();
      const touched = await run(model, phone, pick(Object.keys(model.hung), at), ...given);
      await checkPromises(model, phone, [touched ?? []].flat());
      reached.add(name);
    },
    toString: () => `${name}(${JSON.stringify([at, ...given])})`,
  }));

const roomsIn = (phone, projectId) =>
  phone
    .app()
    .library.project(projectId)
    .calculations.map(({ id }) => id);

async function tick(phone, hung, surface, at) {
  const screen = await openPlan(phone);
  const piece = pick(pick(screen.plan.surfacePlans, surface).pieces, at);
  await screen.toggle(piece);
  const wasHung = hung.delete(placeOf(piece));
  if (!wasHung) hung.add(placeOf(piece));
  return wasHung;
}

const saveRoom = command(
  'key a room over the last, and save it',
  [
    fc.array(feet, { minLength: 4, maxLength: 4 }),
    fc.constantFrom('4x8', '4x12', 'mixed'),
    fc.boolean(),
    index,
  ],
  async (model, phone, _, lengths, sheet, tickFirst, project) => {
    await phone.addTo(pick(model.projects, project), 'drywall');
    phone.clear();
    phone.key({ mode: 'walls', walls: lengths.map((length) => ({ length })), sheet });
    await phone.calculate();
    expect((await openPlan(phone)).ticked()).toEqual([]);
    const hung = new Set();
    if (tickFirst) await tick(phone, hung, 0, 0);
    const id = await phone.save({ pick: 'new' });
    model.hung[id] = hung;
    expect(phone.savedAs().id).toBe(id);
  },
  false,
);

const ticking = command('tick', [index, index], async (model, phone, id, surface, at) => {
  await phone.openSaved(id);
  // Taking a wall's last tick off frees that wall. Putting one on must move nothing.
  return (await tick(phone, model.hung[id], surface, at)) ? id : [];
});

const editing = (name, values, changes, changedWall = () => null) =>
  command(name, [fc.boolean(), ...values], async (model, phone, id, undo, ...given) => {
    await phone.openSaved(id);
    const wall = changedWall(phone.form(), ...given);
    phone.key(changes(phone.form(), ...given));
    await phone.calculate();
    const gone = [...model.hung[id]].filter((place) => place.startsWith(`${wall},`));
    const screen = await openPlan(phone);
    expect(screen.ticked()).toHaveLength(model.hung[id].size - gone.length);
    if (gone.length) expect(screen.lost()).toMatch(/no longer count/);
    await phone.save();
    if (undo && phone.notice().action.label === 'Undo') {
      await phone.undo();
      phone.clear();
    } else gone.forEach((place) => model.hung[id].delete(place));
    return id;
  });

const COMMANDS = [
  saveRoom,
  saveRoom,
  ticking,
  ticking,
  ticking,
  editing('change the finish', [fc.constantFrom('3', '5')], (_, finish) => ({ finish })),
  editing('rename a wall', [fc.nat(3)], (_, wall) => ({ [`walls.${wall}.name`]: 'North' })),
  // Always longer, so that no wall comes back to a length that it was once hung at.
  editing(
    'lengthen a wall',
    [fc.nat(3)],
    (form, wall) => ({ [`walls.${wall}.length`]: String(parseInt(form.walls[wall].length) + 1) }),
    (_, wall) => `wall:${wall}`,
  ),
  command('come back through Recent', [index], async (model, phone, _, at) => {
    await phone.openTile('drywall');
    const row = await phone.tapRecent(at);
    const { calculation } = phone.saved(row.owner) ?? {};
    if (JSON.stringify(calculation?.inputs.walls) === JSON.stringify(row.calculation.inputs.walls))
      expect((await openPlan(phone)).ticked().map(placeOf).sort()).toEqual([...model.hung[row.owner]].sort());
  }),
  command(
    'plan',
    [fc.constantFrom('8,10,12', '8,10,12,14', '8,10', ''), fc.boolean()],
    async (_, phone, id, lengths, undo) => {
      const { projectId } = phone.saved(id);
      await phone.app().planWholeJob(projectId, lengths);
      if (undo) await phone.undo();
      return roomsIn(phone, projectId);
    },
  ),
  command('change every finish', [], async (_, phone, id) => {
    const { projectId } = phone.saved(id);
    const ids = new Set(roomsIn(phone, projectId));
    await phone
      .app()
      .applyRevision(await phone.app().workOutRevision(projectId, ids, { finish: '2' }, () => true));
  }),
  command('move to another floor', [], (_, phone, id) =>
    phone.app().operations.editCalculation(id, { floor: 'Attic' }),
  ),
  command('move to another project', [index], async (model, phone, id, at) => {
    await phone.app().operations.moveCalculation(id, { projectId: pick(model.projects, at) });
    return id;
  }),
  command('duplicate', [], async (model, phone, id) => {
    const { projectId } = phone.saved(id);
    await phone.app().operations.copyCalculation(id, { projectId });
    model.hung[roomsIn(phone, projectId).at(-1)] = new Set();
  }),
  command('delete', [fc.boolean()], async (model, phone, id, undo) => {
    const removed = await phone.deleteSaved(id);
    if (undo) await phone.bringBackSaved(removed);
    else delete model.hung[id];
  }),
  command('restart', [], (_, phone) => phone.restart()),
  command('restore a backup on a new phone', [], async (model, phone) => {
    const text = pure('backup-file').backupText({ records: phone.app().records.all() }, Date.now()).value;
    await phone.restart({ 'recent/drywall': phone.stored()['recent/drywall'] });
    await pure('restore').restoreRecords(phone.app().records, pure('backup-file').readBackup(text).value);
  }),
];

it("loses no tick unasked, covers every drawing, and moves no untouched room's count", async () => {
  await fc.assert(
    fc.asyncProperty(fc.commands(COMMANDS, { maxCommands: 30, size: 'max' }), async (commands) => {
      const phone = await startPhone();
      await phone.openTile('drywall');
      const projects = [];
      for (const name of ['Smith', 'Jones'])
        projects.push(await phone.app().operations.createProject({ name }));
      await fc.asyncModelRun(() => ({ model: { projects, hung: {}, counts: {} }, real: phone }), commands);
    }),
    { seed: Number(process.env.SEED ?? 23), numRuns: Number(process.env.RUNS ?? 25) },
  );
  expect(reached.size).toBe(new Set(COMMANDS).size);
});
