import type { CourseData } from '@pace/core/catalog/types';
import { generatePlan } from '@pace/core/pacing/generate';
import { targetRange } from '@pace/core/pacing/percentiles';
import type { PlanTarget } from '@pace/core/pacing/target';
import { newPlanContent } from '@pace/core/plan/create';

export const SCHEDULE = { race_date: '2027-06-26', start_time_local: '05:00' };

/**
 * Segments under a minute or over 25 km/h, at every percentile and both ends of the range, as
 * generated and as saved in whole minutes.
 */
export function findImpossibleSegments({ course, rows }: CourseData): string[] {
  const targets: PlanTarget[] = [
    ...Array.from({ length: 99 }, (_, at) => ({ mode: 'percentile' as const, value: at + 1 })),
    ...Object.values(targetRange(course.finish_percentiles_min)).map((value) => ({
      mode: 'time' as const,
      value,
    })),
  ];
  return targets.flatMap((target) => {
    const plan = generatePlan(course, rows, target);
    return [plan, newPlanContent(course, { ...plan, ...SCHEDULE })].flatMap(({ splits }) =>
      course.stations.flatMap(({ name, cum_km }, at) => {
        const minutes =
          splits[at]!.planned_elapsed_min - (splits[at - 1]?.planned_elapsed_min ?? 0);
        const speedKmh = ((cum_km - (course.stations[at - 1]?.cum_km ?? 0)) / minutes) * 60;
        return minutes >= 1 && speedKmh <= 25 ? [] : `${course.slug} ${target.value}: ${name}`;
      }),
    );
  });
}

/** How far each arrival before the finish moves when composites replace the rows, at five goals. */
export function gapsFromBundleMin(full: CourseData, bundled: CourseData): number[] {
  return [10, 25, 50, 75, 90].flatMap((value) => {
    const [exact, rough] = [full, bundled].map(
      ({ course, rows }) => generatePlan(course, rows, { mode: 'percentile', value }).splits,
    );
    return exact!
      .slice(0, -1)
      .map((split, at) => Math.abs(split.planned_elapsed_min - rough![at]!.planned_elapsed_min));
  });
}
