import { total } from '@/lib/lists';

import { faultsIn, jointRun, tooSmallIn, type Joints } from './joints';
import { mayStartFromOffcut, type Offcuts } from './offcuts';
import { blanksOf, leastJoints, type Run, type Supply } from './runs';
import { safestJoints } from './safest-joints';
import type { Steps } from './steps';

// Work is bounded by count, never by the clock, so that a room always gets the same plan.
const SWEEP_BUDGET = 1_000_000;
const MAX_SWEEP_CASES = 1024;
const STUD_BUDGET = 3000;
const STUDS_PER_STEP = 120;

const studsIn = (runs: readonly Run[]) => total(runs, ({ studs }) => studs.length + 1);

/** Joints each run in turn, among the joints that its neighbours have by then. */
function* rejoint(runs: readonly Run[], start: Joints, offcuts?: Offcuts): Steps<Joints> {
  const joints = new Map(start);
  let studs = 0;
  for (const run of runs) {
    const jointed = jointRun(run, joints, offcuts);
    joints.set(run, jointed.chosen);
    offcuts = jointed.offcuts;
    studs += run.studs.length;
    if (studs < STUDS_PER_STEP) continue;
    studs = 0;
    yield;
  }
  return joints;
}

/** For each surface's runs, the butt joints that break the fewest rules, and of those the fewest. */
export function* findJoints(surfaces: readonly (readonly Run[])[]): Steps<Joints> {
  const sweepWork = total(surfaces, (runs) => studsIn(runs) * runs.length);
  const maxCases = Math.min(MAX_SWEEP_CASES, Math.ceil(SWEEP_BUDGET / sweepWork));
  const all: Joints = new Map();
  for (const runs of surfaces) {
    let joints = yield* rejoint(runs, new Map());
    // Rejointing a run among settled neighbours can only keep or lessen the faults.
    if (faultsIn(runs, joints)) joints = yield* rejoint(runs, yield* safestJoints(runs, joints, maxCases));
    joints.forEach((own, run) => all.set(run, own));
    yield;
  }
  return all;
}

const TACTICS = [
  { shortLoss: 0.2, backwards: false },
  { shortLoss: 0.5, backwards: true },
  { shortLoss: 0.5, backwards: false },
  { shortLoss: 0.1, backwards: true },
];

/**
 * Other joints for runs in one size, where each course may start from an end that those before it left. None breaks
 * more rules than `fewest`.
 */
export function* jointsFromOffcuts(
  runs: readonly Run[],
  fewest: Joints,
  { width, longest }: Supply,
): Steps<Joints[]> {
  const wide = runs.filter((run) => run.y1 - run.y0 > width / 2 && mayStartFromOffcut(run));
  const [whole, long] = [wide.filter((run) => !leastJoints(run)), wide.filter(leastJoints)];
  const trouble = (joints: Joints) =>
    faultsIn(runs, joints) + tooSmallIn(long.flatMap((run) => blanksOf(run, joints.get(run))));
  const found: Joints[] = [];
  const tactics = long.length ? TACTICS.slice(0, Math.max(1, STUD_BUDGET / studsIn(long))) : [];
  for (const { shortLoss, backwards } of tactics) {
    const start = new Map(fewest);
    for (const run of long) start.delete(run);
    const order = [...whole, ...(backwards ? [...long].reverse() : long)];
    const joints = yield* rejoint(order, start, { ends: [], sheet: longest, shortLoss });
    if (trouble(joints) <= trouble(fewest)) found.push(joints);
  }
  return found;
}
