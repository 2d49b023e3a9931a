import { uncertainty, WEIGHT_UNITS, type Form } from '../form';
import { THOUSANDTH, toStored } from '../historyFormat';
import type { StoredReach } from '../types';

export const EARLY_SHARE = 0.1;
export const LATE_SHARE = 0.9;

/** What a new year adds to a reach: weather at any distance, and moved stations on short stretches. */
const WEATHER_REACH = 0.035;
const ROUTE_REACH = 0.045;

/** A fitted runner's error in log time-to-go. */
export interface Miss {
  error: number;
  weight: number;
  form: Form;
}

interface Weighted {
  value: number;
  weight: number;
}

function weightedQuantile(sorted: readonly Weighted[], share: number): number {
  let left = share * sorted.reduce((total, { weight }) => total + weight, 0);
  return sorted.find(({ weight }) => (left -= weight) <= 0)!.value;
}

/** The errors' 10th and 90th percentiles, widened for a year and runners that the fit has not seen. */
export function fitReach(misses: readonly Miss[], yearCount: number, step: number): StoredReach {
  const sorted = misses
    .map(({ error, weight, form }) => ({ value: error / uncertainty(form), weight, form }))
    .sort((a, b) => a.value - b.value);
  const overfit = 1 + WEIGHT_UNITS.length / 2 / misses.length;
  // The more years were fitted, the more of their variation is in the errors already.
  const yearReach = (WEATHER_REACH + ROUTE_REACH / step) / Math.sqrt(yearCount);
  const widen = (reach: number): number =>
    toStored(Math.hypot(Math.max(0, reach) * overfit, yearReach), THOUSANDTH);
  const reachNear = (place: number): [early: number, late: number] => {
    const near = sorted.map(({ value, weight, form }) => {
      const nearness = 1 - Math.abs(form.place - place);
      return { value, weight: weight * nearness * nearness };
    });
    return [widen(-weightedQuantile(near, EARLY_SHARE)), widen(weightedQuantile(near, LATE_SHARE))];
  };
  return [...reachNear(0), ...reachNear(1)];
}
