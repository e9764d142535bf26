import { memo } from 'react';

import type { DeepViews, ResultViewProps } from '@/components/calculator/deep-views';

import { ExtraList } from './ExtraList';
import { HangingPlan } from './HangingPlan';
import { OpeningList } from './OpeningList';
import { PlanCount } from './PlanCount';
import { SizeTable } from './SizeTable';
import { useRoomPlan } from './use-room-plan';
import { RoomCeiling, WallList } from './WallList';

// Both keep the last workup on screen until the next is ready, so that the page does not jump.

function Details({ calculation, stale }: ResultViewProps) {
  const workup = useRoomPlan(calculation);
  return workup && <SizeTable job={workup.job} sizes={workup.sizes} disabled={stale} />;
}

const Wide = memo(function Wide({ calculation, stale }: ResultViewProps) {
  const hanging = useRoomPlan(calculation)?.hanging;
  return hanging && <HangingPlan {...hanging} stale={stale} />;
});

export const drywallViews: DeepViews = {
  editors: { walls: WallList, ceiling: RoomCeiling, openings: OpeningList, extras: ExtraList },
  UnderGold: PlanCount,
  Details,
  Wide,
};
