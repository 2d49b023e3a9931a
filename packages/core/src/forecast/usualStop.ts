import { readableHistory } from './historyFormat';
import { interpolate } from './interpolate';
import type { CourseHistory } from './types';

/** The median stop, in whole minutes, of those who finished near this time. `null` if unknown. */
export function usualStopMin(
  history: CourseHistory | null,
  stationId: string,
  finishMin: number,
): number | null {
  const { levels_min, stations } = readableHistory(history);
  const stopsMin = stations[stationId]?.stop_min;
  return stopsMin ? Math.round(interpolate(levels_min, stopsMin, finishMin)) : null;
}
