import type { Recorder } from '../plan/types';
import { isSameRecorder, type TimeRecord } from '../sync/records';
import { MS_PER_MIN } from '../time/instant';
import type { Instant } from '../time/types';
import { recordsAt } from './corrections';
import type { Leg, RaceProgress, RaceRow } from './progress';
import { ageMs, ownLastCheckIn } from './taps';

/** Long enough for a runner who pockets the phone and looks again on leaving. */
const HINT_MS = 30 * MS_PER_MIN;

interface WrongStationHint {
  row: RaceRow;
  record: TimeRecord;
  actualMin: number;
  plannedMin: number;
  /** `null` when no other station fits better, as after a stray tap. */
  likelier: RaceRow | null;
}

/** Questions a fresh check-in whose section took under half or over twice its planned time. */
export function wrongStationHint(
  progress: RaceProgress,
  recorder: Recorder,
  now: Instant,
): WrongStationHint | null {
  const { last: row, rows } = progress;
  const record = ownLastCheckIn(progress, recorder);
  if (!row?.leg || record !== row.arrival.record || ageMs(record, now) > HINT_MS) return null;

  const { actualMin } = row.leg;
  const plannedMin = plannedRunMin(rows, row.leg, row);
  if (actualMin >= plannedMin / 2 && actualMin <= plannedMin * 2) return null;

  const best = bestFit(rows, row.leg);
  // The station before is a fair answer only if somebody else's record moved the button on.
  const isTaken = (candidate: RaceRow): boolean =>
    recordsAt(candidate, 'arrival').some((other) => isSameRecorder(other.recorded_by, recorder));
  return { row, record, actualMin, plannedMin, likelier: best && !isTaken(best) ? best : null };
}

function plannedRunMin(rows: RaceRow[], { fromIndex }: Leg, to: RaceRow): number {
  return rows
    .slice(fromIndex + 1, to.index + 1)
    .reduce((sum, { segmentMin, split }) => sum + segmentMin - split.carried_min, 0);
}

/** `undefined` when the time best fits not having left the start. */
function bestFit(rows: RaceRow[], leg: Leg): RaceRow | undefined {
  const missMin = (row: RaceRow | undefined): number =>
    Math.abs((row ? plannedRunMin(rows, leg, row) : 0) - leg.actualMin);
  return rows
    .slice(leg.fromIndex + 1)
    .reduce((best, row) => (missMin(row) < missMin(best) ? row : best), rows[leg.fromIndex]);
}
