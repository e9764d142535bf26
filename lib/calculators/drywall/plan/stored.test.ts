import fc from 'fast-check';
import * as v from 'valibot';

import { planSurfaces } from '.';
import { rebuildPlan, StoredPlan, storePlan } from './stored';
import { planFaults } from './testing/check-plan';
import { shapedRoom } from './testing/rooms';
import { boxRoom, oneWall, surfacesForAll } from './testing/surfaces';

const RUNS = { seed: Number(process.env.SEED ?? 4), numRuns: Number(process.env.RUNS ?? 15) };
const anyJob = fc.array(shapedRoom, { minLength: 1, maxLength: 3 });
const throughJson = (plan) => v.parse(StoredPlan, JSON.parse(JSON.stringify(storePlan(plan))));

it('rebuilds the same plan from its JSON', () => {
  fc.assert(
    fc.property(anyJob, (rooms) => {
      const surfaces = surfacesForAll(rooms);
      const plan = planSurfaces(surfaces);
      expect(rebuildPlan(throughJson(plan), surfaces)).toEqual(plan);
    }),
    RUNS,
  );
});

it('rebuilds after a rename, but not after a new measurement', () => {
  const [ceiling, ...walls] = surfacesForAll([boxRoom(150, 130, 96)]);
  const stored = throughJson(planSurfaces([ceiling, ...walls]));
  expect(rebuildPlan(stored, [{ ...ceiling, name: 'Lid' }, ...walls]).surfacePlans[0].surface.name).toBe(
    'Lid',
  );
  expect(rebuildPlan(stored, [{ ...ceiling, length: ceiling.length + 8 }, ...walls])).toBeNull();
});

it('keeps the surfaces that it is told to, and hangs the rest soundly around them', () => {
  const isKept = ({ id }) => id !== 'face:1';
  const keptOf = ({ surfacePlans }) =>
    surfacePlans
      .filter(({ surface }) => isKept(surface))
      .map(({ pieces }) => pieces.map(({ x0, x1, y0, y1, cutAt }) => [x0, x1, y0, y1, cutAt]));
  fc.assert(
    fc.property(anyJob, (rooms) => {
      const surfaces = surfacesForAll(rooms);
      const first = planSurfaces(surfaces);
      const second = planSurfaces(surfaces, [{ from: throughJson(first), surfaces: isKept }]);
      expect(keptOf(second)).toEqual(keptOf(first));
      expect(planFaults(rooms, second)).toEqual([]);
    }),
    RUNS,
  );
});

it("cuts a new room from the offcuts of a kept room's sheets", () => {
  const rooms = [oneWall({ length: 64, height: 96 }), oneWall({ length: 30, height: 96 })];
  const from = throughJson(planSurfaces(surfacesForAll(rooms.slice(0, 1))));
  expect(planSurfaces(surfacesForAll(rooms), [{ from, surfaces: () => true }]).sheets).toHaveLength(2);
});
