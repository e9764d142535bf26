import { Platform } from 'react-native';

// On iOS each of the app's sheets is a view controller. One presented while it leaves is dropped or taken
// down with it, and its promise never settles. The router has no event for the end of a dismissal.
const DISMISSAL_MS = 300;

let dismissedAt = 0;

export const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Call it when one of the app's sheets is told to close, and again when it unmounts, which can be much later. */
export function noteDismissal(): void {
  dismissedAt = Date.now();
}

/** Every share sheet and picker opens through here, once the app's own sheet is out of its way. */
export async function presentSystemSheet<T>(present: () => Promise<T>): Promise<T> {
  while (Platform.OS === 'ios' && Math.abs(Date.now() - dismissedAt) < DISMISSAL_MS) await pause(50);
  return present();
}
