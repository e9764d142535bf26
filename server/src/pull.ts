import { LIMITS, type PullReply } from '@calc/contract';

import { fromRow } from './database/record-row';
import type { Database, UserRow } from './database/schema';
import { entitlementOf } from './entitlements';
import { Refusal, signedOut } from './refusal';

function positionOf(cursor: string, { epoch, counter }: Pick<UserRow, 'epoch' | 'counter'>): number {
  if (cursor === '') return 0;
  const [, issuedIn, position] = /^([\w-]+)\.(\d+)$/.exec(cursor) ?? [];
  if (issuedIn === epoch && Number(position) <= counter) return Number(position);
  throw new Refusal(409, 'unknown_cursor', 'This server did not issue that cursor. Pull from the start.');
}

/** The last `seq` that fits on one page, or nothing if all do. */
function pageEnd(sizes: { seq: number; bytes: number }[]): number | undefined {
  let total = 0;
  const first = sizes.findIndex(
    ({ bytes }, index) => index === LIMITS.pullRecords || (total += bytes) > LIMITS.pullBytes,
  );
  return sizes[first - 1]?.seq;
}

/** One page of what changed after the cursor, oldest change first. */
export async function pullRecords(db: Database, uid: string, cursor: string): Promise<PullReply> {
  // The counter is read first. Every write up to it has committed, and any later one lands above it.
  const user = await db
    .selectFrom('users')
    .leftJoin('logos', 'logos.uid', 'users.uid')
    .select(['epoch', 'counter', 'logos.hash as logoHash'])
    .where('users.uid', '=', uid)
    .executeTakeFirstOrThrow(signedOut);
  const since = positionOf(cursor, user);
  const changesUpTo = (seq: number) =>
    db
      .selectFrom('records')
      .where('uid', '=', uid)
      .where('seq', '>', since)
      .where('seq', '<=', seq)
      .orderBy('seq');

  const sizes = await changesUpTo(user.counter)
    .select(['seq', 'bytes'])
    .limit(LIMITS.pullRecords + 1)
    .execute();
  const end = pageEnd(sizes) ?? user.counter;
  const rows = sizes.length === 0 ? [] : await changesUpTo(end).selectAll().execute();
  return {
    records: rows.map(fromRow),
    cursor: `${user.epoch}.${end}`,
    more: end < user.counter,
    entitlement: await entitlementOf(db, uid),
    logoHash: user.logoHash,
  };
}
