import {
  DeleteAccountRequest,
  DeletedAccountsRequest,
  LoginRequest,
  RegisterRequest,
  ResetConfirmRequest,
  ResetRequest,
  WasDeletedRequest,
} from '@calc/contract';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import { wasDeleted } from '../account-changes';
import { deleteAccount, deletedAmong, findUser, logIn, logOut, register } from '../accounts';
import { mailResetCode, resetPassword } from '../password-reset';
import { read } from '../refusal';
import { acceptAnyBody, bearerToken, type RouteContext, signedIn } from './context';

export function accountRoutes(app: FastifyInstance, context: RouteContext): void {
  const { db, mailer, now, spend } = context;
  const guarded: RouteShorthandOptions = { onRequest: (_, reply) => spend('signIns', reply) };

  app.post('/auth/register', guarded, ({ body }) => register(db, read(RegisterRequest, body), now()));

  app.post('/auth/login', guarded, async ({ body }, reply) => {
    const credentials = read(LoginRequest, body);
    // Tries are counted against one password, so a reset starts afresh on every server.
    const user = await findUser(db, credentials.email);
    const refund = await spend('passwordTries', reply, `${credentials.email} ${user?.password_hash}`);
    const session = await logIn(db, credentials, now());
    await refund();
    return session;
  });

  // It needs no body, and a malformed one must not leave the token alive.
  void app.register(async (bodiless) => {
    acceptAnyBody(bodiless);
    bodiless.post('/auth/logout', { onRequest: signedIn(context) }, async (request, reply) => {
      await logOut(db, bearerToken(request));
      return reply.code(204).send();
    });
  });

  app.post('/auth/reset', guarded, async ({ body, log }, reply) => {
    const { email } = read(ResetRequest, body);
    await spend('resetMails', reply, email);
    await mailResetCode(db, mailer, email, now()).catch((err: unknown) =>
      log.error({ err }, 'reset code not sent'),
    );
    return reply.code(202).send();
  });

  app.post('/auth/reset/confirm', guarded, async ({ body }, reply) => {
    const request = read(ResetConfirmRequest, body);
    await spend('codeTries', reply, request.email);
    await resetPassword(db, request, now());
    return reply.code(204).send();
  });

  // A delete ends every token, so a device whose reply was lost can only ask by the account's random id.
  app.post('/auth/deleted', guarded, async ({ body }) => ({
    deleted: await wasDeleted(db, read(WasDeletedRequest, body).uid),
  }));

  // A device asks this of the accounts whose work it holds, so that work without an owner can be reached.
  app.post('/accounts/deleted', { onRequest: signedIn(context) }, async ({ body }) => ({
    deleted: await deletedAmong(db, read(DeletedAccountsRequest, body).uids),
  }));

  app.delete('/account', { onRequest: signedIn(context) }, async ({ uid, body }, reply) => {
    const { password } = read(DeleteAccountRequest, body);
    await spend('passwordTries', reply, uid);
    await mailer.forget(await deleteAccount(db, uid, password, now()));
    return reply.code(204).send();
  });
}
