import { readDatabaseUrl } from '@pace/server/settings';
import { userInfo } from 'node:os';
import pg from 'pg';
import { expect, test } from 'vitest';

const userOf = (DATABASE_URL) => new pg.Client(readDatabaseUrl({ DATABASE_URL })).user;

test('an address names its user, or means the one that psql would take', () => {
  expect(userOf('postgres://pace:secret@localhost/pace')).toBe('pace');
  expect(userOf('postgres://localhost/pace?sslmode=disable')).toBe(
    process.env.PGUSER || process.env.USER || userInfo().username,
  );
});
