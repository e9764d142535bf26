import type { Credentials, SignedIn } from '@calc/contract';
import { hash, verify } from '@node-rs/argon2';
import { randomBytes, randomUUID } from 'node:crypto';

import { noteChange } from './account-changes';
import { scrubDeletedRows } from './database/open';
import type { Database, UserRow } from './database/schema';
import { withUserLocked } from './database/user-lock';
import { entitlementOf } from './entitlements';
import { Refusal, signedOut } from './refusal';
import { sha256 } from './sha256';

const SESSIONS_PER_ACCOUNT = 100;

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'The email address or password is wrong.');

export const findUser = (db: Database, email: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

function openSession(db: Database, { uid, email, password_hash }: UserRow, now: number): Promise<SignedIn> {
  return withUserLocked(db, uid, async (trx, current) => {
    // A reset that finished while the old password was being checked must not leave this sign-in behind.
    if (current.password_hash !== password_hash) throw wrongCredentials();
    const latest = trx
      .selectFrom('sessions')
      .select('token_hash')
      .where('uid', '=', uid)
      .orderBy('created_at', 'desc')
      .limit(SESSIONS_PER_ACCOUNT - 1);
    await trx.deleteFrom('sessions').where('uid', '=', uid).where('token_hash', 'not in', latest).execute();
    const token = randomBytes(32).toString('base64url');
    await trx
      .insertInto('sessions')
      .values({ token_hash: sha256(token), uid, created_at: now })
      .execute();
    return { token, uid, email, entitlement: await entitlementOf(trx, uid) };
  });
}

/** Returns nothing if the address already has an account. */
export const insertUser = (db: Database, email: string, passwordHash: string): Promise<UserRow | undefined> =>
  db
    .insertInto('users')
    .values({
      uid: randomUUID(),
      email,
      password_hash: passwordHash,
      epoch: randomUUID(),
      counter: 0,
      record_count: 0,
      stored_bytes: 0,
      protocol: 1,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export async function register(
  db: Database,
  { email, password }: Credentials,
  now: number,
): Promise<SignedIn> {
  const user = await insertUser(db, email, await hash(password));
  if (!user)
    throw new Refusal(409, 'email_taken', 'That email address already has an account. Sign in instead.');
  return openSession(db, user, now);
}

export async function logIn(db: Database, { email, password }: Credentials, now: number): Promise<SignedIn> {
  const user = await findUser(db, email);
  if (!user || !(await verify(user.password_hash, password))) throw wrongCredentials();
  return openSession(db, user, now);
}

export async function ownerOfToken(db: Database, token: string): Promise<string> {
  const session = await db
    .selectFrom('sessions')
    .select('uid')
    .where('token_hash', '=', sha256(token))
    .executeTakeFirst();
  if (!session) throw signedOut();
  return session.uid;
}

export async function logOut(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', sha256(token)).execute();
}

/** Returns the address that the account had. */
export async function deleteAccount(
  db: Database,
  uid: string,
  password: string,
  now: number,
): Promise<string> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow(signedOut);
  if (!(await verify(user.password_hash, password))) {
    throw new Refusal(403, 'wrong_password', 'That password is wrong.');
  }
  await withUserLocked(db, uid, async (trx) => {
    await trx.deleteFrom('users').where('uid', '=', uid).execute();
    await noteChange(trx, uid, null, now);
  });
  await scrubDeletedRows(db);
  return user.email;
}

export async function deletedAmong(db: Database, uids: string[]): Promise<string[]> {
  const existing = await db.selectFrom('users').select('uid').where('uid', 'in', uids).execute();
  return uids.filter((uid) => !existing.some((user) => user.uid === uid));
}
