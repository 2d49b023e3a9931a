import type { CheckIn, Departure, Plan, PlanSplit } from '@pace/core/plan/types';
import type { KeptPlan } from '@pace/core/sync/judgeCommands';
import type { TaggedPlan } from '@pace/core/sync/protocol';
import { inTimeOrder } from '@pace/core/sync/records';
import type { Instant } from '@pace/core/time/types';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../database/database';

export interface StoredPlan extends KeptPlan, TaggedPlan {
  ownerId: string;
}

function rowsOf<Row>(table: 'plan_splits' | 'check_ins' | 'departures') {
  return sql<Row[]>`(
    SELECT coalesce(json_agg(child), '[]') FROM ${sql.table(table)} child WHERE plan_id = plans.id
  )`;
}

/** One statement, so that a plan and its tag come from one snapshot. */
function selectPlans(db: Database) {
  return db
    .selectFrom('plans')
    .selectAll()
    .select([
      rowsOf<PlanSplit & { plan_id: string }>('plan_splits').as('splits'),
      rowsOf<CheckIn>('check_ins').as('check_ins'),
      rowsOf<Departure>('departures').as('departures'),
    ]);
}

const instant = (timestamp: Date | string): Instant => new Date(timestamp).toISOString();

function toStoredPlan(row: InferResult<ReturnType<typeof selectPlans>>[number]): StoredPlan {
  const { owner_id, course_id, tag, deleted, ...fields } = row;
  const plan: Plan = {
    ...fields,
    start_time_local: row.start_time_local.slice(0, 'HH:mm'.length),
    gun_at: row.gun_at && instant(row.gun_at),
    started_at: row.started_at && instant(row.started_at),
    finished_at: row.finished_at && instant(row.finished_at),
    updated_at: instant(row.updated_at),
    splits: row.splits
      .map(({ plan_id, ...split }) => split)
      .sort((a, b) => a.planned_elapsed_min - b.planned_elapsed_min),
    check_ins: inTimeOrder(row.check_ins).map((checkIn) => ({
      ...checkIn,
      arrived_at: instant(checkIn.arrived_at),
      recorded_at: instant(checkIn.recorded_at),
    })),
    departures: inTimeOrder(row.departures).map((departure) => ({
      ...departure,
      left_at: instant(departure.left_at),
      recorded_at: instant(departure.recorded_at),
    })),
  };
  return { plan, deleted, ownerId: owner_id, tag: String(tag) };
}

/** Leaves deleted plans out, and other people's if an owner is named. */
export async function loadPlans(
  db: Database,
  planIds: string[],
  ownerId?: string,
): Promise<TaggedPlan[]> {
  if (planIds.length === 0) return [];
  const query = selectPlans(db).where('id', 'in', planIds).where('deleted', '=', false);
  const rows = await (ownerId ? query.where('owner_id', '=', ownerId) : query).execute();
  return rows.map(toStoredPlan).map(({ tag, plan }) => ({ tag, plan }));
}

export async function loadPlan(db: Database, planId: string): Promise<TaggedPlan | null> {
  const [found] = await loadPlans(db, [planId]);
  return found ?? null;
}

/** Finds a deleted plan too, and keeps the purge off it until the transaction ends. */
export async function lockPlan(trx: Database, planId: string): Promise<StoredPlan | null> {
  const row = await selectPlans(trx).where('id', '=', planId).forNoKeyUpdate().executeTakeFirst();
  return row ? toStoredPlan(row) : null;
}
