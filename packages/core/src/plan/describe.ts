import { formatPercentile, percentileOfFinish, targetRange } from '../pacing/percentiles';
import { formatDuration } from '../time/format';
import { plannedFinishMin } from './splits';
import { formatPlanClock, tightestCutoff, type PlanRow, type PlanTable } from './table';
import type { Plan } from './types';

/** Where the planned finish stands among the course's finishers, as in `Top 10%`. */
export function describeStanding(plan: Plan): string {
  const tableMin = plan.course.finish_percentiles_min;
  const finishMin = plannedFinishMin(plan);
  const { fastestMin, slowestMin } = targetRange(tableMin);
  if (finishMin < fastestMin) return 'Faster than any finisher';
  if (finishMin > slowestMin) return 'Slower than any finisher';
  // Near a cutoff several percentiles share one minute, so the one that was asked for is kept.
  const asked = finishMin === plan.target_finish_min ? plan.target_percentile : null;
  return formatPercentile(asked ?? percentileOfFinish(tableMin, finishMin));
}

export function isOverCutoff({ cutoff }: Pick<PlanRow, 'cutoff'>): boolean {
  return cutoff !== null && cutoff.marginMin < 0;
}

/** The plan arrives in time, but its stop runs past a cutoff that may apply on leaving. */
export function leavesAfterCutoff({ cutoff, split }: PlanRow): boolean {
  return cutoff !== null && cutoff.marginMin >= 0 && cutoff.marginMin < (split.stop_min ?? 0);
}

export function describeMissedCutoffs(rows: PlanRow[]): string | null {
  const missed = rows.filter(isOverCutoff);
  const worst = tightestCutoff(missed);
  if (!worst) return null;
  const miss = `${formatDuration(worst.marginMin)} at ${worst.station.name}`;
  return missed.length === 1
    ? `This plan is over the cutoff by ${miss}.`
    : `This plan is over the cutoff at ${missed.length} stations, by up to ${miss}.`;
}

interface HeadlampCall {
  /** The last place before dark. */
  from: string;
  reason: string;
}

/** One for each night that the plan runs into. */
export function headlampCalls(table: PlanTable): HeadlampCall[] {
  if (!table.darkness) return [];
  const { startsDark, events } = table.darkness;
  const callFor = (from: string, dusk: string, sunriseIndex: number): HeadlampCall => {
    const sunrise = events[sunriseIndex];
    const dawn = sunrise ? `sunrise ${formatPlanClock(sunrise.at, table)}` : 'dark to the finish';
    return { from, reason: `${dusk}, ${dawn}` };
  };
  const calls = events.flatMap(({ kind, at, nextIndex }, index) => {
    if (kind !== 'sunset') return [];
    const from = table.rows[nextIndex - 1]?.station.name ?? 'the start';
    return [callFor(from, `Sunset ${formatPlanClock(at, table)}`, index + 1)];
  });
  return startsDark ? [callFor('the start', 'Dark at the gun', 0), ...calls] : calls;
}
