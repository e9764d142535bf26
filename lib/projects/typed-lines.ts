import type Fraction from 'fraction.js';

import { total } from '@/lib/lists';
import { exact } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';
import type { TypedLine } from '@/lib/records/bodies';

import { boardFor, squareFeetIn } from './job/sheets';
import { isInOrder, type Project } from './project';

export const LINE_KINDS = [
  { value: 'material', label: 'Material' },
  { value: 'labor', label: 'Labor' },
  { value: 'other', label: 'Other' },
  { value: 'discount', label: 'Discount' },
] as const;
export type LineKind = (typeof LINE_KINDS)[number]['value'];

/** Release 1's lines have no kind. They were taxed with the materials, and still are. */
export const isBought = ({ kind = 'material' }: TypedLine): boolean => kind === 'material';

export const isDiscount = ({ kind }: TypedLine): boolean => kind === 'discount';

/** In cents for one, and below 0 for a discount. */
export const priceEach = (line: TypedLine): number | null =>
  isDiscount(line) ? -(line.off ?? 0) : line.cents;

/** A line's price as it is stored. To release 2, which would add a discount on, it costs nothing. */
export const storedPrice = (
  kind: string | undefined,
  cents: number | null,
): Pick<TypedLine, 'cents' | 'off'> =>
  kind === 'discount' ? { cents: 0, off: cents ?? 0 } : { cents, off: undefined };

/** The square feet of board that go into its rooms. */
export const boardInRooms = onceEach(({ calculations }: Project): number =>
  total(calculations.filter(isInOrder), ({ calculation }) => squareFeetIn(boardFor(calculation))),
);

/** What a line takes for so many square feet of board, not rounded up. */
export const neededFor = ({ quantity, perThousand }: TypedLine, board: number): Fraction =>
  perThousand ? exact(perThousand).mul(board).div(1000).round(3) : exact(quantity);

/** Goods that go by the board are bought whole. */
export function quantityFor(line: TypedLine, board: number): Fraction {
  const needed = neededFor(line, board);
  return line.perThousand && isBought(line) ? needed.ceil() : needed;
}

export const countedLines = ({ extras }: Project): TypedLine[] => extras.filter(({ excluded }) => !excluded);

/** Those in its order and its bid. One that goes by the board is no part of a job that has none. */
export const typedLinesOf = (project: Project): TypedLine[] =>
  countedLines(project).filter(({ perThousand }) => !perThousand || boardInRooms(project) > 0);
