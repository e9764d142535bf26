import fc from 'fast-check';

import { NO_TICKS } from '@/lib/calculation/ticks';
import { findCalculator } from '@/lib/calculators/catalogue';
import { calculate } from '@/testing/calculate';

import { catchUp } from '../job/catch-up';
import { jobOf } from '../job/job';

const side = fc.integer({ min: 24, max: 240 }).map((inches) => `${inches}"`);

/** Link fields, and a floor. */
export const anyRoom = fc.record({
  floor: fc.constantFrom('', '1st floor', '2nd floor'),
  fields: fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        length: side,
        width: side,
        height: fc.constantFrom(`97 1/8"`, "9'", "10'"),
        ceiling: fc.constantFrom('yes', 'no'),
        sheet: fc.constantFrom('4x8', '4x8', '4x12', '4x10', '54x12', 'mixed'),
        board: fc.constantFrom('regular', 'regular', 'moisture'),
        doors: fc.integer({ min: 0, max: 2 }),
        extraSheets: fc.constantFrom(0, 0, 2),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({ mode: fc.constant('area'), wallArea: fc.integer({ min: 50, max: 900 }) }),
    },
  ),
});

export const boxRoom = (length, width, more = {}) =>
  calculate('drywall', { length, width, height: 8, ceiling: 'yes', ...more });

/** A project on this app, with what a test does to it. */
export function jobOn(app, id) {
  const project = () => app.library.project(id);
  const ticksOf = (room) => app.library.ticks(room) ?? NO_TICKS;
  const bringUpToDate = async () => app.catchUp(id, {}, await catchUp(project(), ticksOf));
  return {
    id,
    project,
    ticksOf,
    bringUpToDate,
    job: () => jobOf(project()),
    room: (label) => project().calculations.find((saved) => saved.label === label),
    async add(label, shown, floor) {
      const calculation = await findCalculator(shown.type).load().withPlan(shown);
      const saved = await app.save({ projectId: id }, label, calculation, floor);
      await bringUpToDate();
      return saved;
    },
    plan: async ({ stock: lengths = '8,10,12,14,16' } = {}) =>
      app.setLengths(id, lengths, await catchUp({ ...project(), lengths }, ticksOf)),
    /** Sheets by board id. */
    ordered: () =>
      Object.fromEntries(
        jobOf(project()).order.lines.flatMap(({ id: line, board, quantity }) =>
          board ? [[line, quantity.valueOf()]] : [],
        ),
      ),
  };
}

export const startJob = async (app, name = 'Smith') => jobOn(app, await app.createProject({ name }));
