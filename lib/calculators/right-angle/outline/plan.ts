import type Fraction from 'fraction.js';

import { refuse, type Refusal } from '@/lib/calculation/definition';
import { fromFloat } from '@/lib/measure/exact';
import { closureFault, crossingFault } from '@/lib/outline/faults';
import { cornersOf } from '@/lib/outline/outline';

import { tapeLength, type RightAngleInput } from '../fields';
import { toleranceFor } from '../judging';
import type { Ruler } from '../ruler';
import { judgeChecks, type StakeCheck } from './checks';
import { layOutOffset, type Offset } from './offset';
import { orderWork, type Step } from './order';
import { layOutPiers, type PierRow } from './piers';
import { diagonalsOf, findProofs, type Line, type Proofs } from './proofs';
import { footprintOf, outlineRules, type Footprint, type Stake } from './stakes';

/** Everything that the result says or draws about an outline. */
export type StakePlan = Footprint & {
  mode: 'outline';
  ruler: Ruler;
  choices: Pick<RightAngleInput, 'tape' | 'tolerance'>;
  tolerance: Fraction;
  longest: Line;
  rows: PierRow[];
  offset: Offset | null;
  /** A, and then each step's stake. */
  stakes: Stake[];
  steps: Step[];
  proofs: Proofs;
  checks: StakeCheck[];
  /** How many checks were taken before the plan moved their stakes. */
  outdated: number;
};

export function planStakes(input: RightAngleInput, ruler: Ruler): StakePlan | Refusal {
  const { sides, house, tape: tapeChoice } = input;
  const rules = outlineRules(ruler);
  if (!sides.length) return refuse('sides', 'Add the sides of the outline, starting with AB');
  const fault = crossingFault(sides, rules) ?? closureFault(sides, rules);
  if (fault) return refuse(`sides.${fault.at}.length`, fault.message);

  const footprint = footprintOf(cornersOf(sides), house);
  const [A, B, ...corners] = footprint.corners;
  const diagonals = diagonalsOf(footprint.corners);
  const [longest] = diagonals;
  if (!A || !B || !longest) return refuse('sides', 'An outline needs at least 4 sides');

  const laid = layOutPiers(input.rows, sides, footprint, ruler);
  if ('errors' in laid) return laid;
  const offset = input.offset?.gt(0) ? layOutOffset(footprint, input.offset, input.offsetTo, ruler) : null;
  if (offset && 'errors' in offset) return offset;

  const tape = tapeLength(input);
  const site = { tape, step: ruler.step, houseSide: house ? -footprint.inward : 0, baseline: B.at.x };
  const steps = orderWork(site, [A, B], corners, [...(offset?.stakes ?? []), ...laid.piers]);
  const stakes = [A, ...steps.map(({ stake }) => stake)];
  const tolerance = toleranceFor(input.tolerance, fromFloat(longest.length), ruler);
  const checks = judgeChecks(input.checks, steps, stakes, ruler, tolerance);
  return {
    ...footprint,
    mode: 'outline',
    ruler,
    choices: { tape: tapeChoice, tolerance: input.tolerance },
    tolerance,
    longest,
    rows: laid.rows,
    offset,
    stakes,
    steps,
    proofs: findProofs(footprint.corners, diagonals, steps, tape),
    checks,
    outdated: new Set(input.checks.map(({ stake }) => stake)).size - checks.length,
  };
}
