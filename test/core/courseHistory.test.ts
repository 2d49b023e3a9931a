import type { Coverage, RunnerResult } from '@pace/core/catalog/types';
import { finishRecordAt } from '@pace/core/forecast/finishRecord';
import { fitCourseHistory } from '@pace/core/forecast/fit/fitCourseHistory';
import { usualStopMin } from '@pace/core/forecast/usualStop';
import { describe, expect, test } from 'vitest';
import { simulatedStations as stations, simulateYear } from '../support/simulatedRace';

const SECOND = stations[1]!.id;

/** Runners at an even pace. Those who drop do so at the second station. */
function group(count: number, legMin: number, { dropped = false, stopMin = -1 } = {}) {
  const arrival_min = stations
    .slice(0, -1)
    .map(({ seq }) => (dropped && seq > 2 ? null : seq * legMin));
  const departure_min = arrival_min.map((_, index) =>
    index === 1 && stopMin >= 0 ? 2 * legMin + stopMin : null,
  );
  const finish_min = dropped ? null : stations.length * legMin;
  return new Array<RunnerResult>(count).fill({ finish_min, arrival_min, departure_min });
}

function yearOf(year: number, coverage: Coverage, ...groups: RunnerResult[][]) {
  const runners = groups.flat();
  const finishers_in_race = runners.filter(({ finish_min }) => finish_min).length;
  return { year, coverage, finishers_in_race, runners };
}

test('a history comes back from JSON as it was', () => {
  const history = fitCourseHistory(stations, [simulateYear(2023)]);
  expect(JSON.parse(JSON.stringify(history))).toStrictEqual(history);
  expect(JSON.stringify(history).length).toBeLessThan(4000);
});

describe('the record of who finished', () => {
  const finishersOnly = yearOf(2022, 'finishers', group(40, 150));
  const history = fitCourseHistory(stations, [
    finishersOnly,
    yearOf(2023, 'starters', group(30, 100), group(5, 150), group(15, 150, { dropped: true })),
    yearOf(2024, 'starters', group(3, 104, { dropped: true }), group(2, 60)),
  ]);

  test('counts those about as late, in years that list who dropped', () => {
    expect(finishRecordAt(history, SECOND, 301)).toEqual({ reachedCount: 20, finishedCount: 5 });
    expect(finishRecordAt(history, SECOND, 200)).toEqual({ reachedCount: 30, finishedCount: 30 });
  });

  test('looks a little wider where few came by', () => {
    expect(finishRecordAt(history, SECOND, 208)).toEqual({ reachedCount: 33, finishedCount: 30 });
  });

  test.each([120, 250, 900, 0, -5])(
    'says nothing at %i minutes, when hardly anyone came',
    (min) => {
      expect(finishRecordAt(history, SECOND, min)).toBeNull();
    },
  );

  test('says nothing without a year of starters, the station or a history', () => {
    expect(finishRecordAt(fitCourseHistory(stations, [finishersOnly]), SECOND, 300)).toBeNull();
    expect(finishRecordAt(history, 'since-removed', 300)).toBeNull();
    expect(finishRecordAt(null, SECOND, 300)).toBeNull();
  });
});

describe('the usual stop', () => {
  const history = fitCourseHistory(stations, [
    yearOf(2022, 'finishers', group(5, 50)),
    yearOf(2023, 'finishers', group(20, 80, { stopMin: 2 }), group(30, 140, { stopMin: 12 })),
  ]);

  test('is that of similar finishers', () => {
    expect(usualStopMin(history, SECOND, 640)).toBe(2);
    expect(usualStopMin(history, SECOND, 1120)).toBe(12);
  });

  test('is that of the nearest finishers for a time far from all who have one', () => {
    expect(usualStopMin(history, SECOND, 400)).toBe(2);
    expect(usualStopMin(history, SECOND, 3000)).toBe(12);
  });

  test('is unknown, not 0, where results have no departures', () => {
    expect(usualStopMin(history, stations[2]!.id, 640)).toBeNull();
    expect(usualStopMin(null, SECOND, 640)).toBeNull();
  });
});
