import { calculate } from '@/testing/calculate';

import { missingFromBid } from './bid';
import { likelyKind } from './line-kinds';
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

test('a typed line is offered the kind that its name suggests', () => {
  expect(['Labour', 'Install trim', 'Markup 20%', 'Delivery', 'Joist hangers'].map(likelyKind)).toEqual([
    'labor',
    'labor',
    'other',
    'material',
    'material',
  ]);
});

test("a trade's name alone is labor, and its tools are not", () => {
  expect(['Hanging', 'Taping & finishing', 'Hanging wire', 'Sanding sponges'].map(likelyKind)).toEqual([
    'labor',
    'labor',
    'material',
    'material',
  ]);
});

test('a hang-only job pays no finishing on its spares', async () => {
  const job = await startJob(await startApp());
  for (const label of ['Den', 'Hall']) await job.add(label, boxRoom(12, 10, { finish: 0 }));
  await job.plan();
  expect(job.job().stocking.spares.size).toBeGreaterThan(0);
  expect(job.job().bid.lines.map(({ id }) => id)).toEqual(['hanging']);
});

test('a vault with no gable under it is high work', async () => {
  const job = await startJob(await startApp());
  const vault = { ceilingShape: 'vaulted', ceilingLength: 12, ceilingWidth: 12, ceilingRise: 4 };
  await job.add('Den', calculate('drywall', { mode: 'walls', height: 8, 'walls.0.length': 12, ...vault }));
  expect(job.job().bid.lines.map(({ id }) => id)).toContain('high work');
});

test('before a bid goes out, it says what its price lacks', async () => {
  const app = await startApp();
  const job = await startJob(app);
  const missing = () => missingFromBid(job.job().bid);
  await job.add('House', tally(10));
  for (const { id } of job.job().order.lines) await app.setPrice(job.id, id, 1000);
  expect(missing()).toBe(
    'This is your own cost, with no labor or markup. The price leaves out hanging and finishing.',
  );
  await app.setRate(job.id, 'hanging', 550);
  expect(missing()).toBe('The price leaves out finishing.');
  await app.putExtra(job.id, line('Taping', 'labor', 50_000));
  expect(missing()).toBe('');
});
