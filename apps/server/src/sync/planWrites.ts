import type { Plan, StationRecord } from '@pace/core/plan/types';
import { sql, type OperationNodeSource } from 'kysely';
import type { Database } from '../database/database';
import type { StoredPlan } from './loadPlan';

export type Write = OperationNodeSource;

function rowWrite(
  db: Database,
  isNew: boolean,
  { plan, ownerId, tag, deleted }: StoredPlan,
): Write {
  const { id, course, splits, check_ins, departures, ...fields } = plan;
  const row = { ...fields, tag, deleted };
  return isNew
    ? db.insertInto('plans').values({ ...row, id, course, course_id: course.id, owner_id: ownerId })
    : db.updateTable('plans').set(row).where('id', '=', id);
}

function splitsWrite(db: Database, plan: Plan): Write {
  const fields = Object.keys(plan.splits[0] ?? {});
  const updates = Object.fromEntries(fields.map((field) => [field, sql.ref(`excluded.${field}`)]));
  return db
    .insertInto('plan_splits')
    .values(plan.splits.map((split) => ({ ...split, plan_id: plan.id })))
    .onConflict((conflict) => conflict.columns(['plan_id', 'station_id']).doUpdateSet(updates));
}

function missingFrom<Kind extends StationRecord>(others: Kind[], records: Kind[]): Kind[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return records.filter(({ id }) => !otherIds.has(id));
}

function recordWrites(
  db: Database,
  table: 'check_ins' | 'departures',
  before: Plan | undefined,
  plan: Plan,
): Write[] {
  const earlier = before?.[table] ?? [];
  const added = missingFrom<Plan[typeof table][number]>(earlier, plan[table]);
  const removedIds = missingFrom<StationRecord>(plan[table], earlier).map(({ id }) => id);
  const writes: Write[] = [];
  if (added.length > 0) writes.push(db.insertInto(table).values(added));
  if (removedIds.length > 0) {
    writes.push(db.deleteFrom(table).where('plan_id', '=', plan.id).where('id', 'in', removedIds));
  }
  return writes;
}

/** The statements that take the tables from one state of a plan to the next. */
export function planWrites(db: Database, before: StoredPlan | null, after: StoredPlan): Write[] {
  return [
    rowWrite(db, before === null, after),
    ...(before?.plan.splits === after.plan.splits ? [] : [splitsWrite(db, after.plan)]),
    ...recordWrites(db, 'check_ins', before?.plan, after.plan),
    ...recordWrites(db, 'departures', before?.plan, after.plan),
  ];
}

/** Runs writes that touch different rows in one round trip. */
export async function writeTogether(db: Database, writes: Write[]): Promise<void> {
  if (writes.length === 0) return;
  const parts = writes.map((write, index) => sql`${sql.id(`write_${index}`)} AS (${write})`);
  await sql`WITH ${sql.join(parts)} SELECT`.execute(db);
}
