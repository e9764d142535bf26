import { LIMITS, type PushedRecord, type PushReply, type RefusalCode } from '@calc/contract';

import { hasStatus, unreadableReply } from '@/lib/account/server-error';
import type { PushOutcome } from '@/lib/records/exchange';

import type { Link } from './link';

/** Small enough to finish on a weak signal. Fifty usual records are a fifth of it. */
const BATCH_CHARACTERS = 256 * 1024;

const REASONS: Partial<Record<string, string>> = {
  invalid_record: "The server couldn't read it.",
  unknown_kind: "The server doesn't keep this kind of item.",
  record_too_large: `It is over the ${LIMITS.recordBytes / 1024} kB that one item can hold.`,
  account_full: 'The account is full. Delete old projects to make room.',
} satisfies Record<RefusalCode, string>;

const DAMAGED_WINNER = "The server has a newer copy that can't be read. Edit this one to replace it.";

function nextBatch({ records, uid }: Link, most: number): PushedRecord[] {
  let characters = 0;
  return records
    .pending(uid, most)
    .filter(({ body }, index) => (characters += body?.length ?? 0) <= BATCH_CHARACTERS || index === 0);
}

function outcomeOf(batch: PushedRecord[], { acked, newer, rejected }: PushReply): PushOutcome {
  const refused = batch.flatMap(({ id, editId }, position) => {
    const refusal = rejected.find(({ index }) => index === position);
    if (refusal) return [{ editId, reason: REASONS[refusal.code] ?? 'The server refused it.' }];
    // The server's copy is merged into this edit, so the refusal counts only if the store can't read that copy.
    if (newer.some((winner) => winner.id === id)) return [{ editId, reason: DAMAGED_WINNER }];
    if (acked.includes(editId)) return [];
    throw unreadableReply();
  });
  return { acked, newer, refused };
}

/** Sends records until none is pending, edits made meanwhile included. */
export async function pushPending(link: Link): Promise<void> {
  const { backend, records, uid } = link;
  let most: number = LIMITS.pushRecords;
  for (let batch = nextBatch(link, most); batch.length > 0; batch = nextBatch(link, most)) {
    try {
      await records.settle(uid, outcomeOf(batch, await backend.push(link.caller, batch)));
    } catch (error) {
      if (!hasStatus(error, 400, 413, 422)) throw error;
      if (batch.length > 1) {
        most = Math.ceil(batch.length / 2);
      } else {
        await records.settle(uid, {
          refused: batch.map(({ editId }) => ({ editId, reason: error.message })),
        });
        most = LIMITS.pushRecords;
      }
    }
  }
}
