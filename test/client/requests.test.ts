import { randomUUID } from 'node:crypto';
import { createClient } from '@pace/client/client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestDevice, type TestDevice } from '../support/device';
import { runDocumentedQuery } from '../support/maintainerDoc';
import { startTestServer, type TestServer, type TestUser } from '../support/server';

const FORM = {
  race_name: 'Leadville Trail 100',
  year: 2026,
  distance_label: '100 mi',
  source_note: 'On the timer’s site',
  splits_confirmed: true,
};

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const storedFor = async (user: TestUser) =>
  (await user.call('GET', '/race-requests')).body.requests;
const put = (user: Pick<TestUser, 'call'>, change = {}, id = randomUUID()) =>
  user.call('PUT', `/race-requests/${id}`, { ...FORM, ...change });

function newDevice() {
  const device = createTestDevice(server.url);
  onTestFinished(device.dispose);
  return device;
}

async function startApp(device: TestDevice, user?: TestUser) {
  const { store, session, accountAtom, close } = createClient(device.openPlatform());
  if (user) await session.signIn({ email: user.email, password: user.password });
  await expect.poll(() => store.get(accountAtom)).not.toBeNull();
  const { requests } = store.get(accountAtom)!;
  store.sub(requests.requestsAtom, () => {});
  const listed = () => {
    const shown = store.get(requests.requestsAtom);
    return shown.state === 'ready' ? shown.value : [];
  };
  return { requests, listed, close };
}

test('a request made offline outlasts a restart and a lost reply, and is stored once', async () => {
  const [user, device] = [await server.signUp(), newDevice()];
  const first = await startApp(device, user);
  device.network.setConnected(false);
  await first.requests.submit(FORM);
  expect(first.listed()).toMatchObject([{ status: 'queued' }]);
  expect(await first.requests.task.countUnsent()).toBe(1);
  await first.close();

  const { listed, requests } = await startApp(device);
  let sentCount = 0;
  device.network.intercept(async (url, init) => {
    const response = await fetch(url, init);
    if (init.method === 'PUT') sentCount++;
    if (url.includes('/race-requests') && sentCount < 2) throw new TypeError('The reply is lost');
    return response;
  });
  device.network.setConnected(true);
  await expect.poll(listed).toMatchObject([{ status: 'new' }]);
  expect(await storedFor(user)).toMatchObject([{ ...FORM, status: 'new' }]);
  expect([sentCount, await requests.task.countUnsent()]).toEqual([2, 0]);
});

test('the maintainer’s decisions reach the runner’s other device', async () => {
  const user = await server.signUp();
  const [older, newer] = [(await put(user)).body.id, (await put(user)).body.id];
  const device = newDevice();
  const { listed } = await startApp(device, user);
  await expect.poll(listed).toMatchObject([{ id: newer }, { id: older }]);

  expect(await runDocumentedQuery(server.db, 'Requests that wait')).toContainEqual(
    expect.objectContaining({ id: older }),
  );
  await runDocumentedQuery(server.db, 'Accept one', older);
  await runDocumentedQuery(server.db, 'Reject one', newer);
  device.network.returnToForeground();
  await expect.poll(listed).toMatchObject([{ status: 'rejected' }, { status: 'accepted' }]);
  expect((await put(user, { year: 2025, status: 'new' }, older)).body).toMatchObject({
    year: 2026,
    status: 'accepted',
  });
});

test('past the limit a request stays on the device, with the reason, until it is discarded', async () => {
  const user = await server.signUp();
  const waiting = Array.from({ length: 50 }, () => ({
    ...FORM,
    id: randomUUID(),
    user_id: user.id,
  }));
  await server.db.insertInto('race_requests').values(waiting).execute();
  const { requests, listed } = await startApp(newDevice(), user);
  const refused = () => listed().filter(({ status }) => status === 'refused');
  await requests.submit(FORM);
  await expect.poll(refused).toMatchObject([{ refusal: expect.stringContaining('50 requests') }]);
  await requests.discard(refused()[0]!.id);
  expect(refused()).toEqual([]);
});

test('the server checks the form, and stores odd text as text', async () => {
  const user = await server.signUp();
  for (const [change, words] of [
    [{ splits_confirmed: false }, 'full aid-station splits'],
    [{ race_name: '  ' }, 'name of the race'],
    [{ race_name: ['x'] }, 'name of the race'],
    [{ year: 26 }, 'Type a year'],
    [{ source_note: 'x'.repeat(1001) }, 'at most 1000'],
  ] as const) {
    expect((await put(user, change)).body.error.message).toContain(words);
  }
  await put(user, { race_name: "<b>'); --\u0000\ud83c" });
  expect(await storedFor(user)).toMatchObject([{ race_name: "<b>'); --" }]);
});

test('a request is neither shown to nor changed by anybody else', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { id } = (await put(owner)).body;
  expect((await put(other, { year: 2020 }, id)).status).toBe(409);
  expect((await put(server, { year: 2020 }, id)).status).toBe(401);
  expect((await server.call('GET', '/race-requests')).status).toBe(401);
  expect([await storedFor(owner), await storedFor(other)]).toMatchObject([[FORM], []]);
});
