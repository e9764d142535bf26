import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { gap } from '@/constants/tokens';
import { surfaceScene, type SurfacePart } from '@/lib/calculators/drywall/plan/scenes';
import { textScale } from '@/lib/device/text-scale';

/** A surface as wide as the card, or wider and scrolling where its labels need that. */
export function SurfaceDrawing({ part, ticked }: { part: SurfacePart; ticked: ReadonlySet<string> }) {
  const [width, setWidth] = useState(340);
  // The picture grows with the text, so that its labels do.
  const zoom = Math.min(Math.max(textScale(), 1), 1.5);
  const scene = surfaceScene(part, width / zoom, ticked);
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
        picture
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the card's edges: every point of width makes the labels fit better.
  frame: { marginHorizontal: -gap.lg, overflow: 'hidden' },
});
