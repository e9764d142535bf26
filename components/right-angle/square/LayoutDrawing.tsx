import { memo } from 'react';

import { drawLayout } from '@/lib/calculators/right-angle/square/drawing';
import type { Layout } from '@/lib/calculators/right-angle/square/layout';
import { figureScene, STROKES } from '@/lib/calculators/right-angle/square/scene';
import { drawingWords, marksWords } from '@/lib/calculators/right-angle/square/wording';

import { DrawingWell, LegendLine, NotToScale } from '../DrawingWell';

export const LayoutDrawing = memo(function LayoutDrawing({ layout }: { layout: Layout }) {
  const drawing = drawLayout(layout);
  const marks = marksWords(layout);
  return (
    <DrawingWell scene={figureScene(drawing, drawingWords(layout))}>
      {drawing.arrows.length > 0 && (
        <>
          <LegendLine paint={STROKES.side} text="Now" />
          <LegendLine paint={STROKES.square} text="Square" />
        </>
      )}
      <NotToScale />
      {marks && <LegendLine paint={STROKES.marks} text={marks} />}
    </DrawingWell>
  );
});
