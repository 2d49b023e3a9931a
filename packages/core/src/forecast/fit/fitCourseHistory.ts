import { median, quantile } from 'simple-statistics';
import type { Station, YearResults } from '../../catalog/types';
import { HISTORY_FORMAT } from '../historyFormat';
import type { CourseHistory, StationHistory } from '../types';
import { countFinishes } from './finishCounts';

const LEVELS = [0.02, 0.1, 0.3, 0.5, 0.7, 0.9, 0.98];

/** `years` must hold believable times only. */
export function fitCourseHistory(
  stations: readonly Pick<Station, 'id'>[],
  years: readonly YearResults[],
): CourseHistory {
  const finishers = years.flatMap(({ runners }) => runners).filter((r) => r.finish_min !== null);
  if (finishers.length === 0) return { format: HISTORY_FORMAT, levels_min: [], stations: {} };
  const levelsOf = (timesMin: number[]): number[] => quantile(timesMin, LEVELS).map(Math.round);
  const levelsMin = levelsOf(finishers.map((runner) => runner.finish_min!));
  const fitStation = (index: number): StationHistory => {
    const timesMin = finishers.flatMap((r) => [...r.arrival_min, r.finish_min][index] ?? []);
    const stopped = finishers.filter((r) => r.arrival_min[index] && r.departure_min[index]);
    const stopNear = (levelMin: number): number =>
      median(
        stopped
          .sort((a, b) => Math.abs(a.finish_min! - levelMin) - Math.abs(b.finish_min! - levelMin))
          .slice(0, 50)
          .map((r) => Math.round(r.departure_min[index]! - r.arrival_min[index]!)),
      );
    const record = countFinishes(years, index);
    return {
      ...(timesMin.length >= 10 && { typical_min: levelsOf(timesMin) }),
      ...(stopped.length >= 10 && { stop_min: levelsMin.map(stopNear) }),
      ...(record && { record }),
    };
  };
  return {
    format: HISTORY_FORMAT,
    levels_min: levelsMin,
    stations: Object.fromEntries(stations.map(({ id }, index) => [id, fitStation(index)])),
  };
}
