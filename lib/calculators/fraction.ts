import type Fraction from 'fraction.js';

import type { Calculation } from '@/lib/calculation/calculation';
import { defineCalculator } from '@/lib/calculation/calculator';
import { refuse, type Answer } from '@/lib/calculation/definition';
import { ownDisplay, textForEntry, workedEntry } from '@/lib/forms/entry';
import { inMode, type Form } from '@/lib/forms/fields';
import { textAt, type Changes } from '@/lib/forms/form';
import { rangeError, showField } from '@/lib/forms/read-field';
import {
  formatAmount,
  formatFixed,
  formatInches,
  formatLength,
  isOnATape,
  markThousands,
  roundLength,
} from '@/lib/measure/format';
import { isProduct, type Product } from '@/lib/measure/sums';

// Six places write every 64th in full.
const PLACES = 6;
const FEET_PLACES = 4;

const LENGTH = {
  kind: 'length',
  label: 'Length or sum',
  hint: `Such as 12' 6" + 3' 4", 12' × 10' × 4" or 20' ÷ 16"`,
  scratchPad: true,
  bare: 'in',
  when: inMode('toDecimal'),
  precision: (whole: Form) => [8, 16, 32, 64].find((per) => String(per) === whole.precision),
} as const;

const DECIMAL = { kind: 'decimal', label: 'Decimal', max: 12_000, when: inMode('toFraction') } as const;

const endsWithin = (value: Fraction, places: number) => value.mul(10 ** places).d === 1n;

/** "1 inch", "about 0.333333 feet". */
const inWords = (value: Fraction, unit: 'in' | 'ft') =>
  `${endsWithin(value, PLACES) ? '' : 'about '}${formatAmount(value, PLACES)} ${
    (unit === 'in' ? ['inches', 'inch'] : ['feet', 'foot'])[Number(value.equals(1))]
  }`;

const sentence = (words: string) => `${words.charAt(0).toUpperCase()}${words.slice(1)}.`;

const decimalFeet = (inches: Fraction) => ({
  label: endsWithin(inches.div(12), FEET_PLACES) ? 'Decimal feet' : 'Decimal feet, rounded',
  value: `${formatAmount(inches.div(12), FEET_PLACES)} ft`,
});

function toDecimal(inches: Fraction, chosen: number): Answer {
  const precision = isOnATape(inches) ? 64 : chosen;
  const onTape = formatLength(inches, precision);
  return {
    gold: {
      label: endsWithin(inches, PLACES) ? 'Decimal inches' : 'Decimal inches, rounded',
      text: formatAmount(inches, PLACES),
      quantity: inches.valueOf(),
      unit: 'in',
    },
    sentence: sentence(
      isOnATape(inches)
        ? `${onTape} is ${inWords(inches, 'in')}`
        : `${inWords(inches, 'in')} is ${onTape}, to the nearest 1/${precision}"`,
    ),
    figures: [
      { label: 'Feet and inches', value: onTape },
      { label: 'Inches', value: formatInches(inches, precision) },
      decimalFeet(inches),
    ],
  };
}

function toFraction(inches: Fraction, entered: string, precision: number): Answer {
  const text = formatLength(inches, precision);
  const rounded = roundLength(inches, precision);
  const off = rounded.sub(inches);
  return {
    gold: { label: 'On the tape', text, quantity: rounded.valueOf() },
    sentence: sentence(
      `${entered} is ${text}${off.equals(0) ? ' exactly' : `, to the nearest 1/${precision}"`}`,
    ),
    figures: [
      { label: 'Inches', value: formatInches(inches, precision) },
      decimalFeet(inches),
      ...(off.equals(0)
        ? []
        : [
            {
              label: off.lt(0) ? 'Rounded down' : 'Rounded up',
              value: `${formatAmount(off.abs(), PLACES)}"`,
            },
          ]),
    ],
  };
}

/** What lengths multiply and divide to. */
const PRODUCT_ANSWERS: Record<Product, (value: Fraction) => Answer> = {
  area: (squareFeet) => ({
    gold: { label: 'Area', text: formatAmount(squareFeet), quantity: squareFeet.valueOf(), unit: 'sq ft' },
    sentence: 'Multiply by a depth for cubic feet and yards.',
    figures: [
      { label: 'Square inches', value: formatAmount(squareFeet.mul(144)) },
      { label: 'Square yards', value: formatAmount(squareFeet.div(9)) },
    ],
  }),
  volume(cubicFeet) {
    const feet = markThousands(formatFixed(cubicFeet, 2));
    const yards = markThousands(formatFixed(cubicFeet.div(27), 2));
    return {
      gold: { label: 'Volume', text: feet, quantity: cubicFeet.valueOf(), unit: 'ft³' },
      sentence: `${feet} cubic feet is ${yards} cubic yards, with no waste.`,
      figures: [{ label: 'Cubic yards', value: `${yards} yd³` }],
    };
  },
  times: (times) => ({
    gold: { label: 'Goes in', text: formatAmount(times, 4), quantity: times.valueOf(), unit: 'times' },
    sentence: times.d === 1n ? 'It goes in evenly.' : 'It does not go in evenly.',
    figures: [
      { label: 'Whole pieces', value: formatAmount(times.floor()) },
      { label: 'Rounded up', value: formatAmount(times.ceil()) },
    ],
  }),
};

/** Direction and unit outlast Clear, since they are how the user is working and not what was measured. */
const KEPT = { carry: true, remember: true, linkResets: true } as const;

const inchesOf = (decimal: Fraction, unit: 'in' | 'ft') => (unit === 'ft' ? decimal.mul(12) : decimal);

export const fraction = defineCalculator({
  version: 1,
  free: true,
  fields: {
    mode: {
      kind: 'choice',
      label: 'Convert',
      ...KEPT,
      options: [
        { value: 'toDecimal', label: 'To decimal' },
        { value: 'toFraction', label: 'To fraction' },
      ],
    },
    value: LENGTH,
    decimal: DECIMAL,
    unit: {
      kind: 'choice',
      label: 'Unit',
      ...KEPT,
      when: inMode('toFraction'),
      options: [
        { value: 'in', label: 'Inches' },
        { value: 'ft', label: 'Feet' },
      ],
    },
    precision: {
      kind: 'choice',
      label: 'Round to',
      carry: true,
      quiet: true,
      initial: ({ fractionDenom }) => String(fractionDenom),
      options: [
        { value: '8', label: '1/8"' },
        { value: '16', label: '1/16"' },
        { value: '32', label: '1/32"' },
        { value: '64', label: '1/64"' },
      ],
    },
  },
  // A draft keeps the number of the other direction too, which is no part of this result.
  summary(form) {
    if (form.mode !== 'toFraction') return showField(LENGTH, textAt(form, 'value'), ownDisplay(LENGTH, form));
    const decimal = showField(DECIMAL, textAt(form, 'decimal'));
    return decimal && `${decimal} ${form.unit === 'ft' ? 'ft' : 'in'}`;
  },
  compute({ mode, value, decimal, unit, precision }) {
    if (mode === 'toDecimal')
      return isProduct(value.style)
        ? PRODUCT_ANSWERS[value.style](value.value)
        : toDecimal(value.value, Number(precision));
    const inches = inchesOf(decimal, unit);
    const error = rangeError({ ...LENGTH, label: DECIMAL.label }, inches);
    return error ? refuse('decimal', error) : toFraction(inches, inWords(decimal, unit), Number(precision));
  },
});

/** The changes that put a result in the sum's field, for a sum to continue from. */
export function continueFrom(calculation: Calculation): Changes {
  const input = fraction.inputOf(calculation);
  if (!input) return {};
  const { mode, value, decimal, unit, precision } = input;
  if (mode === 'toDecimal' && isProduct(value.style)) return { value: textForEntry(LENGTH, value) };
  const inches = mode === 'toDecimal' ? value.value : roundLength(inchesOf(decimal, unit), Number(precision));
  const entry = isOnATape(inches) ? { value: inches } : workedEntry(LENGTH, inches);
  return { mode: 'toDecimal', value: textForEntry(LENGTH, entry) };
}
