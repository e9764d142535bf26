import { readFileSync } from 'node:fs';

import { memoryStorage } from '@/lib/records/testing/device';
import { pushRecords } from '@/server/src/push';
import { Refusal } from '@/server/src/refusal';

// Recorded from the released code: release 1's push of a job, and then a phone of each release that has edited it
// without a signal, with the push that it tried and all that it had stored.
const { job, phones } = JSON.parse(readFileSync('fixtures/pushes-v1-v2.json', 'utf8'));

/** Puts the job in an account, and gives the two phones. What their users typed goes in the ledger. */
export async function startEarlierPhones(db, uid, ledger) {
  const owner = { owner: uid };
  const bodyOf = (id) => JSON.parse(job.find((record) => record.id === id).body);
  await pushRecords(db, uid, { records: job }, Date.now());
  for (const { id } of job) ledger.noteEdit(owner, id, undefined, bodyOf(id));

  return phones.map(({ push, storage }) => {
    for (const { id, body } of push) {
      ledger.noteEdit(owner, id, bodyOf(id), JSON.parse(body), true);
      ledger.noteDeed(owner, id, 'edited');
    }
    return {
      /** Its reply is always lost, so the phone stays as it was recorded. */
      push: () =>
        pushRecords(db, uid, { records: push }, Date.now()).catch((error) => {
          if (!(error instanceof Refusal && error.status === 426)) throw error;
        }),
      storage: memoryStorage(
        Object.entries(storage).map(([key, text]) => [key, text.replaceAll('<uid>', uid)]),
      ),
    };
  });
}
