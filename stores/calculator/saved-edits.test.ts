import { startPhone } from './testing/phone';

/** A 12' × 10' × 8' den, open, with its length changed to 20' and not yet saved. */
async function editingDen() {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.key({ length: "12'", width: "10'" });
  phone.calculate();
  const den = await phone.save({ label: 'Den' });
  await phone.openSaved(den);
  phone.key({ length: "20'" });
  phone.calculate();
  const feet = () =>
    ['length', 'height'].map((name) => phone.saved(den).calculation.inputs[name].totalInches / 12);
  return { phone, den, feet };
}

it.each([false, true])(
  'updates with both its own change and one that arrived (restart: %s)',
  async (restart) => {
    const { phone, den, feet } = await editingDen();
    if (restart) await phone.restart();
    await phone.receive(den, { height: "9'" });
    if (restart) await phone.restart();
    phone.calculate();
    await phone.save();
    expect(feet()).toEqual([20, 9]);
    // 60' × 9' is 540 sq ft, and with 10% 18.6 sheets.
    expect(phone.saved(den).calculation.primaryQty).toBe(19);
  },
);

it('does not save a result that was worked before the change arrived', async () => {
  const { phone, den } = await editingDen();
  await phone.receive(den, { height: "9'" });
  expect(await phone.save()).toBeNull();
});

it('follows a second arrival, and lets an arrived value be keyed back', async () => {
  const { phone, den } = await editingDen();
  await phone.receive(den, { height: "9'", doors: '1' });
  phone.key({ height: "8'" });
  await phone.receive(den, { doors: '2' });
  expect(phone.form()).toMatchObject({ length: "20'", height: "8'", doors: '2' });
  expect(phone.clashes()).toEqual([]);
});

it.each([
  ['mine', 20],
  ['theirs', 14],
])(
  'asks when both changed one field, through more keying and a restart, and takes %s',
  async (side, length) => {
    const { phone, den, feet } = await editingDen();
    await phone.receive(den, { length: "14'", height: "9'" });
    phone.key({ doors: '1' });
    await phone.restart();
    phone.calculate();
    expect(phone.clashes()).toEqual(['length']);
    await expect(phone.save()).rejects.toThrow('Den has changed');
    expect(feet()).toEqual([14, 9]);

    phone.settle(side);
    phone.calculate();
    await phone.save();
    expect(feet()).toEqual([length, 9]);
    expect(phone.saved(den).calculation.inputs.doors).toBe('1');
  },
);

it('shows the saved result once its values are taken, and Undo asks again', async () => {
  const { phone, den } = await editingDen();
  await phone.receive(den, { length: "14'" });
  phone.settle('theirs');
  expect(phone.savedAs().id).toBe(den);
  await phone.undo();
  expect([phone.form().length, phone.clashes()]).toEqual(["20'", ['length']]);
});

it('refuses an Update that a change overtook while the save sheet was open', async () => {
  const { phone, den, feet } = await editingDen();
  await expect(phone.save({ meanwhile: () => phone.receive(den, { height: "9'" }) })).rejects.toThrow(
    'Den has',
  );
  expect(feet()).toEqual([12, 9]);
  expect(phone.form()).toMatchObject({ length: "20'", height: "9'" });
});

it('keeps a name that arrived while the save sheet was open, through Undo too', async () => {
  const { phone, den, feet } = await editingDen();
  await phone.save({ meanwhile: () => phone.rename(den, 'Study') });
  expect([phone.saved(den).label, feet()]).toEqual(['Study', [20, 8]]);
  await phone.undo();
  expect([phone.saved(den).label, feet()]).toEqual(['Study', [12, 8]]);
});

it("keeps a change that arrived after an Update when that Update's Undo is pressed", async () => {
  const { phone, den, feet } = await editingDen();
  await phone.save();
  await phone.receive(den, { height: "9'" });
  await phone.undo();
  expect(feet()[1]).toBe(9);
});

it('keeps the changes through a delete under the open sheet, and merges them when the room returns', async () => {
  const { phone, den, feet } = await editingDen();
  await phone.receive(den, { height: "9'" });
  phone.calculate();
  let removed;
  const meanwhile = async () => (removed = await phone.deleteSaved(den));
  await expect(phone.save({ meanwhile })).rejects.toThrow('deleted');
  await phone.restart();
  await phone.bringBackSaved(removed);
  await phone.receive(den, { height: "10'" });
  phone.calculate();
  await phone.save();
  expect(feet()).toEqual([20, 10]);
});

it('lets the form that a room was saved from update it only until the room changes', async () => {
  const { phone, den, feet } = await editingDen();
  await phone.openTile('drywall');
  phone.key({ length: "15'" });
  phone.calculate();
  await phone.save({ pick: 'update' });
  await phone.undo();
  await phone.save({ pick: 'update' });
  expect(feet()).toEqual([15, 8]);

  await phone.receive(den, { height: "9'" });
  await phone.restart();
  await expect(phone.save({ pick: 'update' })).rejects.toThrow('Den has changed');
  expect(feet()).toEqual([15, 9]);
});
