import * as v from 'valibot';

import type { IconName } from '@/constants/icons';
import type { Drawing } from '@/lib/drawing/scene';
import { summariseForm } from '@/lib/forms/describe';
import type { Fields, Form, Values } from '@/lib/forms/fields';
import type { Changes, Path } from '@/lib/forms/form';
import { readForm, type FieldError } from '@/lib/forms/read-form';
import { restoreForm } from '@/lib/forms/stored';
import { CalculationSettings } from '@/lib/settings';
import { runToEnd, isSteps, type Steps } from '@/lib/steps';

import type { Calculation, MaterialLine, Results, Row, Section } from './calculation';

export type Answer = {
  /** `text` is the number alone. A length has no `unit`, and its `quantity` is in inches. */
  gold: { label: string; text: string; quantity: number; unit?: string };
  sentence: string;
  verdict?: string;
  figures?: Row[];
  sections?: Section[];
  /** Something may be wrong or unsafe. */
  warnings?: string[];
  /** Worth knowing. */
  notes?: string[];
  materials?: MaterialLine[];
};

export type Refusal = { errors: FieldError[] };

/** For inputs that are each valid but can't be true together. The message stands beside the field at `path`. */
export const refuse = (path: Path, message: string): Refusal => ({ errors: [{ path, message }] });

export type Preset = {
  label: string;
  icon: IconName;
  when?: (form: Form) => boolean;
  /** The whole new form, given the one that it replaces. */
  form: (before: Form) => Form;
};

/** A `sketch` shows what was measured. A `plan` is what the crew works from, and can run to many pages. */
export type DrawingKind = 'sketch' | 'plan';

/** What a calculator measures. The first name numbers saved results ("Room 3"), and the rest are one-tap labels. */
export type Labels = { names: readonly [string, ...string[]]; saveAndNext?: string };

/** What was set, even to the value that it had, and the form behind the result on show. */
export type Edit = { changes: Changes; previous: () => Form | null };

type Definition<F extends Fields> = {
  /** Raise it when stored inputs change their meaning, and add the step to `migrate.form`. */
  version: number;
  /** In screen order. A choice named `mode` becomes the mode pills. */
  fields: F;
  presets?: readonly Preset[];
  labels?: Labels;
  /** Uses no credit. */
  free?: boolean;
  /** The inputs on one line, where the measurements alone would not tell two results apart. */
  summary?: (form: Form, measurements: string) => string;
  /** Changes that a press of Calculate makes to the filled form first, given the form behind the result on show. */
  onCalculate?: (form: Form, previous: Form | null) => Changes;
  /** What else changes along with an edit, given the filled form before and after it. */
  follow?: (before: Form, after: Form, edit: Edit) => Changes;
  /** What "Save and next" takes from the filled form, besides the fields marked `carry`. */
  carryOver?: (form: Form) => Form;
  migrate?: {
    /** Brings a form from an earlier version up to this one. A draft holds only the fields that were touched. */
    form?: (form: Form, fromVersion: number) => Form;
    /** Fills in what an earlier release did not store. It must leave every figure as it was. */
    results?: (results: Results) => Results;
  };
  drawings?: Partial<Record<DrawingKind, (input: Values<F>, settings: CalculationSettings) => Drawing[]>>;
  /** An answer that takes long to find comes as steps. Whatever refuses it must be found before those. */
  compute: (
    input: Values<F>,
    settings: CalculationSettings,
    shown: (name: keyof F & string) => string,
  ) => Answer | Refusal | Steps<Answer>;
  /** Adds to the material lines what their plan takes. Calculate does not wait for it, but Save and Copy do. */
  planMaterials?: (input: Values<F>, materials: MaterialLine[]) => Steps<MaterialLine[]>;
  /** How far those lines fall short of their plan, in words. Empty when they cover it. */
  shortage?: (materials: MaterialLine[]) => string;
};

export type Calculator<Input = unknown> = Omit<
  Definition<Fields>,
  'compute' | 'planMaterials' | 'drawings' | 'migrate' | 'summary'
> & {
  run: (type: string, form: Form, settings: CalculationSettings) => Calculation | Refusal;
  /** As `run`, but leaves any long work to the caller. */
  start: (
    type: string,
    form: Form,
    settings: CalculationSettings,
  ) => Calculation | Refusal | Steps<Calculation>;
  /** The calculation with `planned` on its material lines. One that has it, or has no plan, comes back as it is. */
  withPlan: (calculation: Calculation) => Steps<Calculation>;
  summarise: (form: Form) => string;
  migrateForm: (form: Form, fromVersion: number) => Form;
  /** The form behind a stored calculation, in this version's fields. */
  formOf: (calculation: Calculation) => Form;
  /** The typed input behind a stored calculation. Null if this version can't read it. */
  inputOf: (calculation: Calculation) => Input | null;
  resultsOf: (calculation: Calculation) => Results;
  drawingsOf: (calculation: Calculation, kind: DrawingKind) => Drawing[];
};

export function defineCalculator<const F extends Fields>({
  compute,
  planMaterials,
  drawings,
  migrate,
  summary,
  ...definition
}: Definition<F>): Calculator<Values<F>> {
  const { fields, version } = definition;

  const migrateForm = (form: Form, fromVersion: number) =>
    fromVersion < version && migrate?.form ? migrate.form(form, fromVersion) : form;

  const formOf = ({ inputs, inputVersion }: Calculation) =>
    migrateForm(restoreForm(fields, inputs), inputVersion);

  function inputOf(calculation: Calculation) {
    if (calculation.inputVersion > version) return null;
    const { input, errors } = readForm(fields, formOf(calculation), calculation.settings);
    return errors.length ? null : input;
  }

  function start(type: string, form: Form, allSettings: CalculationSettings) {
    // Parsing drops the settings that can't change a result, such as vibration.
    const settings = v.parse(CalculationSettings, allSettings);
    const { input, stored, errors, slips, shown } = readForm(fields, form, settings);
    if (errors.length) return { errors };
    const answered = ({ gold, warnings = [], ...results }: Answer): Calculation => ({
      type,
      inputVersion: version,
      inputs: stored,
      settings,
      results: {
        goldLabel: gold.label,
        goldText: gold.text,
        ...results,
        figures: results.figures ?? [],
        sections: results.sections ?? [],
        notes: results.notes ?? [],
        materials: results.materials ?? [],
      },
      primaryQty: gold.quantity,
      primaryUnit: gold.unit ?? '',
      warnings: [...slips, ...warnings],
    });
    function* later(steps: Steps<Answer>) {
      return answered(yield* steps);
    }
    const answer = compute(input, settings, shown);
    if ('errors' in answer) return answer;
    return isSteps(answer) ? later(answer) : answered(answer);
  }

  function* withPlan(calculation: Calculation): Steps<Calculation> {
    const { results } = calculation;
    if (!planMaterials || results.materials.some(({ planned }) => planned !== undefined)) return calculation;
    const input = inputOf(calculation);
    const materials = input ? yield* planMaterials(input, results.materials) : results.materials;
    return materials === results.materials
      ? calculation
      : { ...calculation, results: { ...results, materials } };
  }

  return {
    ...definition,
    start,
    run(type, form, settings) {
      const started = start(type, form, settings);
      return isSteps(started) ? runToEnd(started) : started;
    },
    withPlan,
    migrateForm,
    formOf,
    inputOf,
    resultsOf: ({ results }) => migrate?.results?.(results) ?? results,
    summarise(form) {
      const measurements = summariseForm(fields, form);
      return summary?.(form, measurements) ?? measurements;
    },
    drawingsOf(calculation, kind) {
      const draw = drawings?.[kind];
      const input = draw && inputOf(calculation);
      return draw && input ? draw(input, calculation.settings) : [];
    },
  };
}
