import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ValueRow } from '@/components/ui/Card';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';
import { formatCount } from '@/lib/measure/format';
import { formatMoney } from '@/lib/projects/money';

type Props = {
  label: string;
  detail?: string;
  cents: number | null;
  /** In place of an amount, when there is none. */
  unset?: string;
  onPress: () => unknown;
  testID?: string;
};

/** An amount that a tap changes. */
export function MoneyRow({ label, detail, cents, unset = 'Not set', onPress, testID }: Props) {
  const value = cents === null ? unset : formatMoney(cents);
  return (
    <Touch
      testID={testID}
      label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <ValueRow label={label} value={value} />
      {detail !== undefined && <AppText variant="small">{detail}</AppText>}
    </Touch>
  );
}

export function TotalRow(props: { label: string; cents: number; unpriced: number; testID: string }) {
  const { label, cents, unpriced, testID } = props;
  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <AppText variant="title">{label}</AppText>
        <AppText testID={testID} variant="figure">
          {formatMoney(cents)}
        </AppText>
      </View>
      {unpriced > 0 && (
        <AppText variant="small">{`Leaves out ${formatCount(unpriced, 'line')} with no price.`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: gap.sm, borderTopWidth: 1, borderTopColor: colour.edge },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.md,
  },
});
