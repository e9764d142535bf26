import released from '@/fixtures/rooms-v1.json';
import { runToEnd } from '@/lib/steps';
import { calculate } from '@/testing/calculate';

import { houseForm, lastMeasured, quickRoomForm } from './quick-room';
import { changeOrderText, reviseRooms } from './revision';
import { boxRoom, startJob } from '../testing/houses';
import { startApp } from '../testing/jobs';

const WALLS_ONLY = { ceiling: 'no', waste: 0 };

async function start() {
  const app = await startApp();
  const job = await startJob(app);
  // 48' and 64' of wall: 12 and 16 whole sheets at 8', 18 and 24 at 12'.
  await job.add('Den', boxRoom(16, 8, WALLS_ONLY));
  await job.add('Hall', boxRoom(16, 16, WALLS_ONLY));
  await job.add('Garage', boxRoom(8, 8, WALLS_ONLY));
  const revise = (labels, changes, planAgain) =>
    runToEnd(
      reviseRooms(job.project(), new Set(labels.map((label) => job.room(label).id)), changes, planAgain),
    );
  return { app, job, revise };
}

test('the difference is known before anything is stored, and one Undo takes it all back', async () => {
  const { app, job, revise } = await start();
  await app.setPrice(job.id, 'board:regular:4x8', 1500);
  await app.setRate(job.id, 'hanging', 500);
  await app.setRate(job.id, 'high work', 100);
  const revision = revise(['Den', 'Hall'], { height: "12'" });
  // 14 sheets at $15, their 448 sq ft at $0.50, and 42 sheets of high work at $0.10 a sq ft.
  expect(changeOrderText(revision, ['Acme'])).toBe(
    [
      'Change order for Smith',
      "Walls 12' high\nIn 2 rooms: Den, Hall",
      'Sheets: +14, from 36 to 50\nBoard sq ft: +448, from 1,152 to 1,600\nPrice: +$568.40, from $1,116.00 to $1,684.40',
      'Acme',
    ].join('\n\n'),
  );
  expect(job.job().board.sheets).toBe(36);
  await app.editRooms(revision.edits);
  expect(job.job().bid.price).toBe(168440);
  await app.undoRoomEdits(revision.edits);
  expect(job.job().bid.price).toBe(111600);
});

test.each([false, true])(
  'a change says how far it has got, and never goes back (planned: %s)',
  async (planned) => {
    const { job } = await start();
    if (planned) await job.plan();
    const ids = new Set(job.project().calculations.map(({ id }) => id));
    const shares = [
      ...reviseRooms(job.project(), ids, { height: "12'" }, planned ? job.options() : undefined),
    ];
    expect(shares[0]).toBe(0);
    expect(shares.at(-1)).toBeCloseTo(1, 1);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(new Set(shares).size).toBeGreaterThan(ids.size);
  },
);

test('Undo leaves a room that was measured again since', async () => {
  const { app, job, revise } = await start();
  const { edits } = revise(['Den', 'Hall'], { height: "12'" });
  await app.editRooms(edits);
  await app.editCalculation(job.room('Den').id, { calculation: boxRoom(8, 8, WALLS_ONLY) });
  await app.undoRoomEdits(edits);
  expect(job.job().board.sheets).toBe(8 + 16 + 8);
});

test('a room that the change would make impossible is named, with the cause', async () => {
  const { job, revise } = await start();
  await job.add('Porch', boxRoom(8, 8, { doors: 9 }));
  const { refused } = revise(['Den', 'Porch'], { height: "4'" });
  expect(refused.map(({ saved, message }) => [saved.label, message])).toEqual([
    ['Porch', 'Openings exceed wall area'],
  ]);
});

test("a finish level leaves the job's plan whole, and a height is planned again around the other rooms", async () => {
  const { app, job, revise } = await start();
  await job.plan();
  const order = job.ordered();
  await app.editRooms(revise(['Den', 'Hall'], { finish: '5' }).edits);
  expect([job.ordered(), job.job().plan.outside]).toEqual([order, []]);

  const { pieces } = job.room('Garage').share;
  expect(revise(['Den'], { height: "9'" }).after.plan.outside).toHaveLength(1);
  await app.editRooms(revise(['Den'], { height: "9'" }, job.options({ stock: '12' })).edits);
  expect(job.job().plan.outside).toEqual([]);
  expect(JSON.parse(job.room('Garage').share.pieces).sizes).toEqual(JSON.parse(pieces).sizes);
});

test("the next room takes the house's choices from the last one, and its own from its preset", () => {
  const bath = calculate('drywall', {
    length: 8,
    width: 5,
    height: 9,
    sheet: '4x12',
    board: 'moisture',
    use: 'bath',
    doors: 1,
  });
  const kitchen = quickRoomForm('Kitchen', houseForm(bath));
  expect(kitchen).toMatchObject({ height: "9'", sheet: '4x12', ceiling: 'yes' });
  expect([kitchen.board, kitchen.doors]).toEqual([undefined, undefined]);
  expect(quickRoomForm('Bath', houseForm(null))).toMatchObject({ board: 'moisture', doors: '1', length: '' });
});

test("a room outside the job's plan, or on another floor, is left out of a change and its difference", async () => {
  const { app, job, revise } = await start();
  await job.add('Loft', boxRoom(13, 11), 'Attic');
  await job.plan();
  await job.add('Porch', boxRoom(13, 9));
  const { edits } = revise(['Den'], { height: "9'" }, job.options());
  expect(edits.map(({ saved }) => saved.label)).toEqual(['Den', 'Hall', 'Garage']);
  await app.editRooms(edits);
  expect(job.job().plan.outside.map(({ label }) => label)).toEqual(['Porch']);
});

test('a room from release 1 is not changed to what it already has, and a finish level leaves it in the plan', async () => {
  const job = await startJob(await startApp());
  for (const { calculation } of released) await job.add('Old', calculation);
  await job.plan();
  const rooms = job.project().calculations;
  const revise = (changes) =>
    runToEnd(reviseRooms(job.project(), new Set(rooms.map(({ id }) => id)), changes));
  expect(revise({ finish: '4' }).changed).toEqual(
    rooms.filter(({ calculation }) => (calculation.inputs.finish ?? '4') !== '4'),
  );

  const regular = rooms
    .filter(({ calculation }) => calculation.inputs.board === 'regular')
    .map(({ id }) => id);
  const { after } = revise({ finish: '5', board: 'regular' });
  expect(regular.length).toBeGreaterThan(0);
  expect(after.plan.outside.filter(({ id }) => regular.includes(id))).toEqual([]);
});

test('a height keyed in the wrong unit is warned of', async () => {
  const { revise } = await start();
  expect(revise(['Den'], { height: "9'" }).warned).toEqual([]);
  expect(revise(['Den'], { height: "108'" }).warned[0].message).toMatch(/108"/);
});

test('the next room follows the last one measured, and not a tally saved since', async () => {
  const { job } = await start();
  await job.add('Patches', calculate('drywall', { mode: 'tally', 'tally.0.count': 2 }));
  expect(lastMeasured(job.project()).label).toBe('Garage');
});
