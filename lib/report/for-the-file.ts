import type { Row } from '@/lib/calculation/calculation';
import { formatCount } from '@/lib/measure/format';
import { agreedRows } from '@/lib/projects/agreement/history';
import { addsToOrder, type Bid } from '@/lib/projects/bid';
import { bidSums } from '@/lib/projects/bid-sums';
import type { Job } from '@/lib/projects/job/job';
import { addedByPlan, roomWords } from '@/lib/projects/job/sheets';
import { formatThousandths } from '@/lib/projects/money';
import { quantityText, type Order } from '@/lib/projects/order';
import type { Project, SavedCalculation } from '@/lib/projects/project';

import { calculationCard } from './calculation-card';
import { html, words, type Markup } from './markup';
import { noteList, rowList } from './parts';
import { money, orderTable, stockingTable } from './tables';

const totals = (rows: Row[], unpriced: number) =>
  html`<div class="totals">
    <dl>${rowList(rows)}</dl>
    ${noteList(unpriced ? [`Leaves out ${formatCount(unpriced, 'line')} with no price.`] : [])}
  </div>`;

function orderTotals({ subtotal, taxRate, tax, total, unpriced }: NonNullable<Order['cost']>): Markup {
  const taxed = [
    { label: 'Subtotal', value: money(subtotal) },
    { label: `Tax ${formatThousandths(taxRate)}%`, value: money(tax) },
  ];
  return totals([...(taxRate ? taxed : []), { label: 'Total', value: money(total) }], unpriced);
}

// prettier-ignore
const bidTable = (bid: Bid, materials: number | null) => html`<section>
  <h2>The price, as it works out today</h2>
  <table>
    <thead><tr><th>Item</th><th>Quantity</th><th>Each</th><th>Amount</th></tr></thead>
    <tbody>
      <tr><th scope="row">Materials and tax</th><td></td><td></td><td>${money(materials)}</td></tr>
      ${bid.lines.filter(({ rate, cents }) => !rate?.premium || cents !== null).map((line) => html`<tr>
        <th scope="row">${words(line.name)}${!!line.estimated && ' (estimated rate)'}</th><td>${quantityText(line)}</td><td>${line.each ?? '–'}</td><td>${money(line.cents)}</td>
      </tr>`)}
    </tbody>
  </table>
  ${totals([{ label: 'Cost', cents: bid.cost }, ...bidSums(bid)].map(({ label, cents }) => ({ label, value: money(cents) })), bid.unpriced)}
</section>`;

// prettier-ignore
function agreedTable(project: Project): Markup | false {
  const rows = agreedRows(project);
  return rows.length > 0 && html`<section>
    <h2>Agreed</h2>
    <table><tbody>${rows.map(({ title, detail, cents }) => html`<tr class="${!detail && 'total'}">
      <th scope="row">${title}${detail && html`<p class="note">${words(detail)}</p>`}</th><td>${money(cents)}</td>
    </tr>`)}</tbody></table>
  </section>`;
}

/** Why the order list has another count for a room than its formula gave. Empty when it hasn't. */
function orderedFor({ calculation, excluded }: SavedCalculation): string {
  const isMore = !excluded && calculation?.results.materials.some(addedByPlan);
  return isMore ? `The order has ${roomWords(calculation).quantity}, to cover its plan.` : '';
}

/** The user's own record: the order, and every calculation's inputs and results. */
// prettier-ignore
export function forTheFile(job: Job, withPrices: boolean): Markup {
  const { project, order, bid, stocking } = job;
  const { calculations, extras } = project;
  const cost = withPrices && order.cost;
  // A line typed in release 1 may be "Markup 20%", whose very name is a price.
  const lines = order.lines.filter((line) => withPrices || !extras.some(({ id, kind }) => id === line.id && !kind));
  return html`${lines.length > 0 && html`<h2>Order list</h2>
    ${orderTable(lines, !!cost)}
    ${cost && orderTotals(cost)}`}
    ${withPrices && agreedTable(project)}
    ${withPrices && addsToOrder(bid) && bidTable(bid, order.cost?.total ?? null)}
    ${!!project.lengths && stockingTable(stocking)}
    ${calculations.length > 0 && html`<h2>Calculations</h2>`} ${calculations.map((saved, at) => calculationCard(saved, at, { ordered: orderedFor(saved) }))}`;
}
