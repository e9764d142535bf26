import type Fraction from 'fraction.js';

import type { Refusal } from '@/lib/calculation/definition';
import { fromFloat } from '@/lib/measure/exact';

import { tapeLength, type RightAngleInput } from '../fields';
import { toleranceFor } from '../judging';
import type { Ruler } from '../ruler';
import { unsureStakes, type Miss } from './accuracy';
import { judgeChecks, type StakeCheck } from './checks';
import { onLot } from './lot';
import { orderWork, stringStep, type Step } from './order';
import { houseBehind } from './pairs';
import { layOutPlot, type Plot } from './plot';
import { findProofs, longestLine, type Line, type Proofs } from './proofs';
import { rodsAt, slopeLength, type Ground } from './rods';
import { SAME_SPOT, spotOf, type Stake } from './stakes';

/** Everything that the result says or draws about an outline. Its `stakes` are the first, and then each step's. */
export type StakePlan = Plot &
  Ground & {
    mode: 'outline';
    choices: Pick<RightAngleInput, 'tape' | 'tolerance'>;
    tolerance: Fraction;
    /** Of the level line, above the highest corner. */
    levelLine: Fraction | null;
    longest: Line;
    steps: Step[];
    /** The stakes that may land past the tolerance. */
    unsure: Map<Stake, Miss>;
    proofs: Proofs;
    checks: StakeCheck[];
    /** The stakes whose checks no longer count, by name. */
    outdated: string[];
    /** A stake for each time that it was found out of place. */
    moved: Stake[];
  };

/** From the lot's pins to the baseline, and from the baseline to the rest. Rod readings change none of it. */
function stepsFor(plot: Plot, tape: number | null): Step[] {
  const { lot, baseline, ruler } = plot;
  const site = { tape, step: ruler.step, house: plot.house ? houseBehind(plot) : null };
  const corners = plot.corners.filter((corner) => !baseline.includes(corner));
  const later = plot.stakes.filter(({ kind }) => kind === 'offset' || kind === 'pier');
  const fromBaseline = orderWork(
    { ...site, surestPairs: baseline[0].kind === 'center' },
    baseline,
    corners,
    later,
  );
  if (!lot) return fromBaseline;
  const onLotLine = baseline.filter(({ at }) => Math.abs(onLot(lot.pins, at).y) < SAME_SPOT);
  const inside = baseline.filter((stake) => !onLotLine.includes(stake));
  return [
    ...orderWork(site, lot.pins, inside, []),
    ...onLotLine.map((stake) => stringStep(lot.pins, stake)),
    ...fromBaseline.slice(1),
  ];
}

export function planStakes(input: RightAngleInput, ruler: Ruler): StakePlan | Refusal {
  const plot = layOutPlot(input, ruler);
  if ('errors' in plot) return plot;
  const { lot, corners, baseline } = plot;
  const tape = tapeLength(input);
  const level = stepsFor(plot, tape);
  const stakes = [(lot?.pins ?? baseline)[0], ...level.map(({ stake }) => stake)];
  stakes.filter(({ kind }) => kind === 'extra').forEach((stake, at) => (stake.name = `T${at + 1}`));
  if (lot) for (const stake of stakes) stake.onLot = onLot(lot.pins, stake.at);

  const ground = { ruler, rods: rodsAt(input, corners, stakes) };
  const outOfReach = ({ stake, pulls }: Step) =>
    tape !== null &&
    pulls.length > 1 &&
    pulls.some(({ from }) => slopeLength(ground, from, stake)?.gt(tape + 1 / 32));
  const steps = level.map((step): Step =>
    !step.flaw && outOfReach(step) ? { ...step, flaw: 'tape' } : step,
  );

  const longest = longestLine(corners);
  const tolerance = toleranceFor(input.tolerance, fromFloat(longest.length), ruler);
  const checks = judgeChecks(input.checks, steps, stakes, ground, tolerance);
  const counted = new Set(checks.map(({ stake }) => stake.name));
  return {
    ...plot,
    ...ground,
    mode: 'outline',
    choices: { tape: input.tape, tolerance: input.tolerance },
    tolerance,
    levelLine: input.levelLine,
    longest,
    stakes,
    steps,
    unsure: unsureStakes(ground, steps, baseline, tolerance.valueOf()),
    proofs: findProofs(corners, steps, tape),
    checks,
    outdated: [...new Set(input.checks.map(({ stake }) => stake))].filter((name) => !counted.has(name)),
    moved: [
      ...input.moves.flatMap(({ spot }) => stakes.find((stake) => spotOf(stake) === spot) ?? []),
      ...checks.flatMap(({ stake, verdict, waitsFor, keepsTicks }) =>
        verdict === 'out' && !waitsFor && !keepsTicks ? stake : [],
      ),
    ],
  };
}
