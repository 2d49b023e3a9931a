import type { Plan, PlanSplit } from '@pace/core/plan/types';
import type { KeptPlan } from '@pace/core/sync/judgeCommands';
import type { TaggedPlan } from '@pace/core/sync/protocol';
import { inTimeOrder } from '@pace/core/sync/records';
import type { Instant } from '@pace/core/time/types';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export interface StoredPlan extends KeptPlan, TaggedPlan {
  ownerId: string;
}

export interface PlanRows extends Pick<Plan, 'check_ins' | 'departures'> {
  row: Omit<Plan, 'splits' | 'check_ins' | 'departures'> & {
    owner_id: string;
    course_id: string;
    tag: number;
    deleted: boolean;
  };
  splits: (PlanSplit & { plan_id: string })[];
}

/** All of the plan that a statement calls `plans`, so that it and its tag come from one snapshot. */
export const PLAN_ROWS = sql<PlanRows>`json_build_object(
  'row', plans,
  'splits', ARRAY(SELECT plan_splits FROM plan_splits WHERE plan_id = plans.id),
  'check_ins', ARRAY(SELECT check_ins FROM check_ins WHERE plan_id = plans.id),
  'departures', ARRAY(SELECT departures FROM departures WHERE plan_id = plans.id)
)`;

const instant = (timestamp: string): Instant => new Date(timestamp).toISOString();

export function toStoredPlan({ row, splits, check_ins, departures }: PlanRows): StoredPlan {
  const { owner_id, course_id, tag, deleted, ...fields } = row;
  const plan: Plan = {
    ...fields,
    start_time_local: row.start_time_local.slice(0, 'HH:mm'.length),
    gun_at: row.gun_at && instant(row.gun_at),
    started_at: row.started_at && instant(row.started_at),
    finished_at: row.finished_at && instant(row.finished_at),
    updated_at: instant(row.updated_at),
    splits: splits
      .map(({ plan_id, ...split }) => split)
      .sort((a, b) => a.planned_elapsed_min - b.planned_elapsed_min),
    check_ins: inTimeOrder(check_ins).map((checkIn) => ({
      ...checkIn,
      arrived_at: instant(checkIn.arrived_at),
      recorded_at: instant(checkIn.recorded_at),
    })),
    departures: inTimeOrder(departures).map((departure) => ({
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
  const query = db
    .selectFrom('plans')
    .select(PLAN_ROWS.as('rows'))
    .where('id', 'in', planIds)
    .where('deleted', '=', false);
  const found = await (ownerId ? query.where('owner_id', '=', ownerId) : query).execute();
  return found.map(({ rows }) => toStoredPlan(rows)).map(({ tag, plan }) => ({ tag, plan }));
}

export async function loadPlan(db: Database, planId: string): Promise<TaggedPlan | null> {
  const [found] = await loadPlans(db, [planId]);
  return found ?? null;
}
