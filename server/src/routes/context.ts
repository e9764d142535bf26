import type { FastifyInstance, FastifyRequest, onRequestAsyncHookHandler } from 'fastify';

import { ownerOfToken } from '../accounts';
import type { Database } from '../database/schema';
import { type ReceiptVerifier, requireEntitlement } from '../entitlements';
import type { Mailer } from '../mail';
import type { Spend } from '../rate-limits';

declare module 'fastify' {
  interface FastifyRequest {
    /** The token's owner, on routes that run `signedIn`. */
    uid: string;
  }
}

export type Services = { db: Database; mailer: Mailer; verifyReceipt: ReceiptVerifier; now: () => number };

export type RouteContext = Services & { spend: Spend };

export const bearerToken = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

// Both run before the body is read, so a stranger's upload costs nothing.
export const signedIn =
  ({ db, spend }: RouteContext): onRequestAsyncHookHandler =>
  async (request, reply) => {
    request.uid = await ownerOfToken(db, bearerToken(request));
    await spend('requestsOfAccount', reply, request.uid);
  };

export const subscribed =
  ({ db, now }: RouteContext): onRequestAsyncHookHandler =>
  (request) =>
    requireEntitlement(db, request.uid, now());

/** Routes in this scope get their body as bytes, whatever type it claims. */
export function acceptAnyBody(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
}
