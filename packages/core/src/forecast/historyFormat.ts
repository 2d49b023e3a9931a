import type { CourseHistory } from './types';

/** Raise it whenever a stored figure changes its shape or meaning. */
export const HISTORY_FORMAT = 1;

/** A missing history, or one from another version of the server, reads as an empty one. */
export function readableHistory(history: CourseHistory | null): CourseHistory {
  return history?.format === HISTORY_FORMAT
    ? history
    : { format: HISTORY_FORMAT, levels_min: [], stations: {} };
}
