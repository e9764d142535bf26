import * as v from 'valibot';

import { jobOf } from '@/lib/projects/job/job';
import { KINDS } from '@/lib/records/bodies';
import { calculate } from '@/testing/calculate';

import { clientCopy } from '../client-copy';
import { reportHtml } from '../template';

/** A project of `[label, type, link fields, more]` entries, without a store behind it. */
export const projectOf = (entries, details = {}) => ({
  ...v.parse(KINDS.project.schema, { name: 'Maple Street', createdAt: 0 }),
  id: 'job',
  orders: [],
  bids: [],
  changeOrders: [],
  ownCosts: [],
  calculations: entries.map(([label, type, fields, more], at) => ({
    id: String(at),
    label,
    note: '',
    floor: '',
    excluded: false,
    calculation: calculate(type, fields),
    ...more,
  })),
  ...details,
});

export const reportOf = (project, options = {}) => ({
  project,
  company: { name: 'Ridgeline Builders', phone: '(406) 555-0123', logo: null },
  date: new Date(2027, 0, 6),
  reader: { for: 'file', withPrices: false },
  ...options,
});

/** The reader of its bid, or of the stored paper with that id. */
export const forClient = (project, id, branding = {}) => ({
  for: 'client',
  copy: clientCopy(jobOf(project), v.parse(KINDS.branding.schema, branding), id),
});

/** What a reader sees. */
export const textOf = (report) =>
  reportHtml(report)
    .replace(/<\/?span[^>]*>/g, '')
    .replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
