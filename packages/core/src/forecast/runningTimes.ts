import { median } from 'simple-statistics';
import { faultBetween, longestPossibleChain, type Sighting } from '../pacing/timeChain';
import { clamp } from './interpolate';
import type { ForecastInput } from './types';

/** What a leg takes beyond twice its expected time and an hour was a halt, not the runner's pace. */
const HALT_FACTOR = 2;
const HALT_SLACK_MIN = 60;

interface Arrival extends Sighting {
  index: number;
  plannedMin: number;
}

interface Leg {
  end: Arrival;
  tookMin: number;
  plannedMin: number;
  plannedRestMin: number;
}

const START: Arrival = { index: -1, km: 0, elapsedMin: 0, plannedMin: 0 };

function possibleArrivals(input: ForecastInput, planMin: readonly number[]): Arrival[] {
  const arrivals: Arrival[] = [];
  input.stations.forEach(({ cum_km }, index) => {
    const elapsedMin = input.arrivalsMin[index];
    if (!elapsedMin) return;
    const arrival = { index, km: cum_km, elapsedMin, plannedMin: planMin[index]! };
    if (!faultBetween(START, arrival)) arrivals.push(arrival);
  });
  const lateness = ({ elapsedMin, plannedMin }: Arrival): number =>
    Math.log(elapsedMin / plannedMin);
  // The plan has one vote, which settles a contradiction between the only two arrivals.
  const usualLateness = median([0, ...arrivals.map(lateness)]);
  return longestPossibleChain(arrivals, (arrival) => Math.abs(lateness(arrival) - usualLateness));
}

function legBetween(start: Arrival, end: Arrival, splits: ForecastInput['splits']): Leg {
  return {
    end,
    tookMin: end.elapsedMin - start.elapsedMin,
    plannedMin: end.plannedMin - start.plannedMin,
    plannedRestMin: splits
      .slice(start.index + 1, end.index + 1)
      .reduce((total, { added_min }) => total + Math.max(0, added_min), 0),
  };
}

/** A planned rest counts only as far as the leg shows it, since the runner may have pressed on. */
function restTakenMin({ tookMin, plannedMin, plannedRestMin }: Leg, slowness: number): number {
  const expectedMin = plannedMin * slowness;
  const haltMin = tookMin - HALT_FACTOR * expectedMin - HALT_SLACK_MIN;
  return Math.max(haltMin, clamp(tookMin - expectedMin, 0, plannedRestMin));
}

/**
 * The arrivals as evidence of pace: impossible ones are left out, and planned rests and long
 * halts are taken off. `planMin` is the plan without its rests.
 */
export function runningTimes(input: ForecastInput, planMin: readonly number[]): (number | null)[] {
  const legs = possibleArrivals(input, planMin).map((arrival, at, arrivals) =>
    legBetween(arrivals[at - 1] ?? START, arrival, input.splits),
  );
  const unbroken = legs.filter(({ plannedRestMin }) => plannedRestMin === 0);
  const slowness =
    unbroken.length > 0 ? median(unbroken.map((leg) => leg.tookMin / leg.plannedMin)) : 1;

  const timesMin = planMin.map((): number | null => null);
  let restedMin = 0;
  for (const leg of legs) {
    restedMin += restTakenMin(leg, slowness);
    timesMin[leg.end.index] = leg.end.elapsedMin - restedMin;
  }
  return timesMin;
}
