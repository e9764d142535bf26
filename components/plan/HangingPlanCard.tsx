import { useCallback, useMemo } from 'react';

import { Callout } from '@/components/ui/Callout';
import { StayAwake } from '@/components/ui/StayAwake';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { Piece, HangingPlan } from '@/lib/calculators/drywall/plan';
import { groupOf, planGroup, tickedPieces, tickOf } from '@/lib/calculators/drywall/plan/ticks';
import { sheetsText, tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import { onceEach } from '@/lib/once-each';
import { vibrate } from '@/stores/app/vibrate';
import { changeTicks } from '@/stores/calculator/stored-ticks';
import { clearTicks, toggled, useTickGroups } from '@/stores/calculator/ticks';

import { CutList } from './CutList';
import { Progress } from './Progress';
import { SurfacePlans } from './SurfacePlans';

const storedWith = onceEach(planGroup);

type Props = {
  /** A room's own plan, or a whole job's. */
  plan: HangingPlan;
  /** The room to show. */
  roomId: string;
  /** Its measurements, from which a small floor sketch shows where each wall is. */
  room?: RoomInput | null;
  /** Whose ticks it shows: a saved room's id, or `useTickOwner`. */
  owner: string;
  /** Names the other rooms that share a sheet with this one. */
  roomName?: (roomId: string) => string;
};

/** One room's part of a plan, for a screen's scrolling column. */
export function HangingPlanCard({ plan, roomId, room, owner, roomName }: Props) {
  const surfacePlans = useMemo(
    () => plan.surfacePlans.filter(({ surface, pieces }) => surface.roomId === roomId && pieces.length),
    [plan, roomId],
  );
  const sheets = useMemo(
    () => plan.sheets.filter(({ pieces }) => pieces.some(({ surface }) => surface.roomId === roomId)),
    [plan, roomId],
  );
  const groups = useTickGroups(owner);
  const ticked = useMemo(() => tickedPieces(surfacePlans, groups), [surfacePlans, groups]);
  const toggle = useCallback(
    (piece: Piece) => {
      const group = groupOf(piece.surface);
      vibrate('choice');
      void changeTicks(owner, (all) => ({
        ...all,
        ...storedWith(plan),
        [group]: toggled(all[group], tickOf(piece)),
      }));
    },
    [owner, plan],
  );
  const notes = tooLargeText(plan.tooLarge.filter(({ surface }) => surface.roomId === roomId));
  if (!notes.length && !sheets.length)
    notes.push("There is nothing to draw: a plan needs a wall, or a ceiling's length and width.");

  return (
    <>
      {notes.map((message) => (
        <Callout key={message} tone="note" message={message} />
      ))}
      {sheets.length > 0 && (
        <>
          <StayAwake />
          <Progress surfacePlans={surfacePlans} sheets={sheetsText(sheets, roomId)} done={ticked.size} />
          <SurfacePlans surfacePlans={surfacePlans} room={room} ticked={ticked} onToggle={toggle} />
          <CutList
            sheets={sheets}
            roomId={roomId}
            roomName={roomName}
            ticked={ticked}
            onToggle={toggle}
            onClear={() =>
              clearTicks(
                owner,
                surfacePlans.map(({ surface }) => groupOf(surface)),
              )
            }
          />
        </>
      )}
    </>
  );
}
