import Fraction from 'fraction.js';

import { MAX_DECIMAL_PLACES, MAX_DENOMINATOR } from './amount';

export type Precision = 8 | 16;

/** The size of `value` in steps of 1/`per`, rounded half up. */
const steps = (value: Fraction, per: bigint): bigint => (2n * value.n * per + value.d) / (2n * value.d);

export const roundLength = (inches: Fraction, precision: number): Fraction =>
  new Fraction(inches.s * steps(inches, BigInt(precision)), BigInt(precision));

/** Exactly `places` decimals, rounded half up: 0.70. */
export function formatFixed(value: Fraction, places: number): string {
  const rounded = steps(value, 10n ** BigInt(places));
  const digits = String(rounded).padStart(places + 1, '0');
  const sign = value.s < 0n && rounded > 0n ? '-' : '';
  return sign + (places ? `${digits.slice(0, -places)}.${digits.slice(-places)}` : digits);
}

/** At most `places` decimals: 41.375, 12. */
export const formatDecimal = (value: Fraction, places: number): string =>
  formatFixed(value, places).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');

/** Marks the thousands of the number that starts `text`, unless they are marked already. */
export const markThousands = (text: string): string =>
  text.replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** For reading, with thousands marked: 1,368.5. */
export const formatAmount = (value: Fraction | number, places = 2): string =>
  markThousands(
    typeof value === 'number' ? String(Number(value.toFixed(places))) : formatDecimal(value, places),
  );

/** "1 sheet", "1,200 screws". */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatAmount(count)} ${count === 1 ? one : many}`;

/** Decimals that write 1/denominator in full, or null when they run past what can be typed. */
function decimalPlaces(denominator: bigint): number | null {
  let rest = denominator;
  const counts = [2n, 5n].map((factor) => {
    let count = 0;
    for (; rest % factor === 0n; count++) rest /= factor;
    return count;
  });
  const places = Math.max(...counts);
  return rest === 1n && places <= MAX_DECIMAL_PLACES ? places : null;
}

export const isOnATape = (inches: Fraction): boolean => 64n % inches.d === 0n;

/** A value as the division that gives it, 10' ÷ 97, where what is divided is a whole number of 1/`per`. */
export function formatQuotient(value: Fraction, format: (even: Fraction) => string, per: bigint): string {
  const divisor = value.mul(per).d;
  return `${format(value.mul(divisor))} ÷ ${divisor}`;
}

/** Only a division can make such a value, and only a division can write it. */
const needsQuotient = (value: Fraction) => value.d > MAX_DENOMINATOR && decimalPlaces(value.d) === null;

/** A number with nothing rounded away: a decimal where one ends, else a mixed fraction or a division. */
export function formatExactNumber(value: Fraction): string {
  if (needsQuotient(value)) return formatQuotient(value, formatExactNumber, 1n);
  const places = decimalPlaces(value.d);
  return places === null ? value.toFraction(true) : formatFixed(value, places);
}

/** Inches alone and unrounded: 92 5/8", 3.6". */
export function formatExactInches(inches: Fraction): string {
  if (needsQuotient(inches)) return formatQuotient(inches, formatExactInches, 8n);
  return `${isOnATape(inches) ? inches.toFraction(true) : formatExactNumber(inches)}"`;
}

function feetAndInches(inches: Fraction, format: (rest: Fraction) => string): string {
  const feet = inches.n / (inches.d * 12n);
  const rest = inches.sub(feet * 12n);
  if (feet === 0n) return format(rest);
  return rest.n === 0n ? `${feet}'` : `${feet}' ${format(rest).replace(/^(?=\d+\/)/, '0 ')}`;
}

/** Which number held the point: 57.23', 686.76" or 57' 2.76". */
export type DecimalStyle = 'feet' | 'inches' | 'feet and inches';

export function formatAsTyped(inches: Fraction, style: DecimalStyle): string {
  if (style === 'feet') return `${formatExactNumber(inches.div(12))}'`;
  const decimalInches = (amount: Fraction) => `${formatExactNumber(amount)}"`;
  return style === 'inches' ? decimalInches(inches) : feetAndInches(inches, decimalInches);
}

/** An entered length, unrounded, so that parsing the text gives the same length back. */
export function formatExactLength(inches: Fraction): string {
  if (inches.s < 0n) return `-${formatExactLength(inches.abs())}`;
  if (isOnATape(inches)) return feetAndInches(inches, formatExactInches);
  if (needsQuotient(inches)) return formatQuotient(inches, formatExactLength, 8n);
  // 57' 2.76" is on no tape, and was almost surely entered as 57.23'.
  const decimalFeet = inches.gt(12) && decimalPlaces(inches.div(12).d) !== null;
  return decimalFeet ? formatAsTyped(inches, 'feet') : feetAndInches(inches, formatExactInches);
}

/** A worked-out length. Rounding comes before the split, so 35.99" is 3'. */
export const formatLength = (inches: Fraction, precision: number): string =>
  formatExactLength(roundLength(inches, precision));

/** A measured length in a sentence: exact where a tape has that mark, and else to the sixteenth, never 5 1/7". */
export const formatMeasured = (inches: Fraction): string => formatLength(inches, isOnATape(inches) ? 64 : 16);

/** A worked-out length as it is read off a tape when cutting: 92 5/8". */
export const formatInches = (inches: Fraction, precision: number): string =>
  formatExactInches(roundLength(inches, precision));

/** As on an engineer's tape: 46.65', 24.00'. */
export const formatDecimalFeet = (inches: Fraction): string => `${formatFixed(inches.div(12), 2)}'`;
