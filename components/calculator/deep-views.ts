import type { ComponentType } from 'react';

import { drywallViews } from '@/components/drywall/views';
import { rightAngleViews } from '@/components/right-angle/views';
import type { Calculation } from '@/lib/calculation/calculation';
import type { CalculatorType } from '@/lib/calculators/catalogue';

export type ResultViewProps = {
  calculation: Calculation;
  /** The inputs have changed since, so `applyResultChoice` does nothing and its controls should be disabled. */
  stale: boolean;
};

/** What a calculator adds to the shared screen. Each part reaches the form through form-context. */
export type DeepViews = {
  /** At the head of the input card. */
  AboveInputs?: ComponentType;
  /** In place of a top-level field's own control, by the field's name. */
  editors?: Record<string, ComponentType>;
  /** Under the gold quantity, in place of the sentence and the three figures. `Summary` draws those. */
  UnderGold?: ComponentType<ResultViewProps>;
  /** After the result card. */
  Details?: ComponentType<ResultViewProps>;
  /** After the details, and across both columns on a tablet. */
  Wide?: ComponentType<ResultViewProps>;
  /** Whether the result card lists a section; false for those that the views above draw. */
  listsSection?: (title: string) => boolean;
};

// Functions, so that a calculator's views first run when it is opened.
const DEEP_VIEWS: Partial<Record<CalculatorType, () => DeepViews>> = {
  drywall: () => drywallViews,
  'right-angle': () => rightAngleViews,
};

export const viewsFor = (type: CalculatorType): DeepViews => DEEP_VIEWS[type]?.() ?? {};
