import { memo } from 'react';

import { Heading, ValueRow } from '@/components/ui/Card';
import { STROKES } from '@/lib/calculators/right-angle/square/scene';
import {
  borderRows,
  wallsVerdict,
  snappingSteps,
  wallRows,
} from '@/lib/calculators/right-angle/walls/answer';
import { wallsDrawing } from '@/lib/calculators/right-angle/walls/drawing';
import type { FixedWalls } from '@/lib/calculators/right-angle/walls/walls';

import { DrawingWell, LegendLine, NotToScale } from './DrawingWell';
import { Steps } from './Steps';
import { VerdictPanel } from './Verdict';

/** How far each finished wall runs out, and where to snap two square lines. */
export const WallsOutcome = memo(function WallsOutcome({
  walls,
  stale,
}: {
  walls: FixedWalls;
  stale: boolean;
}) {
  const { verdict, title, misread } = wallsVerdict(walls);
  return (
    <>
      <VerdictPanel
        verdict={verdict}
        title={title}
        finding={misread ?? 'Working from wall AB:'}
        stale={stale}
      >
        {!misread && wallRows(walls).map((row) => <ValueRow key={row.label} {...row} />)}
      </VerdictPanel>
      <DrawingWell scene={wallsDrawing(walls).scene}>
        <LegendLine paint={STROKES.chalk} text="Chalk line" />
        <LegendLine paint={STROKES.square} text="Square" />
        <NotToScale />
      </DrawingWell>
      <Heading>Snap two square lines</Heading>
      <Steps steps={snappingSteps(walls)} testID="snap-step" />
      {walls.tile && <Heading>Border cuts</Heading>}
      {borderRows(walls).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </>
  );
});
