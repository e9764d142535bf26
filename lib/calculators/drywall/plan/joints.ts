import { cheapestCut, takeCut, type PieceSource, type Pile, type Stock } from './offcuts';
import { STAGGER } from './rules';
import type { Blank, Run } from './runs';
import { INCH } from './surfaces';

/** The butt joints of each run, left to right. */
export type Joints = Map<Run, readonly number[]>;

// Penalties in sheets. Breaking a rule costs more than any board, and a joint at a corner more than one unstaggered.
export const LINED_UP = 1e3;
export const AT_CORNER = 1e7;

// No hanger would patch a wall together from scraps to save a little board. Two neighbouring pieces go up as one
// when that one would be no more than this area, which is a 4' square.
const PATCH_AREA = (48 * INCH) ** 2;
const PATCHWORK = 2;

// Dearer than a second joint, except where the fewest joints come first.
const TOO_SMALL = 6;

const isPatchy = (run: Run, length: number, height: number) =>
  length <= run.longest && length * height <= PATCH_AREA;

const isFiller = (run: Run, x0: number, x1: number) =>
  x1 - x0 < run.leastMiddle && x0 > run.x0 && x1 < run.x1;

const isTooSmall = (run: Run, length: number, height: number) =>
  length < run.x1 - run.x0 && (length < run.leastLength || height < run.leastHeight);

export const tooSmallIn = (blanks: readonly Blank[]): number =>
  blanks.filter(({ run, length, height }) => isTooSmall(run, length, height)).length;

/** What a hanger would mind about one run's pieces. */
export function pieceTrouble(blanks: readonly Blank[]): number {
  const patches = blanks.filter(({ run, x0, x1, height }, at) => {
    const before = blanks[at - 1];
    if (at > run.mostJoints || isFiller(run, x0, x1)) return true;
    return before && isPatchy(run, x1 - before.x0, Math.max(height, before.height));
  });
  return patches.length * PATCHWORK + tooSmallIn(blanks) * TOO_SMALL;
}

/** How far a joint falls short of a full stagger from those beside it, from 0 to 1 for each. */
export function crowdingAt(run: Run, x: number, joints: Joints): number {
  let short = 0;
  for (const other of run.beside) {
    if (other.layer !== run.layer) continue;
    for (const joint of joints.get(other) ?? []) short += Math.max(0, STAGGER - Math.abs(joint - x));
  }
  return short / STAGGER;
}

export function faultAt(run: Run, x: number, joints: Joints): number {
  let fault = run.tight.has(x) ? AT_CORNER : 0;
  for (const other of run.beside) if (joints.get(other)?.includes(x)) fault += LINED_UP;
  return fault;
}

/** Each pair of joints that line up counts once. */
export function faultsIn(runs: readonly Run[], joints: Joints): number {
  const earlier: Joints = new Map();
  let faults = 0;
  for (const run of runs) {
    const own = joints.get(run) ?? [];
    for (const x of own) faults += faultAt(run, x, earlier);
    earlier.set(run, own);
  }
  return faults;
}

/** Hangs each run from one end, always with the longest piece that breaks the fewest rules. */
export function longestPieces(runs: readonly Run[], start: 'left' | 'right'): Joints {
  const joints: Joints = new Map();
  for (const run of runs) {
    const { longest } = run;
    const [studs, first, last] =
      start === 'left' ? [run.studs, run.x0, run.x1] : [[...run.studs].reverse(), run.x1, run.x0];
    const own: number[] = [];
    for (let from = first, ahead = 0; Math.abs(last - from) > longest; own.push(from)) {
      const reached = studs
        .slice(ahead, ahead + Math.ceil(longest / run.bay))
        .filter((x) => Math.abs(x - from) <= longest);
      from = reached.reduce((best, x) => (faultAt(run, x, joints) <= faultAt(run, best, joints) ? x : best));
      ahead += reached.indexOf(from) + 1;
    }
    joints.set(
      run,
      own.sort((a, b) => a - b),
    );
  }
  return joints;
}

/** In sheets: for each butt joint, and for each that is crowded by its neighbour. */
export type JointCosts = { jointCost: number; crowdingCost: number };

/** `height` is that of the piece that ends here, and `pieces` counts it and those before it. */
type Stop = { x: number; pieces: number; height: number; cost: number; pile: Pile; before: Stop | null };

/**
 * The cheapest butt joints for one run, given those of its neighbours: a shortest path from stud to stud.
 * Each stop carries the offcuts left on the way to it, so a piece can come from the sheet before it.
 */
export function jointRun(run: Run, joints: Joints, stock: Stock, pile: Pile, costs: JointCosts) {
  const stops: Stop[] = [{ x: run.x0, pieces: 0, height: 0, cost: 0, pile, before: null }];
  for (const x of [...run.studs, run.x1]) {
    let best: { before: Stop; cut: PieceSource; cost: number; height: number } | null = null;
    let [low, high] = run.bays ? [Infinity, -Infinity] : [run.y0, run.y1];
    const piecesLeft = Math.ceil((run.x1 - x) / run.longest);
    for (let at = stops.length - 1; at >= 0; at--) {
      const before = stops[at];
      if (!before || x - before.x > stock.length) break;
      const bay = run.bays?.[at];
      if (bay && bay.y0 < low) low = bay.y0;
      if (bay && bay.y1 > high) high = bay.y1;
      const height = high - low;
      const cut = cheapestCut(stock, before.pile, x - before.x, height);
      const patchy =
        before.pieces + piecesLeft > run.mostJoints ||
        isFiller(run, before.x, x) ||
        (before.before && isPatchy(run, x - before.before.x, Math.max(height, before.height)));
      const cost =
        before.cost +
        cut.loss +
        (patchy ? PATCHWORK : 0) +
        (isTooSmall(run, x - before.x, height) ? TOO_SMALL : 0);
      // A tie goes to the longer first piece, as a hanger would start.
      if (!best || cost < best.cost - 1e-6) best = { before, cut, cost, height };
    }
    if (!best) continue;
    const { before, cut, cost, height } = best;
    stops.push({
      x,
      pieces: before.pieces + 1,
      height,
      cost:
        cost +
        (x < run.x1
          ? costs.jointCost + faultAt(run, x, joints) + costs.crowdingCost * crowdingAt(run, x, joints)
          : 0),
      pile: takeCut(stock, before.pile, cut, x - before.x, height),
      before,
    });
  }
  const end = stops.at(-1);
  const chosen: number[] = [];
  for (let stop = end?.before; stop?.before; stop = stop.before) chosen.push(stop.x);
  return { chosen: chosen.reverse(), pile: end?.pile ?? pile };
}
