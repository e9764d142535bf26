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
    const lines = ({ materials }) => materials.map(({ id, amount, unit }) => [id, amount, unit]);
    expect([primaryQty, lines(results)]).toEqual([calculation.primaryQty, lines(calculation.results)]);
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

it("leaves out ceiling layers that release 2's draft held but did not use", () => {
  const draft = { length: '12', width: '10', ceiling: 'yes', waste: '0', ceilingLayers: '2' };
  const sheets = (form) => drywall.run('drywall', form, released[0].calculation.settings).primaryQty;
  // 352 sq ft of wall and 120 of ceiling, which two layers make 240.
  expect(sheets(drywall.migrateForm(draft, 2))).toBe(15);
  expect(sheets(draft)).toBe(19);
});
