import { array, boolean, number, object, string, tuple, type ObjectSchema } from 'yup';
import { MAX_TARGET_PERCENTILE, MIN_TARGET_PERCENTILE } from '../pacing/percentiles';
import { isStorableText } from '../text/clean';
import { FIRST_RACE_YEAR, LAST_RACE_YEAR, isRaceDate } from '../time/calendar';
import { MIN_PER_DAY } from '../time/instant';
import { PLAN_LIMITS } from './limits';
import type { PlanContent, PlanCourse, PlanMode } from './types';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const MAX_LABEL_LENGTH = 200;
const MAX_ZONE_CHANGES = 400;

export const idSchema = string().required().matches(UUID, '${path} must be a UUID in lower case');
const label = string()
  .required()
  .max(MAX_LABEL_LENGTH)
  .test({ message: '${path} must be plain text', skipAbsent: true, test: isStorableText });
const distanceKm = number().required().min(0).max(10_000);
const climbM = number().defined().nullable().min(0).max(1_000_000);
const raceMin = number()
  .min(0)
  .max(30 * MIN_PER_DAY);
const wholeMin = number().integer().min(0).max(PLAN_LIMITS.finishMin);
const offsetMin = number().required().integer().moreThan(-MIN_PER_DAY).lessThan(MIN_PER_DAY);
const epochMin = number().required().integer();
const mark = boolean().defined().nullable();

const access = { crew: mark, pacer: mark, drop_bag: mark };
const position = {
  lat: number().defined().nullable().min(-90).max(90),
  lon: number().defined().nullable().min(-180).max(180),
  elevation_m: number().defined().nullable().min(-1000).max(9000),
};

const stationSchema = object({
  ...position,
  ...access,
  id: idSchema,
  seq: number().required().integer().min(1).max(PLAN_LIMITS.stations),
  name: label,
  cum_km: distanceKm,
  seg_gain_m: climbM,
  seg_loss_m: climbM,
  is_finish: boolean().required(),
  cutoff_elapsed_min: raceMin.defined().nullable(),
}).noUnknown();

export const planCourseSchema: ObjectSchema<PlanCourse> = object({
  id: idSchema,
  slug: label,
  race_name: label,
  distance_label: label,
  distance_km: distanceKm.positive(),
  gain_m: climbM,
  course_as_of: number().required().integer().min(1900).max(LAST_RACE_YEAR),
  zone: object({
    name: label,
    initial_offset_min: offsetMin,
    changes: array(tuple([epochMin, offsetMin]).required())
      .required()
      .max(MAX_ZONE_CHANGES),
  })
    .required()
    .noUnknown(),
  start: object(position).required().noUnknown(),
  stations: array(stationSchema.required())
    .required()
    .min(1)
    .max(PLAN_LIMITS.stations)
    .test({
      message: '${path} must be distinct and in course order, with the finish last',
      skipAbsent: true,
      // Yup runs this before it has checked the items, so any of them may be null.
      test: (stations) =>
        new Set(stations.map((station) => station?.id)).size === stations.length &&
        stations.every(
          (station, index) =>
            station?.seq === index + 1 &&
            station.is_finish === (index === stations.length - 1) &&
            station.cum_km >= (stations[index - 1]?.cum_km ?? 0),
        ),
    }),
  finish_percentiles_min: array(raceMin.required()).required().length(101),
}).noUnknown();

const splitSchema = object({
  ...access,
  station_id: idSchema,
  planned_elapsed_min: wholeMin.required(),
  edited: boolean().required(),
  added_min: wholeMin.required().min(-PLAN_LIMITS.finishMin),
  carried_min: wholeMin.required(),
  estimated: boolean().required(),
  note: string().defined().max(PLAN_LIMITS.noteLength),
  stop_min: wholeMin.defined().nullable().max(PLAN_LIMITS.stopMin),
  drive_min: wholeMin.defined().nullable().max(PLAN_LIMITS.driveMin),
}).noUnknown();

/** Odd characters in a name or note pass, so that they never block sync; `contentOf` drops them. */
export const planContentSchema: ObjectSchema<PlanContent> = object({
  name: string().defined().max(PLAN_LIMITS.nameLength),
  mode: string<PlanMode>().required().oneOf(['time', 'percentile']),
  target_finish_min: number().required().positive().max(PLAN_LIMITS.finishMin),
  target_percentile: number()
    .defined()
    .nullable()
    .integer()
    .min(MIN_TARGET_PERCENTILE)
    .max(MAX_TARGET_PERCENTILE),
  race_date: string()
    .required()
    .test({
      message: `\${path} must be a date from ${FIRST_RACE_YEAR} to ${LAST_RACE_YEAR}, as YYYY-MM-DD`,
      skipAbsent: true,
      test: isRaceDate,
    }),
  start_time_local: string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a time of day, as HH:mm'),
  wave_delay_min: wholeMin.required().max(PLAN_LIMITS.waveDelayMin),
  reference_count: number().required().integer().min(0).max(100_000_000),
  used_all_finishers: boolean().required(),
  splits: array(splitSchema.required())
    .required()
    .min(1)
    .max(PLAN_LIMITS.stations)
    .test({
      message: 'Every segment must last at least a minute.',
      skipAbsent: true,
      test: (splits) =>
        splits.every(
          (split, index) =>
            split?.planned_elapsed_min - (splits[index - 1]?.planned_elapsed_min ?? 0) >=
            PLAN_LIMITS.shortestSegmentMin,
        ),
    }),
}).noUnknown();

/** An edit travels without its course, so the schemas cannot check this. */
export function splitsMatchCourse({ splits }: PlanContent, { stations }: PlanCourse): boolean {
  return (
    splits.length === stations.length &&
    splits.every((split, index) => split.station_id === stations[index]?.id)
  );
}
