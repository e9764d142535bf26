import * as fields from '@/lib/records/merge-fields';
import * as inputs from '@/lib/records/merge-inputs';
import * as returning from '@/lib/records/returning';
import * as journal from '@/lib/storage/write-together';
import { openSqlite } from '@/server/src/database/open';
import * as protocol from '@/server/src/protocol';

import { simulate } from './testing/simulation';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 120) }, (_, index) => index + 1);

let db;
beforeAll(async () => (db = await openSqlite(':memory:')));
afterEach(() => jest.restoreAllMocks());
afterAll(() => db.destroy());

async function firstFailure(tamper?) {
  for (const seed of SEEDS) {
    const error = await simulate(db, seed, tamper).catch((thrown) => thrown);
    if (error) return `seed ${seed}: ${error.stack}`;
  }
  return null;
}

test(`${SEEDS.length} seeded runs converge, with the four promises kept for all that was typed`, async () => {
  expect(await firstFailure()).toBeNull();
}, 600_000);

test('the simulation fails when an ack counts for the record, whichever edit it has reached', async () => {
  const ackById = (records) => ({
    ...records,
    settle(uid, { sent, newer }) {
      return records.settle(uid, {
        newer,
        sent: sent.map((each) => ({ ...each, editId: records.get(each.id)?.editId })),
      });
    },
  });
  expect(await firstFailure(ackById)).toMatch(/lost|erased|differs|shrank|grew/);
});

test('the simulation fails when the cursor is written before the records', async () => {
  const cursorFirst = (records) => ({
    ...records,
    async takePulled(uid, pulled, cursor, more) {
      await records.takePulled(uid, [], cursor, more);
      await records.takePulled(uid, pulled, cursor, more);
    },
  });
  expect(await firstFailure(cursorFirst)).toMatch(/differs|shrank/);
});

test('the simulation fails when one whole body wins instead of each field', async () => {
  jest.spyOn(fields, 'mergeFields').mockImplementation((_tools, _kind, { theirs }) => theirs);
  expect(await firstFailure()).toMatch(/erased/);
});

test('the simulation fails when a calculation is not merged input by input', async () => {
  jest
    .spyOn(inputs, 'mergeInputs')
    .mockImplementation((_calculators, judge, mine, theirs) =>
      judge.weigh('calculation/').mineWins ? mine : theirs,
    );
  expect(await firstFailure()).toMatch(/(?:erased|untold): (?:wall|height)/);
});

test('the simulation fails when the server takes every push of an earlier release', async () => {
  jest.spyOn(protocol, 'refuseEarlier').mockImplementation(() => {});
  expect(await firstFailure()).toMatch(/erased|untold/);
});

test('the simulation fails when a project comes back without its calculations', async () => {
  jest.spyOn(returning, 'returningRecords').mockReturnValue([]);
  expect(await firstFailure()).toMatch(/came back without|went, and its room is there/);
});

test('the simulation fails when an action is written without its journal', async () => {
  jest.spyOn(journal, 'createJournal').mockImplementation((storage) => ({
    recover: async () => {},
    writeTogether: (changes) => journal.writeMany(storage, changes),
  }));
  expect(await firstFailure()).toMatch(/half done/);
});
