import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { goTo } from '@/stores/app/navigation';

const PLACES = [
  { name: 'projects', label: 'Projects', icon: 'folder-outline' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline' },
  { name: 'account', label: 'Account', icon: 'person-outline' },
] as const;

export function HomeBar() {
  const width = useWindowDimensions().width / textScale();
  const roomForLogo = width >= 375;
  // A gear and a person need no words, where large text leaves room for only one.
  const roomForWords = width >= 220;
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
        {PLACES.map(({ name, label, icon }) => (
          <Touch
            key={name}
            testID={`open-${name}`}
            label={label}
            onPress={() => goTo(`/${name}`)}
            style={styles.button}
          >
            <Icon name={icon} />
            {(roomForWords || name === 'projects') && (
              <AppText variant="label" tint={colour.second} style={styles.word}>
                {label}
              </AppText>
            )}
          </Touch>
        ))}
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
  buttons: { flexDirection: 'row', gap: gap.xs },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gap.xs,
    paddingVertical: gap.xs,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: colour.edge,
  },
  word: { textTransform: 'none', letterSpacing: 0 },
});
