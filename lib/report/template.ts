import { jobOf, type Job } from '@/lib/projects/job/job';
import { stockingOf } from '@/lib/projects/job/stocking';
import { missingFromOrder } from '@/lib/projects/order-notes';
import type { Project } from '@/lib/projects/project';
import { chosenSupplier, suppliersOf } from '@/lib/projects/suppliers';

import { documentHtml, fileName, type Company, type Document } from './document';
import { forTheClient, type ClientCopy } from './for-the-client';
import { forTheFile } from './for-the-file';
import { html, type Markup } from './markup';
import { orderTable, stockingTable } from './tables';

/** Who a document is for, with what only that document needs. */
export type Reader =
  | { for: 'file'; withPrices: boolean }
  | { for: 'client'; copy: ClientCopy }
  | { for: 'supplier'; supplier?: string }
  | { for: 'crew'; pages: Markup };

export type Report = { project: Project; company: Company; date: Date; reader: Reader };

function documentFor({ project, date, reader }: Omit<Report, 'company'>): Document {
  const job = jobOf(project);
  const { name, client, address } = project;
  const today = { name, date, warning: missingFromOrder(job.order) };
  switch (reader.for) {
    case 'file':
      return { ...today, kind: '', details: [client, address], body: forTheFile(job, reader.withPrices) };
    case 'client':
      return forTheClient(reader.copy, date);
    case 'supplier':
      return {
        ...today,
        kind: 'Order',
        details: [address && `Deliver to: ${address}`],
        body: forASupplier(job, reader.supplier),
      };
    case 'crew':
      return { ...today, kind: 'Plans', details: [address], body: reader.pages };
  }
}

/** The lines ticked for one supplier and where they go, with no labor or prices. */
function forASupplier({ project, order }: Job, id?: string): Markup {
  const { lines } = chosenSupplier(suppliersOf(project, order), id);
  return html`<h2>Order list</h2>
    ${orderTable(lines, false)} ${stockingTable(stockingOf(project, lines))}`;
}

export const reportName = (report: Omit<Report, 'company'>): string => fileName(documentFor(report));

export const reportHtml = (report: Report): string =>
  documentHtml(documentFor(report), report.company, report.reader.for);
