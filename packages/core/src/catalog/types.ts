import type { CourseHistory } from '../forecast/types';
import type { LocalDate, LocalTime, RaceZone } from '../time/types';

/** Here and below, `null` means unknown: never 0 or "no". */
export interface Position {
  lat: number | null;
  lon: number | null;
  elevation_m: number | null;
}

export interface StationAccess {
  crew: boolean | null;
  pacer: boolean | null;
  drop_bag: boolean | null;
}

/** The start is not a station; the finish is the last one. */
export interface Station extends Position, StationAccess {
  id: string;
  /** Counts from 1 in course order. */
  seq: number;
  name: string;
  cum_km: number;
  seg_gain_m: number | null;
  seg_loss_m: number | null;
  is_finish: boolean;
  /** Counts from the gun. */
  cutoff_elapsed_min: number | null;
}

export interface CourseSummary {
  id: string;
  slug: string;
  race_id: string;
  distance_label: string;
  distance_km: number;
  gain_m: number | null;
  cutoff_minutes: number | null;
  /** The year of this route. */
  course_as_of: number;
  station_count: number;
  /** How many real finishers' results stand behind the course. */
  finisher_count: number;
  /** Changes whenever the course or its rows do, so a device knows that its copy is old. */
  revision: string;
}

export interface Race {
  id: string;
  name: string;
  year: number;
  location_region: string;
  start_time_local: LocalTime | null;
  timezone: string;
  active: boolean;
  courses: CourseSummary[];
}

/** The body of `GET /catalog`. */
export interface CatalogIndex {
  races: Race[];
}

export interface Credit {
  publisher: string;
  collected_by: string[];
  elevation: string | null;
}

export interface Course extends CourseSummary {
  race_name: string;
  location_region: string;
  zone: RaceZone;
  start_time_local: LocalTime | null;
  last_known_date: LocalDate | null;
  start: Position;
  stations: Station[];
  result_years: number[];
  credit: Credit;
  /** 101 finish times, for percentiles 0 (the fastest) to 100 (the slowest). */
  finish_percentiles_min: number[];
  history: CourseHistory;
}

/** A course's finishers in columns, fastest first. */
export interface FinisherRows {
  finish_min: number[];
  /** How many runners each row stands for: 1 for a real result, more for a composite. */
  runner_count: number[];
  /** `[station index][row]` for every station before the finish; believable times only. */
  elapsed_min: (number | null)[][];
}

/** All that it takes to plan a course. The body of `GET /catalog/courses/{slug}`. */
export interface CourseData {
  course: Course;
  rows: FinisherRows;
}

/** The catalog that ships with the app and the server, loaded a course at a time. */
export interface BundledCatalog {
  loadIndex(): Promise<CatalogIndex>;
  loadCourse(slug: string): Promise<CourseData | null>;
}

/** One runner's result. Both lists have an entry for every station before the finish. */
export interface RunnerResult {
  /** `null` for a runner who dropped. */
  finish_min: number | null;
  arrival_min: (number | null)[];
  departure_min: (number | null)[];
}

/** `starters` includes those who dropped; `sample` is finishers taken evenly by rank. */
export type Coverage = 'starters' | 'finishers' | 'sample';

export interface YearResults {
  year: number;
  coverage: Coverage;
  finishers_in_race: number;
  runners: RunnerResult[];
}
