import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../settings';
import { migrate } from './migrations';
import { withPreparedStatements } from './prepared';
import type { Tables } from './tables';

/** A transaction is one too. */
export type Database = Kysely<Tables>;

/** Well inside the ten seconds that a device waits, so that it hears why it was refused. */
export const CONNECT_TIMEOUT_MS = 5000;

function createPool(url: string, size: number): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // As a Date, a calendar day would shift with the server's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A new connection costs several check-ins' time, and has to prepare its statements again.
    idleTimeoutMillis: 5 * 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  });
  // Unheard, a dropped connection ends the process. The pool replaces it, and its query rejects.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}

async function checkConnection(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot reach the database (${message || code}). Check that PostgreSQL is running and that DATABASE_URL names it.`,
    );
  }
}

/** Connects and migrates. `db.destroy()` closes the pool too. */
export async function openDatabase(
  url: string,
  poolSize = 2,
): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = createPool(url, poolSize);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
  });
  try {
    await checkConnection(pool);
    await migrate(db);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db, pool };
}
