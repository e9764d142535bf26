import * as v from 'valibot';

import { traitsOf } from './bodies';
import { projectIdOf } from './deleted';
import { isAutomatic, RETURNED, stampOf } from './field-stamps';
import { asPlain } from './fields';
import { Overruled, overruledIn } from './overruled';
import type { StoredRecord } from './record';

/** What sync did that the user must be told. */
export const News = v.object({
  /** `stays-deleted` is of a record from a backup, and `deleted` of one that was edited here before its delete. */
  what: v.picklist(['returned', 'stays-deleted', 'deleted', 'overruled']),
  kind: v.string(),
  name: v.string(),
  projectId: v.string(),
  overruled: v.optional(v.object({ ...Overruled.entries, recordId: v.string() })),
});
export type News = v.InferOutput<typeof News>;

/** Whether a user's own edit of it had still to be sent. */
const hadUnsentEdit = ({ syncState, unsent, body }: StoredRecord): boolean =>
  syncState !== 'synced' &&
  (unsent?.some(({ replaced }) => Object.keys(replaced).some((path) => !isAutomatic(stampOf(body, path)))) ??
    true);

function fateOf(before: StoredRecord, after: StoredRecord): News['what'] | null {
  if (after.deleted && !before.deleted)
    return before.restored ? 'stays-deleted' : hadUnsentEdit(before) ? 'deleted' : null;
  const returned =
    stampOf(after.body, RETURNED) > stampOf(before.body ?? before.lastBody, RETURNED) &&
    (after.kind !== 'calculation' || asPlain(after.body).leftOutBy === 'sync');
  return returned ? 'returned' : null;
}

export function newsOf(before: StoredRecord | undefined, after: StoredRecord): News[] {
  const { kind, id: recordId } = after;
  if (!before || traitsOf(kind).partOfParent) return [];
  const { name, label } = asPlain(after.body ?? after.lastBody);
  const about = { kind, name: String(name || label || traitsOf(kind).label), projectId: projectIdOf(after) };
  const what = fateOf(before, after);
  const known = overruledIn(before.body ?? before.lastBody).map(({ id }) => id);
  return [
    ...(what ? [{ ...about, what }] : []),
    ...overruledIn(after.body)
      .filter(({ id }) => !known.includes(id))
      .map((each) => ({ ...about, what: 'overruled' as const, overruled: { ...each, recordId } })),
  ];
}
