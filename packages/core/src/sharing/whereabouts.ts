import type { Recorder } from '../plan/types';
import { crewRows, hasWindowPassed, type Forecast, type RaceOutlook } from '../race/outlook';
import type { RaceProgress, RaceRow } from '../race/progress';
import { ownLastCheckIn } from '../race/taps';
import { minutesBetween } from '../time/instant';
import type { Instant } from '../time/types';

/** Only a check-in puts the runner on a station. */
const FURTHEST_SHARE_OF_LEG = 0.9;
const SIMULTANEOUS_MIN = 1;

/** Negative before the start. A runner's fast clock cannot make it less than their last check-in. */
export function raceClockMin({ startAt, last }: RaceProgress, now: Instant): number {
  return Math.max(minutesBetween(startAt, now), last?.arrival.elapsedMin ?? -Infinity);
}

/** Moves evenly from the last recorded time towards the likely arrival. `null` before the race. */
export function estimatedKm(
  { plan, last, startAt }: RaceProgress,
  { next }: RaceOutlook,
  now: Instant,
): number | null {
  if (plan.status === 'draft') return null;
  const lastKm = last?.station.cum_km ?? 0;
  if (!next) return lastKm;
  const since = last?.departure?.at ?? last?.arrival.at ?? startAt;
  const share = minutesBetween(since, now) / Math.max(minutesBetween(since, next.likelyAt), 1);
  return lastKm + next.row.segmentKm * Math.min(Math.max(share, 0), FURTHEST_SHARE_OF_LEG);
}

/**
 * The crew station to wait at. A runner with no signal passes stations unrecorded, so one is given
 * up once its window has closed and the following one's has opened.
 */
export function crewStop(
  { rows }: RaceProgress,
  { forecasts }: RaceOutlook,
  now: Instant,
): Forecast | null {
  const withCrew = crewRows(rows);
  const stops = forecasts.filter(({ row }) => row.station.is_finish || withCrew.includes(row));
  const isStillDue = (stop: Forecast, index: number): boolean => {
    const following = stops[index + 1];
    return !following || !hasWindowPassed(stop, now) || minutesBetween(now, following.earlyAt) > 0;
  };
  return stops.find(isStillDue) ?? null;
}

/** The station that a crew member's Arrived records: their own pick while it lies ahead. */
export function crewArrivalRow(
  progress: RaceProgress,
  outlook: RaceOutlook,
  { recorder, pickedIndex, now }: { recorder: Recorder; pickedIndex: number | null; now: Instant },
): RaceRow | null {
  const { last, next, rows } = progress;
  if (!next) return null;
  if (pickedIndex !== null && pickedIndex >= next.index) return rows[pickedIndex] ?? null;
  // Runner and crew often tap together, and the runner's tap must not move the crew's button on.
  const isJustIn =
    last !== null &&
    (last.index === pickedIndex || crewRows(rows).includes(last)) &&
    Math.abs(minutesBetween(last.arrival.at, now)) <= SIMULTANEOUS_MIN &&
    ownLastCheckIn(progress, recorder) === null;
  return isJustIn ? last : (crewStop(progress, outlook, now)?.row ?? null);
}

/** Whether the crew could have seen the runner leave the last station reached. */
export function isCrewAtLastStation(progress: RaceProgress, recorder: Recorder): boolean {
  const { last, rows } = progress;
  return (
    last !== null && (crewRows(rows).includes(last) || ownLastCheckIn(progress, recorder) !== null)
  );
}
