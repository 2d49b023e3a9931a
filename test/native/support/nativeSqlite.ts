import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';

/** Stands in for the C++ half of nitro-sqlite, on real SQLite, and refuses what that refuses. */
export function createNativeSqlite() {
  const folder = mkdtempSync(join(tmpdir(), 'pace-phone-'));
  const connections = new Map<string, sqlite.Database>();

  function connectionTo(name: string) {
    const connection = connections.get(name);
    if (!connection) throw new Error(`${name} is not open`);
    return connection;
  }

  function close(name: string) {
    connectionTo(name).close();
    connections.delete(name);
  }

  return {
    folder,
    close,
    open(name: string) {
      if (connections.has(name)) throw new Error(`${name} is already open`);
      connections.set(name, new sqlite.Database(join(folder, name)));
      // This build of SQLite has a write-ahead log only in this mode.
      connectionTo(name).exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = NORMAL');
    },
    drop(name: string) {
      if (!existsSync(join(folder, name))) throw new Error('Database file not found');
      if (connections.has(name)) close(name);
      rmSync(join(folder, name));
    },
    executeAsync: async (name: string, sql: string, parameters?: sqlite.BindValues) => ({
      results: connectionTo(name).all(sql, parameters),
    }),
  };
}
