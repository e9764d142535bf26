import type { IconName } from '@/constants/icons';
import type { Drawing } from '@/lib/drawing/scene';
import type { Fields, Form, Values } from '@/lib/forms/fields';
import type { Changes, Path } from '@/lib/forms/form';
import type { FieldError } from '@/lib/forms/read-form';
import type { StoredInputs } from '@/lib/forms/stored';
import type { CalculationSettings } from '@/lib/settings';

import type { Calculation, MaterialLine, Results, Row, Section } from './calculation';
import type { FloorRules } from './floor-rules';
import type { JobFacts } from './job-facts';
import type { Measurements, Taking } from './source';
import type { Layout, Ticks } from './ticks';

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

/** A form's values, with the surfaces that are already hung. */
type Input<F extends Fields> = Values<F> & Pick<Calculation, 'hung'>;

/** For a calculator whose order rests on a plan that takes long to find. */
type Planning<Room> = {
  version: number;
  appliesTo: (inputs: StoredInputs) => boolean;
  /** Finds the plan between taps, so that all else has it at once. Resolves to false if it stopped being `wanted`. */
  findAhead(input: Room, wanted?: () => boolean): Promise<boolean>;
  /** Whether the gold number waits for the plan. Otherwise only Save and Copy do. */
  decidesAnswer(input: Room): boolean;
  /** The lines with `planned` on them. */
  takes(input: Room, materials: MaterialLine[]): { materials: MaterialLine[]; buttJoints: number };
  /** How far those lines fall short of their plan, in words. Empty when they cover it. */
  shortage: (materials: MaterialLine[]) => string;
  /** The ticked layouts that its plan must be worked around. */
  hung(input: Room, ticks: Ticks): Layout[];
  isAllTicked(input: Room, ticks: Ticks): boolean;
  /** The fields that choose its sheets, and the changes that put it in a yard's lengths. Null when it needs none. */
  sheetFields: readonly string[];
  inLengths(input: Room, lengths: string): Form | null;
  /** The same for its extra sheets alone, if the yard has run out of one of the materials that it is `lacking`. */
  extrasInLengths(input: Room, lengths: string, lacking: readonly string[]): Form | null;
};

/** The marks that an edit has left with no piece or stake, and how to say so. */
type LostTicks = { marks: string[]; message: string };

/** For a calculator whose result is checked off on site. */
type Ticking<Room> = {
  /** In inches. Work that keeps most of them is still the same room or layout. */
  sides(input: Room): number[];
  lost(input: Room, ticks: Ticks, settings: CalculationSettings): LostTicks;
};

type Shared<F extends Fields, Room> = {
  /** Raise it when stored inputs change their meaning, and add the step to `migrate.form`. */
  version: number;
  /** In screen order. A choice named `mode` becomes the mode pills. */
  fields: F;
  presets?: readonly Preset[];
  labels?: Labels;
  /** Uses no credit. */
  free?: boolean;
  /** Changes that a press of Calculate makes to the filled form first, given the form behind the result on show. */
  onCalculate?: (form: Form, previous: Form | null) => Changes;
  /** What else changes along with an edit, given the filled form before and after it. */
  follow?: (before: Form, after: Form, edit: Edit) => Changes;
  /** What "Save and next" takes from the filled form, besides the fields marked `carry`. */
  carryOver?: (form: Form) => Form;
  planning?: Planning<Room>;
  ticking?: Ticking<Room>;
  job?: JobFacts<Room>;
  floor?: FloorRules;
  /** What other trades can take from a saved result. */
  gives?(input: Room, calculation: Calculation): Measurements | null;
  /** With it, the form needs a `SOURCE_FIELD` named `source`. */
  takes?: Taking;
};

export type Definition<F extends Fields> = Shared<F, Input<F>> & {
  /** The inputs on one line, where the measurements alone would not tell two results apart. */
  summary?: (form: Form, measurements: string) => string;
  migrate?: {
    /** Brings a form from an earlier version up to this one. A draft holds only the fields that were touched. */
    form?: (form: Form, fromVersion: number) => Form;
    /** Fills in what an earlier release did not store. It must leave every figure as it was. */
    results?: (results: Results) => Results;
  };
  drawings?: Partial<Record<DrawingKind, (input: Input<F>, settings: CalculationSettings) => Drawing[]>>;
  /** A calculator with a plan refuses here, before the long work. Any other can refuse in `compute`. */
  check?: (input: Values<F>) => Refusal | null;
  compute: (
    input: Input<F>,
    settings: CalculationSettings,
    shown: (name: keyof F & string) => string,
  ) => Answer | Refusal;
};

/** What is checked off, and which of it the result before was worked around. */
export type OnSite = {
  ticks?: Ticks;
  hung?: Layout[];
  /** The saved calculation that is being worked again. A fault that it was saved with does not stop that. */
  saved?: Calculation;
};

type Request = [type: string, form: Form, settings: CalculationSettings, site?: OnSite];

export type Calculator<Room = unknown> = Shared<Fields, Room> & {
  /** In one go, however long its plan takes. */
  run: (type: string, form: Form, settings: CalculationSettings) => Calculation | Refusal;
  /** A promise only when the answer waits for a plan. That resolves to null once it is no longer `wanted`. */
  calculate: (
    ...request: [...Request, wanted?: () => boolean]
  ) => Calculation | Refusal | Promise<Calculation | Refusal | null>;
  errorsIn: (form: Form, settings: CalculationSettings) => FieldError[];
  /** The calculation with what its plan takes, as a project stores it. */
  withPlan: (calculation: Calculation) => Promise<Calculation>;
  /** `calculate`, and then `withPlan`. */
  work: (...request: Request) => Promise<Calculation | Refusal>;
  /** Works a calculation again with these changes, under its own settings. */
  change: (calculation: Calculation, changes: Form, ticks: Ticks) => Promise<Calculation | Refusal>;
  /** Whether its plan has every ticked piece where it was hung. */
  holdsTicks: (calculation: Calculation, ticks: Ticks) => boolean;
  /** Null when every tick still stands. */
  lostTicks: (calculation: Calculation, ticks: Ticks) => LostTicks | null;
  /** Whether the form is an edit of that room or layout, and not the next one keyed over it. */
  isSameOnSite: (calculation: Calculation, form: Form, settings: CalculationSettings) => boolean;
  /** Whether it holds its ticks, and has what today's plan takes. `refresh` makes it so. */
  isCurrent: (calculation: Calculation, ticks: Ticks) => boolean;
  refresh: (calculation: Calculation, ticks: Ticks) => Promise<Calculation>;
  summarise: (form: Form) => string;
  migrateForm: (form: Form, fromVersion: number) => Form;
  /** The form behind a stored calculation, in this version's fields. */
  formOf: (calculation: Calculation) => Form;
  /** The typed input behind a stored calculation. Null if this version can't read it. */
  inputOf: (calculation: Calculation) => Room | null;
  resultsOf: (calculation: Calculation) => Results;
  drawingsOf: (calculation: Calculation, kind: DrawingKind) => Drawing[];
};
