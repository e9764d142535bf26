import released from '@/fixtures/rooms-v1.json';
import { changeRoom } from '@/lib/calculators/drywall/change-room';

import { differencesOf, reviseRooms, whyNoPrice } from './revision';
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
  const revise = (labels, changes) =>
    reviseRooms(
      job.project(),
      new Set(labels.map((label) => job.room(label).id)),
      (calculation, ticks) => changeRoom(calculation, changes, ticks),
      job.ticksOf,
    );
  return { app, job, revise };
}

test('the difference is known before anything is stored, and one Undo takes it all back', async () => {
  const { app, job, revise } = await start();
  await app.setPrice(job.id, 'board:regular:4x8', 1500);
  await app.setRate(job.id, 'hanging', 500);
  await app.setRate(job.id, 'high work', 100);
  await app.setCharged(job.id, job.job().bid.gaps, false);
  const revision = await revise(['Den', 'Hall'], { height: "12'" });
  // 14 sheets at $15, their 448 sq ft at $0.50, and 42 sheets of high work at $0.10 a sq ft.
  expect(differencesOf(revision).map(Object.values)).toEqual([
    ['Sheets', '+14', '36', '50'],
    ['Board sq ft', '+448', '1,152', '1,600'],
    ['Price', '+$568.40', '$1,116.00', '$1,684.40'],
  ]);
  const unpriced = await revise(['Den'], { board: 'typeX' });
  expect([differencesOf(unpriced).length, whyNoPrice(unpriced)]).toEqual([
    2,
    expect.stringContaining('no price'),
  ]);
  expect(job.job().board.sheets).toBe(36);
  await app.editRooms(revision.edits);
  expect(job.job().bid.price).toBe(168440);
  await app.undoRoomEdits(revision.edits);
  expect(job.job().bid.price).toBe(111600);
});

test('Undo leaves a room that was measured again since', async () => {
  const { app, job, revise } = await start();
  const { edits } = await revise(['Den', 'Hall'], { height: "12'" });
  await app.editRooms(edits);
  await app.editCalculation(job.room('Den').id, { calculation: boxRoom(8, 8, WALLS_ONLY) });
  await app.undoRoomEdits(edits);
  expect(job.job().board.sheets).toBe(8 + 16 + 8);
});

test('a room that the change would make impossible is named, with the cause', async () => {
  const { job, revise } = await start();
  await job.add('Porch', boxRoom(8, 8, { doors: 9 }));
  const { refused } = await revise(['Den', 'Porch'], { height: "4'" });
  expect(refused.map(({ saved, message }) => [saved.label, message])).toEqual([
    ['Porch', 'Openings exceed wall area'],
  ]);
});

test('in a planned job, a change orders more for the changed rooms and moves no other', async () => {
  const { app, job, revise } = await start();
  await job.plan({ stock: '8,16' });
  // Each course of the three rooms is 2 + 4 sheets of 16' and 2 + 4 of 8'. Each length has one spare.
  expect(job.ordered()).toEqual({ 'board:regular:4x16': 13, 'board:regular:4x8': 13 });
  await app.editRooms((await revise(['Den', 'Hall'], { finish: '5' })).edits);
  await app.editRooms((await revise(['Den'], { height: "12'" })).edits);
  expect(job.ordered()).toEqual({ 'board:regular:4x16': 15, 'board:regular:4x8': 15 });
});

test('a room that is given its own sheets in a planned job keeps them, until it is put back in mixed lengths', async () => {
  const { app, job, revise } = await start();
  await job.plan({ stock: '16' });
  await app.editRooms((await revise(['Hall'], { sheet: '4x8' })).edits);
  await job.plan({ stock: '12' });
  expect(job.project().calculations.map(({ calculation }) => calculation.inputs.sheet)).toEqual([
    'mixed',
    '4x8',
    'mixed',
  ]);
  await app.editRooms((await revise(['Hall'], { sheet: 'mixed', stock: '12' })).edits);
  await job.plan({ stock: '16' });
  expect(Object.keys(job.ordered())).toEqual(['board:regular:4x16']);
});

test('a room from release 1 is not changed to what it already has', async () => {
  for (const { calculation } of released) expect(await changeRoom(calculation, { finish: '4' })).toBeNull();
});

test('a height keyed in the wrong unit is warned of', async () => {
  const { revise } = await start();
  expect((await revise(['Den'], { height: "9'" })).warned).toEqual([]);
  expect((await revise(['Den'], { height: "108'" })).warned[0].message).toMatch(/108"/);
});
