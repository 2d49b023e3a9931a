import { PLAN_LIMITS } from '../plan/limits';
import { scheduledGunAt } from '../plan/schedule';
import type { Plan } from '../plan/types';
import { MS_PER_MIN, toEpochMs } from '../time/instant';
import type { Instant } from '../time/types';

export interface StartTimes {
  started_at: Instant;
  gun_at: Instant;
}

/** The gun that goes with a start: it stays, unless the start is before it or too long after. */
export function startTimes(plan: Plan, startedAt: Instant): StartTimes {
  const fitting = [plan.gun_at, scheduledGunAt(plan)].filter(
    (gunAt): gunAt is Instant => gunAt !== null && isWaveOf(gunAt, startedAt),
  );
  // A gun that an early Go Live dragged along returns to the schedule with the corrected start.
  if (plan.gun_at === plan.started_at) fitting.sort((a, b) => toEpochMs(b) - toEpochMs(a));
  return { started_at: startedAt, gun_at: fitting[0] ?? startedAt };
}

export function movesGun(plan: Plan, startedAt: Instant): boolean {
  return startTimes(plan, startedAt).gun_at !== (plan.gun_at ?? scheduledGunAt(plan));
}

function isWaveOf(gunAt: Instant, startedAt: Instant): boolean {
  const delayMs = toEpochMs(startedAt) - toEpochMs(gunAt);
  return delayMs >= 0 && delayMs <= PLAN_LIMITS.waveDelayMin * MS_PER_MIN;
}
