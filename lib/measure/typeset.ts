// Broken across two lines, 16' 4" reads as two lengths, and 1 1/16" as 1/16".

/** Feet with their inches, or a mixed number. The closing mark may be missing, as while a sum is typed. */
const SPACED_LENGTH = /(\b\d+(?:' \d[\d.]*(?: \d+\/\d+|\/\d+)?| \d+\/\d+)(?![\d/])['"]?)/;

/** Cuts text so that each odd piece is a length with a space in it. */
export const splitAtLengths = (text: string): string[] => text.split(SPACED_LENGTH);

/** For showing only: what is copied, linked or stored keeps its plain spaces. */
export const withHardSpaces = (text: string): string =>
  splitAtLengths(text)
    .map((piece, at) => (at % 2 ? piece.replace(/ /g, '\u00A0') : piece))
    .join('');

/** A length cut around the fraction that follows its whole inches, or null when it has none. */
export function splitAtFraction(length: string): [whole: string, fraction: string, mark: string] | null {
  const [, whole, fraction, mark = ''] = /^(.*\d\s)(\d+\/\d+)(.*)$/.exec(length) ?? [];
  return whole && fraction ? [whole, fraction, mark] : null;
}

/** In ems, in the typeface's bold. No other digit or letter of a figure is wider than `WIDEST`. */
const WIDTHS: Record<string, number> = {
  1: 0.46,
  ' ': 0.26,
  "'": 0.3,
  '.': 0.3,
  ',': 0.3,
  '/': 0.39,
  '"': 0.52,
  '←': 0.8,
  '↑': 0.8,
  '→': 0.8,
  '↓': 0.8,
};
const WIDEST = 0.65;

/** At most how wide a figure is, in ems. `fractionScale` is the size of a fraction that is set smaller. */
export function widthInEms(text: string, fractionScale = 1): number {
  const width = (part: string) => [...part].reduce((ems, glyph) => ems + (WIDTHS[glyph] ?? WIDEST), 0);
  return width(text) - (1 - fractionScale) * width(splitAtFraction(text)?.[1] ?? '');
}
