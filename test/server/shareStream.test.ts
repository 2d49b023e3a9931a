import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { HEARTBEAT_INTERVAL_MS } from '@pace/core/sharing/protocol';
import { LISTENER_NAME } from '@pace/server/database/notifications';
import { WRONG_CODE_RULE } from '@pace/server/shares/access';
import { keepAlive, sendOrDrop } from '@pace/server/shares/followerSocket';
import { sql } from 'kysely';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { arrive, DELETE_DRAFT, start } from '../support/commands';
import { createCall, startTestServer, type TestServer, type TestUser } from '../support/server';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { openStream, sharePlan, type SharedPlan } from '../support/sharing';

let server: TestServer;
let otherProcess: ServerProcess;
let runner: TestUser;
let shared: SharedPlan;

beforeAll(async () => {
  server = await startTestServer();
  otherProcess = await startServerProcess(server.databaseUrl);
});
afterAll(() => otherProcess.close().then(server.close));
beforeEach(async () => {
  await server.db.deleteFrom('throttles').execute();
  runner = await server.signUp({ display_name: 'Zoë' });
  shared = await sharePlan(runner);
});

const follow = (code = shared.code, query = '') =>
  openStream(`${otherProcess.url}/shares/${code}/stream${query}`);
const followAsCrew = () => openStream(`${otherProcess.url}/crew-link/stream`, shared);

async function dropListeningConnections() {
  const listeners = sql`pg_stat_activity
    WHERE datname = current_database() AND application_name = ${LISTENER_NAME}`;
  await expect
    .poll(async () => (await sql`SELECT FROM ${listeners}`.execute(server.db)).rows)
    .toHaveLength(2);
  await sql`SELECT pg_terminate_backend(pid, 5000) FROM ${listeners}`.execute(server.db);
}

describe('with runner and follower on different server processes', () => {
  test('a check-in reaches every follower of that plan, and no other plan’s', async () => {
    const other = await sharePlan(runner);
    const [bystander, ...streams] = [
      await follow(other.code),
      await follow(),
      await followAsCrew(),
    ];
    const plan = await shared.change(start(), arrive(1, 185));
    for (const stream of streams) await expect.poll(() => stream.view()?.plan).toEqual(plan);
    expect(streams.map(({ messages }) => messages.length)).toEqual([2, 2]);
    expect(bystander.messages).toHaveLength(1);
  });

  test('revoking one link cuts off its holders and spares the other’s', async () => {
    const [follower, crew] = [await follow(), await followAsCrew()];
    await shared.revoke('follow');
    await shared.change(start());
    await follower.closed;
    expect(follower.messages.map(({ type }) => type)).toEqual(['view', 'not_shared']);
    await expect.poll(() => crew.view()?.plan.status).toBe('live');
  });

  test.each([
    ['plan', () => shared.change(DELETE_DRAFT)],
    ['account', () => runner.call('DELETE', '/account')],
  ])('deleting the %s cuts everybody off', async (_, erase) => {
    const streams = [await follow(), await followAsCrew()];
    await erase();
    for (const { closed, messages } of streams) {
      await closed;
      expect(messages.at(-1)).toEqual({ type: 'not_shared' });
    }
  });

  test('a check-in and a revoke get through after PostgreSQL drops the listening connection', async () => {
    const stream = await follow();
    await dropListeningConnections();
    const plan = await shared.change(start(), arrive(1, 185));
    await expect.poll(() => stream.view()?.plan).toEqual(plan);

    await dropListeningConnections();
    await shared.revoke('follow');
    await stream.closed;
    expect(stream.messages.at(-1)).toEqual({ type: 'not_shared' });
  });

  test('changes that nobody announced are found by the re-check', async () => {
    const [follower, crew] = [await follow(), await followAsCrew()];
    await runner.call('PATCH', '/account', { display_name: 'Zoë M.' });
    await server.db.updateTable('crew_links').set({ revoked: true }).execute();
    await crew.closed;
    await expect.poll(() => follower.view()?.runner_name).toBe('Zoë M.');
  });
});

describe('guessing', () => {
  test('is throttled across HTTP, sockets and processes, but not for those who have joined', async () => {
    const followId = randomUUID();
    await server.call('PUT', `/shares/${shared.code}/follows/${followId}`);
    for (let round = 0; round < WRONG_CODE_RULE.limit / 3; round++) {
      expect((await server.call('GET', '/shares/AAAAAAAA')).status).toBe(403);
      expect((await server.call('PUT', `/shares/BBBBBBBB/follows/${followId}`)).status).toBe(403);
      expect((await follow('CCCCCCCC')).messages).toEqual([{ type: 'not_shared' }]);
    }

    const statusOf = async (path: string) =>
      (await createCall(otherProcess.url)('GET', `/shares/${path}`)).status;
    expect(await statusOf(`DDDDDDDD?follow=${followId}`)).toBe(429);
    expect(await statusOf(`${shared.code}?follow=${randomUUID()}`)).toBe(429);
    expect((await follow()).messages).toEqual([{ type: 'throttled' }]);

    expect(await statusOf(`${shared.code}?follow=${followId}`)).toBe(200);
    expect((await follow(shared.code, `?follow=${followId}`)).view()).toBeDefined();
    await shared.revoke('follow');
    expect(await statusOf(`${shared.code}?follow=${followId}`)).toBe(403);
  });

  test('is not suspected of a crowd that opens a right code at once', async () => {
    const visits = Array.from({ length: WRONG_CODE_RULE.limit + 10 }, () =>
      server.call('GET', `/shares/${shared.code}`),
    );
    expect(new Set((await Promise.all(visits)).map(({ status }) => status))).toEqual(
      new Set([200]),
    );
  });
});

describe('a follower’s socket', () => {
  async function connectPair() {
    const sender = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    await once(sender, 'listening');
    const follower = new WebSocket(`ws://127.0.0.1:${(sender.address() as AddressInfo).port}`);
    const [[socket]] = await Promise.all([once(sender, 'connection'), once(follower, 'open')]);
    onTestFinished(() => {
      follower.terminate();
      sender.close();
    });
    return { socket, follower };
  }

  test('gets heartbeats for as long as it answers', async () => {
    const { socket, follower } = await connectPair();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    keepAlive(socket, server.context.clock);
    for (let beat = 0; beat < 4; beat++) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      const [[message]] = await Promise.all([once(follower, 'message'), once(socket, 'pong')]);
      expect(JSON.parse(message)).toEqual({ type: 'heartbeat', server_time: expect.any(String) });
    }
    follower.pause();
    vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);
    expect(socket.readyState).not.toBe(WebSocket.OPEN);
  });

  test('is dropped before unread views pile up', async () => {
    const { socket, follower } = await connectPair();
    follower.pause();
    const view = Buffer.alloc(30_000, ' ');
    for (let count = 0; count < 1000; count++) sendOrDrop(socket, view);
    expect(socket.readyState).not.toBe(WebSocket.OPEN);
  });
});
