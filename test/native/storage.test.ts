import { afterAll, expect, jest, test } from '@jest/globals';
import { openDeviceDatabase } from '@pace/client/storage/deviceDatabase';
import { readdirSync, rmSync } from 'node:fs';
import { createQuickStore } from '../../apps/mobile/src/adapters/quickStore';
import { createNativeSqlite } from './support/nativeSqlite';

const mockNative = createNativeSqlite();
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));
afterAll(() => rmSync(mockNative.folder, { recursive: true }));

/** The JavaScript starts afresh, and the native half stays as it was. */
async function startApp() {
  jest.resetModules();
  const sql = (await import('../../apps/mobile/src/adapters/sql')).createPhoneSql();
  const openTaps = (name: string) =>
    openDeviceDatabase<{ taps: { at_ms: number; note: string | null } }>(sql, name, [
      ['CREATE TABLE taps (at_ms INTEGER, note TEXT)'],
    ]);
  return { sql, openTaps };
}

test('commits wait for the disk', async () => {
  const { sql } = await startApp();
  const connection = await (await sql.open('durable')).acquire();
  expect(await connection.execute('PRAGMA synchronous', [])).toEqual([{ synchronous: 2 }]);
  expect(await connection.execute('PRAGMA fullfsync', [])).toEqual([{ fullfsync: 1 }]);
});

test('a transaction that fails takes no other write with it', async () => {
  const db = await (await startApp()).openTaps('race');
  const tap = { at_ms: 1_782_561_600_123, note: null };
  let saving: Promise<unknown> | undefined;

  const failing = db.transaction().execute(async (trx) => {
    saving = db.insertInto('taps').values(tap).returningAll().execute();
    for (const at_ms of [1, 2]) await trx.insertInto('taps').values({ at_ms }).execute();
    throw new Error('Refused');
  });

  await expect(failing).rejects.toThrow('Refused');
  expect(await saving).toEqual([tap]);
  expect(await db.selectFrom('taps').selectAll().execute()).toEqual([tap]);
});

test('the quick store outlasts a reload that closed nothing', async () => {
  const before = createQuickStore((await startApp()).sql);
  await Promise.all([
    before.set('name', 'Zoe'),
    before.set('name', 'Zoë'),
    before.set('gone', '1'),
  ]);
  await before.remove('gone');

  const after = createQuickStore((await startApp()).sql);
  expect([await after.get('name'), await after.get('gone')]).toEqual(['Zoë', null]);
});

test('erasing leaves no file, and is safe to repeat', async () => {
  const { sql, openTaps } = await startApp();
  const files = () => readdirSync(mockNative.folder).filter((name) => name.startsWith('account'));
  await (await openTaps('account')).destroy();
  expect(files()).toEqual(['account.sqlite']);

  await sql.erase('account');
  await sql.erase('account');
  expect(files()).toEqual([]);
});
