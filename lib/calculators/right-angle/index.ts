import { defineCalculator } from '../definition';
import { answerFor } from './answer';
import { FIELDS } from './fields';
import { solveLayout } from './layout';
import { extendRun } from './run';

export const rightAngle = defineCalculator({
  version: 1,
  fields: FIELDS,
  onCalculate: extendRun,
  compute(input, { fractionDenom }) {
    const layout = solveLayout(input, fractionDenom);
    return 'errors' in layout ? layout : answerFor(layout);
  },
});
