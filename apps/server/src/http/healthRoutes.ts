import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context';

export function healthRoutes(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await sql`SELECT 1`.execute(db);
    return { status: 'ok' };
  });
}
