import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SqlStorage } from '@pace/client/platform/sql';
import type { BrowserContext, Page } from '@playwright/test';
import { build, preview, type PreviewServer } from 'vite';
import { expect, test } from './support/fixtures';

declare const storage: SqlStorage;

let site: PreviewServer;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const config = {
    root: 'test/browser/support/storagePage',
    logLevel: 'error',
    worker: { format: 'es' },
    build: { outDir: await mkdtemp(join(tmpdir(), 'pace-storage-')) },
    preview: { host: '127.0.0.1', port: 0 },
  } as const;
  await build(config);
  site = await preview(config);
});

test.afterAll(async () => {
  await site.close();
  await rm(site.config.build.outDir, { recursive: true });
});

async function openTab(context: BrowserContext) {
  const page = await context.newPage();
  await page.goto(site.resolvedUrls!.local[0]!);
  return page;
}

async function acquire(page: Page, name = 'race') {
  const connection = await page.evaluateHandle(
    async (name) => (await storage.open(name)).acquire(),
    name,
  );
  return {
    execute: (sql: string) => connection.evaluate((it, sql) => it.execute(sql, []), sql),
    release: () => connection.evaluate((it) => it.release()),
  };
}

async function run(page: Page, sql: string, name?: string) {
  const connection = await acquire(page, name);
  return connection.execute(sql).finally(connection.release);
}

const notes = async (page: Page) => (await run(page, 'SELECT * FROM log')).map(({ note }) => note);

async function openTwoTabs(context: BrowserContext) {
  const tabs = [await openTab(context), await openTab(context)] as const;
  await run(tabs[0], `CREATE TABLE log AS SELECT 'kept' AS note`);
  return tabs;
}

async function beginWriting(page: Page) {
  const connection = await acquire(page);
  await connection.execute('BEGIN IMMEDIATE');
  await connection.execute(`UPDATE log SET note = 'changed'`);
  return connection;
}

async function freeze(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Debugger.enable');
  await session.send('Debugger.pause');
  await session.send('Page.setWebLifecycleState', { state: 'frozen' });
  return () =>
    session.send('Page.setWebLifecycleState', { state: 'active' }).then(() => session.detach());
}

test('transactions from three tabs take turns, and none is lost', async ({ context }) => {
  const tabs = [await openTab(context), await openTab(context), await openTab(context)];
  await run(tabs[0]!, 'CREATE TABLE log AS SELECT 0 AS note');

  const countToTen = async () => {
    const database = await storage.open('race');
    for (let step = 0; step < 10; step++) {
      const connection = await database.acquire();
      await connection.execute('BEGIN IMMEDIATE', []);
      const [row] = await connection.execute('SELECT note FROM log', []);
      await connection.execute('UPDATE log SET note = ?', [Number(row!.note) + 1]);
      await connection.execute('COMMIT', []);
      connection.release();
    }
  };
  await Promise.all(tabs.map((tab) => tab.evaluate(countToTen)));

  expect(await notes(tabs[1]!)).toEqual([30]);
});

test('a tab closed with half a transaction on disk leaves none of it', async ({ context }) => {
  const [leader, other] = await openTwoTabs(context);
  const unfinished = await beginWriting(leader);
  // More than the cache holds, so that SQLite writes to its files before any commit.
  await unfinished.execute('PRAGMA cache_size = 5');
  await unfinished.execute('CREATE TABLE filler AS SELECT zeroblob(500000)');

  const waitingWrite = run(other, `INSERT INTO log VALUES ('waited')`);
  await leader.close();
  await waitingWrite;

  expect(await notes(other)).toEqual(['kept', 'waited']);
  expect(await run(other, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('a tab closed while it waits its turn disturbs nobody', async ({ context }) => {
  const [leader, other] = await openTwoTabs(context);
  const writing = await beginWriting(leader);
  const abandoned = run(other, `INSERT INTO log VALUES ('never')`).catch(() => 'abandoned');
  const countWaiting = () =>
    leader.evaluate(async () => (await navigator.locks.query()).pending?.length);
  await expect.poll(countWaiting).toBe(1);
  await other.close();

  await writing.execute('COMMIT');
  await writing.release();
  expect(await abandoned).toBe('abandoned');
  expect(await notes(leader)).toEqual(['changed']);
});

test('a hidden tab gives up the lead unasked, since it may be frozen', async ({ context }) => {
  const [leader, other] = await openTwoTabs(context);
  const countHeld = () => other.evaluate(async () => (await navigator.locks.query()).held?.length);
  expect(await countHeld()).toBe(1);

  // Headless Chromium never hides a tab.
  await leader.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(countHeld).toBe(0);
  await run(leader, `INSERT INTO log VALUES ('in the background')`);
  await expect.poll(countHeld).toBe(0);

  await freeze(leader);
  expect(await notes(other)).toEqual(['kept', 'in the background']);
});

test('a tab frozen mid-transaction is named as the cause, and both writes land', async ({
  context,
}) => {
  const [leader, other] = await openTwoTabs(context);
  const writing = await beginWriting(leader);
  const thaw = await freeze(leader);
  const waitingWrite = run(other, `INSERT INTO log VALUES ('waited')`);
  await expect(other.locator('#notice')).toContainText('Another tab of this site is asleep');

  await thaw();
  await writing.execute('COMMIT');
  await writing.release();
  await waitingWrite;
  expect(await notes(leader)).toEqual(['changed', 'waited']);
  await expect(other.locator('#notice')).toBeEmpty();
});

test('many databases fit, and erasing one empties it for every tab', async ({ context }) => {
  const [first, second] = await openTwoTabs(context);
  for (const name of 'abcdef')
    await run(first, `CREATE TABLE log AS SELECT '${name}' AS note`, name);

  await second.evaluate(() => storage.erase('race'));

  expect(await run(first, 'SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await run(second, 'SELECT * FROM log', 'f')).toEqual([{ note: 'f' }]);
});

test('SQLite failing to download says so, and the next use tries again', async ({ context }) => {
  const page = await openTab(context);
  await context.route('**/*.wasm', (route) => route.abort());
  await expect(run(page, 'SELECT 1')).rejects.toThrow('could not open its storage');

  await context.unrouteAll();
  expect(await run(page, 'SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
