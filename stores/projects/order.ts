import { colour } from '@/constants/tokens';
import { shareAsFile, shareText } from '@/lib/device/files';
import type { Parsed } from '@/lib/measure/parsed';
import {
  formatTaxRate,
  plainDollars,
  PRICE_FIELD,
  readPrice,
  readTaxRate,
  TAX_FIELD,
} from '@/lib/projects/money';
import type { Order } from '@/lib/projects/order';
import { orderCsv, supplierText } from '@/lib/projects/order-export';
import type { Project } from '@/lib/projects/project';
import { BRANDING_ID } from '@/lib/records/bodies';
import { requirePro } from '@/stores/account/billing';
import { attempt, showError } from '@/stores/app/failures';
import { openKeypad, type KeypadStop } from '@/stores/app/keypad';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';

import { operations } from './library';
import { records } from './records';

export const TAX_STOP = 'tax';

function keep<T>({ value, error }: Parsed<T>, store: (value: T) => Promise<unknown>): void {
  if (error === undefined) void attempt(() => store(value));
  else showError(error);
}

/** Opens the keypad on one line's price. Next runs down the rest of the list, and ends on the tax. */
export function editPrices({ id, taxRate }: Project, { lines }: Order, startAt?: string): void {
  if (!requirePro()) return;
  const stops = lines.map((line): KeypadStop => ({
    id: line.id,
    label: `${line.name}: $ ${line.units.one ? `per ${line.units.one}` : 'each'}`,
    field: PRICE_FIELD,
    text: line.cents === null ? '' : plainDollars(line.cents),
    commit: (text) => keep(readPrice(text), (cents) => operations.setPrice(id, line.id, cents)),
  }));
  stops.push({
    id: TAX_STOP,
    label: 'Sales tax',
    field: TAX_FIELD,
    text: taxRate ? formatTaxRate(taxRate) : '',
    commit: (text) => keep(readTaxRate(text), (rate) => operations.setTaxRate(id, rate)),
  });
  openKeypad(
    { accent: colour.accent, stops },
    Math.max(
      0,
      stops.findIndex((stop) => stop.id === startAt),
    ),
  );
}

/** Without `lineId`, adds one. */
export function editExtraLine(projectId: string, lineId?: string): void {
  if (requirePro())
    goTo({ pathname: '/order-line', params: { project: projectId, ...(lineId && { line: lineId }) } });
}

export function shareOrder(project: Project, order: Order, as: 'text' | 'csv'): Promise<void> {
  return attempt(async () => {
    if (as === 'csv') return shareAsFile(`${project.name} order`, 'csv', orderCsv(project, order));
    const branding = records.read('branding', BRANDING_ID);
    const from = branding ? [branding.companyName, branding.companyPhone] : [];
    if ((await shareText(supplierText(project, order, from))) === 'copied') {
      notify({ message: 'The order is copied, without prices. Paste it into a message.' });
    }
  }, "The order couldn't be shared. Try again.");
}
