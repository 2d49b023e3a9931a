import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { HEARTBEAT_INTERVAL_MS } from '@pace/core/sharing/protocol';
import { WRONG_CODE_RULE } from '@pace/server/shares/access';
import { keepAlive, sendOrDrop } from '@pace/server/shares/followerSocket';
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
import { savePlan } from '../support/serverPlans';
import { catalogOf } from '../support/catalog';
import { arrive, DELETE_DRAFT, edit, start } from '../support/commands';
import { dropBothListeners } from '../support/listeners';
import { createCall, startTestServer, type TestServer, type TestUser } from '../support/server';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { openStream, sharePlan, type SharedPlan } from '../support/sharing';

let server: TestServer;
let otherProcess: ServerProcess;
let runner: TestUser;
let shared: SharedPlan;

beforeAll(async () => {
  server = await startTestServer({ catalog: catalogOf('western-states-100') });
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
    await dropBothListeners(server.db);
    const plan = await shared.change(start(), arrive(1, 185));
    await expect.poll(() => stream.view()?.plan).toEqual(plan);

    await dropBothListeners(server.db);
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

describe('a follower is not sent what it has', () => {
  test('a check-in travels as a small patch, and a change too large for one as the plan', async () => {
    await shared.change(start());
    const stream = await follow();
    const plan = await shared.change(arrive(1, 185));
    await expect.poll(() => stream.view()?.plan).toEqual(plan);
    const splits = plan.splits.map((split) => ({ ...split, note: '雨'.repeat(450) }));
    const edited = await shared.change(edit(plan, { splits }));
    await expect.poll(() => stream.view()?.plan).toEqual(edited);

    const [, patch, view] = stream.messages;
    expect(JSON.stringify(patch).length).toBeLessThan(1000);
    expect(view).toHaveProperty('view.plan');
    expect(view).not.toHaveProperty('view.history');
    expect(stream.view()).toEqual((await server.call('GET', `/shares/${shared.code}`)).body.view);
  });

  test('a poll or a new socket gets only the parts whose tags differ', async () => {
    const poll = (query = '') => server.call('GET', `/shares/${shared.code}${query}`);
    const { plan, history, ...stamp } = (await poll()).body.view;
    const held = `?tag=${stamp.tag}&history_tag=${stamp.history_tag}`;
    expect((await poll(held)).body.view).toEqual(stamp);
    expect((await follow(shared.code, held)).messages[0]).toHaveProperty('view', stamp);
    expect((await poll(`?tag=${stamp.tag}&history_tag=old`)).body.view).toEqual({
      ...stamp,
      history,
    });
    expect((await poll(`?tag=1&history_tag=${stamp.history_tag}`)).body.view).toEqual({
      ...stamp,
      plan,
    });
    expect((await poll('?tag=%00&history_tag=a&history_tag=b')).body.view).toEqual({
      ...stamp,
      plan,
      history,
    });
  });

  test('a course that is edited by hand gives its history again, and then no more', async () => {
    const { id } = await savePlan(runner);
    const { code } = (await runner.call('PUT', `/plans/${id}/links/follow`)).body;
    const poll = async (historyTag = '') =>
      (await server.call('GET', `/shares/${code}?history_tag=${historyTag}`)).body.view;
    const before = await poll();
    await server.db.updateTable('courses').set({ gain_m: 1 }).execute();
    const after = await poll(before.history_tag);
    expect(after.history).toMatchObject(before.history);
    expect(await poll(after.history_tag)).toEqual({ ...after, history: undefined });
  });

  test('no patch goes to a link whose revoke went unheard', async () => {
    const stream = await follow();
    await server.db.updateTable('shares').set({ revoked: true }).execute();
    await shared.change(start());
    await stream.closed;
    expect(stream.messages.map(({ type }) => type)).toEqual(['view', 'not_shared']);
  });

  test('no patch goes on top of a change that went unheard', async () => {
    const stream = await follow();
    await server.db.updateTable('plans').set({ name: 'Unheard', tag: '1' }).execute();
    const plan = await shared.change(start());
    await expect.poll(() => stream.view()?.plan).toEqual({ ...plan, name: 'Unheard' });
  });

  test('followers who join amid a run of changes never step back, and end with the last', async () => {
    let plan = await shared.change(start());
    const joining = [];
    for (let minute = 1; minute <= 20; minute++) {
      joining.push(follow());
      plan = await shared.change(arrive(1, minute));
    }
    for (const stream of await Promise.all(joining)) {
      await expect.poll(() => stream.view()?.plan).toEqual(plan);
      const counts = stream.views().map((view) => view.plan.check_ins.length);
      expect(counts).toEqual([...counts].sort((a, b) => a - b));
    }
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
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    keepAlive(socket, server.context.clock, () => ({ tag: '7' }));
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS / 2);
    for (let beat = 0; beat < 10; beat++) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      const [message] = await once(follower, 'message');
      expect(JSON.parse(message)).toEqual({
        type: 'heartbeat',
        server_time: expect.any(String),
        stamp: { tag: '7' },
      });
      // Whatever the follower answered has arrived once this has.
      follower.send('');
      await once(socket, 'message');
    }
    follower.pause();
    vi.advanceTimersByTime(6 * HEARTBEAT_INTERVAL_MS);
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
