import type { Calculation, MaterialLine } from '@/lib/calculation/calculation';
import type { Labor } from '@/lib/calculation/job-facts';
import { findCalculator } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { onceEach } from '@/lib/once-each';

import type { BoardCount } from '../job/sheets';
import { laborFor, tradeOf } from '../labor';
import { amountOf } from '../order';
import { titleOf, type Readable } from '../project';

/** `amount` is in buying units, to a thousandth: whole sheets, or part of a pail. */
export type GoodsUsed = { id: string; name: string; units: MaterialLine['unit']; amount: number };

/** One calculation as an agreement holds it: enough to describe and price it once it has changed or gone. */
export type RoomWork = {
  id: string;
  /** The calculation that it was worked from, or else empty. */
  sourceId: string;
  title: string;
  floor: string;
  type: string;
  size: string;
  work: string;
  measures: Record<string, number>;
  buying: Form;
  goods: GoodsUsed[];
  labor: Labor[];
};

export const goodsIn = ({ results }: Calculation): GoodsUsed[] =>
  results.materials
    .map((line) => ({
      id: line.id,
      name: line.name,
      units: line.unit,
      amount: amountOf(line).round(3).valueOf(),
    }))
    .filter(({ amount }) => amount > 0);

export const sheetsAmong = ({ type, goods }: Pick<RoomWork, 'type' | 'goods'>): BoardCount[] =>
  goods.flatMap(({ id, amount }) => {
    const board = findCalculator(type)?.load().job?.sheetGoods(id);
    return board ? { board, sheets: amount } : [];
  });

const measured = onceEach((calculation: Calculation) => {
  const trade = tradeOf(calculation);
  if (!trade) return null;
  const { calculator, job, input } = trade;
  const [goods, labor] = [goodsIn(calculation), laborFor(calculation)];
  const measures = job.measures?.(input) ?? {
    ...Object.fromEntries(goods.map(({ id }) => [id, 1])),
    ...Object.fromEntries(labor.map(({ rate, quantity }) => [rate.name, quantity.valueOf()])),
  };
  const inHundredths = Object.entries(measures).map(
    ([name, size]) => [name, Math.round(size * 100) / 100] as const,
  );
  return {
    type: calculation.type,
    ...job.scope(input),
    measures: Object.fromEntries(inHundredths.filter(([, size]) => size)),
    buying: Object.fromEntries(
      Object.entries(calculator.formOf(calculation)).filter(([name]) => job.buying.includes(name)),
    ),
    goods,
    labor,
  };
});

/** Null for what is in no bid. */
export function workOf(saved: Readable): RoomWork | null {
  const own = measured(saved.calculation);
  return (
    own && { id: saved.id, sourceId: saved.sourceId ?? '', title: titleOf(saved), floor: saved.floor, ...own }
  );
}

/** `other` when it is more in one way and less in another, as with a change of board. */
export function compareWork(
  before: RoomWork | null,
  after: RoomWork | null,
): 'same' | 'more' | 'less' | 'other' {
  if (!before || !after) return after ? 'more' : before ? 'less' : 'same';
  const moves = Object.keys({ ...before.measures, ...after.measures }).map(
    (name) => (after.measures[name] ?? 0) - (before.measures[name] ?? 0),
  );
  const [grew, shrank] = [moves.some((move) => move > 0), moves.some((move) => move < 0)];
  return grew ? (shrank ? 'other' : 'more') : shrank ? 'less' : 'same';
}
