import type { FinisherRows, YearResults } from '../catalog/types';

/** Three decimals keep every second, and the same digits in the database and on a device. */
export function toStoredMin(minutes: number): number {
  return Math.round(minutes * 1000) / 1000;
}

/** Every finisher as one row, and each row's year. `years` must hold believable times only. */
export function toFinisherRows(years: YearResults[]): { rows: FinisherRows; rowYears: number[] } {
  const finishers = years
    .flatMap(({ year, runners }) =>
      runners.flatMap(({ finish_min, arrival_min }) =>
        finish_min === null ? [] : { year, finish_min, arrival_min },
      ),
    )
    .sort((a, b) => a.finish_min - b.finish_min);
  const columnAt = (stationIndex: number): (number | null)[] =>
    finishers.map(({ arrival_min }) => {
      const arrivalMin = arrival_min[stationIndex] ?? null;
      return arrivalMin === null ? null : toStoredMin(arrivalMin);
    });

  return {
    rows: {
      finish_min: finishers.map(({ finish_min }) => toStoredMin(finish_min)),
      runner_count: finishers.map(() => 1),
      elapsed_min: (finishers[0]?.arrival_min ?? []).map((_, index) => columnAt(index)),
    },
    rowYears: finishers.map(({ year }) => year),
  };
}
