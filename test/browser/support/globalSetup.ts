import { seedCatalog } from '@pace/server/catalog/seed';
import { openDatabase } from '@pace/server/database/database';
import { bundledCatalog } from '../../../catalog/index';
import { createScratchDatabase } from '../../support/database';
import { buildSite } from './site';

async function loadCatalog(databaseUrl: string) {
  const { db } = await openDatabase(databaseUrl);
  await seedCatalog(db, bundledCatalog).finally(() => db.destroy());
}

/**
 * Makes once what every worker needs: the site, unless SITE_DIR names a build to test, and a
 * database with the whole catalog, to be copied.
 */
export default async function globalSetup() {
  const database = await createScratchDatabase();
  const cleanUps = [database.drop];
  const cleanUp = () => Promise.all(cleanUps.map((run) => run()));
  try {
    if (!process.env.SITE_DIR) {
      const site = await buildSite('test');
      cleanUps.push(site.remove);
      process.env.SITE_DIR = site.folder;
    }
    await loadCatalog(database.url);
    process.env.CATALOG_DATABASE = database.name;
  } catch (error) {
    await cleanUp();
    throw error;
  }
  return cleanUp;
}
