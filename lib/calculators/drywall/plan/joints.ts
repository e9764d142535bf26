import { afterCutting, boardUsed, type Offcuts } from './offcuts';
import { STAGGER } from './rules';
import { leastJoints, type Blank, type Run } from './runs';

/** The butt joints of each run, left to right. */
export type Joints = Map<Run, readonly number[]>;

// Each cost outweighs any number of those below it that a run can have.
export const AT_CORNER = 1e7;
export const LINED_UP = 1e3;
const JOINT = 20;
const TOO_SMALL = 4;
const CROWDED = 0.05;
// In sheets, for a joint that lets a course start from an offcut.
const SPARE_JOINT = 0.02;

/** Whether a joint leaves a piece that is too small to hang well. One between two joints should span two bays. */
function isTooSmall(run: Run, x0: number, x1: number, height: number): boolean {
  if (x0 === run.x0 && x1 === run.x1) return false;
  const least = x0 > run.x0 && x1 < run.x1 ? 2 * run.bay : run.leastLength;
  return x1 - x0 < least || height < run.leastHeight;
}

export const tooSmallIn = (blanks: readonly Blank[]): number =>
  blanks.filter(({ run, x0, x1, height }) => isTooSmall(run, x0, x1, height)).length;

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
      const cost = before.cost + forPiece + (isTooSmall(run, before.x, x, high - low) ? TOO_SMALL : 0);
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
