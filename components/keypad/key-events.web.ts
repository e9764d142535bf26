import type { PointerEvent, ViewProps } from 'react-native';

import { fingerDown, fingerUp, type Key } from './fingers';

/** A click this soon after a pointer lifts is that pointer's, which has already acted. */
const CLICK_LAG_MS = 350;
let liftedAt = -Infinity;

const placeOf = ({ nativeEvent }: PointerEvent) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

function lift(event: PointerEvent): void {
  liftedAt = event.timeStamp;
  fingerUp(event.nativeEvent.pointerId, placeOf(event));
}

const cancel = ({ nativeEvent }: PointerEvent) => fingerUp(nativeEvent.pointerId, null);

/** A browser sends each finger to its own key. */
export const useStageEvents = (): ViewProps => ({});

/** What makes a view a key in a browser. */
export const keyEvents = (cap: Key, activate: () => void): ViewProps => ({
  onPointerDown(event) {
    if (event.nativeEvent.button === 0) fingerDown(event.nativeEvent.pointerId, cap, placeOf(event));
  },
  onPointerUp: lift,
  onPointerCancel: cancel,
  onPointerLeave: cancel,
  onClick({ timeStamp, nativeEvent }) {
    // Enter and Space count no clicks, and can come straight after a finger's.
    if (('detail' in nativeEvent && nativeEvent.detail === 0) || timeStamp - liftedAt > CLICK_LAG_MS)
      activate();
  },
});
