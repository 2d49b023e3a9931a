import { median } from 'simple-statistics';
import type { YearResults } from '../../catalog/types';
import { findReference, MIN_REFERENCE_FINISHERS } from '../../pacing/reference';

/** The median stop at each level, among reference finishers with both times at the station. */
export function fitUsualStops(
  years: readonly YearResults[],
  levelsMin: readonly number[],
  stationIndex: number,
): number[] | undefined {
  const stopped = years
    .flatMap(({ runners }) =>
      runners.filter(
        (each) =>
          each.departure_min[stationIndex] && each.arrival_min[stationIndex] && each.finish_min,
      ),
    )
    .sort((a, b) => a.finish_min! - b.finish_min!);
  if (stopped.length < MIN_REFERENCE_FINISHERS) return undefined;

  const stopsMin = stopped.map(
    (runner) => runner.departure_min[stationIndex]! - runner.arrival_min[stationIndex]!,
  );
  const rows = {
    finish_min: stopped.map(({ finish_min }) => finish_min!),
    runner_count: stopped.map(() => 1),
    elapsed_min: [],
  };
  return levelsMin.map((levelMin) => {
    const { firstRow, endRow, band } = findReference(rows, levelMin);
    // Beyond every band the plan rule takes the whole field, whose stops are nothing like a winner's.
    const nearestEnd =
      levelMin < median(rows.finish_min)
        ? stopsMin.slice(0, MIN_REFERENCE_FINISHERS)
        : stopsMin.slice(-MIN_REFERENCE_FINISHERS);
    return Math.round(median(band === null ? nearestEnd : stopsMin.slice(firstRow, endRow)));
  });
}
