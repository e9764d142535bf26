import { aged, beforeDelete, projectIdOf, wentAlone, wentWith } from '@/lib/records/deleted';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { Removed } from '@/lib/records/write-batch';

import { savedFrom } from './library';
import { titleOf } from './project';

/** `removed` is what `operations.undo` takes to bring it back. */
export type Deleted = { id: string; title: string; deletedAt: number; removed: Removed[] };

type Kept = { tombstone: StoredRecord; record: StoredRecord };

const kept = (records: RecordStore, now: number, wanted: (tombstone: StoredRecord) => boolean): Kept[] =>
  records
    .tombstones()
    .flatMap((stored) => {
      const tombstone = wanted(stored) && aged(stored, now);
      const record = tombstone && beforeDelete(tombstone);
      return record ? { tombstone, record } : [];
    })
    .sort((a, b) => b.tombstone.updatedAt - a.tombstone.updatedAt);

const removal = ({ tombstone, record }: Kept): Removed => ({ record, deletedAt: tombstone.updatedAt });

/** The latest first. */
export const deletedCalculations = (records: RecordStore, projectId: string, now: number): Deleted[] =>
  kept(records, now, (each) => each.kind === 'calculation' && projectIdOf(each) === projectId).map(
    (each) => ({
      id: each.record.id,
      title: titleOf(savedFrom(each.record)),
      deletedAt: each.tombstone.seenAt ?? now,
      removed: [removal(each)],
    }),
  );

/** Each with the calculations that it had when it was deleted. */
export function deletedProjects(records: RecordStore, now: number): Deleted[] {
  const calculations = kept(records, now, (each) => !wentAlone(each));
  return kept(records, now, ({ kind }) => kind === 'project').map((project) => {
    const { id, seenAt, updatedAt } = project.tombstone;
    const members = calculations.filter(
      ({ tombstone }) => tombstone.updatedAt === updatedAt && wentWith(tombstone, id),
    );
    return {
      id,
      title: dataOf('project', project.record)?.name ?? 'Project',
      deletedAt: seenAt ?? now,
      removed: [...members, project].map(removal),
    };
  });
}
