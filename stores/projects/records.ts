import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { calculatorFor } from '@/lib/calculators/catalogue';
import { deviceStorage } from '@/lib/device/storage';
import { formatCount } from '@/lib/measure/format';
import { createRecordStore } from '@/lib/records/store';
import { untilIdle } from '@/stores/app/idle';
import { notify } from '@/stores/app/notice';

export const stamper = { now: () => Date.now(), newId: () => randomUUID() };

/** Whether a screen is waiting for the records. Until one is, they load only while the app is idle. */
let awaited = false;

/** How long a load runs between turns for taps. Each turn can cost a frame, so a waiting screen gives few. */
const SLICE_MS = { awaited: 80, idle: 12 };
let sliceStart = 0;

function yieldToUi(): Promise<void> | undefined {
  const now = performance.now();
  sliceStart ||= now;
  if (now - sliceStart < SLICE_MS[awaited ? 'awaited' : 'idle']) return;
  const turn = awaited ? new Promise((resolve) => setTimeout(resolve)) : untilIdle();
  return turn.then(() => void (sliceStart = performance.now()));
}

export const records = createRecordStore({ ...stamper, storage: deviceStorage, yieldToUi, calculatorFor });

/** `revision` rises with every change, so that a selector that reads `records` runs again. */
export const useRecords = create<{ status: 'loading' | 'ready' | 'failed'; revision: number }>(() => ({
  status: 'loading',
  revision: 0,
}));

records.subscribe(() => {
  const { status, revision } = useRecords.getState();
  useRecords.setState({ status: 'ready', revision: revision + 1 });
  if (status === 'ready' || !records.setAside()) return;
  notify({
    tone: 'problem',
    message: `${formatCount(records.setAside(), 'saved item')} couldn't be read and had to be set aside. The rest are safe. Sync or a backup can bring back what is missing.`,
  });
});

/** Never rejects: a failure shows as the status, and calling again retries. */
export const preloadRecords = (): Promise<void> =>
  records.load().catch(() => useRecords.setState({ status: 'failed' }));

export function loadRecords(): Promise<void> {
  awaited = true;
  return preloadRecords();
}
