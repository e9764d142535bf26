import type Fraction from 'fraction.js';

import { formatFileDate } from '@/lib/dates';
import { formatDecimal } from '@/lib/measure/format';

import type { Job } from '../job/job';
import { stands } from '../numbered';
import type { OrderLine } from '../order';
import type { SentOrder } from '../project';
import { supplierName } from '../suppliers';
import { overOrdered, stillToOrder } from './due';
import { linesOf, orderTitle, placesOf, unitFor } from './wording';

type Line = Pick<OrderLine, 'name' | 'units'> & { quantity: Fraction };

/** The heading goes before the name, so that a sum by material counts nothing twice. */
const rowOf = (heading: string, { name, quantity, units }: Line, about = '') => [
  `${heading}: ${name}`,
  formatDecimal(quantity, 3),
  unitFor(quantity, units),
  '',
  '',
  about,
];

function rowsOf(order: SentOrder): string[][] {
  const { date, content } = order;
  const about = [
    supplierName(content.supplier),
    `ordered ${formatFileDate(date)}`,
    content.deliverOn && `deliver ${content.deliverOn}`,
    placesOf(content),
    content.note,
  ];
  const heading = stands(order) ? orderTitle(order) : `${orderTitle(order)}, withdrawn`;
  return linesOf(content).map((line) => rowOf(heading, line, about.filter(Boolean).join('; ')));
}

/** Every line of every order that was sent, and then what is left and what is over. */
export function sentOrderRows(job: Job): string[][] {
  const { orders } = job.project;
  if (!orders.length) return [];
  return [
    ...orders.flatMap(rowsOf),
    ...stillToOrder(job).map(({ line, quantity }) => rowOf('Still to order', { ...line, quantity })),
    ...overOrdered(job).map((line) => rowOf('Over', line)),
  ];
}
