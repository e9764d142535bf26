import * as v from 'valibot';

import { traitsOf } from './bodies';
import { projectIdOf } from './deleted';
import { RETURNED, stampOf } from './field-stamps';
import { asPlain } from './fields';
import type { StoredRecord } from './record';

/** What sync did that the user must be told: a record is back, or one from a backup stays deleted. */
export const News = v.object({
  what: v.picklist(['returned', 'stays-deleted']),
  kind: v.string(),
  name: v.string(),
  projectId: v.string(),
});
export type News = v.InferOutput<typeof News>;

export function newsOf(before: StoredRecord | undefined, after: StoredRecord): News | null {
  if (!before || traitsOf(after.kind).partOfParent) return null;
  const staysDeleted = after.deleted && !before.deleted && before.restored;
  const returned =
    stampOf(after.body, RETURNED) > stampOf(before.body ?? before.lastBody, RETURNED) &&
    (after.kind === 'project' || asPlain(after.body).leftOutBy === 'sync');
  if (!staysDeleted && !returned) return null;
  const { name, label } = asPlain(after.body ?? after.lastBody);
  return {
    what: returned ? 'returned' : 'stays-deleted',
    kind: after.kind,
    name: String(name || label || traitsOf(after.kind).label),
    projectId: projectIdOf(after),
  };
}
