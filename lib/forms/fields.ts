import type Fraction from 'fraction.js';

import type { DecimalStyle } from '@/lib/measure/format';
import type { BareUnit } from '@/lib/measure/parse';
import type { Product } from '@/lib/measure/sums';
import type { CalculationSettings } from '@/lib/settings';

/** What the user has entered, as text. A list field holds one form for each of its items. */
export type Form = { [name: string]: string | Form[] };

type Common = {
  label: string;
  /** Shown under the field. */
  hint?: string;
  /** The text that an untouched field holds. */
  initial?: string | ((settings: CalculationSettings) => string);
  /** Whether the field applies, given its own form or list item and the whole form, defaults filled in. */
  when?: (own: Form, whole: Form) => boolean;
  /** The heading that the field folds away under. */
  fold?: string;
  /** Survives "Save and next room". */
  carry?: boolean;
  /** Survives Clear and links too: a rate or a habit, not a measurement. */
  remember?: boolean;
  /** With `remember`, on a choice: a link that leaves it out still means the first option. */
  linkResets?: boolean;
  /** A choice that suits one result only, so any other change to the form removes it. */
  oneResult?: boolean;
  /** Changing it has no bearing on the `oneResult` choices, so they stay. */
  keepsChoices?: boolean;
  /** Kept and stored, but not laid out with the other fields. */
  hidden?: boolean;
  /** Left out of Copy and the PDF while it holds its initial text. A list, or a hidden field, always is. */
  quiet?: boolean;
};

type Keyed = Common & {
  /** May stay empty, and then reads as null. */
  optional?: boolean;
  /** One-tap values. */
  quick?: readonly string[];
  /** Names it in a one-line summary, where it would otherwise pass for one more side or area: BD 20'. */
  brief?: string;
  /** It stands in for other fields, so the keypad's Next passes it by. */
  alternative?: boolean;
};

export type LengthField = Keyed & {
  kind: 'length';
  bare: BareUnit;
  /** An offset, such as a sill or an overhang, may be 0. */
  offset?: boolean;
  /** Shown as 16", never 1' 4". */
  inchesOnly?: boolean;
  /** Also takes what lengths multiply and divide to, and keeps its last results. It reads as an `Entry`. */
  scratchPad?: boolean;
  /** While true of the whole form, it is shown as 46.65'. The value stays exact. */
  decimalFeet?: (whole: Form) => boolean;
  /** What a sum's result is shown to, in place of the precision in Settings. */
  precision?: (whole: Form) => number | undefined;
  /** The range in inches outside which feet and inches were probably mixed up. */
  usual?: readonly [min: number, max: number];
};

export type DecimalField = Keyed & {
  kind: 'decimal';
  max: number;
  allowZero?: boolean;
  /** The most decimals that it takes, as for money. */
  places?: number;
  unit?: string;
  /** What people write beside the number, in lower case. */
  written?: RegExp;
};

export type CountField = Keyed & {
  kind: 'count';
  min?: number;
  max?: number;
  unit?: string;
  /** Adds minus and plus buttons, and takes the field out of the keypad's Next run. */
  stepper?: boolean;
  /** In a list's item: the number of an item in the list of this name, such as the wall that a door is in. */
  itemOf?: string;
};

export type Option<Value extends string = string> = { value: Value; label: string; detail?: string };
export type ChoiceField<Value extends string = string> = Common & {
  kind: 'choice';
  options: readonly Option<Value>[];
  /** Rarely changed, so it is one row that shows its value and opens a picker. */
  picker?: boolean;
  /** For values beyond the listed ones. `words` name them in an error. */
  others?: { read: (text: string) => Option<Value> | undefined; words: string };
};
export type ToggleField = Common & { kind: 'toggle' };
export type TextField = Common & { kind: 'text'; maxLength: number };
export type ListField<Item extends Fields = Fields> = Common & {
  kind: 'list';
  /** Names one item: "Wall". */
  itemLabel: string;
  fields: Item;
  max: number;
};

export type KeyedField = LengthField | DecimalField | CountField;
export type SingleField = KeyedField | ChoiceField | ToggleField | TextField;
export type Field = SingleField | ListField;
export type Fields = { readonly [name: string]: Field };

type OrEmpty<F, Value> = F extends { optional: true } ? Value | null : Value;

/**
 * An exact value and how it came: `worked` by a sum that left it uneven, or typed as a decimal length.
 * On the scratch pad it may be a product of lengths, and no length itself.
 */
export type Entry = { value: Fraction; style?: 'worked' | DecimalStyle | Product };

type ValueOf<F> = F extends { scratchPad: true }
  ? Entry
  : F extends { kind: 'length' | 'decimal' }
    ? OrEmpty<F, Fraction>
    : F extends { kind: 'count' }
      ? OrEmpty<F, number>
      : F extends { kind: 'choice'; options: readonly Option<infer Value>[] }
        ? Value
        : F extends { kind: 'toggle' }
          ? boolean
          : F extends { kind: 'list'; fields: infer Item }
            ? Values<Item>[]
            : string;

/**
 * A form once it is read; lengths are in inches. A field that does not apply holds its initial value,
 * or null, false or no items. One with none of those is absent, so read it only in its own mode.
 */
export type Values<F> = { -readonly [Name in keyof F]: ValueOf<F[Name]> };

export const optionsOf = <Value extends string>(table: Record<Value, { label: string }>): Option<Value>[] =>
  (Object.keys(table) as Value[]).map((value) => ({ value, label: table[value].label }));

export const isKeyed = (field: Field): field is KeyedField =>
  field.kind === 'length' || field.kind === 'decimal' || field.kind === 'count';

export const showsDecimalFeet = (field: Field, whole: Form): boolean =>
  field.kind === 'length' && (field.decimalFeet?.(whole) ?? false);

export const inMode =
  (...modes: string[]) =>
  (_own: Form, whole: Form): boolean =>
    typeof whole.mode === 'string' && modes.includes(whole.mode);

/** Spread into an area field, with its label. */
export const AREA = {
  kind: 'decimal',
  max: 1_000_000,
  unit: 'sq ft',
  written: /(?:sq(?:uare)?\.? ?(?:feet|foot|ft)\.?|s\.?f\.?|ft\^?2)$/,
} as const;

/** The rules for each thing that the scratch pad can give besides a length. */
export const PRODUCTS: Record<Product, DecimalField> = {
  area: { ...AREA, label: 'An area', written: /(?:sq(?:uare)?\.? ?(?:feet|foot|ft)\.?|s\.?f\.?|ft²)\s*$/i },
  volume: {
    ...AREA,
    label: 'A volume',
    unit: 'ft³',
    written: /(?:cu(?:bic)?\.? ?(?:feet|foot|ft)\.?|ft³)\s*$/i,
  },
  times: { ...AREA, label: 'The result', unit: 'times', written: /times\s*$/i },
};
