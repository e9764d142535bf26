import type { ReactNode, Ref } from 'react';
import {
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

/** The base of every control: a role, a spoken label, room for a glove, and a visible press. */
export function Touch({ label, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={speak(label)}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
