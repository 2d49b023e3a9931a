import { notify } from '@pace/server/database/notifications';
import { RECHECK_INTERVAL_MS } from '@pace/server/shares/hub';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { catalogOf } from '../support/catalog';
import { arrive, start as startRace } from '../support/commands';
import { createScratchDatabase } from '../support/database';
import { tablesHolding } from '../support/dumpDatabase';
import { createFollowerDevice, openFollowerApp } from '../support/followerApp';
import { openInbox } from '../support/inbox';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/server';
import { sharePlan } from '../support/sharing';
import { proxyDatabase, startTcpProxy } from '../support/tcpProxy';

async function scratchDatabaseUrl() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function start(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

/** Starts a request that waits on a lock, and runs `meanwhile` before letting it go. */
async function duringRequest(server: TestServer, meanwhile: () => unknown) {
  const user = await server.signUp();
  let request: ReturnType<typeof user.call> | undefined;
  const waiting = sql`SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
  const locking = server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('profiles').select('id').forUpdate().execute();
    request = user.call('PATCH', '/account', { units: 'km' });
    await expect.poll(async () => (await waiting.execute(trx)).rows).not.toEqual([]);
    await meanwhile();
  });
  await Promise.allSettled([locking]);
  return { user, reply: await request };
}

test('rides out a restart of PostgreSQL', async () => {
  const proxy = await proxyDatabase(await scratchDatabaseUrl());
  onTestFinished(proxy.cut);
  const server = await start({ databaseUrl: proxy.url, env: { LOG_LEVEL: 'silent' } });
  const listener = { onMessage: vi.fn(), onReconnect: vi.fn() };
  await server.context.notifications.listen('test', listener);

  const { user, reply } = await duringRequest(server, proxy.cut);
  expect(reply?.status).toBe(503);
  expect((await server.call('GET', '/health')).status).toBe(503);
  const signIn = await server.call('POST', '/auth/login', user);
  expect(signIn.body.error.message).toMatch(/cannot reach its database.*try again/);

  await proxy.restore();
  expect((await user.call('GET', '/account')).status).toBe(200);
  await expect.poll(() => listener.onReconnect).toHaveBeenCalledOnce();
  await notify(server.db, 'test', 'heard');
  await expect.poll(() => listener.onMessage).toHaveBeenCalledWith('heard');
  const newcomer = await server.signUp();
  expect((await server.inbox.next(newcomer.email)).code).toMatch(/^\d{8}$/);
});

test('a dashboard is hung up on while PostgreSQL is away, and catches up when it is back', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const healthy = await start();
  const proxy = await proxyDatabase(healthy.databaseUrl);
  onTestFinished(proxy.cut);
  const cutOff = await start({ databaseUrl: proxy.url, env: { LOG_LEVEL: 'silent' } });
  const shared = await sharePlan(await healthy.signUp(), startRace());
  const { platform, clock } = createFollowerDevice(cutOff.url);
  const { value } = openFollowerApp(platform).showDashboard(shared.code);
  const connectionAfter = (passTime: () => unknown) => () => {
    passTime();
    return value()?.connection;
  };
  await expect.poll(() => value()?.connection).toBe('live');

  await proxy.cut();
  const missed = await shared.change(arrive(1, 185));
  await expect
    .poll(connectionAfter(() => vi.advanceTimersByTime(RECHECK_INTERVAL_MS)))
    .toBe('offline');
  expect(value()?.view.plan).toEqual(shared.plan);

  await proxy.restore();
  await expect.poll(connectionAfter(() => clock.advance(500))).toBe('live');
  expect(value()?.view.plan).toEqual(missed);
  const next = await shared.change(arrive(2, 480));
  await expect.poll(() => value()?.view.plan).toEqual(next);
});

test('gives up on connections that fall silent, and carries on with new ones', async () => {
  const proxy = await proxyDatabase(await scratchDatabaseUrl());
  const env = { LOG_LEVEL: 'silent', DATABASE_TIMEOUT_SEC: '1' };
  const server = await start({ databaseUrl: proxy.url, env });
  onTestFinished(proxy.cut);
  const checkHealth = async () => (await server.call('GET', '/health')).status;

  // Fills the pool, so that the check meets a silent connection even if a job has taken one.
  await Promise.all([1, 2, 3, 4].map(() => sql`SELECT 1`.execute(server.db)));
  proxy.mute();
  expect((await server.app.inject('/health')).statusCode).toBe(503);
  await expect.poll(checkHealth).toBe(200);
});

test('says what to check when there is no database at the start', async () => {
  const proxy = await proxyDatabase('postgres://pace:hunter2@localhost/pace');
  await proxy.cut();
  await expect(startTestServer({ databaseUrl: proxy.url })).rejects.toThrow(
    /^Cannot reach the database \(connect ECONNREFUSED [\d.:]+\)\. .*DATABASE_URL/,
  );
});

test('a first start takes as long as its catalog needs', async () => {
  const databaseUrl = await scratchDatabaseUrl();
  const { loadIndex, loadCourse } = catalogOf('occ');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const loadSlowly = () => vi.advanceTimersByTimeAsync(60_000).then(loadIndex);
  const catalog = { loadIndex: loadSlowly, loadCourse };
  const server = await start({ databaseUrl, catalog, env: { LOG_LEVEL: 'silent' } });
  expect((await server.app.inject('/catalog/courses/occ')).statusCode).toBe(200);
});

test('mail waits out an outage and a restart, unless its account is deleted', async () => {
  const inbox = await openInbox();
  onTestFinished(inbox.close);
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: +new URL(inbox.smtpUrl).port });
  onTestFinished(proxy.cut);
  const env = { SMTP_URL: `smtp://127.0.0.1:${proxy.port}`, LOG_LEVEL: 'silent' };
  const server = await start({ env });
  const waitingMail = async () =>
    (await sql`SELECT FROM pgboss.job WHERE state = 'retry'`.execute(server.db)).rows;

  await proxy.cut();
  const [stayer, leaver] = [await server.signUp(), await server.signUp()];
  await expect.poll(waitingMail).toHaveLength(2);
  await leaver.call('DELETE', '/account');
  expect(await waitingMail()).toHaveLength(1);
  expect(await tablesHolding(server.db, leaver.email)).toEqual([]);

  await server.restart();
  await proxy.restore();
  server.advanceClock(30 * 60_000);
  await sql`UPDATE pgboss.job SET start_after = now()`.execute(server.db);
  const { code } = await inbox.next(stayer.email);
  expect((await stayer.call('POST', '/account/confirm', { code })).status).toBe(200);
});

test('servers that start at once on an empty database share sessions and throttles', async () => {
  const options = {
    databaseUrl: await scratchDatabaseUrl(),
    env: { LIMIT_AUTH_ATTEMPTS_PER_HOUR: '2' },
  };
  const [first, second, third] = await Promise.all([
    start(options),
    start(options),
    start(options),
  ]);
  const { tokens } = await first.signUp();
  expect((await second.call('POST', '/auth/refresh', tokens)).status).toBe(200);
  await second.signUp();
  await expect(third.signUp()).rejects.toThrow('Too many tries');
});

test('a shutdown lets the request in hand finish', async () => {
  const server = await startTestServer();
  let closing: Promise<void> | undefined;
  const { reply } = await duringRequest(server, async () => {
    closing = server.close();
    await expect.poll(() => server.app.server.listening).toBe(false);
  });
  await closing;
  expect(reply?.body.profile.units).toBe('km');
  await expect(server.call('GET', '/health')).rejects.toThrow('fetch failed');
});
