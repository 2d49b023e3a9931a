import { randomUUID } from 'node:crypto';
import { generatePlan } from '@pace/core/pacing/generate';
import { readIndex } from '@pace/server/catalog/read';
import { seedCatalog } from '@pace/server/catalog/seed';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bundledCourse, catalogOf } from '../support/catalog';
import { runDocumentedQuery } from '../support/maintainerDoc';
import { startTestServer, type TestServer } from '../support/server';

const SLUG = 'western-states-100';
const bundle = catalogOf(SLUG, 'hardrock-100-cw', 'hardrock-100-ccw');
const { course, rows } = await bundledCourse(SLUG);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  await Promise.all([seedCatalog(server.db, bundle), seedCatalog(server.db, bundle)]);
});
afterAll(() => server.close());

const generate = (more: object = {}) =>
  server.call('POST', '/plans/generate', {
    course_id: course.id,
    mode: 'time',
    value: 1680,
    ...more,
  });
const getCourse = async () => (await server.call('GET', `/catalog/courses/${SLUG}`)).body;

test('seeded twice at once, the server serves just what is bundled', async () => {
  expect((await server.call('GET', '/catalog')).body).toEqual(await bundle.loadIndex());
  expect(await getCourse()).toEqual({ course, rows });
  const { body } = await server.call('GET', `/catalog/courses/${SLUG}/history`);
  expect(body).toEqual({ history: course.history });
});

test.each([
  { mode: 'time', value: 849 },
  { mode: 'time', value: 1800 },
  { mode: 'percentile', value: 50 },
] as const)('$mode $value gives the plan that a device makes offline', async (target) => {
  expect((await generate(target)).body).toEqual(generatePlan(course, rows, target));
});

test.each([
  [{ value: 1801 }, 400, 'from 14:09 to 30:00'],
  [{ mode: 'percentile', value: 100 }, 400, 'from 1 to 99'],
  [{ mode: 'percentile', value: 12.5 }, 400, 'whole percentile'],
  [{ value: '28:00' }, 400, 'Set value to a number'],
  [{ value: undefined }, 400, 'Set value to a number'],
  [{ mode: 'fast' }, 400, '"time" or "percentile"'],
  [{ course_id: SLUG }, 400, 'GET /catalog'],
  [{ course_id: randomUUID() }, 404, 'Choose one from the catalog'],
])('%j is refused with what to do', async (change, status, words) => {
  expect(await generate(change)).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(words) } },
  });
});

test.each([
  ['nowhere', 404],
  ['nowhere/history', 404],
  ['%00', 400],
])('the course %s is answered with %d', async (path, status) => {
  expect((await server.call('GET', `/catalog/courses/${path}`)).status).toBe(status);
});

test('a database that goes away under a request is answered with what to do', async () => {
  const dropWaiting = sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'relation'`;
  await server.db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE courses`.execute(transaction);
    const reply = generate();
    await expect.poll(async () => (await dropWaiting.execute(server.db)).rows).toHaveLength(1);
    expect(await reply).toMatchObject({
      status: 503,
      body: { error: { message: expect.stringContaining('try again') } },
    });
  });
  await expect.poll(generate).toMatchObject({ status: 200 });
});

test('a race deactivated in the console takes no plans, also after a restart', async () => {
  await runDocumentedQuery(server.db, 'Deactivate a race');
  await seedCatalog(server.db, bundle);
  expect(await generate()).toMatchObject({
    status: 409,
    body: { error: { code: 'race_inactive' } },
  });
  expect(await runDocumentedQuery(server.db, 'List the courses')).toContainEqual(
    expect.objectContaining({ slug: SLUG, active: false, has_real_results: false }),
  );
  expect((await server.call('GET', `/catalog/courses/${SLUG}/history`)).status).toBe(200);

  await runDocumentedQuery(server.db, 'Reactivate it');
  expect((await generate()).status).toBe(200);
});

test('a cutoff corrected in the console is served under a new revision, until a new bundle', async () => {
  await runDocumentedQuery(server.db, 'Correct a cutoff');
  await seedCatalog(server.db, bundle);
  const edited = (await getCourse()).course;
  expect(edited.stations[10]).toMatchObject({ name: 'Foresthill', cutoff_elapsed_min: 1110 });
  expect(edited.revision).not.toBe(course.revision);

  await server.db.updateTable('courses').set({ bundle_revision: 'an older release' }).execute();
  await seedCatalog(server.db, bundle);
  expect(await getCourse()).toEqual({ course, rows });
  expect(await readIndex(server.db)).toEqual(await bundle.loadIndex());
});
