import { useCallback, useMemo } from 'react';

import { Callout } from '@/components/ui/Callout';
import { StayAwake } from '@/components/ui/StayAwake';
import { toggled } from '@/lib/calculation/ticks';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { HangingPlan, Piece } from '@/lib/calculators/drywall/plan';
import { markOf, tickedPieces } from '@/lib/calculators/drywall/plan/ticks';
import { tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import { layoutUnder } from '@/lib/calculators/drywall/planning';
import { vibrate } from '@/stores/app/vibrate';
import type { Editing } from '@/stores/calculator/editing';
import { useTicks } from '@/stores/calculator/ticks';

import { CutList } from './CutList';
import { Progress } from './Progress';
import { SurfacePlans } from './SurfacePlans';

type Props = { plan: HangingPlan; room: RoomInput; editing: Editing };

/** A room's plan, for a screen's scrolling column. */
export function HangingPlanCard({ plan, room, editing }: Props) {
  const { sheets } = plan;
  const surfacePlans = useMemo(() => plan.surfacePlans.filter(({ pieces }) => pieces.length), [plan]);
  const { ticks, change, clear } = useTicks(editing);
  const ticked = useMemo(() => tickedPieces(plan, ticks), [plan, ticks]);
  const onToggle = useCallback(
    (piece: Piece) => {
      vibrate('choice');
      change((before) => toggled(before, markOf(piece), layoutUnder(piece, room, plan)));
    },
    [change, plan, room],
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
          <CutList sheets={sheets} ticked={ticked} onToggle={onToggle} onClear={() => clear()} />
        </>
      )}
    </>
  );
}
