import fc from 'fast-check';

import { editedForm, fillForm, withChanges } from '@/lib/forms/form';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { drywall } from '.';
import { anyRoom } from './plan/testing/rooms';
import { roomPlanOf } from './room-plan';
import { formOf } from './testing/forms';

const coverOf = (form) => roomPlanOf(drywall.run('drywall', form, INSTALLED_SETTINGS)).hanging.cover;

it('offers the sheets that cover a wall hung solid', () => {
  // Four whole sheets, where 128 less 42 sq ft orders three.
  const cover = coverOf({ mode: 'walls', walls: [{ length: '8' }, { length: '8' }], doors: '2' });
  expect(cover).toMatchObject({ toHang: 4, shortages: [{ sheets: 1 }], unplaced: 2 });
  expect(cover.shortage).toBe('The plan needs 1 more sheet than this order has.');
  expect(cover.topUp).toMatchObject({ planSheets: '1', planCeilingSheets: '0' });
});

it('allows for extra areas, which no drawing shows', () => {
  const cover = coverOf({ mode: 'walls', walls: [{ length: '8' }], extras: [{ area: '64' }] });
  expect(cover).toMatchObject({ toHang: 4, undrawn: 2, shortages: [] });
});

it("adds to a wall's own board", () => {
  // 7' 8" by 4' 10" is 37 sq ft, under one 4×10, but its two courses take two.
  const own = { length: `7' 8"`, height: `4' 10"`, board: 'typeX', sheet: '4x10' };
  const form = { mode: 'walls', waste: '0', walls: [{ length: '8' }, own] };
  const { shortage, topUp } = coverOf(form);
  expect(shortage).toContain('1 more sheet of 5/8" Type X 4×10');
  expect(coverOf(withChanges(form, topUp)).shortages).toEqual([]);
});

it('ends every shortage with the sheets that it offers', () => {
  const reached = new Set();
  fc.assert(
    fc.property(anyRoom, (room) => {
      const form = { ...formOf(room), waste: '0' };
      const outcome = drywall.run('drywall', form, INSTALLED_SETTINGS);
      fc.pre(!outcome.errors);
      reached
        .add(coverOf(form).shortages.length ? 'short' : 'covered')
        .add(room.ceiling ? 'ceiling' : 'walls only');
      expect(coverOf(withChanges(form, coverOf(form).topUp)).shortages).toEqual([]);
    }),
    { seed: 5, numRuns: 40 },
  );
  expect(reached).toEqual(new Set(['short', 'covered', 'ceiling', 'walls only']));
});

it('keeps the sheets added for the plan until something changes the board', () => {
  const form = { length: '8', width: '8', doors: '4', planSheets: '2' };
  const kept = (changes) =>
    editedForm(drywall.fields, form, changes, fillForm(drywall.fields, form, INSTALLED_SETTINGS)).planSheets;
  for (const changes of [
    { sheet: '4x8' },
    { finish: '5' },
    { height: '96"' },
    { tapeRoll: '500' },
    { extraSheets: '1' },
  ])
    expect(kept(changes)).toBe('2');
  for (const changes of [{ sheet: '4x12' }, { height: '9' }, { finish: '5', board: 'typeX' }])
    expect(kept(changes)).toBeUndefined();
});
