import type { Unsubscribe } from './platform/device';
import type { Platform } from './platform/platform';

const REFRESH_EVERY_MS = 30_000;

/** Refreshes now, whenever signal may be back, and at intervals, until it is stopped. */
export function keepFresh(
  { clock, network }: Pick<Platform, 'clock' | 'network'>,
  refresh: () => Promise<unknown>,
  everyMs = REFRESH_EVERY_MS,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;
  function run(): void {
    cancelTimer?.();
    cancelTimer = clock.after(everyMs, run);
    void refresh();
  }
  const stopListening = network.onChance(run);
  run();
  return () => {
    cancelTimer?.();
    stopListening();
  };
}

/** Callers that arrive while `work` is under way share its outcome. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  return () => (running ??= work().finally(() => (running = null)));
}
