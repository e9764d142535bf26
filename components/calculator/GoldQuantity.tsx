import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/Callout';
import { Heading } from '@/components/ui/Card';
import { colour, gap, size, typeSize } from '@/constants/tokens';
import { goldQuantity, type Calculation } from '@/lib/calculation/calculation';
import { speak } from '@/lib/measure/speak';

/** In ems: no mix of digits, marks and spaces averages more. */
const GOLD_GLYPH_WIDTH = 0.54;

export function GoldQuantity({ calculation, stale }: { calculation: Calculation; stale: boolean }) {
  const { results, primaryUnit } = calculation;
  const tint = stale ? colour.muted : colour.gold;
  const [across, setAcross] = useState(Math.min(useWindowDimensions().width, size.content / 2) - 4 * gap.lg);
  // As large as fits on one line, whatever the text size: a length that wraps can be misread.
  const points = Math.min(typeSize.gold, Math.floor(across / (results.goldText.length * GOLD_GLYPH_WIDTH)));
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
        style={{ fontSize: points, lineHeight: Math.round(points * 1.15) }}
      >
        {results.goldText}
        {primaryUnit ? (
          <AppText variant="figure" tint={tint} style={styles.unit}>
            {` ${primaryUnit}`}
          </AppText>
        ) : null}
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
