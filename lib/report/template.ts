import { format } from 'date-fns/format';

import { formatFileDate } from '@/lib/dates';
import { jobOf, type Job } from '@/lib/projects/job/job';
import { stockingOf } from '@/lib/projects/job/stocking';
import { missingFromOrder } from '@/lib/projects/order-notes';
import type { Project } from '@/lib/projects/project';
import { chosenSupplier, suppliersOf } from '@/lib/projects/suppliers';
import { withSuffix } from '@/lib/projects/text';

import { forTheClient } from './for-the-client';
import { forTheFile } from './for-the-file';
import { html, type Markup } from './markup';
import { paperStyle } from './paper';
import { warningList } from './parts';
import { orderTable, stockingTable } from './tables';

/** Who a document is for, with what only that document needs. */
export type Reader =
  | { for: 'file'; withPrices: boolean }
  | { for: 'client' }
  | { for: 'supplier'; supplier?: string }
  | { for: 'crew'; pages: Markup };

export type Report = {
  project: Project;
  /** The logo is a data address. */
  company: { name: string; phone: string; logo: string | null };
  date: Date;
  reader: Reader;
};

const KINDS = { file: '', client: 'Bid', supplier: 'Order', crew: 'Plans' };

/** The file's name, without its extension. A long project name gives way to the rest. */
export const reportName = ({ project, date, reader }: Omit<Report, 'company'>): string =>
  withSuffix(project.name, `${KINDS[reader.for].toLowerCase()} ${formatFileDate(date)}`.trim());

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

/** The lines ticked for one supplier and where they go, with no labor or prices. */
function forASupplier({ project, order }: Job, id?: string): Markup {
  const { lines } = chosenSupplier(suppliersOf(project, order), id);
  return html`<h2>Order list</h2>
    ${orderTable(lines, false)} ${stockingTable(stockingOf(project, lines))}`;
}

function bodyFor(reader: Reader, job: Job): Markup {
  switch (reader.for) {
    case 'file':
      return forTheFile(job, reader.withPrices);
    case 'client':
      return forTheClient(job);
    case 'supplier':
      return forASupplier(job, reader.supplier);
    case 'crew':
      return reader.pages;
  }
}

/** The one template behind the preview and every PDF. It runs no script and fetches nothing. */
export function reportHtml({ project, company, date, reader }: Report): string {
  const job = jobOf(project);
  const body = bodyFor(reader, job);
  const { name, client, address } = project;
  const details = [
    (reader.for === 'file' || reader.for === 'client') && client,
    address && reader.for === 'supplier' ? `Deliver to: ${address}` : address,
    [KINDS[reader.for], format(date, 'MMMM d, yyyy')].filter(Boolean).join(' · '),
  ];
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
        <title>${reportName({ project, date, reader })}</title>
        <style>
          ${paperStyle(name)}
        </style>
      </head>
      <body>
        <main class="for-${reader.for}">
          ${letterhead(company)}
          <h1>${name}</h1>
          ${details.flatMap((detail) => (detail ? html`<p class="soft">${detail}</p>` : []))}
          ${warningList([missingFromOrder(job.order)])} ${body}
        </main>
      </body>
    </html>`.markup;
}
