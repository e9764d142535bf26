import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';

type Props = {
  title: string;
  detail?: string;
  ticked: boolean;
  /** Only one of the rows can be ticked. */
  single?: boolean;
  onPress: () => unknown;
  testID: string;
};

export function TickRow({ title, detail, ticked, single, onPress, testID }: Props) {
  const accent = useAccent();
  const [on, off] = single
    ? (['checkmark-circle', 'ellipse-outline'] as const)
    : (['checkbox', 'square-outline'] as const);
  return (
    <Touch
      testID={testID}
      role={single ? 'radio' : 'checkbox'}
      aria-checked={ticked}
      label={[title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={ticked ? on : off} size={26} tint={ticked ? accent : colour.muted} />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="small">{detail}</AppText> : null}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.md, paddingVertical: gap.xs },
  words: { flex: 1 },
});
