import type { DeepViews, ResultViewProps } from '@/components/calculator/views';
import { BOARD_SECTION } from '@/lib/calculators/drywall/answer';

import {
  BoardChoice,
  CeilingBoardChoice,
  CeilingShapeChoice,
  CeilingSheetChoice,
  ModeChoice,
  SheetChoice,
  StockChoice,
  UseChoice,
} from './choices';
import { ExtraList } from './ExtraList';
import { FloodCutOffer } from './FloodCutOffer';
import { OpeningList } from './OpeningList';
import { OrderStatement } from './OrderStatement';
import { PatchList } from './PatchList';
import { SizeTable } from './SizeTable';
import { Tally } from './Tally';
import { Unplaced } from './Unplaced';
import { useRoomPlan } from './use-room-plan';
import { VaultList } from './VaultList';
import { RoomCeiling, WallList } from './WallList';

/** Keeps the last room's on screen until the next is planned, so that the page does not jump. */
function Details({ calculation, stale }: ResultViewProps) {
  const roomPlan = useRoomPlan(calculation);
  if (!roomPlan || roomPlan.room.mode === 'tally') return null;
  const unplaced = roomPlan.hanging?.cover.unplaced ?? 0;
  return (
    <>
      {unplaced > 0 && <Unplaced count={unplaced} stale={stale} />}
      <SizeTable room={roomPlan.room} disabled={stale} />
    </>
  );
}

const UnderGold = (props: ResultViewProps) => (
  <>
    {!props.stale && <FloodCutOffer onResult />}
    <OrderStatement {...props} />
  </>
);

export const drywallViews: DeepViews = {
  editors: {
    mode: ModeChoice,
    tally: Tally,
    walls: WallList,
    ceiling: RoomCeiling,
    ceilingShape: CeilingShapeChoice,
    vaults: VaultList,
    openings: OpeningList,
    sheet: SheetChoice,
    stock: StockChoice,
    board: BoardChoice,
    ceilingBoard: CeilingBoardChoice,
    ceilingSheet: CeilingSheetChoice,
    use: UseChoice,
    extras: ExtraList,
    patches: PatchList,
  },
  UnderGold,
  sectionUnderGold: BOARD_SECTION,
  Details,
};
