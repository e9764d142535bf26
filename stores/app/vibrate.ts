import { Platform } from 'react-native';

import { VIBRATIONS } from '@/lib/device/touch';

import { useSettings } from './settings';

/** Vibrates in the pattern for a meaning. A phone with no motor rejects the call, which is ignored. */
export function vibrate(meaning: keyof typeof VIBRATIONS): void {
  if (Platform.OS !== 'web' && useSettings.getState().vibration) VIBRATIONS[meaning]().catch(() => undefined);
}
