import { groupBy } from '@/lib/lists';
import { aged, beforeDelete, parentIdOf, wasDeletedWith } from '@/lib/records/deleted';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { Removed } from '@/lib/records/write-batch';

import { savedFrom } from './library';
import { titleOf } from './project';

/** `removed` is what `operations.undo` takes to bring it back. */
export type Deleted = { id: string; title: string; deletedAt: number; removed: Removed[] };

/** The latest first, each with all that it held when it was deleted. */
function deletedOf(records: RecordStore, now: number, kind: string, parentId: string): Deleted[] {
  const byParent = groupBy(records.tombstones(), parentIdOf);

  function removal(tombstone: StoredRecord): Removed[] {
    const kept = aged(tombstone, now);
    const record = kept && beforeDelete(kept);
    const held = byParent
      .get(tombstone.id)
      ?.filter((child) => wasDeletedWith(child, tombstone.id) && child.updatedAt === tombstone.updatedAt);
    return record ? [...(held ?? []).flatMap(removal), { record, deletedAt: tombstone.updatedAt }] : [];
  }

  return (byParent.get(parentId) ?? [])
    .filter((tombstone) => tombstone.kind === kind)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .flatMap((tombstone) => {
      const [record, removed] = [beforeDelete(tombstone), removal(tombstone)];
      if (!record || !removed.length) return [];
      const title =
        kind === 'project' ? (dataOf(kind, record)?.name ?? 'Project') : titleOf(savedFrom(record));
      return { id: record.id, title, deletedAt: tombstone.seenAt ?? now, removed };
    });
}

export const deletedCalculations = (records: RecordStore, projectId: string, now: number): Deleted[] =>
  deletedOf(records, now, 'calculation', projectId);

export const deletedProjects = (records: RecordStore, now: number): Deleted[] =>
  deletedOf(records, now, 'project', '');
