import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { colour, gap } from '@/constants/tokens';

/** Numbered instructions. Each takes the test id. */
export function Steps({ steps, testID }: { steps: string[]; testID: string }) {
  const accent = useAccent();
  return steps.map((step, at) => (
    <View key={step} testID={testID} style={styles.step}>
      <AppText variant="strong" tint={accent}>{`${at + 1}.`}</AppText>
      <AppText tint={colour.text} style={styles.words}>
        {step}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: gap.sm },
  words: { flex: 1 },
});
