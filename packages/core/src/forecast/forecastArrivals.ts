import { readableHistory } from './historyFormat';
import { interpolateTime } from './interpolate';
import type { ArrivalWindow, ForecastInput } from './types';

const SPREAD = 0.13;

/** One entry for each station: a window for those ahead, `null` up to the last one reached. */
export function forecastArrivals(input: ForecastInput): (ArrivalWindow | null)[] {
  const { stations, splits, arrivalsMin, lastDepartureMin } = input;
  const history = readableHistory(input.history);
  const last = arrivalsMin.reduce<number>(
    (found, min, index) => (min === null ? found : index),
    -1,
  );
  const lastMin = Math.max(arrivalsMin[last] ?? 0, 0);
  const from = history.stations[stations[last]?.id ?? '']?.typical_min;
  let floor = Math.max(lastMin, lastDepartureMin ?? 0);
  const leftMin = floor;
  return stations.map(({ id }, index) => {
    if (index <= last) return null;
    const to = history.stations[id]?.typical_min;
    const ratio = last < 0 ? 1 : lastMin / splits[last]!.planned_elapsed_min;
    const byPlanMin = splits[index]!.planned_elapsed_min * ratio;
    floor = Math.max(floor + 1, from && to ? interpolateTime(from, to, lastMin) : byPlanMin);
    const marginMin = (floor - leftMin) * SPREAD;
    return { lowMin: floor - marginMin, likelyMin: floor, highMin: floor + marginMin };
  });
}
