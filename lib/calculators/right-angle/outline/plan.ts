import type Fraction from 'fraction.js';

import { refuse, type Refusal } from '@/lib/calculation/definition';
import { fromFloat } from '@/lib/measure/exact';
import { closureFault, crossingFault } from '@/lib/outline/faults';
import type { Side } from '@/lib/outline/outline';

import { tapeLength, type RightAngleInput } from '../fields';
import { toleranceFor } from '../judging';
import type { Ruler } from '../ruler';
import { judgeChecks, type StakeCheck } from './checks';
import { layOutOffset, type Offset } from './offset';
import { orderWork, type Step } from './order';
import { layOutPiers, type PierRow } from './piers';
import { diagonalsOf, findProofs, type Line, type Proofs } from './proofs';
import { footprintOf, outlineRules, type Footprint, type Stake } from './stakes';

/** What goes where on the ground. */
export type Plot = Footprint & {
  ruler: Ruler;
  /** The sides as they were entered. */
  walk: readonly Side[];
  rows: PierRow[];
  offset: Offset | null;
  stakes: Stake[];
};

/** Everything that the result says or draws about an outline. Its `stakes` are A, and then each step's. */
export type StakePlan = Plot & {
  mode: 'outline';
  choices: Pick<RightAngleInput, 'tape' | 'tolerance'>;
  tolerance: Fraction;
  longest: Line;
  steps: Step[];
  proofs: Proofs;
  checks: StakeCheck[];
  /** The stakes whose checks no longer count, by name. */
  outdated: string[];
};

export function layOutPlot(input: RightAngleInput, ruler: Ruler): Plot | Refusal {
  const { sides, house } = input;
  const rules = outlineRules(ruler);
  if (!sides.length) return refuse('sides', 'Add the sides of the outline, starting with AB');
  const fault = crossingFault(sides, rules) ?? closureFault(sides, rules);
  if (fault) return refuse(`sides.${fault.at}.length`, fault.message);

  const footprint = footprintOf(sides, house);
  const laid = layOutPiers(input.rows, sides, footprint, ruler);
  if ('errors' in laid) return laid;
  const offset = input.offset?.gt(0) ? layOutOffset(footprint, input.offset, input.offsetTo, ruler) : null;
  if (offset && 'errors' in offset) return offset;
  const stakes = [...footprint.corners, ...(offset?.stakes ?? []), ...laid.piers];
  return { ...footprint, ruler, walk: sides, rows: laid.rows, offset, stakes };
}

export function planStakes(input: RightAngleInput, ruler: Ruler): StakePlan | Refusal {
  const plot = layOutPlot(input, ruler);
  if ('errors' in plot) return plot;
  const [A, B, ...corners] = plot.corners;
  const diagonals = diagonalsOf(plot.corners);
  const [longest] = diagonals;
  if (!A || !B || !longest) return refuse('sides', 'An outline needs at least 4 sides');

  const tape = tapeLength(input);
  const site = { tape, step: ruler.step, houseSide: plot.house ? -plot.inward : 0, baseline: B.at.x };
  const steps = orderWork(site, [A, B], corners, plot.stakes.slice(plot.corners.length));
  const stakes = [A, ...steps.map(({ stake }) => stake)];
  const tolerance = toleranceFor(input.tolerance, fromFloat(longest.length), ruler);
  const checks = judgeChecks(input.checks, steps, stakes, ruler, tolerance);
  const counted = new Set(checks.map(({ stake }) => stake.name));
  return {
    ...plot,
    mode: 'outline',
    choices: { tape: input.tape, tolerance: input.tolerance },
    tolerance,
    longest,
    stakes,
    steps,
    proofs: findProofs(plot.corners, diagonals, steps, tape),
    checks,
    outdated: [...new Set(input.checks.map(({ stake }) => stake))].filter((name) => !counted.has(name)),
  };
}
