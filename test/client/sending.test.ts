import { setImmediate as nextTurn } from 'node:timers/promises';
import { LISTENER_NAME } from '@pace/server/database/notifications';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { arrive, DELETE_DRAFT, edit, remove, start } from '../support/commands';
import { recordRequests } from '../support/device';
import { openRunnerApp } from '../support/runnerApp';
import { useSyncFixture } from '../support/syncFixture';

const fixture = useSyncFixture();

async function phoneInRace() {
  const phone = await fixture.openDevice();
  const planId = await phone.addPlan();
  await phone.plans.change(planId, start());
  await phone.sent();
  const tap = (seq) => phone.plans.change(planId, arrive(seq, 200 * seq));
  const stored = () =>
    fixture.server.db.selectFrom('check_ins').selectAll().where('plan_id', '=', planId).execute();
  return { phone, planId, tap, stored };
}

const noSignal = () => Promise.reject(new TypeError('Network request failed'));

test('check-ins made offline show at once, outlast a power cut and sync once', async () => {
  const { phone, planId, tap, stored } = await phoneInRace();
  phone.network.setConnected(false);
  await tap(1);
  await tap(2);
  await phone.plans.change(planId, remove((await tap(3))!.id));
  expect(phone.shownPlan(planId)?.check_ins).toHaveLength(2);

  phone.sql.cutPower();
  await phone.client.close();
  const restarted = await openRunnerApp(phone.openPlatform());
  expect(restarted.status()).toMatchObject({ reach: 'offline', queues: [{ timeCount: 2 }] });
  phone.network.setConnected(true);
  await restarted.sent();
  expect(await stored()).toMatchObject([{ created_offline: true }, { created_offline: true }]);
  expect(phone.recorded.failures).toEqual([]);
  await restarted.client.close();
});

test.each([200, 403])('a hotel login page that answers %i counts as offline', async (status) => {
  const { phone, tap } = await phoneInRace();
  phone.network.intercept(async () => new Response('<h1>Welcome</h1>', { status }));
  await tap(1);
  await expect
    .poll(phone.status)
    .toMatchObject({ reach: 'offline', queuedCount: 1, attentionCount: 0 });
});

test('a request is given up after 10 seconds, and its retry adds nothing', async () => {
  const { phone, tap, stored } = await phoneInRace();
  phone.network.intercept((url, init) => fetch(url, init).then(() => new Promise(() => {})));
  await tap(1);
  await expect.poll(stored).toHaveLength(1);
  phone.network.intercept(noSignal);
  phone.clock.advance(9_999);
  await nextTurn();
  expect(phone.status()).toMatchObject({ reach: 'online', queuedCount: 1 });
  phone.clock.advance(1);
  await expect.poll(phone.status).toMatchObject({ reach: 'offline', queuedCount: 1 });

  phone.network.intercept(null);
  phone.network.returnToForeground();
  await phone.sent();
  expect(await stored()).toHaveLength(1);
  expect(phone.refused()).toEqual([]);
});

test('retries slow to five minutes, and start over on a tap, a foreground or a network change', async () => {
  const { phone, tap } = await phoneInRace();
  const requests = recordRequests(phone, noSignal);
  async function secondsToNextTry() {
    await nextTurn();
    let seconds = 0;
    for (const count = requests.length; requests.length === count; seconds++) {
      phone.clock.advance(1000);
      await nextTurn();
    }
    return seconds;
  }
  phone.network.returnToForeground();
  await expect.poll(phone.status).toMatchObject({ reach: 'offline' });

  for (const restart of [
    () => tap(1),
    phone.network.returnToForeground,
    () => phone.network.setConnected(true),
  ]) {
    const count = requests.length;
    await restart();
    await nextTurn();
    expect(requests).toHaveLength(count + 1);
    for (const longestSec of [1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
      const seconds = await secondsToNextTry();
      expect(seconds).toBeGreaterThanOrEqual(longestSec / 2);
      expect(seconds).toBeLessThanOrEqual(longestSec);
    }
  }
});

test('the live plan goes first and alone, in requests that fit a weak signal', async () => {
  const { phone, planId, tap } = await phoneInRace();
  phone.network.setConnected(false);
  const draftId = await phone.addPlan();
  for (const seq of [1, 2, 3, 4, 5, 6]) await tap(seq);
  const requests = recordRequests(phone);
  phone.network.setConnected(true);
  await phone.sent();

  const live = `/plans/${planId}/commands`;
  const paths = requests.slice(0, 4).map(({ path }) => path);
  expect(paths).toEqual([live, live, '/sync/pull', `/plans/${draftId}/commands`]);
  for (const { body } of requests.slice(0, 3)) expect(body.length).toBeLessThan(1200);
});

test('a plan that the server fails on holds up no other, and is reported once', async () => {
  const { phone, planId, tap } = await phoneInRace();
  const error = { code: 'server_fault', message: 'Something went wrong on our side.' };
  const fault = () => Response.json({ error }, { status: 500, headers: { 'x-pace-server': '1' } });
  phone.network.intercept(async (url, init) => (url.includes(planId) ? fault() : fetch(url, init)));
  await tap(1);
  await phone.addPlan();
  await expect.poll(phone.status).toMatchObject({ reach: 'failing', queues: [{ planId }] });
  expect(phone.recorded.failures).toMatchObject([{ kind: 'sync', planStatus: 'live' }]);
});

test('an expired token is renewed unseen; an ended session keeps the race until sign-in', async () => {
  const { phone, planId, tap, stored } = await phoneInRace();
  await fixture.server.expireAccessTokens();
  await tap(1);
  await phone.sent();

  await fixture.server.db.deleteFrom('sessions').where('user_id', '=', fixture.user.id).execute();
  await tap(2);
  await expect.poll(phone.status).toMatchObject({ reach: 'session_expired' });
  await tap(3);
  expect(phone.shownPlan(planId)?.check_ins).toHaveLength(3);
  expect(await phone.sync.countUnsent()).toBe(2);

  await phone.client.session.signIn({ email: fixture.user.email, password: fixture.user.password });
  await phone.sent();
  expect(await stored()).toHaveLength(3);
});

test('an open app hears of a change at once, and fetches that plan alone', async () => {
  const { phone, planId, tap } = await phoneInRace();
  const draftId = await phone.addPlan();
  await phone.sent();
  const website = await fixture.openDevice();
  const requests = recordRequests(website);

  await tap(1);
  await expect.poll(() => website.shownPlan(planId)?.check_ins).toHaveLength(1);
  await phone.plans.change(draftId, DELETE_DRAFT);
  await expect.poll(website.listedIds).toEqual([planId]);
  const pulls = requests.filter(({ path }) => path.startsWith('/sync'));
  expect(pulls.map(({ body }) => JSON.parse(body).plans)).toMatchObject([
    [{ id: planId }],
    [{ id: draftId }],
  ]);
});

test('a change made while the server could not listen still reaches an open app', async () => {
  const { planId, tap } = await phoneInRace();
  const website = await fixture.openDevice();
  await sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE application_name = ${LISTENER_NAME} AND datname = current_database()`.execute(
    fixture.server.db,
  );
  await tap(1);
  await expect.poll(() => website.shownPlan(planId)?.check_ins).toHaveLength(1);
});

test('where sockets are blocked, an open app asks within half a minute', async () => {
  const { phone, planId, tap } = await phoneInRace();
  const website = await fixture.openDevice();
  await new Promise((resolve) => {
    website.network.interceptSockets((_url, { onClose }) => {
      setImmediate(() => resolve(onClose(1006)));
      return { send() {}, close() {} };
    });
    website.network.returnToForeground();
  });
  await tap(1);
  await phone.sent();
  website.clock.advance(30_000);
  await expect.poll(() => website.shownPlan(planId)?.check_ins).toHaveLength(1);
});

test('two tabs decide in turn, show each other’s changes, and either sends them', async () => {
  const { phone, planId, stored } = await phoneInRace();
  const otherTab = await openRunnerApp(phone.openPlatform());
  phone.network.setConnected(false);
  const firstArrival = (plan) => (plan.check_ins.length === 0 ? arrive(1, 170) : null);
  await Promise.all([phone, otherTab].map(({ plans }) => plans.change(planId, firstArrival)));
  await phone.plans.change(planId, (plan) => edit(plan, { name: 'From the first tab' }));
  await expect
    .poll(() => otherTab.shownPlan(planId))
    .toMatchObject({ name: 'From the first tab', check_ins: [{}] });

  await phone.client.close();
  phone.network.setConnected(true);
  await otherTab.sent();
  expect(await stored()).toHaveLength(1);
  await otherTab.client.close();
});

test('a slow reply in one tab does not hide what another tab has synced since', async () => {
  const { phone, planId, tap, stored } = await phoneInRace();
  const otherTab = await openRunnerApp(phone.openPlatform());
  let deliver;
  phone.network.intercept(async (url, init) => {
    const response = await fetch(url, init);
    if (deliver || !url.endsWith('/commands')) return response;
    const whole = new Response(await response.text(), response);
    return new Promise((resolve) => (deliver = () => resolve(whole)));
  });
  await tap(1);
  await expect.poll(() => deliver).toBeDefined();
  await otherTab.plans.change(planId, arrive(2, 470));
  await otherTab.sent();

  phone.network.intercept(noSignal);
  deliver();
  phone.network.returnToForeground();
  await expect.poll(phone.status).toMatchObject({ reach: 'offline', queuedCount: 0 });
  expect(phone.shownPlan(planId)?.check_ins).toHaveLength(2);
  expect(await stored()).toHaveLength(2);
  await otherTab.client.close();
});
