import { use, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/tokens';
import { speak } from '@/lib/measure/speak';
import type { Cover } from '@/stores/app/tap-shield';

import { fieldTypedIn, KeepsKeyboard } from './system-keyboard';
import { handleTap } from './TapShield';

export type ViewHandle = React.ComponentRef<typeof View>;

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress?: () => unknown;
  /** What a tap shields from a second one. */
  cover?: Cover;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<ViewHandle>;
};

/** Lengths are read as words. A browser's voice control also needs the name to hold the text as written. */
function nameFor(label: string): string {
  const spoken = speak(label);
  return Platform.OS === 'web' && spoken !== label ? `${label} (${spoken})` : spoken;
}

/** The base of every control: a role, a spoken label, room for a glove, and a visible press. */
export function Touch({ label, style, onPress, cover = 'spot', ...rest }: Props) {
  const keepsKeyboard = use(KeepsKeyboard);
  function press() {
    // The system keyboard would cover whatever the press brings up.
    if (!keepsKeyboard) fieldTypedIn()?.blur();
    return onPress?.();
  }
  return (
    <Pressable
      role="button"
      aria-label={nameFor(label)}
      {...rest}
      onPress={onPress && ((event) => handleTap(event, cover, press))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
