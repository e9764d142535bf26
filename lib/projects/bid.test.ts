import * as v from 'valibot';

import { calculate } from '@/testing/calculate';

import { missingFromBid } from './bid';
import { readRate, readSignedPrice, TAX_FIELD } from './money';
import { priceNote } from './order-notes';
import { suppliersOf } from './suppliers';
import { boxRoom, jobOn, startJob } from './testing/houses';
import { startApp } from './testing/jobs';

const line = (name, kind, cents) => ({ id: name, name, kind, quantity: '1', unit: '', cents });
const tally = (sheets, more) =>
  calculate('drywall', {
    mode: 'tally',
    'tally.0.board': 'regular',
    'tally.0.sheet': '4x12',
    'tally.0.count': sheets,
    ...more,
  });

test('7,008 sq ft at $0.55 and $0.95, $2,400 of materials, 8% tax and 20% markup is $15,724.80', async () => {
  const app = await startApp();
  const job = await startJob(app);
  await job.add('House', tally(146));
  await app.putExtra(job.id, line('Board and mud', 'material', 240_000));
  await app.setTaxRate(job.id, 8000);
  await app.setRate(job.id, 'hanging', 550);
  await app.setRate(job.id, 'finishing', 950);
  await app.setRate(job.id, 'markup', 20_000);
  expect([job.job().board.squareFeet, job.job().order.cost.tax, job.job().bid.price]).toEqual([
    7008, 19_200, 1_572_480,
  ]);

  const next = jobOn(app, await app.createProject({ name: 'Jones' }));
  await next.add('House', tally(10));
  // The rates are remembered: 480 sq ft at $1.50, and 20%.
  expect(next.job().bid.price).toBe(86_400);
});

test('high work is paid in tall rooms only, and finishing not in a room with no tape', async () => {
  const app = await startApp();
  const job = await startJob(app);
  // 32' of wall is 8 sheets at 8' and 12 at 12'.
  await job.add('Den', boxRoom(8, 8, { ceiling: 'no', waste: 0, finish: 0 }));
  await job.add('Foyer', boxRoom(8, 8, { ceiling: 'no', waste: 0, height: 12 }));
  expect(job.job().bid.lines.map(({ id, quantity }) => [id, quantity.valueOf()])).toEqual([
    ['hanging', 640],
    ['finishing', 384],
    ['high work', 384],
  ]);
});

test("tax falls on materials only, and release 1's lines keep their totals but go to no supplier", async () => {
  const app = await startApp();
  const job = await startJob(app);
  await job.add('Slab', calculate('concrete', { length: 10, width: 10, thickness: 4 }));
  await job.add('House', tally(10, { finish: 0 }));
  await app.setTaxRate(job.id, 10_000);
  await app.putExtra(job.id, line('Markup 20%', undefined, 50_000));
  expect(job.job().bid.price).toBe(55_000);

  for (const [name, kind] of [
    ['Blades', 'material'],
    ['Demo', 'labor'],
    ['Permit', 'other'],
  ])
    await app.putExtra(job.id, line(name, kind, 10_000));
  expect(job.job().bid.price).toBe(55_000 + 11_000 + 10_000 + 10_000);

  const sent = () =>
    suppliersOf(job.project(), job.job().order).map(({ name, lines }) => [
      name,
      ...lines.map((each) => each.name),
    ]);
  const yard = ['Drywall yard', 'Drywall, 1/2" regular 4×12', '1 1/4" drywall screws, in 5 lb boxes'];
  expect(sent()).toEqual([['Concrete plant', 'Ready-mix concrete', 'Blades'], yard]);
  await app.sendLineTo(job.id, 'Blades', 'drywall');
  expect(sent()).toEqual([
    ['Concrete plant', 'Ready-mix concrete'],
    [...yard, 'Blades'],
  ]);
});

test('a hang-only job pays no finishing on its spares', async () => {
  const job = await startJob(await startApp());
  for (const label of ['Den', 'Hall']) await job.add(label, boxRoom(12, 10, { finish: 0 }));
  await job.plan();
  expect(job.job().stocking.spares.size).toBeGreaterThan(0);
  expect(job.job().bid.lines.map(({ id }) => id)).toEqual(['hanging']);
});

const linesOf = (job) =>
  Object.fromEntries(job.job().bid.lines.map(({ id, quantity, cents }) => [id, [quantity.valueOf(), cents]]));

async function jobWith(rooms, rates = {}) {
  const app = await startApp();
  const job = await startJob(app);
  for (const [label, calculation] of Object.entries(rooms)) await job.add(label, calculation);
  for (const [name, thousandths] of Object.entries(rates)) await app.setRate(job.id, name, thousandths);
  return { app, job };
}

test('a vault is high work with no gable under it, or no walls at all, and a flood cut is not', async () => {
  const vault = {
    mode: 'walls',
    height: 8,
    ceilingShape: 'vaulted',
    ceilingLength: 12,
    ceilingWidth: 12,
    ceilingRise: 4,
  };
  const isHigh = async (fields) =>
    'high work' in linesOf((await jobWith({ Den: calculate('drywall', fields) })).job);
  expect(await isHigh({ ...vault, 'walls.0.length': 12 })).toBe(true);
  expect(await isHigh(vault)).toBe(true);
  expect(await isHigh({ length: 12, width: 10, height: 12, cutHeight: 2 })).toBe(false);
});

test('hanging counts every layer, and finishing only the face, without backer', async () => {
  const rates = { hanging: 550, finishing: 950 };
  // 472 sq ft and 10% is 16.2 sheets, and 32.45 in two layers.
  expect(linesOf((await jobWith({ Den: boxRoom(12, 10) }, rates)).job)).toEqual({
    hanging: [17 * 32, 29_920],
    finishing: [17 * 32, 51_680],
  });
  expect(linesOf((await jobWith({ Den: boxRoom(12, 10, { layers: 2 }) }, rates)).job)).toEqual({
    hanging: [33 * 32, 58_080],
    finishing: [17 * 32, 51_680],
  });
  const backer = { 'tally.1.board': 'backer', 'tally.1.sheet': '3x5', 'tally.1.count': 4 };
  expect(linesOf((await jobWith({ Bath: tally(2, backer) })).job)).toEqual({
    hanging: [96 + 60, null],
    finishing: [96, null],
  });
});

test("a finish level takes its share of level 4's rate until it has its own", async () => {
  const { app, job } = await jobWith(
    { Den: tally(10, { finish: 5 }), Attic: tally(10, { finish: 3 }) },
    { finishing: 950 },
  );
  const finishing = () =>
    job
      .job()
      .bid.lines.slice(1)
      .map(({ each, cents, estimated }) => [each, cents, estimated]);
  expect(finishing()).toEqual([
    ['$0.7125', 34_200, true],
    ['$1.425', 68_400, true],
  ]);
  await app.setRate(job.id, 'finishing level 5', 2000);
  expect(finishing()[1]).toEqual(['$2.00', 96_000, false]);
});

test('a rate goes by the sheet once it is set so, and release 2 still reads the rate that it knew', async () => {
  const { app, job } = await jobWith({ Den: tally(10) }, { hanging: 550, 'hanging by the sheet': 14_000 });
  expect(linesOf(job).hanging).toEqual([10, 14_000]);
  expect(job.project().rates[0]).toMatchObject({ name: 'hanging', thousandths: 550 });
  await app.setRate(job.id, 'hanging', 550);
  expect(linesOf(job).hanging).toEqual([480, 26_400]);
});

test('each trade has labor in its own unit, and what is only worked out has none', async () => {
  const { job } = await jobWith(
    {
      Paint: calculate('paint', { length: 12, width: 10, height: 8, doors: 1, coats: 2 }),
      Floor: calculate('flooring', { mode: 'box', area: 480, boxArea: 23.4 }),
      Wall: calculate('studs', { length: 92 }),
      Slab: calculate('concrete', { length: 9, width: 9, thickness: 4 }),
      Block: calculate('masonry', { length: 10, height: 8 }),
      Stair: calculate('stairs', { rise: 108, tread: 10 }),
    },
    {
      painting: 400,
      'laying flooring': 2500,
      framing: 9000,
      'placing concrete': 120_000,
      'laying block': 3000,
    },
  );
  expect(linesOf(job)).toEqual({
    painting: [2 * (352 - 21), 26_480],
    'laying flooring': [480, 120_000],
    framing: [92, 82_800],
    'placing concrete': [1, 12_000],
    'laying block': [90, 27_000],
  });
});

test("one length's price moves no other, and a price from another job shows its date", async () => {
  const sizes = { 'tally.1.sheet': '4x8', 'tally.1.count': 1, 'tally.2.sheet': '4x10', 'tally.2.count': 1 };
  const { app, job } = await jobWith({ House: tally(92, sizes) });
  const each = (of = job) => of.job().order.lines.flatMap(({ board, cents }) => (board ? cents : []));
  await app.setPrice(job.id, 'board:regular:4x8', 1498);
  await app.setPrice(job.id, 'board:regular:4x10', 2500, { alone: true });
  expect(each()).toEqual([2247, 2500, 1498]);
  await app.setPrice(job.id, 'board:regular:4x8', 1600, { alone: true });
  expect(each()).toEqual([2247, 2500, 1600]);
  expect(priceNote(job.job().order.lines[2])).toBe('$16.00 at $16.00 each');

  app.clock.time += 1000;
  const next = await startJob(app, 'Jones');
  await next.add('House', tally(92, sizes));
  expect(each(next)).toEqual([2247, 2500, 1600]);
  expect(priceNote(next.job().order.lines[0])).toMatch(
    /^\$2,067.24 at \$22.47 by area, the price on \w{3} \d+, \d{4}$/,
  );
});

test('a four-decimal tax, discounts, a minimum and a typed price each do their part, and release 2 can read them', async () => {
  const { app, job } = await jobWith({}, { markup: 20_000 });
  const price = () => job.job().bid.price;
  await app.putExtra(job.id, line('Board', 'material', 100_000));
  await app.setTaxRate(job.id, readRate(TAX_FIELD, '8.1875%').value);
  // $81.875 of tax, and then 20% of $1,081.88.
  expect(price()).toBe(100_000 + 8188 + 21_638);
  await app.setRate(job.id, 'minimum charge', 1_500_000);
  expect(price()).toBe(150_000);
  await app.setDiscount(job.id, 10_000);
  await app.putExtra(job.id, { ...line('Repeat client', 'discount', 0), off: 5000 });
  expect(price()).toBe(130_000);
  await app.setTypedPrice(job.id, 125_000);
  expect([price(), job.job().bid.worked]).toEqual([125_000, 130_000]);

  const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
  const release2 = v.object({
    taxRate: whole,
    rates: v.array(v.object({ thousandths: whole })),
    extras: v.array(v.object({ cents: v.nullable(whole) })),
  });
  const { body } = app.records.get(job.id);
  expect(v.parse(release2, body)).toMatchObject({
    taxRate: 8188,
    extras: [{ cents: 100_000 }, { cents: 0 }],
  });
  // Release 2 sets the tax, and leaves the field that it doesn't know.
  await app.records.edit((batch) => batch.put('project', job.id, { taxRate: 7000 }));
  expect(job.job().order.cost.tax).toBe(7000);

  const next = await startJob(app, 'Jones');
  expect(next.project()).toMatchObject({ discountRate: 0, extras: [] });
  expect(next.project().typedPrice).toBeUndefined();
});

test.each(['-200', '−$200.00', '$-200', '(200)'])('%s is money off', (typed) => {
  expect(readSignedPrice(typed)).toEqual({ value: -20_000 });
});

test('a line by the 1,000 sq ft follows the board, and is remembered until that is switched off', async () => {
  const { app, job } = await jobWith({ House: tally(146) });
  const glue = { ...line('Glue', 'material', 700), unit: 'tubes', perThousand: '6', remembered: true };
  await app.putExtra(job.id, glue);
  await app.putExtra(job.id, { ...line('Texture', 'labor', 30_000), perThousand: '1' });
  const tubes = (of) =>
    of
      .job()
      .order.lines.find(({ id }) => id === 'Glue')
      ?.quantity.valueOf();
  // 7,008 sq ft takes 42.05 tubes.
  expect([tubes(job), linesOf(job).Texture]).toEqual([43, [7.008, 210_240]]);

  const next = await startJob(app, 'Jones');
  expect(next.job().order.lines).toEqual([]);
  await next.add('Den', tally(10));
  expect([tubes(next), linesOf(next).Texture]).toEqual([3, undefined]);
  await app.putExtra(next.id, glue, { remembered: undefined });
  expect((await startJob(app, 'Brown')).project().extras).toEqual([]);
});

test('a price is kept from a client until each gap is priced, not charged, or typed over', async () => {
  const { app, job } = await jobWith({
    House: tally(10),
    Paint: calculate('paint', { length: 12, width: 10 }),
  });
  const missing = () => missingFromBid(job.job().bid);
  const leaveOut = (id) =>
    app.setCharged(
      job.id,
      job.job().bid.gaps.filter((gap) => gap.id === id),
      false,
    );
  for (const { id } of job.job().order.lines) if (id !== 'paint') await app.setPrice(job.id, id, 1000);
  expect(missing()).toBe(
    'This is your own cost, with no labor or markup. The price leaves out hanging, finishing, painting and Paint, which has no price.',
  );
  await app.setTypedPrice(job.id, 90_000);
  expect(missing()).toBe('');
  await app.setTypedPrice(job.id, null);
  for (const id of ['hanging', 'finishing', 'painting', 'paint']) await leaveOut(id);
  expect(missing()).toBe('This is your own cost, with no labor or markup.');
  await app.putExtra(job.id, line('All labor', 'labor', 50_000));
  expect(missing()).toBe('');
});
