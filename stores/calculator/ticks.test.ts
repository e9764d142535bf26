import { startPhone } from './testing/phone';

const BEDROOM = { length: "12'", width: "12'" };

// A restart loads the stores afresh.
const stored = () => jest.requireActual('./stored-ticks');
function owner() {
  const item = jest.requireActual('@/lib/calculators/catalogue').findCalculator('drywall');
  return jest.requireActual('./new-work').newWorkFor(item).draft().tickOwner ?? 'drywall';
}
async function ticks(of = owner()) {
  await new Promise((resolve) => setImmediate(resolve));
  await stored().useStoredTicks.load();
  return stored().ticksOf(of).wall ?? [];
}

async function tickedBedroom() {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.key(BEDROOM);
  phone.calculate();
  await stored().changeTicks(owner(), () => ({ wall: ['A'] }));
  return phone;
}

it('keeps the ticks of new work through an edit and a restart, and moves them to the saved room', async () => {
  const phone = await tickedBedroom();
  phone.key({ width: `12' 0 1/2"` });
  phone.calculate();
  await phone.restart();
  expect(await ticks()).toEqual(['A']);
  const id = await phone.save();
  phone.choose({ waste: '15' });
  expect([await ticks(id), await ticks()]).toEqual([['A'], ['A']]);
});

it.each([
  ['Save and next', (phone) => phone.save({ then: 'next' })],
  ['a preset', (phone) => phone.preset('Bedroom')],
  ['a link', (phone) => phone.openLink('drywall', BEDROOM)],
  ['keying over a saved room', (phone) => phone.save().then(() => phone.key({ width: "11'" }))],
])('starts with no ticks after %s', async (_, startNext) => {
  await startNext(await tickedBedroom());
  expect(await ticks()).toEqual([]);
});

it('leaves the ticks with the first of two rooms saved from one result', async () => {
  const phone = await tickedBedroom();
  const first = await phone.save({ label: 'Bedroom 1' });
  const second = await phone.save({ label: 'Bedroom 2' });
  expect([await ticks(first), await ticks(second), await ticks()]).toEqual([['A'], [], []]);
});

it('brings the ticks back with Undo', async () => {
  const phone = await tickedBedroom();
  phone.clear();
  await phone.undo();
  expect(await ticks()).toEqual(['A']);
});
