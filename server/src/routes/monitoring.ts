import { Diagnostic, LIMITS } from '@calc/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { read } from '../refusal';
import type { RouteContext } from './context';

export function monitoringRoutes(app: FastifyInstance, { db, spend }: RouteContext): void {
  app.get('/health', async () => {
    await sql`select 1`.execute(db);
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
