import { memo } from 'react';

import { Heading, ValueRow } from '@/components/ui/Card';
import { snappingSteps, wallRows } from '@/lib/calculators/right-angle/room/answer';
import { roomDrawing } from '@/lib/calculators/right-angle/room/drawing';
import type { Room } from '@/lib/calculators/right-angle/room/room';
import { STROKES } from '@/lib/calculators/right-angle/square/scene';

import { DrawingWell, Key, NotToScale } from './DrawingWell';
import { Steps } from './Steps';

/** How far each finished wall runs out, and where to snap two square lines. */
export const RoomOutcome = memo(function RoomOutcome({ room }: { room: Room }) {
  return (
    <>
      {wallRows(room).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      <DrawingWell scene={roomDrawing(room).scene}>
        <Key paint={STROKES.chalk} text="Chalk line" />
        <Key paint={STROKES.square} text="Square" />
        <NotToScale />
      </DrawingWell>
      <Heading>Snap two square lines</Heading>
      <Steps steps={snappingSteps(room)} testID="snap-step" />
    </>
  );
});
