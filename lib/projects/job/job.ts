import { total } from '@/lib/lists';
import { roundUp, sum, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';

import { bidFor, type Bid } from '../bid';
import { orderFor, type Order } from '../order';
import { calculatorOf, hasPlan, isInOrder, type Project } from '../project';
import { sheetsIn, squareFeetIn } from './sheets';
import { boardsIn, stockingOf, type Stocking } from './stocking';

/** Everything that follows from a project's records. The screen, the CSV and the documents all read this. */
export type Job = {
  project: Project;
  order: Order;
  stocking: Stocking;
  bid: Bid;
  board: { sheets: number; squareFeet: number; pounds: number; buttJoints: number };
};

/** At each room's own weights. A spare weighs what the first room with its board says. */
function weightOf({ lines }: Order): number {
  const weights = lines.flatMap(({ board, sources, spares }) =>
    sources.map(({ saved: { calculation }, amount }, at) => {
      const calculator = board && calculatorOf(calculation);
      const input = calculator?.inputOf(calculation);
      const each = board && input ? calculator?.job?.poundsEach(input, board) : undefined;
      return each?.mul(amount.add(at ? 0 : spares)) ?? ZERO;
    }),
  );
  return roundUp(sum(weights));
}

/** A project is rebuilt whenever it changes, so its job never goes stale. */
export const jobOf = onceEach((project: Project): Job => {
  const order = orderFor(project);
  const stocking = stockingOf(project, order.lines);
  const boards = boardsIn(stocking.boards, stocking.sheets);
  const drawn = project.calculations.filter(isInOrder).filter(hasPlan);
  return {
    project,
    order,
    stocking,
    bid: bidFor(project, order),
    board: {
      sheets: sheetsIn(boards),
      squareFeet: squareFeetIn(boards),
      pounds: weightOf(order),
      buttJoints: total(drawn, ({ calculation }) => calculation.plan?.buttJoints ?? 0),
    },
  };
});
