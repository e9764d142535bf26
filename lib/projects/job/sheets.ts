import type { Calculation, MaterialLine } from '@/lib/calculation/calculation';
import type { SheetGoods } from '@/lib/calculation/job-facts';
import { groupBy, total } from '@/lib/lists';
import { exact, roundUp } from '@/lib/measure/exact';
import { formatCount } from '@/lib/measure/format';
import { onceEach } from '@/lib/once-each';

import { calculatorOf } from '../project';

/** As much of a board as a list of sheets shows. */
export type BoardHeading = Pick<SheetGoods, 'id' | 'kind' | 'size'>;

export type BoardCount<Board = SheetGoods> = { board: Board; sheets: number };

export const sheetsIn = (counts: readonly BoardCount<BoardHeading>[]): number =>
  total(counts, ({ sheets }) => sheets);

export const squareFeetIn = (counts: readonly BoardCount[]): number =>
  total(counts, ({ board, sheets }) => sheets * board.squareFeet);

/** How many more a line's plan takes than its formula gave. */
export const addedByPlan = ({ amount, planned }: MaterialLine): number =>
  planned ? Math.max(0, planned - roundUp(exact(amount))) : 0;

/** The sheets that a project orders for one calculation. They depend on nothing else in it. */
export const boardFor = onceEach((calculation: Calculation): readonly (BoardCount & { added: number })[] =>
  calculation.results.materials
    .flatMap((line) => {
      const board = calculatorOf(calculation)?.job?.sheetGoods(line.id);
      if (!board) return [];
      const added = addedByPlan(line);
      const sheets = roundUp(exact(line.amount)) + added;
      return sheets ? { board, sheets, added } : [];
    })
    .sort((a, b) => a.board.rank - b.board.rank),
);

/** `1/2" regular 6 @ 12', 3 @ 10'`, for each kind. */
export const boardsText = (counts: readonly BoardCount<BoardHeading>[]): string[] =>
  [...groupBy(counts, ({ board }) => board.kind)].map(
    ([kind, own]) => `${kind} ${own.map(({ board, sheets }) => `${sheets} @ ${board.size}`).join(', ')}`,
  );

/** What a project orders for one room, in words. Empty for anything that orders no board. */
export function roomWords(calculation: Calculation | null): { quantity?: string; board?: string } {
  const boards = calculation ? boardFor(calculation) : [];
  const [first, ...others] = boards;
  if (!first) return {};
  const [sheets, added] = [sheetsIn(boards), total(boards, (each) => each.added)];
  const lines = others.length ? boardsText(boards) : [first.board.name];
  if (added) lines.push(`${formatCount(sheets - added, 'sheet')} by area, and ${added} more for its plan`);
  return { quantity: formatCount(sheets, 'sheet'), board: lines.join('\n') };
}
