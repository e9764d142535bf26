import fc from 'fast-check';

import { planFaults } from '@/lib/calculators/drywall/plan/testing/check-plan';
import { groupOf, planGroup, tickedPieces, tickOf } from '@/lib/calculators/drywall/plan/ticks';
import { sheetsText } from '@/lib/calculators/drywall/plan/wording';
import { runToEnd } from '@/lib/steps';
import { calculate } from '@/testing/calculate';

import { MAX_JOB_ROOMS, planJob } from './plan-job';
import { isQuickToRead } from './room-facts';
import { sparesFor } from './shares';
import { stockingRows } from './stocking';
import { anyRoom, boxRoom, jobOn, startJob } from '../testing/houses';
import { startApp } from '../testing/jobs';

const add = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Counted from the drawn pieces: each sheet that any room's screen cuts from, once. */
function sheetsShown(plans) {
  const sheets = [...plans.values()].flatMap(({ plan, roomId, own }) =>
    plan.sheets
      .filter(({ pieces }) => pieces.some(({ surface }) => surface.roomId === roomId))
      .map((sheet) => (own ? { ...sheet } : sheet)),
  );
  const counts = {};
  for (const { board } of new Set(sheets)) {
    const id = `board:${board.type}:${board.size}`;
    counts[id] = (counts[id] ?? 0) + 1;
  }
  return counts;
}

const STEPS = {
  plan: (job) => job.plan(),
  measure: (job, app, { id }) => app.editCalculation(id, { calculation: boxRoom(13, 9) }),
  leaveOut: (job, app, { id, excluded }) => app.editCalculation(id, { excluded: !excluded }),
  duplicate: (job, app, { id }) => app.copyCalculation(id, { projectId: job.id }),
  // Release 1 copies a record whole, with the fields that it doesn't know.
  copyWhole: (job, app, { id }) =>
    app.records.edit((batch) => batch.copy('calculation', id, app.newId(), {})),
  remove: (job, app, { id }) => app.deleteCalculation(id),
  moveUp: (job, app, { id }) => app.editCalculation(id, { floor: 'Attic' }),
};

test("each board's order covers the plans shown, and the stocking list adds up to it, whatever is done", async () => {
  const step = fc.tuple(fc.constantFrom('plan', 'plan', ...Object.keys(STEPS)), fc.nat());
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyRoom, { minLength: 2, maxLength: 5 }),
      fc.array(step, { minLength: 2, maxLength: 5 }),
      async (rooms, steps) => {
        const app = await startApp();
        const job = await startJob(app);
        await app.setSpares(job.id, steps.length % 2 ? 0 : 40);
        for (const { fields, floor } of rooms) await job.add('Room', calculate('drywall', fields), floor);
        for (const [name, pick] of [['moveUp', 0], ...steps]) {
          const { calculations } = job.project();
          if (calculations.length) await STEPS[name](job, app, calculations[pick % calculations.length]);

          const ordered = job.ordered();
          const short = Object.entries(sheetsShown(job.plans())).filter(
            ([id, count]) => !(ordered[id] >= count),
          );
          expect(short).toEqual([]);
          const { stocking } = job.job();
          const rows = stockingRows(stocking, stocking.boards);
          const columnsOf = (some) => stocking.boards.map((_, at) => add(some.map(({ cells }) => cells[at])));
          const placed = rows.filter(({ kind, key }) => kind === 'room' || key === 'spares');
          expect(columnsOf(placed)).toEqual(Object.values(ordered));
          const floors = rows.filter(({ kind }) => kind === 'floor');
          if (floors.length) expect(columnsOf(floors)).toEqual(Object.values(ordered));
        }
      },
    ),
    { seed: 17, numRuns: 25 },
  );
});

const SIDES = [
  [186, 160],
  [139, 127],
  [101, 63],
  [72, 25],
];

async function house(app) {
  const job = await startJob(app);
  for (const [at, [length, width]] of SIDES.entries())
    await job.add(['Master', 'Den', 'Hall', 'Closet'][at], boxRoom(`${length}"`, `${width}"`));
  return job;
}

test('a stored plan passes the independent checker after a restart, and the order is its sheets and a spare', async () => {
  const first = await startApp();
  const { id, plan: planIt } = await house(first);
  await planIt();
  const job = jobOn(await startApp(first.storage), id);

  const covering = { type: 'regular', sizes: ['4x8', '4x10', '4x12', '4x14', '4x16'], layers: 1, bay: 16 };
  const rooms = SIDES.map(([length, width], at) => ({
    covering,
    closet: at === 3,
    ceiling: { length, width, covering },
    walls: [length, width, length, width].map((side) => ({ length: side, height: 96, holes: [] })),
  }));
  const plans = new Set([...job.plans().values()].map(({ plan }) => plan));
  expect(plans.size).toBe(1);
  const [plan] = plans;
  expect(planFaults(rooms, plan)).toEqual([]);
  expect(
    plan.sheets.some(({ pieces }) => new Set(pieces.map(({ surface }) => surface.roomId)).size > 1),
  ).toBe(true);
  expect(job.job().board.sheets).toBe(plan.sheets.length + Math.ceil(plan.sheets.length / 40));
});

test('offcuts stay on their floor', async () => {
  const app = await startApp();
  const job = await house(app);
  await app.editCalculation(job.room('Closet').id, { floor: 'Upstairs' });
  await job.plan();
  const { plan } = job.plans().get(job.room('Closet').id);
  expect(new Set(plan.surfacePlans.map(({ surface }) => surface.roomId)).size).toBe(1);
});

const piecesOf = ({ plan, roomId }) =>
  plan.surfacePlans
    .filter(({ surface }) => surface.roomId === roomId)
    .flatMap(({ surface, pieces }) =>
      pieces.map((piece) => [surface.id, tickOf(piece), piece.board.size].join()),
    );

test('a changed room is ordered on its own, and no other room moves, until the job is planned again', async () => {
  const app = await startApp();
  const job = await house(app);
  await job.plan({ stock: '12,16' });
  const [den, master] = [job.room('Den'), job.room('Master')];
  const before = { order: job.ordered(), master: piecesOf(job.plans().get(master.id)) };

  // 20' × 10' × 8' with its ceiling is 680 sq ft: with 10%, 23.4 sheets of 4×8.
  await app.editCalculation(den.id, { calculation: boxRoom(20, 10) });
  expect(job.ordered()['board:regular:4x8']).toBe(24);
  expect(job.job().plan.outside.map(({ label }) => label)).toEqual(['Den']);
  expect(piecesOf(job.plans().get(master.id))).toEqual(before.master);

  await app.editCalculation(den.id, { calculation: den.calculation });
  expect(job.ordered()).toEqual(before.order);
});

test.each(['its own plan', "the job's plan"])(
  'pieces ticked on %s stay through a change and a new plan',
  async (on) => {
    const app = await startApp();
    const job = await house(app);
    const { id } = job.room('Den');
    if (on !== 'its own plan') await job.plan({ stock: '10,12' });
    const { plan, roomId } = job.plans().get(id);
    const wall = plan.surfacePlans.find(
      ({ surface }) => surface.roomId === roomId && surface.name === 'Wall 1',
    );
    const ticks = { ...planGroup(plan), [groupOf(wall.surface)]: wall.pieces.map(tickOf) };
    const ticksOf = (room) => (room === id ? ticks : {});
    const stillTicked = () => {
      const now = job.plans(ticksOf).get(id);
      const own = now.plan.surfacePlans.filter(({ surface }) => surface.roomId === now.roomId);
      return [...tickedPieces(own, ticks)].map((piece) => [tickOf(piece), piece.board.size]);
    };
    const hung = wall.pieces.map((piece) => [tickOf(piece), piece.board.size]);

    await app.editCalculation(id, { calculation: boxRoom('139"', '150"') });
    expect(stillTicked()).toEqual(hung);
    await job.plan({ stock: '8,14,16', ticksOf });
    expect(stillTicked()).toEqual(hung);
  },
);

test('54" board and stood-up walls are kept, with the extras that the user asked for', async () => {
  const job = await startJob(await startApp());
  await job.add('Wide', boxRoom(12, 12, { height: 9, ceiling: 'no', sheet: '54x12', extraSheets: 2 }));
  await job.add('Tall', boxRoom(12, 12, { height: 9, ceiling: 'no', sheet: '4x9' }));
  await job.plan();
  // Two courses on each of four walls, and three upright sheets on each. The one spare goes to the most.
  expect(job.ordered()).toEqual({ 'board:regular:54x12': 8 + 2, 'board:regular:4x9': 12 + 1 });
});

test('spares are one in so many of all the sheets, rounded up once', () => {
  const stocked = [
    new Map([
      ['a', 70],
      ['b', 6],
    ]),
    new Map([
      ['a', 15],
      ['c', 30],
    ]),
  ];
  expect(Object.fromEntries(sparesFor(stocked, 40))).toEqual({ a: 2, b: 1, c: 1 });
  expect(sparesFor(stocked, 0).size).toBe(0);
});

test('planning can be undone, and is refused if a room changed while it ran', async () => {
  const app = await startApp();
  const job = await house(app);
  const before = job.ordered();
  const edits = await job.plan();
  await app.undoRoomEdits(edits);
  expect(job.ordered()).toEqual(before);

  await app.editCalculation(job.room('Hall').id, { calculation: boxRoom(9, 9) });
  await expect(app.editRooms(edits)).rejects.toThrow('Hall has just changed');
  expect(job.job().plan).toBeNull();
});

test('past its limits a job is refused before any planning', async () => {
  const job = await house(await startApp());
  const copies = (count, calculation) => ({
    calculations: Array.from({ length: count }, (_, at) => ({
      ...job.room('Den'),
      id: `${at}`,
      calculation,
    })),
  });
  expect(() => planJob(copies(MAX_JOB_ROOMS + 1, boxRoom(9, 9)), job.options()).next()).toThrow('500 rooms');
  // 100 rooms of 12,000 sq ft each are over 25,000 sheets of 4×12.
  const huge = copies(100, boxRoom(90, 90, { height: 12 }));
  expect(() => runToEnd(planJob(huge, job.options({ stock: '12' })))).toThrow('20,000 sheets');
});

test('a room too large to share a plan is not said to be waiting for one', async () => {
  const job = await startJob(await startApp());
  await job.add('Den', boxRoom(12, 10));
  // 14,000 sq ft is 438 sheets.
  await job.add('Warehouse', boxRoom(100, 100, { height: 10 }));
  await job.plan();
  expect([job.job().order.planned.size, job.job().plan.outside]).toEqual([1, []]);
});

test("a room from release 1 is not planned on its own while the job's plan orders it", async () => {
  const job = await startJob(await startApp());
  await job.add('Den', boxRoom(`12' 1/16"`, 10));
  expect(isQuickToRead(job.project())).toBe(false);
  await job.plan();
  expect(isQuickToRead(job.project())).toBe(true);
});

test("a room's plan is headed by the sheets stocked there, and not by those whose offcuts it takes", async () => {
  const job = await startJob(await startApp());
  for (const [length, width] of [
    [13, 11],
    [10, 9],
    [14, 5],
    [3, 2],
  ])
    await job.add('Room', boxRoom(length, width));
  await job.plan();
  const headings = [...job.plans()].map(([id, { plan, roomId }]) => {
    const cutFrom = plan.sheets.filter(({ pieces }) =>
      pieces.some(({ surface }) => surface.roomId === roomId),
    );
    const heading = sheetsText(cutFrom, roomId);
    expect(parseInt(heading) || 0).toBe(add([...(job.job().stocked.get(id)?.sheets.values() ?? [])]));
    return heading;
  });
  expect(headings).toContainEqual(expect.stringMatching(/ sheets and offcuts$/));
});
