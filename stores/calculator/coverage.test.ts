import { startPhone } from './testing/phone';

const DEN = { length: '12', width: '10' };

it('records a typed coverage rate, and gives the form one that arrives', async () => {
  const phone = await startPhone();
  await phone.openTile('drywall');
  phone.key({ tapeRate: '400', length: '12' });
  expect(await phone.recordedCoverage()).toEqual({ tapeRate: '400' });
  await phone.receiveCoverage({ tapeRate: '380', compoundRate: '12' });
  expect(phone.form()).toMatchObject({ tapeRate: '380', compoundRate: '12', length: '12' });
});

it('records the rates that release 1 kept on the device, and shows them to no other account', async () => {
  const draft = JSON.stringify({ v: 1, data: { remembered: { compoundRate: '14' } } });
  const phone = await startPhone({ 'calc:draft:drywall': draft });
  await phone.signIn('first');
  expect(await phone.recordedCoverage()).toEqual({ compoundRate: '14' });
  await phone.signIn('second');
  await phone.openTile('drywall');
  expect([await phone.recordedCoverage(), phone.form().compoundRate]).toEqual([{}, '10']);
});

it("saves a room on the floor of the project's last one, after a restart too", async () => {
  const phone = await startPhone();
  const floorOf = async (length, choices) => {
    await phone.openLink('drywall', { ...DEN, length });
    await phone.calculate();
    return phone.saved(await phone.save(choices)).floor;
  };
  expect(await floorOf('12', { floor: 'Basement' })).toBe('Basement');
  await phone.restart();
  expect(await floorOf('13')).toBe('Basement');
  expect(await floorOf('14', { newProject: 'Jones' })).toBe('');
});
