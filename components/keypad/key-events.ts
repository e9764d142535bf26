import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

import type { Point } from '@/lib/drawing/scene';

import { fingerDown, fingerUp } from './fingers';
import { KEY_GAP, type Cap } from './pads';

/** The key at a point that is measured from the corner of `from`. */
export type FindKey = (from: Cap, point: Point) => Cap | undefined;

/** Where the key under the first finger has its corner, on the page. */
let corner: Point = { x: 0, y: 0 };

const placeOf = ({ pageX, pageY }: { pageX: number; pageY: number }) => ({ x: pageX, y: pageY });

function lift({ nativeEvent }: GestureResponderEvent, cancelled: boolean): void {
  for (const touch of nativeEvent.changedTouches)
    fingerUp(Number(touch.identifier), cancelled ? null : placeOf(touch));
}

/** What makes a view a key on a phone. `activate` is for a screen reader or a hardware keyboard. */
export const keyEvents = (cap: Cap, findKey: FindKey, activate: () => void): ViewProps => ({
  accessible: true,
  focusable: true,
  hitSlop: KEY_GAP / 2,
  // The key is then the touch's target, and never its face.
  pointerEvents: 'box-only',
  onTouchStart({ nativeEvent }) {
    // iOS tells each key of every finger that landed at that moment, and Android tells of one at a time.
    const { changedTouches, touches, target } = nativeEvent;
    const touch = changedTouches.find((each) => each.target === target) ?? nativeEvent;
    const at = placeOf(touch);
    if (touches.length === 1) corner = { x: at.x - touch.locationX, y: at.y - touch.locationY };
    // Android sends every later finger to the first one's view, so its key is found by its place.
    const misdirected = Platform.OS === 'android' && touches.length > 1;
    const key = misdirected ? findKey(cap, { x: at.x - corner.x, y: at.y - corner.y }) : cap;
    if (key) fingerDown(Number(touch.identifier), key, at);
  },
  onTouchEnd: (event) => lift(event, false),
  onTouchCancel: (event) => lift(event, true),
  onAccessibilityTap: activate,
  // A click that comes from a pointer has already acted as a touch.
  onClick: ({ nativeEvent }) => void ('pointerType' in nativeEvent || activate()),
});
