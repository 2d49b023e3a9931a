import { Matrix, solve } from 'ml-matrix';

const ROUND_COUNT = 3;

/** Errors below this count squared and larger ones by their size (Huber's loss). */
const SMALL_ERROR = 0.05;

export interface Sample {
  features: readonly number[];
  outcome: number;
  weight: number;
}

/** Leaving `weights` by `d` costs `dᵀ · penalty · d / 2`. */
export interface Prior {
  weights: number[];
  penalty: Matrix;
}

export function residual({ features, outcome }: Sample, weights: readonly number[]): number {
  let left = outcome;
  for (let at = 0; at < features.length; at++) left -= features[at]! * weights[at]!;
  return left;
}

/** One round of reweighted least squares. The sums are plain loops, as an import spends its time here. */
function refit(samples: readonly Sample[], prior: Prior, weights: number[]): number[] {
  const size = weights.length;
  const products = Float64Array.from(prior.penalty.to1DArray());
  const moments = prior.penalty.mmul(Matrix.columnVector(prior.weights)).to1DArray();
  for (const sample of samples) {
    const { features, outcome } = sample;
    const trust = sample.weight / Math.max(SMALL_ERROR, Math.abs(residual(sample, weights)));
    for (let row = 0; row < size; row++) {
      const scaled = trust * features[row]!;
      if (scaled === 0) continue;
      moments[row]! += scaled * outcome;
      for (let at = row; at < size; at++) products[row * size + at]! += scaled * features[at]!;
    }
  }
  // The products are symmetric, so only the upper half was summed.
  for (let row = 1; row < size; row++) {
    for (let at = 0; at < row; at++) products[row * size + at] = products[at * size + row]!;
  }
  return solve(Matrix.from1DArray(size, size, products), Matrix.columnVector(moments)).to1DArray();
}

/** A robust linear fit that stays near the prior where the samples say little. */
export function fitRobustly(samples: readonly Sample[], prior: Prior): number[] {
  let weights = prior.weights;
  for (let round = 0; round < ROUND_COUNT; round++) weights = refit(samples, prior, weights);
  return weights;
}
