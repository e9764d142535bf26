// The fixture is what release 1's own code gave for seeded rooms: each result, and a few ticks on its plan.
import released from '@/fixtures/rooms-v1.json';
import { drywall } from '@/lib/calculators/drywall';
import { planAsTicked, tickedPieces, tickOf } from '@/lib/calculators/drywall/plan/ticks';
import { roomPlanOf } from '@/lib/calculators/drywall/room-plan';
import { runToEnd } from '@/lib/steps';

import { firstReleaseTicks } from './release-1-plan/as-ticks';

const allTicks = released.flatMap(({ ticks }) => ticks ?? []);

describe.each(released)("release 1's room %#", ({ calculation, ticked }) => {
  it('works out to the same order', () => {
    const { primaryQty, results } = drywall.run('drywall', drywall.formOf(calculation), calculation.settings);
    expect([primaryQty, results.materials]).toEqual([calculation.primaryQty, calculation.results.materials]);
  });

  if (!ticked.length) return;
  it('has the same pieces ticked', () => {
    const fresh = roomPlanOf(calculation).hanging.plan;
    const ticks = runToEnd(
      firstReleaseTicks(
        fresh.surfacePlans.map(({ surface }) => surface),
        allTicks,
      ),
    );
    const pieces = tickedPieces(runToEnd(planAsTicked(fresh, ticks)).surfacePlans, ticks);
    expect([...pieces].map((piece) => `${piece.surface.name}: ${tickOf(piece)}`)).toEqual(ticked);
  });
});
