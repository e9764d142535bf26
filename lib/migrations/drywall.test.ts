// The fixture is what release 1's own code gave for seeded rooms: each result, and a few ticks on its plan.
import released from '@/fixtures/rooms-v1.json';
import { drywall } from '@/lib/calculators/drywall';
import { tickedPieces } from '@/lib/calculators/drywall/plan/ticks';
import { roomPlanOf } from '@/lib/calculators/drywall/room-plan';

import { earlierTicks } from './ticks';

const allTicks = released.flatMap(({ ticks }) => ticks ?? []);

describe.each(released)("release 1's room %#", ({ calculation, ticked }) => {
  it('works out to the same order', () => {
    const { primaryQty, results } = drywall.run('drywall', drywall.formOf(calculation), calculation.settings);
    const lines = ({ materials }) => materials.map(({ id, amount, unit }) => [id, amount, unit]);
    expect([primaryQty, lines(results)]).toEqual([calculation.primaryQty, lines(calculation.results)]);
  });

  if (!ticked.length) return;
  it('has the same pieces ticked', async () => {
    const ticks = earlierTicks(calculation, { plans: allTicks, share: null });
    const { plan } = roomPlanOf(await drywall.refresh(calculation, ticks)).hanging;
    const named = ({ surface, layer, x0, x1, y0, y1 }) => `${surface.name}: ${[layer, x0, x1, y0, y1]}`;
    expect([...tickedPieces(plan, ticks)].map(named)).toEqual(ticked);
  });
});

it("leaves out ceiling layers that release 2's draft held but did not use", () => {
  const draft = { length: '12', width: '10', ceiling: 'yes', waste: '0', ceilingLayers: '2' };
  const sheets = (form) => drywall.run('drywall', form, released[0].calculation.settings).primaryQty;
  // 352 sq ft of wall and 120 of ceiling, which two layers make 240.
  expect(sheets(drywall.migrateForm(draft, 2))).toBe(15);
  expect(sheets(draft)).toBe(19);
});
