import type { Station } from '../catalog/types';
import type { PlanSplit } from '../plan/types';

/** Runners who reached a station, in bands of lateness. Both lists start at `first_band`. */
export interface FinishCounts {
  first_band: number;
  reached: number[];
  finished: number[];
}

/** Lists named `_min` have one entry for each of the course's `levels_min`. */
export interface StationHistory {
  /** The 10th and 90th percentile of the arrivals of each level's reference finishers. */
  spread?: { early_min: number[]; late_min: number[] };
  typical_min?: number[];
  stop_min?: number[];
  record?: FinishCounts;
}

/** What is fitted from a course's full results. Only code in this folder reads its fields. */
export interface CourseHistory {
  /** An app that meets another format forecasts from the plan alone. */
  format: number;
  /** Finish times that span the field, in rising order. */
  levels_min: number[];
  /** By station id, since a saved plan's stations may differ from today's catalog. */
  stations: Record<string, StationHistory>;
}

/** An 80% window, in minutes from the runner's own start. */
export interface ArrivalWindow {
  lowMin: number;
  likelyMin: number;
  highMin: number;
}

/** The three lists run in course order, with one entry for each of the plan's stations. */
export interface ForecastInput {
  history: CourseHistory | null;
  stations: readonly Pick<Station, 'id'>[];
  splits: readonly Pick<PlanSplit, 'planned_elapsed_min' | 'added_min'>[];
  /** Minutes from the runner's own start; `null` where skipped or not yet reached. */
  arrivalsMin: readonly (number | null)[];
  /** When the runner left the last station reached, if that was recorded. */
  lastDepartureMin: number | null;
}

export interface FinishRecord {
  reachedCount: number;
  finishedCount: number;
}
