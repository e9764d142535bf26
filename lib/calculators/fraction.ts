import type Fraction from 'fraction.js';

import { defineCalculator, refuse, type Answer } from '@/lib/calculation/definition';
import { inMode } from '@/lib/forms/fields';
import { rangeError } from '@/lib/forms/read-field';
import {
  formatDecimal,
  formatExactLength,
  formatExactNumber,
  formatInches,
  formatLength,
  roundLength,
} from '@/lib/measure/format';

// Six places write every 64th in full.
const PLACES = 6;

const LENGTH = { kind: 'length', label: 'Length', bare: 'in', when: inMode('toDecimal') } as const;

function toDecimal(inches: Fraction): Answer {
  const text = formatDecimal(inches, PLACES);
  return {
    gold: { label: 'Decimal inches', text, quantity: inches.valueOf(), unit: 'in' },
    sentence: `${formatExactLength(inches)} is ${text} inches.`,
    figures: [
      { label: 'Decimal feet', value: `${formatDecimal(inches.div(12), 4)} ft` },
      { label: 'Inches', value: formatInches(inches, 64) },
    ],
  };
}

function toFraction(inches: Fraction, entered: string, precision: number): Answer {
  const text = formatLength(inches, precision);
  const rounded = roundLength(inches, precision);
  const off = rounded.sub(inches);
  return {
    gold: { label: 'On the tape', text, quantity: rounded.valueOf() },
    sentence: `${entered} is ${text}${off.equals(0) ? ' exactly' : `, to the nearest 1/${precision}"`}.`,
    figures: [
      { label: 'Inches', value: formatInches(inches, precision) },
      {
        label: off.equals(0) ? 'Rounding' : off.lt(0) ? 'Rounded down' : 'Rounded up',
        value: `${formatDecimal(off.abs(), 4)}"`,
      },
    ],
  };
}

export const fraction = defineCalculator({
  version: 1,
  free: true,
  fields: {
    mode: {
      kind: 'choice',
      label: 'Convert',
      carry: true,
      options: [
        { value: 'toDecimal', label: 'To decimal' },
        { value: 'toFraction', label: 'To fraction' },
      ],
    },
    value: LENGTH,
    decimal: { kind: 'decimal', label: 'Decimal', max: 12_000, when: inMode('toFraction') },
    unit: {
      kind: 'choice',
      label: 'Unit',
      carry: true,
      when: inMode('toFraction'),
      options: [
        { value: 'in', label: 'Inches' },
        { value: 'ft', label: 'Feet' },
      ],
    },
  },
  compute({ mode, value, decimal, unit }, { fractionDenom }) {
    if (mode === 'toDecimal') return toDecimal(value);
    const inches = unit === 'ft' ? decimal.mul(12) : decimal;
    const error = rangeError(LENGTH, inches);
    return error
      ? refuse('decimal', error)
      : toFraction(inches, `${formatExactNumber(decimal)} ${unit}`, fractionDenom);
  },
});
