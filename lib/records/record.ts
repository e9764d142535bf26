import { LIMITS, WireRecord } from '@calc/contract';
import * as v from 'valibot';

import { isKind, KINDS, RECORD_VERSION, type Body, type Kind } from './bodies';
import { asPlain, type Plain } from './fields';

/** A record as it is on every device and in a backup. */
export const Portable = v.object({
  ...WireRecord.entries,
  /** Exactly as it was written, fields that this release doesn't know included. Null once deleted. */
  body: v.unknown(),
});
export type Portable = v.InferOutput<typeof Portable>;

/** A record as this device stores it. */
export const DeviceRecord = v.object({
  ...Portable.entries,
  syncState: v.picklist(['pending', 'synced', 'error']),
  syncError: v.optional(v.string()),
  /** The profile's round when the server answered. An answer from an earlier round no longer counts. */
  round: v.optional(v.string()),
  /** The edit on the server that a pending record was made from. */
  base: v.optional(v.string()),
  /** Each edit since `base`, with what the fields that it changed held before. Earlier releases kept no such log. */
  unsent: v.optional(v.array(v.object({ editId: v.string(), replaced: v.record(v.string(), v.unknown()) }))),
  /** Of a project: the spell of being signed out in which it was made. */
  madeIn: v.optional(v.string()),
  /** From outside the account, as from a backup, and not yet acked. It yields to the account's deletes and branding. */
  restored: v.optional(v.boolean()),
  /** In a tombstone: the body that was deleted, and when this device learnt of the delete. */
  lastBody: v.optional(v.unknown()),
  seenAt: v.optional(v.number()),
});
export type DeviceRecord = v.InferOutput<typeof DeviceRecord>;
export type SyncState = DeviceRecord['syncState'];

/** A record in memory. `data` is its checked body: null for a tombstone, or when a newer release wrote it. */
export type StoredRecord = DeviceRecord & { data: Body<Kind> | null };

export const portable = ({ id, kind, v, updatedAt, editId, deleted, body }: Portable): Portable => ({
  id,
  kind,
  v,
  updatedAt,
  editId,
  deleted,
  body,
});

/** The server's edit that a change to this record builds on. */
export const baseOf = (stored: DeviceRecord | undefined): string | undefined =>
  stored?.syncState === 'synced' ? stored.editId : stored?.base;

/** Its body with the defaults filled in. */
export const filledBody = ({ body, data }: StoredRecord): Plain => ({ ...data, ...asPlain(body) });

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
export function readRecord(value: unknown): StoredRecord | null {
  const parsed = v.safeParse(DeviceRecord, value);
  if (!parsed.success) return null;
  const { kind, deleted, body } = parsed.output;
  if (deleted || !isKind(kind) || parsed.output.v > RECORD_VERSION) return { ...parsed.output, data: null };
  const data = v.safeParse(KINDS[kind].schema, body, { abortEarly: true });
  return data.success ? { ...parsed.output, data: data.output } : null;
}

export const recordText = ({ data: _data, ...record }: StoredRecord): string => JSON.stringify(record);

export function dataOf<K extends Kind>(kind: K, stored: StoredRecord | undefined): Body<K> | null {
  // readRecord checked the data against the schema of the record's own kind.
  return stored?.kind === kind ? (stored.data as Body<K> | null) : null;
}
