import { useCallback, useMemo } from 'react';

import { RoomProgress } from '@/components/job/RoomProgress';
import { Callout } from '@/components/ui/Callout';
import { StayAwake } from '@/components/ui/StayAwake';
import { toggled, withTicks, type Ticks } from '@/lib/calculation/ticks';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { HangingPlan, Piece } from '@/lib/calculators/drywall/plan';
import { markOf, tickedPieces } from '@/lib/calculators/drywall/plan/ticks';
import { tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import { allTicks, layoutUnder } from '@/lib/calculators/drywall/planning';
import { isMarkedHung, withoutStages } from '@/lib/projects/job/progress';
import { vibrate } from '@/stores/app/vibrate';
import type { Editing } from '@/stores/calculator/editing';
import { useTicks } from '@/stores/calculator/ticks';
import { useSavedCalculation } from '@/stores/projects/library';

import { CutList } from './CutList';
import { Progress } from './Progress';
import { SurfacePlans } from './SurfacePlans';

type Props = { plan: HangingPlan; room: RoomInput; editing: Editing };

/** A room's plan, for a screen's scrolling column. */
export function HangingPlanCard({ plan, room, editing }: Props) {
  const { sheets } = plan;
  const surfacePlans = useMemo(() => plan.surfacePlans.filter(({ pieces }) => pieces.length), [plan]);
  const { owner, ticks, change, clear } = useTicks(editing);
  const saved = useSavedCalculation(owner);
  // Room hung stands for a tick on every piece, and becomes those ticks once one is taken off.
  const pieceByPiece = useCallback(
    (own: Ticks) => (isMarkedHung(own) ? withoutStages(withTicks(own, allTicks(room, plan)), ['hung']) : own),
    [plan, room],
  );
  const ticked = useMemo(() => tickedPieces(plan, pieceByPiece(ticks)), [pieceByPiece, plan, ticks]);
  const onToggle = useCallback(
    (piece: Piece) => {
      vibrate('choice');
      change((before) => toggled(pieceByPiece(before), markOf(piece), layoutUnder(piece, room, plan)));
    },
    [change, pieceByPiece, plan, room],
  );
  const notes = tooLargeText(plan.tooLarge);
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
          <Progress surfacePlans={surfacePlans} sheets={sheets.length} done={ticked.size} />
          <SurfacePlans surfacePlans={surfacePlans} room={room} ticked={ticked} onToggle={onToggle} />
          {saved && <RoomProgress saved={saved} />}
          <CutList sheets={sheets} ticked={ticked} onToggle={onToggle} onClear={() => clear()} />
        </>
      )}
    </>
  );
}
