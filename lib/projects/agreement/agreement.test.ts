import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

import { fitsRecord } from '@/lib/records/record';
import { calculate } from '@/testing/calculate';

import { historyOf } from './history';
import { acceptedBid } from './offer';
import { jobOf } from '../job/job';
import { orderCsv } from '../order-export';
import { restoreRecords } from '../restore';
import { agreeing } from '../testing/agreeing';
import { boxRoom, jobOn, startJob } from '../testing/houses';
import { backupOf, startApp } from '../testing/jobs';

const walls = (length, width, more) => boxRoom(length, width, { ceiling: 'no', waste: 0, ...more });
const line = (name, kind, cents, more) => ({ id: name, name, kind, quantity: '1', unit: '', cents, ...more });

/**
 * A sheet of 4×8 is $16 and 10% tax, $16 of hanging and $32 of finishing; supplies are free. With 20% markup that is
 * $78.72 a sheet, for the Den's 12 and the Hall's 16.
 */
const SHEET = 7872;
async function priced() {
  const app = await startApp();
  const job = agreeing(app, await startJob(app));
  await job.add('Den', walls(16, 8));
  await job.add('Hall', walls(16, 16));
  for (const { id, board } of job.job().order.lines) await app.setPrice(job.id, id, board ? 1600 : 0);
  for (const [name, rate] of Object.entries({ hanging: 500, finishing: 1000, markup: 20_000 }))
    await app.setRate(job.id, name, rate);
  await app.setTaxRate(job.id, 10_000);
  return { app, job };
}

async function agreed() {
  const { app, job } = await priced();
  return { app, job, bid: await job.accept() };
}

test('an accepted bid keeps its price and its paper, whatever is edited', async () => {
  const { app, job, bid } = await agreed();
  const paper = job.paper();
  expect([job.total(), job.pending()]).toEqual([28 * SHEET, []]);
  app.clock.time += 40 * 86_400_000;
  await app.editProject(job.id, { name: 'Renamed', client: 'Someone else' });
  await app.setTerms(job.id, { exclusions: 'Paint', payment: 'Cash', days: 5 }, 'A-1');
  await app.deleteCalculation(job.room('Hall').id);
  await app.editCalculation(job.room('Den').id, { label: 'Study', floor: 'Attic' });
  expect([job.total(), job.pending(), job.paper(), job.paper(bid)]).toEqual([
    28 * SHEET,
    ['Hall'],
    paper,
    paper,
  ]);
});

test("a change order is priced in the agreed sheets and prices, whatever the yard and today's prices are", async () => {
  const { app, job } = await agreed();
  await job.plan({ stock: '12,14' });
  await app.setPrice(job.id, 'board:regular:4x8', 9900);
  await app.setRate(job.id, 'hanging', 9000);
  await app.setTaxRate(job.id, 0);
  await job.edit('Den', { extraSheets: '3' });
  expect(job.pending()).toEqual([]);

  await job.add('Basement', walls(16, 24, { extraSheets: 2 }));
  const first = await job.changeOrder();
  expect(job.total()).toBe(48 * SHEET);
  expect(job.paper(first)).toMatch(
    /Change order 1 .*\+\$1,574.40 It changes bid \d{5}-1, .* from \$2,204.16 to \$3,778.56.*Basement: 16' × 24', 8' high Added: Supply and hang/,
  );

  await job.edit('Den', { finish: '5' });
  // Half as much again for finishing 384 sq ft, and 20%.
  expect((await job.priced()).price).toBe(23_040);
  expect(job.paper(await job.changeOrder())).toContain(
    'Now: Tape, skim coat and sand to finish level 5. Was: Tape and sand to finish level 4.',
  );
  await app.editCalculation(job.room('Basement').id, { excluded: true });
  await job.changeOrder();
  expect([job.total(), job.pending()]).toEqual([28 * SHEET + 23_040, []]);
});

test('a change to board that has no price reaches no client until it has one, or one is typed', async () => {
  const { app, job } = await agreed();
  await job.edit('Den', { board: 'typeX' });
  await expect(job.changeOrder()).rejects.toThrow('The price leaves out 2 lines with no price.');
  await app.setPrice(job.id, 'drywall-screws:1-5/8', 0);
  await app.setPrice(job.id, 'board:typeX:4x8', 2100);
  await job.changeOrder();
  // 12 sheets at $5 more, 10% and 20%. That price is now agreed too.
  expect(job.total()).toBe(28 * SHEET + 7920);
  await app.setPrice(job.id, 'board:typeX:4x8', 9900);
  await job.edit('Hall', { board: 'typeX' });
  expect((await job.priced()).price).toBe(10_560);

  await job.add('Paint', calculate('paint', { length: 12, width: 10 }));
  await job.changeOrder(['Paint'], 50_000);
  expect([job.total(), job.pending()]).toEqual([28 * SHEET + 57_920, ['Hall']]);
});

test('bare cost is neither printed nor accepted', async () => {
  const { app, job } = await priced();
  for (const name of ['hanging', 'finishing', 'markup']) await app.setRate(job.id, name, 0);
  expect(job.paper()).not.toMatch(/\$|Client/);
  expect(job.accept).toThrow('This is your own cost');
});

test("the contractor's own cost moves no price, and earns the client no credit", async () => {
  const { app, job } = await agreed();
  await job.add('Closet', walls(8, 8));
  await app.putExtra(job.id, line('Dumpster', 'other', 40_000));
  await job.ownCost(['Closet']);
  expect([job.total(), job.pending()]).toEqual([28 * SHEET, ['Dumpster']]);
  await app.deleteCalculation(job.room('Closet').id);
  expect((await job.priced(['Closet'])).price).toBe(0);
  expect((await job.priced(['Dumpster'])).price).toBe(48_000);
});

test('an option is added at the price that was offered, and a line by the board follows the rooms', async () => {
  const { app, job } = await priced();
  await app.putExtra(job.id, line('Texture', 'labor', 25_000, { perThousand: '1' }));
  await app.setDiscount(job.id, 50_000);
  await app.editCalculation((await job.add('Garage', walls(8, 8))).id, { excluded: true });
  // 8 sheets, and 256 sq ft of texture at $0.25 and 20%, at half price.
  const option = (8 * SHEET + 7680) / 2;
  expect(job.paper()).toMatch(/Options.*Garage.*\+\$353.28/);
  await job.accept();
  await job.plan();
  await app.editCalculation(job.room('Garage').id, { excluded: false });
  expect([job.pending(), (await job.priced()).price]).toEqual([['Garage'], option]);
});

test('no credit takes the total under the minimum charge', async () => {
  const { app, job } = await priced();
  await app.setRate(job.id, 'minimum charge', 2_000_000);
  await job.accept();
  await app.deleteCalculation(job.room('Hall').id);
  await job.changeOrder();
  expect(job.total()).toBe(200_000);
});

test('a withdrawn change order stays listed, and what built on it is priced again', async () => {
  const { app, job, bid } = await agreed();
  await job.add('Basement', walls(16, 24));
  const first = await job.changeOrder();
  await job.edit('Basement', { length: "24'" });
  await job.changeOrder();
  await app.setWithdrawn('changeOrder', first, true);
  expect([job.total(), job.pending()]).toEqual([28 * SHEET, ['Basement']]);
  expect(job.paper(first)).toContain('Withdrawn on');
  await job.changeOrder();
  await app.deleteCalculation(job.room('Den').id);
  await job.changeOrder();

  const rows = Papa.parse(orderCsv(job.job()), { skipEmptyLines: true }).data.slice(-6);
  expect(rows.map(([, title, , , , amount]) => [title.replace(/\d{5}-/, ''), amount])).toEqual([
    ['Bid 1', '2204.16'],
    ['Change order 1', ''],
    ['Change order 2', ''],
    ['Change order 3', '1889.28'],
    ['Change order 4', '-944.64'],
    ['Total agreed', '3148.80'],
  ]);
  await app.setWithdrawn('bid', bid, true);
  expect(job.total()).toBeUndefined();
  await job.accept();
  expect([job.total(), job.pending(), job.paper()]).toEqual([
    40 * SHEET,
    [],
    expect.stringMatching(/Bid \d{5}-2/),
  ]);
});

test('of two bids accepted apart, the first counts, and both are kept under their own numbers', async () => {
  const { app, job } = await priced();
  const content = acceptedBid(job.job(), { companyName: '', companyPhone: '', logoHash: null, license: '' });
  const first = await app.addNumbered('bid', job.id, content, '1');
  app.clock.time += 1000;
  await app.addNumbered('bid', job.id, { ...content, paper: { ...content.paper, price: 100 } }, '1-K7F');
  expect(historyOf(job.project()).map(({ title, uncounted }) => [title.slice(10), !uncounted])).toEqual([
    ['1', true],
    ['1-K7F', false],
  ]);
  expect(job.total()).toBe(28 * SHEET);
  await app.setWithdrawn('bid', first, true);
  expect(job.total()).toBe(100);
});

test('a backup brings the agreement back, and a duplicate has none', async () => {
  const { app, job } = await agreed();
  await job.add('Basement', walls(16, 24));
  const change = await job.changeOrder();
  const other = await startApp();
  await restoreRecords(other.records, backupOf(app));
  const restored = agreeing(other, jobOn(other, job.id));
  expect([restored.total(), restored.pending(), restored.paper(change)]).toEqual([
    48 * SHEET,
    [],
    job.paper(change),
  ]);
  expect(historyOf(app.library.project(await app.duplicateProject(job.id)))).toEqual([]);
});

test('120 unlike rooms fit a bid and one change order, and past a record the bid is refused by name', async () => {
  const { app, job } = await priced();
  const kinds = [
    {},
    { board: 'moisture', use: 'bath' },
    { ceilingBoard: 'typeX', height: 10 },
    { corners: 2, finish: 3 },
  ];
  const rooms = Array.from({ length: 120 }, (_, at) => ({
    ...job.room('Den'),
    id: randomUUID(),
    label: `Unit ${200 + at}, second bedroom`,
    floor: `Floor ${at % 6}`,
    calculation: boxRoom(`${100 + at} 3/8"`, `${250 - at} 1/2"`, {
      ...kinds[at % 4],
      sheet: '4x12',
      doors: 1,
    }),
  }));
  await app.setTypedPrice(job.id, 9_000_000);
  await job.accept();
  const project = job.project();
  const large = agreeing(app, { ...job, project: () => ({ ...project, calculations: rooms }) });
  const bidOf = (calculations) =>
    acceptedBid(jobOf({ ...project, calculations }), { companyName: '', license: '' });
  expect(JSON.stringify(bidOf(rooms)).length).toBeLessThan(45_000);
  const change = await large.changeOrder(undefined, 100);
  expect(fitsRecord(app.records.get(change).body)).toBe(true);
  const tooMany = [...rooms, ...rooms, ...rooms].map((room) => ({ ...room, id: randomUUID() }));
  expect(() => bidOf(tooMany)).toThrow(/360 rooms.*two projects/);
}, 60_000);
