import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/**
 * Ends a statement that each connection should plan once and keep. Its text must not grow with its
 * values, as `IN (…)` does, nor select `*`, whose columns a migration can change.
 */
export const PREPARED = sql.raw(MARK);

/** pg prepares a statement that has a name, and Kysely has no way to give it one. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!text.endsWith(MARK)) return undefined;
    if (!nameByText.has(text)) nameByText.set(text, `pace_${nameByText.size}`);
    return nameByText.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: nameOf(text), text, values });
      return { query: query as PostgresPoolClient['query'], release: client.release };
    },
  };
}
