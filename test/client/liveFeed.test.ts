import { setImmediate as settle } from 'node:timers/promises';
import type { FeedEvents, LiveFeed } from '@pace/client/following/liveFeed';
import { toInstant } from '@pace/core/time/instant';
import { expect, test } from 'vitest';
import { demoRace } from '../../dev/demoRace';
import { createLocalLiveFeed } from '../../dev/localLiveFeed';
import { bundledCourse } from '../support/catalog';
import { arrive } from '../support/commands';
import { createFollowerDevice, openFollowerApp } from '../support/followerApp';
import { makeLivePlan } from '../support/plans';

const CODE = 'H5XEFB9D';
const SERVER_LEAD_MS = 3_600_000;

/** A dashboard on the local feed, over a line whose faults the test chooses. */
async function openDashboard(socket: 'working' | 'blocked' | 'silent') {
  const { clock, network, platform } = createFollowerDevice('');
  network.intercept(() => Promise.reject(new TypeError('There is no server')));
  const feed = createLocalLiveFeed({ nowMs: () => clock.nowMs() + SERVER_LEAD_MS });
  feed.share(CODE, {
    runner_name: 'Zoë',
    plan: makeLivePlan(),
    tag: '0',
    history: null,
    history_tag: '',
  });
  const line = { socket, pollCount: 0, replyDelay: Promise.resolve() };
  const liveFeed: LiveFeed = {
    async read(access) {
      line.pollCount += 1;
      const [message] = await Promise.all([feed.read(access), line.replyDelay]);
      return message;
    },
    listen(access, events) {
      if (line.socket === 'blocked') queueMicrotask(events.onDown);
      const onMessage: FeedEvents['onMessage'] = (message) =>
        line.socket === 'working' && events.onMessage(message);
      return feed.listen(access, { ...events, onMessage });
    },
  };
  const dashboard = openFollowerApp({ ...platform, liveFeed }).showDashboard(CODE);
  await settle();
  return {
    ...dashboard,
    feed,
    line,
    clock,
    checkInCount: () => dashboard.value()?.view.plan.check_ins.length,
    async pass(seconds: number) {
      for (let second = 0; second < seconds; second++) {
        clock.advance(1000);
        await settle();
      }
    },
  };
}

test('a working socket brings check-ins and the server’s clock, with no polling', async () => {
  const { feed, line, clock, value, checkInCount, pass } = await openDashboard('working');
  feed.change(CODE, arrive(1, 185));
  expect(checkInCount()).toBe(1);
  for (let beat = 0; beat < 6; beat++) {
    await pass(15);
    feed.sendHeartbeat(CODE);
  }
  expect(line.pollCount).toBe(1);
  expect(value()).toMatchObject({
    connection: 'live',
    clock_offset_ms: SERVER_LEAD_MS,
    heard_at: toInstant(clock.nowMs() + SERVER_LEAD_MS),
  });
});

test('while the socket is down it polls every 30 seconds, and goes back to it when it can', async () => {
  const { feed, line, value, checkInCount, pass } = await openDashboard('blocked');
  feed.change(CODE, arrive(1, 185));
  await pass(29);
  expect([value()?.connection, checkInCount()]).toEqual(['polling', 0]);
  await pass(1);
  expect(checkInCount()).toBe(1);
  await pass(60);
  expect(line.pollCount).toBe(4);

  line.socket = 'working';
  await pass(31);
  expect(value()?.connection).toBe('live');
});

test('a socket that goes silent without closing is given up', async () => {
  const { feed, line, value, checkInCount, pass } = await openDashboard('working');
  line.socket = 'silent';
  feed.change(CODE, arrive(1, 185));
  await pass(35);
  expect([value()?.connection, checkInCount()]).toEqual(['polling', 1]);
});

test('a slow poll does not replace newer news from the socket', async () => {
  const { feed, line, checkInCount, pass } = await openDashboard('blocked');
  let answer = () => {};
  line.replyDelay = new Promise((resolve) => (answer = resolve));
  await pass(30);
  feed.change(CODE, arrive(1, 185));
  line.socket = 'working';
  await pass(31);
  answer();
  await settle();
  expect(checkInCount()).toBe(1);
});

test('a poll learns of a revoke, and then nothing more is asked', async () => {
  const { feed, line, state, pass } = await openDashboard('blocked');
  feed.revoke(CODE);
  await pass(120);
  expect([state(), line.pollCount]).toEqual(['missing', 2]);
});

test('the demo’s race runs to its finish by the real rules', async () => {
  const race = demoRace(await bundledCourse('western-states-100'), '2027-01-08T12:00:00.000Z');
  const { feed, value } = await openDashboard('working');
  feed.share(CODE, race.beforeStart);
  for (const { change, recorder } of race.events) feed.change(CODE, change, recorder);
  expect(value()?.view).toMatchObject({
    runner_name: 'Demo runner',
    plan: { outcome: 'finished' },
  });
});
