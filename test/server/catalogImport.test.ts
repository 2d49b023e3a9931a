import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { CourseData } from '@pace/core/catalog/types';
import { generatePlan } from '@pace/core/pacing/generate';
import { newPlanContent, toPlanCourse } from '@pace/core/plan/create';
import { formatClock } from '@pace/core/time/format';
import { writeBundle } from '@pace/server/catalog/bundle';
import { importCourse } from '@pace/server/catalog/importCourse';
import { describeZone } from '@pace/server/catalog/raceZone';
import { seedCatalog } from '@pace/server/catalog/seed';
import { loadPlan } from '@pace/server/sync/loadPlan';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { withDatabaseName } from '../../dev/database';
import { catalogOf } from '../support/catalog';
import { writeMadeUpCourse, type MadeUpCourse } from '../support/madeUpCourse';
import { SCHEDULE } from '../support/planChecks';
import { startTestServer, type TestServer } from '../support/server';
import { changePlan, runRace } from '../support/serverPlans';

let server: TestServer;
let scratchDir: string;

beforeAll(async () => {
  server = await startTestServer({ catalog: catalogOf('occ') });
  scratchDir = await mkdtemp(join(tmpdir(), 'pace-courses-'));
});
afterAll(() => Promise.all([server.close(), rm(scratchDir, { recursive: true })]));

const load = async (course: MadeUpCourse) =>
  importCourse(server.db, await writeMadeUpCourse(scratchDir, course));
const served = async (slug: string): Promise<CourseData> =>
  (await server.call('GET', `/catalog/courses/${slug}`)).body;
const stationIdsOf = async (slug: string) =>
  (await served(slug)).course.stations.map(({ id }) => id);

function runCommand(args: string[], databaseUrl = server.databaseUrl) {
  const script = ['--import', 'tsx', 'apps/server/src/commands/catalog.ts'];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return promisify(execFile)(process.execPath, [...script, ...args], { env }).catch(
    (error) => error,
  );
}

test('real results replace composites on a running server, and no later start undoes that', async () => {
  const { id } = (await served('occ')).course;
  expect((await load({ slug: 'occ' })).outcome).toBe('updated');
  await seedCatalog(server.db, catalogOf('occ'));
  const imported = await served('occ');
  expect(imported).toMatchObject({
    course: { id, gain_m: null },
    rows: { runner_count: Array(61).fill(1) },
  });

  expect((await load({ slug: 'occ' })).outcome).toBe('unchanged');
  expect(await served('occ')).toEqual(imported);
});

test('stations keep their ids when added to, renamed, moved or removed, and plans stay as they were', async () => {
  const slug = 'rerouted';
  await load({ slug });
  const [lakesOut, pass, lakesBack, finish] = await stationIdsOf(slug);
  expect(lakesOut).not.toBe(lakesBack);

  const { course, rows } = await served(slug);
  const content = newPlanContent(course, {
    ...generatePlan(course, rows, { mode: 'time', value: 720 }),
    ...SCHEDULE,
  });
  const user = await server.signUp();
  const create = () =>
    changePlan(user, randomUUID(), { type: 'plan.create', course: toPlanCourse(course), content });
  const plans = [
    await create(),
    await runRace(user, await create(), { stationCount: 4, outcome: 'finished' }),
    await runRace(user, await create(), { stationCount: 2 }),
  ];

  await load({
    slug,
    stations: [
      ['Outward Bound', 10],
      ['Hopeless', 40],
      ['Twin Lakes', 63],
      ['Finish', 82],
    ],
  });
  const [added, ...kept] = await stationIdsOf(slug);
  expect(kept).toEqual([pass, lakesBack, finish]);
  expect(added).not.toBe(lakesOut);
  for (const plan of plans) expect((await loadPlan(server.db, plan.id))?.plan).toEqual(plan);
});

test('an inactive race stays so when it is imported again, even under another name', async () => {
  await load({ slug: 'closed', race: 'Closed Trail' });
  await server.db
    .updateTable('races')
    .set({ active: false })
    .where('name', '=', 'Closed Trail')
    .execute();
  await load({ slug: 'closed', race: 'Closed Trail', finisherCount: 31 });
  await load({ slug: 'closed', race: 'Closed Ultra' });
  const { races } = (await server.call('GET', '/catalog')).body;
  expect(races.filter(({ name }) => name.startsWith('Closed'))).toMatchObject([
    { name: 'Closed Ultra', active: false },
  ]);
});

test('heights from a GPS track are stored in whole metres', async () => {
  const dir = await writeMadeUpCourse(scratchDir, {
    slug: 'hilly',
    stations: [
      ['Mill', 30],
      ['Finish', 70],
    ],
  });
  await writeFile(join(dir, 'stations.csv'), 'name,cum_km,seg_gain_m\nMill,30,410.6\nFinish,70,0');
  await importCourse(server.db, dir);
  expect((await served('hilly')).course.gain_m).toBe(411);
});

test('a folder whose name would break an address is refused', async () => {
  await expect(load({ slug: 'race#2' })).rejects.toThrow('Name the folder');
});

test('a failure at the last write leaves the course as it was', async () => {
  await load({ slug: 'whole' });
  const before = await served('whole');
  await sql`ALTER TABLE historical_splits ADD CONSTRAINT broken CHECK (false) NOT VALID`.execute(
    server.db,
  );
  await expect(
    load({
      slug: 'whole',
      stations: [
        ['Mill', 30],
        ['Finish', 70],
      ],
    }),
  ).rejects.toThrow('broken');
  await sql`ALTER TABLE historical_splits DROP CONSTRAINT broken`.execute(server.db);
  expect(await served('whole')).toEqual(before);
});

test('a bundle holds composites, and is the same when made again from itself', async () => {
  const dir = join(scratchDir, 'bundle');
  const read = () => readFile(join(dir, 'courses/bundled.json'), 'utf8');
  await load({ slug: 'bundled' });
  await writeBundle(server.db, dir);
  const first = await read();
  expect(JSON.parse(first).rows.finish_min).toHaveLength(12);

  await server.db.deleteFrom('courses').where('slug', '=', 'bundled').execute();
  await seedCatalog(server.db, (await import(join(dir, 'index.js'))).bundledCatalog);
  await writeBundle(server.db, dir);
  expect(await read()).toBe(first);
});

test('the command reports progress and impossible times, and goes on past a refused course', async () => {
  const dir = join(scratchDir, 'several');
  const finishesOnly = await writeMadeUpCourse(dir, { slug: 'a-bad' });
  await writeFile(
    join(finishesOnly, 'results-2026.csv'),
    'gender,status,finish\nF,finished,12:00:00',
  );
  await writeMadeUpCourse(dir, {
    slug: 'b-good',
    extraRows: ['M,finished,12:00:00,2:30:00,87691:49:00,8:40:00'],
  });
  await writeMadeUpCourse(dir, { slug: 'c-thin', finisherCount: 4 });

  const { code, stdout, stderr } = await runCommand(['import', dir, '--verbose']);
  expect(stdout).toContain('[2/3] b-good: added, 62 finishers, 4 stations');
  expect(stdout).toContain('2026 runner 62: Hope Pass arrival 87691:49 is out of order');
  expect(stderr).toMatch(/a-bad.*split.*\n.*c-thin.*at least 5 finishers/);
  expect([code, (await server.call('GET', '/catalog/courses/a-bad')).status]).toEqual([1, 404]);
});

test('the command reads a file with no database, and says so when it needs one', async () => {
  const dir = await writeMadeUpCourse(scratchDir, { slug: 'timer' });
  const missingUrl = withDatabaseName(server.databaseUrl, 'pace_test_missing');
  const [read, imported] = await Promise.all([
    runCommand(['read', join(dir, 'results-2026.csv'), '--course', dir], missingUrl),
    runCommand(['import', dir], missingUrl),
  ]);
  expect(read.stdout).toMatch(
    /^gender,status,finish,Twin Lakes,Hope Pass,Twin Lakes\r?\nF,finished,10:00:00,/,
  );
  expect(imported).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot reach.*DATABASE_URL.*\n$/),
  });
});

test.each([
  ['America/Los_Angeles', '2027-11-07T08:59:00.000Z', '01:59'],
  ['America/Los_Angeles', '2027-11-07T09:00:00.000Z', '01:00'],
  ['Australia/Sydney', '2050-12-01T00:00:00.000Z', '11:00'],
])('the offsets of %s show %s as %s', (name, at, clock) => {
  expect(formatClock(at, describeZone(name), false)).toBe(clock);
});
