import type { Station, YearResults } from '../../catalog/types';
import { toFinisherRows } from '../../pacing/finisherRows';
import { generatePlan } from '../../pacing/generate';
import { finishPercentileTable } from '../../pacing/percentiles';
import { MIN_REFERENCE_FINISHERS } from '../../pacing/reference';
import { emptyHistory, HISTORY_FORMAT } from '../historyFormat';
import type { CourseHistory } from '../types';
import { countFinishes } from './finishCounts';
import { finishersToFit, typicalArrivalsMin } from './finishers';
import { fitReferenceSpread } from './referenceSpread';
import { fitStationModel } from './stationModel';
import { fitUsualStops } from './usualStops';

const MEDIAN = 50;

/** Closer together at the ends, where finish times lie far apart. */
const LEVEL_PERCENTILES = [0, 2, 6, 13, 23, 36, MEDIAN, 64, 78, 90, 97, 100];

/** `years` must hold believable times only. With too few finishers the history is empty. */
export function fitCourseHistory(stations: Station[], years: YearResults[]): CourseHistory {
  const { rows } = toFinisherRows(years);
  if (rows.finish_min.length < MIN_REFERENCE_FINISHERS) return emptyHistory();

  const course = { stations, finish_percentiles_min: finishPercentileTable(years) };
  const plans = LEVEL_PERCENTILES.map((value) =>
    generatePlan(course, rows, { mode: 'percentile', value }),
  );
  const levelsMin = plans.map(({ target_finish_min }) => Math.round(target_finish_min));
  const medianPlanMin = plans[LEVEL_PERCENTILES.indexOf(MEDIAN)]!.splits.map((split) =>
    Math.round(split.planned_elapsed_min),
  );
  const finishers = finishersToFit(years, medianPlanMin);
  const typicalMin = typicalArrivalsMin(finishers, medianPlanMin);

  return {
    format: HISTORY_FORMAT,
    levels_min: levelsMin,
    stations: stations.map(({ id }, index) => {
      const model = fitStationModel(index, finishers, typicalMin);
      const stopsMin = fitUsualStops(years, levelsMin, index);
      const record = countFinishes(years, index);
      return {
        id,
        typical_min: typicalMin[index]!,
        spread: fitReferenceSpread(rows, plans, index),
        ...(model && { model }),
        ...(stopsMin && { stop_min: stopsMin }),
        ...(record && { record }),
      };
    }),
  };
}
