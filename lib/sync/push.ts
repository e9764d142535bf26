import { LIMITS, type PushedRecord, type PushReply, type RefusalCode } from '@calc/contract';

import { hasStatus, unreadableReply } from '@/lib/account/server-error';
import type { PushOutcome } from '@/lib/records/exchange';

import type { Link } from './link';

/** Small enough to finish on a weak signal. Fifty usual records are a fifth of it. */
const BATCH_CHARACTERS = 256 * 1024;

const REASONS: Partial<Record<string, string>> = {
  invalid_record: "The server couldn't read it.",
  record_too_large: `It is over the ${LIMITS.recordBytes / 1024} kB that one item can hold.`,
  account_full: 'The account is full. Delete old projects to make room.',
} satisfies Record<RefusalCode, string>;

const DAMAGED_WINNER = "The server has a newer copy that can't be read. Edit this one to replace it.";

function outcomeOf(batch: PushedRecord[], { acked, newer, rejected }: PushReply): PushOutcome {
  const sent = batch.map(({ id, editId }, position) => {
    const refusal = rejected.find(({ index }) => index === position);
    if (refusal)
      return {
        id,
        editId,
        refusal: REASONS[refusal.code] ?? 'The server refused it, and may need updating.',
      };
    // The server's copy is merged into this edit, so the refusal counts only if the store can't read that copy.
    if (newer.some((winner) => winner.id === id)) return { id, editId, refusal: DAMAGED_WINNER };
    if (acked.includes(editId)) return { id, editId };
    throw unreadableReply();
  });
  return { sent, newer };
}

/** Sends records until none is pending, edits made meanwhile included. */
export async function pushPending(link: Link): Promise<void> {
  const { backend, records, uid } = link;
  let most: number = LIMITS.pushRecords;
  for (;;) {
    const { records: batch, unfinished } = records.nextPush(uid, most, BATCH_CHARACTERS);
    if (batch.length === 0) return;
    try {
      await records.settle(uid, outcomeOf(batch, await backend.push(link.caller, batch, unfinished)));
    } catch (error) {
      if (!hasStatus(error, 400, 413, 422)) throw error;
      if (batch.length > 1) {
        most = Math.ceil(batch.length / 2);
      } else {
        await records.settle(uid, {
          sent: batch.map(({ id, editId }) => ({ id, editId, refusal: error.message })),
        });
        most = LIMITS.pushRecords;
      }
    }
  }
}
