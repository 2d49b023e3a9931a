import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer as createVite } from 'vite';

/** Serves the website from its source, with hot reloading, on the API's own port. */
export async function serveDevWebsite(app: FastifyInstance): Promise<void> {
  // The API answers every WebSocket on its port, so hot reloading gets a free one of its own.
  const reloadServer = createServer().listen(0, 'localhost');
  await once(reloadServer, 'listening');
  const clientPort = (reloadServer.address() as AddressInfo).port;

  const vite = await createVite({
    root: fileURLToPath(new URL('../apps/web', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    server: { middlewareMode: true, ws: { server: reloadServer, clientPort } },
  });

  // There is no build to keep offline. This also unseats the worker of a build served here before.
  app.get('/sw.js', (_request, reply) => reply.type('text/javascript').send('skipWaiting();'));

  app.get('/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });

  app.addHook('onClose', async () => {
    await vite.close();
    reloadServer.close();
  });
}
