import type { FollowedRunner } from '@pace/client/following/types';
import type { RaceProgress } from '@pace/core/race/progress';
import { raceClockMin } from '@pace/core/sharing/whereabouts';
import { formatDuration, formatElapsed, formatMoment } from '@pace/core/time/format';
import { MIN_PER_DAY, minutesBetween } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { localDateAt, localTimeAt } from '@pace/core/time/zone';

/** `Starts in 2 h`, `Live · 9:41 elapsed`, `Finished in 26:12` */
export function describePhase(progress: RaceProgress, now: Instant): string {
  const { plan, last, next } = progress;
  if (plan.outcome === 'dnf') return 'Did not finish';
  if (last && !next) return `Finished in ${formatElapsed(last.arrival.elapsedMin)}`;
  const clockMin = raceClockMin(progress, now);
  if (clockMin <= -2 * MIN_PER_DAY) return `Starts in ${Math.round(-clockMin / MIN_PER_DAY)} days`;
  if (clockMin < 0) return `Starts in ${formatDuration(clockMin)}`;
  return plan.status === 'live'
    ? `Live · ${formatElapsed(clockMin)} elapsed`
    : 'No start recorded yet';
}

/** `Last update 14:05`, or `null` while the server's news is arriving as it happens. */
export function describeStaleness(runner: FollowedRunner, now: Instant): string | null {
  const { connection, heard_at: heardAt } = runner;
  const isSocketDown = connection === 'offline' || connection === 'polling';
  if (!isSocketDown && minutesBetween(heardAt, now) <= 1) return null;
  const { zone } = runner.view.plan.course;
  const isToday = localDateAt(heardAt, zone) === localDateAt(now, zone);
  return `Last update ${isToday ? localTimeAt(heardAt, zone) : formatMoment(heardAt, zone)}`;
}
