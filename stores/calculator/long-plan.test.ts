import { startPhone } from './testing/phone';

/** Presses Calculate on a clock that leaps, so that each step of the plan uses up its slice. */
function pressOnSlowPhone(worksheet) {
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 20));
  const pressed = worksheet.calculate();
  clock.mockRestore();
  return pressed;
}

it('drops a long plan when the form changes, and shows it once however often Calculate is pressed', async () => {
  const phone = await startPhone();
  await phone.openLink('drywall', { length: "12'", width: "10'", sheet: 'mixed' });
  const item = jest.requireActual('@/lib/calculators/catalogue').findCalculator('drywall');
  const worksheet = jest.requireActual('./editing').worksheetFor({ item });

  const dropped = pressOnSlowPhone(worksheet);
  phone.key({ length: '13' });
  expect([await dropped, phone.shown()]).toEqual(['dropped', null]);

  const pressed = pressOnSlowPhone(worksheet);
  expect(pressOnSlowPhone(worksheet)).toBe(pressed);
  expect(await pressed).toBe('shown');
  expect(await phone.recent()).toHaveLength(1);
});
