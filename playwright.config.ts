import { register } from 'node:module';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';

register('./test/browser/support/jsonImports.mjs', import.meta.url);

// Workers load this file again. They inherit the id, so each run has one folder of its own.
process.env.BROWSER_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.BROWSER_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  globalSetup: './test/browser/support/globalSetup.ts',
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance', testMatch: '*.spec.ts' },
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
  ],
});
