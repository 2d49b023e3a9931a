import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import type { Plan } from '@pace/core/plan/types';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { arrive, create, everyChange, makeCommand, start } from '../support/commands';
import { dumpDatabase } from '../support/dumpDatabase';
import { startTestServer, type Call, type TestServer, type TestUser } from '../support/server';
import { changePlan, makeLinks, pushChanges } from '../support/serverPlans';

/** Any route that is not listed here must refuse a request with no session. */
const OPEN_ROUTES = [
  'GET /health',
  'GET /monitoring',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /catalog',
  'GET /catalog/courses/:slug',
  'GET /catalog/courses/:slug/history',
  'POST /plans/generate',
  'POST /auth/sign-up',
  'POST /auth/login',
  'POST /auth/magic-link',
  'POST /auth/code',
  'POST /auth/reset-link',
  'POST /auth/reset',
  // These ask for a share code, a crew secret or a ticket instead.
  'GET /shares/:code',
  'GET /shares/:code/stream',
  'PUT /shares/:code/follows/:followId',
  'DELETE /follows/:followId',
  'GET /crew-link',
  'GET /crew-link/stream',
  'POST /crew-link/commands',
  'GET /sync/stream',
];

const PRIVATE = 'Private words';
const RACE_REQUEST = {
  year: 2027,
  distance_label: '50K',
  source_note: 'The timer',
  splits_confirmed: true,
};

const routes: string[] = [];
const ids = { planId: randomUUID(), followId: randomUUID(), id: randomUUID() };
let server: TestServer;
let owner: TestUser;
let plan: Plan;
let secrets: string[];

function listRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') routes.push(`${verb} ${url}`);
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', listRoutes);
  server = await startTestServer();
  unsubscribe('fastify.initialization', listRoutes);

  owner = await server.signUp({ display_name: PRIVATE });
  // The mail's code is stored as it is sent, which would otherwise change rows under a test.
  await server.inbox.next(owner.email);
  plan = await changePlan(owner, ids.planId, create({ name: PRIVATE }), start(), arrive(1, 170));
  const { code, crew_secret } = await makeLinks(owner, plan);
  const follow = await owner.call('PUT', `/shares/${code}/follows/${ids.followId}`);
  const request = await owner.call('PUT', `/race-requests/${ids.id}`, {
    ...RACE_REQUEST,
    race_name: PRIVATE,
  });
  expect([follow.status, request.status]).toEqual([204, 200]);
  secrets = [PRIVATE, owner.email, code, crew_secret];
});
afterAll(() => server.close());

/** Every row of every table that names the owner or their plan. */
async function ownersRows() {
  const rows = Object.values(await dumpDatabase(server.db)).flat();
  return rows.filter((row) => row.includes(owner.id) || row.includes(plan.id)).sort();
}

/** With the owner's ids in the address, and a body that every route finds something in. */
function callWithOwnersIds(call: Call, route: string) {
  const [method, pattern] = route.split(' ');
  const parameters = { ...ids, kind: 'crew', code: 'ABCDEFGH', slug: plan.course.slug };
  const path = pattern.replace(
    /:(\w+)/g,
    (_, name) => parameters[name] ?? expect.fail(`Give :${name} a value`),
  );
  const body = {
    ...RACE_REQUEST,
    race_name: 'Changed',
    display_name: 'Changed',
    id: owner.id,
    user_id: owner.id,
    owner_id: owner.id,
    commands: [makeCommand(arrive(2, 470), { plan_id: plan.id })],
    plans: [{ id: plan.id, tag: null }],
    events: [
      { id: randomUUID(), user_id: owner.id, name: 'plan_created', occurred_on: '2027-06-26' },
    ],
  };
  return call(method, path, method === 'GET' ? undefined : body);
}

function openStream(ticket: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/sync/stream`);
  const notices: unknown[] = [];
  socket
    .on('open', () => socket.send(ticket))
    .on('message', (text) => notices.push(JSON.parse(String(text))));
  return { socket, notices };
}

test('with no session, every route but the open ones refuses, and none gives anything away', async () => {
  const before = await ownersRows();
  const answered: string[] = [];
  for (const route of routes) {
    const { status, body } = await callWithOwnersIds(server.call, route);
    if (status !== 401) answered.push(route);
    for (const secret of secrets) expect(JSON.stringify(body), route).not.toContain(secret);
  }
  expect(answered.sort()).toEqual([...OPEN_ROUTES].sort());
  expect(await ownersRows()).toEqual(before);
});

test("with another user's ids, no route reads or changes what is theirs", async () => {
  const before = await ownersRows();
  let other = await server.signUp();
  for (const route of routes) {
    const { status, body } = await callWithOwnersIds(other.call, route);
    expect(status, route).toBeLessThan(500);
    for (const secret of secrets) expect(JSON.stringify(body), route).not.toContain(secret);
    if ((await other.call('GET', '/account')).status === 401) other = await server.signUp();
  }
  expect(await ownersRows()).toEqual(before);
});

test("every command on another user's plan is rejected, and refused with no session", async () => {
  const before = await ownersRows();
  const other = await server.signUp();
  for (const change of Object.values(everyChange(plan))) {
    expect((await pushChanges(server, plan.id, change)).status).toBe(401);
    expect((await pushChanges(other, plan.id, change)).body).toMatchObject({
      verdicts: [{ verdict: 'rejected', reason: 'plan_gone' }],
      current: null,
    });
  }
  expect(await ownersRows()).toEqual(before);
});

test("the stream takes a ticket once, and tells of nobody else's plans", async () => {
  const other = await server.signUp();
  const { ticket } = (await other.call('POST', '/sync/tickets')).body;
  const { notices } = openStream(ticket);
  await expect.poll(() => notices).toHaveLength(1);
  for (const spent of [ticket, 'made-up']) {
    const refused = openStream(spent);
    await once(refused.socket, 'close');
    expect(refused.notices).toEqual([]);
  }

  await changePlan(owner, plan.id, arrive(2, 470));
  const { id } = await changePlan(other, randomUUID(), create());
  await expect.poll(() => notices).toMatchObject([{ digest: '0' }, { id }]);
});
