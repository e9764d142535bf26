import { StyleSheet, View } from 'react-native';

import { corner, gap, tintedEdge, tintedFill } from '@/constants/tokens';

import { useAccent } from './accent';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  headline: string;
  hint: string;
  action?: { label: string; icon?: IconName; onPress: () => void; testID?: string };
};

export function EmptyView({ icon, headline, hint, action }: Props) {
  const accent = useAccent();
  return (
    <View style={styles.view}>
      <View
        style={[
          styles.ring,
          {
            backgroundColor: tintedFill(accent),
            borderColor: tintedEdge(accent),
            outlineColor: tintedFill(accent),
          },
        ]}
      >
        <Icon name={icon} size={32} tint={accent} />
      </View>
      <AppText variant="title" role="heading" aria-level={2} centred>
        {headline}
      </AppText>
      <AppText centred style={styles.hint}>
        {hint}
      </AppText>
      {action && <Button {...action} look="filled" style={styles.pill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', gap: gap.md, paddingVertical: gap.page, paddingHorizontal: gap.sm },
  ring: {
    width: 68,
    height: 68,
    marginBottom: gap.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1,
    outlineWidth: 10,
    outlineStyle: 'solid',
  },
  hint: { maxWidth: 340 },
  pill: { marginTop: gap.sm, paddingHorizontal: gap.xl, borderRadius: corner.pill },
});
