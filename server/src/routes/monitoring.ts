import { Diagnostic, LIMITS } from '@calc/contract';
import type { FastifyInstance } from 'fastify';

import { read } from '../refusal';
import type { RouteContext } from './context';

export function monitoringRoutes(app: FastifyInstance, { db, now, spend }: RouteContext): void {
  app.get('/health', async () => {
    // A locked, full or read-only database still answers reads.
    const check = { checked_at: now() };
    await db
      .insertInto('health')
      .values({ id: 1, ...check })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(check))
      .execute();
    return { status: 'ok' };
  });

  app.post(
    '/diagnostics',
    { bodyLimit: LIMITS.diagnosticBytes, onRequest: (_, reply) => spend('diagnostics', reply) },
    ({ body, log }, reply) => {
      log.warn({ diagnostic: read(Diagnostic, body) }, 'app error');
      return reply.code(204).send();
    },
  );
}
