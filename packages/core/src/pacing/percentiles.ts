import type { YearResults } from '../catalog/types';

/** Percentile 10 is faster than 90% of finishers. A table runs from 0 (the fastest) to 100. */
const LAST_PERCENTILE = 100;

export const MIN_TARGET_PERCENTILE = 1;
export const MAX_TARGET_PERCENTILE = 99;

interface TargetRange {
  fastestMin: number;
  slowestMin: number;
}

/** How many of the race's finishers each of a year's rows counts for. */
function rowWeight({ coverage, finishers_in_race, runners }: YearResults): number {
  if (coverage !== 'sample') return 1;
  const rowCount = runners.filter(({ finish_min }) => finish_min !== null).length;
  return Math.max(1, finishers_in_race / rowCount);
}

/** A row that counts for several finishers holds its time from the first of their ranks to the last. */
function rankFinishes(years: YearResults[]): { rank: number; finishMin: number }[] {
  const finishes = years.flatMap((year) => {
    const weight = rowWeight(year);
    return year.runners.flatMap(({ finish_min }) =>
      finish_min === null ? [] : { finishMin: finish_min, weight },
    );
  });
  let nextRank = 0;
  return finishes
    .sort((a, b) => a.finishMin - b.finishMin)
    .flatMap(({ finishMin, weight }) => {
      const firstRank = nextRank;
      nextRank += weight;
      return [firstRank, firstRank + (weight - 1)].map((rank) => ({ rank, finishMin }));
    });
}

/** The finish times at percentiles 0 to 100, across all years. */
export function finishPercentileTable(years: YearResults[]): number[] {
  const ranked = rankFinishes(years);
  const slowest = ranked[ranked.length - 1];
  if (!slowest) throw new Error('There are no finishers to take percentiles of.');

  return Array.from({ length: LAST_PERCENTILE + 1 }, (_, percentile) => {
    const rank = slowest.rank * (percentile / LAST_PERCENTILE);
    const aboveIndex = ranked.findIndex((each) => each.rank > rank);
    const [below, above] = [ranked[aboveIndex - 1], ranked[aboveIndex]];
    if (!below || !above) return slowest.finishMin;
    const part = (rank - below.rank) / (above.rank - below.rank);
    return below.finishMin + part * (above.finishMin - below.finishMin);
  });
}

export function finishAtPercentile(tableMin: number[], percentile: number): number {
  const finishMin = tableMin[percentile];
  if (finishMin === undefined) throw new RangeError('A percentile is a whole number, 0 to 100.');
  return finishMin;
}

/** From 0 to 100, not rounded. A time that many finishers share takes the best of their places. */
export function exactPercentileOfFinish(tableMin: number[], finishMin: number): number {
  const above = tableMin.findIndex((tableFinishMin) => tableFinishMin >= finishMin);
  if (above === -1) return LAST_PERCENTILE;
  if (above === 0) return 0;
  const [belowMin, aboveMin] = [tableMin[above - 1]!, tableMin[above]!];
  return above - 1 + (finishMin - belowMin) / (aboveMin - belowMin);
}

/** A whole number from 1 to 100: even a course record is in the top 1%. */
export function percentileOfFinish(tableMin: number[], finishMin: number): number {
  return Math.max(1, Math.round(exactPercentileOfFinish(tableMin, finishMin)));
}

export function formatPercentile(percentile: number): string {
  return `Top ${percentile}%`;
}

/** Rounded outward, so that 30:00 is allowed where the slowest finish is 29:59:54. */
export function targetRange(tableMin: number[]): TargetRange {
  return {
    fastestMin: Math.floor(finishAtPercentile(tableMin, 0)),
    slowestMin: Math.ceil(finishAtPercentile(tableMin, LAST_PERCENTILE)),
  };
}
