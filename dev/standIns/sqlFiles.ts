import type { SqlDatabase, SqlRow, SqlStorage } from '@pace/client/platform/sql';
import { Mutex } from 'async-mutex';
import sqlite from 'node-sqlite3-wasm';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

export interface SqlFiles extends SqlStorage {
  /** As when the system kills the app: open transactions are lost, and old handles fail. */
  cutPower(): void;
}

interface OpenFile {
  file: sqlite.Database;
  lock: Mutex;
  openers: Set<SqlDatabase>;
}

/** Real SQLite files in a folder. Those who open one name share a connection, as browser tabs do. */
export function createSqlFiles(folder: string): SqlFiles {
  const openFiles = new Map<string, OpenFile>();
  const pathOf = (name: string) => join(folder, `${name}.sqlite`);

  function openFile(name: string): OpenFile {
    const known = openFiles.get(name);
    if (known?.file.isOpen) return known;
    const file = new sqlite.Database(pathOf(name));
    // The machine keeps running and nobody else has the file, so waiting would only slow tests down.
    file.exec('PRAGMA synchronous = OFF; PRAGMA locking_mode = EXCLUSIVE');
    const opened = { file, lock: new Mutex(), openers: new Set<SqlDatabase>() };
    openFiles.set(name, opened);
    return opened;
  }

  async function open(name: string): Promise<SqlDatabase> {
    const { file, lock, openers } = openFile(name);
    const database: SqlDatabase = {
      acquire: async () => ({
        release: await lock.acquire(),
        execute: async (sql, parameters) => file.all(sql, [...parameters]) as SqlRow[],
      }),
      close: () =>
        lock.runExclusive(() => {
          openers.delete(database);
          if (openers.size === 0 && file.isOpen) file.close();
        }),
    };
    openers.add(database);
    return database;
  }

  return {
    open,
    erase: (name) => rm(pathOf(name), { force: true }),
    cutPower() {
      for (const { file } of openFiles.values()) if (file.isOpen) file.close();
    },
  };
}
