import { total } from '@/lib/lists';

import { crowdingAt, faultAt, jointRun, tooSmallIn, type Joints } from './joints';
import { mayStartFromOffcut } from './offcuts';
import { pack, type Opened, type Packed } from './packing';
import { blanksOf, leastJoints, type Blank, type Run, type Supply } from './runs';
import type { Steps } from './steps';

/** The butt joints of some runs, and the sheets that their pieces come out of. */
export type Cutting = { joints: Joints; sheets: Packed[] };

// Work is bounded by count, never by the clock, so that a room always gets the same plan.
const TRIES_PER_PIECE = { oneLength: 4, mixed: 16 };
const STAGGER_TRIES = 24;
const SPARE_JOINT_TRIES = 6;
const MAX_JOINTS_TO_MOVE = 12;
const MAX_TRIES = 4000;
const TRIES_PER_STEP = 40;
const PACKED_AT_ONCE = 120;

const lengthOf = (sheets: readonly Packed[]) => total(sheets, ({ length }) => length);
/** Grows as the waste gathers in few sheets, where it can be used or a shorter sheet will do. */
const gathered = (sheets: readonly Packed[]) => total(sheets, ({ spare }) => spare * spare);
const largestFirst = (a: Blank, b: Blank) => b.length * b.height - a.length * a.height;

/** Cuts every piece afresh, a batch at a time so that the cost stays in step with the job. */
function* packAll(blanks: readonly Blank[], supply: Supply, opened: readonly Opened[]): Steps<Packed[]> {
  const sheets: Packed[] = [];
  for (let at = 0; at < blanks.length; at += PACKED_AT_ONCE) {
    const batch = blanks.slice(at, at + PACKED_AT_ONCE).sort(largestFirst);
    sheets.push(...(pack(batch, supply, at ? [] : opened) ?? []));
    yield;
  }
  return sheets;
}

type Random = (below: number) => number;

/** A run with one butt joint moved to another stud, or taken out. `was` is how to put it back. */
type Move = { run: Run; was: readonly number[]; blanks: Blank[]; crowding: number };

/** Makes the move in `all`, unless it would break a rule or leave a worse piece. */
function moveJoint(run: Run, all: Joints, random: Random): Move | null {
  const was = all.get(run) ?? [];
  const at = random(was.length);
  const from = was[at];
  if (from === undefined) return null;
  const left = was[at - 1] ?? run.x0;
  const right = was[at + 1] ?? run.x1;
  const first = Math.max(left + 1, right - run.longest);
  const last = Math.min(right - 1, left + run.longest);
  const reached = run.studs.filter((x) => x >= first && x <= last && x !== from);
  const canGo = right - left <= run.longest;
  const to = canGo && random(2) ? undefined : reached[random(reached.length)];
  if (to === undefined ? !canGo : faultAt(run, to, all) > faultAt(run, from, all)) return null;

  const joints = to === undefined ? was.filter((x) => x !== from) : was.map((x) => (x === from ? to : x));
  const blanks = blanksOf(run, joints);
  const trouble = tooSmallIn(blanks);
  if (trouble && trouble > tooSmallIn(blanksOf(run, was))) return null;
  all.set(run, joints);
  return {
    run,
    was,
    blanks,
    crowding: (to === undefined ? 0 : crowdingAt(run, to, all)) - crowdingAt(run, from, all),
  };
}

/**
 * Takes the one of `starts` that needs the least board, or the first of equals. Then, again and again, cuts a few sheets' pieces another way, perhaps with one joint moved. A try is kept if it takes
 * less board, or the same board with fewer joints or a wider stagger.
 */
export function* improve(
  runs: readonly Run[],
  starts: readonly Joints[],
  supply: Supply,
  opened: readonly Opened[],
): Steps<Cutting> {
  const cuttings: Cutting[] = [];
  for (const joints of starts) {
    const blanks = runs.flatMap((run) => blanksOf(run, joints.get(run)));
    cuttings.push({ joints, sheets: yield* packAll(blanks, supply, opened) });
  }
  const { joints, sheets } = cuttings.reduce((best, next) =>
    lengthOf(next.sheets) < lengthOf(best.sheets) ? next : best,
  );
  // Moving a joint recuts its whole run, which is too much work for a very long one.
  const jointed = runs.filter((run) => joints.get(run)?.length && leastJoints(run) <= MAX_JOINTS_TO_MOVE);
  // The sheets that each jointed run is cut from, in the order of `sheets`.
  const holding = new Map(jointed.map((run) => [run, new Set<Packed>()]));
  const note = (how: 'add' | 'delete', some: readonly Packed[]) =>
    some.forEach((sheet) => sheet.placed.forEach(({ blank }) => holding.get(blank.run)?.[how](sheet)));
  note('add', sheets);

  let seed = 1;
  const random: Random = (below) => (seed = (seed * 48_271) % 2_147_483_647) % below;
  const anySheet = () => sheets[random(sheets.length)];

  /** Cuts the moved runs' sheets again, with a few wasteful others. True when that is kept. */
  function recut(moves: readonly Move[], atAnyCost = false): boolean {
    const moved: Run[] = [];
    const taken: Packed[] = [];
    const blanks: Blank[] = [];
    moves.forEach((move) => {
      moved.push(move.run);
      blanks.push(...move.blanks);
      holding.get(move.run)?.forEach((sheet) => taken.includes(sheet) || taken.push(sheet));
    });
    if (moved.length > 1) taken.sort((a, b) => sheets.indexOf(a) - sheets.indexOf(b));
    for (let more = moves.length ? 1 + random(2) : 2 + random(3); more > 0; more--) {
      const a = anySheet();
      const b = anySheet();
      const wasteful = a && b && a.spare > b.spare ? a : b;
      if (wasteful && !taken.includes(wasteful)) taken.push(wasteful);
    }

    let before = 0;
    taken.forEach(({ length, placed }) => {
      before += length;
      placed.forEach(({ blank }) => moved.includes(blank.run) || blanks.push(blank));
    });
    blanks.sort(largestFirst);
    // Starting from another piece than the largest finds other pairings.
    if (blanks.length && random(2)) blanks.unshift(...blanks.splice(random(blanks.length), 1));
    const cut = pack(
      blanks,
      supply,
      opened.length ? taken.flatMap((sheet) => sheet.opened ?? []) : opened,
      atAnyCost ? Infinity : before,
    );
    if (!cut) return false;
    const worse =
      lengthOf(cut) - before ||
      total(moves, ({ was, blanks: own }) => own.length - 1 - was.length) ||
      total(moves, ({ crowding }) => crowding) ||
      gathered(taken) - gathered(cut);
    if (worse > 0 && !atAnyCost) return false;
    taken.forEach((sheet) => sheets.splice(sheets.indexOf(sheet), 1));
    note('delete', taken);
    note('add', cut);
    sheets.push(...cut);
    return true;
  }

  const moveIn = (among: readonly Run[]): Move[] => {
    const run = among[random(among.length)];
    const move = run && moveJoint(run, joints, random);
    return move ? [move] : [];
  };
  const undo = (moves: readonly Move[]) => moves.forEach(({ run, was }) => joints.set(run, was));

  const tries = Math.min(
    MAX_TRIES,
    total(sheets, ({ placed }) => placed.length) *
      TRIES_PER_PIECE[supply.lengths.length > 1 ? 'mixed' : 'oneLength'],
  );
  for (let at = 1; at <= tries; at++) {
    const moves = random(2) ? moveIn(jointed) : [];
    if (!recut(moves)) undo(moves);
    if (at % TRIES_PER_STEP === 0) yield;
  }

  // Two crowded joints often have to move together, so that their offcuts still pair up.
  const isCrowded = (run: Run) => joints.get(run)?.some((x) => crowdingAt(run, x, joints) > 0);
  const crowded = jointed.filter(isCrowded).slice(0, MAX_TRIES / STAGGER_TRIES);
  for (const run of crowded) {
    for (let left = STAGGER_TRIES * (crowded.length > 4 ? 1 : 4); left > 0 && isCrowded(run); left--) {
      const moves = [
        ...moveIn([run]),
        ...(random(3) ? moveIn(run.beside.filter((other) => holding.has(other))) : []),
      ];
      if (total(moves, ({ crowding }) => crowding) >= 0 || !recut(moves)) undo(moves);
    }
    yield;
  }

  // A joint that a course can do without goes. In one size, laid across, it may stay to save a sheet.
  for (const run of jointed) {
    const was = joints.get(run) ?? [];
    const fewer = was.length > leastJoints(run) ? jointRun(run, joints).chosen : was;
    if (fewer.length >= was.length) continue;
    const moves = [{ run, was, blanks: blanksOf(run, fewer), crowding: 0 }];
    joints.set(run, fewer);
    const isFree = Array.from({ length: SPARE_JOINT_TRIES }).some(() => recut(moves));
    if (!isFree && mayStartFromOffcut(run)) undo(moves);
    else if (!isFree) recut(moves, true);
    yield;
  }
  return { joints, sheets };
}
