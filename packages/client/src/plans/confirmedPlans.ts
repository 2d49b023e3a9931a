import type { Plan } from '@pace/core/plan/types';
import type { Digest, PlanTag, PlanVersion, TaggedPlan } from '@pace/core/sync/protocol';
import type { PlanDatabase } from './tables';

export async function readConfirmed(db: PlanDatabase, planIds: string[]): Promise<Plan[]> {
  const rows = await db
    .selectFrom('confirmed_plans')
    .select('plan')
    .where('id', 'in', planIds)
    .execute();
  return rows.map(({ plan }) => JSON.parse(plan) as Plan);
}

/** Of every plan, unless some are named. */
export async function readTags(
  db: PlanDatabase,
  planIds?: string[],
): Promise<Map<string, PlanTag>> {
  const query = db.selectFrom('confirmed_plans').select(['id', 'tag']);
  const rows = await (planIds ? query.where('id', 'in', planIds) : query).execute();
  return new Map(rows.map(({ id, tag }) => [id, tag]));
}

export async function readVersions(db: PlanDatabase, planIds: string[]): Promise<PlanVersion[]> {
  const tags = await readTags(db, planIds);
  return planIds.map((id) => ({ id, tag: tags.get(id) ?? null }));
}

export function readLiveVersions(db: PlanDatabase): Promise<PlanVersion[]> {
  return db
    .selectFrom('confirmed_plans')
    .select(['id', 'tag'])
    .where('status', '=', 'live')
    .execute();
}

export async function readDigest(db: PlanDatabase): Promise<Digest> {
  const row = await db
    .selectFrom('confirmed_plans')
    .select(({ cast, fn }) =>
      cast<Digest | null>(fn.sum(cast('tag', 'integer')), 'text').as('digest'),
    )
    .executeTakeFirst();
  return row?.digest ?? '0';
}

export async function storeConfirmed(
  trx: PlanDatabase,
  planId: string,
  current: TaggedPlan | null,
): Promise<void> {
  if (!current) {
    await trx.deleteFrom('confirmed_plans').where('id', '=', planId).execute();
    return;
  }
  const { tag, plan } = current;
  const row = { id: planId, tag, status: plan.status, plan: JSON.stringify(plan) };
  await trx.replaceInto('confirmed_plans').values(row).execute();
}

/**
 * Stores the reply to a request made when the plan was at `asked`, unless another tab has stored
 * something else since. Tags have no order, so then only asking again can tell which is newer.
 */
export async function storeUnlessOvertaken(
  trx: PlanDatabase,
  asked: PlanVersion,
  current: TaggedPlan | null,
): Promise<boolean> {
  const [stored] = await readVersions(trx, [asked.id]);
  if (stored?.tag === (current?.tag ?? null)) return true;
  if (stored?.tag !== asked.tag) return false;
  await storeConfirmed(trx, asked.id, current);
  return true;
}
