import type { LaborRate } from '@/lib/calculation/job-facts';
import { exact } from '@/lib/measure/exact';
import { formatDecimal } from '@/lib/measure/format';
import type { Rate } from '@/lib/records/bodies';

import { formatMoney, formatThousandths } from './money';

/** Stored with the labor rates, so that the next job starts with them too. */
export const [MARKUP, MINIMUM] = ['markup', 'minimum charge'];

/** In thousandths, and 0 for none. */
export const rateOf = (rates: readonly Rate[], wanted: string): number =>
  rates.find(({ name }) => name === wanted)?.thousandths ?? 0;

/** In cents. */
export const minimumOf = (rates: readonly Rate[]): number => Math.round(rateOf(rates, MINIMUM) / 10);

/** A rate by the sheet has a name of its own, or release 2 would charge it for each square foot. */
export const storedName = ({ name }: LaborRate, bySheet: boolean): string =>
  bySheet ? `${name} by the sheet` : name;

/** The rate that the user keys for this work, and whose unit it goes by. */
export const baseOf = (rate: LaborRate): LaborRate => rate.estimate?.from ?? rate;

/** Of a rate's two units, the one that was set last holds. */
export function isBySheet(rates: readonly Rate[], rate: LaborRate): boolean {
  const setAt = (bySheet: boolean) =>
    rates.find(({ name }) => name === storedName(baseOf(rate), bySheet))?.at ?? -1;
  return setAt(true) > setAt(false);
}

export type PaidRate = { thousandths: number; bySheet: boolean; estimated: boolean };

/** Null when there is none. */
export function paidRate(rates: readonly Rate[], rate: LaborRate): PaidRate | null {
  const bySheet = isBySheet(rates, rate);
  const own = rateOf(rates, storedName(rate, bySheet));
  const { from, percent = 0 } = rate.estimate ?? {};
  const thousandths = own || (from ? (rateOf(rates, storedName(from, bySheet)) * percent) / 100 : 0);
  return thousandths ? { thousandths, bySheet, estimated: !own } : null;
}

/** "$0.55", "$0.7125" or "20%". */
export function rateText({ name, thousandths }: Pick<Rate, 'name' | 'thousandths'>): string {
  if (name === MARKUP) return `${formatThousandths(thousandths)}%`;
  const partOfCent = formatDecimal(exact(Math.round(thousandths * 100) % 1000, 1000), 3).slice(2);
  return formatMoney(Math.floor(thousandths / 10)) + partOfCent;
}
