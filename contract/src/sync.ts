import * as v from 'valibot';

import { AccountEntitlement } from './entitlement';
import { LIMITS } from './limits';
import { Identifier, Instant, Protocol } from './values';

/** `kind` is open, so that a server or a device can hold what a later release wrote. */
const Fields = v.object({
  id: Identifier,
  kind: Identifier,
  v: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1_000_000)),
  updatedAt: Instant,
  editId: Identifier,
  deleted: v.boolean(),
  /** JSON text that the server never reads; null when deleted. */
  body: v.nullable(v.string()),
});

const hasBody = <Record extends v.InferOutput<typeof Fields>>() =>
  v.check((record: Record) => record.deleted || record.body !== null, 'A live record needs a body.');

export const WireRecord = v.pipe(Fields, hasBody());
export type WireRecord = v.InferOutput<typeof WireRecord>;

/**
 * `base` is the edit that the sender last had from the server, or null for none. If the server holds another,
 * it writes nothing and answers with that. If it holds that one, it writes whatever the times say.
 * Without `base`, the newer record wins whole.
 */
export const PushedRecord = v.pipe(v.object({ ...Fields.entries, base: v.nullish(Identifier) }), hasBody());
export type PushedRecord = v.InferOutput<typeof PushedRecord>;

type Stamp = { updatedAt: number; editId: string };

/** Which of two whole records is the later, for the server and every device. */
export const isNewer = (a: Stamp, b: Stamp): boolean =>
  a.updatedAt === b.updatedAt ? a.editId > b.editId : a.updatedAt > b.updatedAt;

/** A project of which only some records have been pushed, and the one that its sender will push next. */
export const UnfinishedUpload = v.object({ projectId: Identifier, nextId: Identifier });
export type UnfinishedUpload = v.InferOutput<typeof UnfinishedUpload>;

/** Records are checked one by one, so that a bad one holds back no other. */
export const PushRequest = v.object({
  records: v.pipe(
    v.custom<unknown[]>(Array.isArray, 'The records must be a list.'),
    v.maxLength(LIMITS.pushRecords, `A push holds at most ${LIMITS.pushRecords} records.`),
  ),
  unfinished: v.optional(UnfinishedUpload),
  protocol: Protocol,
});

export type RefusalCode = 'invalid_record' | 'record_too_large' | 'account_full';

export const PushReply = v.object({
  acked: v.array(v.string()),
  newer: v.array(WireRecord),
  rejected: v.array(v.object({ index: v.number(), code: v.string() })),
});
export type PushReply = v.InferOutput<typeof PushReply>;

export const PullQuery = v.object({ since: v.optional(v.string('Give one cursor.'), '') });

export const PullReply = v.object({
  records: v.array(WireRecord),
  cursor: v.string(),
  more: v.boolean(),
  entitlement: AccountEntitlement,
  /** Which logo the server holds, so that a device can tell without fetching it. */
  logoHash: v.nullable(v.string()),
  unfinished: v.optional(v.array(UnfinishedUpload)),
});
export type PullReply = v.InferOutput<typeof PullReply>;

/** The SHA-256 of the image, in hex; null once cleared. */
export const LogoReply = v.object({ hash: v.nullable(v.string()) });
export type LogoReply = v.InferOutput<typeof LogoReply>;
