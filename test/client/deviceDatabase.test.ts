import { readFile } from 'node:fs/promises';
import { accountDatabaseName } from '@pace/client/storage/accountDatabase';
import { openDeviceDatabase } from '@pace/client/storage/deviceDatabase';
import { loadPlan } from '@pace/server/sync/loadPlan';
import { expect, test } from 'vitest';
import { arrive, raceTime, start } from '../support/commands';
import { openRunnerApp } from '../support/runnerApp';
import { useSyncFixture } from '../support/syncFixture';

const fixture = useSyncFixture();

async function runStatements({ sql }, statements: string[]) {
  const database = await sql.open(accountDatabaseName(fixture.user.id));
  const connection = await database.acquire();
  for (const statement of statements) await connection.execute(statement, []);
  connection.release();
  await database.close();
}

test('a database in the first format opens whole, and its outbox reaches the server', async () => {
  const phone = await fixture.openDevice();
  phone.network.setConnected(false);
  await phone.client.close();
  await phone.sql.erase(accountDatabaseName(fixture.user.id));
  const dump = await readFile(new URL('firstFormat.sql', import.meta.url), 'utf8');
  await runStatements(phone, dump.trim().split('\n').slice(1));

  const app = await openRunnerApp(phone.openPlatform());
  const [{ planId }] = app.status().queues;
  const check_ins = [{ arrived_at: raceTime(170) }, { arrived_at: raceTime(470) }];
  const race = { name: 'Race day', status: 'live', check_ins };
  await expect
    .poll(() => app.listedIds().map(app.shownPlan))
    .toMatchObject([race, { name: 'Synced earlier' }]);

  phone.network.setConnected(true);
  await app.sent();
  expect((await loadPlan(fixture.server.db, planId))?.plan).toMatchObject(race);
  expect(app.refused()).toMatchObject([{ commands: [{ content: { name: 'Undecided' } }] }]);
  await app.client.close();
});

test('a migration happens whole or not at all, and a newer database is left alone', async () => {
  const { sql } = await fixture.openDevice();
  const first = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];
  const open = (...migrations) =>
    openDeviceDatabase<{ notes: { text: string } }>(sql, 'notes', migrations);
  await (await open(first)).destroy();
  await expect(open(first, ['DELETE FROM notes', 'NOT SQL'])).rejects.toThrow('syntax error');
  await expect(open()).rejects.toThrow('newer version');
  expect(await (await open(first)).selectFrom('notes').selectAll().execute()).toEqual([
    { text: 'kept' },
  ]);
});

test('a check-in that a full device cannot store is not ticked, and says what to do', async () => {
  const phone = await fixture.openDevice();
  phone.network.setConnected(false);
  const planId = await phone.addPlan();
  await phone.plans.change(planId, start());
  await runStatements(phone, ['VACUUM', 'PRAGMA max_page_count = 1']);
  await expect(phone.plans.change(planId, arrive(1, 170))).rejects.toThrow(/full.*Free some space/);
  expect(phone.shownPlan(planId)?.check_ins).toEqual([]);

  await runStatements(phone, ['PRAGMA max_page_count = 1000']);
  await phone.plans.change(planId, arrive(1, 170));
  expect(phone.shownPlan(planId)?.check_ins).toHaveLength(1);
});
