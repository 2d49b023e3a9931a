import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

/** The website asks where to report, so that one build serves any deployment. A DSN is no secret. */
export function monitoringRoutes(app: FastifyInstance, { settings }: ServerContext): void {
  app.get('/monitoring', async () => ({ dsn: settings.sentryDsn }));
}
