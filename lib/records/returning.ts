import { traitsOf } from './bodies';
import { beforeDelete, parentIdOf, wasDeletedAlone, wasDeletedWith } from './deleted';
import { OUTLIVED_PARENT, RETURNED, stampOf, UNDELETED, withStamps } from './field-stamps';
import { editOver, returnedBody } from './merge';
import type { StoredRecord } from './record';
import type { Stamper } from './write-batch';

/**
 * A record that was edited after its delete comes back whole, and an edit of anything in it counts.
 * It reads only what is stored, so it can be run again at any time, on any device that kept the bodies.
 */
export function returningRecords(stamper: Stamper, records: readonly StoredRecord[]): StoredRecord[] {
  const byId = new Map(records.map((each) => [each.id, each]));
  const back = new Map<string, StoredRecord>();
  const parentOf = (child: StoredRecord) => back.get(parentIdOf(child)) ?? byId.get(parentIdOf(child));

  function bringBack(tombstone: StoredRecord): void {
    const { lastBody, updatedAt } = tombstone;
    const last = beforeDelete(tombstone);
    const body = wasDeletedAlone(tombstone)
      ? returnedBody(tombstone, lastBody, stamper.now())
      : withStamps(lastBody, { [OUTLIVED_PARENT]: updatedAt });
    const live = last && editOver(stamper, tombstone, last, body);
    if (live) back.set(live.id, live);
  }

  for (const child of records) {
    // What came back only because its parent did is no edit.
    const justFollowed = child.updatedAt === stampOf(child.body, OUTLIVED_PARENT) + 1;
    if (child.deleted || child.restored || justFollowed) continue;
    const parent = parentOf(child);
    for (const holder of [parent, parent && parentOf(parent)])
      if (holder?.deleted && child.updatedAt > holder.updatedAt) bringBack(holder);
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
