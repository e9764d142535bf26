import { traitsOf } from './bodies';
import { asPlain } from './fields';
import { portable, readRecord, type Portable, type StoredRecord } from './record';

const DAY_MS = 24 * 60 * 60 * 1000;
export const DAYS_TO_BRING_BACK = 30;
/** Long enough to delete it again on a server that was restored from a backup. */
const DAYS_REMEMBERED = 90;

export const isForgotten = (deletedAt: number, now: number): boolean =>
  now - deletedAt > DAYS_REMEMBERED * DAY_MS;

/** What is still kept of an acknowledged tombstone: all of it, then its stamp alone, then nothing. */
export function aged(tombstone: StoredRecord, now: number): StoredRecord | null {
  const { seenAt = tombstone.updatedAt, lastBody } = tombstone;
  if (isForgotten(seenAt, now)) return null;
  const expired = lastBody !== undefined && now - seenAt > DAYS_TO_BRING_BACK * DAY_MS;
  return expired ? { ...tombstone, lastBody: undefined } : tombstone;
}

/** The record as it was before the delete, while this device still has that. */
export const beforeDelete = (tombstone: StoredRecord): StoredRecord | null =>
  tombstone.lastBody === undefined
    ? null
    : readRecord({ ...portable(tombstone), deleted: false, body: tombstone.lastBody, syncState: 'pending' });

const WITH = ':with:';
const ID_KEPT = 50;

/** A tombstone has no body, so its edit id is what says that it was deleted with its parent. */
export const editIdWithParent = (editId: string, parentId: string): string =>
  editId + WITH + parentId.slice(0, ID_KEPT);

export const wasDeletedAlone = ({ editId }: Portable): boolean => !editId.includes(WITH);

export const wasDeletedWith = ({ editId }: Portable, parentId: string): boolean =>
  editId.endsWith(editIdWithParent('', parentId));

/** Empty for a kind that has no parent. */
export function parentIdOf({ kind, body, lastBody }: Portable & { lastBody?: unknown }): string {
  const { parent } = traitsOf(kind);
  const id = parent && asPlain(body ?? lastBody)[`${parent}Id`];
  return typeof id === 'string' ? id : '';
}

/** The project that a record is, or is in. Empty for branding, and for ticks whose calculation `find` lacks. */
export function projectIdOf(record: Portable, find?: (id: string) => Portable | undefined): string {
  if (record.kind === 'project') return record.id;
  if (traitsOf(record.kind).parent === 'project') return parentIdOf(record);
  const parent = find?.(parentIdOf(record));
  return parent ? projectIdOf(parent) : '';
}
