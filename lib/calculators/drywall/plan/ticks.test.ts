import fc from 'fast-check';

import { runToEnd } from '@/lib/steps';

import { planFaults } from './testing/check-plan';
import { boxRoom, planOf, YARD } from './testing/surfaces';
import { groupOf, planAsTicked, planGroup, tickedPieces, tickOf } from './ticks';

const allTicked = (plan) => ({
  ...Object.fromEntries(
    plan.surfacePlans.map(({ surface, pieces }) => [groupOf(surface), pieces.map(tickOf)]),
  ),
  ...planGroup(plan),
});

it('keeps every tick but those of the wall that was measured again', () => {
  const side = fc.noBias(fc.integer({ min: 60, max: 300 }));
  fc.assert(
    fc.property(
      side,
      side,
      fc.constantFrom(['4x8'], ['4x12'], YARD),
      fc.constantFrom(0.5, 30),
      (length, width, sizes, more) => {
        const room = boxRoom(length, width, 97.125, { sizes });
        const before = planOf(room);
        const ticks = allTicked(before);
        room.walls[0].length += more;
        const after = runToEnd(planAsTicked(planOf(room), ticks));
        const ticked = tickedPieces(after.surfacePlans, ticks);
        expect(
          after.surfacePlans.map(({ pieces }) => pieces.filter((piece) => ticked.has(piece)).length),
        ).toEqual(before.surfacePlans.map(({ pieces }, at) => (at === 1 ? 0 : pieces.length)));
        expect(planFaults(room, after)).toEqual([]);
      },
    ),
    { seed: 6, numRuns: 25 },
  );
});

it('keeps them all through a rename', () => {
  const ticks = allTicked(planOf(boxRoom(150, 130, 96)));
  const renamed = planOf(boxRoom(150, 130, 96, { name: 'North' }));
  const { surfacePlans } = runToEnd(planAsTicked(renamed, ticks));
  expect(surfacePlans).toEqual(renamed.surfacePlans);
  expect([...tickedPieces(surfacePlans, ticks)]).toEqual(surfacePlans.flatMap(({ pieces }) => pieces));
});
