import type { CachedSession } from '@pace/client/session/sessionCache';
import { tokensInCookies } from '@pace/client/session/tokenKeepers';
import type { BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { TestUser } from '../../support/server';
import { layCable } from './cable';
import { driveTab } from './tab';

const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Chromium logs these however well the app takes them. */
const BROWSER_REMARKS = [
  /^Failed to load resource: (net::|.* status of 4\d\d)/,
  /^WebSocket connection to /,
  /when fetching the script\.$/,
  /^The Cross-Origin-Opener-Policy header has been ignored/,
];

export interface DeviceOptions extends BrowserContextOptions {
  baseURL: string;
  /** Other local servers that the browser may reach. */
  alsoReaches?: string[];
}

export interface ContextMaker {
  newContext(options: BrowserContextOptions): Promise<BrowserContext>;
}

export type BrowserDevice = Awaited<ReturnType<typeof openBrowserDevice>>;

function collectConsoleErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(String(event.error().stack)));
  context.on('console', (message) => {
    const text = message.text();
    const isRemark = BROWSER_REMARKS.some((remark) => remark.test(text));
    if (message.type() === 'error' && !isRemark) errors.push(text);
  });
  return errors;
}

/**
 * The clock's offset is stored, so that all tabs share it and it outlasts a restart. Copying the
 * whole site costs seconds, so the service worker is held back until a test asks for it.
 */
const PAGE_SETUP = `if (location.protocol === 'http:') {
  const realNow = Date.now;
  Date.now = () => realNow() + Number(localStorage.testClockOffsetMs ?? 0);
  if (isSecureContext && !localStorage.testInstallsSite) {
    navigator.serviceWorker.register = () => new Promise(() => {});
  }
}`;

/** One browser profile, on a network that can be cut and with a clock that can be moved on. */
export async function openBrowserDevice(
  browser: ContextMaker,
  { alsoReaches = [], ...options }: DeviceOptions,
) {
  const cable = await layCable([options.baseURL, ...alsoReaches]);
  cable.setCut(options.offline ?? false);
  const context = await browser.newContext({
    viewport: PHONE,
    // No course is in this zone, so a time shown by the device's own zone is caught.
    timezoneId: 'Asia/Kathmandu',
    proxy: cable.proxy,
    ...options,
  });
  const consoleErrors = collectConsoleErrors(context);
  await context.addInitScript(PAGE_SETUP);
  const page = context.pages()[0] ?? (await context.newPage());

  return {
    ...driveTab(page),
    context,
    consoleErrors,

    async openTab(path: string) {
      const tab = driveTab(await context.newPage());
      await tab.page.goto(path);
      return tab;
    },

    /** Leaves the browser as the sign-in screen would, without loading the app. */
    async signIn({ email, password }: TestUser) {
      const { headers } = tokensInCookies;
      await page.goto('/favicon.svg');
      await page.evaluate(
        async (request) => {
          const { profile } = await (await fetch('/auth/login', request)).json();
          const account = { profile, expired: false };
          const session: CachedSession = { account, unsent: {}, device_units: 'mi', farewells: [] };
          localStorage.setItem('pace.quick.session.v1', JSON.stringify(session));
        },
        {
          method: 'POST',
          headers: { ...headers, 'content-type': 'application/json' },
          body: JSON.stringify({ email, password }),
        },
      );
    },

    /** Opens a page and waits until the site has stored itself for use with no network. */
    async installSite(path: string) {
      await page.goto('/favicon.svg');
      await page.evaluate(() => localStorage.setItem('testInstallsSite', 'yes'));
      await page.goto(path);
      await page.waitForFunction(
        () => navigator.serviceWorker.controller?.state === 'activated',
        null,
        { polling: 100, timeout: 60_000 },
      );
    },

    async setConnected(isConnected: boolean) {
      cable.setCut(!isConnected);
      await context.setOffline(!isConnected);
    },

    nowMs: () => page.evaluate(() => Date.now()),

    async passTime(durationMs: number) {
      await context.pages()[0]!.evaluate((ms) => {
        localStorage.testClockOffsetMs = Number(localStorage.testClockOffsetMs ?? 0) + ms;
      }, durationMs);
    },

    async close() {
      await context.close();
      cable.close();
    },
  };
}
