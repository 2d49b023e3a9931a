import type { Recorder } from '@pace/core/plan/types';
import type { RaceProgress } from '@pace/core/race/progress';
import { raceClockMin } from '@pace/core/sharing/whereabouts';
import { isSameRecorder } from '@pace/core/sync/records';
import { formatDuration, formatElapsed } from '@pace/core/time/format';
import { MIN_PER_DAY } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import type { Tone } from '../../theme/tokens';

export function deltaTone(deltaMin: number): Tone {
  if (deltaMin === 0) return 'text';
  return deltaMin < 0 ? 'good' : 'caution';
}

export function recorderName(recorder: Recorder, reader?: Recorder): string {
  if (reader && isSameRecorder(recorder, reader)) return 'you';
  return recorder.role === 'runner' ? 'the runner' : recorder.name;
}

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
