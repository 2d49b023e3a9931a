import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { staticWebsite } from '@pace/server/website/staticWebsite';
import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import { startTestServer } from '../support/server';
import { makeLinks, runRace, savePlan, WESTERN_STATES } from '../support/serverPlans';
import { expect, siteFolder, test } from './support/fixtures';

/** Stands where Sentry would, and keeps every byte that it is sent. */
async function startCollector() {
  const requests: string[] = [];
  const events: ReturnType<typeof JSON.parse>[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push(`${request.url} ${JSON.stringify(request.headers)} ${body}`);
    events.push(JSON.parse(body.split('\n')[2]!));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const dsn = `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`;
  return { dsn, requests, events, close: () => server.close() };
}

/** Makes any screen that works out a race throw this message. Returns the way to mend it. */
async function plantFault(page: Page, message: string) {
  const mend = await page.evaluateHandle((message) => {
    const { findLast } = Array.prototype;
    Array.prototype.findLast = function (this: { station?: unknown }[], predicate: () => boolean) {
      if (this[0]?.station) throw new TypeError(message);
      return findLast.call(this, predicate);
    };
    return () => void (Array.prototype.findLast = findLast);
  }, message);
  return () => mend.evaluate((run) => run());
}

test('crashes and sync failures are reported without personal data, and being offline is not', async ({
  openDevice,
}) => {
  const collector = await startCollector();
  const server = await startTestServer({
    website: staticWebsite(siteFolder()),
    env: { SENTRY_DSN: collector.dsn, LOG_LEVEL: 'silent' },
  });
  try {
    const user = await server.signUp({ display_name: 'Zoë Marchand' });
    const plan = await savePlan(user, { ...WESTERN_STATES, name: 'Buckle for Ignatius' });
    await runRace(user, plan, { stationCount: 3, minutesSinceLast: 90 });
    const { code, crew_secret } = await makeLinks(user, plan);
    const runner = await openDevice({ baseURL: server.url, alsoReaches: [collector.dsn] });
    const { page } = runner;
    await runner.signIn(user);
    const tokens = (await runner.context.cookies()).map(({ value }) => value);
    const secrets = [
      user.email,
      user.id,
      'Zoë',
      'Marchand',
      'Ignatius',
      code,
      crew_secret,
      ...tokens,
    ];
    const indiscretion = `Cannot read ${secrets.join(' ')}`;
    const reportedTags = () =>
      collector.events.map(({ tags }) => `${tags.kind} ${tags.plan_status}`);
    await runner.installSite('/');
    const failedReport = page.waitForEvent('requestfailed', {
      predicate: (request) => request.url().includes('/envelope'),
      timeout: 0,
    });

    await test.step('a screen crashes offline, and the race is intact', async () => {
      await runner.setConnected(false);
      await page.reload();
      await runner.tap('live.arrived');
      await expect(runner.find('sync.banner')).toHaveText('1 queued');
      await runner.tap('screen.back');
      await runner.waitFor('plans.openLive');
      const mend = await plantFault(page, indiscretion);
      await runner.tap('plans.openLive');
      await runner.waitFor('crash.title');
      await mend();
      await runner.tap('crash.retry');
      await expect(runner.find('live.next')).toHaveText("Miller's Defeat");
      await expect(runner.find('sync.banner')).toHaveText('1 queued');
    });

    await test.step('the report outlasts a reload, and goes when the network is back', async () => {
      const countDatabases = async () => (await indexedDB.databases()).length;
      await failedReport;
      await expect.poll(() => page.evaluate(countDatabases)).toBe(1);
      await page.reload();
      await runner.waitFor('live.arrived');
      await runner.setConnected(true);
      await expect.poll(reportedTags).toEqual(['crash live']);
      await runner.waitUntilGone('sync.banner');
    });

    await test.step('the server fails to store a departure', async () => {
      await sql`ALTER TABLE departures ADD CHECK (false)`.execute(server.db);
      await runner.tap('live.left');
      await expect.poll(reportedTags).toEqual(['crash live', 'sync live']);
    });

    await test.step('an error goes uncaught at an address that holds the crew’s secret', async () => {
      const crew = await openDevice({ baseURL: server.url, alsoReaches: [collector.dsn] });
      await crew.page.goto(`/crew/${crew_secret}`);
      await crew.page.evaluate((message) => reportError(new Error(message)), indiscretion);
      await expect.poll(reportedTags).toEqual(['crash live', 'sync live', 'crash none']);
      await crew.close();
      expect(crew.consoleErrors.splice(0)).toHaveLength(1);
    });

    const sent = collector.requests.join('\n').toLowerCase();
    for (const secret of secrets) expect(sent).not.toContain(secret.toLowerCase());
    const [crash] = collector.events[0].exception.values;
    expect(crash).toMatchObject({ type: 'TypeError', value: 'Cannot read …' });
    expect(crash.stacktrace.frames[0].filename).toContain('/assets/');
    await runner.close();
    const logged = runner.consoleErrors.splice(0).filter((line) => !line.includes('status of 500'));
    expect(logged).toEqual([expect.stringContaining(indiscretion)]);
  } finally {
    await server.close();
    collector.close();
  }
});
