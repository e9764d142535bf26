import { SHEETS, sizesOf, type SheetSize } from './boards';

// The lengths that a yard carries, as text: "8,10,12", with 54" board as "54x12".

const wordFor = (size: SheetSize) => size.replace(/^4x/, '');

export const stockText = (sizes: readonly SheetSize[]): string =>
  sizesOf('regular')
    .filter((size) => sizes.includes(size))
    .map(wordFor)
    .join(',');

/** `unknown` holds the words that name no sheet. */
export function readStock(text: string): { sizes: SheetSize[]; unknown: string[] } {
  const words = text
    .toLowerCase()
    .replace(/['"’”′″]|f(?:ee|oo)?t\.?|in\b/g, '')
    .replace(/\s*[x×*]\s*/g, 'x')
    .split(/[\s,;+]+/)
    .filter(Boolean);
  const names = (size: SheetSize, word: string) => word === size || word === wordFor(size);
  const all = sizesOf('regular');
  return {
    sizes: all.filter((size) => words.some((word) => names(size, word))),
    unknown: words.filter((word) => !all.some((size) => names(size, word))),
  };
}

export const isWide = (size: SheetSize): boolean => SHEETS[size].width === 54;

/** A sheet by its length alone, where the width is understood: 12'. */
export const lengthLabel = (size: SheetSize): string => `${SHEETS[size].length / 12}'`;
