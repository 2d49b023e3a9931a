import type { AddressInfo } from 'node:net';
import type { BundledCatalog } from '@pace/core/catalog/types';
import type { FastifyInstance } from 'fastify';
import { registerFeatures } from './app';
import { createGuards } from './auth/guards';
import type { ServerClock, ServerContext } from './context';
import { openDatabase } from './database/database';
import { openNotifications } from './database/notifications';
import { dropStuckConnections } from './database/outage';
import { createHttpServer } from './http/createHttpServer';
import type { LogStream } from './http/logging';
import { shutDown } from './http/shutDown';
import { createThrottle } from './http/throttle';
import { startJobs } from './jobs/jobs';
import { SetupError, type Settings } from './settings';
import { registerWebsite, type Website } from './website/website';

interface ServerOptions {
  settings: Settings;
  /** `null` serves the API alone. */
  website: Website | null;
  bundledCatalog: BundledCatalog | null;
  /** Routes beside the product's own. */
  extraRoutes?: (app: FastifyInstance) => Promise<void>;
  clock?: ServerClock;
  /** Standard output by default. */
  logStream?: LogStream;
}

export interface RunningServer {
  port: number;
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests and jobs in hand, then lets go of every connection. */
  close(): Promise<void>;
}

/** Fastify runs `onClose` hooks last to first, so the database outlives all that use it. */
async function openContext(app: FastifyInstance, options: ServerOptions): Promise<ServerContext> {
  const { settings, bundledCatalog, clock = { now: () => new Date() } } = options;
  const { db, pool } = await openDatabase(settings.databaseUrl, settings.databasePoolSize);
  app.addHook('onClose', () => db.destroy());
  // Only once it is serving, since a migration may take as long as it needs.
  app.addHook('onReady', async () => dropStuckConnections(pool, settings.databaseTimeoutMs));
  const notifications = await openNotifications(settings.databaseUrl, app.log);
  app.addHook('onClose', () => notifications.close());
  const jobs = await startJobs(pool, app.log);
  app.addHook('onClose', () => jobs.stop());
  return {
    settings,
    db,
    clock,
    log: app.log,
    notifications,
    jobs,
    bundledCatalog,
    throttle: (rule) => createThrottle(pool, rule),
    ...createGuards(db, clock),
  };
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use. Set PORT to a free one.`);
  }
  return (app.server.address() as AddressInfo).port;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, website, extraRoutes, logStream } = options;
  const app = await createHttpServer(settings, logStream);
  try {
    const context = await openContext(app, options);
    await registerFeatures(app, context);
    if (extraRoutes) await app.register(extraRoutes);
    if (website) await registerWebsite(app, settings, website);
    return { port: await listen(app, settings), app, context, close: () => shutDown(app) };
  } catch (error) {
    await app.close();
    throw error;
  }
}
