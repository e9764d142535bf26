import Papa from 'papaparse';

import { formatDecimal } from '@/lib/measure/format';

import { agreedRows } from './agreement/history';
import { addsToOrder } from './bid';
import { bidSums } from './bid-sums';
import type { Job } from './job/job';
import { formatThousandths, plainDollars } from './money';
import type { OrderLine } from './order';
import { missingFromOrder } from './order-notes';
import { sentOrderRows } from './orders/csv';

/** Under a spreadsheet's 32,767 characters, with room for the count of the rest. */
const LONGEST_CELL = 32_000;

function sourcesCell({ sources }: OrderLine): string {
  let length = 0;
  const named = sources.filter(({ title }) => (length += title.length + 2) <= LONGEST_CELL);
  const rest = sources.length - named.length;
  return [...named.map(({ title }) => title), ...(rest ? [`and ${rest} more`] : [])].join('; ');
}

/** A credit is given as a number, since text that starts with a minus sign is escaped. */
const dollars = (cents: number | null) =>
  cents === null ? '' : cents < 0 ? cents / 100 : plainDollars(cents);

/** The user's own copy, with every cost and the bid. */
export function orderCsv(job: Job): string {
  const { project, order, bid } = job;
  const { lines, cost } = order;
  const sumRow = (label: string, cents: number | null) => [label, '', '', '', dollars(cents), ''];
  const leavesOut = (unpriced: number) => (unpriced ? ' of the priced lines' : '');
  const rows = [
    ...lines.map((line) => [
      line.name,
      formatDecimal(line.quantity, 3),
      line.unit,
      dollars(line.cents),
      dollars(line.totalCents),
      sourcesCell(line),
    ]),
    ...(cost
      ? [
          sumRow('Subtotal', cost.subtotal),
          sumRow(`Tax ${formatThousandths(cost.taxRate)}%`, cost.tax),
          sumRow(`${addsToOrder(bid) ? 'Materials total' : 'Total'}${leavesOut(cost.unpriced)}`, cost.total),
        ]
      : []),
    ...(addsToOrder(bid)
      ? [
          ...bid.lines.map(({ name, quantity, unit, each, cents }) => [
            name,
            formatDecimal(quantity, 3),
            unit,
            each?.replace(/[$,]/g, '') ?? '',
            dollars(cents),
            '',
          ]),
          ...bidSums(bid).map(({ label, cents }) => sumRow(label, cents)),
        ]
      : []),
    ...sentOrderRows(job),
    ...agreedRows(project).map(({ title, detail, cents }) => [title, '', '', '', dollars(cents), detail]),
    ...(missingFromOrder(order) ? [sumRow(missingFromOrder(order), null)] : []),
  ];
  const table = [
    ['Project', 'Material', 'Quantity', 'Unit', 'Unit price', 'Total', 'For'],
    ...rows.map((row) => [project.name, ...row]),
  ];
  // Without the byte-order mark, Excel reads 4×8 and accented names as Windows-1252.
  return `\uFEFF${Papa.unparse(table, { escapeFormulae: /^\s*[=+\-@]/ })}\r\n`;
}
