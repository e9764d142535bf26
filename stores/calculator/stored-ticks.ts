import * as v from 'valibot';

import type { Calculation } from '@/lib/calculation/calculation';
import { NO_TICKS, Ticks, withTicks } from '@/lib/calculation/ticks';
import { shareIn } from '@/lib/migrations/release-2-plan';
import { earlierTicks, Release1Ticks, Release2Ticks } from '@/lib/migrations/ticks';
import { mapBetweenTaps } from '@/lib/pace';
import { ticksId } from '@/lib/records/bodies';
import { persisted } from '@/stores/app/persisted';
import { library } from '@/stores/projects/library';
import { records } from '@/stores/projects/records';

// Ticks belong to a room or a stake-out, by its id. A saved one's are a record; until then they wait on the device.

const KEPT_OWNERS = 100;

const UnsavedTicks = v.object({
  /** The most recently ticked first. */
  owners: v.optional(v.array(v.object({ id: v.string(), ticks: Ticks })), []),
  /** Whose ticks from an earlier release have been brought over. */
  broughtOver: v.optional(v.array(v.string()), []),
});

export const useUnsavedTicks = persisted('unsaved-ticks', 'check marks', UnsavedTicks);
const release1 = persisted('cut-ticks', 'cut list ticks', Release1Ticks);
const release2 = persisted('ticks', 'check marks', Release2Ticks);

const unsavedTicks = (owner: string) =>
  useUnsavedTicks.getState().owners.find(({ id }) => id === owner)?.ticks;

export const ticksOf = (owner: string): Ticks => library.ticks(owner) ?? unsavedTicks(owner) ?? NO_TICKS;

function keepUnsaved(id: string, ticks: Ticks): Promise<unknown> {
  const others = useUnsavedTicks.getState().owners.filter((other) => other.id !== id);
  const own = ticks.marks.length ? [{ id, ticks }] : [];
  return useUnsavedTicks.update({ owners: [...own, ...others].slice(0, KEPT_OWNERS) });
}

/** Ticks that are only being carried over are written as `automatic`, so that they bring back no deleted room. */
export async function changeTicks(owner: string, change: (ticks: Ticks) => Ticks, automatic = false) {
  await Promise.all([useUnsavedTicks.load(), records.load()]);
  if (!library.calculation(owner)) return void (await keepUnsaved(owner, change(ticksOf(owner))));
  await records.edit((batch) => {
    const { layouts, marks, stages } = change(ticksOf(owner));
    batch.put('ticks', ticksId(owner), { calculationId: owner, layouts, marks, stages }, { automatic });
  });
}

/** Gives a saved calculation the ticks that were made on its work before it was saved. */
export async function saveTicks(from: string, savedId: string): Promise<void> {
  await useUnsavedTicks.load();
  const waiting = unsavedTicks(from);
  if (!waiting || !library.calculation(savedId)) return;
  await changeTicks(savedId, (ticks) => withTicks(ticks, waiting), true);
  await keepUnsaved(from, NO_TICKS);
}

type Owner = { id: string; calculation: Calculation | null };

async function bringOver(owners: readonly Owner[]): Promise<void> {
  const [{ plans }, { owners: ticked }] = [release1.getState(), release2.getState()];
  if (!plans.length && !ticked.length) return;
  const done = new Set(useUnsavedTicks.getState().broughtOver);
  const groupsOf = new Map(ticked.map(({ id, groups }) => [id, groups]));
  const waiting = owners.filter(
    ({ id, calculation }) =>
      !done.has(id) && (groupsOf.has(id) || (plans.length && calculation?.inputVersion === 1)),
  );
  await mapBetweenTaps(waiting, async ({ id, calculation }) => {
    if (!calculation) return;
    const found = earlierTicks(calculation, {
      plans,
      groups: groupsOf.get(id),
      share: shareIn(records.get(id)?.body),
    });
    if (found.marks.length) await changeTicks(id, (ticks) => withTicks({ ...ticks, ...found }, ticks), true);
    await useUnsavedTicks.update({ broughtOver: [...useUnsavedTicks.getState().broughtOver, id] });
  });
}

/** What is hung must stay where it is, so no plan of these is made or shown before this. */
export async function loadTicks(owners: readonly Owner[]): Promise<void> {
  await Promise.all([useUnsavedTicks.load(), release1.load(), release2.load(), records.load()]);
  await bringOver(owners);
  // A save can be cut short between a calculation and its ticks.
  for (const { id } of useUnsavedTicks.getState().owners) await saveTicks(id, id);
}

/** A failure to read the records is shown by the screens that need them. */
export const loadAllTicks = (): Promise<void> =>
  records.load().then(
    () => loadTicks(library.projects().flatMap(({ calculations }) => calculations)),
    () => undefined,
  );
