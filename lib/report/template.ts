import { goldQuantity, type Calculation, type Row, type Section } from '@/lib/calculators/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { describeInputs } from '@/lib/calculators/describe';

import { html, type Markup } from './markup';
import { PAPER_STYLE } from './paper';

export type ReportItem = { label: string; excluded: boolean; calculation: Calculation };

export type ReportOrder = {
  lines: { name: string; detail: string; quantity: string; price: string; cost: string }[];
  /** Null leaves every price out. */
  totals: Row[] | null;
  notes: string[];
};

export type Report = {
  /** A browser suggests it as the name of the saved file. */
  title: string;
  company: { name: string; phone: string; logo: string | null };
  project: { name: string; client: string; address: string };
  date: string;
  items: ReportItem[];
  order: ReportOrder;
  warnings: string[];
};

// Past this many lines in a column, a calculation's rows run on as text, so that it still fits one page.
const MAX_LINES = 32;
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

function calculationCard({ label, excluded, calculation }: ReportItem): Markup {
  const { type, results, warnings } = calculation;
  const kind = findCalculator(type)?.title ?? type;
  const sides = [
    [{ title: 'Inputs', rows: describeInputs(calculation) }],
    [{ title: 'Results', rows: results.figures }, ...results.sections],
  ];
  const long = sides.some((sections) => linesOf(sections) > MAX_LINES);
  const caption = [label && kind, excluded ? 'Alternative, not in the order list' : results.goldLabel];
  return html`<article class="calculation${long && ' long'}">
    <div class="across">
      <div>
        <h3>${label || kind}</h3>
        <p class="soft">${caption.filter(Boolean).join(' · ')}</p>
      </div>
      <p class="gold">${goldQuantity(calculation)}</p>
    </div>
    <p>${results.sentence}</p>
    ${warningList(warnings)}
    <div class="sides">${sides.map(column)}</div>
    ${noteList(results.notes)}
  </article>`;
}

// prettier-ignore
function orderList({ lines, totals, notes }: ReportOrder): Markup | null {
  if (!lines.length) return null;
  return html`<h2>Order list</h2>
    <table>
      <thead><tr><th>Material</th><th>Quantity</th>${totals && html`<th>Each</th><th>Amount</th>`}</tr></thead>
      <tbody>${lines.map(({ name, detail, quantity, price, cost }) => html`
        <tr>
          <th scope="row">${name}${detail && html`<p class="note">${detail}</p>`}</th>
          <td><span class="gold">${quantity}</span></td>
          ${totals && html`<td>${price}</td><td>${cost}</td>`}
        </tr>`)}
      </tbody>
    </table>
    ${totals && html`<dl class="totals">${rowList(totals)}</dl>`}
    ${noteList(notes)}`;
}

/** The one document behind the preview and the PDF. It runs no script and fetches nothing. */
export function reportHtml({ title, company, project, date, items, order, warnings }: Report): string {
  const details = [project.client, project.address, date].filter(Boolean);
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
        <title>${title}</title>
        <style>
          ${PAPER_STYLE}
        </style>
      </head>
      <body>
        <main>
          ${letterhead(company)}
          <h1>${project.name}</h1>
          ${details.map((detail) => html`<p class="soft">${detail}</p>`)} ${warningList(warnings)}
          ${orderList(order)} ${items.length > 0 && html`<h2>Calculations</h2>`} ${items.map(calculationCard)}
        </main>
      </body>
    </html>`.markup;
}
