import type { DecideChange } from '@pace/client/plans/types';
import type { Recorder } from '@pace/core/plan/types';
import type { RaceProgress } from '@pace/core/race/progress';
import type { PlanChange } from '@pace/core/sync/commands';
import { RUNNER } from '@pace/core/sync/records';
import { toInstant } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { useMemo } from 'react';
import { useAccount, useClient } from '../../hooks/useClient';

/** Whoever records times on a race: its runner, or somebody with the crew link. */
export interface RaceControls {
  recorder: Recorder;
  now(): Instant;
  change(change: PlanChange | DecideChange): Promise<unknown>;
}

export interface RaceProps {
  progress: RaceProgress;
  controls: RaceControls;
}

export function useRunnerControls(planId: string): RaceControls {
  const { platform, usage } = useClient();
  const { plans } = useAccount();
  return useMemo(
    () => ({
      recorder: RUNNER,
      now: () => toInstant(platform.clock.nowMs()),
      async change(change) {
        const command = await plans.change(planId, change);
        if (command?.type === 'race.start') usage.track('race_started');
        if (command?.type === 'race.end') usage.track('race_ended');
        return command;
      },
    }),
    [platform, usage, plans, planId],
  );
}

export async function changeInOrder(controls: RaceControls, changes: PlanChange[]): Promise<void> {
  for (const change of changes) await controls.change(change);
}
