import { extent } from 'simple-statistics';
import type { YearResults } from '../../catalog/types';
import { latenessBand } from '../finishRecord';
import type { FinishCounts } from '../types';

/** Only years that list those who dropped say anything about who finishes. */
export function countFinishes(
  years: readonly YearResults[],
  stationIndex: number,
): FinishCounts | undefined {
  const arrivals = years
    .filter(({ coverage }) => coverage === 'starters')
    .flatMap(({ runners }) => runners)
    .flatMap(({ arrival_min, finish_min }) => {
      const elapsedMin = arrival_min[stationIndex];
      return elapsedMin ? [{ band: latenessBand(elapsedMin), finished: finish_min !== null }] : [];
    });
  if (arrivals.length === 0) return undefined;

  const [firstBand, lastBand] = extent(arrivals.map(({ band }) => band));
  const reached = new Array<number>(lastBand - firstBand + 1).fill(0);
  const finished = [...reached];
  for (const arrival of arrivals) {
    reached[arrival.band - firstBand]!++;
    if (arrival.finished) finished[arrival.band - firstBand]!++;
  }
  return { first_band: firstBand, reached, finished };
}
