import { openJob, openPlan, placeOf, sheetsCut, stockedIn } from './testing/hanging';
import { startPhone } from './testing/phone';

const BEDROOM = { length: "12'", width: "10'" };
const DOOR = [{ kind: 'door', width: '32"', height: '80"', wall: '2', position: "2'" }];

/** The first piece of Wall 1 and of Wall 2 is ticked. */
async function tickedBedroom(form = BEDROOM) {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.key(form);
  await phone.calculate();
  const screen = await openPlan(phone);
  for (const wall of [0, 1]) await screen.toggle(screen.piece(wall));
  return { phone, hung: screen.ticked().map(placeOf) };
}

const shownTicks = async (phone) => (await openPlan(phone)).ticked().map(placeOf);

async function edit(phone, changes) {
  phone.key(changes);
  await phone.calculate();
}

describe.each([
  ['unsaved', () => null],
  ['saved', (phone) => phone.save()],
])('the ticks of a room that is %s', (_, save) => {
  it.each([
    ['a restart', (phone) => phone.restart()],
    ['another finish level', (phone) => edit(phone, { finish: '5' })],
    ['another sheet size', (phone) => phone.choose({ sheet: '4x12' })],
    ['mixed lengths, and one more of them', (phone) => edit(phone, { sheet: 'mixed', stock: '8,10,12,14' })],
    ['Clear and its Undo', (phone) => (phone.clear(), phone.undo())],
    [
      'the next room of the same size, and its own row in Recent',
      async (phone) => {
        await phone.openLink('drywall', BEDROOM);
        await phone.calculate();
        expect(await shownTicks(phone)).toEqual([]);
        await phone.tapRecent(1);
      },
    ],
    [
      'a next room keyed over it by mistake',
      async (phone) => {
        await edit(phone, { width: "11'" });
        expect(await shownTicks(phone)).toEqual([]);
        await phone.notice().action.run();
        await edit(phone, { finish: '3' });
        await phone.tapRecent(2);
      },
    ],
  ])('outlast %s', async (_, step) => {
    const { phone, hung } = await tickedBedroom();
    await save(phone);
    await step(phone);
    expect(hung).toHaveLength(2);
    expect(await shownTicks(phone)).toEqual(hung);
  });

  it('go only from the wall that gets a door, and that is said', async () => {
    const { phone, hung } = await tickedBedroom();
    await save(phone);
    await edit(phone, { openings: DOOR });
    const screen = await openPlan(phone);
    expect(screen.ticked().map(placeOf)).toEqual(hung.slice(0, 1));
    expect(screen.lost()).toBe('1 check mark no longer counts: Wall 2 changed after being hung.');
    await edit(phone, { openings: [] });
    expect(await shownTicks(phone)).toEqual(hung);
  });

  it.each([
    ['Save and next', (phone) => phone.save({ then: 'next' }).then(() => edit(phone, BEDROOM))],
    ['a preset', (phone) => (phone.preset('Bedroom'), edit(phone, BEDROOM))],
    ['a room of the same length keyed over it', (phone) => edit(phone, { width: "14'" })],
  ])('are not on the room after %s', async (_, startNext) => {
    const { phone } = await tickedBedroom();
    await save(phone);
    await startNext(phone);
    expect(await shownTicks(phone)).toEqual([]);
  });
});

it('leaves the ticks with the first of two rooms saved from one result', async () => {
  const { phone, hung } = await tickedBedroom();
  const first = await phone.save({ label: 'Bedroom 1' });
  await phone.save({ label: 'Bedroom 2' });
  expect(await shownTicks(phone)).toEqual([]);
  await phone.openSaved(first);
  expect(await shownTicks(phone)).toEqual(hung);
});

it('offers Update for a ticked room that was edited after saving', async () => {
  const { phone } = await tickedBedroom();
  const id = await phone.save();
  await edit(phone, { doors: '1' });
  expect(await phone.save()).toBe(id);
});

it('orders what was hung in 8s and plans the rest in 10s, with one count on the screen and in the job', async () => {
  const { phone } = await tickedBedroom({ length: "8'", width: "8'" });
  const id = await phone.save();
  const { projectId } = phone.saved(id);
  await phone.app().planWholeJob(projectId, '10');
  // Two walls are up in four 8s. Each of the other four courses takes a 10, and the offcuts are too short.
  const order = { 'board:regular:4x8': 4, 'board:regular:4x10': 4 };
  expect(stockedIn(await openJob(phone, projectId), id)).toEqual(order);
  expect([sheetsCut((await openPlan(phone)).plan), phone.gold()]).toEqual([order, '8 sheets']);

  await phone.tapRecent(0);
  expect([phone.gold(), phone.savedAs().id]).toEqual(['8 sheets', id]);

  await phone.app().operations.copyCalculation(id, { projectId });
  const job = await openJob(phone, projectId);
  expect(stockedIn(job, job.project.calculations[1].id)).toEqual({ 'board:regular:4x10': 8 });
});

it('does not order a room twice when it was hung in mixed lengths and goes back to its own size', async () => {
  const { phone } = await tickedBedroom({ length: "12'", width: "12'", sheet: 'mixed' });
  await phone.choose({ sheet: '4x8' });
  // Two walls are up in four 12s, and the other 192 sq ft take six 8s.
  expect(phone.gold()).toBe('10 sheets');
});

it("keeps a saved layout's stakes through a check, and says when one has moved", async () => {
  const phone = await startPhone();
  const sides = (...lengths) => lengths.map((length, at) => ({ length, turn: at === 2 ? 'right' : 'left' }));
  await phone.openLink('right-angle', { mode: 'outline', sides: sides('30', '10', '10', '10', '20', '20') });
  await phone.calculate();
  const app = phone.app();
  const marks = ['B@5760,0', 'C@5760,1920'].map((id) => ({ id }));
  await app.changeTicks(phone.worksheet().owner(), () => ({ layouts: [], marks }));
  const id = await phone.save();
  await edit(phone, { tolerance: '1/8"' });
  const lost = () =>
    phone.worksheet().calculator.lostTicks(phone.shown(), app.ticksOf(phone.worksheet().owner()));
  expect([phone.worksheet().owner(), app.library.ticks(id).marks, lost()]).toEqual([id, marks, null]);
  await edit(phone, { sides: sides('30', '12', '10', '8', '20', '20') });
  expect(lost().marks).toEqual(['C@5760,1920']);
});
