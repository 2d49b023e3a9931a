import type { FollowedRunner } from '@pace/client/following/types';
import { formatMoment } from '@pace/core/time/format';
import { minutesBetween } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { localDateAt, localTimeAt } from '@pace/core/time/zone';

/** `Last update 14:05`, or `null` while the server's news is arriving as it happens. */
export function describeStaleness(runner: FollowedRunner, now: Instant): string | null {
  const { connection, heard_at: heardAt } = runner;
  const isSocketDown = connection === 'offline' || connection === 'polling';
  if (!isSocketDown && minutesBetween(heardAt, now) <= 1) return null;
  const { zone } = runner.view.plan.course;
  const isToday = localDateAt(heardAt, zone) === localDateAt(now, zone);
  return `Last update ${isToday ? localTimeAt(heardAt, zone) : formatMoment(heardAt, zone)}`;
}
