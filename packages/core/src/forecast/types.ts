import type { Station } from '../catalog/types';
import type { PlanSplit } from '../plan/types';

/** Runners who reached a station, in bands of lateness. Both lists start at `first_band`. */
export interface FinishCounts {
  first_band: number;
  reached: number[];
  finished: number[];
}

/** The 10th and 90th percentile of arrivals, as thousandths before and after the plan's time. */
export interface ReferenceSpread {
  early: number[];
  late: number[];
}

/** How far a window reaches, in thousandths of log time-to-go, in each half of the field. */
export type StoredReach = [
  frontEarly: number,
  frontLate: number,
  backEarly: number,
  backLate: number,
];

/** The regressions from one station. The last three lists have an entry for each of them. */
export interface StationModel {
  /** Arrival times here at the field's `PLACE_KNOTS`. */
  knots_min: number[];
  /** How many stations ahead the regression looks. */
  steps: number[];
  /** One for each of a runner's features, in `WEIGHT_UNITS`. */
  weights: number[][];
  reaches: StoredReach[];
}

/** A part is left out where the results are too few for it. */
export interface StationHistory {
  id: string;
  /** The arrival of a median finisher who gives every leg its median share of the time. */
  typical_min: number;
  model?: StationModel;
  /** Its lists, like `stop_min`, have an entry for each of the course's `levels_min`. */
  spread: ReferenceSpread;
  stop_min?: number[];
  record?: FinishCounts;
}

/** What is fitted from a course's full results. Only the forecast reads its fields. */
export interface CourseHistory {
  /** An app that meets another format forecasts from the plan alone. */
  format: number;
  /** Finish times that span the field, in rising order. */
  levels_min: number[];
  /** In course order. Always matched by id, since a saved plan's stations may differ. */
  stations: StationHistory[];
}

/** An 80% window, in minutes from the runner's own start. */
export interface ArrivalWindow {
  lowMin: number;
  likelyMin: number;
  highMin: number;
}

/** What history expects at a station. The window's ends are factors on the time-to-go. */
export interface Expectation {
  elapsedMin: number;
  earlyFactor: number;
  lateFactor: number;
}

/** The three lists run in course order, with one entry for each of the plan's stations. */
export interface ForecastInput {
  history: CourseHistory | null;
  stations: readonly Pick<Station, 'id' | 'cum_km'>[];
  splits: readonly Pick<PlanSplit, 'planned_elapsed_min' | 'added_min' | 'carried_min'>[];
  /** Minutes from the runner's own start; `null` where skipped or not yet reached. */
  arrivalsMin: readonly (number | null)[];
  /** When the runner left the last station reached, if that was recorded. */
  lastDepartureMin: number | null;
}

export interface FinishRecord {
  reachedCount: number;
  finishedCount: number;
}
