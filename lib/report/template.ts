import { jobOf } from '@/lib/projects/job/job';
import { missingFromOrder } from '@/lib/projects/order-notes';
import type { SupplierOrder } from '@/lib/projects/orders/ordered';
import type { Project } from '@/lib/projects/project';

import { documentHtml, fileName, type Company, type Document } from './document';
import { forTheClient, type ClientCopy } from './for-the-client';
import { forTheFile } from './for-the-file';
import { forTheSupplier } from './for-the-supplier';
import type { Markup } from './markup';

/** Who a document is for, with what only that document needs. */
export type Reader =
  | { for: 'file'; withPrices: boolean }
  | { for: 'client'; copy: ClientCopy }
  | { for: 'supplier'; order: SupplierOrder }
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
      return forTheSupplier(reader.order);
    case 'crew':
      return { ...today, kind: 'Plans', details: [address], body: reader.pages };
  }
}

export const reportName = (report: Omit<Report, 'company'>): string => fileName(documentFor(report));

export const reportHtml = (report: Report): string =>
  documentHtml(documentFor(report), report.company, report.reader.for);
