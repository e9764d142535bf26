import { drywallViews } from '@/components/drywall/views';
import { fractionViews } from '@/components/fraction/views';
import { rightAngleViews } from '@/components/right-angle/views';
import type { CalculatorType } from '@/lib/calculators/catalogue';

import type { DeepViews } from './views';

// Functions, so that a calculator's views first run when it is opened.
const DEEP_VIEWS: Partial<Record<CalculatorType, () => DeepViews>> = {
  drywall: () => drywallViews,
  fraction: () => fractionViews,
  'right-angle': () => rightAngleViews,
};

const PLAIN: DeepViews = {};

export const viewsFor = (type: CalculatorType): DeepViews => DEEP_VIEWS[type]?.() ?? PLAIN;
