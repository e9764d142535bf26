import { StyleSheet, View } from 'react-native';

import { useFormActions } from '@/components/form/form-context';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { gap } from '@/constants/tokens';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import type { Layout } from '@/lib/calculators/right-angle/layout';
import { amount, outcomeWords, tapedWords } from '@/lib/calculators/right-angle/wording';

import { VerdictIcon } from './Verdict';

/** The run of readings, and the tolerance that they are judged by. */
export function ReadingsCard({ layout, stale }: { layout: Layout; stale: boolean }) {
  const { applyResultChoice } = useFormActions();
  const { mode, run, tolerance, choices } = layout;
  const judged =
    mode === 'rectangle' ? 'on each diagonal and side, and between the diagonals' : 'on the diagonal';
  return (
    <Card title="Readings">
      {run.map((check, at) => (
        <View key={at} testID="reading" style={styles.reading}>
          <VerdictIcon verdict={check.verdict} />
          <View style={styles.words}>
            <View style={styles.lines}>
              {tapedWords(check).map((words) => (
                <AppText key={words} variant="strong" style={styles.line}>
                  {words}
                </AppText>
              ))}
            </View>
            <AppText variant="small">{`Reading ${at + 1}: ${outcomeWords(check)}`}</AppText>
          </View>
        </View>
      ))}
      <Labelled label={FIELDS.tolerance.label} hint={`Allows ${amount(tolerance)} ${judged}.`}>
        <ChipChoice
          testID="field-tolerance"
          label={FIELDS.tolerance.label}
          options={FIELDS.tolerance.options}
          value={choices.tolerance}
          disabled={stale}
          onChange={(value) => applyResultChoice({ tolerance: value })}
        />
      </Labelled>
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  words: { flex: 1 },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.lg },
  line: { flexShrink: 1 },
});
