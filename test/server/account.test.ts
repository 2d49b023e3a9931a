import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { USAGE_EVENTS } from '@pace/core/usage/events';
import { digest } from '@pace/server/secrets';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { arrive, start } from '../support/commands';
import { dumpDatabase, tablesHolding } from '../support/dumpDatabase';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { sharePlan } from '../support/sharing';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const usageEvent = (overrides = {}) => ({
  id: randomUUID(),
  name: 'plan_created',
  occurred_on: '2027-06-26',
  ...overrides,
});

describe('the profile', () => {
  test('changes only the fields that are the user’s to change, and cleans the name', async () => {
    const { call, email } = await server.signUp();
    await call('PATCH', '/account', { units: 'km', email: 'x@example.com', password_hash: 'x' });
    const { body } = await call('PATCH', '/account', { display_name: ' Zoë\u0000\n<b>\ud83d ' });
    expect(body.profile).toMatchObject({ email, units: 'km', display_name: 'Zoë <b>' });
    expect((await call('PATCH', '/account', {})).body).toEqual(body);
    expect((await call('PATCH', '/account', { units: 'furlongs' })).status).toBe(400);
  });
});

describe('usage data', () => {
  const storedFor = ({ id }: TestUser) =>
    server.db.selectFrom('usage_events').selectAll().where('user_id', '=', id).execute();

  test('keeps each listed event once, and nothing else', async () => {
    const user = await server.signUp();
    const event = usageEvent();
    const odd = [
      usageEvent({ name: 'typed' }),
      usageEvent({ occurred_on: '2027-02-30' }),
      null,
      {},
    ];
    const events = [{ ...event, plan_name: 'private' }, ...odd];
    expect((await user.call('POST', '/usage', { events })).status).toBe(204);
    await user.call('POST', '/usage', { events });
    expect(await storedFor(user)).toEqual([{ ...event, user_id: user.id }]);
  });

  test('the docs name every event, and their queries count them', async () => {
    const doc = readFileSync('docs/privacy.md', 'utf8');
    const names = Object.keys(USAGE_EVENTS);
    expect(names.filter((name) => !doc.includes(name))).toEqual([]);

    const occurred_on = new Date().toISOString().slice(0, 10);
    const events = names.map((name) => usageEvent({ name, occurred_on }));
    await server.db.deleteFrom('usage_events').execute();
    await (await server.signUp()).call('POST', '/usage', { events });
    const queries = doc.match(/^SELECT[^;]+/gm) ?? [];
    const results = await Promise.all(queries.map((query) => sql.raw(query).execute(server.db)));
    expect(results.map(({ rows }) => rows[0])).toMatchObject([
      { name: 'plan_created', times: 1, runners: 1 },
      { runners: 1 },
      { planned: 1, started: 1, ended: 1 },
    ]);
  });

  test('switching it off erases what there is, and stops other devices too', async () => {
    const user = await server.signUp();
    await user.call('POST', '/usage', { events: [usageEvent()] });
    await user.call('PATCH', '/account', { share_usage: false });
    await user.call('POST', '/usage', { events: [usageEvent()] });
    expect(await storedFor(user)).toEqual([]);
  });
});

describe('deleting an account', () => {
  const shareLiveRace = (user: TestUser) =>
    sharePlan(user, start(), arrive(1, 180), { ...arrive(1, 185), kind: 'departure' });

  /** The counts for a network address, and pg-boss's own upkeep, belong to no account. */
  async function dumpWhatUsersOwn() {
    const tables = Object.entries(await dumpDatabase(server.db));
    return tables.filter(([name]) => /^public\.(?!throttles)/.test(name));
  }

  test('leaves no row in any table, cuts followers off and touches nobody else', async () => {
    const friend = await server.signUp();
    const friendsRace = await shareLiveRace(friend);
    await expect.poll(() => tablesHolding(server.db, ',mail,')).toEqual([]);
    const before = await dumpWhatUsersOwn();

    const user = await server.signUp({ display_name: 'Leaving Runner' });
    const { id, email, password, call } = user;
    const { plan, code } = await shareLiveRace(user);
    await friend.call('PUT', `/shares/${code}/follows/${randomUUID()}`);
    await call('PUT', `/shares/${friendsRace.code}/follows/${randomUUID()}`);
    await call('PUT', `/race-requests/${randomUUID()}`, {
      race_name: 'Made-Up Fell Race',
      year: 2026,
      distance_label: '50K',
      source_note: 'The club’s results page',
      splits_confirmed: true,
    });
    await call('POST', '/usage', { events: [usageEvent()] });
    await call('POST', '/sync/tickets');
    await server.call('POST', '/auth/login', { email, password });
    await server.call('POST', '/auth/reset-link', { email });
    const dashboard = new WebSocket(`${server.url}/shares/${code}/stream`);
    await once(dashboard, 'message');

    const traces = [id, email, digest(id), digest(email), plan.id, code, 'Leaving Runner'];
    expect(await tablesHolding(server.db, ...traces)).toEqual(
      expect.arrayContaining([
        ...['profiles', 'sessions', 'mailed_codes', 'throttles', 'usage_events', 'race_requests'],
        ...['plans', 'plan_splits', 'check_ins', 'departures', 'shares', 'crew_links', 'follows'],
      ]),
    );

    const [reply] = await Promise.all([call('DELETE', '/account'), once(dashboard, 'close')]);
    expect(reply.status).toBe(204);
    expect(await tablesHolding(server.db, ...traces)).toEqual([]);
    expect(await dumpWhatUsersOwn()).toEqual(before);
    expect((await server.call('GET', `/shares/${code}`)).status).toBe(403);
    expect((await server.signUp({ email })).id).not.toBe(id);
  });

  test('succeeds again when the reply was lost, but never on an id alone', async () => {
    const { id, call } = await server.signUp();
    const named = { 'x-pace-account': id };
    expect((await server.call('DELETE', '/account', undefined, named)).status).toBe(401);
    expect((await call('DELETE', '/account', undefined, named)).status).toBe(204);
    expect((await call('DELETE', '/account', undefined, named)).status).toBe(204);
  });
});
