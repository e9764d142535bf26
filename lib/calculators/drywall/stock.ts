import { BOARD_TYPES, SHEETS, sizesOf, type BoardType, type SheetSize } from './boards';

// The lengths that a yard carries, as text: "8,10,12,54x12; moisture: 8,10". The first list is for everyday board.

/** `special` holds the kinds of board that have been given a list of their own. */
export type Stock = { sizes: SheetSize[]; special: Partial<Record<BoardType, SheetSize[]>> };

const SIZES = sizesOf('regular');
const USUAL_SPECIALTY_SIZES: SheetSize[] = ['4x8', '4x12'];

/** The kinds of board that a yard keeps in only a few lengths. */
export const SPECIALTY_BOARDS: BoardType[] = (Object.keys(BOARD_TYPES) as BoardType[]).filter(
  (type) => type !== 'regular' && type !== 'lightweight' && type !== 'backer',
);

const wordFor = (size: SheetSize) => size.replace(/^4x/, '');
const listText = (sizes: readonly SheetSize[]) =>
  SIZES.filter((size) => sizes.includes(size))
    .map(wordFor)
    .join(',');

export const stockText = ({ sizes, special }: Stock): string =>
  [
    listText(sizes),
    ...SPECIALTY_BOARDS.flatMap((type) => (special[type] ? `${type}: ${listText(special[type])}` : [])),
  ].join('; ');

function parseStock(text: string): Stock & { unknown: string[] } {
  const unknown: string[] = [];
  function readList(list = '') {
    const words = list
      .toLowerCase()
      .replace(/['"’”′″]|f(?:ee|oo)?t\.?|in\b/g, '')
      .replace(/\s*[x×*]\s*/g, 'x')
      .split(/[\s,;+]+/)
      .filter(Boolean);
    const names = (size: SheetSize, word: string) => word === size || word === wordFor(size);
    unknown.push(...words.filter((word) => !SIZES.some((size) => names(size, word))));
    return SIZES.filter((size) => words.some((word) => names(size, word)));
  }

  const [first, ...rest] = text.split(/([a-z][a-z -]*):/i);
  const stock: Stock = { sizes: readList(first), special: {} };
  for (let at = 0; at < rest.length; at += 2) {
    const name = rest[at] ?? '';
    const type = SPECIALTY_BOARDS.find(
      (each) => each.toLowerCase() === name.toLowerCase().replace(/[ -]/g, ''),
    );
    const sizes = readList(rest[at + 1]);
    if (!type) unknown.push(name.trim());
    else if (sizes.length) stock.special[type] = sizes;
  }
  return { ...stock, unknown };
}

let lastRead: { text: string; stock: ReturnType<typeof parseStock> } | undefined;

/** `unknown` holds the words that name no sheet, or no kind of board. Each surface of a job asks about the same text. */
export function readStock(text: string): ReturnType<typeof parseStock> {
  if (lastRead?.text !== text) lastRead = { text, stock: parseStock(text) };
  return lastRead.stock;
}

/**
 * What the yard has of one kind of board. Until it has a list of its own, specialty board comes in 8' and 12', less
 * one that the everyday list leaves out: a 12 that can't be carried upstairs can't be in any kind.
 */
export function stockedSizes(text: string, type: BoardType): SheetSize[] {
  if (type === 'backer') return sizesOf(type);
  const { sizes, special } = readStock(text);
  if (!SPECIALTY_BOARDS.includes(type)) return sizes;
  const usual = USUAL_SPECIALTY_SIZES.filter((size) => sizes.includes(size));
  const own = special[type]?.filter((size) => sizesOf(type).includes(size));
  return own?.length ? own : usual.length ? usual : USUAL_SPECIALTY_SIZES;
}

export const isWide = (size: SheetSize): boolean => SHEETS[size].width === 54;

/** A sheet by its length alone, where the width is understood: 12'. */
export const lengthLabel = (size: SheetSize): string => `${SHEETS[size].length / 12}'`;

/** 8', 12', 54"×12' */
export const sizesText = (sizes: readonly SheetSize[]): string =>
  sizes.map((size) => (SHEETS[size].width === 48 ? lengthLabel(size) : SHEETS[size].label)).join(', ');
