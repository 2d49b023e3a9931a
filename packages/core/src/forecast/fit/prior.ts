import { Matrix } from 'ml-matrix';
import { PLACE_KNOTS } from '../form';
import type { Prior } from './regression';

/** The mean weights over many courses, as `npm run backtest -- --pooled-weights` prints them. */
const POOLED_WEIGHTS = [
  -0.03, 0, 0.008, 0.007, 0.013, 0.008, -0.038, 0.586, 0.257, 0.113, 0.063, 0.039, -0.165, 0.033,
];

/** How firmly a leg's weight, and each step of the curve over places, is held to the pooled one. */
const LEG_PENALTY = 4;
const CURVE_PENALTY = 70;

/** The curve's height is left free: only its shape is pooled. */
export function pooledPrior(): Prior {
  const steps = Matrix.zeros(PLACE_KNOTS.length - 1, POOLED_WEIGHTS.length);
  for (let knot = 0; knot < steps.rows; knot++) steps.set(knot, knot, -1).set(knot, knot + 1, 1);
  const legs = Matrix.diag(
    POOLED_WEIGHTS.map((_, at) => (at < PLACE_KNOTS.length ? 0 : LEG_PENALTY)),
  );
  const penalty = steps.transpose().mmul(steps).mul(CURVE_PENALTY).add(legs);
  return { weights: POOLED_WEIGHTS, penalty };
}
