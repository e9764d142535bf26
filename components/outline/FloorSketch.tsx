import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { AppText } from '@/components/ui/AppText';
import { useReveal } from '@/components/ui/reveal';
import { handleTap } from '@/components/ui/TapShield';
import type { ViewHandle } from '@/components/ui/Touch';
import { colour, corner, gap } from '@/constants/tokens';
import type { Side } from '@/lib/outline/outline';
import { LEAST_LABELLED, sketchOutline, type SketchOptions } from '@/lib/outline/sketch';
import { useKeypad } from '@/stores/app/keypad';

const HEIGHT = { least: 56, most: 230 };
/** The title bar, and the margins around the sketch. */
const ABOVE_SKETCH = 82;

type Props = Omit<SketchOptions, 'width' | 'height'> & {
  sides: readonly Side[];
  /** Keeps the sketch in sight above the keypad. */
  walking: boolean;
  /** The side that was keyed last, in words. It stands in for the labels where the keypad leaves no room for them. */
  lastKeyed: string;
  /** `along` is in inches from where the side starts. */
  onSidePress: (side: number, along: number) => void;
};

/** An outline from above. A tap picks the nearest side; the list under it does the same for a screen reader. */
export function FloorSketch({ sides, walking, lastKeyed, onSidePress, ...options }: Props) {
  const frame = useRef<ViewHandle>(null);
  const [width, setWidth] = useState(300);
  const keypadHeight = useKeypad((keypad) => (walking ? keypad.height : 0));
  const inSight = useWindowDimensions().height - keypadHeight - ABOVE_SKETCH;
  const height = Math.max(HEIGHT.least, Math.min(HEIGHT.most, inSight));
  const low = height < LEAST_LABELLED;
  const { scene, sideNear } = sketchOutline(sides, { ...options, width: low ? width / 2 : width, height });

  const reveal = useReveal();
  useEffect(() => {
    if (keypadHeight) reveal(frame.current);
  }, [keypadHeight, height, reveal]);

  function pick({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    frame.current?.measureInWindow((left, top) => {
      const nearest = sideNear({ x: pageX - left, y: pageY - top });
      if (nearest) onSidePress(nearest.side, nearest.along);
    });
  }
  return (
    <View
      ref={frame}
      collapsable={false}
      style={styles.frame}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="floor-sketch"
        onPress={(event) => handleTap(event, 'spot', () => pick(event))}
      >
        <SceneView scene={scene} ground={colour.well} />
      </Pressable>
      {low && (
        <AppText variant="strong" maxFontSizeMultiplier={1.2} style={styles.words}>
          {lastKeyed}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingRight: gap.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.tile,
    backgroundColor: colour.well,
    overflow: 'hidden',
  },
});
