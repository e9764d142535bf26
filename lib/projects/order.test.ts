import fc from 'fast-check';
import Papa from 'papaparse';

import { drywall } from '@/lib/calculators/drywall';
import { calculate } from '@/testing/calculate';

import { jobOf } from './job/job';
import { orderFor, quantityText } from './order';
import { orderCsv } from './order-export';
import { additionsText, orderNotes } from './order-notes';
import { supplierText } from './orders/wording';
import { addJob, ordering, room, startApp } from './testing/jobs';
import { nextOrder } from './testing/orders';

async function job(calculations, name = 'Smith') {
  const app = await startApp();
  const id = await addJob(
    app,
    name,
    Object.fromEntries(calculations.map((each, at) => [`Room ${at + 1}`, each])),
  );
  const project = () => app.library.project(id);
  return { app, id, project, order: () => orderFor(project()) };
}

test('ten closets order ten whole sheets, but one pail', async () => {
  const { order } = await job(Array(10).fill(ordering(['mud', '1/10', 'bulk'], ['board', '3/5'])));
  expect(order().lines.map((line) => [line.id, quantityText(line)])).toEqual([
    ['board', '10 units'],
    ['mud', '1 unit'],
  ]);
});

test('different boards never merge', async () => {
  // 352 sq ft and 10% is 12.1 sheets of 32 sq ft, or 8.07 of 48.
  const { order } = await job([room(), room(12, { sheet: '4x12' }), room()]);
  const boards = order().lines.filter((line) => line.units.one === 'sheet');
  expect(boards.map((line) => [quantityText(line), line.sources.map((source) => source.title)])).toEqual([
    ['9 sheets', ['Room 2']],
    ['26 sheets', ['Room 1', 'Room 3']],
  ]);
});

test('goods sold in parts round once, to their step', async () => {
  // Three slabs of 100/81 yd³ are 3.70 yd³.
  const slab = calculate('concrete', { length: 10, width: 10, thickness: 4 });
  expect((await job([slab, slab, slab])).order().lines.map(quantityText)).toEqual(['3.75 yd³']);
});

test('totals equal whole-number arithmetic', async () => {
  const { project } = await job([room()]);
  const [saved] = project().calculations;
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.integer({ min: 1, max: 9999 }), fc.boolean()), { minLength: 1 }),
      (rooms) => {
        const calculations = rooms.map(([parts, excluded]) => ({
          ...saved,
          excluded,
          calculation: ordering(['a', `${parts}/320`], ['b', `${parts}/320`, 'bulk']),
        }));
        const counted = rooms.filter(([, excluded]) => !excluded).map(([parts]) => parts);
        const add = (numbers) => numbers.reduce((a, b) => a + b, 0);
        const expected = [add(counted.map((parts) => Math.ceil(parts / 320))), Math.ceil(add(counted) / 320)];
        const { lines } = orderFor({ ...project(), calculations });
        expect(lines.map((line) => line.quantity.valueOf())).toEqual(counted.length ? expected : []);
      },
    ),
    { seed: 5, numRuns: 50 },
  );
});

async function pricedJob(name) {
  const made = await job(
    [ordering(['board', '55'], ['paint', '9/4', 'bulk', { step: '1/4' }], ['tape', '1', 'bulk'])],
    name,
  );
  await made.app.setPrice(made.id, 'board', 1498);
  await made.app.setPrice(made.id, 'paint', 3398);
  await made.app.putExtra(made.id, {
    id: 'x',
    kind: 'material',
    name: '@Delivery, "rear"',
    quantity: '1',
    unit: '',
    cents: 7500,
  });
  await made.app.setTaxRate(made.id, 8875);
  return made;
}

test('each line and the tax round half up to a cent', async () => {
  // 823.90 + 76.455 + 75.00 = 975.36 once the paint is rounded, and 8.875% of that is 86.5632.
  expect((await pricedJob()).order().cost).toEqual({
    subtotal: 97536,
    taxRate: 8875,
    tax: 8656,
    total: 106192,
    unpriced: 1,
  });
});

test("the supplier's text has no prices and no client", async () => {
  const { app, id, project } = await pricedJob();
  await app.sendLineTo(id, project().extras[0].id, 'drywall');
  await app.editProject(id, { client: 'Ann', phone: '555 0100', address: '12 Elm St' });
  expect(supplierText(nextOrder(jobOf(project()), { from: { name: 'Acme Drywall', phone: '' } }))).toBe(
    'Order for Smith\nNo. 1 · January 6, 2027\nDeliver to: 12 Elm St\n\n55 units: board\n2.25 units: paint\n1 unit: tape\n1: @Delivery, "rear"\n\nAcme Drywall',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s stays text in a spreadsheet', async (name) => {
  const { project } = await pricedJob(name);
  const rows = Papa.parse(orderCsv(jobOf(project())), { skipEmptyLines: true }).data;
  expect(rows[1]).toEqual([`'${name}`, 'board', '55', 'units', '14.98', '823.90', 'Room 1']);
  expect(rows[4][1]).toBe(`'@Delivery, "rear"`);
  expect(rows.at(-1)[5]).toBe('1061.92');
  expect(rows.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('a room orders the greater of its formula and its plan, and the line says what was added', async () => {
  // Two 8' walls less two doors are 86 sq ft, or 3 sheets with waste. Hung solid, they are 4 whole sheets.
  const hall = await drywall.withPlan(
    calculate('drywall', { mode: 'walls', 'walls.0.length': 8, 'walls.1.length': 8, doors: 2 }),
  );
  const [line] = (await job([hall, hall, room()])).order().lines;
  expect([quantityText(line), additionsText(line)]).toEqual([
    '21 sheets',
    'Includes 2 added to cover the plans',
  ]);
});

test('it says what adds nothing, and which concrete has no allowance', async () => {
  const slab = { length: 10, width: 10, thickness: 4 };
  const { project, order } = await job([
    calculate('stairs', { rise: 106 }),
    calculate('rafter', { run: 12, pitch: 6 }),
    calculate('concrete', slab),
    calculate('concrete', { ...slab, waste: 5 }),
  ]);
  expect(orderNotes(project(), order())).toEqual([
    'Room 1 and Room 2 add nothing to the order.',
    'The concrete for Room 3 has no allowance for spillage or grade.',
  ]);
});

test('a length with no price follows its kind of board by the square foot, unless its price was cleared', async () => {
  const { app, id, order } = await job([room(), room(12, { sheet: '4x12' }), room(12, { board: 'typeX' })]);
  const prices = () => order().lines.flatMap(({ board, cents }) => (board ? [cents] : []));
  await app.setPrice(id, 'board:regular:4x8', 1400);
  expect(prices()).toEqual([2100, 1400, null]);
  await app.setPrice(id, 'board:regular:4x12', null);
  expect(prices()).toEqual([null, 1400, null]);
});

test('no cell is longer than a spreadsheet holds', async () => {
  const { project } = await job([ordering(['board', '1'])]);
  const [saved] = project().calculations;
  const calculations = Array.from({ length: 600 }, (_, at) => ({
    ...saved,
    id: `${at}`,
    label: 'x'.repeat(60),
  }));
  const cell = Papa.parse(orderCsv(jobOf({ ...project(), calculations }))).data[1][6];
  expect(cell.length).toBeLessThanOrEqual(32_767);
  const [, rest] = /and (\d+) more$/.exec(cell);
  expect(cell.match(/x{60}/g).length + Number(rest)).toBe(600);
});
