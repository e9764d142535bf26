import { hashOf } from '@/lib/same-data';

import { asPlain, BUILT_ON, type Plain } from './fields';
import type { DeviceRecord, Portable } from './record';

// Two edits of a field conflict only if neither was made from the other. A reply can be lost, so the server's copy
// may hold some of a device's pending edits. The body names the edits that it was made from, to tell which.

const EDITS_NAMED = 8;
const EDITS_LOGGED = 12;

const builtOn = (body: unknown): unknown[] => [asPlain(body)[BUILT_ON] ?? []].flat();

/** Notes in a body that it was made from this edit on the server. */
export const builtUpon = (body: unknown, server: Portable): Plain => ({
  ...asPlain(body),
  [BUILT_ON]: [...builtOn(server.body), hashOf(server.editId)].slice(-EDITS_NAMED),
});

/** The log of a record's unsent edits, with one more. One that an earlier release began stays without a log. */
export function logEdit(
  before: DeviceRecord | undefined,
  editId: string,
  replaced: Plain,
): DeviceRecord['unsent'] {
  if (before && before.syncState !== 'synced' && !before.unsent) return undefined;
  const log = [...(before?.unsent ?? []), { editId, replaced }];
  const [first, second, third, ...later] = log;
  // The first is kept apart, since it is the one most likely to have been sent.
  return log.length > EDITS_LOGGED && first && second && third
    ? [first, { editId: third.editId, replaced: { ...third.replaced, ...second.replaced } }, ...later]
    : log;
}

/** What this device has changed that `theirs` has not seen, with the value that each field held before. */
export function unseenBy(theirs: Portable, { unsent = [] }: DeviceRecord): Plain {
  const seen = [...builtOn(theirs.body), hashOf(theirs.editId)];
  const unseen = unsent.slice(
    unsent.map(({ editId }) => seen.includes(hashOf(editId))).lastIndexOf(true) + 1,
  );
  return unseen.reduceRight((all, { replaced }) => ({ ...all, ...replaced }), {});
}

export const isBuiltOn = (body: unknown, editId: string): boolean => builtOn(body).includes(hashOf(editId));
