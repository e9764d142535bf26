import { create } from 'zustand';

import { backend } from '@/lib/device/backend';
import { readLogo, writeLogo } from '@/lib/device/logo';
import { isOnline, onWake } from '@/lib/device/network';
import { createSyncEngine, type SyncProgress } from '@/lib/sync/engine';
import { records } from '@/stores/projects/records';

import { account, loadAccount, useAccount } from './account';
import { openPaywall, useBilling } from './billing';
import { keepSyncNews } from './news';

export const useSync = create<SyncProgress>(() => ({ phase: 'syncing', problem: null }));

const engine = createSyncEngine({
  account,
  backend,
  records,
  logos: { read: (hash) => readLogo(hash), write: (image) => writeLogo(image) },
  receipt: async () => useBilling.getState().receipt,
  onReceiptTaken: ({ id }) => useBilling.update({ refusedReceipt: id }),
  isOnline,
  now: () => Date.now(),
  random: Math.random,
  schedule(job, afterMs) {
    const timer = setTimeout(job, afterMs);
    return () => clearTimeout(timer);
  },
  onProgress: (progress) => useSync.setState(progress, true),
  onPaywall: openPaywall,
});

// A screen can start a sync before `startSync` has run.
records.subscribe(({ news }) => void (news?.length && keepSyncNews(news)));

export const syncNow = (): void => void engine.sync();

export const retrySync = (): void => void engine.retry();

/** Syncs now, and on every save, sign-in, purchase, reconnection and return to the app. Returns how to stop. */
export function startSync(): () => void {
  const restart = () => void engine.restart();
  const stops = [
    records.subscribe(({ cause }) => cause === 'edit' && syncNow()),
    useAccount.subscribe((now, before) => now.session !== before.session && restart()),
    useBilling.subscribe(({ receipt }, before) => {
      if (receipt?.id !== before.receipt?.id || receipt?.expiresAt !== before.receipt?.expiresAt) syncNow();
    }),
    onWake(restart),
  ];
  // Finding a stored session is a change of session, which starts the first sync.
  if (useAccount.getState().session) syncNow();
  else void loadAccount();
  return () => stops.forEach((stop) => stop());
}
