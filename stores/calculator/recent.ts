import { useEffect } from 'react';
import { create } from 'zustand';

import type { Calculation } from '@/lib/calculation/calculation';
import { deviceStorage } from '@/lib/device/storage';
import { createRecentLists, type Recent } from '@/lib/records/recent';
import { stamper } from '@/stores/projects/records';

const recentLists = createRecentLists({ ...stamper, storage: deviceStorage });
const useRecentLists = create<Partial<Record<string, Recent[]>>>(() => ({}));
const NONE: Recent[] = [];

// Recent is a convenience: when storage fails, the result on screen matters more than an error message.
const showRecent = (type: string, list: Promise<Recent[]>) =>
  list.then((items) => useRecentLists.setState({ [type]: items })).catch(() => undefined);

export const addRecent = (calculation: Calculation, replaces?: Calculation): Promise<void> =>
  showRecent(calculation.type, recentLists.add(calculation, replaces));

/** Newest first. */
export function useRecent(type: string): Recent[] {
  useEffect(() => {
    if (!useRecentLists.getState()[type]) void showRecent(type, recentLists.read(type));
  }, [type]);
  return useRecentLists((lists) => lists[type] ?? NONE);
}
