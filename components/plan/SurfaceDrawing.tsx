import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { gap } from '@/constants/tokens';
import type { Piece } from '@/lib/calculators/drywall/plan';
import { surfaceScene, type SurfacePart } from '@/lib/calculators/drywall/plan/scenes';
import { textScale } from '@/lib/device/text-scale';

/** From this width, the card is large enough for an enlarged drawing. */
const WIDE = 700;

type Props = {
  part: SurfacePart;
  ticked: ReadonlySet<Piece>;
  enlarged: boolean; /** Its width, so that it is drawn once and not again when it has been measured. */
  expected: number;
};

/** A surface as wide as the card, or wider and scrolling where its labels need that. */
export const SurfaceDrawing = memo(function SurfaceDrawing({ part, ticked, enlarged, expected }: Props) {
  const [width, setWidth] = useState(expected);
  // The picture grows with the text, so that its labels do.
  const zoom = Math.min(Math.max(textScale(), enlarged || width > WIDE ? 1.4 : 1), 1.5);
  const scene = surfaceScene(part, (enlarged && width <= WIDE ? 2 * width : width) / zoom, ticked);
  const picture = <SceneView scene={scene} scale={zoom} testID="plan-drawing" />;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {scene.view.width * zoom > width + 1 ? (
        <>
          <ScrollView horizontal tabIndex={0}>
            {picture}
          </ScrollView>
          <AppText variant="small" centred>
            Swipe sideways for the rest
          </AppText>
        </>
      ) : (
        <View style={styles.centred}>{picture}</View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Out to the card's edges: every point of width makes the labels fit better.
  frame: { marginHorizontal: -gap.lg, overflow: 'hidden' },
  centred: { alignItems: 'center' },
});
