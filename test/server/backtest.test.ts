import { describe, expect, test } from 'vitest';
import { nearestEfforts } from '../../bench/backtest/baselines';
import { fitCourse, readCourse } from '../../bench/backtest/fittedCourse';
import { predictionLines } from '../../bench/backtest/predictions';
import { scoreYear } from '../../bench/backtest/scoreYear';
import { hasRaceData, raceDataPath } from '../support/raceData';
import { simulatedStations as stations, simulateYear } from '../support/simulatedRace';

const course = fitCourse({ slug: 'simulated', stations, years: [simulateYear(2023)] });

function runner(...reachedMin: (number | null)[]) {
  const arrival_min = stations.slice(0, -1).map((_, index) => reachedMin[index] ?? null);
  return { finish_min: null, arrival_min, departure_min: arrival_min.map(() => null) };
}

function csvLines(...runners: ReturnType<typeof runner>[]) {
  return [...predictionLines(course, runners)].join('').trimEnd().split('\n');
}

describe('the predictions file', () => {
  test('has a line from each recorded arrival to every later station', () => {
    const [header, ...lines] = csvLines(runner(), runner(null, null, null, null, 500, null, 700));
    expect(header).toBe('row,from_seq,to_seq,low_min,likely_min,high_min');
    expect(lines.map((line) => line.slice(0, 5))).toEqual(['2,5,6', '2,5,7', '2,5,8', '2,7,8']);
    expect(Number(lines[3]!.split(',')[4])).toBeCloseTo(800, -1);
  });

  test('owes nothing to later times, even ones that contradict the arrival', () => {
    const fromSecond = (lines: string[]) => lines.filter((line) => line.startsWith('1,2,'));
    const alone = fromSecond(csvLines(runner(100, 260)));
    expect(alone).toHaveLength(6);
    expect(fromSecond(csvLines(runner(100, 260, 220, 255, 400)))).toEqual(alone);
  });
});

describe('nearest efforts', () => {
  const copies = (count: number, ...timesMin: number[]) => Array(count).fill(runner(...timesMin));
  const runners = [
    copies(49, 100, 200),
    copies(49, 100, 220),
    copies(2, 100, 900),
    copies(50, 125, 375),
  ];
  const believableYears = [{ ...course.believableYears[0]!, runners: runners.flat() }];
  const predict = nearestEfforts({ ...course, believableYears }, 0, 1);

  test('takes the mean ratio of the nearest hundred, less outliers', () => {
    expect(predict(102)).toBeCloseTo(102 * 2.1);
  });

  test('looks no further than 30%', () => {
    expect(predict(160)).toBeCloseTo(160 * 3);
  });
});

test.skipIf(!hasRaceData)('the forecast beats both baselines at Western States', async () => {
  const westernStates = await readCourse(raceDataPath('catalog', 'western-states-100'));
  const { next, finish } = scoreYear(westernStates, westernStates.years.at(-1)!);
  for (const score of [next, finish]) {
    expect(score.forecastMin).toBeLessThan(score.nearestEffortsMin);
    expect(score.forecastMin).toBeLessThan(score.ratioRuleMin);
    expect(Math.abs(score.insideCount / score.count - 0.8)).toBeLessThan(0.1);
  }
});
