import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCatalogStore } from '@pace/client/catalog/catalogStore';
import type { Platform } from '@pace/client/platform/platform';
import { findListing } from '@pace/core/catalog/browse';
import { importCourse } from '@pace/server/catalog/importCourse';
import { createStore, type Atom } from 'jotai/vanilla';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { bundledCourse, catalogOf } from '../support/catalog';
import { createTestDevice, recordRequests, type TestDevice } from '../support/device';
import { writeMadeUpCourse } from '../support/madeUpCourse';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let device: TestDevice;

beforeAll(async () => {
  server = await startTestServer({ catalog: catalogOf('occ', 'transvulcania') });
  const dir = await mkdtemp(join(tmpdir(), 'pace-courses-'));
  for (const slug of ['occ', 'newcomer'])
    await importCourse(server.db, await writeMadeUpCourse(dir, { slug }));
  await rm(dir, { recursive: true });
});
afterAll(() => server.close());
beforeEach(() => void (device = createTestDevice(server.url)));
afterEach(() => device.dispose());

function startApp(changes: Partial<Platform> = {}) {
  const store = createStore();
  const catalog = createCatalogStore({ ...device.openPlatform(), ...changes }, store);
  const watch = <Value>(atom: Atom<Value>) => {
    store.sub(atom, () => {});
    return () => store.get(atom);
  };
  return { catalog, watch };
}

const withFinishers = (finisher_count: number) => ({
  state: 'ready',
  value: { course: { finisher_count } },
});

test('a course opens offline from the bundle, takes the server’s rows, and keeps them', async () => {
  device.network.setConnected(false);
  const { catalog, watch } = startApp();
  const course = watch(catalog.courseAtom('occ'));
  await expect.poll(course).toEqual({ state: 'ready', value: await bundledCourse('occ') });

  device.network.setConnected(true);
  await expect.poll(course).toMatchObject(withFinishers(61));
  await catalog.close();

  device.network.setConnected(false);
  const restarted = startApp();
  const value = (await server.call('GET', '/catalog/courses/occ')).body;
  await expect
    .poll(restarted.watch(restarted.catalog.courseAtom('occ')))
    .toEqual({ state: 'ready', value });
  expect(await restarted.catalog.loadHistory('occ')).toEqual(value.course.history);
});

test('rows are downloaded only for a course that is opened and has changed', async () => {
  const requests = recordRequests(device);
  const { catalog, watch } = startApp();
  await expect.poll(watch(catalog.courseAtom('transvulcania'))).toMatchObject(withFinishers(200));
  await expect.poll(watch(catalog.courseAtom('newcomer'))).toMatchObject(withFinishers(61));
  const paths = new Set(requests.map(({ path }) => path));
  expect([...paths]).toEqual(['/catalog', '/catalog/courses/newcomer']);
});

test('a course that the device lacks is offline, or missing once the server says so', async () => {
  device.network.setConnected(false);
  const { catalog, watch } = startApp();
  const [course, history] = [
    watch(catalog.courseAtom('nowhere')),
    watch(catalog.historyAtom('newcomer')),
  ];
  await expect.poll(course).toEqual({ state: 'offline' });
  expect(history()).toBeNull();

  device.network.setConnected(true);
  await expect.poll(course).toEqual({ state: 'missing' });
  await expect.poll(history).not.toBeNull();
});

test('with neither a stored nor a bundled list, races wait for a connection', async () => {
  const unreachable = () => Promise.reject(new TypeError('Failed to fetch'));
  device.network.setConnected(false);
  const { catalog, watch } = startApp({
    bundledCatalog: { loadIndex: unreachable, loadCourse: unreachable },
  });
  const index = watch(catalog.indexAtom);
  await expect.poll(index).toEqual({ state: 'offline' });
  device.network.setConnected(true);
  await expect.poll(index).toMatchObject({ state: 'ready' });
});

test('broken storage stops no plan', async () => {
  const open = () => Promise.reject(new Error('The disk is full.'));
  const { catalog, watch } = startApp({ sql: { ...device.sql, open } });
  await expect.poll(watch(catalog.courseAtom('occ'))).toMatchObject(withFinishers(61));
});

test('a race deactivated in the console reaches an open list, and holds offline', async () => {
  const isActive = ({ catalog, watch }: ReturnType<typeof startApp>) => {
    const index = watch(catalog.indexAtom);
    return () => {
      const shown = index();
      return shown.state === 'ready' ? findListing(shown.value, 'newcomer')?.race.active : null;
    };
  };
  const app = startApp();
  await expect.poll(isActive(app)).toBe(true);
  await server.db.updateTable('races').set({ active: false }).execute();
  device.clock.advance(30_000);
  await expect.poll(isActive(app)).toBe(false);

  await app.catalog.close();
  device.network.setConnected(false);
  await expect.poll(isActive(startApp())).toBe(false);
});
