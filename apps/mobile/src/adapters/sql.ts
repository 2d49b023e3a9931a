import type { SqlRow, SqlStorage } from '@pace/client/platform/sql';
import { Mutex } from 'async-mutex';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

const PRAGMAS = [
  'journal_mode = WAL',
  // The library's default loses the last commits when the battery dies.
  'synchronous = FULL',
  // On Apple's systems a plain fsync stops at the drive's cache.
  'fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
  'foreign_keys = ON',
];

interface DatabaseFile {
  name: string;
  /** The library queues single statements, so two transactions would interleave. */
  mutex: Mutex;
  connection: NitroSQLiteConnection | null;
}

function openAfresh(name: string): NitroSQLiteConnection {
  try {
    // A native connection outlives a reload of the JavaScript, and refuses a second opener.
    NitroSQLite.native.close(name);
  } catch {
    // It was not open.
  }
  return open({ name });
}

async function connect(name: string): Promise<NitroSQLiteConnection> {
  const connection = openAfresh(name);
  try {
    for (const pragma of PRAGMAS) await connection.executeAsync(`PRAGMA ${pragma}`);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

function disconnect(file: DatabaseFile): void {
  file.connection?.close();
  file.connection = null;
}

export function createPhoneSql(): SqlStorage {
  const files = new Map<string, DatabaseFile>();

  function fileOf(name: string): DatabaseFile {
    const file = files.get(name) ?? {
      name: `${name}.sqlite`,
      mutex: new Mutex(),
      connection: null,
    };
    files.set(name, file);
    return file;
  }

  return {
    async open(name) {
      const file = fileOf(name);
      return {
        acquire: async () => ({
          release: await file.mutex.acquire(),
          async execute(sql, parameters) {
            file.connection ??= await connect(file.name);
            const { rows } = await file.connection.executeAsync<SqlRow>(sql, [...parameters]);
            return rows._array;
          },
        }),
        close: () => file.mutex.runExclusive(() => disconnect(file)),
      };
    },

    erase(name) {
      const file = fileOf(name);
      return file.mutex.runExclusive(() => {
        disconnect(file);
        // Deleting a missing file is an error, and opening makes one.
        openAfresh(file.name).delete();
      });
    },
  };
}
