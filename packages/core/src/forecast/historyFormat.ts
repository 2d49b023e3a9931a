import type { CourseHistory, StationHistory } from './types';

/** Raise it whenever a stored figure changes its shape or meaning. */
export const HISTORY_FORMAT = 4;

/** Shares are stored as whole thousandths, which keeps the JSON short. */
export const THOUSANDTH = 0.001;

/** Never -0, which JSON would not give back. */
export function toStored(value: number, unit: number): number {
  return Math.round(value / unit) + 0;
}

export function emptyHistory(): CourseHistory {
  return { format: HISTORY_FORMAT, levels_min: [], stations: [] };
}

/** A missing history, or one from another version of the server, reads as an empty one. */
export function readableHistory(history: CourseHistory | null): CourseHistory {
  return history?.format === HISTORY_FORMAT ? history : emptyHistory();
}

export function stationHistory(
  history: CourseHistory | null,
  stationId: string,
): StationHistory | undefined {
  return readableHistory(history).stations.find(({ id }) => id === stationId);
}
