import * as v from 'valibot';

import { persisted } from '@/stores/app/persisted';

const KEPT_OWNERS = 500;

const Groups = v.record(v.string(), v.array(v.string()));
export type TickGroups = v.InferOutput<typeof Groups>;

const StoredTicks = v.object({
  /** The most recently ticked first. `id` is a saved calculation's, or that of a piece of new work. */
  owners: v.optional(v.array(v.object({ id: v.string(), groups: Groups })), []),
});

/** What has been checked off on the job. It stays on this device. */
export const useStoredTicks = persisted('ticks', 'check marks', StoredTicks);

const NONE: TickGroups = {};

export const ticksOf = (owner: string, { owners } = useStoredTicks.getState()): TickGroups =>
  owners.find(({ id }) => id === owner)?.groups ?? NONE;

export async function changeTicks(owner: string, change: (groups: TickGroups) => TickGroups): Promise<void> {
  if (!useStoredTicks.isLoaded() && !(await useStoredTicks.load())) return;
  const kept = Object.entries(change(ticksOf(owner))).filter(([, ticks]) => ticks.length);
  const own = kept.length ? [{ id: owner, groups: Object.fromEntries(kept) }] : [];
  const others = useStoredTicks.getState().owners.filter(({ id }) => id !== owner);
  await useStoredTicks.update({ owners: [...own, ...others].slice(0, KEPT_OWNERS) });
}

export const withTicks = (groups: TickGroups, more: TickGroups): TickGroups => ({
  ...groups,
  ...Object.fromEntries(
    Object.entries(more).map(([group, ticks]) => [group, [...new Set([...(groups[group] ?? []), ...ticks])]]),
  ),
});

export async function moveTicks(from: string, to: string): Promise<void> {
  await useStoredTicks.load();
  const moved = ticksOf(from);
  if (moved === NONE) return;
  await Promise.all([changeTicks(to, (groups) => withTicks(groups, moved)), changeTicks(from, () => NONE)]);
}
