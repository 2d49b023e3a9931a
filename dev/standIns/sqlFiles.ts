import type { SqlDatabase, SqlRow, SqlStorage } from '@pace/client/platform/sql';
import { Mutex } from 'async-mutex';
import sqlite from 'node-sqlite3-wasm';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

export interface SqlFiles extends SqlStorage {
  /** As when the system kills the app: open transactions are lost, and old handles fail. */
  cutPower(): void;
}

/** Real SQLite files in a folder. Those who open one name share one lock, as browser tabs do. */
export function createSqlFiles(folder: string): SqlFiles {
  const locks = new Map<string, Mutex>();
  const openFiles = new Set<sqlite.Database>();
  const pathOf = (name: string) => join(folder, `${name}.sqlite`);

  function close(file: sqlite.Database): void {
    if (openFiles.delete(file)) file.close();
  }

  async function open(name: string): Promise<SqlDatabase> {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    const file = new sqlite.Database(pathOf(name));
    openFiles.add(file);
    // The machine itself keeps running, so waiting for the disk would only slow tests down.
    await lock.runExclusive(() => file.exec('PRAGMA synchronous = OFF'));
    return {
      acquire: async () => ({
        release: await lock.acquire(),
        execute: async (sql, parameters) => file.all(sql, [...parameters]) as SqlRow[],
      }),
      close: () => lock.runExclusive(() => close(file)),
    };
  }

  return {
    open,
    erase: (name) => rm(pathOf(name), { force: true }),
    cutPower() {
      openFiles.forEach(close);
      locks.clear();
    },
  };
}
