import { randomBytes } from 'node:crypto';
import { chooseDatabaseUrl, runStatement, withDatabaseName } from '../../dev/database';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the one that DATABASE_URL names, or on the local PostgreSQL. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const adminUrl = chooseDatabaseUrl('postgres');
  const name = `pace_test_${randomBytes(6).toString('hex')}`;
  await runStatement(adminUrl, `CREATE DATABASE ${name}`);
  return {
    url: withDatabaseName(adminUrl, name),
    drop: () => runStatement(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
