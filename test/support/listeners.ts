import assert from 'node:assert/strict';
import type { Database } from '@pace/server/database/database';
import { LISTENER_NAME } from '@pace/server/database/notifications';
import { sql } from 'kysely';
import { eventually } from '../acceptance/eventually';

const LISTENERS = sql`pg_stat_activity
  WHERE datname = current_database() AND application_name = ${LISTENER_NAME}`;

/** Waits until both server processes are listening, then has PostgreSQL end those connections. */
export async function dropBothListeners(db: Database) {
  await eventually(async () =>
    assert.equal((await sql`SELECT FROM ${LISTENERS}`.execute(db)).rows.length, 2),
  );
  await sql`SELECT pg_terminate_backend(pid, 5000) FROM ${LISTENERS}`.execute(db);
}
