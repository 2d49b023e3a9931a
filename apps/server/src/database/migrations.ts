import { Migrator, type Migration } from 'kysely';
import { accountsMigration } from '../account/migration';
import { catalogMigration } from '../catalog/migration';
import { requestsMigration } from '../requests/migration';
import { sharesMigration } from '../shares/migration';
import { plansMigration } from '../sync/migration';
import type { Database } from './database';

/** They run in the order of their names. Once released, a migration never changes. */
const migrations: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-catalog': catalogMigration,
  '002-race-requests': requestsMigration,
  '003-plans': plansMigration,
  '004-shares': sharesMigration,
};

/** Kysely holds an advisory lock meanwhile, so two processes may start at once. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
