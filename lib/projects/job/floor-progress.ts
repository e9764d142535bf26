import type { Calculation } from '@/lib/calculation/calculation';
import type { Stage } from '@/lib/calculation/job-facts';
import { total } from '@/lib/lists';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { onceEach } from '@/lib/once-each';

import { laborFor } from '../labor';
import { isInOrder, type SavedCalculation } from '../project';
import type { TicksOf } from './catch-up';
import { isFinished, isHung } from './progress';

/** The square feet that a crew is paid on at each stage, as the bid has them. A room at level 0 has none to finish. */
export const stageAreas = onceEach((calculation: Calculation): Record<Stage, number> => {
  const areaAt = (stage: Stage) =>
    total(laborFor(calculation), ({ rate, quantity }) => (rate.stage === stage ? quantity.valueOf() : 0));
  return { hung: areaAt('hung'), finished: areaAt('finished') };
});

type Tally = { rooms: number; squareFeet: number };
export type StageProgress = { done: Tally; all: Tally };

const IS_DONE = { hung: isHung, finished: isFinished };

/** Over those of the rooms that are in the order and have work at that stage. */
export function progressOf(
  rooms: readonly SavedCalculation[],
  stage: Stage,
  ticksOf: TicksOf,
): StageProgress {
  const all = rooms
    .filter(isInOrder)
    .map((saved) => ({ saved, area: stageAreas(saved.calculation)[stage] }))
    .filter(({ area }) => area > 0);
  const tally = (some: typeof all) => ({ rooms: some.length, squareFeet: total(some, ({ area }) => area) });
  return {
    all: tally(all),
    done: tally(all.filter(({ saved }) => IS_DONE[stage](saved, ticksOf(saved.id)))),
  };
}

/** "1,216 of 3,040 sq ft, 2 of 6 rooms". */
export const progressText = ({ done, all }: StageProgress): string =>
  `${formatAmount(done.squareFeet)} of ${formatAmount(all.squareFeet)} sq ft, ${done.rooms} of ${formatCount(all.rooms, 'room')}`;
