import type { Plan } from '@pace/core/plan/types';
import { diffRecords } from '@pace/core/sharing/planPatch';
import type { TimeRecord } from '@pace/core/sync/records';
import { sql, type Insertable, type OperationNodeSource } from 'kysely';
import type { Database } from '../database/database';
import { PREPARED } from '../database/prepared';
import type { StoredPlan } from './loadPlan';
import type { SyncTables } from './tables';

export type Write = OperationNodeSource;

function columnsOf(row: object) {
  return sql.join(
    Object.keys(row)
      .sort()
      .map((column) => sql.id(column)),
  );
}

/** The rows travel as one JSON value, so that the statement is the same for any number of them. */
export function insertRows<Table extends keyof SyncTables>(
  table: Table,
  rows: Insertable<SyncTables[Table]>[],
): Write[] {
  if (!rows[0]) return [];
  const columns = columnsOf(rows[0]);
  return [
    sql`INSERT INTO ${sql.id(table)} (${columns}) SELECT ${columns}
      FROM json_populate_recordset(NULL::${sql.id(table)}, ${JSON.stringify(rows)})`,
  ];
}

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

function splitWrites(before: Plan | undefined, plan: Plan): Write[] {
  if (before?.splits === plan.splits) return [];
  const rows = plan.splits.map((split) => ({ ...split, plan_id: plan.id }));
  const updates = Object.keys(plan.splits[0] ?? {})
    .sort()
    .map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);
  return insertRows('plan_splits', rows).map(
    (insert) => sql`${insert} ON CONFLICT (plan_id, station_id) DO UPDATE SET ${sql.join(updates)}`,
  );
}

function recordWrites(
  table: 'check_ins' | 'departures',
  before: Plan | undefined,
  plan: Plan,
): Write[] {
  const { added, removed_ids } = diffRecords<TimeRecord>(before?.[table] ?? [], plan[table]);
  const removal = sql`
    DELETE FROM ${sql.id(table)} WHERE plan_id = ${plan.id} AND id = ANY (${removed_ids})`;
  return [...insertRows(table, added), ...(removed_ids.length > 0 ? [removal] : [])];
}

/** The statements that take the tables from one state of a plan to the next. */
export function planWrites(db: Database, before: StoredPlan | null, after: StoredPlan): Write[] {
  return [
    rowWrite(db, before === null, after),
    ...splitWrites(before?.plan, after.plan),
    ...recordWrites('check_ins', before?.plan, after.plan),
    ...recordWrites('departures', before?.plan, after.plan),
  ];
}

/** Runs writes that touch different rows, and then `announcement`, in one round trip. */
export async function writeTogether(
  db: Database,
  writes: Write[],
  announcement: OperationNodeSource = sql`NULL`,
): Promise<void> {
  if (writes.length === 0) return;
  const parts = writes.map((write, index) => sql`${sql.id(`write_${index}`)} AS (${write})`);
  await sql`WITH ${sql.join(parts)} SELECT ${announcement} ${PREPARED}`.execute(db);
}
