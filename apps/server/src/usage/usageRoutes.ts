import { MAX_USAGE_BATCH, USAGE_EVENTS } from '@pace/core/usage/events';
import type { FastifyInstance } from 'fastify';
import { DateTime } from 'luxon';
import { array, object, string } from 'yup';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { parseInput } from '../http/input';

const batchSchema = object({ events: array().required().max(MAX_USAGE_BATCH) });

const eventSchema = object({
  id: string().required().uuid(),
  name: string().required().oneOf(Object.keys(USAGE_EVENTS)),
  occurred_on: string()
    .required()
    .matches(/^2\d{3}-\d\d-\d\d$/)
    .test((day) => DateTime.fromISO(day).isValid),
})
  .required()
  .strict();

/** The lock keeps a batch from landing just after the switch went off or the account was deleted. */
async function holdConsent(trx: Database, userId: string): Promise<boolean> {
  const profile = await trx
    .selectFrom('profiles')
    .select('share_usage')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirst();
  return profile?.share_usage ?? false;
}

export function usageRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, requireUser } = context;
  const batches = context.throttle({ name: 'usage', limit: 300, windowSec: 3600 });

  app.post('/usage', async (request, reply) => {
    const user = await requireUser(request);
    const { events } = parseInput(batchSchema, request.body);
    await batches.consume(user.id);
    // An event that is not on the list is dropped, not refused: the device would send it forever.
    const rows = events
      .filter((event) => eventSchema.isValidSync(event))
      .map(({ id, name, occurred_on }) => ({ user_id: user.id, id, name, occurred_on }));
    await db.transaction().execute(async (trx) => {
      if (rows.length === 0 || !(await holdConsent(trx, user.id))) return;
      const insert = trx.insertInto('usage_events').values(rows);
      await insert.onConflict((conflict) => conflict.doNothing()).execute();
    });
    reply.status(204);
  });
}
