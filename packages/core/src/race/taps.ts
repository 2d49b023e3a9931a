import type { Plan, Recorder, RecordKind } from '../plan/types';
import type { PlanChange } from '../sync/commands';
import { isSameRecorder, type TimeRecord } from '../sync/records';
import { MS_PER_MIN, toEpochMs } from '../time/instant';
import type { Instant } from '../time/types';
import type { RaceProgress } from './progress';

/** A second tap this soon is a bounce of the thumb. */
export const DOUBLE_TAP_MS = 1000;
const UNDO_MS = 2 * MS_PER_MIN;

interface Tap {
  kind: RecordKind;
  /** The station that the button named. */
  stationId: string;
  at: Instant;
  recorder: Recorder;
}

/** `null` for the second half of a double tap. */
export function tapChange(plan: Plan, { kind, stationId, at, recorder }: Tap): PlanChange | null {
  const earlier: TimeRecord[] = kind === 'arrival' ? plan.check_ins : plan.departures;
  const isBounce = earlier.some(
    (record) =>
      record.source === 'tap' &&
      isSameRecorder(record.recorded_by, recorder) &&
      ageMs(record, at) < DOUBLE_TAP_MS,
  );
  if (isBounce) return null;
  return {
    type: 'record.add',
    kind,
    station_id: stationId,
    at,
    source: 'tap',
    replaces_record_ids: [],
  };
}

/** The recorder's newest check-in at the furthest station, whether or not it is the one that counts. */
export function ownLastCheckIn({ last }: RaceProgress, recorder: Recorder): TimeRecord | null {
  const own = (last ? [last.arrival.record, ...last.arrival.rivals] : [])
    .filter((record) => isSameRecorder(record.recorded_by, recorder))
    .sort((a, b) => toEpochMs(b.recorded_at) - toEpochMs(a.recorded_at));
  return own[0] ?? null;
}

export function undoableCheckIn(
  progress: RaceProgress,
  recorder: Recorder,
  now: Instant,
): TimeRecord | null {
  const record = ownLastCheckIn(progress, recorder);
  return record && ageMs(record, now) < UNDO_MS ? record : null;
}

/** Never negative, so a clock that was set back cannot swallow taps until it catches up. */
export function ageMs(record: TimeRecord, now: Instant): number {
  return Math.abs(toEpochMs(now) - toEpochMs(record.recorded_at));
}
