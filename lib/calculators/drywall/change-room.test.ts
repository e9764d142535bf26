import { sameCalculation } from '@/lib/calculation/compare';
import { NO_TICKS } from '@/lib/calculation/ticks';
import { readForm } from '@/lib/forms/read-form';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { drywall } from '.';
import { changeRoom } from './change-room';
import { surfacesOf } from './surfaces';
import { areaHung, measureRoom } from './takeoff';

const hung = (calculation) => areaHung(measureRoom(drywall.inputOf(calculation))).valueOf();

const run = (form) => drywall.run('drywall', form, INSTALLED_SETTINGS);

/** As release 1 stored walls: each with its own height, and a gable with its peak. */
function savedByRelease1() {
  const [side, end] = [
    { length: '30', height: '8' },
    { length: '24', height: '8', shape: 'gable', peak: '13' },
  ];
  const form = { mode: 'walls', walls: [side, end, side, end, { length: '10', height: '3' }], waste: '0' };
  const vault = { ceilingShape: 'vaulted', ceilingLength: '30', ceilingWidth: '24', ceilingRise: '5' };
  const { height: _height, ...inputs } = readForm(
    drywall.fields,
    { ...form, ...vault },
    INSTALLED_SETTINGS,
  ).stored;
  return { ...run({ ...form, ...vault }), inputs, inputVersion: 1 };
}

it("raises a release 1 room's gables with its walls, and leaves its knee wall", async () => {
  const saved = savedByRelease1();
  // 108' of wall, two gables of 60 sq ft, two slopes of 30' × 13', and the knee wall's 30.
  expect(hung(saved)).toBe(108 * 8 + 120 + 780 + 30);
  const raised = await changeRoom(saved, { height: "9'" }, NO_TICKS);
  expect(hung(raised)).toBe(108 * 9 + 120 + 780 + 30);
  expect(surfacesOf(drywall.inputOf(raised)).find(({ name }) => name === 'Wall 2')).toMatchObject({
    peak: 14 * 12 * 16,
  });
});

it('adds what the plan takes, and is still the same calculation', async () => {
  const shown = run({ mode: 'walls', walls: [{ length: '8' }, { length: '8' }], doors: '2' });
  const saved = await drywall.withPlan(shown);
  expect(saved.results.materials[0]).toMatchObject({
    id: 'board:regular:4x8',
    amount: '473/160',
    planned: 4,
  });
  expect(sameCalculation(drywall, shown, saved)).toBe(true);
});

it('keeps a line for board that only the plan takes', async () => {
  const shown = run({ mode: 'walls', walls: [{ length: '8' }], doors: '1', doorArea: '64' });
  expect((await drywall.withPlan(shown)).results.materials).toMatchObject([{ amount: '0', planned: 2 }]);
  expect(sameCalculation(drywall, shown, await drywall.withPlan(shown))).toBe(true);
});

it('leaves a room with no shape in its own sheet when the rest go to mixed lengths', async () => {
  const changed = await changeRoom(
    run({ mode: 'area', wallArea: '320' }),
    { sheet: 'mixed', waste: '0' },
    NO_TICKS,
  );
  expect(changed.results.materials[0]).toMatchObject({ id: 'board:regular:4x8', amount: '10' });
});

it('keeps the sheets added for the plan under a new finish level', async () => {
  const saved = run({
    mode: 'walls',
    walls: [{ length: '8', height: '8' }, { length: '8' }],
    doors: '2',
    planSheets: '1',
  });
  expect((await changeRoom(saved, { finish: '5' }, NO_TICKS)).primaryQty).toBe(4);
});

it('still changes a room that was saved with a door in its tub', async () => {
  const door = { wall: '2', width: '30"', height: '80"', position: '1' };
  const bath = { length: '8', width: '5', extras: [{ kind: 'tub', length: '5', depth: '30"' }] };
  const form = { ...bath, openings: [door] };
  expect(run(form).errors).toHaveLength(1);
  const saved = {
    ...run(bath),
    inputs: readForm(drywall.fields, form, INSTALLED_SETTINGS).stored,
    inputVersion: 2,
  };
  expect((await changeRoom(saved, { sheet: 'mixed' }, NO_TICKS)).inputs.sheet).toBe('mixed');
  expect((await changeRoom(saved, { height: "6'" }, NO_TICKS)).errors[0].message).toContain('Height is more');
});
