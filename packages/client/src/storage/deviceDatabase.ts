import type { Kysely } from 'kysely';
import type { SqlConnection, SqlDatabase, SqlStorage } from '../platform/sql';

/** The statements that take a database up one version. Once released, a migration never changes. */
export type Migration = readonly string[];

async function readVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute('PRAGMA user_version', []);
  return Number(row?.user_version);
}

async function upgrade(connection: SqlConnection, migrations: readonly Migration[]): Promise<void> {
  const version = await readVersion(connection);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new Error('A newer version of the app saved this data. Update or reload the app.');
  }
  await connection.execute('BEGIN IMMEDIATE', []);
  try {
    for (const statement of migrations.slice(version).flat()) {
      await connection.execute(statement, []);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`, []);
    await connection.execute('COMMIT', []);
  } catch (error) {
    await connection.execute('ROLLBACK', []).catch(() => {});
    throw error;
  }
}

async function migrate(database: SqlDatabase, migrations: readonly Migration[]): Promise<void> {
  const connection = await database.acquire();
  try {
    await upgrade(connection, migrations);
  } finally {
    connection.release();
  }
}

/**
 * Opens a named database at its latest version; `destroy()` closes it. Kysely is loaded here and
 * imported elsewhere only as types, so a follower's dashboard never downloads it.
 */
export async function openDeviceDatabase<Tables>(
  storage: SqlStorage,
  name: string,
  migrations: readonly Migration[],
): Promise<Kysely<Tables>> {
  const [database, { connectKysely }] = await Promise.all([
    storage.open(name),
    import('./dialect'),
  ]);
  try {
    await migrate(database, migrations);
    const db = connectKysely<Tables>(database);
    // Kysely closes a driver only once it has used it.
    await db.connection().execute(async () => {});
    return db;
  } catch (error) {
    await database.close();
    throw error;
  }
}
