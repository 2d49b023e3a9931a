import { stationHistory } from './historyFormat';
import type { CourseHistory, FinishCounts, FinishRecord } from './types';

const BAND_RATIO = 1.03;
const MIN_RUNNER_COUNT = 10;
const NEIGHBOUR_COUNTS = [0, 1, 2];

/** Bands are 3% of the elapsed time wide: half an hour at 17 hours. */
export function latenessBand(elapsedMin: number): number {
  return Math.floor(Math.log(elapsedMin) / Math.log(BAND_RATIO));
}

function countAround(counts: FinishCounts, band: number, neighbourCount: number): FinishRecord {
  const total = (byBand: number[]): number =>
    byBand
      .filter((_, index) => Math.abs(counts.first_band + index - band) <= neighbourCount)
      .reduce((sum, count) => sum + count, 0);
  return { reachedCount: total(counts.reached), finishedCount: total(counts.finished) };
}

/** How many runners got to a station about this late, and finished. `null` if too few are known. */
export function finishRecordAt(
  history: CourseHistory | null,
  stationId: string,
  elapsedMin: number,
): FinishRecord | null {
  const counts = stationHistory(history, stationId)?.record;
  if (!counts) return null;
  const band = latenessBand(elapsedMin);
  const records = NEIGHBOUR_COUNTS.map((count) => countAround(counts, band, count));
  return records.find(({ reachedCount }) => reachedCount >= MIN_RUNNER_COUNT) ?? null;
}
