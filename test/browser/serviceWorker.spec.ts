import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { staticWebsite } from '@pace/server/website/staticWebsite';
import { startTestServer } from '../support/server';
import { makeLinks, runRace, savePlan } from '../support/serverPlans';
import { expect, siteFolder, test } from './support/fixtures';
import { createProfile } from './support/profile';

const listFiles = async (folder: string) =>
  (await readdir(folder, { recursive: true })).filter((path) => /\.(?!br$|gz$)\w+$/.test(path));

/** A copy of the site as a later build would be: every asset at a new address, and its page changed. */
async function makeNextVersion() {
  const folder = await mkdtemp(join(tmpdir(), 'pace-next-'));
  const renew = (text: string) => text.replace(/assets\/|revision:"/g, '$&next/');
  await mkdir(join(folder, 'assets/next'), { recursive: true });
  for (const path of await listFiles(siteFolder())) {
    const content = await readFile(join(siteFolder(), path));
    const isCode = /\.(js|html)$/.test(path);
    await writeFile(join(folder, renew(path)), isCode ? renew(String(content)) : content);
  }
  return folder;
}

test('a follower sees times first, and then has the whole site offline', async ({
  openDevice,
  user,
}) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 4 });
  const { code } = await makeLinks(user, plan);
  const profile = await createProfile();
  const device = await openDevice({}, profile);
  const { page } = device;
  const pageRequests: string[] = [];
  page.on('request', (request) => pageRequests.push(request.url()));

  await device.installSite(`/follow/${code}`);
  await expect(device.find('dashboard.last')).toHaveText('Robinson Flat');
  expect(pageRequests.join('\n')).not.toMatch(/\.wasm|worker-|dialect-|races-|sentry-/);

  await test.step('it can be installed', async () => {
    const session = await device.context.newCDPSession(page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  });

  await test.step('the API is left to the server', async () => {
    const reply = await page.goto(`/shares/${code}`);
    expect(reply?.fromServiceWorker()).toBe(false);
    expect(reply?.headers()['content-type']).toContain('json');
  });

  await device.setConnected(false);
  await test.step('any address starts with no network', async () => {
    await page.goto(`/follow/${code}`);
    await expect(device.find('dashboard.last')).toHaveText('Robinson Flat');
    await page.goto('/privacy');
    await device.waitFor('privacy');
    await expect(page.evaluate(() => fetch('/catalog'))).rejects.toThrow('Failed to fetch');
  });

  await test.step('SQLite and every course are there', async () => {
    const slugs = (await readdir('catalog/courses')).map((name) => name.replace('.json', ''));
    const wanted = new RegExp(`\\.wasm$|/(${slugs.join('|')})-[\\w-]{8}\\.js$`);
    const paths = (await listFiles(siteFolder())).filter((path) => wanted.test(path));
    const found = await page.evaluate(
      (paths) => Promise.all(paths.map(async (path) => (await caches.match(`/${path}`))?.ok)),
      paths,
    );
    expect(found).toEqual(Array(slugs.length + 1).fill(true));
  });
  await device.close();
  await profile.remove();
});

test('a new version waits until the live race has been closed', async ({ openDevice }) => {
  const nextFolder = await makeNextVersion();
  let servedFolder = siteFolder();
  const server = await startTestServer({
    website: (app, settings) => staticWebsite(servedFolder)(app, settings),
  });
  try {
    const user = await server.signUp();
    await runRace(user, await savePlan(user), { stationCount: 3, minutesSinceLast: 90 });
    const runner = await openDevice({ baseURL: server.url });
    const { page } = runner;
    await runner.signIn(user);
    await runner.installSite('/');
    const loadedAtMs = await page.evaluate(() => performance.timeOrigin);

    servedFolder = nextFolder;
    await runner.setConnected(false);
    await server.restart();
    await runner.setConnected(true);
    const waitingState = async () => (await navigator.serviceWorker.ready).waiting?.state;
    await expect.poll(() => page.evaluate(waitingState), { timeout: 60_000 }).toBe('installed');

    const oldScript = `/${(await listFiles(siteFolder())).find((path) => path.includes('Screen-'))}`;
    const fetchStatus = async (path: string) => (await fetch(path, { cache: 'no-store' })).status;
    expect((await server.call('GET', oldScript)).status).toBe(404);
    expect(await page.evaluate(fetchStatus, oldScript)).toBe(200);
    await runner.setConnected(false);
    await runner.tap('live.arrived');
    await expect(runner.find('sync.banner')).toHaveText('1 queued');
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAtMs);

    await page.goto('about:blank');
    const nextWorker = runner.context.serviceWorkers().at(-1)!;
    await expect.poll(() => nextWorker.evaluate('serviceWorker.state')).toBe('activated');
    await page.goto('/');
    await expect(page.locator('script[src]')).toHaveAttribute('src', /assets\/next/);
    await expect(runner.find('live.next')).toHaveText("Miller's Defeat");
    await runner.close();
  } finally {
    await server.close();
    await rm(nextFolder, { recursive: true });
  }
});

test('on plain HTTP the dashboard works, and a runner is told why plans do not', async ({
  openDevice,
  server,
  user,
}) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 4 });
  const { code } = await makeLinks(user, plan);
  // The device's cable leads this name to the test's own server.
  const device = await openDevice({ baseURL: server.url.replace('127.0.0.1', 'pace.test') });

  await device.page.goto(`/follow/${code}`);
  await expect(device.find('dashboard.last')).toHaveText('Robinson Flat');

  await device.signIn(user);
  await device.page.goto('/');
  await expect(
    device.page.getByText('Open the site with https://, or at localhost.'),
  ).toBeVisible();
});
