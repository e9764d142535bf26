import { PROTOCOL } from '@calc/contract';
import { setMaxListeners } from 'node:events';

import { ServerError } from '@/lib/account/server-error';
import { entitlementOf, keepReceipt } from '@/server/src/entitlements';
import { keepLogo, logoOf } from '@/server/src/logos';
import { pullRecords } from '@/server/src/pull';
import { pushRecords } from '@/server/src/push';
import { Refusal, signedOut } from '@/server/src/refusal';

/**
 * Joins devices to the server's own logic with no HTTP between. Each call waits in `inFlight` until
 * the simulation delivers or loses first its request and then its reply.
 */
export function createNetwork(db, uidsByEmail) {
  const inFlight = [];
  const sessions = new Map();
  let issued = 0;

  const route =
    (serve) =>
    ({ token, signal }, argument) =>
      new Promise((resolve, reject) => {
        const timeOut = () => reject(new ServerError(null, 'Lost'));
        if (signal?.aborted) return timeOut();
        if (signal) setMaxListeners(Infinity, signal);
        signal?.addEventListener('abort', timeOut);
        const deliver = async () => {
          const reply = sessions.has(token)
            ? serve(sessions.get(token), argument, token)
            : Promise.reject(signedOut());
          const answer = await reply.then(
            (value) => () => resolve(value),
            (error) => {
              if (!(error instanceof Refusal)) throw error;
              return () => reject(new ServerError(error.status, error.message));
            },
          );
          inFlight.push({ deliver: answer, timeOut });
        };
        inFlight.push({ deliver, timeOut });
      });

  const backend = {
    async logIn({ email }) {
      const [uid, token] = [uidsByEmail[email], `token-${++issued}`];
      sessions.set(token, uid);
      return { uid, email, token, entitlement: await entitlementOf(db, uid) };
    },
    logOut: route(async (_uid, _nothing, token) => sessions.delete(token)),
    wasDeleted: async () => ({ deleted: false }),
    sendReceipt: route(async (uid, receipt) => {
      if (receipt) await keepReceipt(db, uid, receipt);
      return { entitlement: await entitlementOf(db, uid) };
    }),
    push: route((uid, records) => pushRecords(db, uid, { records, protocol: PROTOCOL }, Date.now())),
    pull: route((uid, since) => pullRecords(db, uid, since, Date.now())),
    putLogo: route(async (uid, image) => keepLogo(db, uid, Buffer.from(image))),
    getLogo: route(async (uid) => (await logoOf(db, uid)).image),
  };

  return { backend, inFlight, sessions };
}
