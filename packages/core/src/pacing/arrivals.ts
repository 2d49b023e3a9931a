import type { Station } from '../catalog/types';
import { fastestPossibleMin } from './speedLimit';

export const MIN_SEGMENT_MIN = 1;

/** The sport's "effort kilometre": this much climb counts as a kilometre on the flat. */
const CLIMB_M_PER_KM = 100;

/** Keeps a segment at its minimum once one arrival is subtracted from the next. */
const ROUNDING_SLACK_MIN = 1e-9;

type Place = Pick<Station, 'cum_km' | 'seg_gain_m'>;

export function cumulativeEffortKm(stations: Place[]): number[] {
  let climbM = 0;
  return stations.map(({ cum_km, seg_gain_m }) => {
    climbM += seg_gain_m ?? 0;
    return cum_km + climbM / CLIMB_M_PER_KM;
  });
}

/** Places each untimed station between its timed neighbours. The finish must have a time. */
export function placeUntimed(stations: Place[], arrivalsMin: (number | null)[]): number[] {
  const effortsKm = cumulativeEffortKm(stations);
  let before = { effortKm: 0, arrivalMin: 0 };
  return effortsKm.map((effortKm, index) => {
    const afterIndex = arrivalsMin.findIndex((timeMin, at) => at >= index && timeMin !== null);
    const after = { effortKm: effortsKm[afterIndex]!, arrivalMin: arrivalsMin[afterIndex]! };
    if (afterIndex === index) before = after;
    if (after.effortKm === before.effortKm) return after.arrivalMin;
    const part = (effortKm - before.effortKm) / (after.effortKm - before.effortKm);
    return before.arrivalMin + part * (after.arrivalMin - before.arrivalMin);
  });
}

/** Moves arrivals no more than it takes for every segment to be possible. The finish stays. */
export function forceRising(stations: Place[], arrivalsMin: number[]): number[] {
  const shortestMin = stations.map(({ cum_km }, index) => {
    const segmentKm = cum_km - (stations[index - 1]?.cum_km ?? 0);
    // Whole minutes, so that the limit still holds once a saved plan is rounded to them.
    return Math.max(MIN_SEGMENT_MIN, Math.ceil(fastestPossibleMin(segmentKm))) + ROUNDING_SLACK_MIN;
  });
  const risingMin = [...arrivalsMin];
  const finishIndex = stations.length - 1;
  for (let index = 0; index < finishIndex; index++) {
    const earliestMin = (risingMin[index - 1] ?? 0) + shortestMin[index]!;
    risingMin[index] = Math.max(risingMin[index]!, earliestMin);
  }
  for (let index = finishIndex - 1; index >= 0; index--) {
    const latestMin = risingMin[index + 1]! - shortestMin[index + 1]!;
    risingMin[index] = Math.min(risingMin[index]!, latestMin);
  }
  return risingMin;
}
