import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colour, corner, gap } from '@/constants/tokens';
import type { Calculation, Row } from '@/lib/calculation/calculation';
import { textScale } from '@/lib/device/text-scale';

export function Figures({ figures }: { figures: Row[] }) {
  if (!figures.length) return null;
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} style={[styles.figure, { minWidth: 80 * textScale() }]}>
          <AppText variant="input" centred>
            {value}
          </AppText>
          <AppText variant="small" centred>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The plain sentence and the small figures under a gold quantity. */
export function Summary({ calculation: { results } }: { calculation: Calculation }) {
  return (
    <>
      <AppText>{results.sentence}</AppText>
      <Figures figures={results.figures} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: gap.sm,
    borderRadius: corner.tile,
    backgroundColor: colour.well,
  },
});
