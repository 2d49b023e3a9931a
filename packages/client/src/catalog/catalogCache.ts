import type { Kysely } from 'kysely';
import type { SqlStorage } from '../platform/sql';
import { openDeviceDatabase } from '../storage/deviceDatabase';

interface CacheTables {
  documents: { path: string; body: string };
}

const MIGRATIONS = [['CREATE TABLE documents (path TEXT PRIMARY KEY, body TEXT NOT NULL)']];

/**
 * The catalog as last seen, by the path that serves it. It is public, so accounts share it. All
 * of it can be had again, so a storage fault reads as nothing stored and never stops a plan.
 */
interface CatalogCache {
  read<Body>(path: string): Promise<Body | null>;
  write(path: string, body: unknown): Promise<void>;
  close(): Promise<void>;
}

export function createCatalogCache(storage: SqlStorage): CatalogCache {
  let opening: Promise<Kysely<CacheTables>> | null = null;
  let isClosed = false;

  async function attempt<Result>(work: (db: Kysely<CacheTables>) => Promise<Result>) {
    if (isClosed) return null;
    opening ??= openDeviceDatabase<CacheTables>(storage, 'catalog', MIGRATIONS);
    const db = await opening.catch(() => (opening = null));
    return db && work(db).catch(() => null);
  }

  return {
    read: (path) =>
      attempt(async (db) => {
        const query = db.selectFrom('documents').select('body').where('path', '=', path);
        return JSON.parse((await query.executeTakeFirst())?.body ?? 'null');
      }),
    async write(path, body) {
      const row = { path, body: JSON.stringify(body) };
      await attempt((db) => db.replaceInto('documents').values(row).execute());
    },
    async close() {
      const closing = opening && attempt((db) => db.destroy());
      isClosed = true;
      await closing;
    },
  };
}
