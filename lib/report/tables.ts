import { BOARD_TYPES } from '@/lib/calculators/drywall/boards';
import { groupBy } from '@/lib/lists';
import { sizeHeading, stockingRows, type Stocking } from '@/lib/projects/job/stocking';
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

/** Past this many rows, the stocking list needs fine print to stay on its page. */
const ROOMY_ROWS = 36;

/** Rooms against board and length. Null for a single room, where it would only repeat the order. */
// prettier-ignore
export function stockingTable(stocking: Stocking): Markup | null {
  const { boards, floors } = stocking;
  if (floors.flatMap(({ rooms }) => rooms).length < 2) return null;
  const rows = stockingRows(stocking, boards);
  const types = [...groupBy(boards, ({ type }) => type)];
  const count = (cells: number[]) => String(cells.reduce((sum, cell) => sum + cell));
  return html`<section class="stocking${rows.length > ROOMY_ROWS && ' fine'}">
    <h2>Stocking list</h2>
    <div class="wide"><table>
      <thead>
        <tr><td></td>${types.map(([type, own]) => html`<th colspan="${String(own.length)}">${words(BOARD_TYPES[type].label)}</th>`)}<td></td></tr>
        <tr><th>Room</th>${boards.map((board) => html`<th class="length">${sizeHeading(board)}</th>`)}<th>Sheets</th></tr>
      </thead>
      <tbody>${rows.map(({ kind, title, cells }) => html`<tr class="${kind}">
        <th scope="row">${words(title)}</th>${cells.map((cell) => html`<td>${cell ? String(cell) : ''}</td>`)}<td>${count(cells)}</td>
      </tr>`)}</tbody>
    </table></div>
  </section>`;
}
