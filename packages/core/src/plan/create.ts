import type { Course } from '../catalog/types';
import type { GeneratedPlan } from '../pacing/generate';
import { cleanLine, cleanText } from '../text/clean';
import { formatElapsed } from '../time/format';
import { PLAN_LIMITS } from './limits';
import type { PlanContent, PlanCourse, PlanSplit } from './types';

type NewPlan = GeneratedPlan & Pick<PlanContent, 'race_date' | 'start_time_local'>;

export function toPlanCourse(course: Course): PlanCourse {
  return {
    id: course.id,
    slug: course.slug,
    race_name: course.race_name,
    distance_label: course.distance_label,
    distance_km: course.distance_km,
    gain_m: course.gain_m,
    course_as_of: course.course_as_of,
    zone: course.zone,
    start: course.start,
    stations: course.stations.map((station) =>
      station.is_finish
        ? { ...station, cutoff_elapsed_min: station.cutoff_elapsed_min ?? course.cutoff_minutes }
        : station,
    ),
    finish_percentiles_min: course.finish_percentiles_min,
  };
}

export function newPlanContent(course: Pick<PlanCourse, 'stations'>, plan: NewPlan): PlanContent {
  let elapsedMin = 0;
  const splits = plan.splits.map((split): PlanSplit => {
    const station = course.stations.find(({ id }) => id === split.station_id);
    if (!station) throw new Error('This course has just been updated. Open it again.');
    elapsedMin = Math.max(
      Math.round(split.planned_elapsed_min),
      elapsedMin + PLAN_LIMITS.shortestSegmentMin,
    );
    return {
      station_id: station.id,
      planned_elapsed_min: elapsedMin,
      edited: false,
      added_min: 0,
      carried_min: 0,
      estimated: split.estimated,
      note: '',
      stop_min: null,
      drive_min: null,
      crew: station.crew,
      pacer: station.pacer,
      drop_bag: station.drop_bag,
    };
  });
  return contentOf({
    ...plan,
    name: `${formatElapsed(plan.target_finish_min)} plan`,
    target_finish_min: Math.round(plan.target_finish_min),
    wave_delay_min: 0,
    splits,
  });
}

/** Only the part of a plan that an edit carries, with the user's text made safe to store. */
export function contentOf(plan: PlanContent): PlanContent {
  return {
    name: cleanLine(plan.name, PLAN_LIMITS.nameLength) || 'Untitled plan',
    mode: plan.mode,
    target_finish_min: plan.target_finish_min,
    target_percentile: plan.target_percentile,
    race_date: plan.race_date,
    start_time_local: plan.start_time_local,
    wave_delay_min: plan.wave_delay_min,
    reference_count: plan.reference_count,
    used_all_finishers: plan.used_all_finishers,
    splits: plan.splits.map((split) => ({
      ...split,
      note: cleanText(split.note, PLAN_LIMITS.noteLength),
    })),
  };
}

export function duplicateContent(plan: PlanContent): PlanContent {
  const suffix = ' (copy)';
  const name = cleanLine(plan.name, PLAN_LIMITS.nameLength - suffix.length) + suffix;
  return contentOf({ ...plan, name });
}
