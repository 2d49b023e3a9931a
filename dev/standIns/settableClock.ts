import type { Clock } from '@pace/client/platform/device';

export interface SettableClock extends Clock {
  /** As when the user sets the device's time: no timer fires. */
  set(moment: number | string): void;
  /** Lets time pass at once, firing the timers that fall due. */
  advance(durationMs: number): void;
  cancelTimers(): void;
}

interface Timer {
  dueUptimeMs: number;
  callback: () => void;
  handle?: NodeJS.Timeout;
}

/** A `frozen` clock moves only when told to; otherwise real time passes as well. */
export function createSettableClock({ frozen = false } = {}): SettableClock {
  const createdMs = Date.now();
  const timers = new Set<Timer>();
  let bootMs = createdMs;
  let skippedMs = 0;

  const uptimeMs = () => skippedMs + (frozen ? 0 : Date.now() - createdMs);

  function cancel(timer: Timer): boolean {
    clearTimeout(timer.handle);
    return timers.delete(timer);
  }

  function fire(timer: Timer): void {
    if (cancel(timer)) timer.callback();
  }

  function arm(timer: Timer): void {
    clearTimeout(timer.handle);
    if (!frozen) timer.handle = setTimeout(fire, timer.dueUptimeMs - uptimeMs(), timer).unref();
  }

  return {
    nowMs: () => bootMs + uptimeMs(),
    after(delayMs, callback) {
      const timer = { dueUptimeMs: uptimeMs() + delayMs, callback };
      timers.add(timer);
      arm(timer);
      return () => cancel(timer);
    },
    set(moment) {
      bootMs = new Date(moment).getTime() - uptimeMs();
    },
    advance(durationMs) {
      skippedMs += durationMs;
      for (const timer of [...timers].sort((a, b) => a.dueUptimeMs - b.dueUptimeMs)) {
        if (timer.dueUptimeMs <= uptimeMs()) fire(timer);
        else arm(timer);
      }
    },
    cancelTimers: () => timers.forEach(cancel),
  };
}
