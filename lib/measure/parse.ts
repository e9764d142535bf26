import type Fraction from 'fraction.js';

import { DECIMAL_WITH_FRACTION, readAmount, tidy } from './amount';
import { ZERO } from './exact';
import { formatExactInches, type DecimalStyle } from './format';
import { MAX_TEXT_LENGTH, TOO_LONG, type Parsed } from './parsed';
import type { Operand } from './sums';

/** The unit that a number with no mark takes. */
export type BareUnit = 'ft' | 'in';

export const INCHES_AFTER_PART_FEET = 'Inches can only follow whole feet';

export const DASH_FOR_MINUS = "A dash doesn't subtract: use the keypad's − key";

const NOT_A_LENGTH: Parsed<Fraction> = { error: `Not a length: write feet and inches, as in 10' 3 5/8"` };
const OTHER_UNIT = /\d ?(?:[mck]?m|(?:milli|centi)?met(?:er|re)s?|yds?|yards?)\b/;

/** Tidying turns ft² into ft2, which would read as 2 inches. */
const SQUARED = /(?:ft|in|feet|['"’”])\.? ?(?:[²³](?![⁰¹²³⁴-⁹]*[⁄/])|\^)|\d ?(?:sq|s\.?f\b)/i;
/** A dash that joins no feet to their inches, and no inches to their fraction: 20' - 3', 96" - 1/2". */
const TAKES_AWAY = /" - \d|" ?- ?[\d.]+(?:['"]|$)|' ?- ?[\d.]+ ?'/;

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

/** Turns unit words into marks, and drops the brackets that plans put around a length. */
const withMarks = (tidied: string) =>
  tidied
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1')
    .replace(/ ?(?:feet|foot|ft)(?![a-z])\.?/, "'")
    .replace(/ ?(?:inches|inch|ins?)(?![a-z])\.?/, '"')
    .replace(/(['"])[.,;]$/, '$1');

/** Feet and inches as on a cut list, whatever unit follows: 12-6, 12 6, 7-0-1/2. */
const UNMARKED = /^(\d+)(?: ?- ?| )(\d+(?:\.\d+)?(?:(?: ?- ?| )\d+\/\d+)?) ?['"]?$/;

function readUnmarked(feet: string, written: string): Parsed<Fraction> {
  const inches = readInches(written);
  if (!inches.value) return inches;
  // Three digits after a space are thousands, as in 1 000.
  if (inches.value.gte(12) || /^\d{3}/.test(written))
    return { error: 'Written as in 12-6, the inches must be under 12' };
  return { value: inches.value.add(BigInt(feet) * 12n) };
}

function readLength(tidied: string, bare: BareUnit): Parsed<Fraction> {
  if (OTHER_UNIT.test(tidied)) return { error: 'Only feet and inches are understood here' };
  const text = withMarks(tidied);
  if (/[()[\]]/.test(text)) return { error: 'Brackets go around one length only. Use = to total first' };
  if (TAKES_AWAY.test(text)) return { error: DASH_FOR_MINUS };
  const [, unmarkedFeet, unmarkedInches] = UNMARKED.exec(text) ?? [];
  if (unmarkedFeet && unmarkedInches) return readUnmarked(unmarkedFeet, unmarkedInches);

  const [before = '', after, ...more] = text.split("'").map((part) => part.trim());
  if (more.length) return NOT_A_LENGTH;
  if (after === undefined && (bare === 'in' || /["/]/.test(before))) return readInches(before);

  const feet = readAmount(before) ?? NOT_A_LENGTH;
  if (!feet.value) return feet;
  const inches: Parsed<Fraction> = after
    ? readInches(after.replace(/^(?:[-+&]|,? ?and|, ) ?/, ''))
    : { value: ZERO };
  if (!inches.value) return inches;
  if (after?.startsWith('-') && inches.value.gte(12)) return { error: DASH_FOR_MINUS };
  if (after && /[./]/.test(before)) {
    return {
      error: before.includes('.') && after.includes('/') ? DECIMAL_WITH_FRACTION : INCHES_AFTER_PART_FEET,
    };
  }
  return { value: inches.value.add(feet.value.mul(12)) };
}

/** A length in inches, from pasted, linked or stored text. Its separators are real, so digits are never split. */
export const parseLength = (text: string, bare: BareUnit): Parsed<Fraction> =>
  readSigned(text, (tidied) =>
    SQUARED.test(text) ? { error: 'That is an area, not a length' } : readLength(tidied, bare),
  );

/** Whether one written number says that it is a length, by a unit or as 12-6, or only holds a fraction. */
export function markOf(written: string): Operand['mark'] {
  const text = withMarks(tidy(written));
  if (text.includes("'") || UNMARKED.test(text)) return 'feet';
  return text.includes('"') ? 'inches' : text.includes('/') ? 'fraction' : 'none';
}

/** How one length that holds a decimal was written. */
export function decimalStyleOf(written: string, bare: BareUnit): DecimalStyle | undefined {
  if (!/[.．]/.test(written)) return undefined;
  const text = withMarks(tidy(written));
  if (!/\.\d/.test(text)) return undefined;
  if (/'.*\d/.test(text) || UNMARKED.test(text)) return 'feet and inches';
  return text.includes("'") || (bare === 'ft' && !text.includes('"')) ? 'feet' : 'inches';
}

/** A caution for a foot or more of inches after the feet, as when a glove doubles the 6 of 12' 6. */
export function excessInches(written: string, inches: Fraction): string | undefined {
  const [, feet] = /^(\d+) ?'/.exec(withMarks(tidy(written))) ?? [];
  const rest = feet === undefined ? ZERO : inches.sub(BigInt(feet) * 12n);
  return rest.gte(12) ? `${formatExactInches(rest)} is a foot or more. Check the inches` : undefined;
}

/** A plain number. `unit` matches the words that people add to it, such as "sq ft" or "%". */
export const parseNumber = (text: string, unit?: RegExp): Parsed<Fraction> =>
  readSigned(
    text,
    (tidied) =>
      readAmount(unit ? tidied.replace(unit, '').trim() : tidied) ?? {
        error: 'Not a number: write it as in 12 or 12.5',
      },
  );
