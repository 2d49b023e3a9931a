import type { Clock, Unsubscribe } from '../platform/device';

const FIRST_RETRY_MS = 1000;

/** Doubles up to `longestMs`. Jittered, so that a restarted server is not met by everyone at once. */
export function backoffMs(earlierFailureCount: number, longestMs: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** earlierFailureCount, longestMs) * (1 - Math.random() / 2);
}

interface Timer {
  /** Replaces the delay that was set before. */
  set(delayMs: number): void;
  clear(): void;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancel: Unsubscribe | undefined;
  return {
    set(delayMs) {
      cancel?.();
      cancel = clock.after(delayMs, callback);
    },
    clear: () => cancel?.(),
  };
}
