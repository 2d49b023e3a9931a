import type { FinisherRows } from '../catalog/types';

const BANDS = [0.075, 0.125, 0.175, 0.225, 0.25];
export const MIN_REFERENCE_FINISHERS = 10;

/** Keeps a finisher who is exactly on a band's edge from falling out by floating-point error. */
const EDGE_SLACK_MIN = 1e-6;

/** The rows from `firstRow` up to, but not including, `endRow`. */
export interface Reference {
  firstRow: number;
  endRow: number;
  finisherCount: number;
  /** The half-width, as a share of the target. `null` when all finishers are used. */
  band: number | null;
}

function within(rows: FinisherRows, targetMin: number, band: number | null): Reference {
  const reachMin = band === null ? Infinity : targetMin * band + EDGE_SLACK_MIN;
  const { finish_min, runner_count } = rows;
  let firstRow = 0;
  while (firstRow < finish_min.length && finish_min[firstRow]! < targetMin - reachMin) firstRow++;
  let endRow = firstRow;
  let finisherCount = 0;
  while (endRow < finish_min.length && finish_min[endRow]! <= targetMin + reachMin) {
    finisherCount += runner_count[endRow++]!;
  }
  return { firstRow, endRow, finisherCount, band };
}

/** The finishers in the narrowest band around the target that holds enough, or else everyone. */
export function findReference(rows: FinisherRows, targetMin: number): Reference {
  for (const band of BANDS) {
    const reference = within(rows, targetMin, band);
    if (reference.finisherCount >= MIN_REFERENCE_FINISHERS) return reference;
  }
  return within(rows, targetMin, null);
}
