import fc from 'fast-check';
import Papa from 'papaparse';

import { outline } from '@/lib/calculators/right-angle/testing/site';
import { orderCsv } from '@/lib/projects/order-export';
import { supplierText } from '@/lib/projects/orders/wording';
import { anyRoom, boxRoom, startJob } from '@/lib/projects/testing/houses';
import { startApp } from '@/lib/projects/testing/jobs';
import { nextOrder } from '@/lib/projects/testing/orders';
import { calculate } from '@/testing/calculate';

import { forTheCrew } from './for-the-crew';
import { reportHtml } from './template';
import { forClient, reportOf, textOf } from './testing/job';

const dollars = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
const halfUp = (numerator, denominator) => Math.floor((2 * numerator + denominator) / (2 * denominator));
const TYPED = { Zblades: 'material', Zdemo: 'labor', Zpermit: 'other', Zmarkup: undefined };

const cents = fc.integer({ min: 1, max: 9999 });
const anyBid = fc.record({
  rooms: fc.array(anyRoom, { minLength: 1, maxLength: 3 }),
  planned: fc.boolean(),
  prices: fc.array(cents, { minLength: 30, maxLength: 30 }),
  hanging: cents,
  tax: cents,
  markup: fc.integer({ min: 1, max: 50_000 }),
});

test('the screen, the CSV and the PDFs agree to the cent, and no cost reaches a client, a supplier or the crew', async () => {
  await fc.assert(
    fc.asyncProperty(anyBid, async ({ rooms, planned, prices, hanging, tax, markup }) => {
      const app = await startApp();
      const house = await startJob(app);
      const { id } = house;
      for (const { fields, floor } of rooms) await house.add('Room', calculate('drywall', fields), floor);
      await house.add('Slab', calculate('concrete', { length: 10, width: 10, thickness: 4 }));
      if (planned) await house.plan();
      await app.editProject(id, { client: 'Zclient', notes: 'Znotes' });
      const { lines } = house.job().order;
      for (const [at, line] of lines.entries()) await app.setPrice(id, line.id, prices[at]);
      for (const [name, kind] of Object.entries(TYPED))
        await app.putExtra(id, { id: name, name, kind, quantity: '1', unit: '', cents: 1000 });
      await Promise.all([
        app.setTaxRate(id, tax),
        app.setRate(id, 'hanging', hanging),
        app.setRate(id, 'markup', markup),
        app.setCharged(
          id,
          ['finishing', 'placing concrete'].map((name) => ({ id: name, name })),
          false,
        ),
      ]);

      const bought = lines.reduce(
        (sum, { quantity }, at) => sum + halfUp(quantity.valueOf() * 4 * prices[at], 4),
        2000,
      );
      const area = Object.entries(house.ordered()).reduce((sum, [board, sheets]) => {
        const [width, length] = board.split(':')[2].split('x').map(Number);
        const spares = house.job().stocking.spares.get(board) ?? 0;
        return sum + (sheets - spares) * length * (width === 54 ? 4.5 : width);
      }, 0);
      const cost = bought + halfUp(bought * tax, 100_000) + halfUp(area * hanging, 10) + 2000;
      const price = cost + halfUp(cost * markup, 100_000);

      const job = house.job();
      const read = (reader) => textOf(reportOf(job.project, { reader }));
      expect(job.bid.price).toBe(price);
      expect(Papa.parse(orderCsv(job), { skipEmptyLines: true }).data.at(-1)[5]).toBe(
        (price / 100).toFixed(2),
      );
      expect(read({ for: 'file', withPrices: true })).toContain(`Price ${dollars(price)}`);

      const client = read(forClient(job.project));
      expect(client.match(/\$[\d,.]+/g)).toEqual([dollars(price)]);
      expect(client).not.toMatch(/Z(?!client|demo)|markup|hanging|sheets/i);
      const order = nextOrder(job, { supplier: 'drywall' });
      for (const text of [read({ for: 'supplier', order }), supplierText(order)]) {
        expect(text).toContain('Zblades');
        expect(text).not.toMatch(/\$|Z(?!blades)|Ready-mix|[Mm]arkup|Hanging/);
      }
      expect(read({ for: 'crew', pages: await forTheCrew(house.job()) })).not.toMatch(
        /\$|Z[a-z]{4}|[Mm]arkup/,
      );
      expect(read({ for: 'file', withPrices: false })).not.toMatch(/\$|Z(?!blades|client)|[Mm]arkup/);
    }),
    { seed: 17, numRuns: 12 },
  );
});

test("the crew gets a page a floor, with each room's board, lid, level and code notes", async () => {
  const house = await startJob(await startApp());
  const cube = (more) => boxRoom(8, 8, { waste: 0, ...more });
  await house.add('<Den>', cube({ ceilingBoard: 'typeX', ceilingFraming: 24, finish: 5 }), '2nd floor');
  await house.add('Garage', cube({ use: 'garageUnder', ceilingBoard: 'typeX', finish: 1 }), '1st floor');
  await house.add('Store', cube({ ceiling: 'no', finish: 0 }), '1st floor');
  const report = reportOf(house.project(), { reader: { for: 'crew', pages: await forTheCrew(house.job()) } });
  const [first, second] = textOf(report).split('2nd floor');
  expect(first).toMatch(/1st floor 2 rooms, 18 sheets, 576 sq ft/);
  expect(first).toMatch(
    /Garage .* regular 8 @ 8' 5\/8" Type X 2 @ 8' .* Type X on 16" 1 320 .*fastened every 6".* Store .* None 0 256/,
  );
  expect(second).toMatch(/Den.* 1\/2" regular on 16" 5\/8" Type X on 24" 5 320 .*1 5\/8" for 5\/8" board/);
  expect(reportHtml(report)).not.toMatch(/<svg|<Den>/);
});

test("the crew gets every piece of a room that is ticked for it, and a layout's drawing and pulls", async () => {
  const house = await startJob(await startApp());
  const drawn = new Set([(await house.add('Den', boxRoom(8, 8))).id]);
  await house.add('Hall', boxRoom(8, 8));
  await house.add('Slab', calculate('right-angle', { a: 16, b: 12 }));
  const pages = await forTheCrew(house.job(), { drawn });
  const report = reportOf(house.project(), { reader: { for: 'crew', pages } });
  // An 8' cube with no floor is ten whole sheets.
  expect(textOf(report).match(/[A-Z] 96" × 48" Sheet \d+/g)).toHaveLength(10);
  expect(textOf(report)).toMatch(/Slab.*BD 20'/);
  // The floor, five surfaces and the layout.
  expect(reportHtml(report).match(/<svg/g)).toHaveLength(7);
});

test("a project's name stays text in the rule that heads each page", async () => {
  const house = await startJob(await startApp(), '"; } </style> 🏠');
  expect(reportHtml(reportOf(house.project()))).toContain(
    String.raw`content: "\000022\00003b\000020\00007d\000020\00003c\00002fstyle\00003e\000020\01f3e0";`,
  );
});

test("the file's copy says what the order has for a room, where that is not its gold quantity", async () => {
  const house = await startJob(await startApp());
  await house.add('Den', boxRoom(16, 16, { ceiling: 'no', waste: 0 }));
  expect(textOf(reportOf(house.project()))).not.toMatch(/The order has/);
  await house.add(
    'Nook',
    calculate('drywall', { mode: 'walls', 'walls.0.length': 8, 'walls.1.length': 8, doors: 2 }),
  );
  expect(textOf(reportOf(house.project()))).toMatch(
    /Nook.*3 sheets.*The order has 4 sheets, to cover its plan/s,
  );
});

test('a stocking list with more boards than a page is wide is split between types', async () => {
  const house = await startJob(await startApp());
  for (const board of ['regular', 'moisture', 'typeX', 'ceiling'])
    for (const sheet of ['4x8', '4x9', '4x10', '4x12', '4x14'])
      await house.add(
        'Room',
        calculate('drywall', {
          mode: 'tally',
          'tally.0.board': board,
          'tally.0.sheet': sheet,
          'tally.0.count': 1,
        }),
      );
  const paper = reportHtml(
    reportOf(house.project(), { reader: { for: 'supplier', order: nextOrder(house.job()) } }),
  );
  const totals = [...paper.matchAll(/<tr class="total">.*?<td>(\d+)<\/td>\s*<\/tr>/gs)];
  expect(totals.map(([, sheets]) => sheets)).toEqual(['15', '5']);
});

test("the crew's copy of a long layout keeps a line for each pull", async () => {
  const house = await startJob(await startApp());
  await house.add(
    'House',
    calculate('right-angle', outline('48 left 20 right 4 left 22 left 24 left 12 right 28 left 30 left')),
  );
  const classOf = (reader) =>
    /<article class="([^"]*)"/.exec(reportHtml(reportOf(house.project(), { reader })))[1];
  expect(classOf({ for: 'crew', pages: await forTheCrew(house.job()) })).not.toContain('long');
});
