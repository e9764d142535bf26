import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colour, corner, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { goTo } from '@/stores/app/navigation';

export function HomeBar() {
  const roomForLogo = useWindowDimensions().width >= 360 * textScale();
  return (
    <View style={styles.bar}>
      <View style={styles.brand}>
        {roomForLogo && (
          <View style={styles.logo}>
            <Icon name="construct" tint={colour.ink} />
          </View>
        )}
        <View accessible role="heading" aria-level={1} aria-label="Construction Calculator">
          <AppText variant="strong">Construction</AppText>
          <AppText variant="strong" tint={colour.accent}>
            Calculator
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          testID="open-projects"
          icon="folder-outline"
          label="Projects"
          onPress={() => goTo('/projects')}
        />
        <IconButton
          testID="open-settings"
          icon="settings-outline"
          label="Settings"
          onPress={() => goTo('/settings')}
        />
        <IconButton
          testID="open-account"
          icon="person-outline"
          label="Account"
          onPress={() => goTo('/account')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  logo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.button,
    backgroundColor: colour.accent,
  },
  buttons: { flexDirection: 'row', gap: gap.xs + 2 },
});
