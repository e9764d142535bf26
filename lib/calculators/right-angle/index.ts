import type { Calculation } from '@/lib/calculation/calculation';
import { defineCalculator } from '@/lib/calculation/calculator';
import type { Calculator, Refusal } from '@/lib/calculation/definition';
import { marksIn } from '@/lib/calculation/ticks';
import { formatCount } from '@/lib/measure/format';
import { migrateForm, migrateResults } from '@/lib/migrations/right-angle';
import { latestEach, onceEach } from '@/lib/once-each';
import type { CalculationSettings } from '@/lib/settings';

import { FIELDS, type RightAngleInput } from './fields';
import { footprintAlong, footprintMeasurements, rectangleFootprint, type Footprint } from './footprint';
import { outlineAnswer } from './outline/answer';
import { stakePlanDrawings } from './outline/drawing/paper';
import { outlineSummary } from './outline/item-text';
import { planStakes, type StakePlan } from './outline/plan';
import { enteredSides } from './outline/plot';
import { spotTicked } from './outline/progress';
import { spotOf } from './outline/stakes';
import { rulerFor } from './ruler';
import { answerFor } from './square/answer';
import { solveLayout, type Layout } from './square/layout';
import { extendRun, followEdit } from './square/run';
import { layoutDrawing } from './square/scene';
import { wallsAnswer } from './walls/answer';
import { wallsDrawing } from './walls/drawing';
import { solveWalls, type FixedWalls } from './walls/walls';

export type Solved = Layout | StakePlan | FixedWalls;

const VERSION = 3;

const solveOnce = latestEach(
  (
    input: RightAngleInput,
    precision: CalculationSettings['fractionDenom'],
    version: number,
  ): Solved | Refusal => {
    const ruler = rulerFor(input.units, precision);
    if (input.mode === 'outline' || input.mode === 'polygon') return planStakes(input, ruler);
    return input.mode === 'walls'
      ? solveWalls(input, ruler, version > 2)
      : solveLayout(input, input.mode, ruler, version > 1);
  },
);

/** A result that an earlier `version` stored keeps the verdict that it had. */
const solve = (input: RightAngleInput, { fractionDenom }: CalculationSettings, version = VERSION) =>
  solveOnce(input, fractionDenom, version);

export const rightAngle: Calculator<RightAngleInput> = defineCalculator({
  version: VERSION,
  labels: { names: ['Layout', 'Foundation', 'Slab', 'Deck', 'Addition'] },
  fields: FIELDS,
  summary: outlineSummary,
  follow: followEdit,
  onCalculate: extendRun,
  migrate: { form: migrateForm, results: migrateResults },
  drawings: {
    sketch(input, settings) {
      const solved = solve(input, settings);
      if ('errors' in solved) return [];
      if (solved.mode === 'outline') return stakePlanDrawings(solved);
      return [solved.mode === 'walls' ? wallsDrawing(solved) : layoutDrawing(solved)];
    },
  },
  gives(_input, calculation) {
    const [footprint, solved] = [footprintOf(calculation), layoutOf(calculation)];
    const rows = solved?.mode === 'outline' ? solved.rows : [];
    const piers = new Set(rows.flatMap(({ marks }) => marks.map(({ stake }) => stake))).size;
    return footprint && footprintMeasurements(footprint, piers);
  },
  ticking: {
    sides: (input) => enteredSides(input).map(({ length }) => length.valueOf()),
    lost(input, ticks, settings) {
      const solved = solve(input, settings);
      const spots = 'errors' in solved || solved.mode !== 'outline' ? [] : solved.stakes.map(spotOf);
      const marks = [...marksIn(ticks)].filter((mark) => !spots.includes(spotTicked(mark)));
      const moved = formatCount(
        new Set(marks.map(spotTicked)).size,
        'stake that was set has',
        'stakes that were set have',
      );
      return { marks, message: `${moved} moved in this layout, and must be set again.` };
    },
  },
  compute(input, settings) {
    const solved = solve(input, settings);
    if ('errors' in solved) return solved;
    if (solved.mode === 'outline') return outlineAnswer(solved);
    return solved.mode === 'walls' ? wallsAnswer(solved) : answerFor(solved);
  },
});

/** What is behind a stored calculation, worked out once for all its views. Null if this version can't read it. */
export const layoutOf = onceEach((calculation: Calculation): Solved | null => {
  const input = rightAngle.inputOf(calculation);
  const solved = input && solve(input, calculation.settings, calculation.inputVersion);
  return solved && !('errors' in solved) ? solved : null;
});

/** The corners, perimeter and area of a stored outline, polygon or rectangle. Null for any other layout. */
export function footprintOf(calculation: Calculation): Footprint | null {
  const input = rightAngle.inputOf(calculation);
  if (input?.mode === 'rectangle') return rectangleFootprint(input.a, input.b);
  const solved = layoutOf(calculation);
  return solved?.mode === 'outline' ? footprintAlong(solved.walk) : null;
}
