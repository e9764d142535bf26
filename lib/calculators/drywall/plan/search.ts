import { groupBy, total } from '@/lib/lists';
import { reportProgress, type StepsWithProgress } from '@/lib/steps';

import type { Cutting } from './improve';
import { faultsIn, jointRun, tooSmallIn, type JointCosts, type Joints } from './joints';
import { cheapestCut, EMPTY_PILE, takeCut, type Pile, type Stock, type OffcutValuation } from './offcuts';
import type { Placed } from './packing';
import { blanksOf, leastJoints, type Blank, type Run } from './runs';
import { safestJoints } from './safest-joints';
import type { Supplied } from './supply';

/** `sheet` counts from 0. */
type Arrangement = { joints: Joints; placed: (Placed & { sheet: number })[]; sheets: number };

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

// With several lengths to choose from, no saving of board is worth a butt joint.
const MIXED: Tactic = { ...FEWEST_JOINTS, jointCost: 20 };
const CROWDING_COST = 0.05;

const BEST_FIT: OffcutValuation = { keep: 0.5, shortLoss: 0.5, narrowLoss: 0.3 };

// Work is bounded by count, never by the clock, so that a room always gets the same plan.
const STUD_BUDGET = 3000;
const SWEEP_BUDGET = 1_000_000;
const MAX_SWEEP_CASES = 1024;
const RECUT_BUDGET = 2000;

const stopsIn = (runs: readonly Run[]) => total(runs, ({ studs }) => studs.length + 1);

const allBlanks = (runs: readonly Run[], joints: Joints) =>
  runs.flatMap((run) => blanksOf(run, joints.get(run)));

function cutInOrder(blanks: readonly Blank[], joints: Joints, stock: Stock): Arrangement {
  let pile = EMPTY_PILE;
  const placed = blanks.map((blank) => {
    const { length, height } = blank;
    const cut = cheapestCut(stock, pile, length, height);
    const { sheet, x, y } = cut.from ?? { sheet: pile.sheets, x: 0, y: 0 };
    pile = takeCut(stock, pile, cut, length, height);
    return { blank, sheet, x, y };
  });
  return { joints, placed, sheets: pile.sheets };
}

/** Once every piece is known, cutting the largest first often beats cutting them as they come. */
function cutLargestFirst(blanks: readonly Blank[], joints: Joints, stock: Stock): Arrangement {
  const sorted = [...blanks].sort((a, b) => b.height - a.height || b.length - a.length);
  const leastLength = sorted.reduce((least, { length }) => Math.min(least, length), Infinity);
  return cutInOrder(sorted, joints, { ...stock, ...BEST_FIT, leastLength });
}

const STOPS_PER_STEP = 60;

function* jointSurface(
  runs: Run[],
  start: Joints,
  stock: Stock,
  pile: Pile,
  costs: JointCosts,
  done: number,
) {
  const joints = new Map(start);
  let stops = 0;
  for (const run of runs) {
    const jointed = jointRun(run, joints, stock, pile, costs);
    joints.set(run, jointed.chosen);
    pile = jointed.pile;
    stops += run.studs.length + 1;
    if (stops < STOPS_PER_STEP) continue;
    stops = 0;
    yield done;
  }
  return { joints, pile, faults: faultsIn(runs, joints) };
}

const byFewestSheets = (a: Arrangement, b: Arrangement) =>
  a.sheets - b.sheets || a.placed.length - b.placed.length;

/** The better of cutting the pieces in the order of `runs` and largest first. */
function cutUp(runs: readonly Run[], joints: Joints, stock: Stock): Arrangement {
  const blanks = allBlanks(runs, joints);
  const [sorted, inOrder] = [cutLargestFirst(blanks, joints, stock), cutInOrder(blanks, joints, stock)];
  return sorted.sheets <= inOrder.sheets ? sorted : inOrder;
}

/** Hangs each run in as few pieces as it can take, wherever that costs no sheet. */
function* withFewerJoints(
  runs: readonly Run[],
  arrangement: Arrangement,
  stock: Stock,
  crowdingCost: number,
): StepsWithProgress<Arrangement> {
  let best = arrangement;
  let budget = RECUT_BUDGET;
  const spare = (run: Run) => (best.joints.get(run)?.length ?? 0) - leastJoints(run);
  for (const run of runs.filter((each) => spare(each) > 0).sort((a, b) => spare(b) - spare(a))) {
    if (budget < best.placed.length) break;
    yield 1;
    const { chosen } = jointRun(run, best.joints, stock, EMPTY_PILE, { ...FEWEST_JOINTS, crowdingCost });
    if (chosen.length >= (best.joints.get(run)?.length ?? 0)) continue;
    budget -= best.placed.length;
    const recut = cutUp(runs, new Map(best.joints).set(run, chosen), stock);
    if (byFewestSheets(recut, best) < 0) best = recut;
  }
  return best;
}

function cuttingOf({ joints, placed }: Arrangement, { length, height }: Stock): Cutting {
  const sheets = [...groupBy(placed, ({ sheet }) => sheet).values()].map((own) => ({
    length,
    placed: own,
    spare: length * height - total(own, ({ blank }) => blank.length * blank.height),
    opened: null,
  }));
  return { joints, sheets };
}

/**
 * Joints and cuts for surfaces that share one board. In one length, the fewest sheets found and then the fewest
 * butt joints; in several, the fewest butt joints, with the cutting left to be done.
 */
export function* search(
  surfaces: readonly [Supplied, ...Supplied[]],
  crowdingCost = CROWDING_COST,
): StepsWithProgress<Cutting> {
  const groups = surfaces.map((surface) => surface.runs);
  const runs = groups.flat();
  const { longest: length, width: height, lengths } = surfaces[0].supply;
  const leastLength = runs.reduce((least, run) => Math.min(least, run.x1 - run.x0, run.bay), length);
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

  function* jointAll(order: Run[][], tactic: Tactic, done: number) {
    const [stock, costs] = [stockFor(tactic), { jointCost: tactic.jointCost, crowdingCost }];
    const joints: Joints = new Map();
    let pile = EMPTY_PILE;
    let faults = 0;
    for (const group of order) {
      let jointed = yield* jointSurface(group, new Map(), stock, pile, costs, done);
      if (jointed.faults) {
        const safe =
          safest.get(group) ?? (yield* reportProgress(done, safestJoints(group, jointed.joints, maxCases)));
        safest.set(group, safe);
        // Rejointing a run among settled neighbours can only keep or lessen the faults.
        if (faultsIn(group, safe) < jointed.faults)
          jointed = yield* jointSurface(group, safe, stock, pile, costs, done);
      }
      jointed.joints.forEach((own, run) => joints.set(run, own));
      pile = jointed.pile;
      faults += jointed.faults;
      yield done;
    }
    return { joints, faults };
  }

  if (lengths.length > 1 || !runs.length)
    return { joints: (yield* jointAll(groups, MIXED, 0)).joints, sheets: [] };

  const tactics = TACTICS.slice(0, Math.max(1, STUD_BUDGET / stopsIn(runs)));
  const attempts: { faults: number; ordered: Run[]; stock: Stock; arrangement: Arrangement }[] = [];
  for (const tactic of tactics) {
    const order = tactic.backwards ? [...groups].reverse() : groups;
    const { joints, faults } = yield* jointAll(order, tactic, attempts.length / tactics.length);
    const [ordered, stock] = [order.flat(), stockFor(tactic)];
    const arrangement = cutUp(ordered, joints, stock);
    const tooSmall = tooSmallIn(arrangement.placed.map(({ blank }) => blank));
    attempts.push({ faults: faults + tooSmall, ordered, stock, arrangement });
  }
  const best = attempts.reduce((kept, next) =>
    (next.faults - kept.faults || byFewestSheets(next.arrangement, kept.arrangement)) < 0 ? next : kept,
  );
  return cuttingOf(
    yield* withFewerJoints(best.ordered, best.arrangement, best.stock, crowdingCost),
    best.stock,
  );
}
