import { exactPercentileOfFinish, targetRange } from './percentiles';

const MAX_BINS = 40;
const BIN_WIDTHS_MIN = [5, 10, 15, 20, 30, 60, 120];
const WIDEST_BIN_MIN = 360;

export interface FinishBin {
  fromMin: number;
  toMin: number;
  percentOfField: number;
}

/** Drawn from the percentile table, so it is weighted, and the same with any kind of rows. */
export function finishHistogram(tableMin: number[]): FinishBin[] {
  const { fastestMin, slowestMin } = targetRange(tableMin);
  const widthMin =
    BIN_WIDTHS_MIN.find((width) => width * MAX_BINS >= slowestMin - fastestMin) ?? WIDEST_BIN_MIN;
  const firstBin = Math.floor(fastestMin / widthMin);
  const binCount = Math.max(1, Math.ceil(slowestMin / widthMin) - firstBin);
  const percentBefore = (bin: number): number =>
    bin === binCount ? 100 : exactPercentileOfFinish(tableMin, (firstBin + bin) * widthMin);

  return Array.from({ length: binCount }, (_, bin) => ({
    fromMin: (firstBin + bin) * widthMin,
    toMin: (firstBin + bin + 1) * widthMin,
    percentOfField: percentBefore(bin + 1) - percentBefore(bin),
  }));
}
