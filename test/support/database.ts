import { randomBytes } from 'node:crypto';
import { chooseDatabaseUrl, runStatement, withDatabaseName } from '../../dev/database';

interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/**
 * A database beside the one that DATABASE_URL names, or on the local PostgreSQL. It is empty,
 * unless it is to be a copy of another scratch database.
 */
export async function createScratchDatabase(originalName = 'template0'): Promise<ScratchDatabase> {
  const adminUrl = chooseDatabaseUrl('postgres');
  const name = `pace_test_${randomBytes(6).toString('hex')}`;
  await runStatement(adminUrl, `CREATE DATABASE ${name} TEMPLATE ${originalName}`);
  return {
    name,
    url: withDatabaseName(adminUrl, name),
    drop: () => runStatement(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
