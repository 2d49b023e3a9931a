import { quantile } from 'simple-statistics';
import type { FinisherRows } from '../../catalog/types';
import type { GeneratedPlan } from '../../pacing/generate';
import { findReference } from '../../pacing/reference';
import { THOUSANDTH, toStored } from '../historyFormat';
import type { ReferenceSpread } from '../types';
import { EARLY_SHARE, LATE_SHARE } from './reach';

/** Where too few were timed for the plan itself, the spread of their finish times stands in. */
function sharesOfPlan(rows: FinisherRows, plan: GeneratedPlan, stationIndex: number): number[] {
  const { firstRow, endRow } = findReference(rows, plan.target_finish_min);
  const index = plan.splits[stationIndex]!.estimated ? plan.splits.length - 1 : stationIndex;
  const arrivalsMin = (rows.elapsed_min[index] ?? rows.finish_min)
    .slice(firstRow, endRow)
    .filter((arrivalMin) => arrivalMin !== null);
  const plannedMin = plan.splits[index]!.planned_elapsed_min;
  return quantile(arrivalsMin, [EARLY_SHARE, LATE_SHARE]).map((endMin) => endMin / plannedMin);
}

/** How the reference finishers of each plan lie around its arrival at one station. */
export function fitReferenceSpread(
  rows: FinisherRows,
  plans: readonly GeneratedPlan[],
  stationIndex: number,
): ReferenceSpread {
  const shares = plans.map((plan) => sharesOfPlan(rows, plan, stationIndex));
  return {
    early: shares.map(([early]) => toStored(1 - early!, THOUSANDTH)),
    late: shares.map(([, late]) => toStored(late! - 1, THOUSANDTH)),
  };
}
