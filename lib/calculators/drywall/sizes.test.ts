import { compareSizes } from './sizes';
import { jobFrom } from './testing/forms';

const option = async (form, wanted) =>
  (await compareSizes(jobFrom(form))).find(({ sheet }) => sheet === wanted);

it('sets what each size orders beside what it takes to hang', async () => {
  // Two 12' walls 8' high, less two doors: 150 sq ft, or 165 with waste. Hung solid they are four 4×12s.
  const room = { mode: 'walls', walls: [{ length: '12' }, { length: '12' }], doors: '2' };
  const fourTwelves = { sheets: 4, bought: 192, hanging: { sheets: 4, buttJoints: 0 } };
  expect(await option(room, '4x12')).toMatchObject(fourTwelves);
  expect(await option(room, 'mixed')).toMatchObject(fourTwelves);
  expect(await option(room, '4x14')).toMatchObject({ sheets: 3, bought: 4 * 56, hanging: { sheets: 4 } });
});

it('offers no plan and no mixed lengths for an area', async () => {
  const area = { mode: 'area', wallArea: '320' };
  expect(await option(area, '4x8')).toMatchObject({ sheets: 11, bought: 352, hanging: null });
  expect(await option(area, 'mixed')).toBeUndefined();
});
