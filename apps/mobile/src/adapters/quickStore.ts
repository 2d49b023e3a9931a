import type { KeyValueStore } from '@pace/client/platform/device';
import type { SqlStorage } from '@pace/client/platform/sql';
import { openDeviceDatabase } from '@pace/client/storage/deviceDatabase';

interface Tables {
  entries: { key: string; value: string };
}

const MIGRATIONS = [['CREATE TABLE entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)']];

/** SQLite opens at once on a phone, so it can serve here too. */
export function createQuickStore(storage: SqlStorage): KeyValueStore {
  let opening: ReturnType<typeof openDeviceDatabase<Tables>> | null = null;

  function database(): NonNullable<typeof opening> {
    opening ??= openDeviceDatabase<Tables>(storage, 'device', MIGRATIONS).catch((error) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  return {
    async get(key) {
      const entry = (await database()).selectFrom('entries').select('value').where('key', '=', key);
      return (await entry.executeTakeFirst())?.value ?? null;
    },
    async set(key, value) {
      await (await database()).replaceInto('entries').values({ key, value }).execute();
    },
    async remove(key) {
      await (await database()).deleteFrom('entries').where('key', '=', key).execute();
    },
  };
}
