import { colour } from '@/constants/tokens';
import { shareAsFile, shareText } from '@/lib/device/files';
import type { DecimalField } from '@/lib/forms/fields';
import type { Parsed } from '@/lib/measure/parsed';
import type { Job } from '@/lib/projects/job/job';
import {
  formatThousandths,
  plainDollars,
  PRICE_FIELD,
  readPrice,
  readRate,
  TAX_FIELD,
} from '@/lib/projects/money';
import type { OrderLine } from '@/lib/projects/order';
import { orderCsv, supplierText } from '@/lib/projects/order-export';
import { RATE_NAMES, rateOf, RATES } from '@/lib/projects/rates';
import { suppliersOf, unsentLines } from '@/lib/projects/suppliers';
import { requirePro } from '@/stores/account/billing';
import { attempt, showError } from '@/stores/app/failures';
import { openKeypad, type KeypadStop } from '@/stores/app/keypad';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';

import { signature } from './branding';
import { operations } from './library';

export const TAX_STOP = 'tax';

function keep<T>({ value, error }: Parsed<T>, store: (value: T) => Promise<unknown>): void {
  if (error === undefined) void attempt(() => store(value));
  else showError(error);
}

const rateStop = (
  id: string,
  label: string,
  field: DecimalField,
  rate: number,
  store: (rate: number) => Promise<unknown>,
): KeypadStop => ({
  id,
  label,
  field,
  text: rate ? formatThousandths(rate) : '',
  commit: (text) => keep(readRate(field, text), store),
});

function runDown(stops: KeypadStop[], startAt?: string): void {
  const at = stops.findIndex(({ id }) => id === startAt);
  if (requirePro()) openKeypad({ accent: colour.accent, stops }, Math.max(0, at));
}

/**
 * Opens the keypad on one line's price. Next runs down the rest of the list, and ends on the tax. It asks once for
 * each kind of board, unless a length has a price of its own or is the one tapped.
 */
export function editPrices(
  { project: { id, taxRate, prices }, order: { lines } }: Job,
  startAt?: string,
): void {
  const isAsked = (line: OrderLine) =>
    !line.board ||
    line.id === startAt ||
    prices.some(({ material }) => material === line.id) ||
    line === lines.find(({ board }) => board?.kind === line.board?.kind);
  const stops = lines.filter(isAsked).map((line): KeypadStop => ({
    id: line.id,
    label: `${line.name}: $ ${line.units.one ? `per ${line.units.one}` : 'each'}`,
    field: PRICE_FIELD,
    text: line.cents === null ? '' : plainDollars(line.cents),
    commit: (text) => keep(readPrice(text), (cents) => operations.setPrice(id, line.id, cents)),
  }));
  const tax = rateStop(TAX_STOP, 'Sales tax', TAX_FIELD, taxRate, (rate) => operations.setTaxRate(id, rate));
  runDown([...stops, tax], startAt);
}

/** The same for the labor rates that this job has work for, and then the markup. */
export function editRates({ project: { id, rates }, bid: { lines } }: Job, startAt?: string): void {
  const stops = RATE_NAMES.filter((name) => name === 'markup' || lines.some((line) => line.id === name)).map(
    (name) => {
      const { label, field } = RATES[name];
      const asked = name === 'markup' ? label : `${label}: $ per sq ft`;
      return rateStop(name, asked, field, rateOf(rates, name), (rate) => operations.setRate(id, name, rate));
    },
  );
  runDown(stops, startAt);
}

/** `line` is the one to edit. Without it, one of this `kind` is added. */
export function editExtraLine(projectId: string, which: { line?: string; kind?: string } = {}): void {
  if (requirePro()) goTo({ pathname: '/order-line', params: { project: projectId, ...which } });
}

/** `what` names the text in the notice that a browser shows, which copies it. */
export const shareMessage = (text: string, what: string): Promise<void> =>
  attempt(async () => {
    if ((await shareText(text)) === 'copied') notify({ message: `${what} Paste it into a message.` });
  }, "That couldn't be shared. Try again.");

export const sendLines = (job: Job, lines: readonly OrderLine[]): Promise<void> =>
  shareMessage(supplierText(job, lines, signature()), 'The order is copied, without prices.');

/** An order that is all for one supplier goes at once. */
export function sendToSupplier(job: Job): unknown {
  const { project, order } = job;
  const suppliers = suppliersOf(project, order);
  return suppliers.length === 1 && !unsentLines(suppliers, order).length
    ? sendLines(job, order.lines)
    : goTo(`/projects/${project.id}/suppliers`);
}

export const shareCsv = (job: Job): Promise<void> =>
  attempt(
    () => shareAsFile(`${job.project.name} order`, 'csv', orderCsv(job)),
    "The order couldn't be shared. Try again.",
  );
