import { startPhone } from './testing/phone';

const { choicesOn, departureText, floorEdit } = jest.requireActual('@/lib/projects/floor-choices');

const UPSTAIRS = { ceilingBoard: 'typeX', ceilingFraming: '24' };
const ROOM = { length: "12'", width: "10'", ceiling: 'yes' };

let phone, id;
const project = () => phone.app().library.project(id);
const setFloor = (floor, changes) =>
  phone.app().operations.editRooms([], floorEdit(project(), [floor], 'drywall', changes));
const boardOf = (savedId) => {
  const { board, ceilingBoard, ceilingFraming, finish } = phone.saved(savedId).calculation.inputs;
  return [board, ceilingBoard, ceilingFraming, finish].join(' ');
};

async function saveRoom(fields, sheet) {
  phone.key(fields);
  await phone.calculate();
  return phone.save(sheet);
}

beforeEach(async () => {
  phone = await startPhone();
  id = await phone.app().operations.createProject({ name: 'Smith' });
  await phone.addTo(id, 'drywall');
});

test("a level 0 store and a garage's lid reach no later room, by Save and next, Add or a preset", async () => {
  const own = { ...ROOM, finish: '0', ceilingBoard: 'typeX' };
  const store = await saveRoom(own, { then: 'next' });
  expect(departureText(project(), phone.saved(store))).toMatch(/5\/8" Type X lid, level.0$/);
  expect(boardOf(await saveRoom(ROOM))).toBe('regular same same 4');

  await saveRoom(own, { pick: 'new' });
  await phone.addTo(id, 'drywall');
  expect(boardOf(await saveRoom(ROOM))).toBe('regular same same 4');

  await saveRoom(own, { pick: 'new' });
  phone.preset('Bedroom');
  expect(boardOf(await saveRoom({}))).toBe('regular same same 4');
});

test("Save and next says what the next room won't have, and one tap keeps it for the floor", async () => {
  await saveRoom({ ...ROOM, ceilingBoard: 'typeX' }, { then: 'next' });
  expect(phone.notice().message).toMatch(/The next won't have its 5\/8" Type X lid$/);
  phone.key({ length: "9'" });
  await phone.notice().action.run();
  expect(phone.form()).toMatchObject({ length: "9'", ceilingBoard: 'typeX' });
  await saveRoom(ROOM, { then: 'next' });
  expect([phone.notice().action.label, phone.form().ceilingBoard]).toEqual(['Open', 'typeX']);
});

test('a choice made before a preset is for that room', async () => {
  phone.key({ board: 'lightweight' });
  phone.preset('Bath');
  expect(phone.form().board).toBe('moisture');
  phone.clear();
  phone.key({ board: 'lightweight' });
  phone.preset('Closet');
  expect(phone.form().board).toBe('lightweight');
});

test('a room saved to a floor takes its board, keeps its own level, and the screen shows what was saved', async () => {
  await setFloor('2nd floor', UPSTAIRS);
  const den = await saveRoom({ ...ROOM, finish: '5' }, { floor: '2ND FLOOR' });
  expect(boardOf(den)).toBe('regular typeX 24 5');
  // 352 sq ft of wall and 120 of lid, each with 10% and in 32s.
  expect(phone.gold()).toBe(`${13 + 5} sheets`);
  expect(phone.savedAs().id).toBe(den);
  expect(phone.notice().message).toMatch(/: 18 sheets in 2ND FLOOR's board/);
  expect((await phone.recent()).map(({ primaryQty }) => primaryQty)).toEqual([18]);

  phone.preset('Bath');
  expect(phone.form()).toMatchObject({ board: 'moisture', ...UPSTAIRS, finish: '4' });
  await phone.restart();
  expect(boardOf(await saveRoom({}, { floor: '1st floor' }))).toBe('moisture same same 4');
});

test('the save sheet can keep a room as calculated, drop its own choices, or give them to the floor', async () => {
  await setFloor('2nd floor', UPSTAIRS);
  const saveAs = (way) => (
    phone.clear(),
    saveRoom({ ...ROOM, finish: '5' }, { floor: '2nd floor', way, then: 'next' })
  );
  const kept = await saveAs('keep');
  expect(boardOf(kept)).toBe('regular same same 5');
  expect(boardOf(await saveAs('take'))).toBe('regular typeX 24 4');
  expect(boardOf(await saveAs('share'))).toBe('regular typeX 24 5');
  expect(phone.form()).toMatchObject({ ...UPSTAIRS, finish: '5' });
  expect(boardOf(kept)).toBe('regular same same 5');

  await phone.app().matchFloor(kept);
  expect(boardOf(kept)).toBe('regular typeX 24 5');
  await phone.undo();
  expect(boardOf(kept)).toBe('regular same same 5');
});

test("a room that can't take its floor's board is not saved, and keeps its inputs", async () => {
  await setFloor('', { board: 'quarter' });
  await expect(saveRoom({ ...ROOM, sheet: '4x16' })).rejects.toThrow(/doesn't come in 4×16/);
  expect([project().calculations, phone.form().board]).toEqual([[], 'regular']);
});

test('one Undo takes back the rooms and the floor, but not a choice that was made since', async () => {
  const den = await saveRoom(ROOM, { floor: '2nd floor' });
  const { workOutRevision, applyRevision } = phone.app();
  const revision = await workOutRevision(id, new Set([den]), UPSTAIRS, () => true);
  await applyRevision(revision, floorEdit(project(), ['2nd floor'], 'drywall', UPSTAIRS));
  expect(boardOf(den)).toBe('regular typeX 24 4');
  await setFloor('2nd floor', { ceilingFraming: '16' });
  await phone.undo();
  expect(boardOf(den)).toBe('regular same same 4');
  expect(choicesOn(project(), '2nd floor', 'drywall')).toEqual({ ceilingFraming: '16' });
});
