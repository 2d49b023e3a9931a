import { THOUSANDTH } from './historyFormat';
import { clamp, interpolate, legMin } from './interpolate';

/** The shares of the field, fastest first, at which the curve over a runner's place may bend. */
export const PLACE_KNOTS = [0.01, 0.1, 0.3, 0.5, 0.7, 0.9, 0.99];
const KNOT_NUMBERS = PLACE_KNOTS.map((_, index) => index);

const RECENT_LEGS = [0, 1, 2, 3, 4];

/** A leg counts as at most this much off the runner's pace, so that a nap or a bad tap weighs little. */
const LEG_LIMIT = 0.1;

/** What the latest leg lies beyond that has a weight of its own: a sleep is often won back. */
const EXCESS_LIMIT = 0.6;

/** For the window's width, a leg counts as at most this uneven. */
const UNEVEN_LIMIT = 0.15;

const LEG_UNIT = 0.01;

/** What a stored 1 stands for, feature by feature. Leg features are small, so they need fewer digits. */
export const WEIGHT_UNITS = [
  ...PLACE_KNOTS.map(() => THOUSANDTH),
  ...RECENT_LEGS.map(() => LEG_UNIT),
  LEG_UNIT,
  LEG_UNIT,
];

/** How a runner is going on reaching a station. */
export interface Form {
  /** Elapsed time over the typical finisher's. */
  slowness: number;
  /** From 0 at the front of the field to 1 at the back. */
  place: number;
  /** The share of each place knot, the recent legs (latest first), then two more views of the latest. */
  features: number[];
  /** From 0 when the recent legs were all at the runner's overall pace, to 1. */
  unevenness: number;
  /** How far outside the knots the runner is, as a log ratio. */
  beyondField: number;
}

function soften(value: number, limit: number): number {
  return limit * Math.tanh(value / limit);
}

/** The fit and the forecast both see a runner through this. It reads no time after `index`. */
export function formAt(
  index: number,
  elapsedMin: readonly number[],
  typicalMin: readonly number[],
  knotsMin: readonly number[],
): Form {
  const arrivalMin = elapsedMin[index]!;
  const slowness = arrivalMin / typicalMin[index]!;
  const atKnot = interpolate(knotsMin, KNOT_NUMBERS, arrivalMin);
  const place = atKnot / (KNOT_NUMBERS.length - 1);
  const offPaceOn = (leg: number): number =>
    leg < 0 ? 0 : Math.log(legMin(elapsedMin, leg) / legMin(typicalMin, leg) / slowness);
  const offPaces = RECENT_LEGS.map((back) => offPaceOn(index - back));
  const legs = offPaces.map((offPace) => soften(offPace, LEG_LIMIT));
  const latestByPlace = legs[0]! * (2 * place - 1);
  const latestExcess = soften(offPaces[0]!, EXCESS_LIMIT) - legs[0]!;
  const knotShares = KNOT_NUMBERS.map((knot) => Math.max(0, 1 - Math.abs(knot - atKnot)));
  const uneven = offPaces.reduce((total, each) => total + soften(Math.abs(each), UNEVEN_LIMIT), 0);
  const nearestKnownMin = clamp(arrivalMin, knotsMin[0]!, knotsMin[knotsMin.length - 1]!);
  return {
    slowness,
    place,
    features: knotShares.concat(legs, latestByPlace, latestExcess),
    unevenness: uneven / UNEVEN_LIMIT / Math.min(legs.length, index + 1),
    beyondField: Math.abs(Math.log(arrivalMin / nearestKnownMin)),
  };
}

/** An uneven runner is harder to predict, and so is one unlike anybody in the results. */
export function uncertainty({ unevenness, beyondField }: Form): number {
  return (1 + unevenness * unevenness) * Math.min(2, 1 + 3 * beyondField);
}
