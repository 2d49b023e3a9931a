import { idSchema } from '@pace/core/plan/schemas';
import type { AccountFollow } from '@pace/core/sharing/types';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { object, string } from 'yup';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import type { Gate } from './access';

const MAX_FOLLOWS_PER_SHARE = 1000;

const followParamsSchema = object({ followId: idSchema });
const joinParamsSchema = followParamsSchema.shape({ code: string().defined() });

export function followRoutes(app: FastifyInstance, context: ServerContext, gate: Gate): void {
  const { db, findUser, requireUser } = context;

  app.put('/shares/:code/follows/:followId', async (request, reply) => {
    const followerId = (await findUser(request))?.id ?? null;
    const { code, followId } = parseInput(joinParamsSchema, request.params);
    const { linkId } = await gate.admitFollower({ code, followId, ip: request.ip });
    // Joining again after signing in hands the follow to the account.
    const { rows } = await sql`
      INSERT INTO follows (id, share_id, follower_id)
      SELECT ${followId}::uuid, ${linkId}::uuid, ${followerId}::uuid
      WHERE (SELECT count(*) FROM follows WHERE share_id = ${linkId} AND id <> ${followId})
        < ${MAX_FOLLOWS_PER_SHARE}
      ON CONFLICT (id) DO UPDATE
      SET follower_id = coalesce(follows.follower_id, excluded.follower_id)
      WHERE follows.share_id = excluded.share_id
      RETURNING id`.execute(db);
    if (rows.length > 0) return reply.status(204).send();
    throw new ApiError(
      409,
      'not_listed',
      'You cannot be listed as a follower, but can still watch.',
    );
  });

  app.get('/follows', async (request): Promise<{ follows: AccountFollow[] }> => {
    const user = await requireUser(request);
    const follows = await db
      .selectFrom('follows')
      .innerJoin('shares', 'shares.id', 'share_id')
      .where('follower_id', '=', user.id)
      .distinctOn('code')
      .select(['follows.id', 'code', 'revoked'])
      .execute();
    return { follows };
  });

  // An account leaves on all its devices at once.
  app.delete('/follows/:followId', async (request, reply) => {
    const followerId = (await findUser(request))?.id ?? null;
    const { followId } = parseInput(followParamsSchema, request.params);
    await sql`
      DELETE FROM follows
      WHERE share_id = (SELECT share_id FROM follows WHERE id = ${followId})
        AND (follower_id = ${followerId} OR (id = ${followId} AND follower_id IS NULL))`.execute(
      db,
    );
    return reply.status(204).send();
  });
}
