import type Fraction from 'fraction.js';

import { DECIMAL_WITH_FRACTION, readAmount, tidy } from './amount';
import { ZERO } from './exact';
import { MAX_TEXT_LENGTH, TOO_LONG, type Parsed } from './parsed';

/** The unit that a number with no mark takes. */
export type BareUnit = 'ft' | 'in';

export const INCHES_AFTER_PART_FEET = 'Inches can only follow whole feet';

const NOT_A_LENGTH: Parsed<Fraction> = { error: `Not a length: write feet and inches, as in 10' 3 5/8"` };
const OTHER_UNIT = /\d ?(?:[mck]?m|(?:milli|centi)?met(?:er|re)s?|yds?|yards?)\b/;

/** Checks the size, tidies and takes off a sign, so that the caller's range check can name a negative. */
function readSigned(text: string, read: (tidied: string) => Parsed<Fraction>): Parsed<Fraction> {
  if (text.length > MAX_TEXT_LENGTH) return { error: TOO_LONG };
  const tidied = tidy(text);
  const reading = read(tidied.replace(/^[-+] ?/, ''));
  return reading.value && tidied.startsWith('-') ? { value: reading.value.neg() } : reading;
}

function readInches(text: string): Parsed<Fraction> {
  // 5" 11/16 closes the whole inches before the fraction.
  const joined = text.replace(/^([\d.,]+) ?" ?-? ?(?=\d+\/)/, '$1 ').replace(/ ?"$/, '');
  return readAmount(joined) ?? NOT_A_LENGTH;
}

function readLength(tidied: string, bare: BareUnit): Parsed<Fraction> {
  if (OTHER_UNIT.test(tidied)) return { error: 'Only feet and inches are understood here' };
  const text = tidied
    .replace(/ ?(?:feet|foot|ft)(?![a-z])\.?/, "'")
    .replace(/ ?(?:inches|inch|ins?)(?![a-z])\.?/, '"')
    .replace(/(['"])[.,;]$/, '$1');

  const [before = '', after, ...more] = text.split("'").map((part) => part.trim());
  if (more.length) return NOT_A_LENGTH;
  if (after === undefined && (bare === 'in' || /["/]/.test(before))) return readInches(before);

  const feet = readAmount(before) ?? NOT_A_LENGTH;
  if (!feet.value) return feet;
  const inches: Parsed<Fraction> = after
    ? readInches(after.replace(/^(?:[-+&]|,? ?and|, ) ?/, ''))
    : { value: ZERO };
  if (!inches.value) return inches;
  if (after && /[./]/.test(before)) {
    return {
      error: before.includes('.') && after.includes('/') ? DECIMAL_WITH_FRACTION : INCHES_AFTER_PART_FEET,
    };
  }
  return { value: inches.value.add(feet.value.mul(12)) };
}

/** A length in inches, from pasted, linked or stored text. Its separators are real, so digits are never split. */
export const parseLength = (text: string, bare: BareUnit): Parsed<Fraction> =>
  readSigned(text, (tidied) => readLength(tidied, bare));

/** A plain number. `unit` matches the words that people add to it, such as "sq ft" or "%". */
export const parseNumber = (text: string, unit?: RegExp): Parsed<Fraction> =>
  readSigned(
    text,
    (tidied) =>
      readAmount(unit ? tidied.replace(unit, '').trim() : tidied) ?? {
        error: 'Not a number: write it as in 12 or 12.5',
      },
  );
