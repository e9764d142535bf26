import { resolve } from 'node:path';

import fastify from 'fastify';

import { asksForPage, serveWebApp } from './web-app';

async function main(): Promise<void> {
  const app = fastify();
  await serveWebApp(app, resolve(process.env.WEB_DIR ?? 'dist'));
  app.get('/health', () => ({ status: 'ok' }));
  app.setNotFoundHandler((request, reply) =>
    asksForPage(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found', message: 'There is no such route.' }),
  );
  const address = await app.listen({
    host: process.env.HOST ?? '127.0.0.1',
    port: Number(process.env.PORT ?? 3000),
  });
  console.log(`Listening on ${address}`);
}

void main();
