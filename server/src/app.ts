import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';

import type { Config } from './config';
import { logOptions, logRequests, type LogStream } from './logging';
import { replyWithProblem } from './problems';
import { createRateLimits } from './rate-limits';
import { Refusal } from './refusal';
import { accountRoutes } from './routes/account';
import type { Services } from './routes/context';
import { monitoringRoutes } from './routes/monitoring';
import { syncRoutes } from './routes/sync';
import { asksForPage, serveWebApp } from './web-app';

/** The whole server, not yet listening. Closing it closes the database. */
export async function createApp(
  config: Config,
  services: Services,
  logTo?: LogStream,
): Promise<FastifyInstance> {
  const app = fastify({
    ...logOptions(config.LOG_LEVEL, logTo),
    bodyLimit: 8 * 1024,
    requestTimeout: 120_000,
    trustProxy: config.TRUST_PROXY ?? false,
    frameworkErrors: replyWithProblem,
  });
  logRequests(app);
  app.setErrorHandler(replyWithProblem);
  app.addHook('onClose', () => services.db.destroy());
  app.addHook('onRequest', async (_, reply) => void reply.header('x-content-type-options', 'nosniff'));

  if (config.CORS_ORIGIN) {
    await app.register(cors, {
      origin: config.CORS_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }

  await serveWebApp(app, config.WEB_DIR);
  app.setNotFoundHandler((request, reply) => {
    if (asksForPage(request)) return reply.sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });

  // Not awaited, so that a caller's own hooks, added before the server starts, reach these routes.
  void app.register(async (api) => {
    const context = { ...services, spend: await createRateLimits(api, config.RATE_LIMIT_SCALE) };
    api.decorateRequest('uid', '');
    api.addHook('onRequest', (_, reply) =>
      context.spend('requests', reply.header('cache-control', 'no-store')),
    );
    accountRoutes(api, context);
    monitoringRoutes(api, context);
    syncRoutes(api, context);
  });
  return app;
}
