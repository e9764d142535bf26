import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { colour, gap } from '@/constants/tokens';
import { drawLayout } from '@/lib/calculators/right-angle/drawing';
import type { Stroke } from '@/lib/calculators/right-angle/figure';
import type { Layout } from '@/lib/calculators/right-angle/layout';
import { figureScene, STROKES } from '@/lib/calculators/right-angle/scene';
import { drawingWords, marksWords } from '@/lib/calculators/right-angle/wording';
import { viewOfSize } from '@/lib/drawing/scene';

const SAMPLE = [
  { x: 1.5, y: 4 },
  { x: 20, y: 4 },
];

function Key({ stroke, text }: { stroke: Stroke; text: string }) {
  return (
    <View style={styles.key}>
      <SceneView
        scene={{
          view: viewOfSize(20, 8),
          shapes: [{ kind: 'line', points: SAMPLE, ...STROKES[stroke] }],
          words: '',
        }}
      />
      <AppText variant="small" style={styles.keyWords}>
        {text}
      </AppText>
    </View>
  );
}

export const LayoutDrawing = memo(function LayoutDrawing({ layout }: { layout: Layout }) {
  const drawing = drawLayout(layout);
  const marks = marksWords(layout);
  return (
    <View style={styles.well}>
      <SceneView
        scene={figureScene(drawing, drawingWords(layout))}
        ground={colour.well}
        scale={1.25}
        fit
        testID="layout-diagram"
      />
      <View style={styles.legend}>
        {drawing.arrows.length > 0 && (
          <>
            <Key stroke="side" text="Now" />
            <Key stroke="square" text="Square" />
            <AppText variant="small" tint={colour.warning}>
              {drawing.enlarged ? 'Error enlarged' : 'Error not to scale'}
            </AppText>
          </>
        )}
        {marks && <Key stroke="marks" text={marks} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Runs to the card's edges, which gives a small phone's drawing larger text.
  well: { marginHorizontal: -gap.lg, paddingVertical: gap.sm, gap: gap.xs, backgroundColor: colour.well },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: gap.lg,
    paddingHorizontal: gap.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: gap.xs + 2, maxWidth: '100%' },
  keyWords: { flexShrink: 1 },
});
