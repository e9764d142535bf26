import { Platform } from 'react-native';

import { VIBRATIONS } from '@/lib/device/touch';

import { useSettings } from './settings';

/** A vibration by its meaning. A phone with no motor rejects, which is no one's problem. */
export function feel(meaning: keyof typeof VIBRATIONS): void {
  if (Platform.OS !== 'web' && useSettings.getState().vibration) VIBRATIONS[meaning]().catch(() => undefined);
}
