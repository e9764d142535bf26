import type { ComponentType } from 'react';

import type { Calculation } from '@/lib/calculation/calculation';
import type { Form } from '@/lib/forms/fields';
import type { Editing } from '@/stores/calculator/editing';

export type ResultViewProps = {
  calculation: Calculation;
  /** The inputs have changed since, so `applyResultChoice` does nothing and its controls should be disabled. */
  stale: boolean;
  editing: Editing;
};

/** What a calculator adds to the shared screen. Each part reaches the form through form-context. */
export type DeepViews = {
  /** At the head of the input card. */
  AboveInputs?: ComponentType;
  /** In place of a top-level field's own control, by the field's name. */
  editors?: Record<string, ComponentType>;
  /** What a closed fold holds besides its own fields, by the fold's title. */
  foldNotes?: Record<string, (form: Form) => string>;
  /** Under the gold quantity, in place of the sentence and the three figures. `Summary` draws those. */
  UnderGold?: ComponentType<ResultViewProps>;
  /** The title of a section that `UnderGold` shows, which the result card then leaves out. */
  sectionUnderGold?: string;
  /** After the result card. */
  Details?: ComponentType<ResultViewProps>;
  /** The views above show what the result's sections hold, so the result card does not list them. */
  drawsSections?: boolean;
};
