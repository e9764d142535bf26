import Fraction from 'fraction.js';

import {
  BAD_DENOMINATOR,
  BAD_NUMERATOR,
  DECIMAL_WITH_FRACTION,
  MAX_DENOMINATOR,
  readDecimal,
  readFraction,
} from './amount';
import { exact, sum, ZERO } from './exact';
import { INCHES_AFTER_PART_FEET, type BareUnit } from './parse';
import type { Parsed } from './parsed';

export const FRACTION_KEYS = ['1/2', '1/4', '1/8', '1/16'] as const;
export const DIGIT_KEYS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type Key =
  (typeof DIGIT_KEYS)[number] | (typeof FRACTION_KEYS)[number] | 'ft' | 'in' | 'slash' | 'dot';

export const isFractionKey = (key: Key | undefined): boolean => key?.includes('/') ?? false;

/** Every length that the keys can mean. With `ask`, none is the obvious one and the user must choose. */
export type Meanings = { lengths: Fraction[]; ask: boolean };

const only = (length: Fraction): Parsed<Meanings> => ({ value: { lengths: [length], ask: false } });

const adjust = (reading: Parsed<Meanings>, change: (length: Fraction) => Fraction): Parsed<Meanings> =>
  reading.value ? { value: { ...reading.value, lengths: reading.value.lengths.map(change) } } : reading;

function narrow<T>(items: T[], keep: (item: T) => boolean): T[] {
  const kept = items.filter(keep);
  return kept.length ? kept : items;
}

/** The keypad has no space, so the digits before a slash hold both the inches and the numerator. */
function splitDigits(digits: string, denominator: number, afterFeet: boolean): Parsed<Meanings> {
  if (denominator < 2 || denominator > MAX_DENOMINATOR) return { error: BAD_DENOMINATOR };
  const possible = [...digits]
    .map((_, at) => ({ whole: digits.slice(0, at), numerator: digits.slice(at) }))
    .filter(
      ({ whole, numerator }) => !/^0./.test(whole) && numerator[0] !== '0' && Number(numerator) < denominator,
    )
    .map(({ whole, numerator }) => ({ whole, fraction: exact(Number(numerator), denominator) }));
  const reduced = narrow(possible, ({ fraction }) => Number(fraction.d) === denominator);
  const splits = narrow(reduced, ({ whole }) => !afterFeet || Number(whole) < 12);
  if (!splits.length) return { error: BAD_NUMERATOR };
  return {
    value: {
      lengths: splits.map(({ whole, fraction }) => fraction.add(BigInt(`0${whole}`))),
      ask: splits.length > 1 && splits[0]?.whole !== '',
    },
  };
}

type Place = 'first' | 'after feet' | 'after inches';

function readDigits(digits: string, place: Place): Parsed<Meanings> {
  if (digits.includes('.') && digits.includes('/')) return { error: DECIMAL_WITH_FRACTION };
  if (/\..*\./.test(digits)) return { error: 'A number takes one decimal point' };
  const [top = '', bottom, ...more] = digits.split('/');
  if (more.length) return { error: 'A fraction takes one slash' };
  if (bottom === undefined) {
    if (digits && place === 'after inches')
      return { error: 'After the inches comes a fraction, as in 11/16' };
    if (digits === '.') return { error: 'Add the digits after the point' };
    const decimal = readDecimal(digits);
    return decimal.value ? only(decimal.value) : decimal;
  }
  if (!top) return { error: 'Type the numerator before the slash' };
  if (!bottom) return { error: 'Now type the denominator' };
  if (place !== 'after inches') return splitDigits(top, Number(bottom), place === 'after feet');
  const fraction = readFraction(top, bottom);
  return fraction.value ? only(fraction.value) : fraction;
}

/** One amount between unit keys: digits, then any fraction keys, which add. */
function readAmountKeys(keys: readonly Key[], place: Place): Parsed<Meanings> {
  const added = keys.filter(isFractionKey);
  const typed = keys.slice(0, keys.length - added.length);
  if (typed.some(isFractionKey)) return { error: 'Type the digits before the fraction keys' };
  if (added.length && typed.includes('dot')) return { error: DECIMAL_WITH_FRACTION };
  const digits = typed.join('').replace(/slash/g, '/').replace(/dot/g, '.');
  const extra = sum(added.map((key) => new Fraction(key)));
  return adjust(readDigits(digits, place), (length) => length.add(extra));
}

export const hasFraction = (keys: readonly Key[]): boolean =>
  keys.some((key) => key === 'slash' || isFractionKey(key));

function readInchKeys(keys: readonly Key[], place: Place): Parsed<Meanings> {
  const mark = keys.indexOf('in');
  if (mark < 0) return readAmountKeys(keys, place);
  if (mark === 0) return { error: 'Type the inches before the inch key' };

  const closed = keys.slice(0, mark);
  const inches = readAmountKeys(closed, place);
  const rest = keys.slice(mark + 1, keys.at(-1) === 'in' ? -1 : undefined);
  if (!inches.value || !rest.length) return inches;
  if (rest.includes('in')) return { error: 'The inches are already in' };
  if (closed.includes('dot')) return { error: DECIMAL_WITH_FRACTION };
  if (hasFraction(closed) && !rest.every(isFractionKey)) return { error: 'The fraction is already in' };
  const fraction = readAmountKeys(rest, 'after inches');
  return fraction.value
    ? adjust(inches, (length) => length.add(fraction.value.lengths[0] ?? ZERO))
    : fraction;
}

function readKeys(keys: readonly Key[], bare: BareUnit): Parsed<Meanings> {
  const mark = keys.indexOf('ft');
  if (mark < 0) {
    const inches = bare === 'in' || keys.includes('in') || hasFraction(keys);
    return adjust(readInchKeys(keys, 'first'), (length) => (inches ? length : length.mul(12)));
  }
  const [before, after] = [keys.slice(0, mark), keys.slice(mark + 1)];
  if (!before.length) return { error: 'Type the feet before the feet key' };
  if (before.includes('in')) return { error: 'Feet come before inches' };
  if (after.includes('ft')) return { error: 'The feet are already in' };

  const feet = adjust(readAmountKeys(before, 'first'), (length) => length.mul(12));
  if (!feet.value || !after.length) return feet;
  if (before.includes('dot') && hasFraction(after)) return { error: DECIMAL_WITH_FRACTION };
  if (before.includes('dot') || hasFraction(before)) return { error: INCHES_AFTER_PART_FEET };
  return adjust(readInchKeys(after, 'after feet'), (length) => length.add(feet.value.lengths[0] ?? ZERO));
}

/** What a run of keypad keys means, in inches. */
export function readKeyedLength(keys: readonly Key[], bare: BareUnit): Parsed<Meanings> {
  const reading = readKeys(keys, bare);
  // 1/63 plus the 1/16 key makes a fraction that no field may hold.
  const tooFine =
    !keys.includes('dot') && reading.value?.lengths.some((length) => length.d > MAX_DENOMINATOR);
  return tooFine ? { error: BAD_DENOMINATOR } : reading;
}
