import { LIMITS, WireRecord } from '@calc/contract';
import * as v from 'valibot';

import { BODIES, isKind, RECORD_VERSION, type Body, type Kind } from './bodies';

/** A record as it is on every device and in a backup. */
export const Portable = v.object({
  ...WireRecord.entries,
  /** Exactly as it was written, fields that this release doesn't know included. Null once deleted. */
  body: v.unknown(),
});
export type Portable = v.InferOutput<typeof Portable>;

/** A record as this device stores it. */
export const Stored = v.object({
  ...Portable.entries,
  syncState: v.picklist(['pending', 'synced', 'error']),
  syncError: v.optional(v.string()),
  /** The profile's round when the server answered. An answer from an earlier round no longer counts. */
  round: v.optional(v.string()),
  /** From a backup and not yet acked, so it outlives any tombstone that it meets. */
  restored: v.optional(v.boolean()),
});
export type Stored = v.InferOutput<typeof Stored>;
export type SyncState = Stored['syncState'];

/** A record in memory. `data` is its checked body: null for a tombstone, or when a newer release wrote it. */
export type Entry = Stored & { data: Body<Kind> | null };

export const portable = ({ id, kind, v, updatedAt, editId, deleted, body }: Portable): Portable => ({
  id,
  kind,
  v,
  updatedAt,
  editId,
  deleted,
  body,
});

export const toWire = (record: Portable): WireRecord => ({
  ...portable(record),
  body: record.deleted ? null : JSON.stringify(record.body),
});

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const fitsRecord = (body: unknown): boolean =>
  new TextEncoder().encode(JSON.stringify(body)).length <= LIMITS.recordBytes;

/** Null when the record is damaged. */
export function readEntry(value: unknown): Entry | null {
  const stored = v.safeParse(Stored, value);
  if (!stored.success) return null;
  const { kind, deleted, body } = stored.output;
  if (deleted || !isKind(kind) || stored.output.v > RECORD_VERSION) return { ...stored.output, data: null };
  const data = v.safeParse(BODIES[kind], body, { abortEarly: true });
  return data.success ? { ...stored.output, data: data.output } : null;
}

export const writeEntry = ({ data: _data, ...stored }: Entry): string => JSON.stringify(stored);

export function dataOf<K extends Kind>(kind: K, entry: Entry | undefined): Body<K> | null {
  // readEntry checked the data against the schema of the entry's own kind.
  return entry?.kind === kind ? (entry.data as Body<K> | null) : null;
}
