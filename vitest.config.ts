import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**'],
    // No module keeps state, so a worker loads the server once for all of its files.
    isolate: false,
    // The browser tests run alongside, and PostgreSQL allows both 100 connections in all.
    maxWorkers: Math.min(Math.ceil(availableParallelism() / 2), 3),
    // No test stops PostgreSQL itself, so no commit need wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
