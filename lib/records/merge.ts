import { isNewer } from '@calc/contract';

import { RECORD_VERSION } from './bodies';
import { parentIdOf, wasDeletedAlone, wasDeletedWith } from './deleted';
import {
  fillBlanks,
  mergeBodies,
  OUTLIVED_PARENT,
  RETURNED,
  sameBody,
  stampOf,
  UNDELETED,
  withStamps,
} from './field-stamps';
import { baseOf, portable, readRecord, type StoredRecord } from './record';
import type { Stamper } from './write-batch';

// What becomes of this device's copy of a record when the server's differs. `theirs` is the server's.

/** A pending edit on top of the server's copy. It takes no time from the clock, so merging alone beats no delete. */
export function editOver(
  { newId }: Stamper,
  theirs: StoredRecord,
  own: StoredRecord,
  body: unknown,
): StoredRecord | null {
  return readRecord({
    ...portable(own.deleted ? theirs : own),
    deleted: false,
    body,
    updatedAt: Math.max(own.updatedAt, theirs.updatedAt + 1),
    editId: newId(),
    syncState: 'pending',
    base: baseOf(theirs),
  });
}

const sentAgain = (own: StoredRecord, theirs: StoredRecord): StoredRecord => ({
  ...own,
  syncState: 'pending',
  syncError: undefined,
  base: theirs.editId,
});

function bothLive(stamper: Stamper, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const whole = isNewer(own, theirs) ? sentAgain(own, theirs) : theirs;
  if (!own.data || !theirs.data || own.kind !== theirs.kind) return whole;
  const { kind } = own;
  // Every edit made over a known base is stamped, so an unstamped difference is then the other side's.
  const [preferred, other] = !own.base && isNewer(own, theirs) ? [own, theirs] : [theirs, own];
  const body =
    kind === 'branding' && own.restored
      ? fillBlanks(kind, mergeBodies(kind, theirs.body, own.body), own.body, stamper.now())
      : mergeBodies(kind, preferred.body, other.body);
  return sameBody(kind, body, theirs.body) ? theirs : (editOver(stamper, theirs, own, body) ?? whole);
}

function hasOutlived(body: unknown, tombstone: StoredRecord): boolean {
  const marks = [UNDELETED, wasDeletedAlone(tombstone) ? RETURNED : OUTLIVED_PARENT];
  return marks.some((mark) => stampOf(body, mark) >= tombstone.updatedAt);
}

/** The body that a live record goes on with after meeting a tombstone, or null when the delete stands. */
function survivor(live: StoredRecord, tombstone: StoredRecord, body: unknown, now: number): unknown {
  if (hasOutlived(live.body, tombstone)) return body;
  // Stamps tie when a wrong clock has run the record's ahead, and then the work is kept.
  const editedSince = live.updatedAt >= tombstone.updatedAt;
  if (!wasDeletedAlone(tombstone)) {
    const movedOut = !wasDeletedWith(tombstone, parentIdOf(live));
    return movedOut || editedSince ? withStamps(body, { [OUTLIVED_PARENT]: tombstone.updatedAt }) : null;
  }
  return editedSince ? returnedBody(tombstone, body, now) : null;
}

/** The body of a record that an edit has brought back from a delete of its own. */
export function returnedBody(tombstone: StoredRecord, body: unknown, now: number): unknown {
  const returned = withStamps(body, { [RETURNED]: tombstone.updatedAt });
  if (tombstone.kind !== 'calculation' || tombstone.v > RECORD_VERSION) return returned;
  // Whoever deleted the room may have measured it again.
  return withStamps(
    { ...returned, excluded: true, leftOutBy: 'sync' },
    { excluded: Math.max(now, stampOf(body, 'excluded') + 1) },
  );
}

function deletedHere(stamper: Stamper, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const body = theirs.data ? mergeBodies(theirs.kind, theirs.body, own.lastBody) : theirs.body;
  const kept = survivor(theirs, own, body, stamper.now());
  if (kept === null) return { ...sentAgain(own, theirs), lastBody: body };
  return sameBody(theirs.kind, kept, theirs.body) ? theirs : (editOver(stamper, theirs, own, kept) ?? theirs);
}

function deletedThere(stamper: Stamper, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const yields = own.syncState === 'synced' || (own.restored && !hasOutlived(own.body, theirs));
  const kept = yields ? null : survivor(own, theirs, own.body, stamper.now());
  return (kept !== null && editOver(stamper, theirs, own, kept)) || { ...theirs, lastBody: own.body };
}

/** A calculation's own delete outranks its project's, so that it doesn't return with the project. */
function bothDeleted({ newId }: Stamper, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const rank =
    own.syncState === 'synced' ? 0 : Number(wasDeletedAlone(own)) - Number(wasDeletedAlone(theirs));
  const later = isNewer(own, theirs);
  if (rank < 0 || (rank === 0 && !later)) return { ...theirs, lastBody: own.lastBody };
  return sentAgain(later ? own : { ...own, updatedAt: theirs.updatedAt + 1, editId: newId() }, theirs);
}

/** Returns `own` itself when nothing changes. */
export function mergeRecord(
  stamper: Stamper,
  own: StoredRecord | undefined,
  theirs: StoredRecord,
): StoredRecord {
  if (!own) return theirs;
  const synced = own.syncState === 'synced';
  if (own.editId === theirs.editId) return synced ? own : { ...theirs, lastBody: own.lastBody };
  if (own.base === theirs.editId) return own;
  if (own.deleted && theirs.deleted) return bothDeleted(stamper, own, theirs);
  if (own.deleted) return deletedHere(stamper, own, theirs);
  if (synced && !isNewer(theirs, own)) return own;
  if (theirs.deleted) return deletedThere(stamper, own, theirs);
  return synced ? theirs : bothLive(stamper, own, theirs);
}
