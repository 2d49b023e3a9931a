import { staticWebsite } from '@pace/server/website/staticWebsite';
import { test as base, expect } from '@playwright/test';
import { createScratchDatabase } from '../../support/database';
import { startTestServer, type TestServer, type TestUser } from '../../support/server';
import {
  openBrowserDevice,
  type BrowserDevice,
  type ContextMaker,
  type DeviceOptions,
} from './device';

export { expect };

interface Fixtures {
  /** Opens another browser profile. An error in any device's console fails the test. */
  openDevice(options?: Partial<DeviceOptions>, profile?: ContextMaker): Promise<BrowserDevice>;
  /** Signed out, with no page loaded yet. */
  device: BrowserDevice;
  /** A new account on the server. */
  user: TestUser;
  /** `device`, signed in as `user`. */
  runner: BrowserDevice;
}

export const siteFolder = () => process.env.SITE_DIR!;

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const website = staticWebsite(siteFolder());
      const database = await createScratchDatabase(process.env.CATALOG_DATABASE);
      try {
        const server = await startTestServer({ website, databaseUrl: database.url });
        await use(server);
        await server.close();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async openDevice({ browser, server }, use) {
    const devices: BrowserDevice[] = [];
    await use(async (options, profile = browser) => {
      const device = await openBrowserDevice(profile, { baseURL: server.url, ...options });
      devices.push(device);
      return device;
    });
    const errors = devices.flatMap(({ consoleErrors }) => consoleErrors);
    await Promise.all(devices.map((device) => device.close()));
    expect(errors, 'errors in the console').toEqual([]);
  },

  device: async ({ openDevice }, use) => use(await openDevice()),
  page: ({ device }, use) => use(device.page),
  user: async ({ server }, use) => use(await server.signUp({ display_name: 'Zoë Marchand' })),

  async runner({ device, user }, use) {
    await device.signIn(user);
    await use(device);
  },
});
