import { total } from '@/lib/lists';

import { afterCutting, boardUsed, type Offcuts } from './offcuts';
import { HIDDEN_GAP, STAGGER } from './rules';
import { leastJoints, type Blank, type Run } from './runs';

/** The butt joints of each run, left to right. */
export type Joints = Map<Run, readonly number[]>;

// A broken rule costs more than a joint, a joint more than a small piece, and that more than a short stagger.
export const AT_CORNER = 1e7;
export const LINED_UP = 1e3;
const JOINT = 20;
const TOO_SMALL = 4;
const CROWDED = 0.05;
// In sheets, for a joint that lets a course start from an offcut.
const SPARE_JOINT = 0.02;

/**
 * 1 when a joint leaves a piece too small to hang well, and 2 for a mere sliver at the tip of a rake. A piece between
 * two joints should span two bays.
 */
function smallness(run: Run, x0: number, x1: number, height: number): number {
  if (x0 === run.x0 && x1 === run.x1) return 0;
  if (height <= HIDDEN_GAP) return 2;
  const least = x0 > run.x0 && x1 < run.x1 ? 2 * run.bay : run.leastLength;
  return x1 - x0 < least || height < run.leastHeight ? 1 : 0;
}

export const tooSmallIn = (blanks: readonly Blank[]): number =>
  total(blanks, ({ run, x0, x1, height }) => smallness(run, x0, x1, height));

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

type Stop = { x: number; pieces: number; cost: number; offcuts?: Offcuts; before?: Stop };

/**
 * The best butt joints for one run, given those of its neighbours: a shortest path from stud to stud. Given the
 * `offcuts` at hand, a run that needs a joint anyway may take one more to use them up.
 */
export function jointRun(run: Run, joints: Joints, offcuts?: Offcuts) {
  const least = leastJoints(run);
  const stops: Stop[] = [{ x: run.x0, pieces: 0, cost: 0, offcuts }];
  for (const x of least ? [...run.studs, run.x1] : [run.x1]) {
    const stop: Stop = { x, pieces: 0, cost: Infinity };
    const piecesLeft = Math.ceil((run.x1 - x) / run.longest);
    let [low, high] = run.bays ? [Infinity, -Infinity] : [run.y0, run.y1];
    for (let at = stops.length - 1; at >= 0; at--) {
      const before = stops[at];
      if (!before || x - before.x > run.longest) break;
      const bay = run.bays?.[at];
      if (bay && bay.y0 < low) low = bay.y0;
      if (bay && bay.y1 > high) high = bay.y1;
      const forPiece =
        before.offcuts && before.pieces + piecesLeft <= least + 1
          ? SPARE_JOINT + boardUsed(before.offcuts, x - before.x)
          : JOINT;
      const cost = before.cost + forPiece + TOO_SMALL * smallness(run, before.x, x, high - low);
      // A tie goes to the longer first piece, as a hanger would start.
      if (cost < stop.cost - 1e-6) [stop.cost, stop.before] = [cost, before];
    }
    const { before } = stop;
    if (!before) continue;
    stop.pieces = before.pieces + 1;
    stop.offcuts = before.offcuts && afterCutting(before.offcuts, x - before.x);
    if (x < run.x1) stop.cost += faultAt(run, x, joints) + CROWDED * crowdingAt(run, x, joints);
    stops.push(stop);
  }
  const chosen: number[] = [];
  for (let stop = stops.at(-1)?.before; stop?.before; stop = stop.before) chosen.push(stop.x);
  return { chosen: chosen.reverse(), offcuts: stops.at(-1)?.offcuts };
}
