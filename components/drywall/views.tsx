import type { DeepViews, ResultViewProps } from '@/components/calculator/deep-views';

import { ExtraList } from './ExtraList';
import { HangingPlan } from './HangingPlan';
import { OpeningList } from './OpeningList';
import { PlanCount } from './PlanCount';
import { SizeTable } from './SizeTable';
import { useWorkup } from './use-workup';
import { RoomCeiling, WallList } from './WallList';

function Details({ calculation, stale }: ResultViewProps) {
  // The last workup stays until the next is ready, so that the page does not jump.
  const workup = useWorkup(calculation);
  if (!workup) return null;
  const locked = stale || workup.calculation !== calculation;
  return (
    <>
      <SizeTable job={workup.job} sizes={workup.sizes} disabled={locked} />
      {workup.hanging && <HangingPlan {...workup.hanging} stale={stale} />}
    </>
  );
}

export const drywallViews: DeepViews = {
  editors: { walls: WallList, ceiling: RoomCeiling, openings: OpeningList, extras: ExtraList },
  UnderGold: PlanCount,
  Details,
};
