import { register } from 'node:module';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';

register('./test/browser/support/jsonImports.mjs', import.meta.url);

// Workers load this file again. They inherit the id, so each run has one folder of its own.
process.env.BROWSER_RUN_ID ??= String(process.pid);
// No test stops PostgreSQL itself, so no commit need wait for the disk.
process.env.PGOPTIONS = '-c synchronous_commit=off';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.BROWSER_RUN_ID}`,
  fullyParallel: true,
  workers: Math.min(Math.ceil(availableParallelism() * 0.75), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  globalSetup: './test/browser/support/globalSetup.ts',
});
