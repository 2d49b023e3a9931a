import { percentileOfFinish } from '../pacing/percentiles';
import { minutesBetween, MS_PER_MIN, toEpochMs } from '../time/instant';
import { plannedFinishMin } from './splits';
import type { Plan, PlanSummary } from './types';

export function summarizePlan(plan: Plan): PlanSummary {
  const { course, started_at, finished_at } = plan;
  const hasFinished = plan.outcome === 'finished' && started_at !== null && finished_at !== null;
  // Past finishers are ranked with their seconds, so this finish is too.
  const exactMin = hasFinished
    ? (toEpochMs(finished_at) - toEpochMs(started_at)) / MS_PER_MIN
    : null;
  return {
    id: plan.id,
    name: plan.name,
    mode: plan.mode,
    target_finish_min: plan.target_finish_min,
    target_percentile: plan.target_percentile,
    race_date: plan.race_date,
    status: plan.status,
    outcome: plan.outcome,
    updated_at: plan.updated_at,
    course_id: course.id,
    race_name: course.race_name,
    distance_label: course.distance_label,
    distance_km: course.distance_km,
    planned_finish_min: plannedFinishMin(plan),
    actual_finish_min: hasFinished ? minutesBetween(started_at, finished_at) : null,
    finish_percentile:
      exactMin === null ? null : percentileOfFinish(course.finish_percentiles_min, exactMin),
  };
}
