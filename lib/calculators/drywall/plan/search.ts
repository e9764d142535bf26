import { faultsIn, jointRun, type Joints } from './joints';
import { cheapestCut, EMPTY_PILE, takeCut, type Pile, type Stock, type OffcutValuation } from './offcuts';
import { blankFor, runsOf, sheetLength, sheetWidth, type Run } from './runs';
import { safestJoints } from './safest-joints';
import type { Rectangle, Surface } from './surfaces';

export type Blank = Rectangle & { run: Run };
/** `sheet` counts from 0 for each board; `x` and `y` are the blank's place in that sheet. */
export type Placed = { blank: Blank; sheet: number; x: number; y: number };
export type Arrangement = { joints: Joints; placed: Placed[]; sheets: number };

/** `jointCost` is in sheets. `backwards` joints the last surface first. */
type Tactic = OffcutValuation & { jointCost: number; backwards: boolean };

const FEWEST_JOINTS: Tactic = { jointCost: 2, keep: 0.9, shortLoss: 0.3, narrowLoss: 0.2, backwards: false };

// Picked from random settings for how well each makes up for those before it. A large job tries only the first few.
const TACTICS: Tactic[] = [
  { jointCost: 0.005, keep: 0.8, shortLoss: 0.5, narrowLoss: 0.2, backwards: true },
  { jointCost: 0.005, keep: 1, shortLoss: 0.2, narrowLoss: 0.2, backwards: false },
  FEWEST_JOINTS,
  { jointCost: 0.005, keep: 0.9, shortLoss: 0.1, narrowLoss: 0.4, backwards: true },
  { jointCost: 0.1, keep: 0.9, shortLoss: 0.3, narrowLoss: 0.4, backwards: false },
  { jointCost: 0.02, keep: 0.7, shortLoss: 0.5, narrowLoss: 0.4, backwards: true },
  { jointCost: 0.04, keep: 0.9, shortLoss: 0.05, narrowLoss: 0.05, backwards: true },
  { jointCost: 0.005, keep: 0.9, shortLoss: 0.3, narrowLoss: 0.4, backwards: false },
];

const BEST_FIT: OffcutValuation = { keep: 0.5, shortLoss: 0.5, narrowLoss: 0.3 };

// Work is bounded by count, never by the clock, so that a room always gets the same plan.
const STUD_BUDGET = 3000;
const SWEEP_BUDGET = 1_000_000;
const MAX_SWEEP_CASES = 1024;
const RECUT_BUDGET = 2000;

const total = <Item>(items: readonly Item[], sizeOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + sizeOf(item), 0);
const stopsIn = (runs: readonly Run[]) => total(runs, ({ studs }) => studs.length + 1);

function blanksOf(runs: readonly Run[], joints: Joints): Blank[] {
  const blanks: Blank[] = [];
  for (const run of runs) {
    let from = run.x0;
    for (const to of [...(joints.get(run) ?? []), run.x1]) {
      const { x0, x1, y0, y1 } = blankFor(run, from, to);
      if (y1 > y0) blanks.push({ x0, x1, y0, y1, run });
      from = to;
    }
  }
  return blanks;
}

function cutInOrder(blanks: readonly Blank[], joints: Joints, stock: Stock): Arrangement {
  let pile = EMPTY_PILE;
  const placed = blanks.map((blank) => {
    const [length, height] = [blank.x1 - blank.x0, blank.y1 - blank.y0];
    const cut = cheapestCut(stock, pile, length, height);
    const { sheet, x, y } = cut.from ?? { sheet: pile.sheets, x: 0, y: 0 };
    pile = takeCut(stock, pile, cut, length, height);
    return { blank, sheet, x, y };
  });
  return { joints, placed, sheets: pile.sheets };
}

/** Once every piece is known, cutting the largest first often beats cutting them as they come. */
function cutLargestFirst(blanks: readonly Blank[], joints: Joints, stock: Stock): Arrangement {
  const sorted = [...blanks].sort((a, b) => b.y1 - b.y0 - (a.y1 - a.y0) || b.x1 - b.x0 - (a.x1 - a.x0));
  const leastLength = sorted.reduce((least, { x0, x1 }) => Math.min(least, x1 - x0), Infinity);
  return cutInOrder(sorted, joints, { ...stock, ...BEST_FIT, leastLength });
}

function jointSurface(runs: Run[], start: Joints, stock: Stock, pile: Pile, jointCost: number) {
  const joints = new Map(start);
  for (const run of runs) {
    const jointed = jointRun(run, joints, stock, pile, jointCost);
    joints.set(run, jointed.chosen);
    pile = jointed.pile;
  }
  return { joints, pile, faults: faultsIn(runs, joints) };
}

const byFewestSheets = (a: Arrangement, b: Arrangement) =>
  a.sheets - b.sheets || a.placed.length - b.placed.length;

/** The better of cutting the pieces in the order of `runs` and largest first. */
function cutUp(runs: readonly Run[], joints: Joints, stock: Stock): Arrangement {
  const blanks = blanksOf(runs, joints);
  const [sorted, inOrder] = [cutLargestFirst(blanks, joints, stock), cutInOrder(blanks, joints, stock)];
  return sorted.sheets <= inOrder.sheets ? sorted : inOrder;
}

/** Hangs each run in as few pieces as it can take, wherever that costs no sheet. */
function withFewerJoints(runs: readonly Run[], arrangement: Arrangement, stock: Stock): Arrangement {
  let best = arrangement;
  let budget = RECUT_BUDGET;
  const spare = (run: Run) =>
    (best.joints.get(run)?.length ?? 0) + 1 - Math.ceil((run.x1 - run.x0) / stock.length);
  for (const run of runs.filter((each) => spare(each) > 0).sort((a, b) => spare(b) - spare(a))) {
    if (budget < best.placed.length) break;
    const { chosen } = jointRun(run, best.joints, stock, EMPTY_PILE, FEWEST_JOINTS.jointCost);
    if (chosen.length >= (best.joints.get(run)?.length ?? 0)) continue;
    budget -= best.placed.length;
    const recut = cutUp(runs, new Map(best.joints).set(run, chosen), stock);
    if (byFewestSheets(recut, best) < 0) best = recut;
  }
  return best;
}

/** Joints and cuts for surfaces that share one board: the fewest sheets found, and then the fewest end joints. */
export function arrange(surfaces: readonly [Surface, ...Surface[]]): Arrangement {
  const groups = surfaces.map(runsOf);
  const runs = groups.flat();
  const [length, height] = [sheetLength(surfaces[0]), sheetWidth(surfaces[0])];
  const leastLength = runs.reduce((least, run) => Math.min(least, run.x1 - run.x0, run.surface.bay), length);
  const leastHeight = runs.reduce((least, run) => Math.min(least, run.y1 - run.y0), height / 4);
  const stockFor = ({ keep, shortLoss, narrowLoss }: OffcutValuation): Stock => ({
    keep,
    shortLoss,
    narrowLoss,
    length,
    height,
    leastLength,
    leastHeight,
  });

  const sweepWork = total(groups, (group) => stopsIn(group) * group.length);
  const maxCases = Math.min(MAX_SWEEP_CASES, Math.ceil(SWEEP_BUDGET / sweepWork));
  const safest = new Map<Run[], Joints>();

  function attempt(tactic: Tactic) {
    const stock = stockFor(tactic);
    const order = tactic.backwards ? [...groups].reverse() : groups;
    const joints: Joints = new Map();
    let pile = EMPTY_PILE;
    let faults = 0;
    for (const group of order) {
      let jointed = jointSurface(group, new Map(), stock, pile, tactic.jointCost);
      if (jointed.faults) {
        const safe = safest.get(group) ?? safestJoints(group, jointed.joints, maxCases);
        safest.set(group, safe);
        // Rejointing a run among settled neighbours can only keep or lessen the faults.
        if (faultsIn(group, safe) < jointed.faults)
          jointed = jointSurface(group, safe, stock, pile, tactic.jointCost);
      }
      jointed.joints.forEach((own, run) => joints.set(run, own));
      pile = jointed.pile;
      faults += jointed.faults;
    }
    const ordered = order.flat();
    return { faults, ordered, stock, arrangement: cutUp(ordered, joints, stock) };
  }

  const best = TACTICS.slice(0, Math.max(1, STUD_BUDGET / stopsIn(runs)))
    .map(attempt)
    .reduce((kept, next) =>
      (next.faults - kept.faults || byFewestSheets(next.arrangement, kept.arrangement)) < 0 ? next : kept,
    );
  return withFewerJoints(best.ordered, best.arrangement, best.stock);
}
