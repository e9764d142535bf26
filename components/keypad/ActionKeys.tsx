import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { absorbTouches, keepFocus } from '@/components/ui/TapShield';
import { Touch } from '@/components/ui/Touch';
import { corner, tintedFill } from '@/constants/tokens';
import { commitThen, type KeypadAction } from '@/stores/app/keypad';
import { useTapShield } from '@/stores/app/tap-shield';

import { KEY_GAP, PAD_MARGIN } from './pads';

const ROW = 'actions';

/** A field's own buttons, above the keys. Each puts the keyed value in its field first. */
export function ActionKeys({ actions }: { actions: readonly KeypadAction[] }) {
  const accent = useAccent();
  // The whole row is shielded, since a tap can change which button is where.
  const shielded = useTapShield(({ key }) => key?.name === ROW);
  return (
    <View ref={absorbTouches} {...keepFocus} style={[styles.row, shielded && styles.shielded]}>
      {actions.map(({ label, spokenLabel = label, icon, testID, run }) => (
        <Touch
          key={spokenLabel}
          testID={testID}
          label={spokenLabel}
          cover={{ key: ROW }}
          onPress={() => commitThen(run)}
          style={[styles.action, { borderColor: accent, backgroundColor: tintedFill(accent) }]}
        >
          {icon && <Icon name={icon} size={18} tint={accent} />}
          <AppText variant="strong" numberOfLines={1} allowFontScaling={false} style={styles.face}>
            {label}
          </AppText>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: KEY_GAP,
    marginHorizontal: PAD_MARGIN,
    marginBottom: KEY_GAP,
  },
  shielded: { pointerEvents: 'box-only' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
    borderWidth: 1,
  },
  // Like the keys, these keep their size at large text, so that five fit across.
  face: { fontSize: 14, lineHeight: 18 },
});
