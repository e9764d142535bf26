const PARTS: Record<string, [one: string, many: string]> = {
  2: ['half', 'halves'],
  4: ['quarter', 'quarters'],
  8: ['eighth', 'eighths'],
  16: ['sixteenth', 'sixteenths'],
  32: ['thirty-second', 'thirty-seconds'],
  64: ['sixty-fourth', 'sixty-fourths'],
};

const HAS_MARKS = /\d['"]|ft|³|×/;

const UNITS: [RegExp, string][] = [
  [/\bsq ft\b/g, 'square feet'],
  [/\byd³/g, 'cubic yards'],
  [/\bft³/g, 'cubic feet'],
  [/ ?× ?/g, ' by '],
];

function speakFraction(numerator: string, denominator: string): string {
  const part = PARTS[denominator]?.[numerator === '1' ? 0 : 1];
  return `${numerator} ${part ?? `over ${denominator}`}`;
}

/** Spells out the marks in any text for a screen reader, which would skip them or read 5/8 as a date. */
export function speak(text: string): string {
  if (!HAS_MARKS.test(text)) return text;
  const lengths = text
    .replace(/(?:(\d+) )?(\d+)\/(\d+)"/g, (_, whole: string | undefined, top: string, bottom: string) =>
      whole && whole !== '0'
        ? `${whole} and ${speakFraction(top, bottom)} inches`
        : `${speakFraction(top, bottom)} of an inch`,
    )
    .replace(/([\d.]*\d)'(?![a-z])/g, (_, feet: string) => `${feet} ${feet === '1' ? 'foot' : 'feet'}`)
    .replace(/([\d.]*\d)"/g, (_, inches: string) => `${inches} ${inches === '1' ? 'inch' : 'inches'}`);
  return UNITS.reduce((spoken, [unit, words]) => spoken.replace(unit, words), lengths);
}
