import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, pointsToFit } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/Callout';
import { Heading } from '@/components/ui/Card';
import { colour, gap, size, typeSize } from '@/constants/tokens';
import { goldQuantity, type Calculation } from '@/lib/calculation/calculation';
import { textScale } from '@/lib/device/text-scale';
import { markThousands } from '@/lib/measure/format';
import { speak } from '@/lib/measure/speak';
import { widthInEms } from '@/lib/measure/typeset';

/** The unit moves to a line of its own before it would make the number smaller than this. */
const LEAST_BESIDE_UNIT = 36;

/** As large as fits on one line, whatever the text size: a figure that wraps can be misread. */
function goldPoints(text: string, unit: string, across: number): number {
  // Each glyph also takes a pixel of letter spacing.
  const fitting = (room: number) => Math.min(typeSize.gold, pointsToFit(text, room - text.length));
  if (!unit) return fitting(across);
  const besideUnit = fitting(across - widthInEms(` ${unit}`) * typeSize.figure * textScale());
  return besideUnit >= LEAST_BESIDE_UNIT ? besideUnit : fitting(across);
}

export function GoldQuantity({ calculation, stale }: { calculation: Calculation; stale: boolean }) {
  const { results, primaryUnit } = calculation;
  const tint = stale ? colour.muted : colour.gold;
  const [across, setAcross] = useState(Math.min(useWindowDimensions().width, size.content / 2) - 4 * gap.lg);
  const text = markThousands(results.goldText);
  const points = goldPoints(text, primaryUnit, across);
  const fitted = { fontSize: points, lineHeight: Math.round(points * 1.15) };
  useAnnouncement(stale ? null : `${results.goldLabel}: ${goldQuantity(calculation)}`);
  return (
    <View
      role="status"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setAcross(nativeEvent.layout.width)}
    >
      <Heading>{results.goldLabel}</Heading>
      <AppText
        testID="result-primary"
        variant="gold"
        aria-label={speak(goldQuantity(calculation))}
        tint={tint}
        maxFontSizeMultiplier={1}
        style={fitted}
      >
        {primaryUnit ? (
          <>
            {text}
            <AppText variant="figure" tint={tint} style={styles.unit}>
              {` ${primaryUnit}`}
            </AppText>
          </>
        ) : (
          text
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: {
    letterSpacing: 0,
    lineHeight: undefined,
  },
});
