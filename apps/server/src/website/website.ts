import { isApiPath } from '@pace/core/http/paths';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** Adds the `GET /*` route that serves the website's pages and files. */
export type Website = (app: FastifyInstance, settings: Settings) => void | Promise<void>;

export async function registerWebsite(
  app: FastifyInstance,
  settings: Settings,
  website: Website,
): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook('onRequest', (request, reply, next) => {
      if (isApiPath(request.url)) reply.callNotFound();
      else next();
    });
    await website(scope, settings);
  });
}
