import type { Stage } from '@/lib/calculation/job-facts';
import { withoutMarks, type Ticks } from '@/lib/calculation/ticks';

import { calculatorOf, hasPlan, type SavedCalculation } from '../project';

const hasStage = ({ stages = [] }: Ticks, stage: Stage) => stages.some(({ id }) => id === stage);

/** Said of the whole room, it stands for a tick on every piece of its plan. */
export const isMarkedHung = (ticks: Ticks): boolean => hasStage(ticks, 'hung');

function isAllTicked(saved: SavedCalculation, ticks: Ticks): boolean {
  const calculator = ticks.marks.length > 0 && hasPlan(saved) && calculatorOf(saved.calculation);
  const input = calculator && saved.calculation && calculator.inputOf(saved.calculation);
  return !!calculator && !!input && !!calculator.planning?.isAllTicked(input, ticks);
}

export const isHung = (saved: SavedCalculation, ticks: Ticks): boolean =>
  isMarkedHung(ticks) || isAllTicked(saved, ticks);

/** A room with a piece taken down is not finished until that piece is up again. */
export const isFinished = (saved: SavedCalculation, ticks: Ticks): boolean =>
  hasStage(ticks, 'finished') && isHung(saved, ticks);

export const withoutStages = (ticks: Ticks, gone: readonly Stage[]): Ticks => ({
  ...ticks,
  stages: ticks.stages?.filter(({ id }) => !gone.some((stage) => stage === id)),
});

/** A finished room is hung as well. */
export function withStage(ticks: Ticks, stage: Stage, at: number): Ticks {
  const reached: Stage[] = stage === 'hung' ? ['hung'] : ['hung', 'finished'];
  const { stages = [] } = withoutStages(ticks, reached);
  return { ...ticks, stages: [...stages, ...reached.map((id) => ({ id, at }))] };
}

/** Pieces that were ticked one by one stay, unless they are all of the room. */
export function backFromStage(saved: SavedCalculation, ticks: Ticks, stage: Stage): Ticks {
  if (stage === 'finished') return withoutStages(ticks, [stage]);
  const cleared = isAllTicked(saved, ticks) ? ticks.marks.map(({ id }) => id) : [];
  return withoutStages(withoutMarks(ticks, cleared), ['hung', 'finished']);
}
