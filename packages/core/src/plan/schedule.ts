import { addMinutes } from '../time/instant';
import type { Instant } from '../time/types';
import { scheduledInstant } from '../time/zone';
import type { Plan } from './types';

type Scheduled = Pick<Plan, 'course' | 'race_date' | 'start_time_local' | 'wave_delay_min'>;

export function scheduledGunAt(plan: Scheduled): Instant {
  return scheduledInstant(plan.race_date, plan.start_time_local, plan.course.zone);
}

/** When the runner's own wave is to start. */
export function scheduledStartAt(plan: Scheduled): Instant {
  return addMinutes(scheduledGunAt(plan), plan.wave_delay_min);
}
