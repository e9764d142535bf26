import fc from 'fast-check';

import { runToEnd } from '@/lib/steps';
import { calculate } from '@/testing/calculate';

import { jobOf } from '../job/job';
import { drawnRooms, planJob } from '../job/plan-job';
import { roomInPlan } from '../job/room-plans';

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
  let plans = 0;
  const project = () => app.library.project(id);
  const options = (more) => ({
    stock: '8,10,12,14,16',
    ticksOf: () => ({}),
    newId: () => `${app.now()} ${++plans}`,
    ...more,
  });
  return {
    id,
    project,
    options,
    job: () => jobOf(project()),
    room: (label) => project().calculations.find((saved) => saved.label === label),
    add: (label, calculation, floor) => app.save({ projectId: id }, label, calculation, floor),
    async plan(more) {
      const shares = runToEnd(planJob(project(), options(more)));
      const edits = [...shares].map(([room, share]) => ({
        saved: app.library.calculation(room),
        changes: { share },
      }));
      await app.editRooms(edits);
      return edits;
    },
    /** Each drawn room's plan as its screen shows it, by id. */
    plans: (ticksOf = () => ({})) =>
      new Map(
        drawnRooms(project()).map((saved) => [
          saved.id,
          runToEnd(roomInPlan(project(), saved, ticksOf(saved.id))),
        ]),
      ),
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
