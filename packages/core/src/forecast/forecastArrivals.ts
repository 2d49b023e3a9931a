import { MIN_SEGMENT_MIN } from '../pacing/arrivals';
import { expectFromStart, expectFromTimes } from './expectations';
import { readableHistory } from './historyFormat';
import { clamp, lastKnownIndex } from './interpolate';
import { runningTimes } from './runningTimes';
import type { ArrivalWindow, ForecastInput } from './types';
import { usualStopMin } from './usualStop';

/** Where results have no departures, this share of a leg is taken to be the stop before it. */
const PLAIN_STOP_SHARE = 0.05;

/** The plan's arrivals without what edits, or a rescale in mid-race, have put into its segments. */
function uneditedPlanMin(splits: ForecastInput['splits']): number[] {
  let elapsedMin = 0;
  return splits.map(({ planned_elapsed_min, added_min, carried_min }, index) => {
    const segmentMin = planned_elapsed_min - (splits[index - 1]?.planned_elapsed_min ?? 0);
    elapsedMin += Math.max(MIN_SEGMENT_MIN, segmentMin - added_min - carried_min);
    return elapsedMin;
  });
}

/** A window for every station, counted on from the last believable arrival or from the start. */
function windowsFromArrivals(input: ForecastInput): ArrivalWindow[] {
  const history = readableHistory(input.history);
  const stationIds = input.stations.map(({ id }) => id);
  const planMin = uneditedPlanMin(input.splits);
  const timesMin = runningTimes(input, planMin);
  const from = lastKnownIndex(timesMin);
  const expected =
    from === -1
      ? expectFromStart(history, stationIds, planMin)
      : expectFromTimes(history, stationIds, planMin, timesMin);

  const expectedFromMin = expected[from]?.elapsedMin ?? 0;
  // 1 at a station with a model. Elsewhere it is the ratio rule on what was expected there.
  const ratio = from === -1 ? 1 : timesMin[from]! / expectedFromMin;
  let baseMin = input.arrivalsMin[from] ?? 0;
  let hopedMin = 0;
  return expected.map(({ elapsedMin, earlyFactor, lateFactor }, index) => {
    const addedMin = index > from ? input.splits[index]!.added_min : 0;
    // Check-ins already show the runner's pace, so a shortened segment only opens the early end.
    if (addedMin < 0 && from !== -1) hopedMin -= addedMin;
    else baseMin += addedMin;
    const toGoMin = (elapsedMin - expectedFromMin) * ratio;
    return {
      lowMin: baseMin + toGoMin * earlyFactor - hopedMin,
      likelyMin: baseMin + toGoMin,
      highMin: baseMin + toGoMin * lateFactor,
    };
  });
}

/** How a recorded departure moves the windows, which already hold a usual stop and any planned rest. */
function departureShift(
  { history, stations, splits, lastDepartureMin }: ForecastInput,
  windows: ArrivalWindow[],
  last: number,
): { shiftMin: number; untakenRestMin: number } {
  const [here, next] = [windows[last], windows[last + 1]];
  if (lastDepartureMin === null || !here || !next) return { shiftMin: 0, untakenRestMin: 0 };
  const plannedRestMin = Math.max(0, splits[last + 1]!.added_min);
  const usualMin =
    usualStopMin(history, stations[last]!.id, windows[windows.length - 1]!.likelyMin) ??
    PLAIN_STOP_SHARE * (next.likelyMin - here.likelyMin - plannedRestMin);
  const overstayMin = Math.max(0, lastDepartureMin - here.likelyMin) - usualMin;
  const restedMin = clamp(overstayMin, 0, plannedRestMin);
  return { shiftMin: overstayMin - restedMin, untakenRestMin: plannedRestMin - restedMin };
}

/** One entry for each station: a window for those ahead, `null` up to the last one reached. */
export function forecastArrivals(input: ForecastInput): (ArrivalWindow | null)[] {
  const last = lastKnownIndex(input.arrivalsMin);
  const windows = windowsFromArrivals(input);
  const { shiftMin, untakenRestMin } = departureShift(input, windows, last);

  const seenMin = Math.max(0, input.arrivalsMin[last] ?? 0, input.lastDepartureMin ?? 0);
  let before: ArrivalWindow = { lowMin: seenMin, likelyMin: seenMin, highMin: seenMin };
  return windows.map(({ lowMin, likelyMin, highMin }, index) => {
    if (index <= last) return null;
    before = {
      // A runner who left without their planned rest may never take it: the crew must not be late.
      lowMin: Math.max(before.lowMin + MIN_SEGMENT_MIN, lowMin + shiftMin - untakenRestMin),
      likelyMin: Math.max(before.likelyMin + MIN_SEGMENT_MIN, likelyMin + shiftMin),
      highMin: Math.max(before.highMin + MIN_SEGMENT_MIN, highMin + shiftMin),
    };
    return before;
  });
}
