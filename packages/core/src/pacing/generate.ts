import { quickselect } from 'simple-statistics';
import type { Course, FinisherRows } from '../catalog/types';
import type { PlanContent, PlanSplit } from '../plan/types';
import { forceRising, placeUntimed } from './arrivals';
import { finishAtPercentile } from './percentiles';
import { findReference, type Reference } from './reference';
import type { PlanTarget } from './target';

/** With fewer reference finishers timed at a station, its arrival is estimated. */
const MIN_TIMED_FINISHERS = 5;

export type GeneratedSplit = Pick<
  PlanSplit,
  'station_id' | 'planned_elapsed_min' | 'edited' | 'estimated'
>;

/** Also the body of `POST /plans/generate`. */
export interface GeneratedPlan extends Pick<
  PlanContent,
  'mode' | 'target_finish_min' | 'target_percentile' | 'reference_count' | 'used_all_finishers'
> {
  /** How far from the target the reference finishers lie at most, as a share of it. */
  reference_band: number | null;
  splits: GeneratedSplit[];
}

/** The median of the first `count` values, found in place, since this runs on each keystroke. */
function medianOfFirst(values: number[], count: number): number {
  const middle = Math.floor(count / 2);
  quickselect(values, middle, 0, count - 1);
  if (count % 2 === 1) return values[middle]!;
  let below = values[0]!;
  for (let index = 1; index < middle; index++) below = Math.max(below, values[index]!);
  return (below + values[middle]!) / 2;
}

/** For each station before the finish. A composite counts once for each runner that it stands for. */
function medianShares(rows: FinisherRows, { firstRow, endRow }: Reference): (number | null)[] {
  const { finish_min, runner_count } = rows;
  const shares: number[] = [];
  return rows.elapsed_min.map((elapsedMin) => {
    let count = 0;
    for (let row = firstRow; row < endRow; row++) {
      const arrivalMin = elapsedMin[row] ?? null;
      if (arrivalMin === null) continue;
      const share = arrivalMin / finish_min[row]!;
      for (let left = runner_count[row]!; left > 0; left--) shares[count++] = share;
    }
    return count >= MIN_TIMED_FINISHERS ? medianOfFirst(shares, count) : null;
  });
}

/** The target must have passed `targetProblem`. */
export function generatePlan(
  { stations, finish_percentiles_min }: Pick<Course, 'stations' | 'finish_percentiles_min'>,
  rows: FinisherRows,
  { mode, value }: PlanTarget,
): GeneratedPlan {
  const targetMin = mode === 'time' ? value : finishAtPercentile(finish_percentiles_min, value);
  const reference = findReference(rows, targetMin);
  const shares = [...medianShares(rows, reference), 1];
  const timedMin = shares.map((share) => (share === null ? null : share * targetMin));
  const arrivalsMin = forceRising(stations, placeUntimed(stations, timedMin));

  return {
    mode,
    target_finish_min: targetMin,
    target_percentile: mode === 'percentile' ? value : null,
    reference_count: reference.finisherCount,
    reference_band: reference.band,
    used_all_finishers: reference.band === null,
    splits: stations.map(({ id }, index) => ({
      station_id: id,
      planned_elapsed_min: arrivalsMin[index]!,
      edited: false,
      estimated: shares[index] === null,
    })),
  };
}
