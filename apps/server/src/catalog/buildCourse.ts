import type { Course, CourseData, FinisherRows, Station } from '@pace/core/catalog/types';
import { fitCourseHistory } from '@pace/core/forecast/fit/fitCourseHistory';
import { keepBelievableTimes, type SetAsideTime } from '@pace/core/pacing/believable';
import { MIN_BAND_FINISHERS } from '@pace/core/pacing/composites';
import { toFinisherRows, toStoredMin } from '@pace/core/pacing/finisherRows';
import { finishPercentileTable } from '@pace/core/pacing/percentiles';
import { toPlanCourse } from '@pace/core/plan/create';
import { planCourseSchema } from '@pace/core/plan/schemas';
import { InputError } from '../results/inputError';
import type { CourseFolder, CourseStation } from '../results/types';
import { validate } from '../results/validation';
import { courseId, raceId, stationIds, type KnownStation } from './ids';
import { describeZone } from './raceZone';
import { withRevision } from './revision';

export interface BuiltCourse extends CourseData {
  rowYears: number[];
  setAside: SetAsideTime[];
}

/** The slug goes into addresses and into the bundle's import paths. */
const SLUG = /^[\p{L}\p{M}\p{N}_. -]{1,80}$/u;
const SLUG_HELP = 'Name the folder with at most 80 letters, digits and dashes, such as bear-100.';

function toStation(id: string, { aliases, ...station }: CourseStation): Station {
  const whole = (metres: number | null) => (metres === null ? null : Math.round(metres));
  return {
    ...station,
    id,
    seg_gain_m: whole(station.seg_gain_m),
    seg_loss_m: whole(station.seg_loss_m),
    elevation_m: whole(station.elevation_m),
  };
}

function totalGainM(stations: Station[]): number | null {
  return stations.reduce<number | null>(
    (totalM, { seg_gain_m }) =>
      totalM === null || seg_gain_m === null ? null : totalM + seg_gain_m,
    0,
  );
}

function refuseThinResults(rows: FinisherRows): void {
  if (rows.finish_min.length < MIN_BAND_FINISHERS) {
    throw new InputError(
      `A course needs at least ${MIN_BAND_FINISHERS} finishers with believable times, and this ` +
        `one has ${rows.finish_min.length}. Add a results-YEAR.csv, or check cum_km in stations.csv.`,
    );
  }
  if (rows.elapsed_min.every((column) => column.every((timeMin) => timeMin === null))) {
    throw new InputError(
      'No finisher has a believable station split. Check the results against stations.csv.',
    );
  }
}

function refuseUnplannable(course: Course): void {
  validate(planCourseSchema.strict(), toPlanCourse(course), 'No plan could be saved for it: ');
}

/** Everything that the catalog holds about a course, worked out from its folder. */
export function buildCourse(folder: CourseFolder, knownStations: KnownStation[]): BuiltCourse {
  const { slug, facts } = folder;
  if (!SLUG.test(slug)) throw new InputError(SLUG_HELP);
  const ids = stationIds(slug, folder.stations, knownStations);
  const stations = folder.stations.map((station, at) => toStation(ids[at]!, station));
  const { years, setAside } = keepBelievableTimes(stations, folder.results);
  const { rows, rowYears } = toFinisherRows(years);
  refuseThinResults(rows);

  const course = {
    id: courseId(slug),
    slug,
    race_id: raceId(facts.race),
    race_name: facts.race,
    location_region: facts.region,
    distance_label: facts.distance_label,
    distance_km: stations.at(-1)!.cum_km,
    gain_m: totalGainM(stations),
    cutoff_minutes: facts.cutoff_minutes,
    course_as_of: facts.course_as_of,
    station_count: stations.length,
    finisher_count: rows.finish_min.length,
    zone: describeZone(facts.timezone),
    start_time_local: facts.start_time_local,
    last_known_date: facts.years.findLast(({ date }) => date !== null)?.date ?? null,
    start: facts.start,
    stations,
    result_years: years.map(({ year }) => year),
    credit: facts.credit,
    finish_percentiles_min: finishPercentileTable(years).map(toStoredMin),
    history: fitCourseHistory(stations, years),
  };
  const data = withRevision(course, rows);
  refuseUnplannable(data.course);
  return { ...data, rowYears, setAside };
}
