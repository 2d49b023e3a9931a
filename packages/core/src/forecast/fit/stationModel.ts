import { quantile } from 'simple-statistics';
import { formAt, PLACE_KNOTS, WEIGHT_UNITS, type Form } from '../form';
import { toStored } from '../historyFormat';
import type { StationModel } from '../types';
import type { Finisher } from './finishers';
import { pooledPrior } from './prior';
import { fitReach } from './reach';
import { fitRobustly, residual, type Sample } from './regression';

/** Besides the finish. Stations between these are interpolated, which keeps the model small. */
const STEPS = [1, 2, 4, 8];

const MIN_SAMPLE_COUNT = 10;

/** Routes and stations drift, so each edition counts this much of the one after it. */
const EDITION_DECAY = 0.8;

interface RunnerSample extends Sample {
  year: number;
  form: Form;
}

function editionsOf(runners: readonly { year: number }[]): number[] {
  return [...new Set(runners.map(({ year }) => year))].sort((a, b) => b - a);
}

/** The outcome is the log of the real time-to-go over what the ratio rule gives. */
function samplesBetween(
  from: number,
  to: number,
  arrived: readonly (Finisher & { form: Form })[],
  typicalMin: number[],
): RunnerSample[] {
  const timed = arrived.filter(({ timesMin }) => (timesMin[to] ?? 0) > timesMin[from]!);
  const editions = editionsOf(timed);
  const editionWeights = editions.map((_, age) => EDITION_DECAY ** age);
  return timed.map(({ year, timesMin, form }) => {
    const byRatioMin = (typicalMin[to]! - typicalMin[from]!) * form.slowness;
    const outcome = Math.log((timesMin[to]! - timesMin[from]!) / byRatioMin);
    const weight = editionWeights[editions.indexOf(year)]!;
    return { year, form, features: form.features, outcome, weight };
  });
}

export function fitStationModel(
  from: number,
  finishers: readonly Finisher[],
  typicalMin: number[],
): StationModel | undefined {
  const stepsToFinish = typicalMin.length - 1 - from;
  const timed = finishers.filter(({ timesMin }) => timesMin[from]);
  if (stepsToFinish === 0 || timed.length < MIN_SAMPLE_COUNT) return undefined;

  const arrivalsMin = timed.map(({ filledMin }) => filledMin[from]!);
  const knotsMin = quantile(arrivalsMin, PLACE_KNOTS).map(Math.ceil);
  const arrived = timed.map(({ year, timesMin, filledMin }) => {
    return { year, timesMin, filledMin, form: formAt(from, filledMin, typicalMin, knotsMin) };
  });
  const prior = pooledPrior();
  const model: StationModel = { knots_min: knotsMin, steps: [], weights: [], reaches: [] };
  for (const step of [...STEPS.filter((each) => each < stepsToFinish), stepsToFinish]) {
    const samples = samplesBetween(from, from + step, arrived, typicalMin);
    if (samples.length < MIN_SAMPLE_COUNT) continue;
    const weights = fitRobustly(samples, prior);
    const misses = samples.map((sample) => {
      return { error: residual(sample, weights), weight: sample.weight, form: sample.form };
    });
    model.steps.push(step);
    model.weights.push(weights.map((weight, at) => toStored(weight, WEIGHT_UNITS[at]!)));
    model.reaches.push(fitReach(misses, editionsOf(samples).length, step));
  }
  return model;
}
