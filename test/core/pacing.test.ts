import type { FinisherRows, Station, YearResults } from '@pace/core/catalog/types';
import { toComposites } from '@pace/core/pacing/composites';
import { generatePlan } from '@pace/core/pacing/generate';
import { finishHistogram } from '@pace/core/pacing/histogram';
import {
  finishPercentileTable,
  formatPercentile,
  percentileOfFinish,
} from '@pace/core/pacing/percentiles';
import { findReference } from '@pace/core/pacing/reference';
import { mayBecomeTarget, readTarget } from '@pace/core/pacing/target';
import fc from 'fast-check';
import { quantile, sum } from 'simple-statistics';
import { describe, expect, test } from 'vitest';

type Row = [finishMin: number, ...arrivalsMin: (number | null)[]];

const times = (count: number, row: Row): Row[] => Array(count).fill(row);

function rowsOf(rows: Row[], runner_count = rows.map(() => 1)): FinisherRows {
  const elapsed_min = rows[0]!.slice(1).map((_, at) => rows.map((row) => row[at + 1] ?? null));
  return { finish_min: rows.map(([finishMin]) => finishMin), runner_count, elapsed_min };
}

function yearOf(finishesMin: (number | null)[], more: Partial<YearResults> = {}): YearResults {
  const runners = finishesMin.map((finish_min) => ({
    finish_min,
    arrival_min: [],
    departure_min: [],
  }));
  return { year: 2026, coverage: 'starters', finishers_in_race: 999, runners, ...more };
}

describe('percentiles', () => {
  test('run from the fastest, by linear interpolation, without those who dropped', () => {
    const table = finishPercentileTable([yearOf([700, null, 600]), yearOf([1000])]);
    expect([0, 25, 50, 75, 100].map((at) => table[at])).toEqual([600, 650, 700, 850, 1000]);
    expect([500, 650, 850, 2000].map((min) => percentileOfFinish(table, min))).toEqual([
      1, 25, 75, 100,
    ]);
    expect(formatPercentile(10)).toBe('Top 10%');
    expect(sum(finishHistogram(table).map((bin) => bin.percentOfField))).toBeCloseTo(100);
  });

  test('count a sampled row as the finishers that it stands for', () => {
    const sample = yearOf([610, 900], { coverage: 'sample', finishers_in_race: 6 });
    const spelledOut = [610, 610, 610, 900, 900, 900, 700, 800];
    finishPercentileTable([sample, yearOf([700, 800])]).forEach((finishMin, percentile) =>
      expect(finishMin).toBeCloseTo(quantile(spelledOut, percentile / 100)),
    );
  });
});

describe('a typed target', () => {
  const table = finishPercentileTable([yearOf([849.5, 1799.9])]);

  test.each([
    ['time', '28h', 1680],
    ['time', '30:00', 1800],
    ['time', '14:09', 849],
    ['percentile', ' 1 ', 1],
    ['percentile', 'Top 99%', 99],
  ] as const)('%s %j is taken', (mode, text, value) => {
    expect(readTarget(table, mode, text)).toEqual({ ok: true, value: { mode, value } });
  });

  test.each([
    ['time', '30:01', 'from 14:09 to 30:00'],
    ['time', '14:08', 'from 14:09 to 30:00'],
    ['time', '28.5', 'Did you mean 28:30?'],
    ['percentile', '0', 'from 1 to 99'],
    ['percentile', '100', 'from 1 to 99'],
    ['percentile', '12.5', 'whole percentile'],
  ] as const)('%s %j is answered with %j', (mode, text, words) => {
    expect(readTarget(table, mode, text)).toMatchObject({
      message: expect.stringContaining(words),
    });
  });

  test('cannot be longer than a plan can hold', () => {
    const days = finishPercentileTable([yearOf([4000, 9000])]);
    expect(readTarget(days, 'percentile', '50')).toMatchObject({
      message: 'Choose a target of at most 99:59.',
    });
  });

  test('is not faulted halfway through', () => {
    const texts = ['1', '2', '280', '9:00', '35'];
    expect(texts.filter((text) => mayBecomeTarget(table, 'time', text))).toEqual(['1', '2', '280']);
  });
});

describe('reference finishers', () => {
  test.each([
    [1075, 0.075],
    [925, 0.075],
    [1076, 0.125],
    [1175, 0.175],
    [776, 0.225],
    [1250, 0.25],
    [1251, null],
  ])('with the tenth at %d of a 1,000-minute target, the band is %s', (finishMin, band) => {
    const rows = [...times(9, [1000]), [finishMin] as Row].sort((a, b) => a[0] - b[0]);
    expect(findReference(rowsOf(rows), 1000)).toMatchObject({ band, finisherCount: 10 });
  });
});

describe('a plan', () => {
  const stations = [
    { id: 'a', cum_km: 10, seg_gain_m: 0 },
    { id: 'b', cum_km: 20, seg_gain_m: 2000 },
    { id: 'c', cum_km: 30, seg_gain_m: null },
    { id: 'd', cum_km: 30.1, seg_gain_m: 0 },
  ] as Station[];

  function plan(rows: FinisherRows, value = 1000) {
    const made = generatePlan({ stations, finish_percentiles_min: [] }, rows, {
      mode: 'time',
      value,
    });
    return { ...made, minutes: made.splits.map((split) => Math.round(split.planned_elapsed_min)) };
  }

  test('is the reference finishers’ median share, times the target', () => {
    const rows = rowsOf([
      ...times(5, [950, 190, 475, 855]),
      ...times(5, [1050, 315, 630, 945]),
      ...times(20, [2000, 1000, 1500, 1990]),
    ]);
    expect(plan(rows)).toMatchObject({
      minutes: [250, 550, 900, 1000],
      reference_count: 10,
      used_all_finishers: false,
    });
    expect(plan(rows, 1500)).toMatchObject({ reference_count: 30, used_all_finishers: true });
  });

  test('places a station that fewer than five were timed at by distance and climb', () => {
    const timedBy = (count: number) =>
      plan(rowsOf([...times(count, [1000, 100, 400, 900]), ...times(6, [1000, 100, null, 900])]));
    expect(timedBy(4).splits[1]).toMatchObject({ planned_elapsed_min: 700, estimated: true });
    expect(timedBy(5).splits[1]).toMatchObject({ planned_elapsed_min: 400, estimated: false });
  });

  test('is the same from a composite as from the runners that it stands for', () => {
    const [fast, slow]: Row[] = [
      [990, 200, 500, 900],
      [1010, 300, 600, 950],
    ];
    expect(plan(rowsOf([fast, slow], [7, 5]))).toEqual(
      plan(rowsOf([...times(7, fast), ...times(5, slow)])),
    );
  });

  test('ends on the target with every segment possible, whatever the medians', () => {
    const cell = fc.option(fc.integer({ min: 1, max: 1000 }));
    const property = fc.property(cell, cell, cell, (a, b, c) => {
      const minutes = plan(rowsOf(times(10, [1000, a, b, c]))).splits.map(
        (each) => each.planned_elapsed_min,
      );
      expect(minutes[3]).toBe(1000);
      [24, 24, 24, 1].forEach((leastMin, at) =>
        expect(minutes[at]! - (minutes[at - 1] ?? 0)).toBeGreaterThanOrEqual(leastMin),
      );
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
  });
});

describe('composites', () => {
  const field = (count: number) =>
    rowsOf(Array.from({ length: count }, (_, rank): Row => [600 + rank ** 2, 200 + rank ** 2]));

  test.each([
    [9, 1],
    [62, 12],
    [2780, 200],
  ])('cut %d finishers into %d equal bands of at least five', (finisherCount, bandCount) => {
    const counts = toComposites(field(finisherCount)).runner_count;
    expect([counts.length, sum(counts)]).toEqual([bandCount, finisherCount]);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(Math.max(5, Math.max(...counts) - 1));
  });

  test('do not repeat a runner who is the median everywhere', () => {
    expect(toComposites(field(5)).finish_min).toEqual([606]);
  });
});
