import { median } from 'simple-statistics';
import { faultBetween, longestPossibleChain, type Sighting } from '../pacing/timeChain';
import { clamp } from './interpolate';
import type { ForecastInput } from './types';

/** What a leg takes beyond twice its expected time and half an hour was a halt, not pace. */
const HALT_FACTOR = 2;
const HALT_SLACK_MIN = 30;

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
  const isDisputed = (arrival: Arrival, at: number): boolean => {
    const [before, after] = [arrivals[at - 1] ?? START, arrivals[at + 1]];
    return Boolean(faultBetween(before, arrival) ?? (after && faultBetween(arrival, after)));
  };
  // The plan has one vote. Forgotten stations that were tapped all at once have none.
  const undisputed = arrivals.filter((arrival, at) => !isDisputed(arrival, at));
  const usualLateness = median([0, ...undisputed.map(lateness)]);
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

/** How the legs without a planned rest went against the plan. With none, they went to plan. */
function usualSlowness(legs: readonly Leg[]): number {
  const unbroken = legs.filter(({ plannedRestMin }) => plannedRestMin === 0);
  return unbroken.length > 0 ? median(unbroken.map((leg) => leg.tookMin / leg.plannedMin)) : 1;
}

/** A planned rest counts only as far as the leg shows it, since the runner may have pressed on. */
function restTakenMin(leg: Leg, legs: readonly Leg[]): number {
  const { tookMin, plannedMin, plannedRestMin } = leg;
  // Early in a race, a halt that had a say in its own expected time would pass for pace.
  const expectedMin = plannedMin * usualSlowness(legs.filter((other) => other !== leg));
  const haltMin = tookMin - HALT_FACTOR * Math.max(expectedMin, plannedMin) - HALT_SLACK_MIN;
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

  const timesMin = planMin.map((): number | null => null);
  let restedMin = 0;
  for (const leg of legs) {
    restedMin += restTakenMin(leg, legs);
    timesMin[leg.end.index] = leg.end.elapsedMin - restedMin;
  }
  return timesMin;
}
