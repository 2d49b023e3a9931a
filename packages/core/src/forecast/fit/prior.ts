import { Matrix } from 'ml-matrix';
import { PLACE_KNOTS } from '../form';
import type { Prior } from './regression';

/** The mean weights over many courses, as `npm run backtest -- --pooled-weights` prints them. */
const POOLED_WEIGHTS = [
  -0.034, -0.004, 0.006, 0.006, 0.011, 0.005, -0.036, 0.386, 0.17, 0.07, 0.032, 0.016, -0.106,
  -0.065,
];

/** How firmly a leg's weight, and each step of the curve over places, is held to the pooled one. */
const LEG_PENALTY = 7;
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
