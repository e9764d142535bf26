import fc from 'fast-check';

import { withChanges } from '@/lib/forms/form';

import { coverPlan } from './cover';
import { anyRoom } from './plan/testing/rooms';
import { planRoom } from './surfaces';
import { formOf, jobFrom } from './testing/forms';

const coverOf = (form) => coverPlan(jobFrom(form), planRoom(jobFrom(form)));

it('offers the sheets that cover a wall hung solid', () => {
  // Four whole sheets, where 128 less 42 sq ft orders three.
  const cover = coverOf({
    mode: 'walls',
    sheet: '4x8',
    walls: [{ length: '8' }, { length: '8' }],
    doors: '2',
  });
  expect(cover).toMatchObject({ planned: 4, shortages: [{ sheets: 1 }], unplaced: 2 });
  expect(cover.topUp).toEqual({ planSheets: '1', planCeilingSheets: '0' });
});

it('allows for extra areas, which no drawing shows', () => {
  const cover = coverOf({ mode: 'walls', walls: [{ length: '8' }], extras: [{ area: '64' }] });
  expect(cover).toMatchObject({ planned: 2, undrawn: 2, spare: 1, shortages: [] });
});

it('ends every shortage with the sheets that it offers', () => {
  fc.assert(
    fc.property(anyRoom, (room) => {
      const form = { ...formOf(room), waste: '0' };
      const plan = planRoom(jobFrom(form));
      const after = (changes) => coverPlan(jobFrom(withChanges(form, changes)), plan).shortages;
      const { topUp } = coverPlan(jobFrom(form), plan);
      expect(after(topUp)).toEqual([]);
    }),
    { seed: 5, numRuns: 40 },
  );
});
