import Fraction from 'fraction.js';

import type { Parsed } from './parsed';

export const MAX_DENOMINATOR = 64;
export const DECIMAL_WITH_FRACTION = "A decimal and a fraction don't mix: use one or the other";
export const BAD_DENOMINATOR = `The denominator must be from 2 to ${MAX_DENOMINATOR}`;
export const BAD_NUMERATOR = 'The numerator must be smaller than the denominator';

/** Puts the many ways that phones and word processors write marks, digits and fractions into plain ASCII. */
export const tidy = (text: string): string =>
  text
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    // The space keeps 3⅝ and 3⁵⁄₈ from turning into 35/8.
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])/g, ' $&')
    .replace(/[‘’‛ʼʹ´`]/g, "'")
    // Left alone, 12² would turn into 122.
    .replace(/(\d)(?=[⁰¹²³⁴-⁹])/g, '$1^')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/′/g, "'")
    .replace(/''|[“”„ʺ〃]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s*[/⁄∕]\s*/g, '/')
    .replace(/\s+/g, ' ')
    .trim();

export function readFraction(numerator: string, denominator: string): Parsed<Fraction> {
  const [top, bottom] = [BigInt(numerator), BigInt(denominator)];
  if (bottom < 2 || bottom > MAX_DENOMINATOR) return { error: BAD_DENOMINATOR };
  if (top >= bottom) return { error: BAD_NUMERATOR };
  return { value: new Fraction(top, bottom) };
}

/** Enough for what a spreadsheet or a pocket calculator copies. Many more would overflow a root or a stored number. */
export const MAX_DECIMAL_PLACES = 18;

export function readDecimal(digits: string): Parsed<Fraction> {
  const [whole = '', written = ''] = digits.split('.');
  const decimals = written.replace(/0+$/, '');
  if (decimals.length > MAX_DECIMAL_PLACES)
    return { error: `A number takes at most ${MAX_DECIMAL_PLACES} decimal places` };
  return { value: new Fraction(BigInt(`0${whole}${decimals}`), 10n ** BigInt(decimals.length)) };
}

const DECIMAL = /^(?:\d+\.?\d*|\.\d+)$/;
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+(?![\d,])/;
const MIXED = /^(?:([\d.]+)(?: ?[-+&] ?| and | ))?([\d.]+)\/([\d.]+)(?:ths?|nds?|rds?)?$/;

/** Reads tidied text that holds one amount with no unit: 12, 1,200.5, 3 5/8, 3-5/8. Null when it is none. */
export function readAmount(tidied: string): Parsed<Fraction> | null {
  const text = tidied.replace(THOUSANDS, (grouped) => grouped.replace(/,/g, ''));
  if (/\d,\d|^,\d/.test(text)) return { error: 'Use a point for a decimal, as in 12.5' };
  if (DECIMAL.test(text)) return readDecimal(text);

  const [, whole = '0', numerator, denominator] = MIXED.exec(text) ?? [];
  if (!numerator || !denominator) return null;
  if (text.includes('.')) return { error: DECIMAL_WITH_FRACTION };
  const fraction = readFraction(numerator, denominator);
  return fraction.value ? { value: fraction.value.add(BigInt(whole)) } : fraction;
}
