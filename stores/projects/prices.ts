// The keypad's runs through a project's prices and rates.

import { colour } from '@/constants/tokens';
import type { LaborRate } from '@/lib/calculation/job-facts';
import { formatDate } from '@/lib/dates';
import type { DecimalField } from '@/lib/forms/fields';
import type { Parsed } from '@/lib/measure/parsed';
import type { Gap } from '@/lib/projects/gaps';
import type { Job } from '@/lib/projects/job/job';
import {
  DISCOUNT_FIELD,
  formatThousandths,
  MARKUP_FIELD,
  plainDollars,
  PRICE_FIELD,
  RATE_FIELD,
  readPrice,
  readRate,
  TAX_FIELD,
  taxRateOf,
  TOTAL_FIELD,
} from '@/lib/projects/money';
import type { OrderLine } from '@/lib/projects/order';
import { isPricedAlone, priceOfKind } from '@/lib/projects/prices';
import type { Project } from '@/lib/projects/project';
import { baseOf, isBySheet, MARKUP, MINIMUM, rateOf, storedName } from '@/lib/projects/rates';
import { requirePro } from '@/stores/account/billing';
import { attempt, showError } from '@/stores/app/failures';
import { openKeypad, type KeypadStop } from '@/stores/app/keypad';
import { goTo } from '@/stores/app/navigation';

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

const priceStop = (
  id: string,
  label: string,
  field: DecimalField,
  cents: number | null,
  store: (cents: number | null) => Promise<unknown>,
): KeypadStop => ({
  id,
  label,
  field,
  text: cents === null ? '' : plainDollars(cents),
  commit: (text) => keep(readPrice(text, field), store),
});

const priceLabel = (name: string, per?: string) => `${name}: $ ${per ? `per ${per}` : 'each'}`;

function runDown(stops: KeypadStop[], startAt?: string): void {
  const at = stops.findIndex(({ id }) => id === startAt);
  if (requirePro()) openKeypad({ accent: colour.accent, stops }, Math.max(0, at));
}

/**
 * Opens the keypad on one line's price. Next runs down the rest of the list, and ends on the tax. It asks once for
 * each kind of board, and also for a length that has a price of its own or is the one tapped.
 */
export function editPrices({ project, order: { lines } }: Job, startAt?: string): void {
  const { id, prices } = project;
  const ofItsKind = ({ board }: OrderLine) => lines.filter((other) => other.board?.kind === board?.kind);
  const isTapped = (line: OrderLine) => line.id === startAt && !!priceOfKind(prices, line);
  const isAlone = (line: OrderLine) =>
    !!line.board && ofItsKind(line).length > 1 && (isPricedAlone(prices, line) || isTapped(line));
  function speaksForKind(line: OrderLine): boolean {
    const kind = ofItsKind(line).filter((other) => !isAlone(other));
    const wanted = priceOfKind(prices, line)?.board.id ?? startAt;
    return line === (kind.find((other) => other.id === wanted) ?? kind[0]);
  }
  const stops = lines
    .filter((line) => !line.board || isAlone(line) || speaksForKind(line))
    .map((line) => {
      const notes = [
        priceLabel(line.name, line.units.one),
        line.board && (isAlone(line) ? 'this length only' : 'other lengths follow'),
        line.carriedFrom && `as of ${formatDate(line.carriedFrom)}`,
      ];
      return priceStop(line.id, notes.filter(Boolean).join(', '), PRICE_FIELD, line.cents, (cents) =>
        operations.setPrice(id, line.id, cents, { alone: isAlone(line) }),
      );
    });
  const tax = rateStop(TAX_STOP, 'Sales tax', TAX_FIELD, taxRateOf(project), (rate) =>
    operations.setTaxRate(id, rate),
  );
  runDown([...stops, tax], startAt);
}

function laborStop({ id, rates }: Project, rate: LaborRate): KeypadStop {
  const bySheet = isBySheet(rates, rate);
  const name = storedName(rate, bySheet);
  const label = `${rate.label}: $ per ${bySheet ? 'sheet' : rate.unit}`;
  const stop = rateStop(rate.name, label, RATE_FIELD, rateOf(rates, name), (thousandths) =>
    operations.setRate(id, name, thousandths),
  );
  function commit(text: string) {
    // A 0 says that this job is not charged for it, and leaves the rate that later jobs start with unset.
    if (text && !readRate(RATE_FIELD, text).value && !rate.estimate)
      void attempt(() => operations.setCharged(id, [{ id: rate.name, name: rate.label }], false));
    stop.commit(text);
  }
  return { ...stop, commit };
}

const markupStop = ({ id, rates }: Project) =>
  rateStop(MARKUP, 'Markup', MARKUP_FIELD, rateOf(rates, MARKUP), (rate) =>
    operations.setRate(id, MARKUP, rate),
  );

/** Runs down just the prices and rates that are missing. */
export const fillGaps = (project: Project, gaps: readonly Gap[]): void =>
  runDown(
    gaps.map(({ line, rate }) => {
      if (rate) return laborStop(project, rate);
      if (!line) return markupStop(project);
      return priceStop(line.id, priceLabel(line.name, line.per), PRICE_FIELD, null, (cents) =>
        operations.setPrice(project.id, line.id, cents),
      );
    }),
  );

/** The same for the labor that this job has, and then the markup. An estimated rate is asked for only when tapped. */
export function editRates({ project, bid: { lines } }: Job, startAt?: string): void {
  const asked = lines.flatMap(({ rate, estimated, each }) => {
    if (!rate) return [];
    return rate.name === startAt || (each && !estimated) ? [baseOf(rate), rate] : [baseOf(rate)];
  });
  const labor = [...new Map(asked.map((rate) => [rate.name, laborStop(project, rate)])).values()];
  runDown([...labor, markupStop(project)], startAt);
}

/** The rate keeps the amount that it last had in that unit. */
export function setBySheet({ id, rates }: Project, rate: LaborRate, bySheet: boolean): unknown {
  const name = storedName(rate, bySheet);
  return requirePro() && attempt(() => operations.setRate(id, name, rateOf(rates, name)));
}

export const editMinimum = ({ id, rates }: Project): void =>
  runDown([
    rateStop(MINIMUM, 'Minimum charge, $', PRICE_FIELD, rateOf(rates, MINIMUM), (thousandths) =>
      operations.setRate(id, MINIMUM, thousandths),
    ),
  ]);

export const editDiscount = ({ id, discountRate }: Project): void =>
  runDown([
    rateStop('discount', 'Discount', DISCOUNT_FIELD, discountRate, (rate) =>
      operations.setDiscount(id, rate),
    ),
  ]);

export const editTypedPrice = ({ id, typedPrice }: Project): void =>
  runDown([
    priceStop('price', 'Your own price, $', TOTAL_FIELD, typedPrice ?? null, (cents) =>
      operations.setTypedPrice(id, cents),
    ),
  ]);

/** For a change order, whose price is not stored until it is made. */
export const askForPrice = (label: string, cents: number | null, use: (cents: number | null) => void): void =>
  runDown([priceStop('price', label, TOTAL_FIELD, cents, async (keyed) => use(keyed))]);

/** `line` is the one to edit. Without it, one of this `kind` is added. */
export function editExtraLine(projectId: string, which: { line?: string; kind?: string } = {}): void {
  if (requirePro()) goTo({ pathname: '/order-line', params: { project: projectId, ...which } });
}
