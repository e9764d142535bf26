import { onWake } from '@/lib/device/network';

import { checkEntitlement, useBilling } from './billing';
import { useFavourites } from './favourites';
import { inQuietMoments } from './idle';
import { preloadRecords } from './records';
import { useSettings } from './settings';
import { startSync } from './sync';

/** The few small values that the first screen needs. */
export const loadEssentials = () =>
  Promise.all([useSettings.load(), useBilling.load(), useFavourites.load()]);

/** Everything that can wait until the first screen has painted. Returns how to stop it. */
export function startBackgroundWork(): () => void {
  const stops: (() => void)[] = [
    inQuietMoments([
      checkEntitlement,
      () => stops.push(onWake(() => void checkEntitlement())),
      preloadRecords,
      () => stops.push(startSync()),
    ]),
  ];
  return () => stops.forEach((stop) => stop());
}
