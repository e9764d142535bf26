import Fraction from 'fraction.js';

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

/** For reading, with thousands marked: 1,368.5. */
export const formatAmount = (value: Fraction | number, places = 2): string =>
  (typeof value === 'number' ? String(Number(value.toFixed(places))) : formatDecimal(value, places)).replace(
    /\d+/,
    (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );

/** "1 sheet", "1,200 screws". */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatAmount(count)} ${count === 1 ? one : many}`;

/** Decimals that write 1/denominator in full, or null when they never end. */
function decimalPlaces(denominator: bigint): number | null {
  let rest = denominator;
  const counts = [2n, 5n].map((factor) => {
    let count = 0;
    for (; rest % factor === 0n; count++) rest /= factor;
    return count;
  });
  return rest === 1n ? Math.max(...counts) : null;
}

/** A number with nothing rounded away: a decimal where one ends, else a mixed fraction. */
export function formatExactNumber(value: Fraction): string {
  const places = decimalPlaces(value.d);
  return places === null ? value.toFraction(true) : formatFixed(value, places);
}

/** Inches alone and unrounded: 92 5/8", 3.6". */
export function formatExactInches(inches: Fraction): string {
  const onATape = 64n % inches.d === 0n;
  return `${onATape ? inches.toFraction(true) : formatExactNumber(inches)}"`;
}

/** An entered length, unrounded, so that parsing the text gives the same length back. */
export function formatExactLength(inches: Fraction): string {
  if (inches.s < 0n) return `-${formatExactLength(inches.abs())}`;
  const feet = inches.n / (inches.d * 12n);
  const rest = inches.sub(feet * 12n);
  if (feet === 0n) return formatExactInches(rest);
  if (rest.n === 0n) return `${feet}'`;
  return `${feet}' ${formatExactInches(rest).replace(/^(?=\d+\/)/, '0 ')}`;
}

/** A worked-out length. Rounding comes before the split, so 35.99" is 3'. */
export const formatLength = (inches: Fraction, precision: number): string =>
  formatExactLength(roundLength(inches, precision));

/** A worked-out length as it is read off a tape when cutting: 92 5/8". */
export const formatInches = (inches: Fraction, precision: number): string =>
  formatExactInches(roundLength(inches, precision));

/** As on an engineer's tape: 46.65', 24.00'. */
export const formatDecimalFeet = (inches: Fraction): string => `${formatFixed(inches.div(12), 2)}'`;
