import { memo } from 'react';

import type { DeepViews, ResultViewProps } from '@/components/calculator/views';
import { PlanButton } from '@/components/plan/PlanButton';

import { ExtraList } from './ExtraList';
import { OpeningList } from './OpeningList';
import { PlanCount } from './PlanCount';
import { SizeTable } from './SizeTable';
import { Unplaced } from './Unplaced';
import { useRoomPlan } from './use-room-plan';
import { RoomCeiling, WallList } from './WallList';

// Both keep the last roomPlan on screen until the next is ready, so that the page does not jump.

function Details({ calculation, stale }: ResultViewProps) {
  const roomPlan = useRoomPlan(calculation);
  return roomPlan && <SizeTable room={roomPlan.room} sizes={roomPlan.sizes} disabled={stale} />;
}

const Wide = memo(function Wide({ calculation, stale, editing }: ResultViewProps) {
  const hanging = useRoomPlan(calculation)?.hanging;
  return (
    hanging && (
      <>
        {hanging.cover.unplaced > 0 && <Unplaced count={hanging.cover.unplaced} stale={stale} />}
        <PlanButton editing={editing} />
      </>
    )
  );
});

export const drywallViews: DeepViews = {
  editors: { walls: WallList, ceiling: RoomCeiling, openings: OpeningList, extras: ExtraList },
  UnderGold: PlanCount,
  Details,
  Wide,
};
