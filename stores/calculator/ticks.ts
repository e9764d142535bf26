import { useEffect, useMemo } from 'react';

import { offerUndo } from '@/stores/projects/undo';

import type { Editing } from './editing';
import { newWorkFor } from './new-work';
import { changeTicks, ticksOf, useStoredTicks, withTicks, type TickGroups } from './stored-ticks';

/** Whose ticks a screen shows: the saved calculation's, or those of the present piece of new work. */
export const useTickOwner = ({ item, savedId }: Editing): string =>
  newWorkFor(item).useDraft(({ tickOwner }) => savedId ?? tickOwner ?? item.type);

export function useTickGroups(owner: string): TickGroups {
  useEffect(() => void useStoredTicks.load(), []);
  return useStoredTicks((stored) => ticksOf(owner, stored));
}

export const toggled = (ticks: readonly string[] = [], tick: string): string[] =>
  ticks.includes(tick) ? ticks.filter((other) => other !== tick) : [...ticks, tick];

/** Clears these groups, and offers Undo. */
export function clearTicks(owner: string, names: readonly string[]): void {
  const before = Object.fromEntries(names.map((name) => [name, ticksOf(owner)[name] ?? []]));
  const cleared = Object.fromEntries(names.map((name) => [name, []]));
  void changeTicks(owner, (groups) => ({ ...groups, ...cleared }));
  offerUndo('Check marks cleared', () => changeTicks(owner, (groups) => withTicks(groups, before)));
}

/**
 * One group of a calculation's ticks. They outlast its edits, so put in `group`, or in each tick, whatever would
 * make a tick untrue if it changed.
 */
export function useTicks(editing: Editing, group: string) {
  const owner = useTickOwner(editing);
  const ticks = useTickGroups(owner)[group];
  return useMemo(
    () => ({
      ticked: new Set(ticks) as ReadonlySet<string>,
      toggle: (tick: string) =>
        void changeTicks(owner, (groups) => ({ ...groups, [group]: toggled(groups[group], tick) })),
      /** Offers Undo. */
      clear: () => clearTicks(owner, [group]),
    }),
    [owner, group, ticks],
  );
}
