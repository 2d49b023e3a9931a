import { randomInt } from 'node:crypto';
import { TOKEN_ALPHABET, TOKEN_LENGTHS } from '@pace/core/sharing/links';
import type { Follower, LinkKind, PlanLinks } from '@pace/core/sharing/types';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { object, string } from 'yup';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import { planParamsSchema } from '../sync/routes';
import { announceRevocation } from './revocations';
import { LINK_TABLES } from './tables';

const kindSchema = object({ kind: string<LinkKind>().required().oneOf(['follow', 'crew']) });

function randomToken(kind: LinkKind): string {
  const pick = () => TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length));
  return Array.from({ length: TOKEN_LENGTHS[kind] }, pick).join('');
}

function findStandingLink(db: Database, planId: string, kind: LinkKind) {
  return db
    .selectFrom(LINK_TABLES[kind])
    .select(['id', 'code'])
    .where('plan_id', '=', planId)
    .where('revoked', '=', false)
    .executeTakeFirst();
}

/** A second round is needed only if the random code was already taken. */
async function ensureLink(db: Database, planId: string, kind: LinkKind): Promise<void> {
  while (!(await findStandingLink(db, planId, kind))) {
    await db
      .insertInto(LINK_TABLES[kind])
      .values({ plan_id: planId, code: randomToken(kind) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** An account counts once, however many devices it joined from. */
async function loadFollowers(db: Database, shareId: string): Promise<Follower[]> {
  const { rows } = await sql<{ display_name: string | null; joined_at: Date }>`
    SELECT nullif(display_name, '') AS display_name, min(joined_at) AS joined_at
    FROM follows LEFT JOIN profiles ON profiles.id = follower_id
    WHERE share_id = ${shareId}
    GROUP BY coalesce(follower_id, follows.id), profiles.display_name
    ORDER BY joined_at`.execute(db);
  return rows.map((row) => ({ ...row, joined_at: row.joined_at.toISOString() }));
}

async function loadLinks(db: Database, planId: string): Promise<PlanLinks> {
  const share = await findStandingLink(db, planId, 'follow');
  const crewLink = await findStandingLink(db, planId, 'crew');
  return {
    code: share?.code ?? null,
    crew_secret: crewLink?.code ?? null,
    followers: share ? await loadFollowers(db, share.id) : [],
  };
}

export function ownerRoutes(app: FastifyInstance, { db, requireUser }: ServerContext): void {
  async function requireOwnPlanId(request: FastifyRequest): Promise<string> {
    const user = await requireUser(request);
    const plan = await db
      .selectFrom('plans')
      .select('id')
      .where('id', '=', parseInput(planParamsSchema, request.params).planId)
      .where('owner_id', '=', user.id)
      .where('deleted', '=', false)
      .executeTakeFirst();
    if (plan) return plan.id;
    throw new ApiError(
      404,
      'no_such_plan',
      'The server does not have this plan. Let it sync first.',
    );
  }

  app.get('/plans/:planId/links', async (request) =>
    loadLinks(db, await requireOwnPlanId(request)),
  );

  app.put('/plans/:planId/links/:kind', async (request) => {
    const planId = await requireOwnPlanId(request);
    await ensureLink(db, planId, parseInput(kindSchema, request.params).kind);
    return loadLinks(db, planId);
  });

  app.delete('/plans/:planId/links/:kind', async (request) => {
    const planId = await requireOwnPlanId(request);
    const table = LINK_TABLES[parseInput(kindSchema, request.params).kind];
    await db.updateTable(table).set({ revoked: true }).where('plan_id', '=', planId).execute();
    await announceRevocation(db, planId);
    return loadLinks(db, planId);
  });
}
