import { openSqlite } from '@/server/src/database/open';

import { simulate } from './testing/simulation';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 200) }, (_, index) => index + 1);

let db;
beforeAll(async () => (db = await openSqlite(':memory:')));
afterAll(() => db.destroy());

async function firstFailure(tamper?) {
  for (const seed of SEEDS) {
    const error = await simulate(db, seed, tamper).catch((thrown) => thrown);
    if (error) return `seed ${seed}: ${error.stack}`;
  }
  return null;
}

test(`${SEEDS.length} seeded runs converge, with nothing lost, brought back or leaked`, async () => {
  expect(await firstFailure()).toBeNull();
}, 600_000);

test('the simulation fails when an ack counts for the record, whichever edit it has reached', async () => {
  const ackById = (records) => {
    let sent = [];
    return {
      ...records,
      pending: (...request) => (sent = records.pending(...request)),
      settle(uid, outcome) {
        const acked = sent.filter(({ editId }) => outcome.acked.includes(editId));
        return records.settle(uid, { ...outcome, acked: acked.map(({ id }) => records.get(id)?.editId) });
      },
    };
  };
  expect(await firstFailure(ackById)).toMatch(/lost|brought back|differs/);
});

test('the simulation fails when the cursor is written before the records', async () => {
  const cursorFirst = (records) => ({
    ...records,
    async takePulled(uid, pulled, cursor) {
      await records.takePulled(uid, [], cursor);
      await records.takePulled(uid, pulled, cursor);
    },
  });
  expect(await firstFailure(cursorFirst)).toMatch(/differs/);
});
