import { mean, median } from 'simple-statistics';
import type { FinisherRows } from '../catalog/types';

const MAX_BANDS = 200;
export const MIN_BAND_FINISHERS = 5;

/** A finish time, then the arrival at each station. */
type Times = [finishMin: number, ...arrivalsMin: (number | null)[]];

function toTenths(minutes: number): number {
  return Math.round(minutes * 10) / 10;
}

/**
 * Averages shares of the finish time and not the times themselves, so that a station which timed
 * only a band's slowest runners doesn't come out late.
 */
function blend(band: Times[], average: (values: number[]) => number): Times {
  const finishMin = average(band.map(([runnerFinishMin]) => runnerFinishMin));
  const arrivalsMin = band[0]!.slice(1).map((_, stationIndex) => {
    const shares = band.flatMap((times) => {
      const arrivalMin = times[stationIndex + 1] ?? null;
      return arrivalMin === null ? [] : arrivalMin / times[0];
    });
    return shares.length > 0 ? toTenths(average(shares) * finishMin) : null;
  });
  return [toTenths(finishMin), ...arrivalsMin];
}

function repeats(composite: Times, runner: Times): boolean {
  return runner.every((timeMin, at) => (timeMin && toTenths(timeMin)) === composite[at]);
}

/** One runner can be the median everywhere. Their row is not ours to ship, so then means are used. */
function compositeOf(band: Times[]): Times {
  const medians = blend(band, median);
  return band.some((runner) => repeats(medians, runner)) ? blend(band, mean) : medians;
}

/** Cuts real finishers, at least `MIN_BAND_FINISHERS` of them, into equal bands of one row each. */
export function toComposites(rows: FinisherRows): FinisherRows {
  const runners = rows.finish_min.map((finishMin, row): Times => [
    finishMin,
    ...rows.elapsed_min.map((column) => column[row] ?? null),
  ]);
  const bandCount = Math.min(MAX_BANDS, Math.floor(runners.length / MIN_BAND_FINISHERS));
  const edge = (band: number): number => Math.round((band * runners.length) / bandCount);
  const bands = Array.from({ length: bandCount }, (_, at) => runners.slice(edge(at), edge(at + 1)));
  const composites = bands.map(compositeOf);

  return {
    finish_min: composites.map(([finishMin]) => finishMin),
    runner_count: bands.map((band) => band.length),
    elapsed_min: rows.elapsed_min.map((_, at) => composites.map((times) => times[at + 1] ?? null)),
  };
}
