import assert from 'node:assert/strict';
import type { World } from './driver';
import { eventually } from './eventually';

interface StoredCheckIn {
  station_id: string;
  arrived_ms: number;
  source: string;
  created_offline: boolean;
}

/** Waits until the server holds exactly this many rows. */
function storedRows<Row>(world: World, sql: string, email: string, count: number) {
  return eventually(async () => {
    const rows = await world.queryServer<Row>(sql, [email]);
    assert.equal(rows.length, count, `The server holds ${rows.length} rows, not ${count}`);
    return rows;
  });
}

export function storedCheckIns(world: World, email: string, count: number) {
  const sql = `
    SELECT check_ins.*, (extract(epoch FROM arrived_at) * 1000)::float8 AS arrived_ms
    FROM check_ins JOIN plans ON plans.id = plan_id JOIN profiles ON profiles.id = owner_id
    WHERE email = $1 ORDER BY arrived_at`;
  return storedRows<StoredCheckIn>(world, sql, email, count);
}

export async function storedPlan(world: World, email: string) {
  const sql = `SELECT plans.* FROM plans JOIN profiles ON profiles.id = owner_id WHERE email = $1`;
  const [plan] = await storedRows<{ status: string; version: number }>(world, sql, email, 1);
  return plan!;
}

export function storedRequests(world: World, email: string, count: number) {
  const sql = `
    SELECT race_name, year, distance_label, source_note, splits_confirmed, status
    FROM race_requests JOIN profiles ON profiles.id = user_id WHERE email = $1`;
  return storedRows<object>(world, sql, email, count);
}
