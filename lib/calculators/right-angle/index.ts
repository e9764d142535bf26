import { hypotenuse } from '@/lib/measure/exact';
import { formatExactLength, formatLength } from '@/lib/measure/format';

import { defineCalculator } from '../definition';

export const rightAngle = defineCalculator({
  version: 1,
  fields: {
    a: { kind: 'length', label: 'Side AB', bare: 'ft' },
    b: { kind: 'length', label: 'Side AD', bare: 'ft' },
  },
  compute({ a, b }, { fractionDenom }) {
    const diagonal = hypotenuse(a, b);
    const text = formatLength(diagonal, fractionDenom);
    return {
      gold: { label: 'Diagonal', text, quantity: diagonal.valueOf() },
      sentence: `A ${formatExactLength(a)} × ${formatExactLength(b)} corner is square when B to D reads ${text}.`,
    };
  },
});
