import { type EntitlementReply, EntitlementRequest, LIMITS, PullQuery, PushRequest } from '@calc/contract';
import type { FastifyInstance } from 'fastify';

import { entitlementOf, keepReceipt } from '../entitlements';
import { keepLogo, logoOf } from '../logos';
import { protocolOf, refuseEarlier, UNNAMED_PROTOCOL } from '../protocol';
import { pullRecords } from '../pull';
import { pushRecords } from '../push';
import { read } from '../refusal';
import { acceptAnyBody, type RouteContext, signedIn, subscribed } from './context';

export function syncRoutes(app: FastifyInstance, context: RouteContext): void {
  const { db, now, verifyReceipt } = context;
  const reader = { onRequest: signedIn(context) };
  const writer = { onRequest: [signedIn(context), subscribed(context)] };

  app.put('/entitlement', reader, async ({ uid, body }): Promise<EntitlementReply> => {
    const { receipt, protocol = UNNAMED_PROTOCOL } = read(EntitlementRequest, body);
    if (receipt) await keepReceipt(db, uid, await verifyReceipt(receipt, now()));
    // Every sync starts here. An earlier release that went on to pull would replace its own unsent edits.
    refuseEarlier(protocol, await protocolOf(db, uid));
    return { entitlement: await entitlementOf(db, uid) };
  });

  app.post('/sync/push', { ...writer, bodyLimit: LIMITS.pushBytes }, ({ uid, body }) =>
    pushRecords(db, uid, read(PushRequest, body), now()),
  );

  app.get('/sync/pull', reader, ({ uid, query }) =>
    pullRecords(db, uid, read(PullQuery, query).since, now()),
  );

  app.get('/media/logo', reader, async ({ uid }, reply) => {
    const { mediaType, image } = await logoOf(db, uid);
    return reply.type(mediaType).send(image);
  });

  // An image is judged by its content, whatever type it claims.
  void app.register(async (uploads) => {
    acceptAnyBody(uploads);
    uploads.put<{ Body?: Buffer }>(
      '/media/logo',
      { ...writer, bodyLimit: LIMITS.logoBytes },
      ({ uid, body }) => keepLogo(db, uid, body ?? Buffer.alloc(0)),
    );
  });
}
