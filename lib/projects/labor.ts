import type { Calculation } from '@/lib/calculation/calculation';
import type { Labor } from '@/lib/calculation/job-facts';
import { groupBy, total } from '@/lib/lists';
import { sum } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';

import { boardFor, type BoardCount } from './job/sheets';
import { calculatorOf } from './project';

/** Null for what is in no bid, such as a stair that was only worked out, and for what this release can't read. */
export function tradeOf(calculation: Calculation) {
  const calculator = calculatorOf(calculation);
  const input = calculator?.job && calculator.inputOf(calculation);
  return calculator?.job && input ? { calculator, job: calculator.job, input } : null;
}

/** Quantities are to a hundredth, so that each line is its shown quantity times its rate. */
export function laborOn(calculation: Calculation, sheets: readonly BoardCount[]): Labor[] {
  const trade = tradeOf(calculation);
  return (trade?.job.labor(trade.input, sheets) ?? [])
    .map((labor) => ({ ...labor, quantity: labor.quantity.round(2) }))
    .filter(({ quantity }) => quantity.gt(0));
}

/** On its own board, so spares earn none. */
export const laborFor = onceEach((calculation: Calculation) => laborOn(calculation, boardFor(calculation)));

/** One for each rate. A rate's estimates follow it, and premiums come last. */
export function pooledLabor(all: readonly Labor[]): Labor[] {
  const names = all.map(({ rate }) => (rate.estimate?.from ?? rate).name);
  const placeOf = ({ rate }: Labor) =>
    rate.premium ? names.length : names.indexOf((rate.estimate?.from ?? rate).name);
  return [...groupBy(all, ({ rate }) => rate.name).values()]
    .map((own) => ({
      rate: own[0].rate,
      quantity: sum(own.map(({ quantity }) => quantity)),
      sheets: own[0].sheets === undefined ? undefined : total(own, ({ sheets = 0 }) => sheets),
    }))
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.rate.name < b.rate.name ? -1 : 1));
}
