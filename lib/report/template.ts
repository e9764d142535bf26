import { format } from 'date-fns/format';

import { goldQuantity, type Row, type Section } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { describeInputs } from '@/lib/calculators/describe';
import { formatFileDate } from '@/lib/dates';
import { formatCount } from '@/lib/measure/format';
import { formatMoney, formatTaxRate } from '@/lib/projects/money';
import { orderFor, quantityText, type Order, type OrderLine } from '@/lib/projects/order';
import { missingFromOrder } from '@/lib/projects/order-export';
import { titleOf, typeTitle, type Project, type SavedCalculation } from '@/lib/projects/project';
import { withSuffix } from '@/lib/projects/text';

import { drawingFigure } from './drawing';
import { html, type Markup } from './markup';
import { PAPER_STYLE } from './paper';

export type Report = {
  project: Project;
  /** The logo is a data address. */
  company: { name: string; phone: string; logo: string | null };
  date: Date;
  withPrices: boolean;
};

/** The file's name, without its extension. A long project name gives way to the date. */
export const reportName = ({ project, date }: Pick<Report, 'project' | 'date'>): string =>
  withSuffix(project.name, formatFileDate(date));

// Past this many lines in a column, a calculation's rows run on as text, so that it still fits one page.
const MAX_LINES = 32;
// Past this many, they need fine print too.
const MAX_RUN_ON_LINES = 160;
const CHARACTERS_A_LINE = 44;

const linesOf = (sections: Section[]) =>
  sections
    .flatMap(({ title, rows }) => [title, ...rows.map(({ label, value }) => label + value)])
    .reduce((lines, text) => lines + Math.ceil(text.length / CHARACTERS_A_LINE), 0);

// The markup is laid out by hand: spaces between inline elements show on the page.

// prettier-ignore
const rowList = (rows: Row[]) => rows.map(({ label, value }) => html`<div><dt>${label}</dt> <dd>${value}</dd> </div>`);

// prettier-ignore
const column = (sections: Section[]) => html`<div>${sections
  .filter(({ rows }) => rows.length)
  .map(({ title, rows }) => html`<h4>${title}</h4><dl>${rowList(rows)}</dl>`)}</div>`;

const warningList = (warnings: string[]) =>
  warnings.map((warning) => html`<p class="warning"><strong>Warning:</strong> ${warning}</p>`);

const noteList = (notes: string[]) => notes.map((note) => html`<p class="note">${note}</p>`);

function letterhead({ name, phone, logo }: Report['company']): Markup | null {
  if (!name && !phone && !logo) return null;
  return html`<header class="letterhead across">
    <div>
      <p class="company">${name}</p>
      <p class="soft">${phone}</p>
    </div>
    ${logo && html`<img class="logo" alt="Company logo" src="${logo}" />`}
  </header>`;
}

function calculationCard(saved: SavedCalculation, at: number): Markup {
  const { label, excluded, calculation } = saved;
  if (!calculation) {
    return html`<article class="calculation">
      <h3>${titleOf(saved)}</h3>
      <p class="soft">Saved by a newer version of the app, which is needed to print it.</p>
    </article>`;
  }
  const { results, warnings } = calculation;
  const sides = [
    [{ title: 'Inputs', rows: describeInputs(calculation) }],
    [{ title: 'Results', rows: results.figures }, ...results.sections],
  ];
  const sketches = findCalculator(calculation.type)?.load().drawingsOf(calculation, 'sketch') ?? [];
  const lines = Math.max(...sides.map(linesOf));
  const caption = [
    label && typeTitle(saved),
    excluded ? 'Alternative, not in the order list' : results.goldLabel,
  ];
  return html`<article
    class="calculation${lines > MAX_LINES && ' long'}${lines > MAX_RUN_ON_LINES && ' fine'}"
  >
    <div class="across">
      <div>
        <h3>${titleOf(saved)}</h3>
        <p class="soft">${caption.filter(Boolean).join(' · ')}</p>
      </div>
      <p class="gold">${goldQuantity(calculation)}</p>
    </div>
    <p>${results.sentence}</p>
    ${warningList(warnings)}
    ${sketches.map((sketch, index) => drawingFigure(sketch, `sketch-${at}-${index}`))}
    <div class="sides">${sides.map(column)}</div>
    ${noteList(results.notes)}
  </article>`;
}

const money = (cents: number | null) => (cents === null ? '–' : formatMoney(cents));

function totals({ subtotal, taxRate, tax, total, unpriced }: NonNullable<Order['cost']>): Markup {
  const taxed = [
    { label: 'Subtotal', value: money(subtotal) },
    { label: `Tax ${formatTaxRate(taxRate)}%`, value: money(tax) },
  ];
  return html`<div class="totals">
    <dl>${rowList([...(taxRate ? taxed : []), { label: 'Total', value: money(total) }])}</dl>
    ${noteList(unpriced ? [`Leaves out ${formatCount(unpriced, 'line')} with no price.`] : [])}
  </div>`;
}

// prettier-ignore
const orderRow = (line: OrderLine, priced: boolean) => html`<tr>
  <th scope="row">${line.name}</th>
  <td><span class="gold">${quantityText(line)}</span></td>
  ${priced && html`<td>${money(line.cents)}</td><td>${money(line.totalCents)}</td>`}
</tr>`;

// prettier-ignore
function orderList(order: Order, withPrices: boolean): Markup | null {
  const missing = warningList([missingFromOrder(order)].filter(Boolean));
  if (!order.lines.length) return order.incomplete ? html`${missing}` : null;
  const cost = withPrices && order.cost;
  return html`<h2>Order list</h2>
    ${missing}
    <table>
      <thead><tr><th>Material</th><th>Quantity</th>${cost && html`<th>Each</th><th>Amount</th>`}</tr></thead>
      <tbody>${order.lines.map((line) => orderRow(line, !!cost))}</tbody>
    </table>
    ${cost && totals(cost)}`;
}

/** The one document behind the preview and the PDF. It runs no script and fetches nothing. */
export function reportHtml({ project, company, date, withPrices }: Report): string {
  const { client, address, calculations } = project;
  const details = [client, address, format(date, 'MMMM d, yyyy')].filter(Boolean);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${reportName({ project, date })}</title>
        <style>
          ${PAPER_STYLE}
        </style>
      </head>
      <body>
        <main>
          ${letterhead(company)}
          <h1>${project.name}</h1>
          ${details.map((detail) => html`<p class="soft">${detail}</p>`)}
          ${orderList(orderFor(project), withPrices)}
          ${calculations.length > 0 && html`<h2>Calculations</h2>`} ${calculations.map(calculationCard)}
        </main>
      </body>
    </html>`.markup;
}
