import { randomUUID } from 'node:crypto';
import { replayCommands } from '@pace/core/sync/applyCommand';
import { SYNC_LIMITS } from '@pace/core/sync/limits';
import { RUNNER } from '@pace/core/sync/records';
import { loadPlan } from '@pace/server/sync/loadPlan';
import { purgeDeletedPlans } from '@pace/server/sync/purge';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  arrive,
  create,
  DELETE_DRAFT,
  DNF,
  edit,
  makeCommand,
  remove,
  start,
} from '../support/commands';
import { startTestServer, type TestServer, type TestUser } from '../support/server';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signUp();
});
beforeEach(() =>
  server.db
    .deleteFrom('plans')
    .execute()
    .then(() => {}),
);
afterAll(() => server.close());

function newPlan() {
  const id = randomUUID();
  const command = (change) => makeCommand(change, { plan_id: id });
  const post = (...commands) => user.call('POST', `/plans/${id}/commands`, { commands });
  async function send(...commands) {
    const { verdicts, current } = (await post(...commands)).body;
    return { ...current, verdicts: verdicts.map(({ verdict }) => verdict) };
  }
  return { id, command, post, send, run: (...changes) => send(...changes.map(command)) };
}

/** By the database's clock, which dates a deletion. */
async function purgeAfterDays(days) {
  const { rows } = await sql`SELECT now() + make_interval(days => ${days}) AS later`.execute(
    server.db,
  );
  await purgeDeletedPlans(server.db, rows[0].later);
}

test('the tables give back exactly the plan that a device works out', async () => {
  const { id, command, send } = newPlan();
  const departure = { ...arrive(1, 175), kind: 'departure', at: '2027-06-26T14:55:07.120Z' };
  const commands = [create(), start(), arrive(2, 470), arrive(1, 170), departure, DNF].map(command);
  const { plan } = await send(...commands);
  expect(plan).toEqual({ ...replayCommands(null, commands, RUNNER), updated_at: plan.updated_at });

  const splits = plan.splits.map((split) => ({ ...split, note: 'Ice', stop_min: 4 }));
  const { verdicts, ...edited } = await send(command(edit(plan, { splits })));
  expect(edited.plan.splits).toEqual(splits);
  expect(await loadPlan(server.db, id)).toEqual(edited);
});

test('a retry after a lost reply changes nothing and shows no conflict', async () => {
  const { command, send, run } = newPlan();
  const first = command(edit((await run(create())).plan, { name: 'First' }));
  const second = await run(edit((await send(first)).plan, { name: 'Second' }));
  expect(await send(first)).toEqual(second);
});

test('the same check-in sent many times at once is stored once', async () => {
  const { command, send, run } = newPlan();
  await run(create(), start());
  const tap = command(arrive(1, 170));
  const replies = await Promise.all([send(tap, tap), send(tap), send(tap)]);
  expect(new Set(replies.flatMap(({ verdicts }) => verdicts))).toEqual(new Set(['applied']));
  expect(await server.db.selectFrom('check_ins').select('id').execute()).toEqual([{ id: tap.id }]);
});

test('an undone check-in leaves the server, and a late retry does not bring it back', async () => {
  const { command, send, run } = newPlan();
  await run(create(), start());
  const tap = command(arrive(1, 170));
  await send(tap);
  await run(remove(tap.id));
  expect((await send(tap)).plan.check_ins).toEqual([]);
  expect(await server.db.selectFrom('check_ins').select('id').execute()).toEqual([]);
});

test('a malformed, misaddressed or conflicting command holds up none behind it', async () => {
  const { command, send, run } = newPlan();
  const { plan } = await run(create(), start());
  await run(edit(plan, { name: 'Renamed on the website' }));
  const reply = await send(
    null,
    command({ ...arrive(1, 170), at: 'noon\u0000' }),
    command({ ...create(), content: { splits: [null] } }),
    makeCommand(arrive(1, 170)),
    command(edit(plan, { name: 'Stale' })),
    command(arrive(1, 171)),
  );
  expect(reply.verdicts).toEqual([...Array(4).fill('rejected'), 'conflict', 'applied']);
  expect(reply.plan.check_ins).toHaveLength(1);
});

test.each([
  ['=SUM(A1)', '=SUM(A1)'],
  ['<b>x</b>', '<b>x</b>'],
  ["'); DROP TABLE plans; --", "'); DROP TABLE plans; --"],
  ['A\u0000 goal \ud83c', 'A goal'],
])('a plan named %j syncs', async (name, stored) => {
  const { id, run } = newPlan();
  await run(create({ name }));
  expect((await loadPlan(server.db, id))?.plan.name).toBe(stored);
});

test('of two plans that go live at once, one is held until the other ends', async () => {
  const plans = [newPlan(), newPlan()];
  const batches = plans.map(({ command }) => [create(), start(), arrive(1, 170)].map(command));
  const replies = await Promise.all(plans.map(({ send }, index) => send(...batches[index])));
  const held = replies.findIndex(({ plan }) => plan.status === 'draft');
  expect(replies[held].verdicts).toEqual(['applied', 'held', 'held']);

  await plans[1 - held].run(DNF);
  const { plan } = await plans[held].send(...batches[held]);
  expect(plan).toMatchObject({ status: 'live', check_ins: [{ id: batches[held][2].id }] });
});

test('a race run offline brings back the plan that was deleted meanwhile; an edit does not', async () => {
  const { run } = newPlan();
  const { plan } = await run(create());
  await run(DELETE_DRAFT);
  expect(await run(edit(plan, { name: 'Late' }), create())).toEqual({
    verdicts: ['rejected', 'rejected'],
  });
  expect((await run(start(), arrive(1, 170))).plan.check_ins).toHaveLength(1);
});

test('a deleted plan is purged after 30 days, and a late retry does not recreate it', async () => {
  const { command, send, run } = newPlan();
  const kept = await newPlan().run(create());
  const creation = command(create());
  await send(creation);
  await run(DELETE_DRAFT);
  const storedIds = () =>
    server.db.selectFrom('plan_splits').select('plan_id').distinct().execute();

  await purgeAfterDays(29);
  expect(await storedIds()).toHaveLength(2);
  await purgeAfterDays(31);
  expect(await send(creation)).toEqual({ verdicts: ['applied'] });
  expect(await storedIds()).toEqual([{ plan_id: kept.plan.id }]);
  const { rows } = await sql`SELECT name FROM pgboss.schedule`.execute(server.db);
  expect(rows).toContainEqual({ name: 'purge-deleted-plans' });
});

test('a pull gives only what differs, and names what is gone', async () => {
  const plans = [newPlan(), newPlan(), newPlan()];
  const known = await Promise.all(
    plans.map(async ({ id, run }) => ({ id, tag: (await run(create())).tag })),
  );
  const { verdicts, ...started } = await plans[1].run(start());
  await plans[2].run(DELETE_DRAFT);

  expect((await user.call('POST', '/sync/pull', { plans: known })).body).toEqual({
    changes: [
      { id: plans[1].id, current: started },
      { id: plans[2].id, current: null },
    ],
    digest: String(Number(known[0].tag) + Number(started.tag)),
  });
  expect((await user.call('GET', '/sync/tags')).body.plans).toEqual([
    { id: plans[1].id, tag: started.tag },
    known[0],
  ]);
});

test('a request past a limit is refused with the limit', async () => {
  const { post } = newPlan();
  const tooMany = await post(...Array(SYNC_LIMITS.commandsPerRequest + 1).fill({}));
  expect(tooMany).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('500') } },
  });
  const plans = Array(SYNC_LIMITS.plansPerPull + 1).fill({ id: randomUUID(), tag: null });
  expect((await user.call('POST', '/sync/pull', { plans })).body.error.message).toContain('25');
  expect((await user.call('POST', '/plans/7/commands', { commands: [] })).status).toBe(400);
});
