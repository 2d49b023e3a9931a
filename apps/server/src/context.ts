import type { BundledCatalog } from '@pace/core/catalog/types';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import type { Database } from './database/database';
import type { Notifications } from './database/notifications';
import type { Throttle, ThrottleRule } from './http/throttle';
import type { Jobs } from './jobs/jobs';
import type { Settings } from './settings';

export interface ServerClock {
  now(): Date;
}

export interface User {
  id: string;
  sessionId: string;
}

/** What every feature of the server is handed. */
export interface ServerContext {
  settings: Settings;
  db: Database;
  clock: ServerClock;
  log: FastifyBaseLogger;
  notifications: Notifications;
  jobs: Jobs;
  /** What an empty database starts from. With `null` it stays empty. */
  bundledCatalog: BundledCatalog | null;
  throttle(rule: ThrottleRule): Throttle;
  /** Answers 401 unless the request carries a session in force. */
  requireUser(request: Pick<FastifyRequest, 'headers'>): Promise<User>;
  /** `null` when the request claims no session. A lapsed one still gets 401, so that it is renewed. */
  findUser(request: Pick<FastifyRequest, 'headers'>): Promise<User | null>;
}
