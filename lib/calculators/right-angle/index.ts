import type { Calculation } from '@/lib/calculation/calculation';
import { defineCalculator } from '@/lib/calculation/definition';

import { answerFor } from './answer';
import { FIELDS } from './fields';
import { solveLayout, type Layout } from './layout';
import { migrateResults } from './migrate';
import { extendRun } from './run';
import { layoutDrawing } from './scene';

export const rightAngle = defineCalculator({
  version: 1,
  labels: { names: ['Layout', 'Foundation', 'Slab', 'Deck', 'Addition'] },
  fields: FIELDS,
  onCalculate: extendRun,
  migrate: { results: migrateResults },
  drawings: {
    sketch(input, { fractionDenom }) {
      const layout = solveLayout(input, fractionDenom);
      return 'errors' in layout ? [] : [layoutDrawing(layout)];
    },
  },
  compute(input, { fractionDenom }) {
    const layout = solveLayout(input, fractionDenom);
    return 'errors' in layout ? layout : answerFor(layout);
  },
});

/** The layout behind a stored calculation, for drawing. Null if this version can't read it. */
export function layoutOf(calculation: Calculation): Layout | null {
  const input = rightAngle.inputOf(calculation);
  const layout = input && solveLayout(input, calculation.settings.fractionDenom);
  return layout && !('errors' in layout) ? layout : null;
}
