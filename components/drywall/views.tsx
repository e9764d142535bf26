import { memo } from 'react';

import type { DeepViews, ResultViewProps } from '@/components/calculator/views';

import { ExtraList } from './ExtraList';
import { HangingPlan } from './HangingPlan';
import { OpeningList } from './OpeningList';
import { PlanCount } from './PlanCount';
import { SizeTable } from './SizeTable';
import { useRoomPlan } from './use-room-plan';
import { RoomCeiling, WallList } from './WallList';

// Both keep the last roomPlan on screen until the next is ready, so that the page does not jump.

function Details({ calculation, stale }: ResultViewProps) {
  const roomPlan = useRoomPlan(calculation);
  return roomPlan && <SizeTable room={roomPlan.room} sizes={roomPlan.sizes} disabled={stale} />;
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
