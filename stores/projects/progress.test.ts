import { openJob, openPlan, stockedIn } from '@/stores/calculator/testing/hanging';
import { startPhone } from '@/stores/calculator/testing/phone';

const { progressOf, progressText } = jest.requireActual('@/lib/projects/job/floor-progress');

let phone, id, cube, store, tally;
const mark = (room, stage, done = true) => phone.app().setStage(phone.saved(room), stage, done);
const shown = (stage) =>
  progressText(progressOf(phone.app().library.project(id).calculations, stage, phone.app().ticksOf));

async function add(form) {
  await phone.openLink('drywall', form);
  await phone.calculate();
  return phone.save();
}

// An 8' cube with no floor is ten 4×8 sheets, or 320 sq ft.
const CUBE = { length: "8'", width: "8'", ceiling: 'yes', waste: '0' };

beforeEach(async () => {
  phone = await startPhone();
  cube = await add(CUBE);
  store = await add({ ...CUBE, ceiling: 'no', finish: '0' });
  tally = await add({ mode: 'tally', tally: [{ board: 'regular', sheet: '4x12', count: '5' }] });
  id = phone.saved(cube).projectId;
});

test('hung and finished add up in square feet, with or without a plan, through Undo and a restart', async () => {
  await mark(store, 'hung');
  await mark(tally, 'finished');
  await phone.restart();
  expect([shown('hung'), shown('finished')]).toEqual([
    '496 of 816 sq ft, 2 of 3 rooms',
    '240 of 560 sq ft, 1 of 2 rooms',
  ]);
  await mark(tally, 'hung', false);
  expect(shown('finished')).toMatch(/^0 of/);
  await phone.undo();
  expect(shown('finished')).toMatch(/^240 of/);

  await phone.app().operations.copyCalculation(tally, { projectId: id });
  expect(shown('hung')).toBe('496 of 1,056 sq ft, 2 of 4 rooms');
  id = await phone.app().operations.duplicateProject(id);
  expect(shown('hung')).toMatch(/^0 of/);
});

test('the last tick hangs the room, and taking that back clears the ticks until Undo', async () => {
  await phone.openSaved(cube);
  const { plan, toggle, ticked } = await openPlan(phone);
  for (const piece of plan.surfacePlans.flatMap(({ pieces }) => pieces)) {
    expect(shown('hung')).toMatch(/^0 of/);
    await toggle(piece);
  }
  expect(shown('hung')).toMatch(/^320 of/);
  await mark(cube, 'hung', false);
  expect([shown('hung')[0], ticked().length]).toEqual(['0', 0]);
  await phone.undo();
  expect([shown('hung').slice(0, 3), ticked().length]).toEqual(['320', 10]);
});

test("a hung room keeps its board as the job's lengths come and go", async () => {
  await mark(cube, 'hung');
  await phone.app().setLengths(id, '16');
  const job = await openJob(phone, id);
  expect([stockedIn(job, cube), stockedIn(job, store)]).toEqual([
    { 'board:regular:4x8': 10 },
    { 'board:regular:4x16': 4 },
  ]);
  await mark(store, 'hung');
  await phone.app().setLengths(id, '');
  expect(stockedIn(await openJob(phone, id), store)).toEqual({ 'board:regular:4x16': 4 });
});
