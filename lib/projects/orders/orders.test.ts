import fc from 'fast-check';
import Papa from 'papaparse';

import { NO_TICKS } from '@/lib/calculation/ticks';
import { findCalculator } from '@/lib/calculators/catalogue';
import { reportOf, textOf } from '@/lib/report/testing/job';
import { calculate } from '@/testing/calculate';

import { userEdit } from '../job/catch-up';
import { orderCsv } from '../order-export';
import { overOrdered, stillToOrder } from './due';
import { linesOf, stockingOfOrder, supplierText } from './wording';
import { anyRoom, boxRoom, jobOn, startJob } from '../testing/houses';
import { startApp } from '../testing/jobs';
import { markOrdered, nextOrder } from '../testing/orders';

const byId = (lines) =>
  Object.fromEntries(lines.map(({ id, line, quantity }) => [id ?? line.id, quantity.valueOf()]));
const sent = ({ content }) => byId(linesOf(content));
const TWELVES = 'board:regular:4x12';

async function change(app, house, label, changes) {
  const saved = house.room(label);
  const calculation = await findCalculator('drywall').load().change(saved.calculation, changes, NO_TICKS);
  const edits = [userEdit(house.project(), saved, calculation)];
  await app.editRooms(edits);
  await house.bringUpToDate();
  return edits;
}

/** A 12×12 room is 528 sq ft, or 11 sheets of 4×12 with no waste. */
async function twoFloors() {
  const app = await startApp();
  const house = await startJob(app, 'Alder Court');
  await house.add('Den', boxRoom(12, 12), '1st floor');
  await house.add('Kitchen', boxRoom(12, 12), '1st floor');
  await house.add('Bedroom', boxRoom(12, 12), '2nd floor');
  await house.plan({ stock: '12' });
  return { app, house };
}

it('rounds spares and supplies once over the floors', async () => {
  const { app, house } = await twoFloors();
  const first = await markOrdered(app, house, { floors: ['1st floor'] });
  // 1,056 sq ft take 391 ft of tape and 10.6 gal; 1,584 take 586 ft and 15.8 gal.
  expect(Object.values(sent(first))).toEqual([23, 5, 2, 3]);
  const rest = await markOrdered(app, house, { floors: ['2nd floor'] });
  expect(Object.values(sent(rest))).toEqual([11, 5, 1, 1]);
  expect([first.number, rest.number, stillToOrder(house.job()), overOrdered(house.job())]).toEqual([
    '1',
    '2',
    [],
    [],
  ]);
});

it('orders three sheets for a room that is three short, and only with its own floor', async () => {
  const { app, house } = await twoFloors();
  await app.editProject(house.id, { address: '418 Alder Court' });
  await markOrdered(app, house, { floors: ['1st floor'] });
  await change(app, house, 'Kitchen', { extraSheets: '3' });
  expect(sent(await markOrdered(app, house, { floors: ['2nd floor'] }))[TWELVES]).toBe(11);
  await change(app, house, 'Bedroom', { extraSheets: '1' });
  const choices = { floors: ['1st floor'], deliverOn: '2027-01-14', note: 'Side door' };
  expect(supplierText({ ...nextOrder(house.job(), choices), number: '3' })).toBe(
    `Order for Alder Court
No. 3 · January 6, 2027
Deliver to: 418 Alder Court
Deliver on: Thursday, January 14
For: Kitchen (1st floor)
In addition to orders 1 and 2

Note: Side door

3 sheets: Drywall, 1/2" regular 4×12`,
  );
});

it('says what is over, and takes it off the next order', async () => {
  const { app, house } = await twoFloors();
  await house.add('Study', boxRoom(12, 12), '2nd floor');
  await house.add('Loft', boxRoom(12, 12), '2nd floor');
  await app.setSpares(house.id, 0);
  await markOrdered(app, house, { floors: ['1st floor'] });
  await app.deleteCalculation(house.room('Den').id);
  const next = nextOrder(house.job(), { floors: ['2nd floor'] });
  expect(sent(next)[TWELVES]).toBe(22);
  expect(supplierText(next)).toContain(
    `Loft: 1/2" regular 11 @ 12'\n\nOf these, already on site: 1/2" regular 11 @ 12'`,
  );
  await markOrdered(app, house);
  await app.editCalculation(house.room('Loft').id, { excluded: true });
  expect(byId(overOrdered(house.job()))[TWELVES]).toBe(11);
});

it('changes only the rooms not yet ordered when the yard runs out, and the rest once that order is withdrawn', async () => {
  const { app, house } = await twoFloors();
  const order = await markOrdered(app, house, { floors: ['1st floor'] });
  const boardOf = (label) => house.room(label).calculation.results.materials[0].id;
  await house.plan({ stock: '8' });
  await house.add('Cellar', boxRoom(8, 8), 'Basement');
  await change(app, house, 'Den', { finish: '5' });
  const EIGHTS = 'board:regular:4x8';
  expect(['Den', 'Kitchen', 'Bedroom', 'Cellar'].map(boardOf)).toEqual([TWELVES, TWELVES, EIGHTS, EIGHTS]);
  expect(Object.keys(byId(stillToOrder(house.job())))).not.toContain(TWELVES);

  await change(app, house, 'Kitchen', { stock: '8' });
  expect(boardOf('Kitchen')).toBe(EIGHTS);

  await app.setWithdrawn('order', order.id, true);
  await house.bringUpToDate();
  expect(boardOf('Den')).toBe(EIGHTS);
  expect(byId(stillToOrder(house.job()))).toEqual(byId(house.job().order.lines));
  expect((await markOrdered(app, house)).number).toBe('2');
  expect(supplierText(house.project().orders[0])).toMatch(/^Withdrawn on .*Do not deliver/);
});

it('takes three more sheets for an ordered room in a length that the yard still has, until that is undone', async () => {
  const { app, house } = await twoFloors();
  await change(app, house, 'Den', { extraSheets: '1' });
  await markOrdered(app, house);
  await house.plan({ stock: '8,10' });
  expect(stillToOrder(house.job())).toEqual([]);
  const edits = await change(app, house, 'Kitchen', { extraSheets: '3' });
  expect([byId(stillToOrder(house.job())), overOrdered(house.job())]).toEqual([
    { 'board:regular:4x10': 3 },
    [],
  ]);
  const order = await markOrdered(app, house);
  await house.plan({ stock: '8,12' });
  expect([stillToOrder(house.job()), overOrdered(house.job())]).toEqual([[], []]);
  await app.undoRoomEdits(edits);
  expect(byId(overOrdered(house.job()))).toEqual(sent(order));
});

it('gives each pour all its ready-mix, since what is left of the last has set', async () => {
  const app = await startApp();
  const house = await startJob(app);
  // 9' × 9' × 4 1/2" is 1.125 yd³.
  const slab = calculate('concrete', { length: 9, width: 9, thickness: 4.5 });
  await house.add('Patio', slab);
  await markOrdered(app, house);
  await house.add('Shed', slab);
  expect(Object.values(sent(await markOrdered(app, house)))).toEqual([1.25]);
  expect(stillToOrder(house.job())).toEqual([]);
});

it('prints an order as it was, keeps it in the CSV, stores a double tap once, and leaves it out of a duplicate', async () => {
  const { app, house } = await twoFloors();
  const { content } = nextOrder(house.job(), { note: '=<u>Gate</u>', from: { name: 'Acme', phone: '' } });
  await Promise.all([1, 2].map(() => app.addNumbered('order', house.id, content, '1')));
  const read = ({ project }) => {
    const [order, ...others] = project().orders;
    return [others, supplierText(order), textOf(reportOf(project(), { reader: { for: 'supplier', order } }))];
  };
  const before = read(house);
  expect(before[0]).toEqual([]);
  expect(before[2]).toMatch(/Acme.*Order 1 ·.*Note: =<u>Gate<\/u>.*34 sheets.*Den 11.*Spares 1 1 Total 34/);

  await app.editProject(house.id, { name: 'Lot 9', address: 'Elsewhere' });
  await app.deleteCalculation(house.room('Den').id);
  const restarted = jobOn(await startApp(app.storage), house.id);
  expect(read(restarted)).toEqual(before);
  const rows = Papa.parse(orderCsv(restarted.job())).data.map((row) => row.slice(1, 4).join());
  expect(rows).toEqual(
    expect.arrayContaining([
      'Order 1: Drywall, 1/2" regular 4×12,34,sheets',
      'Over: Drywall, 1/2" regular 4×12,11,sheets',
    ]),
  );
  expect(app.library.project(await app.duplicateProject(house.id)).orders).toEqual([]);
});

it('keeps an order for 500 rooms with the longest names in one record', async () => {
  const app = await startApp();
  const house = await startJob(app);
  const calculation = await findCalculator('drywall')
    .load()
    .withPlan(boxRoom(21, 13, { sheet: 'mixed', stock: '8,10,12,14,16' }));
  await app.records.edit((batch) => {
    for (let at = 0; at < 500; at++) {
      const room = {
        label: String(at).padEnd(60, 'x'),
        floor: `Floor ${at % 20}`,
        createdAt: at,
        calculation,
      };
      batch.put('calculation', app.newId(), { projectId: house.id, ...room });
    }
  });
  const order = await markOrdered(app, house, { note: 'x'.repeat(2000) });
  expect(stockingOfOrder(order.content).floors.flatMap(({ rooms }) => rooms)).toHaveLength(500);
});

it('sends orders that add up to the job, whichever floors go first and whatever lengths the yard loses', async () => {
  const step = fc.record({
    floors: fc.subarray(['', '1st floor', '2nd floor'], { minLength: 1, maxLength: 2 }),
    room: anyRoom,
    stock: fc.constantFrom('8,12', '8,10,12,14', '12,16'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyRoom, { minLength: 2, maxLength: 3 }),
      fc.array(step, { minLength: 2, maxLength: 3 }),
      async (rooms, steps) => {
        const app = await startApp();
        const house = await startJob(app);
        const add = ({ fields, floor }) => house.add('Room', calculate('drywall', fields), floor);
        for (const room of rooms) await add(room);
        await house.plan();
        await app.putExtra(house.id, {
          id: 'bead',
          kind: 'material',
          name: 'Bead',
          quantity: '2.5',
          unit: '',
          cents: null,
        });
        for (const { floors, room, stock } of steps) {
          await markOrdered(app, house, { floors });
          expect(sent(nextOrder(house.job(), { floors }))).toEqual({});
          await add(room);
          await house.plan({ stock });
        }
        await markOrdered(app, house);
        const sums = {};
        for (const order of house.project().orders) {
          for (const [id, quantity] of Object.entries(sent(order))) sums[id] = (sums[id] ?? 0) + quantity;
          expect([...stockingOfOrder(order.content).onSite.values()].filter(Boolean)).toEqual([]);
        }
        expect(sums).toEqual(byId(house.job().order.lines));
      },
    ),
    { seed: 26, numRuns: 10 },
  );
});
