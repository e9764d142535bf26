import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colour } from '@/constants/tokens';

import { Layer } from './Layer';
import { handleTap } from './TapShield';

type Props = {
  title: string;
  accent?: string;
  /** Leaves the screen behind undimmed. */
  clear?: boolean;
  /** False while closing by accident would lose typed text. */
  tapOutsideCloses?: boolean;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** What sheets and dialogs share: the scrim, and closing by a tap outside or Escape. */
export function Overlay({ title, accent, clear, tapOutsideCloses = true, onClose, style, children }: Props) {
  const inFront = useIsFocused();
  const onKey = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && inFront && onClose());
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // Captured, because a text input stops its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, []);

  return (
    <Layer
      accent={accent}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={style}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="scrim"
        onPress={tapOutsideCloses ? (event) => handleTap(event, 'spot', onClose) : undefined}
        style={[StyleSheet.absoluteFill, !clear && styles.scrim]}
      />
      {children}
    </Layer>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colour.scrim } });
