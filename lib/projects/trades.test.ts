import { goldQuantity } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { outline } from '@/lib/calculators/right-angle/testing/site';
import { fillForm } from '@/lib/forms/form';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate, shownText } from '@/testing/calculate';

import { workOf } from './agreement/room-work';
import { scopeRows } from './agreement/scope';
import { boxRoom, jobOn, startJob } from './testing/houses';
import { startApp } from './testing/jobs';
import { asSource, tradesFrom, tradesOf, withSource } from './trades';

/** An L of `long` × 16' with a 10' × 10' wing, and a vault rising 6' over the 16'. */
const lRoom = (long, more = {}) =>
  calculate('drywall', {
    mode: 'walls',
    ceilingShape: 'outline',
    doors: 1,
    ...Object.fromEntries(
      [long, 16, long - 10, 10, 10, 26].flatMap((length, at) => [
        [`walls.${at}.length`, length],
        [`walls.${at}.turn`, at === 2 ? 'right' : 'left'],
      ]),
    ),
    'vaults.0.wall': 2,
    'vaults.0.rise': 6,
    'vaults.0.length': 10,
    'walls.1.shape': 'gable',
    'walls.1.rise': 6,
    'walls.4.board': 'none',
    ...more,
  });

const lHouse = (long) =>
  calculate('right-angle', outline(`${long} left 20 left ${long - 20} right 10 left 20 left 30 left`));

async function start(label, calculation) {
  const app = await startApp();
  const job = await startJob(app);
  const { id } = await job.add(label, calculation);
  /** As on screen: opened from the room, then each choice keyed in turn. */
  async function add(type, ...edits) {
    const calculator = findCalculator(type).load();
    let form = fillForm(
      calculator.fields,
      withSource(calculator, {}, asSource(job.room(label)), INSTALLED_SETTINGS),
      INSTALLED_SETTINGS,
    );
    for (const changes of edits)
      form = { ...form, ...changes, ...calculator.follow(form, { ...form, ...changes }) };
    const saved = await job.add(label, calculator.run(type, form, INSTALLED_SETTINGS));
    return () => app.library.calculation(saved.id);
  }
  async function change(next) {
    await app.editCalculation(id, { calculation: next });
    await job.bringUpToDate();
  }
  return { app, job, id, add, change };
}

const amounts = ({ calculation }) =>
  calculation.results.materials.map(({ amount }) => amount.split('/').reduce((a, b) => a / b) * 1);

test("an L-shaped, vaulted room's paint, floor and studs follow a changed wall", async () => {
  const { add, change } = await start('Den', lRoom(24));
  const paint = await add('paint', { primer: '1', ceilingProduct: 'Flat white' });
  const floor = await add('flooring', { mode: 'box' }, { boxArea: '20' });
  const studs = await add('studs', { oldWalls: '0,5' });
  for (const long of [24, 30]) {
    await change(lRoom(long));
    const [around, area] = [2 * (long + 26), long * 16 + 100];
    // The gable and the vault's open end are 48 sq ft each, and its two slopes of 10' × 10' stand over 160 of floor.
    const [walls, ceiling] = [around * 8 + 96 - 21, area - 160 + 200];
    [(walls * 2) / 350, (ceiling * 2) / 350, (walls + ceiling) / 350].forEach((gallons, at) =>
      expect(amounts(paint())[at]).toBeCloseTo(gallons, 9),
    );
    expect(floor().calculation.primaryQty).toBe(Math.ceil((area * 11) / 200));
    expect(shownText(floor().calculation)).toContain(`Baseboard: ${around - 3}'`);
    // Four walls in a row have three corners.
    const framed = Math.ceil(((long + 26) * 12) / 16) + 1 + 2 * 3 + 4;
    expect(studs().calculation.primaryQty).toBe(Math.ceil((framed * 11) / 10));
  }
});

test("an L-shaped house's footing, wall, slab, piers and block follow a changed side, and no corner counts twice", async () => {
  const { job, add, change } = await start('House', lHouse(40));
  const footing = await add('concrete', { mode: 'footing' }, { width: '2' }, { depth: '12' });
  const centered = await add(
    'concrete',
    { mode: 'footing' },
    { width: '2' },
    { depth: '12' },
    { projection: '8' },
  );
  const wall = await add('concrete', { mode: 'wall' }, { height: '8' }, { thickness: '8' });
  const slab = await add('concrete', { thickness: '4' });
  const piers = await add('concrete', { mode: 'column' }, { diameter: '12' }, { height: '4' });
  const block = await add('masonry', { height: '4' }, { waste: '0' });
  for (const long of [40, 46]) {
    await change(lHouse(long));
    /** The L's area with every side moved in by this many feet. */
    const inside = (by) => (long - 2 * by) * (20 - 2 * by) + (20 - 2 * by) * 10;
    const cubicFeet = [
      inside(0) - inside(2),
      inside(-2 / 3) - inside(4 / 3),
      (inside(0) - inside(2 / 3)) * 8,
      inside(0) / 3,
      6 * Math.PI,
    ];
    [footing, centered, wall, slab, piers].forEach((pour, at) =>
      expect(amounts(pour())[0]).toBeCloseTo(cubicFeet[at] / 27, 9),
    );
    expect(amounts(block())[0]).toBeCloseTo(((inside(0) - inside(2 / 3)) / (2 / 3)) * 4 * 1.125, 9);
    expect(wall().calculation.warnings).toEqual([]);
  }
  const scope = scopeRows(job.project().calculations.flatMap((saved) => workOf(saved) ?? []));
  expect(scope).toMatchObject([
    { rooms: [['House', '']], work: expect.stringMatching(/footing.*wall.*slab.*6 piers.*block/) },
  ]);
});

test('a figure that was typed over stays, and the rest follow', async () => {
  const { add, change } = await start('Den', boxRoom(12, 10));
  const paint = await add('paint', { ceilingArea: '0' });
  await change(boxRoom(20, 10));
  expect(paint().calculation.inputs).toMatchObject({ wallArea: '480', ceilingArea: '0' });
});

test('a trade whose room no longer gives its size leaves the order until it does', async () => {
  const { job, add, change } = await start('Den', boxRoom(12, 10));
  await add('flooring', { mode: 'box' }, { boxArea: '20' });
  const boxes = () =>
    job
      .job()
      .order.lines.find(({ trade }) => trade === 'flooring')
      ?.quantity.valueOf();
  await change(calculate('drywall', { mode: 'perimeter', perimeter: 60 }));
  expect(boxes()).toBeUndefined();
  await change(boxRoom(20, 10));
  expect(boxes()).toBe(11);
});

test('a room can start in paint or flooring, with no drywall in its order', async () => {
  const { job, add, change } = await start(
    'Hall',
    calculate('flooring', { mode: 'box', length: 14, width: 12, boxArea: 20 }),
  );
  expect(
    tradesFrom(job.room('Hall'))
      .map(({ type }) => type)
      .sort(),
  ).toEqual(['paint', 'studs']);
  const paint = await add('paint', { height: "9'" }, { doors: '1' });
  await change(calculate('flooring', { mode: 'box', length: 16, width: 12, boxArea: 20 }));
  // (56 × 9 − 21 + 192) × 2 ÷ 350 is 3.86.
  expect([goldQuantity(paint().calculation), job.job().board.sheets]).toEqual(['4 gallons', 0]);
});

test("a trade takes its room's name and floor, and a copy's trades follow the copy", async () => {
  const { app, job, id, add, change } = await start('Den', boxRoom(12, 10));
  const paint = await add('paint');
  await app.editCalculation(id, { label: 'Study', floor: 'Attic' });
  await app.copyCalculation(id, { projectId: job.id }, [paint().id]);
  const twin = jobOn(app, await app.duplicateProject(job.id));
  await change(boxRoom(20, 10));
  await twin.bringUpToDate();
  const wallsOf = (of, label) =>
    tradesOf(of.project(), of.room(label).id).map(({ calculation }) => calculation.inputs.wallArea);
  expect(paint()).toMatchObject({ label: 'Study', floor: 'Attic' });
  expect([wallsOf(job, 'Study'), wallsOf(job, 'Study copy'), wallsOf(twin, 'Study')]).toEqual([
    ['480'],
    ['352'],
    ['352'],
  ]);
});

test("a room's walls and ceiling come to their true total, though each is in thirds of a foot", async () => {
  // 73' 8" around at 8' is 589 1/3 sq ft, and the ceiling is 330 2/3.
  const { add } = await start(
    'Living',
    calculate('drywall', { length: `21' 4"`, width: `15' 6"`, height: 8 }),
  );
  const { wallArea, ceilingArea } = (await add('paint'))().calculation.inputs;
  expect(Number(wallArea) + Number(ceilingArea)).toBeCloseTo(920, 6);
});
