import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

const MINUTE = 60_000;

/** Each is the most requests in a window, counted by address unless it is given a key. */
const ALLOWANCES = {
  requests: { max: 3000, timeWindow: MINUTE },
  requestsOfAccount: { max: 1200, timeWindow: MINUTE },
  signIns: { max: 60, timeWindow: MINUTE },
  /** Wrong passwords, keyed by e-mail address, or by uid when deleting the account. */
  passwordTries: { max: 10, timeWindow: 5 * MINUTE },
  codeTries: { max: 15, timeWindow: 15 * MINUTE },
  resetMails: { max: 5, timeWindow: 60 * MINUTE },
  diagnostics: { max: 30, timeWindow: MINUTE },
};

/** Counts one request, and refuses it with 429 once the allowance is spent. Resolves to a way to uncount it. */
export type Spend = (
  allowance: keyof typeof ALLOWANCES,
  reply: FastifyReply,
  key?: string,
) => Promise<() => Promise<unknown>>;

function inWords(seconds: number): string {
  return seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
}

export async function createRateLimits(app: FastifyInstance, scale: number): Promise<Spend> {
  await app.register(rateLimit, { global: false });
  const keys = new WeakMap<FastifyRequest, string>();
  const keyGenerator = (request: FastifyRequest) => keys.get(request) ?? '';
  const counters = new Map(
    Object.entries(ALLOWANCES).map(([name, { max, timeWindow }]) => {
      const options: RateLimitOptions = { max: max * scale, timeWindow, keyGenerator, cache: 100_000 };
      return [name, app.createRateLimit(options)];
    }),
  );

  return async (allowance, reply, key = normalizeIP(reply.request.ip)) => {
    keys.set(reply.request, key);
    const count = await counters.get(allowance)?.(reply.request);
    const refund = async () => {
      keys.set(reply.request, key);
      return counters.get(allowance)?.(reply.request, { refund: true });
    };
    if (!count || count.isAllowed || !count.isExceeded) return refund;
    reply.header('retry-after', count.ttlInSeconds);
    throw new Refusal(
      429,
      'too_many_requests',
      `Too many tries. Try again in ${inWords(count.ttlInSeconds)}.`,
    );
  };
}
