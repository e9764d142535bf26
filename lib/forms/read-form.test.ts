import { WASTE } from '@/lib/calculation/materials';
import { summaryOf, copyText } from '@/lib/calculators/describe';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate } from '@/testing/calculate';

import { AREA, inMode } from './fields';
import { fillForm, nextKeyFields } from './form';
import { formFromLink } from './link';
import { readForm } from './read-form';
import { restoreForm } from './stored';

const FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Mode',
    options: [
      { value: 'walls', label: 'Walls' },
      { value: 'area', label: 'Area' },
    ],
  },
  height: { kind: 'length', label: 'Height', bare: 'ft', initial: "8'", usual: [24, 480] },
  area: { ...AREA, label: 'Area', when: inMode('area') },
  sill: { kind: 'length', label: 'Sill', bare: 'in', offset: true, optional: true, fold: 'More' },
  walls: {
    kind: 'list',
    label: 'Walls',
    itemLabel: 'Wall',
    max: 2,
    when: inMode('walls'),
    fields: { length: { kind: 'length', label: 'Length', bare: 'ft' } },
  },
  waste: WASTE,
};
const read = (link) => readForm(FIELDS, formFromLink(FIELDS, link) ?? {}, INSTALLED_SETTINGS);

it('stores a length as a decimal with its exact ratio, and restores it unrounded', () => {
  const { stored } = read({ 'walls.0.length': `10' 3 1/3"`, sill: '0' });
  expect(stored).toEqual({
    mode: 'walls',
    height: { totalInches: 96, ratio: '96' },
    sill: { totalInches: 0, ratio: '0' },
    walls: [{ length: { totalInches: 370 / 3, ratio: '370/3' } }],
    waste: '10',
  });
  expect(restoreForm(FIELDS, stored).walls).toEqual([{ length: `10' 3 1/3"` }]);
});

it('reads a link as people write it the same as a clean one', () => {
  expect(read({ mode: ' AREA', area: '1,600 sq. ft.', waste: '15 %', height: '9 ft' }).stored).toEqual(
    read({ mode: 'area', area: '1600', waste: '15', height: '108"' }).stored,
  );
});

it.each([
  [{ mode: 'attic' }, 'mode', 'one of: Walls, Area'],
  [{ mode: 'area' }, 'area', 'Area is needed'],
  [{ mode: 'area', area: '1000001' }, 'area', '1,000,000 sq ft'],
  [{ waste: '31' }, 'waste', '0 to 30'],
  [{ sill: '-1' }, 'sill', '0 or greater'],
  [{ height: '9'.repeat(1_000_000) }, 'height', '200 characters'],
  [{ 'walls.99999999999.length': '1' }, 'walls', 'at most 2'],
])('names the field and the cause (case %#)', (link, path, cause) => {
  expect(read(link).errors).toEqual([{ path, message: expect.stringContaining(cause) }]);
});

it('ignores fields of another mode, and names that are not fields', () => {
  expect(read({ area: 'junk' }).errors).toEqual([]);
  expect(formFromLink(FIELDS, { type: 'drywall', constructor: '1', 'walls.x.length': '1' })).toBeNull();
});

it('names the likely unit slip', () => {
  expect(read({ height: '96' }).slips).toEqual([expect.stringMatching(/96'.*mean 96"/)]);
  expect(read({ height: '8"' }).slips).toEqual([expect.stringMatching(/8".*mean 8'/)]);
});

it('runs Next through neighbours, past folds and steppers', () => {
  const filled = (form) => fillForm(FIELDS, form, INSTALLED_SETTINGS);
  expect(nextKeyFields(FIELDS, filled({ mode: 'area' }), 'area')).toEqual(['height', 'area']);
  expect(nextKeyFields(FIELDS, filled({}), 'waste')).toEqual(['waste']);
  expect(nextKeyFields(FIELDS, filled({ walls: [{}, {}] }), 'walls.1.length')).toEqual([
    'walls.0.length',
    'walls.1.length',
  ]);
});

it('names each length that would pass for one more side', () => {
  const floor = calculate('flooring', { length: 12, width: 10, tileLength: 24, tileWidth: 12 });
  expect(summaryOf(floor)).toBe(`12' × 10', tile 24" × 12"`);
  const room = calculate('drywall', { length: 12, width: 10, 'openings.0.width': 3, 'openings.0.height': 7 });
  expect(summaryOf(room)).toBe("12' × 10' × 8', 1 opening");
});

it('describes a calculation for Recent and Copy', () => {
  const room = calculate('drywall', { length: 12, width: 10, height: 96 });
  expect(summaryOf(room)).toBe("12' × 10' × 96'");
  // 44' × 96' is 4,224 sq ft; with 10% that is 145.2 sheets.
  expect(copyText(room)).toMatch(/^Drywall: 146 sheets\n[^]*Warning: Height is 96'[^]*Width: 10'/);
});
