import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { gap } from '@/constants/tokens';
import type { Verdict } from '@/lib/calculators/right-angle/judging';

import { VerdictIcon } from './Verdict';

type Props = {
  name: string;
  verdict: Verdict;
  taped: string[];
  outcome: string;
  stale: boolean;
  onRemove: () => void;
};

/** One set of readings and how it came out. */
export function ReadingRow({ name, verdict, taped, outcome, stale, onRemove }: Props) {
  return (
    <View testID="reading" style={styles.reading}>
      <VerdictIcon verdict={verdict} />
      <View style={styles.words}>
        <View style={styles.lines}>
          {taped.map((words) => (
            <AppText key={words} variant="strong" style={styles.line}>
              {words}
            </AppText>
          ))}
        </View>
        <AppText variant="small">{`${name}: ${outcome}`}</AppText>
      </View>
      <IconButton
        testID="remove-reading"
        icon="trash-outline"
        look="plain"
        label={`Remove ${name}`}
        disabled={stale}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.lg },
  line: { flexShrink: 1 },
});
