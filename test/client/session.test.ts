import { randomUUID } from 'node:crypto';
import { createClient, type Client } from '@pace/client/client';
import { OfflineError, SessionExpiredError } from '@pace/client/http/errors';
import { accountDatabaseName } from '@pace/client/storage/accountDatabase';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { create } from '../support/commands';
import { createTestDevice, recordRequests, type TestDevice } from '../support/device';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const newForm = () => ({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD });
const sessionOf = ({ store, session }: Client) => store.get(session.sessionAtom);
const accountOf = ({ store, accountAtom }: Client) => store.get(accountAtom)!;
const rowsOf = (table: 'sessions' | 'usage_events', id: string) => () =>
  server.db.selectFrom(table).selectAll().where('user_id', '=', id).execute();
const plansOf = (id: string) => () =>
  server.db.selectFrom('plans').select('id').where('owner_id', '=', id).execute();

function openApp(device: TestDevice) {
  const client = createClient(device.openPlatform());
  onTestFinished(client.close);
  return client;
}

async function signUpOnDevice() {
  const device = createTestDevice(server.url);
  onTestFinished(device.dispose);
  const [client, form] = [openApp(device), newForm()];
  const { id } = (await client.session.signUp(form)).profile;
  return { device, client, form, id };
}

const addPlan = (client: Client) => accountOf(client).plans.change(randomUUID(), create());

function watchPaths(device: TestDevice) {
  const requests = recordRequests(device);
  return () => requests.map(({ path }) => path);
}

test('the session survives a restart with no signal, and tokens rest only in the keychain', async () => {
  const { device, client, id } = await signUpOnDevice();
  device.network.setConnected(false);
  await client.close();
  const restarted = openApp(device);
  await expect.poll(() => sessionOf(restarted)).toMatchObject({ profile: { id }, expired: false });
  expect([...device.secrets.entries].join()).toContain('refresh_token');
  expect([...device.quickStore.entries].join()).not.toContain('token');
});

test('requests that meet a 401 together share one refresh', async () => {
  const { device, client, id } = await signUpOnDevice();
  const paths = watchPaths(device);
  await server.expireAccessTokens();
  const read = () => client.session.apiFor(id).request({ method: 'GET', path: '/account' });
  await Promise.all([read(), read(), read()]);
  expect(paths().filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('an expired session keeps taking work, and sends it after the next sign-in', async () => {
  const { client, form, id } = await signUpOnDevice();
  await server.db.deleteFrom('sessions').where('user_id', '=', id).execute();
  await addPlan(client);
  await expect.poll(() => sessionOf(client)).toMatchObject({ state: 'signedIn', expired: true });
  await addPlan(client);
  await client.session.signIn(form);
  await expect.poll(plansOf(id)).toHaveLength(2);
});

test('a profile changed offline shows at once and is sent later', async () => {
  const { device, client, id } = await signUpOnDevice();
  device.network.setConnected(false);
  await client.session.changeProfile({ units: 'km' });
  await client.session.changeProfile({ display_name: ' Ann  Lee ' });
  const changed = { units: 'km', display_name: 'Ann Lee' };
  expect(sessionOf(client)).toMatchObject({ profile: changed });

  device.network.setConnected(true);
  await expect.poll(() => accountOf(client).sync.countUnsent()).toBe(0);
  const stored = server.db.selectFrom('profiles').selectAll().where('id', '=', id);
  expect(await stored.execute()).toMatchObject([changed]);
});

test('a follower’s units need no account, and carry into a new one', async () => {
  const device = createTestDevice(server.url);
  onTestFinished(device.dispose);
  const { session, store } = openApp(device);
  await session.changeProfile({ units: 'km' });
  expect(store.get(session.unitsAtom)).toBe('km');
  expect((await session.signUp(newForm())).profile.units).toBe('km');
});

test('confirming where one signed up keeps the password, even on a lapsed token', async () => {
  const { client, form } = await signUpOnDevice();
  const { code } = await server.inbox.next(form.email);
  await server.expireAccessTokens();
  await client.session.redeemCode({ email: form.email, code });
  expect(sessionOf(client)).toMatchObject({
    profile: { email_confirmed: true, has_password: true },
  });
});

describe('signing out', () => {
  test('works offline in every tab, and ends the session once there is signal', async () => {
    const { device, client, id } = await signUpOnDevice();
    const otherTab = openApp(device);
    await expect.poll(() => sessionOf(otherTab).state).toBe('signedIn');
    device.network.setConnected(false);
    await client.session.signOut();
    await expect.poll(() => sessionOf(otherTab).state).toBe('signedOut');

    device.network.setConnected(true);
    await expect.poll(rowsOf('sessions', id)).toEqual([]);
    await expect.poll(() => device.secrets.entries.size).toBe(0);
  });

  test('keeps unsent work for its own account, and never sends it as another’s', async () => {
    const { device, client, form, id } = await signUpOnDevice();
    device.network.setConnected(false);
    await addPlan(client);
    await client.session.signOut();
    device.network.setConnected(true);

    const other = (await client.session.signUp(newForm())).profile;
    await addPlan(client);
    await expect.poll(plansOf(other.id)).toHaveLength(1);
    expect(await plansOf(id)()).toEqual([]);

    await client.session.signIn(form);
    await expect.poll(plansOf(id)).toHaveLength(1);
    expect(await plansOf(other.id)()).toHaveLength(1);
  });
});

test('deleting the account wipes the device, also after a lost reply', async () => {
  const { device, client, form, id } = await signUpOnDevice();
  await addPlan(client);
  await expect.poll(plansOf(id)).toHaveLength(1);
  device.network.intercept((url, init) => fetch(url, init).then(() => Promise.reject(new Error())));
  client.usage.track('plan_created');
  await expect(client.session.deleteAccount()).rejects.toThrow(OfflineError);
  device.network.intercept(null);
  await client.session.deleteAccount();

  const stored = () => [...device.quickStore.entries, ...device.secrets.entries].join();
  await expect.poll(stored).not.toContain(id);
  expect(stored()).not.toContain(form.email);
  const database = await (await device.sql.open(accountDatabaseName(id))).acquire();
  expect(await database.execute('SELECT name FROM sqlite_master', [])).toEqual([]);
  await expect(client.session.sendConfirmation()).rejects.toThrow(SessionExpiredError);
});

describe('usage data', () => {
  test('goes after the runner’s own work', async () => {
    const { device, client, id } = await signUpOnDevice();
    device.network.setConnected(false);
    const paths = watchPaths(device);
    client.usage.track('plan_exported');
    await addPlan(client);
    device.network.setConnected(true);
    await expect.poll(rowsOf('usage_events', id)).toMatchObject([{ name: 'plan_exported' }]);
    expect(paths().join(' ')).toMatch(/^(?!.*\/usage.*\/commands).*\/commands.*\/usage/);
  });

  test('is neither kept nor sent once switched off', async () => {
    const { device, client } = await signUpOnDevice();
    device.network.setConnected(false);
    const paths = watchPaths(device);
    client.usage.track('plan_created');
    await client.session.changeProfile({ share_usage: false });
    client.usage.track('plan_shared');
    device.network.setConnected(true);
    await expect.poll(() => [...device.quickStore.entries].join()).not.toContain('plan_');
    expect(paths()).not.toContain('/usage');
  });
});
