import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { colour, gap } from '@/constants/tokens';
import { viewOfSize, type Paint, type Scene } from '@/lib/drawing/scene';

const SAMPLE = [
  { x: 1.5, y: 4 },
  { x: 20, y: 4 },
];

/** What one kind of line means. */
export function LegendLine({ paint, text }: { paint: Paint; text: string }) {
  return (
    <View style={styles.key}>
      <SceneView
        scene={{ view: viewOfSize(20, 8), shapes: [{ kind: 'line', points: SAMPLE, ...paint }], words: '' }}
      />
      <AppText variant="small" style={styles.keyWords}>
        {text}
      </AppText>
    </View>
  );
}

export const NotToScale = ({ text = 'Not to scale' }: { text?: string }) => (
  <AppText variant="small" tint={colour.warning}>
    {text}
  </AppText>
);

type Props = Pick<ViewProps, 'onLayout'> & { scene: Scene; scale?: number; children?: ReactNode };

/** A result's drawing, with its legend under it. */
export function DrawingWell({ scene, scale = 1.25, onLayout, children }: Props) {
  return (
    <View style={styles.well} onLayout={onLayout}>
      <SceneView scene={scene} ground={colour.well} scale={scale} fit testID="layout-diagram" />
      <View style={styles.legend}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Runs to the card's edges, which gives a small phone's drawing larger text.
  well: { marginHorizontal: -gap.lg, paddingVertical: gap.sm, gap: gap.xs, backgroundColor: colour.well },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: gap.lg,
    paddingHorizontal: gap.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: gap.xs + 2, maxWidth: '100%' },
  keyWords: { flexShrink: 1 },
});
