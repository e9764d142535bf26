import fc from 'fast-check';

import { toggled } from '@/lib/calculation/ticks';
import { markOf } from '@/lib/calculators/drywall/plan/ticks';
import { canPlan, layoutUnder, planOf } from '@/lib/calculators/drywall/planning';
import { roomOf } from '@/lib/calculators/drywall/room-plan';
import { ticksId } from '@/lib/records/bodies';
import { calculate } from '@/testing/calculate';

import { agreementOf } from './agreement';
import { agreeing } from '../testing/agreeing';
import { anyRoom, startJob } from '../testing/houses';
import { startApp } from '../testing/jobs';

const dollars = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
const lengths = fc.constantFrom('8,10,12,14,16', '8,12', '10,14', '');
const amount = fc.integer({ min: 1, max: 9000 });

/** What is the contractor's own affair. */
const OWN_AFFAIRS = {
  lengths: ({ job }, { stock }) => job.plan({ stock }),
  price: ({ app, job }, { cents }) =>
    Promise.all(job.job().order.lines.map(({ id }) => app.setPrice(job.id, id, cents))),
  rates: ({ app, job }, { cents }) =>
    Promise.all(
      ['hanging', 'finishing', 'finishing level 5', 'high work', 'markup'].map((name) =>
        app.setRate(job.id, name, cents),
      ),
    ),
  bySheet: ({ app, job }, { cents }) => app.setRate(job.id, 'hanging by the sheet', cents),
  tax: ({ app, job }, { cents }) => app.setTaxRate(job.id, cents),
  discount: ({ app, job }, { cents }) => app.setDiscount(job.id, cents),
  spares: ({ app, job }, { cents }) => app.setSpares(job.id, cents % 20),
  async ticks({ app, job }, { label, stock }) {
    const { id, calculation } = job.room(label);
    const room = roomOf(calculation);
    if (!canPlan(room)) return;
    const plan = planOf(room);
    const piece = plan.surfacePlans[0]?.pieces[0];
    if (!piece) return;
    const ticks = toggled(job.ticksOf(id), markOf(piece), layoutUnder(piece, room, plan));
    await app.records.edit((batch) => batch.put('ticks', ticksId(id), { calculationId: id, ...ticks }));
    await job.plan({ stock });
  },
  short: ({ job }, { label }) => job.edit(label, { extraSheets: '3' }),
  sheet: ({ job }, { label }) => job.edit(label, { sheet: '4x12', waste: '25' }),
  floor: ({ app, job }, { label }) => app.editCalculation(job.room(label).id, { floor: 'Attic' }),
};

const inputOf = (job, label) => job.room(label).calculation.inputs;
const longer = (job, label, name, inches) => `${inputOf(job, label)[name].totalInches + inches}"`;

const MORE_WORK = {
  room: ({ job }, { room }) =>
    job.add(`Room ${job.project().calculations.length}`, calculate('drywall', room.fields)),
  longer: ({ job }, { label, cents }) =>
    inputOf(job, label).length && job.edit(label, { length: longer(job, label, 'length', 1 + (cents % 9)) }),
  higher: ({ job }, { label, cents }) =>
    inputOf(job, label).height && job.edit(label, { height: longer(job, label, 'height', 1 + (cents % 24)) }),
  layers: ({ job }, { label }) => job.edit(label, { layers: '2' }),
  skim: ({ job }, { label }) => job.edit(label, { finish: '5' }),
  line: ({ app, job }, { cents }) =>
    app.putExtra(job.id, {
      id: `line ${cents}`,
      name: 'Demo',
      kind: 'labor',
      quantity: '1',
      unit: '',
      cents,
    }),
};

const stepOf = (steps) =>
  fc.record({
    name: fc.constantFrom(...Object.keys(steps)),
    label: fc.constantFrom('Room 0', 'Room 1'),
    stock: lengths,
    cents: amount,
    room: anyRoom,
  });

const anyLife = fc.record({
  rooms: fc.array(anyRoom, { minLength: 2, maxLength: 2 }),
  stock: lengths,
  prices: fc.array(amount, { minLength: 12, maxLength: 12 }),
  days: fc.array(
    fc.record({
      work: stepOf(MORE_WORK),
      affairs: fc.array(stepOf(OWN_AFFAIRS), { minLength: 2, maxLength: 4 }),
      charged: fc.boolean(),
    }),
    { minLength: 3, maxLength: 3 },
  ),
});

test('only a change order moves the agreed price, more work never lowers it, and no cost reaches the client', async () => {
  let [changeOrders, partHung] = [0, 0];
  await fc.assert(
    fc.asyncProperty(anyLife, async ({ rooms, stock, prices, days }) => {
      const app = await startApp();
      const job = agreeing(app, await startJob(app));
      for (const [at, { fields, floor }] of rooms.entries())
        await job.add(`Room ${at}`, calculate('drywall', fields), floor);
      if (stock) await job.plan({ stock });
      // Each length has a price of its own, so that a larger room can be cheaper.
      for (const [at, { id }] of job.job().order.lines.entries())
        await app.setPrice(job.id, id, prices[at % 12]);
      for (const [at, name] of ['hanging', 'finishing', 'high work', 'markup'].entries())
        await app.setRate(job.id, name, prices[at]);
      await app.setTaxRate(job.id, prices[4]);
      let total = job.job().bid.price;
      const bid = await job.accept();
      const papers = new Map([[bid, job.paper(bid)]]);
      expect(papers.get(bid).match(/\$[\d,]+\.\d+/g)).toEqual([dollars(total)]);

      for (const { work, affairs, charged } of days) {
        await MORE_WORK[work.name]({ app, job }, work);
        const { priceLists } = agreementOf(job.project());
        const [pending, { price, gaps }] = [job.pending(), await job.priced(undefined, { priceLists })];
        for (const step of affairs) {
          await OWN_AFFAIRS[step.name]({ app, job }, step);
          expect([job.total(), job.pending()]).toEqual([total, pending]);
        }
        if (job.project().calculations.some(({ calculation }) => calculation.hung)) partHung++;
        if (!pending.length) continue;
        const now = await job.priced();
        // Goods that the bid never had take today's price, if they have one by now.
        if (!gaps.length) expect(now.price).toBe(price);
        expect(now.price).toBeGreaterThanOrEqual(0);
        if (now.gaps.length) await expect(job.changeOrder()).rejects.toThrow('no price');
        if (now.gaps.length || !charged) await job.ownCost();
        else {
          const id = await job.changeOrder();
          const shown = [now.price, total, total + now.price].slice(now.price ? 0 : 1);
          total += now.price;
          papers.set(id, job.paper(id));
          expect(papers.get(id).match(/\$[\d,]+\.\d+/g)).toEqual(shown.map(dollars));
          changeOrders++;
        }
        expect([job.total(), job.pending()]).toEqual([total, []]);
      }
      for (const [id, paper] of papers) {
        expect(job.paper(id)).toBe(paper);
        expect(paper).not.toMatch(/markup|%|sheets|cost|\brate/i);
      }
    }),
    { seed: 26, numRuns: Number(process.env.RUNS ?? 20), endOnFailure: true },
  );
  expect(changeOrders).toBeGreaterThan(8);
  expect(partHung).toBeGreaterThan(0);
}, 120_000);
