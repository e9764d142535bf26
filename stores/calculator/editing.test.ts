import released from '@/fixtures/drafts-v1.json';

import { startPhone } from './testing/phone';

const DEN = { length: "12'", width: "10'" };
const TWELVE_WALLS = {
  mode: 'walls',
  walls: Array.from({ length: 12 }, (_, at) => ({ length: `${at + 4}'` })),
};
const labels = (phone) =>
  phone
    .allSaved()
    .map(({ label }) => label)
    .sort();

async function saveOne(phone, type, form, options) {
  await phone.openTile(type);
  phone.key(form);
  phone.calculate();
  return phone.save(options);
}

async function withDen() {
  const phone = await startPhone();
  const den = await saveOne(phone, 'drywall', DEN, { label: 'Den', newProject: 'Smith' });
  return { phone, den, smith: phone.projectNamed('Smith').id };
}

it('keeps twelve keyed walls through opening a saved room, adding to a project and a restart', async () => {
  const { phone, den, smith } = await withDen();
  phone.key(TWELVE_WALLS);
  await phone.openSaved(den);
  expect(phone.form()).toMatchObject({ mode: 'room', ...DEN });
  phone.key({ length: "30'" });
  await phone.addTo(smith, 'drywall');
  await phone.restart();
  expect(phone.form()).toMatchObject(TWELVE_WALLS);
});

it("starts another project's slab from Settings, not from a slab that was viewed or saved", async () => {
  const phone = await startPhone();
  const old = await saveOne(
    phone,
    'concrete',
    { length: '10', width: '10', thickness: '4', waste: '5' },
    { newProject: 'Old' },
  );
  await saveOne(phone, 'stairs', { rise: '100' }, { newProject: 'New' });
  await phone.changeSettings({ wastePct: 15, wasteChosen: true, bagLb: 60 });
  await phone.openSaved(old);
  await phone.addTo(phone.projectNamed('New').id, 'concrete');
  phone.key({ length: '20', width: '20', thickness: '4' });
  phone.calculate();
  // 133.3 ft³ and 15% is 153.3 ft³: 5.68 yd³, or 340.7 bags of 0.45 ft³.
  expect(phone.gold()).toBe('5.68 yd³');
  expect(phone.shown().results.sentence).toContain('341 bags of 60 lb');
});

it.each([undefined, 'next'])(
  "carries a paint's name within its project and never to another (then: %s)",
  async (then) => {
    const { phone, smith } = await withDen();
    await saveOne(phone, 'paint', { ...DEN, product: 'Jones blue' }, { newProject: 'Jones', then });
    await phone.addTo(phone.projectNamed('Jones').id, 'paint');
    expect(phone.form()).toMatchObject({ product: 'Jones blue', length: '' });
    await phone.addTo(smith, 'paint');
    expect(phone.form().product).toBe('');
  },
);

it("starts a room that is added to a project with the height and ceiling of that project's last", async () => {
  const { phone, smith } = await withDen();
  await saveOne(phone, 'drywall', { ...DEN, height: "9'", ceiling: 'yes' }, { newProject: 'Jones' });
  await phone.addTo(smith, 'drywall');
  expect(phone.form()).toMatchObject({ height: "8'", ceiling: 'no' });
  await phone.addTo(phone.projectNamed('Jones').id, 'drywall');
  phone.key(DEN);
  phone.calculate();
  // 396 sq ft of wall and 120 of ceiling, with 10%, is 17.7 sheets.
  expect(phone.gold()).toBe('18 sheets');
});

it('saves a room with another label as new, even straight after an update', async () => {
  const { phone, den } = await withDen();
  await phone.openSaved(den);
  phone.key({ length: '20' });
  phone.calculate();
  expect(await phone.save()).toBe(den);
  phone.key({ length: '22', width: '22' });
  phone.calculate();
  await phone.save({ label: 'Garage' });
  expect(labels(phone)).toEqual(['Den', 'Garage']);
  // 60' × 8' is 480 sq ft, and with 10% 16.5 sheets.
  expect(phone.saved(den).calculation.primaryQty).toBe(17);
  await phone.openSaved(den);
  expect(phone.savedAs().id).toBe(den);
});

it('renames a room when Update is chosen for it', async () => {
  const { phone, den } = await withDen();
  await phone.openSaved(den);
  await phone.save({ label: 'Study', pick: 'update' });
  expect(labels(phone)).toEqual(['Study']);
});

it('updates a reopened room after a restart, and Undo returns the change as unsaved', async () => {
  const { phone, den } = await withDen();
  await phone.openSaved(den);
  phone.key({ length: "20'" });
  await phone.restart();
  phone.calculate();
  expect(await phone.save()).toBe(den);
  expect(phone.allSaved().map(({ calculation }) => calculation.primaryQty)).toEqual([17]);
  await phone.undo();
  expect(phone.saved(den).calculation.primaryQty).toBe(13);
  expect(phone.form().length).toBe("20'");
});

it('says that a result is saved, and saves a twin only when asked', async () => {
  const { phone, den } = await withDen();
  expect(await phone.save()).toBe(den);
  expect(phone.notice().message).toBe('Already saved as Den in Smith');
  phone.clear();
  phone.restore((await phone.recent())[0]);
  expect(await phone.save()).toBe(den);
  await phone.save({ pick: 'new' });
  expect(phone.allSaved()).toHaveLength(2);
});

it('offers an active project once the last one is archived', async () => {
  const { phone, smith } = await withDen();
  await saveOne(phone, 'drywall', { length: '9' }, { newProject: 'Done' });
  await phone.archive(phone.projectNamed('Done').id);
  expect(phone.saved(await saveOne(phone, 'drywall', { length: '7' })).projectId).toBe(smith);
});

it('stops saying "Saved as" when a setting changes the figures but not the gold number', async () => {
  const phone = await startPhone();
  const wall = await saveOne(phone, 'masonry', { mode: 'brick', length: '20', height: '8' });
  await phone.changeSettings({ bricksPerMortarBag: 50 });
  await phone.openSaved(wall);
  expect(phone.savedAs().id).toBe(wall);
  phone.worksheet().show(phone.worksheet().today());
  expect(phone.savedAs()).toBeNull();
});

it.each([
  ['another size', (phone) => phone.choose({ sheet: '4x12' })],
  ['a preset', (phone) => phone.preset('Closet')],
  ['a new measurement', (phone) => phone.key({ length: '13' })],
  ['the next room', (phone) => phone.save({ then: 'next' })],
  [
    'another size in the saved room',
    async (phone) => (await phone.openSaved(await phone.save()), phone.choose({ sheet: '4x12' })),
  ],
])('drops the sheets added for a plan at %s', async (_, change) => {
  const phone = await startPhone();
  await phone.openLink('drywall', DEN);
  phone.calculate();
  phone.choose({ planSheets: '6' });
  expect(phone.gold()).toBe('19 sheets');
  await change(phone);
  expect(phone.form().planSheets).toBe('0');
});

it('gives a fresh bedroom after a garage, keeping only what holds for the house', async () => {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.preset('Garage');
  phone.key({
    height: "9'",
    sheet: '4x12',
    ceilingBoard: 'typeX',
    layers: '2',
    openings: [{ kind: 'garage', width: "16'", height: "7'" }],
  });
  phone.preset('Bedroom');
  expect(phone.form()).toMatchObject({
    height: "9'",
    sheet: '4x12',
    ceilingBoard: 'same',
    layers: '1',
    use: 'living',
    openings: [],
  });
  await phone.undo();
  expect(phone.form()).toMatchObject({
    use: 'garage',
    ceilingBoard: 'typeX',
    openings: [{ kind: 'garage' }],
  });
});

it("starts the next room at the room's height, not at a knee wall's", async () => {
  const phone = await startPhone();
  const walls = ["3'", "9'", "9'"].map((height) => ({ length: '10', height }));
  await saveOne(phone, 'drywall', { mode: 'walls', walls }, { then: 'next' });
  expect(phone.form()).toMatchObject({ height: "9'", walls: [] });
});

it("keeps a bath's board out of the next room", async () => {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.preset('Bath');
  expect(phone.form().board).toBe('moisture');
  phone.calculate();
  await phone.save({ then: 'next' });
  expect(phone.form().board).toBe('regular');
});

it('saves what the plan takes beside the order, and still says that the result is saved', async () => {
  const phone = await startPhone();
  // Four whole sheets hung solid, where 128 less 42 sq ft orders three.
  const id = await saveOne(phone, 'drywall', {
    mode: 'walls',
    walls: [{ length: '8' }, { length: '8' }],
    doors: '2',
  });
  expect(phone.saved(id).calculation).toMatchObject({ primaryQty: 3 });
  expect(phone.saved(id).calculation.results.materials[0].planned).toBe(4);
  expect(phone.savedAs().id).toBe(id);
});

it('keeps the chosen sheet size in Recent', async () => {
  const phone = await startPhone();
  await phone.openLink('drywall', DEN);
  phone.calculate();
  phone.choose({ sheet: '4x12' });
  expect((await phone.recent()).map(({ inputs }) => inputs.sheet)).toEqual(['4x12']);
});

it('keeps replaced typing within reach after its Undo has gone', async () => {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.key(TWELVE_WALLS);
  await phone.openLink('drywall', DEN);
  phone.preset('Bath');
  phone.clear();
  await phone.restart();
  phone.bringBack(phone.putAside()[0]);
  expect(phone.form()).toMatchObject(TWELVE_WALLS);
  expect(phone.putAside()).toEqual([]);
});

it('keeps the Undo of a Clear that is pressed again', async () => {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.key(DEN);
  phone.clear();
  phone.clear();
  await phone.undo();
  expect(phone.form()).toMatchObject(DEN);
});

it('saves the changes to a deleted room as new', async () => {
  const { phone, den } = await withDen();
  await phone.openSaved(den);
  phone.key({ length: '20' });
  await phone.deleteSaved(den);
  phone.calculate();
  await phone.save({ label: 'Den' });
  expect(phone.allSaved().map(({ calculation }) => calculation.primaryQty)).toEqual([17]);
});

it('opens the drafts, Recent and records that release 1 stored', async () => {
  const phone = await startPhone(released);
  await phone.openTile('drywall');
  expect(phone.form()).toMatchObject({
    mode: 'walls',
    tapeRate: '400',
    height: "9'",
    walls: [{ length: "14'", height: '' }, { length: "11'" }],
  });
  expect((await phone.recent()).map(({ primaryQty }) => primaryQty)).toEqual([8, 13]);
  await phone.openTile('right-angle');
  expect(phone.savedAs().label).toBe('Slab');
  for (const { id } of phone.allSaved()) {
    await phone.openSaved(id);
    expect(phone.savedAs().id).toBe(id);
  }
});
