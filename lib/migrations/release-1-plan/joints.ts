import { total } from '@/lib/lists';

import { afterCut, sourceOf, type Pile, type Stock } from './offcuts';
import { blankFor, type Run } from './runs';

export type Joints = Map<Run, readonly number[]>;

const [LINED_UP, AT_CORNER, PATCH_AREA] = [1e3, 1e7, 768 ** 2];

const faultAt = (run: Run, x: number, joints: Joints) =>
  (run.tight.includes(x) ? AT_CORNER : 0) +
  total(run.beside, (other) => (joints.get(other)?.includes(x) ? LINED_UP : 0));

export function faultsIn(runs: readonly Run[], joints: Joints): number {
  const earlier: Joints = new Map();
  return total(runs, (run) => {
    const own = joints.get(run) ?? [];
    earlier.set(run, own);
    return total(own, (x) => faultAt(run, x, earlier));
  });
}

type Stop = { x: number; height: number; cost: number; pile: Pile; before?: Stop };

/** The cheapest joints for one run: a shortest path from stud to stud, with the offcuts left on the way. */
export function jointRun(run: Run, joints: Joints, stock: Stock, pile: Pile, jointCost: number) {
  const stops: Stop[] = [{ x: run.x0, height: 0, cost: 0, pile }];
  for (const x of [...run.studs, run.x1]) {
    let best;
    for (const before of stops.filter((stop) => x - stop.x <= stock.length).reverse()) {
      const { y0, y1 } = blankFor(run, before.x, x);
      const piece = { length: x - before.x, height: y1 - y0 };
      const { from, loss } = sourceOf(stock, before.pile, piece);
      const both = before.before ? x - before.before.x : Infinity;
      const patchy = both <= stock.length && both * Math.max(y1 - y0, before.height) <= PATCH_AREA;
      const cost = before.cost + loss + (patchy ? 2 : 0);
      if (!best || cost < best.cost - 1e-6) best = { before, from, cost, piece };
    }
    if (!best) continue;
    const { before, from, piece } = best;
    const cost = best.cost + (x < run.x1 ? jointCost + faultAt(run, x, joints) : 0);
    stops.push({ x, before, cost, height: piece.height, pile: afterCut(stock, before.pile, from, piece) });
  }
  const chosen: number[] = [];
  for (let stop = stops.at(-1)?.before; stop?.before; stop = stop.before) chosen.unshift(stop.x);
  return { chosen, pile: stops.at(-1)?.pile ?? pile };
}

/** Hangs each run from the end where its framing runs out, with the longest piece that breaks the fewest rules. */
function longestPieces(runs: readonly Run[], longest: number): Joints {
  const joints: Joints = new Map();
  for (const run of runs) {
    const way = run.surface.reversed ? 1 : -1;
    const [studs, first, last] =
      way > 0 ? [run.studs, run.x0, run.x1] : [[...run.studs].reverse(), run.x1, run.x0];
    const own: number[] = [];
    for (let from = first; (last - from) * way > longest; own.push(from))
      from = studs
        .filter((x) => (x - from) * way > 0 && (x - from) * way <= longest)
        .reduce((best, x) => (faultAt(run, x, joints) <= faultAt(run, best, joints) ? x : best));
    joints.set(run, way > 0 ? own : own.reverse());
  }
  return joints;
}

type Case = { last: number[]; faults: number; trail?: { run: Run; x: number; before: Case['trail'] } };

/** The joints that break the fewest rules on one surface: all its runs are swept together, stud by stud. */
export function safestJoints(runs: readonly Run[], found: Joints, longest: number, maxCases: number): Joints {
  const regular = longestPieces(runs, longest);
  const best = faultsIn(runs, regular) < faultsIn(runs, found) ? regular : found;
  const toBeat = faultsIn(runs, best);
  const steps = runs
    .flatMap((run, at) => run.studs.map((x, stud) => ({ run, at, x, next: run.studs[stud + 1] ?? run.x1 })))
    .sort((a, b) => a.x - b.x);
  let cases: Case[] = [{ last: runs.map(({ x0 }) => x0), faults: 0 }];
  let open: number[] = [];
  for (const { run, at, x, next } of steps) {
    const beside = run.beside.filter(({ x0 }) => x0 !== x).map((other) => runs.indexOf(other));
    open = [...open.filter((other) => other !== at && (runs[other]?.x1 ?? 0) > x), at];
    const kept = new Map<string, Case>();
    const offer = (offered: Case) => {
      const key = open.map((other) => offered.last[other]).join();
      if (offered.faults < (kept.get(key)?.faults ?? toBeat)) kept.set(key, offered);
    };
    for (const { last, faults, trail } of cases) {
      if (next - (last[at] ?? x) <= longest) offer({ last, faults, trail });
      const more = faultAt(run, x, new Map()) + total(beside, (other) => (last[other] === x ? LINED_UP : 0));
      const moved = last.map((joint, other) => (other === at ? x : joint));
      offer({ last: moved, faults: faults + more, trail: { run, x, before: trail } });
    }
    cases = [...kept.values()].sort((a, b) => a.faults - b.faults).slice(0, maxCases);
    if (!cases.length) return best;
  }
  const joints = new Map(runs.map((run): [Run, number[]] => [run, []]));
  for (let step = cases[0]?.trail; step; step = step.before) joints.get(step.run)?.unshift(step.x);
  return joints;
}
