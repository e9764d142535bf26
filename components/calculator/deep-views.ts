import { drywallViews } from '@/components/drywall/views';
import { fractionViews } from '@/components/fraction/views';
import { rightAngleViews } from '@/components/right-angle/views';
import type { CalculatorType } from '@/lib/calculators/catalogue';

import { AddToMany, NewWalls, SourceNote } from './source-views';
import type { DeepViews } from './views';

// Functions, so that a calculator's views first run when it is opened.
const DEEP_VIEWS: Partial<Record<CalculatorType, () => DeepViews>> = {
  drywall: () => drywallViews,
  concrete: () => ({ AboveInputs: SourceNote }),
  masonry: () => ({ AboveInputs: SourceNote }),
  studs: () => ({ AboveInputs: SourceNote, editors: { oldWalls: NewWalls } }),
  paint: () => ({ AboveInputs: SourceNote, Details: AddToMany }),
  flooring: () => ({ AboveInputs: SourceNote, Details: AddToMany }),
  fraction: () => fractionViews,
  'right-angle': () => rightAngleViews,
};

const PLAIN: DeepViews = {};

export const viewsFor = (type: CalculatorType): DeepViews => DEEP_VIEWS[type]?.() ?? PLAIN;
