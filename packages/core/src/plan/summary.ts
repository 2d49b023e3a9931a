import { percentileOfFinish } from '../pacing/percentiles';
import { minutesBetween } from '../time/instant';
import { plannedFinishMin } from './splits';
import type { Plan, PlanSummary } from './types';

export function summarizePlan(plan: Plan): PlanSummary {
  const { course, started_at, finished_at } = plan;
  const hasFinished = plan.outcome === 'finished' && started_at !== null && finished_at !== null;
  const actualMin = hasFinished ? minutesBetween(started_at, finished_at) : null;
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
    actual_finish_min: actualMin,
    finish_percentile:
      actualMin === null ? null : percentileOfFinish(course.finish_percentiles_min, actualMin),
  };
}
