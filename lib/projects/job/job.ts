import type Fraction from 'fraction.js';

import type { Calculation } from '@/lib/calculation/calculation';
import { total } from '@/lib/lists';
import { roundUp, sum, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';

import { bidFor, type Bid } from '../bid';
import { tradeOf } from '../labor';
import { orderFor, type Order } from '../order';
import { isInOrder, type Project, type Readable } from '../project';
import { boardFor, sheetsIn, squareFeetIn, type BoardCount } from './sheets';
import { boardsIn, stockingOf, type Stocking } from './stocking';

/** Everything that follows from a project's records. The screen, the CSV and the documents all read this. */
export type Job = {
  project: Project;
  order: Order;
  stocking: Stocking;
  bid: Bid;
  board: { sheets: number; squareFeet: number; pounds: number; buttJoints: number };
};

function poundsOf(calculation: Calculation, { board, sheets }: BoardCount): Fraction {
  const trade = tradeOf(calculation);
  return trade?.job.poundsEach(trade.input, board).mul(sheets) ?? ZERO;
}

const poundsIn = onceEach((calculation: Calculation) =>
  sum(boardFor(calculation).map((count) => poundsOf(calculation, count))),
);

/** At each room's own weights. A spare weighs what the first room with its board says. */
function weightOf(rooms: readonly Readable[], { lines }: Order): number {
  const spares = lines.flatMap(({ board, sources: [first], spares: sheets }) =>
    board && first && sheets ? poundsOf(first.saved.calculation, { board, sheets }) : [],
  );
  return roundUp(sum([...rooms.map(({ calculation }) => poundsIn(calculation)), ...spares]));
}

/** A project is rebuilt whenever it changes, so its job never goes stale. */
export const jobOf = onceEach((project: Project): Job => {
  const order = orderFor(project);
  const stocking = stockingOf(project, order.lines);
  const boards = boardsIn(stocking.boards, stocking.sheets);
  const rooms = project.calculations.filter(isInOrder);
  let bid: Bid | undefined;
  return {
    project,
    order,
    stocking,
    // The rooms and the order are shown without it.
    get bid() {
      return (bid ??= bidFor(project, order));
    },
    board: {
      sheets: sheetsIn(boards),
      squareFeet: squareFeetIn(boards),
      pounds: weightOf(rooms, order),
      buttJoints: total(rooms, ({ calculation }) => calculation.plan?.buttJoints ?? 0),
    },
  };
});
