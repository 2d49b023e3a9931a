import { inverse, Matrix } from 'ml-matrix';
import { fitRobustly, type Prior, type Sample } from './regression';

/** How firmly an edition's own luck, and the change from one edition to the next, is held to none. */
const LUCK_PENALTY = 3000;
const DRIFT_PENALTY = 2500;

export interface EditionSample extends Sample {
  /** How many later editions there are. */
  age: number;
}

/** Two editions share whatever has changed since the later of them. */
function offsetPenalty(ages: readonly number[]): Matrix {
  const drift = new Matrix(ages.map((one) => ages.map((other) => Math.min(one, other))));
  return inverse(drift.div(DRIFT_PENALTY).add(Matrix.eye(ages.length).div(LUCK_PENALTY)));
}

/**
 * Fits an offset for every edition beside the weights, and leaves the offsets out of the answer.
 * So a hot or rerouted year bends no weight, and what remains is the course as it is run now.
 */
export function fitAcrossEditions(
  samples: readonly EditionSample[],
  editionCount: number,
  prior: Prior,
): number[] {
  const ages = Array.from({ length: editionCount }, (_, age) => age);
  const indicators = Matrix.eye(editionCount).to2DArray();
  const size = prior.weights.length;
  const penalty = Matrix.zeros(size + editionCount, size + editionCount)
    .setSubMatrix(prior.penalty, 0, 0)
    .setSubMatrix(offsetPenalty(ages), size, size);
  const marked = samples.map(({ features, outcome, weight, age }) => {
    return { features: features.concat(indicators[age]!), outcome, weight };
  });
  const weights = prior.weights.concat(ages.map(() => 0));
  return fitRobustly(marked, { weights, penalty }).slice(0, size);
}
