import { memo } from 'react';

import { Heading, ValueRow } from '@/components/ui/Card';
import { roomVerdict, snappingSteps, wallRows } from '@/lib/calculators/right-angle/room/answer';
import { roomDrawing } from '@/lib/calculators/right-angle/room/drawing';
import type { Room } from '@/lib/calculators/right-angle/room/room';
import { STROKES } from '@/lib/calculators/right-angle/square/scene';

import { DrawingWell, LegendLine, NotToScale } from './DrawingWell';
import { Steps } from './Steps';
import { VerdictPanel } from './Verdict';

/** How far each finished wall runs out, and where to snap two square lines. */
export const RoomOutcome = memo(function RoomOutcome({ room, stale }: { room: Room; stale: boolean }) {
  const { verdict, title, misread } = roomVerdict(room);
  return (
    <>
      <VerdictPanel
        verdict={verdict}
        title={title}
        finding={misread ?? 'Working from wall AB:'}
        stale={stale}
      >
        {!misread && wallRows(room).map((row) => <ValueRow key={row.label} {...row} />)}
      </VerdictPanel>
      <DrawingWell scene={roomDrawing(room).scene}>
        <LegendLine paint={STROKES.chalk} text="Chalk line" />
        <LegendLine paint={STROKES.square} text="Square" />
        <NotToScale />
      </DrawingWell>
      <Heading>Snap two square lines</Heading>
      <Steps steps={snappingSteps(room)} testID="snap-step" />
    </>
  );
});
