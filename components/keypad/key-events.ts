import type { RefObject } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

import type { ViewHandle } from '@/components/ui/Touch';

import { actionViews, fingerDown, fingerUp, type Key } from './fingers';
import { KEY_GAP, keyAt, type Pad } from './pads';

const placeOf = ({ pageX, pageY }: { pageX: number; pageY: number }) => ({ x: pageX, y: pageY });

/** Android sends every later finger to the view that the first one is on, which may be no key at all. */
const isMisdirected = ({ nativeEvent }: GestureResponderEvent) =>
  Platform.OS === 'android' && nativeEvent.touches.length > 1;

function lift({ nativeEvent }: GestureResponderEvent, cancelled: boolean): void {
  for (const touch of nativeEvent.changedTouches)
    fingerUp(Number(touch.identifier), cancelled ? null : placeOf(touch));
}

/** For the view that fills the screen, which every touch bubbles up to. It finds a misdirected finger's key by its place. */
export const useStageEvents = (pad: Pad, padView: RefObject<ViewHandle | null>): ViewProps => ({
  onTouchStart(event) {
    if (!isMisdirected(event)) return;
    const at = placeOf(event.nativeEvent);
    const id = Number(event.nativeEvent.identifier);
    // The answer comes at once, so the finger is down before it can lift.
    padView.current?.measure((_x, _y, width, height, left, top) => {
      const cap = keyAt(pad, width, height, { x: at.x - left, y: at.y - top });
      if (cap) fingerDown(id, cap, at);
    });
    for (const [action, view] of actionViews)
      view.measure((_x, _y, width, height, left, top) => {
        const [x, y] = [at.x - left, at.y - top];
        if (x >= 0 && x < width && y >= 0 && y < height) fingerDown(id, action, at);
      });
  },
  onTouchEnd: (event) => lift(event, false),
  onTouchCancel: (event) => lift(event, true),
});

/** What makes a view a key on a phone. `activate` is for a screen reader or a hardware keyboard. */
export const keyEvents = (cap: Key, activate: () => void): ViewProps => ({
  accessible: true,
  focusable: true,
  hitSlop: KEY_GAP / 2,
  // The key is then the touch's target, and never its face.
  pointerEvents: 'box-only',
  onTouchStart(event) {
    if (isMisdirected(event)) return;
    // iOS tells each key of every finger that landed at that moment.
    const { changedTouches, target } = event.nativeEvent;
    const touch = changedTouches.find((each) => each.target === target) ?? event.nativeEvent;
    fingerDown(Number(touch.identifier), cap, placeOf(touch));
  },
  onAccessibilityTap: activate,
  // A click that comes from a pointer has already acted as a touch.
  onClick: ({ nativeEvent }) => void ('pointerType' in nativeEvent || activate()),
});
