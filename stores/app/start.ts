import { onWake } from '@/lib/device/network';
import { checkEntitlement, useBilling, watchTheClock } from '@/stores/account/billing';
import { startSync } from '@/stores/account/sync';
import { followCoverage } from '@/stores/calculator/coverage';
import { loadAllTicks } from '@/stores/calculator/stored-ticks';
import { followLatestJobs, loadLatestJobs } from '@/stores/projects/latest-jobs';
import { preloadRecords } from '@/stores/projects/records';

import { useDeviceMark } from './device-mark';
import { useFavourites } from './favourites';
import { runWhenIdle } from './idle';
import { useSettings } from './settings';

/** The few small values that the first screen needs. */
export const loadEssentials = () =>
  Promise.all([
    useSettings.load(),
    useBilling.load(),
    useFavourites.load(),
    useDeviceMark.load(),
    loadLatestJobs(),
  ]);

/** Everything that can wait until the first screen has painted. Returns how to stop it. */
export function startBackgroundWork(): () => void {
  const stops: (() => void)[] = [
    watchTheClock(),
    runWhenIdle([
      checkEntitlement,
      () => stops.push(onWake(() => void checkEntitlement())),
      () => stops.push(followLatestJobs()),
      // Merely naming it here would run the record store's modules before the first frame.
      () => preloadRecords(),
      // An earlier release's ticks become records here, so that they sync and are backed up without being opened.
      () => loadAllTicks(),
      () => stops.push(startSync()),
      () => stops.push(followCoverage()),
    ]),
  ];
  return () => stops.forEach((stop) => stop());
}
