import { createSocketLiveFeed } from '@pace/client/following/socketLiveFeed';
import type { Plan } from '@pace/core/plan/types';
import type { PlanChange } from '@pace/core/sync/commands';
import { describe, expect, test } from 'vitest';
import { arrive, DNF, edit, FINISH, remove, start } from '../support/commands';
import type { TestDevice } from '../support/device';
import { createFollowerDevice, openFollowerApp } from '../support/followerApp';
import { whenAtom } from '../support/runnerApp';
import { sharePlan } from '../support/sharing';
import { useSyncFixture } from '../support/syncFixture';

const fixture = useSyncFixture();
const stored = ({ quickStore }: TestDevice) => [...quickStore.entries.values()].join();

function openApp() {
  const device = createFollowerDevice(fixture.server.url);
  return { device, ...openFollowerApp(device.platform) };
}

async function openDashboard(code: string) {
  const app = openApp();
  const dashboard = app.showDashboard(code);
  await expect.poll(() => dashboard.value()?.connection).toBe('live');
  return { ...app, ...dashboard, plan: () => dashboard.value()?.view.plan };
}

describe('a dashboard', () => {
  test.each<[string, (plan: Plan) => PlanChange[]]>([
    ['an undo', ({ check_ins }) => [remove(check_ins[0]!.id)]],
    ['a correction', ({ check_ins }) => [arrive(1, 170, check_ins[0]!.id)]],
    ['a plan edit', (plan) => [edit(plan, { name: 'Plan B' })]],
    ['a DNF', () => [DNF]],
    ['a finish', () => [arrive(6, 1650), FINISH]],
  ])('gets %s, whether it was open or disconnected meanwhile', async (_, changesTo) => {
    const shared = await sharePlan(fixture.user, start(), arrive(1, 185));
    const [open, away] = [await openDashboard(shared.code), await openDashboard(shared.code)];
    away.device.network.setConnected(false);
    const changed = await shared.change(...changesTo(shared.plan));
    await expect.poll(open.plan).toEqual(changed);
    expect(away.plan()).toEqual(shared.plan);

    away.device.network.setConnected(true);
    await expect.poll(away.plan).toEqual(changed);
  });

  test('is sent no part twice, and mends a lost message by connecting afresh', async () => {
    const shared = await sharePlan(fixture.user, start());
    const { platform, clock } = createFollowerDevice(fixture.server.url);
    const texts: string[] = [];
    const liveFeed = createSocketLiveFeed({
      ...platform,
      openSocket: (url, events) =>
        platform.openSocket(url, {
          ...events,
          onMessage(text) {
            const isLost = texts.push(text) === 2;
            if (!isLost) events.onMessage(text);
          },
        }),
    });
    const { value } = openFollowerApp({ ...platform, liveFeed }).showDashboard(shared.code);
    await expect.poll(() => value()?.connection).toBe('live');

    await shared.change(arrive(1, 185));
    await expect.poll(() => texts).toHaveLength(2);
    const plan = await shared.change(arrive(2, 480));
    await expect.poll(() => value()?.view.plan).toEqual(plan);
    clock.advance(5000);
    await expect.poll(() => value()?.connection).toBe('live');
    expect([texts[0], texts.at(-1)].join()).not.toMatch(/"plan"|"history"/);
  });

  test('reopens with no signal and no SQLite on the last known state', async () => {
    const shared = await sharePlan(fixture.user, start(), arrive(1, 185));
    const { device, close } = await openDashboard(shared.code);
    await close();
    device.network.setConnected(false);
    const sql = { ...device.sql, open: () => new Promise<never>(() => {}) };
    const app = openFollowerApp({ ...device.openPlatform(), sql });
    const { value } = app.showDashboard(shared.code);
    await expect
      .poll(value)
      .toMatchObject({ connection: 'connecting', view: { plan: shared.plan } });
    device.clock.advance(0);
    await expect.poll(value).toMatchObject({ connection: 'offline', view: { plan: shared.plan } });
    await expect.poll(app.showDashboard('ZZZZZZZZ').state).toBe('offline');
  });

  test('drops its cached copy after a revoke, but not for a Wi-Fi login page’s 403', async () => {
    const shared = await sharePlan(fixture.user);
    const { device, client, state } = await openDashboard(shared.code);
    const runnerAtom = client.following.runnerAtom({ kind: 'follow', token: shared.code });
    device.network.intercept(async () => new Response('<h1>Log in</h1>', { status: 403 }));
    device.network.returnToForeground();
    await whenAtom(
      client,
      runnerAtom,
      (shown) => shown.state === 'ready' && shown.value.connection === 'offline',
    );
    expect(stored(device)).toContain(shared.plan.id);

    await shared.revoke('follow');
    await expect.poll(state).toBe('missing');
    await expect.poll(() => stored(device)).not.toContain(shared.plan.id);
  });

  test('works where the device can store nothing', async () => {
    const shared = await sharePlan(fixture.user);
    const { platform } = createFollowerDevice(fixture.server.url);
    const quickStore = { ...platform.quickStore, set: () => Promise.reject(new Error('Full')) };
    const dashboard = openFollowerApp({ ...platform, quickStore }).showDashboard(shared.code);
    await expect.poll(() => dashboard.value()?.connection).toBe('live');
  });
});

describe('Following', () => {
  test('lists what the device follows, live races first, and tells the runner', async () => {
    const [live, draft] = [await sharePlan(fixture.user, start()), await sharePlan(fixture.user)];
    const { client, showList } = openApp();
    for (const { code } of [live, draft])
      await client.following.follow({ kind: 'follow', token: code });
    await expect(client.following.follow({ kind: 'follow', token: 'ZZZZZZZZ' })).rejects.toThrow(
      /No plan is shared/,
    );
    await expect.poll(showList()).toEqual([live.code, draft.code]);
    await expect.poll(async () => (await live.readLinks()).followers).toHaveLength(1);
  });

  test('carries an account’s follows between devices, and takes them away at sign-out', async () => {
    const [early, late] = [await sharePlan(fixture.user), await sharePlan(fixture.user, start())];
    const { email, password } = await fixture.server.signUp({ display_name: 'Coach Kim' });
    const [phone, laptop] = [openApp(), openApp()];
    await phone.client.following.follow({ kind: 'follow', token: early.code });
    await phone.client.session.signIn({ email, password });
    await phone.client.following.follow({ kind: 'follow', token: late.code });
    for (const { readLinks } of [early, late]) {
      await expect.poll(readLinks).toMatchObject({ followers: [{ display_name: 'Coach Kim' }] });
    }

    await laptop.client.session.signIn({ email, password });
    await expect.poll(laptop.showList()).toEqual([late.code, early.code]);
    await Promise.all([phone, laptop].map(({ client }) => client.session.signOut()));
    await expect.poll(phone.showList()).toEqual([early.code]);
    await expect.poll(laptop.showList()).toEqual([]);
    expect(stored(laptop.device)).not.toContain(late.plan.id);
  });

  test('a runner who is dropped with no signal stays dropped, on the other device too', async () => {
    const shared = await sharePlan(fixture.user);
    const link = { kind: 'follow', token: shared.code } as const;
    const { email, password } = fixture.user;
    const [phone, laptop] = [openApp(), openApp()];
    for (const { client } of [phone, laptop]) await client.session.signIn({ email, password });
    await phone.client.following.follow(link);
    await expect.poll(shared.readLinks).toMatchObject({ followers: [{}] });
    const lists = [phone.showList(), laptop.showList()];
    for (const list of lists) await expect.poll(list).toEqual([shared.code]);

    phone.device.network.setConnected(false);
    await phone.client.following.unfollow(link);
    phone.device.network.setConnected(true);
    await expect.poll(shared.readLinks).toMatchObject({ followers: [] });
    laptop.device.network.returnToForeground();
    for (const list of lists) await expect.poll(list).toEqual([]);
  });
});

describe('Share', () => {
  async function openRunner() {
    const device = await fixture.openDevice();
    return { ...device, shares: device.client.store.get(device.client.accountAtom)!.shares };
  }

  test('says that it needs a connection, then sends the plan and the name ahead of the link', async () => {
    const { network, addPlan, client, shares } = await openRunner();
    network.intercept(() => Promise.reject(new TypeError('No signal')));
    const planId = await addPlan();
    await client.session.changeProfile({ display_name: 'Zoë' });
    await expect(shares.create(planId, 'follow')).rejects.toThrow(/needs a connection/);

    network.intercept(null);
    await shares.create(planId, 'follow');
    const { code } = (await fixture.user.call('GET', `/plans/${planId}/links`)).body;
    const { body } = await fixture.server.call('GET', `/shares/${code}`);
    expect(body.view).toMatchObject({ runner_name: 'Zoë', plan: { id: planId } });
  });

  test('shows links made elsewhere, and keeps them for a restart with no signal', async () => {
    const { plan, code, secret } = await sharePlan(fixture.user);
    const first = openApp();
    await first.client.session.signIn({
      email: fixture.user.email,
      password: fixture.user.password,
    });
    for (const isConnected of [true, false]) {
      first.device.network.setConnected(isConnected);
      const { client, show, close } = isConnected
        ? first
        : openFollowerApp(first.device.openPlatform());
      await expect.poll(() => client.store.get(client.accountAtom)).not.toBeNull();
      const { shares } = client.store.get(client.accountAtom)!;
      await expect
        .poll(show(shares.linksAtom(plan.id)).value)
        .toMatchObject({ code, crew_secret: secret });
      await close();
    }
  });
});
