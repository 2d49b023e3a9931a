import { stationHistory } from './historyFormat';
import { interpolate } from './interpolate';
import type { CourseHistory } from './types';

/** The median stop, in whole minutes, of those who finished near this time. `null` if unknown. */
export function usualStopMin(
  history: CourseHistory | null,
  stationId: string,
  finishMin: number,
): number | null {
  const stopsMin = stationHistory(history, stationId)?.stop_min;
  if (!history || !stopsMin) return null;
  return Math.round(interpolate(history.levels_min, stopsMin, finishMin));
}
