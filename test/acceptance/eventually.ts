import { setTimeout as pause } from 'node:timers/promises';

const RETRY_MS = 25;

/** Repeats assertions until they hold. Each test runner has its own such helper; this suits all. */
export async function eventually<Result>(assertions: () => Promise<Result>, timeoutMs = 15_000) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertions();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await pause(RETRY_MS);
    }
  }
}
