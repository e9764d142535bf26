import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { formatCount } from '@/lib/measure/format';
import type { DraftPaper } from '@/lib/projects/agreement/offer';
import { formatMoney, formatMoneyChange } from '@/lib/projects/money';
import type { ScopeRow } from '@/lib/records/agreement-content';

import type { Document } from './document';
import { html, words, type Markup } from './markup';

/** A bid, or with `changeOrder` that change order. `notice` says why a stored one does not count. */
export type ClientCopy = { paper: DraftPaper; date?: number; changeOrder?: string; notice?: string };

/** A row of more rooms may run on to the next page. */
const MOST_KEPT_TOGETHER = 8;

// prettier-ignore
const roomCells = ({ rooms, work }: ScopeRow): Markup => html`
  <th scope="row" colspan="${work ? '1' : '2'}">${rooms.map(([title, size]) => html`<p><strong>${words(title)}${size && ':'}</strong> <span class="soft">${words(size)}</span></p>`)}</th>
  ${work && html`<td>${words(work)}</td>`}`;

// prettier-ignore
const scopeTable = (rows: readonly ScopeRow[]): Markup => html`<table class="scope"><tbody>${rows.map((row, at) => html`
  ${row.floor !== (rows[at - 1]?.floor ?? '') && html`<tr class="floor"><th colspan="2">${row.floor}</th></tr>`}
  <tr class="${row.rooms.length > MOST_KEPT_TOGETHER && 'many'}">${roomCells(row)}</tr>`)}
</tbody></table>`;

// prettier-ignore
const optionTable = (options: DraftPaper['options']): Markup => html`<h2>Options</h2>
  <p class="note">These are not in the price. Check any that you want, and it is added by a change order.</p>
  <table class="scope"><tbody>${options.map((option) => html`<tr>
    ${roomCells({ ...option, rooms: option.rooms.map(([title, size]) => [title, [option.floor, size].filter(Boolean).join(', ')]) })}
    <td class="amount">${option.price === null ? 'Ask for a price' : formatMoneyChange(option.price)} <span class="box"></span></td>
  </tr>`)}</tbody></table>`;

// prettier-ignore
const paragraph = (title: string, text: string) =>
  text && html`<section class="terms"><h2>${title}</h2><p>${words(text)}</p></section>`;

// prettier-ignore
const priceBox = (label: string, amount: string) =>
  html`<p class="price across"><span>${label}</span> <span>${amount}</span></p>`;

// prettier-ignore
const signatures = (agreeing: string, { client, from }: DraftPaper) => html`<section class="signing">
  <p>${agreeing}</p>
  ${[['Client', client], ['Contractor', from.name]].map((who) => html`<div class="across"><p>${who.filter(Boolean).join(': ')}</p> <p>Date</p></div>`)}
</section>`;

// prettier-ignore
function bidBody(paper: DraftPaper, date: Date | number): Markup {
  const { price, discount, scope, options, terms: { days, exclusions, payment } } = paper;
  const holds = `This price holds for ${formatCount(days, 'day')}, until ${format(addDays(date, days), 'MMMM d, yyyy')}.`;
  return html`${priceBox('Price', price === null ? 'To follow' : formatMoney(price))}
    ${price !== null && html`<p class="under-price">It covers the work below, with any sales tax${discount > 0 && `, and is after a discount of ${formatMoney(discount)}`}. ${holds}</p>`}
    ${scope.length > 0 && html`<h2>Scope of work</h2>${scopeTable(scope)}`}
    ${options.length > 0 && optionTable(options)}
    ${paragraph('Not included', exclusions)} ${paragraph('Payment', payment)}
    ${price !== null && signatures('We agree to this work, price and terms. Any change is agreed by a written change order.', paper)}`;
}

// prettier-ignore
function changeBody(paper: DraftPaper): Markup {
  const { bid, scope, before = 0 } = paper;
  const price = paper.price ?? 0;
  return html`${priceBox(price < 0 ? 'Credit for this change' : 'Price of this change', price ? formatMoneyChange(price) : 'No charge')}
    <p class="under-price">It changes bid ${bid}, and takes the total agreed from ${formatMoney(before)} to <strong>${formatMoney(before + price)}</strong>.</p>
    <h2>What changes</h2>${scopeTable(scope)}
    ${signatures("We agree to this change and its price. The rest of the bid and its terms stay as they are.", paper)}`;
}

/** It is given the paper and nothing else of the job, so no cost, rate or markup can reach it. */
export function forTheClient(
  { paper, date: stored, changeOrder, notice }: ClientCopy,
  today: Date,
): Document {
  const { name, client, address, from } = paper;
  const date = stored ?? today;
  return {
    ...{ name, date, from, warning: notice },
    kind: changeOrder ? `Change order ${changeOrder}` : `Bid ${paper.bid}`,
    details: [client, address],
    body: changeOrder ? changeBody(paper) : bidBody(paper, date),
  };
}
