import { groupBy, total } from '@/lib/lists';
import type { BoardHeading } from '@/lib/projects/job/sheets';
import {
  isWorthListing,
  stockingRows,
  type StockingList,
  type StockingRow,
} from '@/lib/projects/job/stocking';
import { formatMoney } from '@/lib/projects/money';
import { quantityText, type OrderLine } from '@/lib/projects/order';
import { additionsText } from '@/lib/projects/order-notes';

import { html, words, type Markup } from './markup';
import { gold } from './parts';

export const money = (cents: number | null): string => (cents === null ? '–' : formatMoney(cents));

// prettier-ignore
const orderRow = (line: OrderLine, priced: boolean) => html`<tr>
  <th scope="row">${words(line.name)}${additionsText(line) && html`<p class="note">${additionsText(line)}</p>`}</th>
  <td>${gold(quantityText(line))}</td>
  ${priced && html`<td>${money(line.cents)}</td><td>${money(line.totalCents)}</td>`}
</tr>`;

// prettier-ignore
export const orderTable = (lines: readonly OrderLine[], priced: boolean): Markup => html`<table>
  <thead><tr><th>Material</th><th>Quantity</th>${priced && html`<th>Each</th><th>Amount</th>`}</tr></thead>
  <tbody>${lines.map((line) => orderRow(line, priced))}</tbody>
</table>`;

/** Past this many rows or columns, the stocking list needs fine print to stay on its page. */
const [ROOMY_ROWS, ROOMY_COLUMNS] = [32, 10];

/** More would run off the side of the page. One type of board has at most 12 sizes. */
const MOST_COLUMNS = 18;

/** The boards of each table. A type's sizes stay together. */
function inTables(boards: readonly BoardHeading[]): BoardHeading[][] {
  const tables: BoardHeading[][] = [];
  for (const own of groupBy(boards, ({ kind }) => kind).values()) {
    const last = tables.at(-1);
    if (last && last.length + own.length <= MOST_COLUMNS) last.push(...own);
    else tables.push(own);
  }
  return tables;
}

// prettier-ignore
function roomsAgainst(boards: readonly BoardHeading[], rows: readonly StockingRow[]): Markup {
  const types = [...groupBy(boards, ({ kind }) => kind)];
  return html`<div class="wide"><table>
    <thead>
      <tr><td></td>${types.map(([kind, own]) => html`<th colspan="${String(own.length)}">${words(kind)}</th>`)}<td></td></tr>
      <tr><th>Room</th>${boards.map((board) => html`<th>${words(board.size.replace('"×', '" ×'))}</th>`)}<th>Sheets</th></tr>
    </thead>
    <tbody>${rows.map(({ kind, title, cells }) => html`<tr class="${kind}">
      <th scope="row">${words(title)}</th>${cells.map((cell) => html`<td>${cell ? String(cell) : ''}</td>`)}<td>${String(total(cells, Number))}</td>
    </tr>`)}</tbody>
  </table></div>`;
}

/** Rooms against board and length. */
// prettier-ignore
export function stockingTable(stocking: StockingList): Markup | null {
  if (!isWorthListing(stocking)) return null;
  const tables = inTables(stocking.boards).map((boards) => ({ boards, rows: stockingRows(stocking, boards) }));
  const isFine = total(tables, ({ rows }) => rows.length) > ROOMY_ROWS || stocking.boards.length > ROOMY_COLUMNS;
  return html`<section class="stocking${isFine && ' fine'}">
    <h2>Stocking list</h2>
    ${tables.map(({ boards, rows }) => roomsAgainst(boards, rows))}
  </section>`;
}
