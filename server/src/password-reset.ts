import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, type ResetConfirmRequest } from '@calc/contract';
import { hash, verify } from '@node-rs/argon2';
import { randomInt } from 'node:crypto';

import { noteChange } from './account-changes';
import { findUser } from './accounts';
import type { Database } from './database/schema';
import { withUserLocked } from './database/user-lock';
import type { Mailer } from './mail';
import { Refusal } from './refusal';

const TRIES = 5;

const wrongCode = () =>
  new Refusal(400, 'wrong_code', 'That code is wrong or has expired. Check it, or ask for a new one.');

/** Mails a code that replaces any earlier one. Does nothing for an unknown address. */
export async function mailResetCode(db: Database, mailer: Mailer, email: string, now: number): Promise<void> {
  const user = await findUser(db, email);
  if (!user) return;
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const fresh = { code_hash: await hash(code), expires_at: now + RESET_CODE_MINUTES * 60_000, tries: 0 };
  await db
    .insertInto('reset_codes')
    .values({ uid: user.uid, ...fresh })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(fresh))
    .execute();
  await mailer.send({
    to: email,
    subject: 'Your Construction Calculator reset code',
    text: [
      `Your code is ${code}`,
      '',
      `Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this message.',
    ].join('\n'),
  });
}

export async function resetPassword(
  db: Database,
  { email, code, password }: ResetConfirmRequest,
  now: number,
): Promise<void> {
  // The try is counted before the code is checked, so guesses sent at once get no more than their share.
  const pending = await db
    .updateTable('reset_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('uid', '=', db.selectFrom('users').select('uid').where('email', '=', email))
    .where('tries', '<', TRIES)
    .where('expires_at', '>', now)
    .returning(['uid', 'code_hash'])
    .executeTakeFirst();
  if (!pending || !(await verify(pending.code_hash, code))) throw wrongCode();

  const { uid, code_hash } = pending;
  const password_hash = await hash(password);
  await withUserLocked(db, uid, async (trx) => {
    await trx
      .deleteFrom('reset_codes')
      .where('uid', '=', uid)
      .where('code_hash', '=', code_hash)
      .returning('uid')
      .executeTakeFirstOrThrow(wrongCode);
    await trx.updateTable('users').set({ password_hash }).where('uid', '=', uid).execute();
    await noteChange(trx, uid, password_hash, now);
    await trx.deleteFrom('sessions').where('uid', '=', uid).execute();
  });
}
