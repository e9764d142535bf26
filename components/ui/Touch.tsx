import type { ReactNode, Ref } from 'react';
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

export type ViewHandle = React.ComponentRef<typeof View>;

type Props = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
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
export function Touch({ label, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={nameFor(label)}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
