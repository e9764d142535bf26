import { LIMITS, type PullReply } from '@calc/contract';

import { fromRow } from './database/record-row';
import type { Database, UserRow } from './database/schema';
import { entitlementOf } from './entitlements';
import { Refusal, signedOut } from './refusal';
import { AWAITED_MS } from './unfinished-uploads';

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
export async function pullRecords(
  db: Database,
  uid: string,
  cursor: string,
  now: number,
): Promise<PullReply> {
  // The counter is read first. Every write up to it has committed, and any later one lands above it.
  // Unfinished uploads are read in the same statement, so that they are those of that moment.
  const found = await db
    .selectFrom('users')
    .leftJoin('logos', 'logos.uid', 'users.uid')
    .leftJoin('unfinished_uploads', (join) =>
      join.onRef('unfinished_uploads.uid', '=', 'users.uid').on('stopped_at', '>', now - AWAITED_MS),
    )
    .select(['epoch', 'counter', 'logos.hash as logoHash', 'project_id as projectId', 'next_id as nextId'])
    .where('users.uid', '=', uid)
    .execute();
  const [user] = found;
  if (!user) throw signedOut();
  const unfinished = found.flatMap(({ projectId, nextId }) =>
    projectId && nextId ? { projectId, nextId } : [],
  );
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
    ...(unfinished.length > 0 && { unfinished }),
  };
}
