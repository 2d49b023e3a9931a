import type { Course, StationAccess } from '../catalog/types';
import type { Instant, LocalDate, LocalTime } from '../time/types';

export type Units = 'mi' | 'km';
export type PlanMode = 'time' | 'percentile';
export type PlanStatus = 'draft' | 'live' | 'completed';
export type RaceOutcome = 'finished' | 'dnf';

/** The plan's own copy of its course, fixed at creation so that no import can change a plan. */
export type PlanCourse = Pick<
  Course,
  | 'id'
  | 'slug'
  | 'race_name'
  | 'distance_label'
  | 'distance_km'
  | 'gain_m'
  | 'course_as_of'
  | 'zone'
  | 'start'
  | 'stations'
  | 'finish_percentiles_min'
>;

/** The access marks start as the catalog's and are the runner's to change. */
export interface PlanSplit extends StationAccess {
  station_id: string;
  /** Arrival in whole minutes, counted from the runner's own start. */
  planned_elapsed_min: number;
  /** The runner changed the segment that ends here. */
  edited: boolean;
  /** What those changes add to the segment, negative if they shorten it. */
  added_min: number;
  /** Time already lost when the rest was rescaled mid-race. It is in the segment, but is not run. */
  carried_min: number;
  /** Too few finishers were timed here, so it is placed between its neighbours. */
  estimated: boolean;
  note: string;
  /** A planned stop. It gives a "leave by" time and moves no arrival. */
  stop_min: number | null;
  /** The crew's drive to this station. */
  drive_min: number | null;
}

/** Everything that an edit can change. An edit replaces it whole. */
export interface PlanContent {
  name: string;
  mode: PlanMode;
  target_finish_min: number;
  target_percentile: number | null;
  race_date: LocalDate;
  /** The scheduled gun. */
  start_time_local: LocalTime;
  /** How long after the gun the runner's wave is to start. */
  wave_delay_min: number;
  reference_count: number;
  /** Too few finished near the target, so the plan rests on the whole field. */
  used_all_finishers: boolean;
  /** One for each of the course's stations, in the same order. */
  splits: PlanSplit[];
}

/** A crew `id` is public: it tells recorders apart and proves nothing. */
export type Recorder = { role: 'runner' } | { role: 'crew'; id: string; name: string };

export type RecordKind = 'arrival' | 'departure';
export type RecordSource = 'tap' | 'manual';

/** A record never changes: a correction removes it and adds another. */
export interface StationRecord {
  id: string;
  plan_id: string;
  station_id: string;
  source: RecordSource;
  created_offline: boolean;
  /** When it was entered, by the recording device's clock. Only the two-minute undo reads it. */
  recorded_at: Instant;
  recorded_by: Recorder;
}

export interface CheckIn extends StationRecord {
  arrived_at: Instant;
}

export interface Departure extends StationRecord {
  left_at: Instant;
}

/** What race commands change. No edit touches it, so no edit can refuse a check-in. */
export interface RaceState {
  status: PlanStatus;
  /** Cutoffs count from here. */
  gun_at: Instant | null;
  /** Elapsed times and deltas count from here. */
  started_at: Instant | null;
  started_by: Recorder | null;
  /** The finish station's check-in, or the moment that a DNF ended the race. */
  finished_at: Instant | null;
  outcome: RaceOutcome | null;
  /** The last station reached before a DNF. */
  dnf_station_id: string | null;
  /** Every standing record, so a station may have several; one of them counts. */
  check_ins: CheckIn[];
  departures: Departure[];
  /** Kept so that a late retry cannot bring a removed record back. */
  removed_record_ids: string[];
}

export interface Plan extends PlanContent, RaceState {
  id: string;
  course: PlanCourse;
  /** Counts edits, for people. Conflicts are found by `edit_id`. */
  version: number;
  /** The id of the command that last wrote the content. */
  edit_id: string;
  updated_at: Instant;
}

/** What a list needs, so that a thousand plans open without their stations. */
export interface PlanSummary
  extends
    Pick<
      Plan,
      | 'id'
      | 'name'
      | 'mode'
      | 'target_finish_min'
      | 'target_percentile'
      | 'race_date'
      | 'status'
      | 'outcome'
      | 'updated_at'
    >,
    Pick<PlanCourse, 'race_name' | 'distance_label' | 'distance_km'> {
  course_id: string;
  planned_finish_min: number;
  /** Both are `null` unless the outcome is `finished`. */
  actual_finish_min: number | null;
  finish_percentile: number | null;
}
