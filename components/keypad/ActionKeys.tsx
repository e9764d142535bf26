import { Platform, StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { absorbTouches, keepFocus } from '@/components/ui/TapShield';
import type { ViewHandle } from '@/components/ui/Touch';
import { corner, size, tintedFill } from '@/constants/tokens';
import type { KeypadAction } from '@/stores/app/keypad';
import { useTapShield } from '@/stores/app/tap-shield';

import { ACTION_ROW, actionViews, nameOf, pressCap, useFingers } from './fingers';
import { keyEvents } from './key-events';
import { KEY_GAP, PAD_MARGIN } from './pads';

function ActionKey({ action, onPress }: { action: KeypadAction; onPress: () => void }) {
  const accent = useAccent();
  const pressed = useFingers(({ down }) => down.some(({ cap }) => cap === action));
  function notePlace(view: ViewHandle) {
    actionViews.set(action, view);
    return () => void actionViews.delete(action);
  }
  return (
    <View
      {...keyEvents(action, onPress)}
      ref={notePlace}
      testID={action.testID}
      role="button"
      aria-label={nameOf(action)}
      style={[
        styles.action,
        { borderColor: accent, backgroundColor: tintedFill(accent) },
        pressed && styles.pressed,
      ]}
    >
      {action.icon && <Icon name={action.icon} size={18} tint={accent} />}
      <AppText variant="strong" numberOfLines={1} allowFontScaling={false} style={styles.face}>
        {action.label}
      </AppText>
    </View>
  );
}

/** A field's own buttons, above the keys. Each puts the keyed value in its field first. */
export function ActionKeys({ actions }: { actions: readonly KeypadAction[] }) {
  const shielded = useTapShield(({ key }) => key?.name === ACTION_ROW);
  return (
    <View ref={absorbTouches} {...keepFocus} style={[styles.row, shielded && styles.shielded]}>
      {actions.map((action) => (
        <ActionKey key={nameOf(action)} action={action} onPress={() => pressCap(action, null)} />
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
    ...(Platform.OS === 'web' && { touchAction: 'none' }),
  },
  shielded: { pointerEvents: 'box-only' },
  action: {
    flex: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
    borderWidth: 1,
    userSelect: 'none',
    cursor: 'pointer',
  },
  pressed: { opacity: 0.6 },
  // Like the keys, these keep their size at large text, so that five fit across.
  face: { fontSize: 14, lineHeight: 18 },
});
