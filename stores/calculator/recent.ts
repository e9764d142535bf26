import { useEffect } from 'react';
import { create } from 'zustand';

import type { Calculation } from '@/lib/calculation/calculation';
import { createRecentLists, type Recent } from '@/lib/records/recent';
import { onProfileSwitch, profileStorage } from '@/stores/app/profile-storage';
import { stamper } from '@/stores/projects/records';

import { ticksOf } from './stored-ticks';

const openLists = () => createRecentLists({ ...stamper, storage: profileStorage() });
let recentLists = openLists();
const useRecentLists = create<Partial<Record<string, Recent[]>>>(() => ({}));
const NONE: Recent[] = [];

onProfileSwitch(() => {
  recentLists = openLists();
  useRecentLists.setState({}, true);
});

// Recent is a convenience: when storage fails, the result on screen matters more than an error message.
async function showRecent(type: string, list: Promise<Recent[]>): Promise<void> {
  const from = recentLists;
  const items = await list.catch(() => null);
  if (items && from === recentLists) useRecentLists.setState({ [type]: items });
}

const hasTicks = (owner: string) => ticksOf(owner).marks.length > 0;

export const addRecent = (calculation: Calculation, owner: string, replaces?: Calculation): Promise<void> =>
  showRecent(calculation.type, recentLists.add(calculation, { owner, replaces, hasTicks }));

/** Newest first. */
export function useRecent(type: string): Recent[] {
  const items = useRecentLists((lists) => lists[type]);
  useEffect(() => {
    if (!items) void showRecent(type, recentLists.read(type));
  }, [type, items]);
  return items ?? NONE;
}
