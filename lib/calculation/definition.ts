import * as v from 'valibot';

import { CalculationSettings } from '@/lib/settings';

import type { Calculation, MaterialLine, Row, Section } from './calculation';
import type { Fields, Form, Values } from '@/lib/forms/fields';
import type { Changes, Path } from '@/lib/forms/form';
import { readForm, restoreForm, type FieldError } from '@/lib/forms/read-form';

export type Answer = {
  /** `text` is the number alone. A length has no `unit`, and its `quantity` is in inches. */
  gold: { label: string; text: string; quantity: number; unit?: string };
  sentence: string;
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

export type Preset = { label: string; changes: Changes; when?: (form: Form) => boolean };

type Definition<F extends Fields> = {
  /** Raise it when stored inputs change their meaning. */
  version: number;
  /** In screen order. A choice named `mode` becomes the mode pills. */
  fields: F;
  presets?: readonly Preset[];
  /** Uses no credit. */
  free?: boolean;
  /** Changes that a press of Calculate makes to the filled form first, given the form behind the result on show. */
  onCalculate?: (form: Form, previous: Form | null) => Changes;
  compute: (input: Values<F>, settings: CalculationSettings) => Answer | Refusal;
};

export type Calculator<Input = unknown> = Omit<Definition<Fields>, 'compute'> & {
  run: (type: string, form: Form, settings: CalculationSettings) => Calculation | Refusal;
  /** The typed input behind a stored calculation, for drawings. Null if this version can't read it. */
  inputOf: (calculation: Calculation) => Input | null;
};

export function defineCalculator<const F extends Fields>({
  compute,
  ...definition
}: Definition<F>): Calculator<Values<F>> {
  const { fields, version } = definition;
  return {
    ...definition,
    run(type, form, allSettings) {
      // Drops branding and the like, which a record has no business holding.
      const settings = v.parse(CalculationSettings, allSettings);
      const { input, stored, errors, slips } = readForm(fields, form, settings);
      if (errors.length) return { errors };
      const answer = compute(input, settings);
      if ('errors' in answer) return answer;
      const {
        gold,
        sentence,
        figures = [],
        sections = [],
        notes = [],
        materials = [],
        warnings = [],
      } = answer;
      return {
        type,
        inputVersion: version,
        inputs: stored,
        settings,
        results: {
          goldLabel: gold.label,
          goldText: gold.text,
          sentence,
          figures,
          sections,
          notes,
          materials,
        },
        primaryQty: gold.quantity,
        primaryUnit: gold.unit ?? '',
        warnings: [...slips, ...warnings],
      };
    },
    inputOf({ inputs, settings }) {
      const { input, errors } = readForm(fields, restoreForm(fields, inputs), settings);
      return errors.length ? null : input;
    },
  };
}
