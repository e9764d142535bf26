import { isNewer } from '@calc/contract';

import { RECORD_VERSION } from './bodies';
import { parentIdOf, wasDeletedAlone, wasDeletedWith } from './deleted';
import { earlierEdit } from './earlier-edits';
import {
  blanksFilled,
  EDITED,
  editedAt,
  newStamps,
  OUTLIVED_PARENT,
  replacedValues,
  RETURNED,
  stampOf,
  UNDELETED,
  withStamps,
} from './field-stamps';
import type { Plain } from './fields';
import { builtUpon, unseenBy } from './history';
import { addsNothing, mergeFields } from './merge-fields';
import { baseOf, portable, readRecord, type StoredRecord } from './record';
import type { Stamper, Tools } from './write-batch';

// What becomes of this device's copy of a record when the server's differs. `theirs` is the server's.

/** A pending edit on top of the server's copy. It keeps the time of the last edit, so that a merge can't bring a deleted record back. */
export function editOver(
  tools: Tools,
  theirs: StoredRecord,
  own: StoredRecord,
  body: unknown,
): StoredRecord | null {
  const editId = tools.newId();
  const edited = Math.max(...[own, theirs].map((side) => (side.deleted ? 0 : editedAt(side))));
  const named = builtUpon(withStamps(body, { [EDITED]: edited }), { ...theirs, body: theirs.body ?? body });
  return readRecord({
    ...portable(own.deleted ? theirs : own),
    deleted: false,
    body: (own.deleted ? theirs : own).data ? named : body,
    updatedAt: Math.max(own.updatedAt, theirs.updatedAt + 1),
    editId,
    syncState: 'pending',
    base: baseOf(theirs),
    unsent: [
      {
        editId,
        replaced: theirs.deleted
          ? unseenBy(theirs, own)
          : replacedValues(tools, theirs.kind, theirs.body, body),
      },
    ],
  });
}

const sentAgain = (own: StoredRecord, theirs: StoredRecord): StoredRecord => ({
  ...own,
  syncState: 'pending',
  syncError: undefined,
  base: theirs.editId,
});

function withBlanksFilled(body: Plain, filler: unknown, now: number): Plain {
  const blanks = blanksFilled(body, filler);
  return withStamps({ ...body, ...blanks }, newStamps(body, Object.keys(blanks), now));
}

/** `own` may be a tombstone, which still has its last body. */
export function mergedBody(tools: Tools, own: StoredRecord, theirs: StoredRecord): Plain {
  const mine = own.body ?? own.lastBody ?? theirs.body;
  const logged = own.unsent || own.restored || own.syncState === 'synced';
  // Every edit made over a known base is stamped, so a difference under one stamp is then the other side's.
  const tiesToMine =
    !own.deleted && !own.base && !(own.kind === 'branding' && own.restored) && isNewer(own, theirs);
  const known = logged ? { tiesToMine, replaced: unseenBy(theirs, own) } : earlierEdit(own, theirs);
  const body = mergeFields(tools, own.kind, { mine, theirs: theirs.body, ...known });
  return own.kind === 'branding' && own.restored ? withBlanksFilled(body, mine, tools.now()) : body;
}

function bothLive(tools: Tools, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const whole = isNewer(own, theirs) ? sentAgain(own, theirs) : theirs;
  if (!own.data || !theirs.data || own.kind !== theirs.kind) return whole;
  const body = mergedBody(tools, own, theirs);
  return addsNothing(own.kind, body, theirs.body) ? theirs : (editOver(tools, theirs, own, body) ?? whole);
}

function hasOutlived(body: unknown, tombstone: StoredRecord): boolean {
  const marks = [UNDELETED, wasDeletedAlone(tombstone) ? RETURNED : OUTLIVED_PARENT];
  return marks.some((mark) => stampOf(body, mark) >= tombstone.updatedAt);
}

/** The body that a live record goes on with after meeting a tombstone, or null when the delete stands. */
function survivor(live: StoredRecord, tombstone: StoredRecord, body: unknown, now: number): unknown {
  if (hasOutlived(live.body, tombstone)) return body;
  // Stamps tie when a wrong clock has run the record's ahead, and then the work is kept.
  const editedSince = editedAt(live) >= tombstone.updatedAt;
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
  return withStamps({ ...returned, excluded: true, leftOutBy: 'sync' }, newStamps(body, ['excluded'], now));
}

function deletedHere(tools: Tools, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const body = theirs.data ? mergedBody(tools, own, theirs) : theirs.body;
  const kept = survivor(theirs, own, body, tools.now());
  if (kept === null) return { ...sentAgain(own, theirs), lastBody: body };
  return addsNothing(theirs.kind, kept, theirs.body)
    ? theirs
    : (editOver(tools, theirs, own, kept) ?? theirs);
}

function deletedThere(tools: Tools, own: StoredRecord, theirs: StoredRecord): StoredRecord {
  const yields = own.syncState === 'synced' || (own.restored && !hasOutlived(own.body, theirs));
  const kept = yields ? null : survivor(own, theirs, own.body, tools.now());
  return (kept !== null && editOver(tools, theirs, own, kept)) || { ...theirs, lastBody: own.body };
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
export function mergeRecord(tools: Tools, own: StoredRecord | undefined, theirs: StoredRecord): StoredRecord {
  if (!own) return theirs;
  const synced = own.syncState === 'synced';
  if (own.editId === theirs.editId) return synced ? own : { ...theirs, lastBody: own.lastBody };
  if (own.base === theirs.editId) return own;
  if (own.deleted && theirs.deleted) return bothDeleted(tools, own, theirs);
  if (own.deleted) return deletedHere(tools, own, theirs);
  if (theirs.deleted) return deletedThere(tools, own, theirs);
  return synced ? theirs : bothLive(tools, own, theirs);
}
