import type { SqlRow, SqlValue } from '@pace/client/platform/sql';
import loadSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { waitUntilFilesAreFree } from './freeFiles';

const POOL_FOLDER = 'databases';
/** The database, its write-ahead log, and the journal that switching to the log needs. */
const FILES_PER_DATABASE = 3;

/**
 * opfs-sahpool never rolls back a journal that a dead tab left behind, so only the write-ahead log
 * makes a commit atomic. The log needs exclusive locking where there is no shared memory.
 */
const DURABLE_SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;`;

/** The site's database files, which one tab at a time can have open. */
export interface OpenPool {
  execute(name: string, sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  erase(name: string): void;
  close(): void;
}

function useFiles(files: SAHPoolUtil): OpenPool {
  const databases = new Map<string, Database>();
  const pathOf = (name: string): string => `/${encodeURIComponent(name)}`;

  async function openDatabase(name: string): Promise<Database> {
    while (files.getCapacity() < files.getFileCount() + FILES_PER_DATABASE) {
      await files.addCapacity(1);
    }
    const database = new files.OpfsSAHPoolDb(pathOf(name));
    try {
      database.exec(DURABLE_SETTINGS);
    } catch (error) {
      database.close();
      throw error;
    }
    databases.set(name, database);
    return database;
  }

  return {
    async execute(name, sql, parameters) {
      const database = databases.get(name) ?? (await openDatabase(name));
      const bind = parameters.length > 0 ? parameters : undefined;
      return database.selectObjects(sql, bind) as SqlRow[];
    },

    erase(name) {
      databases.get(name)?.close();
      databases.delete(name);
      for (const suffix of ['-wal', '-journal', '']) files.unlink(pathOf(name) + suffix);
    },

    close() {
      for (const database of databases.values()) database.close();
      files.pauseVfs();
    },
  };
}

/** Loads SQLite. The function that it returns may only be called under the pool's Web Lock. */
export async function loadPoolOpener(): Promise<() => Promise<OpenPool>> {
  // SQLite would warn that its other OPFS driver, which we do not use, is unavailable.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => {} } });
  const sqlite = await loadSqlite();

  return async () => {
    await waitUntilFilesAreFree(POOL_FOLDER);
    // A second call returns the pool that the first one made.
    const files = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_FOLDER });
    return useFiles(await files.unpauseVfs());
  };
}
