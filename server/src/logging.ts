import { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

/** An error's message and fields can quote what was being written, so only its class, code and frames are kept. */
const describeError = (error: Error & { code?: unknown }) => ({
  type: error.name,
  code: error.code,
  message: '',
  stack: (error.stack?.match(/^ {4}at .*$/gm) ?? []).join('\n'),
});

export type LogStream = { write(line: string): void };

export const logOptions = (level: string, stream?: LogStream): FastifyServerOptions => ({
  logController: new LogController({ disableRequestLogging: true }),
  logger: { level, stream, serializers: { err: describeError } },
});

/** One line a request: the route's pattern, never its address, headers, query or body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
}
