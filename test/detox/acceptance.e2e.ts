import { chromium, type Browser } from '@playwright/test';
import { afterAll, beforeAll, test } from '@jest/globals';
import { checks } from '../acceptance/checks';
import { forkServer, type ForkedServer } from '../acceptance/forkServer';
import { chromiumOptions } from '../browser/support/chromium';
import { openBrowserDevice, type BrowserDevice } from '../browser/support/device';
import { buildSite } from '../browser/support/site';
import { startTcpProxy } from '../support/tcpProxy';
import { PORT } from './address';
import { installPhone } from './phone';

const followers: BrowserDevice[] = [];
let site: Awaited<ReturnType<typeof buildSite>>;
let server: ForkedServer;
let browser: Browser;

beforeAll(async () => {
  site = await buildSite('test');
  server = await forkServer(site.folder);
  browser = await chromium.launch(chromiumOptions());
});

afterAll(async () => {
  await Promise.all(followers.map((follower) => follower.close()));
  await Promise.all([browser.close(), server.close()]);
  await site.remove();
});

/** Detox drives one phone, so whoever follows it uses the website. */
async function openSecondDevice() {
  const follower = await openBrowserDevice(browser, { baseURL: server.url });
  followers.push(follower);
  await follower.page.goto('/');
  return follower;
}

for (const { title, run } of checks) {
  test(title, async () => {
    const { hostname: host, port } = new URL(server.url);
    const relay = await startTcpProxy({ host, port: Number(port) }, PORT);
    try {
      await run({ device: await installPhone(relay), openSecondDevice, queryServer: server.query });
    } finally {
      await relay.cut();
    }
  });
}
