import { staticWebsite } from '@pace/server/website/staticWebsite';
import type { Website } from '@pace/server/website/website';
import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { build, createServer as createVite } from 'vite';

const root = fileURLToPath(new URL('../apps/web', import.meta.url));

/** The website as it ships, which can be installed and starts with no network. */
export async function buildWebsite(): Promise<Website> {
  const outDir = fileURLToPath(new URL('../.cache/website', import.meta.url));
  await build({ root, logLevel: 'warn', build: { outDir } });
  return staticWebsite(outDir);
}

/** Serves the website from its source, with hot reloading, on the API's own port. */
export async function serveDevWebsite(app: FastifyInstance): Promise<void> {
  // The API answers every WebSocket on its port, so hot reloading gets a free one of its own.
  const reloadServer = createServer().listen(0, 'localhost');
  await once(reloadServer, 'listening');
  const clientPort = (reloadServer.address() as AddressInfo).port;

  const vite = await createVite({
    root,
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
