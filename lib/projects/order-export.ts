import Papa from 'papaparse';

import { formatDecimal } from '@/lib/measure/format';

import { agreedRows } from './agreement/history';
import { addsToOrder } from './bid';
import { bidSums } from './bid-sums';
import type { Job } from './job/job';
import { boardsText } from './job/sheets';
import { boardsIn, stockingOf } from './job/stocking';
import { formatThousandths, plainDollars } from './money';
import { quantityText, type OrderLine } from './order';
import { missingFromOrder } from './order-notes';
import { titleOf } from './project';

/** Blocks of lines, with an empty line between them. */
export const paragraphs = (blocks: readonly (readonly (string | false)[])[]): string =>
  blocks
    .map((block) => block.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

function stockingText({ project }: Job, lines: readonly OrderLine[]): string[][] {
  const { boards, floors, spares } = stockingOf(project, lines);
  if (floors.flatMap(({ rooms }) => rooms).length < 2) return [];
  const place = (name: string, sheets: typeof spares) =>
    `${name}: ${boardsText(boardsIn(boards, sheets)).join('; ')}`;
  return [
    ...floors.map(({ floor, rooms }) => [
      floor ? `Stock on ${floor}` : 'Stock by room',
      ...rooms.map(({ saved, sheets }) => place(titleOf(saved), sheets)),
    ]),
    spares.size ? [place('Spares', spares)] : [],
  ];
}

/** A message with one supplier's lines: no prices, and none of the client's details but where to deliver. */
export function supplierText(job: Job, lines: readonly OrderLine[], from: readonly string[] = []): string {
  const { name, address } = job.project;
  return paragraphs([
    [`Order for ${name}`, address && `Deliver to: ${address}`],
    lines.map((line) => `${quantityText(line)}: ${line.name}`),
    [missingFromOrder(job.order)],
    ...stockingText(job, lines),
    from,
  ]);
}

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
export function orderCsv({ project, order, bid }: Job): string {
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
