import type { Station } from '@pace/core/catalog/types';
import { newPlanContent } from '@pace/core/plan/create';
import { scheduledGunAt, scheduledStartAt } from '@pace/core/plan/schedule';
import type { CheckIn, Plan, PlanContent, PlanCourse } from '@pace/core/plan/types';
import { addMinutes, toEpochMin } from '@pace/core/time/instant';
import type { RaceZone } from '@pace/core/time/types';

export const LOS_ANGELES: RaceZone = {
  name: 'America/Los_Angeles',
  initial_offset_min: -480,
  changes: [
    [toEpochMin('2027-03-14T10:00:00.000Z'), -420],
    [toEpochMin('2027-11-07T09:00:00.000Z'), -480],
  ],
};

/** A fixed, valid UUID for each number. */
export function testId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

const STATIONS = [
  { name: 'Pine Hollow', km: 20, up: 900, height: 1800, cutoff: null, crew: false, planned: 180 },
  { name: 'Twin Lakes', km: 50, up: 700, height: 1400, cutoff: 570, crew: true, planned: 480 },
  { name: 'Col de l’Épée', km: 80, up: 1500, height: 2600, cutoff: 900, crew: false, planned: 810 },
  { name: 'Twin Lakes', km: 110, up: 300, height: 1400, cutoff: 1260, crew: true, planned: 1140 },
  { name: 'Mill, Upper', km: 143, up: 800, height: 1500, cutoff: 1560, crew: null, planned: 1500 },
  { name: 'Finish', km: 160.9, up: 200, height: 1000, cutoff: 1800, crew: true, planned: 1680 },
];

/** A made-up 100-miler that passes Twin Lakes twice. Finishes run evenly from 15:00 to 30:00. */
export function makeCourse(overrides: Partial<PlanCourse> = {}): PlanCourse {
  const start = { lat: 39.2, lon: -120.2, elevation_m: 1000 };
  const stations = STATIONS.map(({ name, km, up, height, cutoff, crew }, index): Station => ({
    id: testId(101 + index),
    seq: index + 1,
    name,
    cum_km: km,
    seg_gain_m: up,
    seg_loss_m: (STATIONS[index - 1]?.height ?? start.elevation_m) + up - height,
    is_finish: index === STATIONS.length - 1,
    cutoff_elapsed_min: cutoff,
    lat: null,
    lon: null,
    elevation_m: height,
    crew,
    pacer: null,
    drop_bag: crew,
  }));
  return {
    id: testId(100),
    slug: 'made-up-100',
    race_name: 'Made-Up Mountain Run',
    distance_label: '100 mi',
    distance_km: 160.9,
    gain_m: 4400,
    course_as_of: 2026,
    zone: LOS_ANGELES,
    start,
    stations,
    finish_percentiles_min: Array.from({ length: 101 }, (_, percentile) => 900 + 9 * percentile),
    ...overrides,
  };
}

/** Starts Sat 2027-06-26 05:00 (12:00 UTC); arrives at 3:00, 8:00, 13:30, 19:00, 25:00, 28:00. */
export function makeContent(overrides: Partial<PlanContent> = {}): PlanContent {
  const content = newPlanContent(makeCourse(), {
    mode: 'time',
    target_finish_min: 1680,
    target_percentile: null,
    race_date: '2027-06-26',
    start_time_local: '05:00',
    reference_count: 120,
    reference_band: 0.05,
    used_all_finishers: false,
    splits: STATIONS.map(({ planned }, index) => ({
      station_id: testId(101 + index),
      planned_elapsed_min: planned,
      estimated: false,
      edited: false,
    })),
  });
  return { ...content, ...overrides };
}

/** A draft of `makeContent` on `makeCourse`. */
export function makePlan(overrides: Partial<Plan> = {}): Plan {
  return {
    ...makeContent(),
    id: testId(1),
    course: makeCourse(),
    version: 1,
    edit_id: testId(2),
    updated_at: '2027-06-01T12:00:00.000Z',
    status: 'draft',
    gun_at: null,
    started_at: null,
    started_by: null,
    finished_at: null,
    outcome: null,
    dnf_station_id: null,
    check_ins: [],
    departures: [],
    removed_record_ids: [],
    ...overrides,
  };
}

/** Started on schedule, with the runner's tap at each elapsed time. `null` skips a station. */
export function makeLivePlan(
  elapsedMins: (number | null)[] = [],
  overrides: Partial<Plan> = {},
): Plan {
  const plan = makePlan(overrides);
  const started_at = plan.started_at ?? scheduledStartAt(plan);
  const check_ins = elapsedMins.flatMap((elapsedMin, index): CheckIn[] => {
    if (elapsedMin === null) return [];
    const at = addMinutes(started_at, elapsedMin);
    return [
      {
        id: testId(201 + index),
        plan_id: plan.id,
        station_id: plan.course.stations[index]!.id,
        arrived_at: at,
        recorded_at: at,
        recorded_by: { role: 'runner' },
        source: 'tap',
        created_offline: false,
      },
    ];
  });
  return {
    ...plan,
    status: 'live',
    gun_at: scheduledGunAt(plan),
    started_at,
    started_by: { role: 'runner' },
    check_ins,
    ...overrides,
  };
}
