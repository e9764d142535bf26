import {
  isNewer,
  LIMITS,
  PushedRecord,
  type PushReply,
  type RefusalCode,
  type UnfinishedUpload,
  type WireRecord,
} from '@calc/contract';
import * as v from 'valibot';

import { fromRow, toRow } from './database/record-row';
import type { Database, RecordRow } from './database/schema';
import { withUserLocked } from './database/user-lock';
import { refuseEarlier, UNNAMED_PROTOCOL } from './protocol';
import { noteUpload } from './unfinished-uploads';

const bytesOf = ({ body }: WireRecord): number => (body === null ? 0 : Buffer.byteLength(body));

function check(offered: unknown): PushedRecord | RefusalCode {
  const read = v.safeParse(PushedRecord, offered, { abortEarly: true });
  if (!read.success) return 'invalid_record';
  const record = read.output.deleted ? { ...read.output, body: null } : read.output;
  return bytesOf(record) > LIMITS.recordBytes ? 'record_too_large' : record;
}

/** The sender has not merged this edit into its own yet. */
const isUnseen = (held: WireRecord, { base, editId }: PushedRecord): boolean =>
  base !== undefined && held.editId !== base && held.editId !== editId;

async function storedById(trx: Database, uid: string, ids: string[]): Promise<Map<string, WireRecord>> {
  if (ids.length === 0) return new Map();
  const rows = await trx
    .selectFrom('records')
    .selectAll()
    .where('uid', '=', uid)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, fromRow(row)]));
}

const upsert = (trx: Database, rows: RecordRow[]) =>
  trx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['uid', 'id']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        kind: ref('excluded.kind'),
        version: ref('excluded.version'),
        updated_at: ref('excluded.updated_at'),
        edit_id: ref('excluded.edit_id'),
        bytes: ref('excluded.bytes'),
        quoted_body: ref('excluded.quoted_body'),
      })),
    )
    .execute();

/** Writes each record that is based on the stored one, and resolves only once that has committed. */
export function pushRecords(
  db: Database,
  uid: string,
  {
    records: offered,
    unfinished,
    protocol: named,
  }: { records: unknown[]; unfinished?: UnfinishedUpload; protocol?: number },
  now: number,
): Promise<PushReply> {
  const checked = offered.map(check);
  const ids = checked.flatMap((record) => (typeof record === 'string' ? [] : [record.id]));
  const protocol =
    named ??
    (checked.some((record) => typeof record !== 'string' && record.base === undefined)
      ? 1
      : UNNAMED_PROTOCOL);

  return withUserLocked(
    db,
    uid,
    async (trx, { counter, record_count, stored_bytes, protocol: accountProtocol }) => {
      refuseEarlier(protocol, accountProtocol);
      const stored = await storedById(trx, uid, ids);
      const reply: PushReply = { acked: [], newer: [], rejected: [] };
      const written = new Map<string, RecordRow>();

      for (const [index, record] of checked.entries()) {
        if (typeof record === 'string') {
          reply.rejected.push({ index, code: record });
          continue;
        }
        const held = stored.get(record.id);
        const follows = record.base === held?.editId && held?.editId !== record.editId;
        if (held && !follows && (isNewer(held, record) || isUnseen(held, record))) {
          reply.newer.push(held);
          continue;
        }
        if (!held || follows || isNewer(record, held)) {
          const bytes = bytesOf(record);
          const growth = bytes - (held ? bytesOf(held) : 0);
          const tooMany = !held && record_count >= LIMITS.accountRecords;
          if (tooMany || (growth > 0 && stored_bytes + growth > LIMITS.accountBytes)) {
            reply.rejected.push({ index, code: 'account_full' satisfies RefusalCode });
            continue;
          }
          record_count += held ? 0 : 1;
          stored_bytes += growth;
          const { base: _base, ...kept } = record;
          stored.set(record.id, kept);
          written.set(record.id, { ...toRow(record), uid, bytes, seq: counter - checked.length + index + 1 });
        }
        reply.acked.push(record.editId);
      }

      if (written.size > 0) {
        await upsert(trx, [...written.values()]);
        await trx
          .updateTable('users')
          .set({ record_count, stored_bytes, protocol })
          .where('uid', '=', uid)
          .execute();
      }
      await noteUpload(trx, uid, ids, unfinished, now);
      return reply;
    },
    checked.length,
  );
}
