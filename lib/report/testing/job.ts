import { calculate } from '@/testing/calculate';

/** A project of `[label, type, link fields, more]` entries, without a store behind it. */
export const projectOf = (entries, details = {}) => ({
  id: 'job',
  name: 'Maple Street',
  client: '',
  address: '',
  phone: '',
  notes: '',
  prices: [],
  taxRate: 0,
  extras: [],
  calculations: entries.map(([label, type, fields, more], at) => ({
    id: String(at),
    label,
    note: '',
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
  withPrices: false,
  ...options,
});
