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
  /** Its own faults are retried and reported, but do not trouble the user. */
  isBackground?: boolean;
}

interface Sender {
  /** Starts over from the most urgent step, once the request in hand is done. */
  nudge(): void;
  /** Also restarts the backoff, since signal comes in short windows. */
  wake(): void;
  stop(): void;
}

interface Round {
  reach: Reach;
  needsRetry: boolean;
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

  function judgeFailure(error: unknown, planStatus?: PlanStatus): Round {
    if (error instanceof OfflineError) return { reach: 'offline', needsRetry: true };
    if (error instanceof SessionExpiredError) return { reach: 'session_expired', needsRetry: true };
    if (!hasReported && !isStopped) platform.monitoring.report(error, { kind: 'sync', planStatus });
    hasReported = true;
    return { reach: 'failing', needsRetry: true };
  }

  /** A step's own fault holds up no other step. */
  async function runRound(): Promise<Round> {
    const round: Round = { reach: 'online', needsRetry: false };
    for (const step of await listSteps()) {
      try {
        while (!isWoken && !isStopped && (await step.run())) onReach(round.reach);
      } catch (error) {
        const failed = judgeFailure(error, step.planStatus);
        if (failed.reach !== 'failing') return failed;
        round.needsRetry = true;
        if (!step.isBackground) round.reach = failed.reach;
      }
    }
    return round;
  }

  async function send(): Promise<void> {
    isWoken = true;
    if (isSending) return;
    isSending = true;
    while (isWoken && !isStopped) {
      isWoken = false;
      retryTimer.clear();
      const round = await runRound().catch(judgeFailure);
      // A round that was cut short has not shown that the server can be reached.
      if (!isStopped && (!isWoken || round.needsRetry)) conclude(round);
    }
    isSending = false;
  }

  function conclude({ reach, needsRetry }: Round): void {
    if (needsRetry) {
      retryTimer.set(backoffMs(failureCount++, LONGEST_BACKOFF_MS));
    } else {
      failureCount = 0;
      hasReported = false;
    }
    onReach(reach);
  }

  return {
    nudge: () => void send(),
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
