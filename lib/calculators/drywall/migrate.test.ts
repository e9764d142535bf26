// The fixture is what release 1's own code gave for seeded rooms: each result, and a few ticks on its plan.
import released from '@/fixtures/rooms-v1.json';
import { runToEnd } from '@/lib/steps';

import { drywall } from '.';
import { firstReleaseTicks } from '@/lib/migrations/release-1-plan/as-ticks';
import { planAsTicked, tickedPieces, tickOf } from './plan/ticks';
import { roomPlanOf } from './room-plan';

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
