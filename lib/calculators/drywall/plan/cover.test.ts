import fc from 'fast-check';

import { withChanges } from '@/lib/forms/form';

import { planRoom } from '.';
import { coverPlan } from './cover';
import { anyRoom, formOf, jobFrom } from './testing/rooms';

const coverOf = (form) => coverPlan(jobFrom(form), planRoom(jobFrom(form)));

it('offers the waste or the sheets that cover a wall hung solid', () => {
  // Four whole sheets, where 128 less 42 sq ft orders three until the waste passes 11.6%.
  const cover = coverOf({
    mode: 'walls',
    sheet: '4x8',
    walls: [{ length: '8' }, { length: '8' }],
    doors: '2',
  });
  expect(cover).toMatchObject({ planned: 4, shortages: [{ sheets: 1 }], waste: 12, unplaced: 2 });
  expect(cover.topUp).toEqual({ extraSheets: '1' });
});

it('allows for extra areas, which no drawing shows', () => {
  const cover = coverOf({ mode: 'walls', walls: [{ length: '8' }], extras: [{ area: '64' }] });
  expect(cover).toMatchObject({ planned: 2, undrawn: 2, spare: 1, shortages: [] });
});

it('ends every shortage with either offer, and with no less waste', () => {
  fc.assert(
    fc.property(anyRoom, (room) => {
      const form = { ...formOf(room), waste: '0' };
      const plan = planRoom(jobFrom(form));
      const after = (changes) => coverPlan(jobFrom(withChanges(form, changes)), plan).shortages;
      const { topUp, waste } = coverPlan(jobFrom(form), plan);
      expect(after(topUp)).toEqual([]);
      if (waste !== null) expect(after({ waste: String(waste) })).toEqual([]);
      if (waste !== 0) expect(after({ waste: String((waste ?? 31) - 1) })).not.toEqual([]);
    }),
    { seed: 5, numRuns: 40 },
  );
});
