import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { SERVER_MARK_HEADER } from '@pace/core/http/protocol';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { ApiError, sendError } from './errors';
import {
  limitBodyDepth,
  limitRequestRate,
  limitSockets,
  MAX_BODY_BYTES,
  MAX_SOCKET_MESSAGE_BYTES,
} from './limits';
import { loggerOptions, logRequests, type LogStream } from './logging';

/** Fastify with everything that holds for all routes, and no route yet. */
export async function createHttpServer(
  settings: Settings,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    // A first start loads the whole catalog, which can take minutes on a slow or distant database.
    pluginTimeout: 0,
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, reply.header(SERVER_MARK_HEADER, '1')),
  });
  // Another site's form can post plain text without asking first, but not JSON.
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ [SERVER_MARK_HEADER]: '1', 'cache-control': 'no-store' });
  });
  logRequests(app);

  // The content security policy comes with the pages that it describes.
  await app.register(helmet, { contentSecurityPolicy: false });
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // A plan packs in under a millisecond, which is less than handing it to a thread costs.
    syncThreshold: 64 * 1024,
  });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });

  limitRequestRate(app, settings.limits);
  limitSockets(app, settings.limits);
  limitBodyDepth(app);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'no_such_route', 'There is no such route. Check the method and path.');
  });
  return app;
}
