import { randomUUID } from 'node:crypto';
import { formatShareCode } from '@pace/core/sharing/links';
import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import type { PlanChange } from '@pace/core/sync/commands';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  arrive,
  create,
  DNF,
  edit,
  everyChange,
  makeCommand,
  remove,
  start,
} from '../support/commands';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { openStream, sharePlan, type SharedPlan } from '../support/sharing';

let server: TestServer;
let runner: TestUser;
let shared: SharedPlan;

beforeAll(async () => void (server = await startTestServer({ env: { LOG_LEVEL: 'debug' } })));
afterAll(() => server.close());
beforeEach(async () => {
  runner = await server.signUp({ display_name: 'Zoë' });
  shared = await sharePlan(runner);
});

const ANA = { key: randomUUID(), name: 'Ana' };
const readView = async () => (await server.call('GET', `/shares/${shared.code}`)).body.view;
const stamped = (change: PlanChange) => makeCommand(change, { plan_id: shared.plan.id });

function pushAsCrew(changes: PlanChange[], { member = ANA, secret = shared.secret } = {}) {
  const body = { member, commands: changes.map(stamped) };
  return server.call('POST', '/crew-link/commands', body, { [CREW_SECRET_HEADER]: secret });
}

async function crewOutcomes(...args: Parameters<typeof pushAsCrew>) {
  const { verdicts } = (await pushAsCrew(...args)).body;
  return verdicts.map(({ verdict, reason }: Record<string, string>) => reason ?? verdict);
}

describe('the runner’s links', () => {
  test('are made once however often they are asked for, and anew after a revoke', async () => {
    await shared.revoke('follow');
    const make = () => runner.call('PUT', `/plans/${shared.plan.id}/links/follow`);
    const codes = (await Promise.all([make(), make(), make()])).map(({ body }) => body.code);
    expect(new Set(codes).size).toBe(1);
    expect(codes[0]).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    expect(codes[0]).not.toBe(shared.code);
    expect((await shared.readLinks()).crew_secret).toBe(shared.secret);
  });

  test('cannot be read, made or revoked by anybody else', async () => {
    const stranger = await server.signUp();
    const path = `/plans/${shared.plan.id}/links`;
    for (const [method, suffix] of [
      ['GET', ''],
      ['PUT', '/crew'],
      ['DELETE', '/follow'],
    ] as const) {
      expect((await stranger.call(method, path + suffix)).status).toBe(404);
      expect((await server.call(method, path + suffix)).status).toBe(401);
    }
    expect((await shared.readLinks()).code).toBe(shared.code);
  });

  test('survive a return to draft', async () => {
    await shared.change(start(), { type: 'race.return_to_draft', seen_record_ids: [] });
    expect((await readView()).plan.status).toBe('draft');
  });

  test('list a guest for each device, and an account once by its display name', async () => {
    const coach = await server.signUp({ display_name: 'Coach Kim' });
    const [guestId, coachId] = [randomUUID(), randomUUID()];
    const join = ({ call }: Pick<TestUser, 'call'>, id: string) =>
      call('PUT', `/shares/${shared.code}/follows/${id}`);
    await join(server, guestId);
    await join(server, guestId);
    await join(coach, coachId);
    await join(coach, randomUUID());
    await server.call('DELETE', `/follows/${coachId}`);
    expect((await shared.readLinks()).followers).toEqual([
      { display_name: null, joined_at: expect.any(String) },
      { display_name: 'Coach Kim', joined_at: expect.any(String) },
    ]);

    await server.call('DELETE', `/follows/${guestId}`);
    await coach.call('DELETE', `/follows/${coachId}`);
    expect((await shared.readLinks()).followers).toEqual([]);
  });
});

describe('a read-only code', () => {
  test('gives the same body by poll and by socket, however it is typed', async () => {
    const typed = formatShareCode(shared.code).toLowerCase();
    const stream = await openStream(`${server.url}/shares/${typed}/stream`);
    const { body } = await server.call('GET', `/shares/${typed.replace('-', '%20')}`);
    expect(stream.messages).toEqual([{ ...body, server_time: expect.any(String) }]);
    expect(body.view).toMatchObject({ runner_name: 'Zoë', plan: shared.plan });
  });

  test('writes nothing, by any way in', async () => {
    const before = await readView();
    const commands = [stamped(start())];
    const stream = await openStream(`${server.url}/shares/${shared.code}/stream`);
    stream.socket.send(JSON.stringify({ commands }));
    const asSession = { authorization: `Bearer ${shared.code}` };
    const replies = [
      await pushAsCrew([start()], { secret: shared.code }),
      await server.call('POST', `/plans/${shared.plan.id}/commands`, { commands }, asSession),
      await server.call('POST', `/shares/${shared.code}`, { commands }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 401, 404]);
    expect(await readView()).toEqual(before);
  });
});

test('no reply to a follower holds an address, another plan or the crew link', async () => {
  const other = await sharePlan(runner);
  await other.change(edit(other.plan, { name: 'Private goal' }));
  await pushAsCrew([start(), arrive(2, 480)]);
  const fan = await server.signUp();
  const replies = JSON.stringify([
    (await fan.call('PUT', `/shares/${shared.code}/follows/${randomUUID()}`)).body,
    (await fan.call('GET', '/follows')).body,
    await readView(),
    (await openStream(`${server.url}/shares/${shared.code}/stream`)).messages,
  ]);
  expect(replies).toContain('Ana');
  for (const kept of [
    '@',
    runner.id,
    other.plan.id,
    other.code,
    'Private goal',
    shared.secret,
    ANA.key,
  ]) {
    expect(replies).not.toContain(kept);
  }
});

test('codes and crew secrets stay out of the log', async () => {
  await readView();
  await openStream(`${server.url}/shares/${shared.code}/stream`);
  await openStream(`${server.url}/crew-link/stream`, shared);
  await pushAsCrew([start()]);
  const log = server.logLines.join('');
  expect(log).toContain('/shares/:code');
  expect(log).not.toContain(shared.code);
  expect(log).not.toContain(shared.secret);
});

describe('a crew link', () => {
  test('starts the race, and records arrivals and departures under a name', async () => {
    const left: PlanChange = { ...arrive(2, 485), kind: 'departure' };
    await pushAsCrew([start(), arrive(2, 480), left], {
      member: { ...ANA, name: ' Ana\u0000 \ud83d' },
    });
    const byAna = { role: 'crew', name: 'Ana' };
    expect((await readView()).plan).toMatchObject({
      status: 'live',
      started_by: byAna,
      check_ins: [{ recorded_by: byAna }],
      departures: [{ recorded_by: byAna }],
    });
  });

  test('corrects its own entries and nobody else’s', async () => {
    await shared.change(start(), arrive(1, 180));
    const [runners, anas] = (await pushAsCrew([arrive(2, 480)])).body.current.plan.check_ins;
    const lookAlike = { key: anas.recorded_by.id, name: 'Ana' };
    expect(await crewOutcomes([remove(anas.id)], { member: lookAlike })).toEqual(['not_allowed']);
    expect(
      await crewOutcomes([remove(runners.id), arrive(1, 170, runners.id), arrive(2, 475, anas.id)]),
    ).toEqual(['not_allowed', 'not_allowed', 'applied']);
  });

  test('does nothing else', async () => {
    const plan = await shared.change(start(), arrive(1, 180));
    const { 'race.start': _start, 'record.add': _add, ...others } = everyChange(plan);
    expect(new Set(await crewOutcomes(Object.values(others)))).toEqual(new Set(['not_allowed']));
    expect((await readView()).plan).toEqual(plan);
  });

  test('cannot reach another plan of the same runner', async () => {
    const other = await sharePlan(runner);
    expect(await crewOutcomes([start(), create()], { secret: other.secret })).toEqual([
      'malformed',
      'malformed',
    ]);
    expect((await readView()).plan.status).toBe('draft');
  });

  test('may still send a time after the race has ended', async () => {
    await shared.change(start(), DNF);
    expect(await crewOutcomes([arrive(2, 480)])).toEqual(['applied']);
  });
});

test('a revoked link neither reads nor writes, and answers as an unknown one does', async () => {
  await shared.revoke('crew');
  const crewHeaders = { [CREW_SECRET_HEADER]: shared.secret };
  const replies = [
    await pushAsCrew([start()]),
    await server.call('GET', '/crew-link', undefined, crewHeaders),
  ];
  expect((await readView()).plan).toEqual(shared.plan);

  await shared.revoke('follow');
  replies.push(
    await server.call('GET', `/shares/${shared.code}`),
    await server.call('PUT', `/shares/${shared.code}/follows/${randomUUID()}`),
    await server.call('GET', '/shares/ZZZZZZZZ'),
    await server.call('GET', '/shares/%00'),
    await server.call('GET', '/crew-link'),
  );
  for (const { status, body } of replies) expect([status, body]).toEqual([403, replies[0]!.body]);

  for (const stream of [
    await openStream(`${server.url}/shares/${shared.code}/stream`),
    await openStream(`${server.url}/shares/ZZZZZZZZ/stream`),
    await openStream(`${server.url}/crew-link/stream`, shared),
  ]) {
    await stream.closed;
    expect(stream.messages).toEqual([{ type: 'not_shared' }]);
  }
});
