import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bundledCourse, catalogOf } from '../support/catalog';
import { arrive, create, everyChange, makeCommand, start } from '../support/commands';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { changePlan } from '../support/serverPlans';
import { sharePlan } from '../support/sharing';

const SLUG = 'western-states-100';
const ODD_VALUES = [undefined, null, true, -1e308, 0.5, 'a\0b', '\ud83d', [[]], { toString: 1 }];
const ODD_SEGMENTS = ['%00', '%ED%A0%BD', '__proto__', "'", 'x'.repeat(300), 'F'.repeat(32)];

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer({ catalog: catalogOf(SLUG) });
  user = await server.signUp();
});
afterAll(() => server.close());

/** The value with one part replaced, for every part and every odd value. A list's first item stands for all. */
function spoilings(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return [...ODD_VALUES, ...spoilings(value[0]).map((first) => [first, ...value.slice(1)])];
  }
  if (typeof value !== 'object' || value === null) return ODD_VALUES;
  const fields = Object.entries(value).flatMap(([key, field]) =>
    spoilings(field).map((spoilt) => ({ ...value, [key]: spoilt })),
  );
  return [...ODD_VALUES, { ...value, 'a\0b': 1 }, ...fields];
}

function push(planId: string, commands: unknown[]) {
  return user.call('POST', `/plans/${planId}/commands`, { commands });
}

test('no odd field in a body makes the server fail', async () => {
  const { plan, secret } = await sharePlan(user);
  const planId = plan.id;
  const [email, code, password] = ['odd@example.com', '12345678', 'password'];
  const request = { race_name: 'R', year: 2027, distance_label: '50K', source_note: 'Timer' };
  const bodies = {
    'POST /auth/sign-up': { email, password, display_name: 'A', units: 'km' },
    'POST /auth/login': { email, password },
    'POST /auth/magic-link': { email },
    'POST /auth/code': { email, code },
    'POST /auth/reset-link': { email },
    'POST /auth/reset': { email, code, password },
    'POST /auth/refresh': { refresh_token: 'x' },
    'POST /auth/logout': { refresh_token: 'x' },
    'PATCH /account': { display_name: 'A', units: 'km', share_usage: true },
    'POST /account/confirm': { code },
    'POST /account/password': { current_password: 'x', password },
    'POST /usage': { events: [{ id: planId, name: 'plan_created', occurred_on: '2027-06-26' }] },
    'POST /plans/generate': {
      course_id: (await bundledCourse(SLUG)).course.id,
      mode: 'percentile',
      value: 50,
    },
    'POST /sync/pull': { plans: [{ id: planId, tag: '1' }] },
    'POST /crew-link/commands': { member: { key: planId, name: 'A' }, commands: [] },
    [`POST /plans/${planId}/commands`]: { commands: [] },
    [`PUT /race-requests/${planId}`]: { ...request, splits_confirmed: true },
  };
  for (const [route, sound] of Object.entries(bodies)) {
    const [method, path] = route.split(' ');
    for (const body of spoilings(sound)) {
      const { status } = await user.call(method, path, body, { 'x-crew-secret': secret });
      expect(status, `${route} ${JSON.stringify(body)}`).toBeLessThan(500);
    }
  }
});

test('no odd id in an address or a header makes the server fail', async () => {
  const { plan, code } = await sharePlan(user);
  const { id } = plan;
  const routes = [
    'GET /catalog/courses/*',
    'GET /catalog/courses/*/history',
    'POST /plans/*/commands',
    'GET /plans/*/links',
    `PUT /plans/${id}/links/*`,
    `DELETE /plans/${id}/links/*`,
    'PUT /race-requests/*',
    'GET /shares/*',
    `GET /shares/${code}?follow=*&follow=*`,
    `PUT /shares/*/follows/${id}`,
    `PUT /shares/${code}/follows/*`,
    'DELETE /follows/*',
    'GET /crew-link',
  ];
  for (const route of routes) {
    for (const odd of ODD_SEGMENTS) {
      const [method, path] = route.replaceAll('*', odd).split(' ');
      const body = method === 'GET' ? undefined : { commands: [] };
      const reply = await user.call(method, path, body, { 'x-crew-secret': odd });
      expect(String(reply.status), path).toMatch(/^4/);
      expect(reply.body.error.message, path).toBeTypeOf('string');
    }
  }
});

test('a command with an odd field gets a verdict, so it never blocks the outbox', async () => {
  const plan = await changePlan(user, randomUUID(), create(), start(), arrive(1, 170));
  const { 'plan.create': creation, ...changes } = everyChange(plan);
  for (const change of Object.values(changes)) {
    const commands = spoilings(change).map((spoilt) => makeCommand(spoilt, { plan_id: plan.id }));
    expect((await push(plan.id, commands)).body.verdicts).toHaveLength(commands.length);
  }
  for (const spoilt of spoilings(creation)) {
    const plan_id = randomUUID();
    const { status } = await push(plan_id, [makeCommand(spoilt, { plan_id })]);
    expect(status, JSON.stringify(spoilt)).toBe(200);
  }
});
