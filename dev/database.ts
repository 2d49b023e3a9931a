import { readDatabaseUrl } from '@pace/server/settings';
import { existsSync } from 'node:fs';
import pg from 'pg';

/** Where Debian's and Homebrew's PostgreSQL let the OS user in without a password. */
const SOCKET_DIRS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

function localDatabaseUrl(name: string): string {
  const socketDir = SOCKET_DIRS.find((dir) => existsSync(`${dir}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(socketDir ?? 'localhost')}/${name}`;
}

/** DATABASE_URL, or else the local PostgreSQL; as the OS user, unless another is named. */
export function chooseDatabaseUrl(localName: string): string {
  return readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || localDatabaseUrl(localName) });
}

/** Another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    const { database } = new pg.Client(url);
    if (!database || (error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
    const statement = `CREATE DATABASE ${pg.escapeIdentifier(database)}`;
    await runStatement(withDatabaseName(url, 'postgres'), statement);
  }
}
