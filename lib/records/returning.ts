import { traitsOf } from './bodies';
import { beforeDelete, parentIdOf, wasDeletedAlone, wasDeletedWith } from './deleted';
import { editedAt, OUTLIVED_PARENT, RETURNED, stampOf, UNDELETED, withStamps } from './field-stamps';
import { editOver, returnedBody } from './merge';
import type { StoredRecord } from './record';
import type { Tools } from './write-batch';

/**
 * A record that was edited after its delete comes back whole, and an edit of anything in it counts.
 * It reads only what is stored, so it can be run again at any time, on any device that kept the bodies.
 */
export function returningRecords(tools: Tools, records: readonly StoredRecord[]): StoredRecord[] {
  const byId = new Map(records.map((each) => [each.id, each]));
  const back = new Map<string, StoredRecord>();
  const parentOf = (child: StoredRecord) => back.get(parentIdOf(child)) ?? byId.get(parentIdOf(child));

  function bringBack(tombstone: StoredRecord): void {
    const { lastBody, updatedAt } = tombstone;
    const last = beforeDelete(tombstone);
    const body = wasDeletedAlone(tombstone)
      ? returnedBody(tombstone, lastBody, tools.now())
      : withStamps(lastBody, { [OUTLIVED_PARENT]: updatedAt });
    // Coming back is no edit, so the time of the last one is left behind.
    const live = last && editOver(tools, tombstone, { ...last, updatedAt: 0, body: undefined }, body);
    if (live) back.set(live.id, live);
  }

  for (const child of records) {
    if (child.deleted || child.restored) continue;
    const parent = parentOf(child);
    for (const holder of [parent, parent && parentOf(parent)])
      if (holder?.deleted && editedAt(child) > holder.updatedAt) bringBack(holder);
  }
  for (const parentKind of ['project', 'calculation']) {
    for (const child of records) {
      const parent = child.deleted && parentOf(child);
      if (!parent || parent.kind !== parentKind || !wasDeletedWith(child, parent.id)) continue;
      // An undo by an earlier release knows nothing of ticks, so they follow it here.
      const marks = [RETURNED, OUTLIVED_PARENT, ...(traitsOf(child.kind).partOfParent ? [UNDELETED] : [])];
      if (marks.some((mark) => child.updatedAt <= stampOf(parent.body, mark))) bringBack(child);
    }
  }
  return [...back.values()];
}
