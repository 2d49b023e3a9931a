import type { Kysely } from 'kysely';
import { planMigration, type PlanTables } from '../plans/tables';
import type { SqlStorage } from '../platform/sql';
import { requestMigration, type RequestTables } from '../requests/tables';
import { shareMigration, type ShareTables } from '../sharing/tables';
import { openDeviceDatabase, type Migration } from './deviceDatabase';

export type AccountTables = PlanTables & ShareTables & RequestTables;

export type AccountDatabase = Kysely<AccountTables>;

/** A database's version is how many of these it has had, so new ones go last. */
const migrations: Migration[] = [planMigration, shareMigration, requestMigration];

export function accountDatabaseName(userId: string): string {
  return `account-${userId}`;
}

export function openAccountDatabase(storage: SqlStorage, userId: string): Promise<AccountDatabase> {
  return openDeviceDatabase(storage, accountDatabaseName(userId), migrations);
}
