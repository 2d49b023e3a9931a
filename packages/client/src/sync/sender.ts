import type { PlanStatus } from '@pace/core/plan/types';
import { OfflineError, SessionExpiredError } from '../http/errors';
import type { Platform } from '../platform/platform';
import { backoffMs, createTimer } from './timing';

const LONGEST_BACKOFF_MS = 5 * 60_000;

/** How the last attempt went. `failing` means a fault of the server's or of the device's. */
export type Reach = 'online' | 'offline' | 'session_expired' | 'failing';

export interface Step {
  /** Makes one request at most. It is run again for as long as it gives `true`. */
  run(): Promise<boolean | void>;
  /** For the report, should it fail. */
  planStatus?: PlanStatus;
}

export interface Sender {
  /** Starts over from the most urgent step, once the request in hand is done, and restarts the backoff. */
  wake(): void;
  stop(): void;
}

interface SenderOptions {
  platform: Pick<Platform, 'clock' | 'monitoring'>;
  /** Everything there is to do, most urgent first. */
  listSteps(): Promise<Step[]>;
  onReach(reach: Reach): void;
}

export function createSender({ platform, listSteps, onReach }: SenderOptions): Sender {
  const retryTimer = createTimer(platform.clock, () => void send());
  let failureCount = 0;
  let hasReported = false;
  let isSending = false;
  let isWoken = false;
  let isStopped = false;

  function judgeFailure(error: unknown, planStatus?: PlanStatus): Reach {
    if (error instanceof OfflineError) return 'offline';
    if (error instanceof SessionExpiredError) return 'session_expired';
    if (!hasReported && !isStopped) platform.monitoring.report(error, { kind: 'sync', planStatus });
    hasReported = true;
    return 'failing';
  }

  /** A step's own fault holds up no other step. */
  async function runSteps(): Promise<Reach> {
    let reach: Reach = 'online';
    for (const step of await listSteps()) {
      try {
        while (!isWoken && !isStopped && (await step.run())) onReach(reach);
      } catch (error) {
        reach = judgeFailure(error, step.planStatus);
        if (reach !== 'failing') break;
      }
    }
    return reach;
  }

  async function send(): Promise<void> {
    isWoken = true;
    if (isSending) return;
    isSending = true;
    while (isWoken && !isStopped) {
      isWoken = false;
      retryTimer.clear();
      const reach = await runSteps().catch(judgeFailure);
      // A round that was cut short has not shown that the server can be reached.
      if (!isStopped && !(isWoken && reach === 'online')) conclude(reach);
    }
    isSending = false;
  }

  function conclude(reach: Reach): void {
    if (reach === 'online') {
      failureCount = 0;
      hasReported = false;
    } else {
      retryTimer.set(backoffMs(failureCount++, LONGEST_BACKOFF_MS));
    }
    onReach(reach);
  }

  return {
    wake() {
      failureCount = 0;
      void send();
    },
    stop() {
      isStopped = true;
      retryTimer.clear();
    },
  };
}
