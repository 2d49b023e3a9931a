import type { FollowedRunner } from '@pace/client/following/types';
import type { Plan } from '@pace/core/plan/types';
import { raceOutlook, type RaceOutlook } from '@pace/core/race/outlook';
import { raceProgress, type RaceProgress } from '@pace/core/race/progress';
import { toInstant } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { useMemo } from 'react';
import { useNowMs } from '../../hooks/useNowMs';

const CLOCK_STEP_MS = 10_000;

export interface WatchedRace {
  progress: RaceProgress;
  outlook: RaceOutlook;
  /** By the server's clock, so that a follower's wrong clock makes nobody overdue. */
  now: Instant;
}

/** `plan` is given where the device knows more than the server: a crew's unsent times. */
export function useWatchedRace(runner: FollowedRunner, plan: Plan = runner.view.plan): WatchedRace {
  const { history } = runner.view;
  const progress = useMemo(() => raceProgress(plan), [plan]);
  const outlook = useMemo(() => raceOutlook(progress, history), [progress, history]);
  return { progress, outlook, now: toInstant(useNowMs(CLOCK_STEP_MS) + runner.clock_offset_ms) };
}
