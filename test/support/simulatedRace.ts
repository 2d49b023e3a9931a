import type { RunnerResult, Station, YearResults } from '@pace/core/catalog/types';
import fc from 'fast-check';

const LEG_COUNT = 8;

/** An invented course of 12 km legs, which the average runner covers in 100 minutes each. */
export const simulatedStations: Station[] = Array.from({ length: LEG_COUNT }, (_, index) => ({
  id: `station-${index + 1}`,
  seq: index + 1,
  name: `Aid ${'ABCDEFGH'[index]}`,
  cum_km: 12 * (index + 1),
  seg_gain_m: null,
  seg_loss_m: null,
  is_finish: index === LEG_COUNT - 1,
  cutoff_elapsed_min: null,
  lat: null,
  lon: null,
  elevation_m: null,
  crew: null,
  pacer: null,
  drop_bag: null,
}));

/** Runners differ in speed and in how they fade, and every leg has some luck in it. */
function simulateRunner([speed, fade, ...luck]: number[]): RunnerResult {
  let elapsedMin = 0;
  const timesMin = luck.map((legLuck, index) => {
    elapsedMin += 100 * Math.exp(0.3 * speed! + 0.04 * fade! * index + 0.1 * legLuck);
    return elapsedMin;
  });
  const arrival_min = timesMin.slice(0, -1);
  return { finish_min: elapsedMin, arrival_min, departure_min: arrival_min.map(() => null) };
}

/** The year is also the seed. */
export function simulateYear(year: number, runnerCount = 300): YearResults {
  const draw = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((value) => value / 1000);
  const draws = fc.array(draw, { minLength: LEG_COUNT + 2, maxLength: LEG_COUNT + 2 });
  const runners = fc.sample(draws, { seed: year, numRuns: runnerCount }).map(simulateRunner);
  return { year, coverage: 'finishers', finishers_in_race: runnerCount, runners };
}
