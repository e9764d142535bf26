import type { Rectangle, Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { total } from '@/lib/lists';

import { faultsIn, jointRun, safestJoints, type Joints } from './joints';
import { afterCut, sourceOf, type Pile, type Stock } from './offcuts';
import { blankFor, runsOf, sheetOf, type Run } from './runs';

/** The cost of a joint in sheets, the three values of `Stock`, and whether the last surface is jointed first. */
const TACTICS = [
  [0.005, 0.8, 0.5, 0.2, true],
  [0.005, 1, 0.2, 0.2, false],
  [2, 0.9, 0.3, 0.2, false],
  [0.005, 0.9, 0.1, 0.4, true],
  [0.1, 0.9, 0.3, 0.4, false],
  [0.02, 0.7, 0.5, 0.4, true],
  [0.04, 0.9, 0.05, 0.05, true],
  [0.005, 0.9, 0.3, 0.4, false],
] as const;
const EMPTY: Pile = { offcuts: [], sheets: 0 };

const stopsIn = (runs: readonly Run[]) => total(runs, ({ studs }) => studs.length + 1);
const least = (values: number[]) => values.reduce((a, b) => Math.min(a, b), Infinity);

function cutInOrder(blanks: (Rectangle & { run: Run })[], stock: Stock) {
  let pile = EMPTY;
  const placed = blanks.map((blank) => {
    const piece = { length: blank.x1 - blank.x0, height: blank.y1 - blank.y0 };
    const { from } = sourceOf(stock, pile, piece);
    pile = afterCut(stock, pile, from, piece);
    return { ...blank, from };
  });
  return { placed, sheets: pile.sheets };
}

/** The better of cutting the pieces in the order of `runs` and largest first. */
function cutUp(runs: Run[], joints: Joints, stock: Stock) {
  const blanks = runs
    .flatMap((run) =>
      [...(joints.get(run) ?? []), run.x1].map((to, at, ends) => ({
        ...blankFor(run, ends[at - 1] ?? run.x0, to),
        run,
      })),
    )
    .filter(({ y0, y1 }) => y1 > y0);
  const inOrder = cutInOrder(blanks, stock);
  blanks.sort((a, b) => b.y1 - b.y0 - (a.y1 - a.y0) || b.x1 - b.x0 - (a.x1 - a.x0));
  const needed = { ...stock.least, length: least(blanks.map(({ x0, x1 }) => x1 - x0)) };
  const sorted = cutInOrder(blanks, { ...stock, least: needed, keep: 0.5, shortLoss: 0.5, narrowLoss: 0.3 });
  return { runs, joints, stock, ...(sorted.sheets <= inOrder.sheets ? sorted : inOrder) };
}
type Layout = ReturnType<typeof cutUp>;

const byThrift = (a: Layout, b: Layout) => a.sheets - b.sheets || a.placed.length - b.placed.length;

/** Hangs each run in as few pieces as it can take, wherever that costs no sheet. */
function withFewerJoints(best: Layout): Layout {
  const { runs, stock } = best;
  const jointsIn = (run: Run) => best.joints.get(run)?.length ?? 0;
  const spare = (run: Run) => jointsIn(run) + 1 - Math.ceil((run.x1 - run.x0) / stock.length);
  let budget = 2000;
  for (const run of runs.filter((each) => spare(each) > 0).sort((a, b) => spare(b) - spare(a))) {
    if (budget < best.placed.length) break;
    const { chosen } = jointRun(run, best.joints, stock, EMPTY, 2);
    if (chosen.length >= jointsIn(run)) continue;
    budget -= best.placed.length;
    const recut = cutUp(runs, new Map(best.joints).set(run, chosen), stock);
    if (byThrift(recut, best) < 0) best = recut;
  }
  return best;
}

/** Joints and cuts for surfaces that share one board. */
export function layOut(surfaces: readonly [Surface, ...Surface[]]): Layout {
  const groups = surfaces.map(runsOf);
  const runs = groups.flat();
  const { length, height } = sheetOf(surfaces[0]);
  const needed = {
    length: least([length, ...runs.map(({ x0, x1, surface }) => Math.min(x1 - x0, surface.bay))]),
    height: least([height / 4, ...runs.map(({ y0, y1 }) => y1 - y0)]),
  };
  const maxCases = Math.min(1024, Math.ceil(1e6 / total(groups, (group) => stopsIn(group) * group.length)));
  const safest = new Map<Run[], Joints>();

  function attempt([jointCost, keep, shortLoss, narrowLoss, backwards]: (typeof TACTICS)[number]) {
    const stock = { length, height, least: needed, keep, shortLoss, narrowLoss };
    const order = backwards ? [...groups].reverse() : groups;
    const all: Joints = new Map();
    let pile = EMPTY;
    for (const group of order) {
      const before = pile;
      const jointFrom = (start: Joints) => {
        const joints = new Map(start);
        pile = before;
        for (const run of group) {
          const jointed = jointRun(run, joints, stock, pile, jointCost);
          joints.set(run, jointed.chosen);
          pile = jointed.pile;
        }
        return joints;
      };
      const found = jointFrom(new Map());
      const faults = faultsIn(group, found);
      if (faults && !safest.has(group)) safest.set(group, safestJoints(group, found, length, maxCases));
      const safe = safest.get(group) ?? found;
      (faultsIn(group, safe) < faults ? jointFrom(safe) : found).forEach((own, run) => all.set(run, own));
    }
    return { ...cutUp(order.flat(), all, stock), faults: faultsIn(runs, all) };
  }

  return withFewerJoints(
    TACTICS.slice(0, Math.max(1, 3000 / stopsIn(runs)))
      .map(attempt)
      .reduce((kept, next) => ((next.faults - kept.faults || byThrift(next, kept)) < 0 ? next : kept)),
  );
}
