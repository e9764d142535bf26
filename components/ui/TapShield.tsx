import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { attempt } from '@/stores/app/failures';
import { settleNotice } from '@/stores/app/notice';
import { acceptTap, holdShield, SHIELD_REACH, useTapShield, type Cover } from '@/stores/app/tap-shield';

import { clippedCover } from './clipped-cover';

/** Every press goes through here: a double tap counts once, and a handler that throws is shown and reported. */
export function handleTap(
  event: GestureResponderEvent | undefined,
  cover: Cover,
  onTap: () => unknown,
): void {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  if (!acceptTap(x || y ? { x, y } : null, cover)) return;
  settleNotice();
  void attempt(onTap);
}

/** Spread into a view whose clicks, in a browser, must not take the focus from a text input. */
export const keepFocus =
  Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : null;

/**
 * A ref for a view that stops taps. A browser aims a touch's click only as it lifts, when the view may have
 * given way. The listener is never removed, since the touch still ends on a view that has left the page.
 */
export function absorbTouches(view: unknown): void {
  if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
  view.addEventListener('touchend', (event) => {
    if (event.target === view && event.cancelable) event.preventDefault();
  });
}

/** Absorbs the second of a double tap. It is drawn on top of the screen, sheet or dialog that is in front. */
export function TapShield() {
  const inFront = useIsFocused();
  const spot = useTapShield((shield) => inFront && shield.spot);
  useEffect(() => {
    if (spot) holdShield();
  }, [spot]);
  if (!spot) return null;
  return (
    <View style={clippedCover}>
      <View
        ref={absorbTouches}
        aria-hidden
        collapsable={false}
        testID="tap-shield"
        {...keepFocus}
        style={[styles.shield, { left: spot.x - SHIELD_REACH, top: spot.y - SHIELD_REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SHIELD_REACH, height: 2 * SHIELD_REACH, userSelect: 'none' },
});
