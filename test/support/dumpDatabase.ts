import type { Database } from '@pace/server/database/database';
import { sql } from 'kysely';

/** Every row of every table as text, by table name. It finds the tables itself, so misses none. */
export async function dumpDatabase(db: Database): Promise<Record<string, string[]>> {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`.execute(db);
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const query = sql<{ text: string }>`SELECT entry::text AS text FROM ${sql.table(name)} entry`;
    dump[name] = (await query.execute(db)).rows.map(({ text }) => text).sort();
  }
  return dump;
}

export async function tablesHolding(db: Database, ...traces: string[]): Promise<string[]> {
  return Object.entries(await dumpDatabase(db))
    .filter(([, rows]) => rows.some((row) => traces.some((trace) => row.includes(trace))))
    .map(([name]) => name.replace('public.', ''));
}
