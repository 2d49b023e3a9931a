import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlDatabase, SqlValue } from '../platform/sql';

class DeviceConnection implements DatabaseConnection {
  constructor(readonly sql: SqlConnection) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    try {
      return { rows: (await this.sql.execute(query.sql, query.parameters as SqlValue[])) as Row[] };
    } catch (cause) {
      const fault = `This device’s storage failed (${(cause as Error).message}).`;
      throw new Error(`${fault} Free some space or reopen the app, then try again.`, { cause });
    }
  }

  streamQuery(): never {
    throw new Error('The device database does not stream rows.');
  }
}

const runStatement = (sql: string) => async (connection: DatabaseConnection) => {
  await connection.executeQuery(CompiledQuery.raw(sql));
};

function createDriver(database: SqlDatabase): Driver {
  return {
    init: async () => {},
    acquireConnection: async () => new DeviceConnection(await database.acquire()),
    beginTransaction: runStatement('BEGIN IMMEDIATE'),
    commitTransaction: runStatement('COMMIT'),
    // On a full disk SQLite has rolled back already, and this failure would hide that cause.
    rollbackTransaction: (connection) => runStatement('ROLLBACK')(connection).catch(() => {}),
    releaseConnection: async (connection: DeviceConnection) => connection.sql.release(),
    destroy: () => database.close(),
  };
}

export function connectKysely<Tables>(database: SqlDatabase): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => createDriver(database),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
