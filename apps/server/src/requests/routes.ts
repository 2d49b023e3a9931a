import { raceRequestSchema, type RaceRequest } from '@pace/core/requests/raceRequest';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';

const MAX_WAITING_REQUESTS = 50;

const paramsSchema = object({
  id: string().lowercase().required().uuid('Give the request a UUID as its id.'),
});

/** Oldest first. */
function listRequests(db: Database, userId: string): Promise<RaceRequest[]> {
  return db
    .selectFrom('race_requests')
    .select(['id', 'race_name', 'year', 'distance_label', 'source_note', 'splits_confirmed'])
    .select('status')
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .execute();
}

export function requestRoutes(app: FastifyInstance, { db, requireUser }: ServerContext): void {
  app.get('/race-requests', async (request) => {
    const user = await requireUser(request);
    return { requests: await listRequests(db, user.id) };
  });

  app.put('/race-requests/:id', async (request) => {
    const user = await requireUser(request);
    const { id } = parseInput(paramsSchema, request.params);
    const form = parseInput(raceRequestSchema, request.body);

    const earlier = await listRequests(db, user.id);
    const waiting = earlier.filter(({ status }) => status === 'new');
    if (waiting.length >= MAX_WAITING_REQUESTS && !earlier.some((each) => each.id === id)) {
      const message = `You have ${MAX_WAITING_REQUESTS} requests waiting. Ask again once some are reviewed.`;
      throw new ApiError(409, 'too_many_requests', message);
    }

    // A repeat changes neither another user's request nor one that has been reviewed.
    await db
      .insertInto('race_requests')
      .values({ ...form, id, user_id: user.id })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(form)
          .where('race_requests.user_id', '=', user.id)
          .where('race_requests.status', '=', 'new'),
      )
      .execute();
    const stored = (await listRequests(db, user.id)).find((each) => each.id === id);
    if (!stored) throw new ApiError(409, 'id_taken', 'That id is taken. Send the request anew.');
    return stored;
  });
}
