import { idSchema } from '@pace/core/plan/schemas';
import { SYNC_LIMITS } from '@pace/core/sync/limits';
import type { PlanVersion, PullReply, PushReply, TagsReply } from '@pace/core/sync/protocol';
import { RUNNER } from '@pace/core/sync/records';
import { pullBodySchema, pushBodySchema } from '@pace/core/sync/requestSchemas';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { parseInput } from '../http/input';
import { loadPlans } from './loadPlan';
import { purgeDeletedPlans } from './purge';
import { runCommands } from './runCommands';
import { loadDigest, loadVersions } from './tags';
import { dropExpiredTickets } from './tickets';

export const planParamsSchema = object({ planId: idSchema });

async function pull(db: Database, ownerId: string, known: PlanVersion[]): Promise<PullReply> {
  const planIds = known.map(({ id }) => id);
  const found = await loadPlans(db, planIds, ownerId);
  const changes = known.flatMap(({ id, tag }) => {
    const current = found.find(({ plan }) => plan.id === id) ?? null;
    return (current?.tag ?? null) === tag ? [] : { id, current };
  });
  return { changes, digest: await loadDigest(db, ownerId) };
}

export async function syncRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  const { db, clock, requireUser } = context;

  app.post(
    '/plans/:planId/commands',
    { bodyLimit: SYNC_LIMITS.requestBytes },
    async (request): Promise<PushReply> => {
      const user = await requireUser(request);
      const { planId } = parseInput(planParamsSchema, request.params);
      const { commands } = parseInput(pushBodySchema, request.body);
      return runCommands(db, { ownerId: user.id, planId, recorder: RUNNER, commands });
    },
  );

  app.post('/sync/pull', async (request) => {
    const user = await requireUser(request);
    return pull(db, user.id, parseInput(pullBodySchema, request.body).plans);
  });

  app.get('/sync/tags', async (request): Promise<TagsReply> => {
    const user = await requireUser(request);
    return { plans: await loadVersions(db, user.id) };
  });

  await context.jobs.schedule('purge-deleted-plans', '23 3 * * *', async () => {
    await purgeDeletedPlans(db, clock.now());
    await dropExpiredTickets(db, clock.now());
  });
}
