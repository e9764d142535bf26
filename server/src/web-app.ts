import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sep } from 'node:path';

// Expo names everything under these folders by its content.
const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the files of the web build, which may be rebuilt while the server runs. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const hashed = HASHED_FOLDERS.some((folder) => path.startsWith(root + sep + folder + sep));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}

/** True when a browser opens one of the app's own routes, all of which are the same page. */
export const asksForPage = ({ method, headers }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && (headers.accept?.includes('text/html') ?? false);
