import { AT_CORNER, faultsIn, LINED_UP, longestPieces, type Joints } from './joints';
import type { Run } from './runs';
import type { Steps } from './steps';

type Trail = { run: Run; x: number; before: Trail | null };
/** `last` holds each run's latest joint, or its start. */
type Case = { last: number[]; faults: number; trail: Trail | null };

/**
 * Sweeps all of a surface's runs together, stud by stud, for joints with fewer faults than `toBeat`.
 * It misses none while the cases number at most `maxCases`.
 */
function* sweep(runs: readonly Run[], toBeat: number, maxCases: number): Steps<Joints | null> {
  const steps = runs
    .flatMap((run, at) => run.studs.map((x, stud) => ({ run, at, x, next: run.studs[stud + 1] ?? run.x1 })))
    .sort((a, b) => a.x - b.x);
  let cases: Case[] = [{ last: runs.map(({ x0 }) => x0), faults: 0, trail: null }];
  // Runs whose latest joint still bears on what comes next.
  let open: number[] = [];

  for (const { run, at, x, next } of steps) {
    const beside = run.beside.filter(({ x0 }) => x0 !== x).map((other) => runs.indexOf(other));
    open = [...open.filter((other) => other !== at && (runs[other]?.x1 ?? 0) > x), at];
    const kept = new Map<string, Case>();
    const offer = (offered: Case) => {
      const key = open.map((other) => offered.last[other]).join();
      if (offered.faults < (kept.get(key)?.faults ?? toBeat)) kept.set(key, offered);
    };
    for (const before of cases) {
      const { last, trail } = before;
      if (next - (last[at] ?? x) <= run.longest) offer(before);
      const linedUp = beside.filter((other) => last[other] === x).length;
      const faults = before.faults + linedUp * LINED_UP + (run.tight.has(x) ? AT_CORNER : 0);
      if (faults >= toBeat) continue;
      offer({
        last: last.map((joint, other) => (other === at ? x : joint)),
        faults,
        trail: { run, x, before: trail },
      });
    }
    cases = [...kept.values()].sort((a, b) => a.faults - b.faults).slice(0, maxCases);
    if (!cases.length) return null;
    if (cases.length > 32) yield;
  }

  const joints = new Map(runs.map((run): [Run, number[]] => [run, []]));
  for (let step = cases[0]?.trail; step; step = step.before) joints.get(step.run)?.unshift(step.x);
  return joints;
}

/**
 * The joints that break the fewest rules on one surface, whatever they cost in board. Saving board one run at a
 * time can box the next run in.
 */
export function* safestJoints(runs: readonly Run[], found: Joints, maxCases: number): Steps<Joints> {
  // The end where the framing runs out has the fewest studs to choose from, so it gets first choice.
  const regular = longestPieces(runs, runs[0]?.surface.reversed ? 'left' : 'right');
  const best = faultsIn(runs, regular) < faultsIn(runs, found) ? regular : found;
  const faults = faultsIn(runs, best);
  return (faults > 0 && (yield* sweep(runs, faults, maxCases))) || best;
}
