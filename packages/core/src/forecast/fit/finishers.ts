import { median, sum } from 'simple-statistics';
import type { YearResults } from '../../catalog/types';
import { MIN_SEGMENT_MIN } from '../../pacing/arrivals';
import { fillTimes, legMin } from '../interpolate';

/** More rows of one year would teach the fit that year's weather rather than the course. */
const MAX_FINISHERS_A_YEAR = 700;

export interface Finisher {
  year: number;
  /** For every station, the finish included. */
  timesMin: (number | null)[];
  filledMin: number[];
}

/** Each year's finishers, thinned evenly by rank where the field is large. */
export function finishersToFit(years: readonly YearResults[], planMin: number[]): Finisher[] {
  return years.flatMap(({ year, runners }) => {
    const ranked = runners
      .filter(({ finish_min }) => finish_min !== null)
      .sort((a, b) => a.finish_min! - b.finish_min!);
    const length = Math.min(ranked.length, MAX_FINISHERS_A_YEAR);
    return Array.from({ length }, (_, at) => {
      const { arrival_min, finish_min } =
        ranked[Math.floor(((at + 0.5) * ranked.length) / length)]!;
      const timesMin = [...arrival_min, finish_min];
      return { year, timesMin, filledMin: fillTimes(timesMin, planMin) };
    });
  });
}

/**
 * Arrivals that give every leg its median share of the plan's finish time. The plan's own legs
 * are differences of medians, which can suit no edition where a station has moved.
 */
export function typicalArrivalsMin(finishers: readonly Finisher[], planMin: number[]): number[] {
  const finish = planMin.length - 1;
  const shares = planMin.map((_, index) =>
    median(finishers.map(({ filledMin }) => legMin(filledMin, index) / filledMin[finish]!)),
  );
  const wholeMin = planMin[finish]! / sum(shares);
  let elapsedMin = 0;
  return shares.map((share) => {
    elapsedMin += Math.max(MIN_SEGMENT_MIN, Math.round(share * wholeMin));
    return elapsedMin;
  });
}
