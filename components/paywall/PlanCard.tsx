import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap, tintedFill } from '@/constants/tokens';
import type { Plan } from '@/lib/billing/service';

export function PlanCard({
  plan: { id, title, price, period },
  selected,
  current,
  onPress,
}: {
  plan: Plan;
  selected: boolean;
  current: boolean;
  onPress: () => void;
}) {
  return (
    <Touch
      testID={`plan-${id}`}
      role="radio"
      aria-checked={selected}
      label={`${title}, ${price} ${period}${current ? ', your plan' : ''}`}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        tint={selected ? colour.accent : colour.muted}
      />
      <View style={styles.words}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="strong">{`${price} ${period}`}</AppText>
        {current && (
          <AppText variant="small" tint={colour.text} style={styles.mark}>
            Your plan
          </AppText>
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.lg,
    borderRadius: corner.tile,
    borderWidth: 1.5,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  selected: { borderColor: colour.accent, backgroundColor: tintedFill(colour.accent) },
  mark: { width: '100%' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.sm,
  },
});
