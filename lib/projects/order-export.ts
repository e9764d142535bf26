import Papa from 'papaparse';

import { formatCount, formatDecimal } from '@/lib/measure/format';

import { formatTaxRate, plainDollars } from './money';
import { quantityText, type Order } from './order';
import type { Project } from './project';

export const INCOMPLETE = 'Incomplete: this job has not finished downloading. Sync before ordering.';

/** Empty when the order is whole. */
export const missingFromOrder = ({
  unreadable,
  incomplete,
}: Pick<Order, 'unreadable' | 'incomplete'>): string =>
  [
    incomplete && INCOMPLETE,
    unreadable &&
      `Not counted: ${formatCount(unreadable, 'calculation')} saved by a newer version. Update the app before ordering.`,
  ]
    .filter(Boolean)
    .join(' ');

/** For a message to a supplier: no prices, and none of the client's details but where to deliver. */
export function supplierText(project: Project, order: Order, from: readonly string[] = []): string {
  return [
    [`Order for ${project.name}`, project.address && `Deliver to: ${project.address}`],
    order.lines.map((line) => `${quantityText(line)}: ${line.name}`),
    [missingFromOrder(order)],
    from,
  ]
    .map((block) => block.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

const dollars = (cents: number | null) => (cents === null ? '' : plainDollars(cents));

export function orderCsv(project: Project, order: Order): string {
  const { lines, cost } = order;
  const footer = (label: string, cents: number | null) => [
    project.name,
    label,
    '',
    '',
    '',
    dollars(cents),
    '',
  ];
  const rows = [
    ['Project', 'Material', 'Quantity', 'Unit', 'Unit price', 'Total', 'For'],
    ...lines.map((line) => [
      project.name,
      line.name,
      formatDecimal(line.quantity, 3),
      line.unit,
      dollars(line.cents),
      dollars(line.totalCents),
      line.sources.map((source) => source.title).join('; '),
    ]),
    ...(cost
      ? [
          footer('Subtotal', cost.subtotal),
          footer(`Tax ${formatTaxRate(cost.taxRate)}%`, cost.tax),
          footer(cost.unpriced ? 'Total of the priced lines' : 'Total', cost.total),
        ]
      : []),
    ...(missingFromOrder(order) ? [footer(missingFromOrder(order), null)] : []),
  ];
  // Without the byte-order mark, Excel reads 4×8 and accented names as Windows-1252.
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@]/ })}\r\n`;
}
