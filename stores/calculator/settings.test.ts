import { startPhone } from './testing/phone';

const WALLS = { mode: 'area', wallArea: '1400' };

async function painted() {
  const phone = await startPhone();
  await phone.openLink('paint', WALLS);
  phone.calculate();
  return phone;
}

it('marks a result out of date when a setting that it used changes, and no other', async () => {
  const phone = await painted();
  await phone.changeSettings({ blocksPerMortarBag: 20, fractionDenom: 8 });
  expect(phone.worksheet().isOutOfDate()).toBe(false);
  await phone.changeSettings({ paintCoverage: 250 });
  expect(await phone.save()).toBeNull();
  phone.calculate();
  expect(phone.gold()).toBe('11.25 gallons');
});

it("edits a saved calculation under the settings that it was made with, and offers today's", async () => {
  const phone = await painted();
  const id = await phone.save();
  await phone.changeSettings({ paintCoverage: 400 });
  await phone.openSaved(id);
  phone.key({ wallArea: '1575' });
  phone.calculate();
  expect(phone.gold()).toBe('9 gallons');
  phone.worksheet().show(phone.worksheet().today());
  await phone.save();
  // 3,150 ÷ 400 is 7.875.
  expect([phone.saved(id).calculation.primaryQty, phone.worksheet().today()]).toEqual([8, null]);
});

it.each([
  ['keying over it', (phone) => phone.key({ length: '12' })],
  ['Save and next', (phone) => phone.save({ then: 'next' })],
])("gives an old result's waste and bag size back to Settings after %s", async (_, goOn) => {
  const phone = await startPhone();
  await phone.openLink('concrete', { length: '10', width: '10', thickness: '4', waste: '20', bag: '40' });
  phone.calculate();
  phone.clear();
  await phone.tapRecent(0);
  expect([phone.form().waste, phone.form().bag, phone.worksheet().isOutOfDate()]).toEqual([
    '20',
    '40',
    false,
  ]);
  await goOn(phone);
  expect(phone.form()).toMatchObject({ waste: '0', bag: '80' });
});
