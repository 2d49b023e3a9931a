import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type BrowserContextOptions } from '@playwright/test';
import { chromiumOptions } from './chromium';

/** A browser profile on disk. Each context made from it is a new Chromium process. */
export async function createProfile() {
  const folder = await mkdtemp(join(tmpdir(), 'pace-profile-'));
  return {
    newContext: (options: BrowserContextOptions) =>
      chromium.launchPersistentContext(folder, { ...chromiumOptions(), ...options }),
    remove: () => rm(folder, { recursive: true, maxRetries: 5 }),
  };
}
