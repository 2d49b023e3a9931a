import { fitCourseHistory } from '@pace/core/forecast/fit/fitCourseHistory';
import { forecastArrivals } from '@pace/core/forecast/forecastArrivals';
import type { ArrivalWindow, ForecastInput } from '@pace/core/forecast/types';
import fc from 'fast-check';
import { mean, quantile } from 'simple-statistics';
import { describe, expect, test } from 'vitest';
import { simulatedStations as stations, simulateYear } from '../support/simulatedRace';

const years = [2021, 2022, 2023].map((year) => simulateYear(year));
const history = fitCourseHistory(stations, years);
const FINISH = stations.length - 1;

/** 100 minutes a leg, plus rests by station index. */
function planWith(rests: Record<number, number> = {}) {
  let elapsedMin = 0;
  return stations.map((_, index) => {
    const added_min = rests[index] ?? 0;
    return { planned_elapsed_min: (elapsedMin += 100 + added_min), added_min, carried_min: 0 };
  });
}

function forecast(reachedMin: (number | null)[], changes: Partial<ForecastInput> = {}) {
  const input = { history, stations, splits: planWith(), lastDepartureMin: null, ...changes };
  const arrivalsMin = input.stations.map((_, index) => reachedMin[index] ?? null);
  return forecastArrivals({ ...input, arrivalsMin }) as ArrivalWindow[];
}

const likely = (windows: ArrivalWindow[], index = FINISH) => windows[index]!.likelyMin;
const width = (windows: ArrivalWindow[], at: number) => windows[at]!.highMin - windows[at]!.lowMin;

function expectNear(actual: number, expected: number, tolerance: number) {
  expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThan(tolerance);
}

describe('on a year that was not fitted', () => {
  const cases = simulateYear(2024).runners.map(({ arrival_min, finish_min }) => ({
    ...forecast(arrival_min.slice(0, 5))[FINISH]!,
    byRatioMin: (arrival_min[4]! * 8) / 5,
    finishMin: finish_min!,
  }));

  test('it sees who is fading, and so beats the ratio rule', () => {
    const errorMin = mean(cases.map((each) => Math.abs(each.likelyMin - each.finishMin)));
    const ratioErrorMin = mean(cases.map((each) => Math.abs(each.byRatioMin - each.finishMin)));
    expect(errorMin).toBeLessThan(0.85 * ratioErrorMin);
  });

  test('about four in five arrive inside the window', () => {
    const inside = cases.filter((c) => c.lowMin <= c.finishMin && c.finishMin <= c.highMin);
    expectNear(inside.length / cases.length, 0.8, 0.07);
  });
});

test('a leg is typical at its own median, though each edition had a detour on another', () => {
  const editions = [0, 1, 2].map((detourLeg) => {
    const timesMin = stations.map((_, at) => 100 * (at + 1) + (at < detourLeg ? 0 : 40));
    const year = simulateYear(2021 + detourLeg, 20);
    const times = { arrival_min: timesMin.slice(0, -1), finish_min: timesMin[FINISH]! };
    return { ...year, runners: year.runners.map((runner) => ({ ...runner, ...times })) };
  });
  const typicalMin = fitCourseHistory(stations, editions).stations.map((each) => each.typical_min);
  expect(typicalMin).toEqual(stations.map((_, at) => 105 * (at + 1)));
});

describe('before the first check-in', () => {
  test("the window is the spread of the plan's reference finishers", () => {
    const reference = years
      .flatMap(({ runners }) => runners)
      .filter(({ finish_min }) => Math.abs(finish_min! - 800) <= 60);
    forecast([]).forEach(({ lowMin, likelyMin, highMin }, index) => {
      const arrivalsMin = reference.map((each) => each.arrival_min[index] ?? each.finish_min!);
      expect(likelyMin).toBe(100 * (index + 1));
      expectNear(lowMin, quantile(arrivalsMin, 0.1), 0.025 * likelyMin);
      expectNear(highMin, quantile(arrivalsMin, 0.9), 0.025 * likelyMin);
    });
  });

  test('a rest moves the windows after it, and does not widen them', () => {
    const rested = forecast([], { splits: planWith({ 3: 90 }) });
    expect(rested[2]).toEqual(forecast([])[2]);
    expect(likely(rested)).toBe(890);
    expect(width(rested, FINISH)).toBeCloseTo(width(forecast([]), FINISH));
  });
});

describe('rests and stops', () => {
  const plain = forecast([100, 200, 300]);

  test('stations up to the last one reached get no window', () => {
    expect(plain.map((window) => window === null).lastIndexOf(true)).toBe(2);
  });

  test('a rest still ahead is added from its segment on', () => {
    const rested = forecast([100, 200, 300], { splits: planWith({ 4: 45 }) });
    expect(rested[3]).toEqual(plain[3]);
    expect(likely(rested, 4)).toBeCloseTo(likely(plain, 4) + 45);
    expect(likely(rested)).toBeCloseTo(likely(plain) + 45);
  });

  test('a planned rest already taken is not read as slowing down', () => {
    const rested = forecast([100, 200, 360], { splits: planWith({ 2: 60 }) });
    expect(likely(rested)).toBeCloseTo(likely(plain) + 60);
    expect(likely(forecast([100, 200, 360]))).toBeGreaterThan(likely(plain) + 150);
  });

  test('a planned rest that was passed up is not read as speeding up', () => {
    expect(forecast([100, 200, 300], { splits: planWith({ 2: 60 }) })).toEqual(plain);
  });

  test('segments edited to a pace that the runner is keeping do not speed them up twice', () => {
    const splits = planWith(stations.map(() => -10));
    const [edited, unedited] = [forecast([90, 180, 270], { splits }), forecast([90, 180, 270])];
    expect(likely(edited)).toBeCloseTo(likely(unedited));
    expect(edited[FINISH]!.highMin).toBeCloseTo(unedited[FINISH]!.highMin);
    expect(edited[FINISH]!.lowMin).toBeCloseTo(unedited[FINISH]!.lowMin - 50);
  });

  test('a long stop moves the windows once the runner leaves', () => {
    expectNear(likely(forecast([100, 200, 300], { lastDepartureMin: 345 })), likely(plain) + 40, 1);
  });

  test('a stop that is the planned rest counts once', () => {
    const left = forecast([100, 200, 300], { splits: planWith({ 3: 60 }), lastDepartureMin: 360 });
    expect(likely(left)).toBeCloseTo(likely(plain) + 60);
  });

  test('leaving without the planned rest opens the window early', () => {
    const left = forecast([100, 200, 300], { splits: planWith({ 3: 60 }), lastDepartureMin: 305 });
    expectNear(left[3]!.lowMin, plain[3]!.lowMin, 1);
  });

  test('time carried by a rescale in mid-race is not run a second time', () => {
    const splits = planWith({ 2: 40 }).map((s) => ({
      ...s,
      added_min: 0,
      carried_min: s.added_min,
    }));
    expect(likely(forecast([120, 240], { history: null, splits }), 2)).toBeCloseTo(360);
  });
});

describe('untidy races', () => {
  const steady = forecast([100, 200, 300, 400]);

  test.each([
    ['skipped stations', [null, 200, null, 400]],
    ['a time that needs 70 km/h', [100, 110, 300, 400]],
    ['a time out of order', [100, 5_000_000, 300, 400]],
    ['forgotten stations tapped all at once', [398, 399, 399.5, 400]],
    ['a time before the start', [-20, 200, 300, 400]],
  ])('%s: the forecast is as good as unchanged', (_, reachedMin) => {
    expectNear(likely(forecast(reachedMin)), likely(steady), 3);
  });

  test('an impossible last check-in leaves the forecast from the one before', () => {
    expect(forecast([100, 200, 300, 400, 401])[FINISH]).toEqual(steady[FINISH]);
  });

  test('a ten-hour halt is not taken for the pace of the rest of the race', () => {
    expect(likely(forecast([100, 200, 300, 1000])) - 1000).toBeLessThan(650);
  });

  test.each([
    ['first', [700]],
    ['second', [100, 800]],
  ])('nor is one on the %s leg', (_, reachedMin) => {
    expect(likely(forecast(reachedMin), reachedMin.length) - reachedMin.at(-1)!).toBeLessThan(260);
  });

  test.each([40, 250])('a runner unlike anyone, at %i minutes a leg, keeps that pace', (legMin) => {
    const windows = forecast([legMin, 2 * legMin, 3 * legMin, 4 * legMin]);
    expectNear(likely(windows, 4), 5 * legMin, 0.1 * legMin);
    expect(width(windows, 4) / legMin).toBeGreaterThan((1.5 * width(steady, 4)) / 100);
  });

  test('a station where nobody was timed gets a wider window, and a check-in there counts', () => {
    const untimed = years.map((year) => ({
      ...year,
      runners: year.runners.map((each) => ({
        ...each,
        arrival_min: each.arrival_min.with(4, null),
      })),
    }));
    const changes = { history: fitCourseHistory(stations, untimed) };
    const toIt = forecast([100, 200, 300, 400], changes);
    expectNear(likely(toIt, 4), 500, 5);
    expect(width(toIt, 4)).toBeGreaterThan(width(steady, 4));
    expectNear(likely(forecast([null, null, null, null, 600], changes), 5), 720, 10);
  });

  test('a saved plan works after the catalog has gained one station and lost another', () => {
    const without = <Item>(items: Item[]) => items.filter((_, index) => index !== 1);
    const saved = without(stations.with(3, { ...stations[3]!, id: 'since-removed' }));
    const windows = forecast([100, 300, 400], { stations: saved, splits: without(planWith()) });
    expectNear(likely(windows, FINISH - 1), likely(steady), 10);
  });

  test.each([
    ['no history', null],
    ['too few finishers', fitCourseHistory(stations, [simulateYear(2020, 4)])],
    ['a later format', JSON.parse('{"format": 99, "stations": "something new"}')],
  ])('with %s it is the ratio rule with a plain window', (_, unusable) => {
    const { lowMin, likelyMin, highMin } = forecast([100, 220], { history: unusable })[FINISH]!;
    expect(likelyMin).toBeCloseTo(880);
    expect(lowMin).toBeLessThan(830);
    expect(highMin).toBeGreaterThan(930);
  });
});

test('windows are ordered, rise along the course, and begin after the runner was last seen', () => {
  const perStation = <Value>(value: fc.Arbitrary<Value>) =>
    fc.array(value, { minLength: stations.length, maxLength: stations.length });
  const race = fc.record({
    legsMin: fc.array(fc.integer({ min: -150, max: 900 }), { maxLength: stations.length }),
    skipped: perStation(fc.boolean()),
    rests: perStation(fc.oneof(fc.constant(0), fc.integer({ min: -99, max: 600 }))),
    stopMin: fc.option(fc.integer({ min: 0, max: 900 }), { freq: 2 }),
    known: fc.oneof(fc.subarray(history.stations), fc.constant(history.stations)),
    shuffled: fc.option(fc.shuffledSubarray(stations, { minLength: stations.length }), { freq: 2 }),
  });
  const holds = fc.property(race, ({ legsMin, skipped, rests, stopMin, known, shuffled }) => {
    let elapsedMin = 0;
    const reachedMin = legsMin
      .map((legMin) => (elapsedMin += legMin))
      .map((timeMin, index) => (skipped[index] ? null : timeMin));
    const last = reachedMin.findLastIndex((timeMin) => timeMin !== null);
    const lastDepartureMin = last === -1 || stopMin === null ? null : reachedMin[last]! + stopMin;
    const saved = (shuffled ?? stations).map(({ id }, index) => ({
      id: known.some((each) => each.id === id) ? id : `unknown-${index}`,
      cum_km: stations[index]!.cum_km,
    }));
    const windows = forecast(reachedMin, {
      stations: saved,
      splits: planWith(rests),
      lastDepartureMin,
    });

    const seenMin = lastDepartureMin ?? reachedMin[last] ?? 0;
    let before = { lowMin: seenMin, likelyMin: seenMin, highMin: seenMin };
    for (const window of windows.slice(last + 1)) {
      expect(window.lowMin).toBeLessThanOrEqual(window.likelyMin);
      expect(window.likelyMin).toBeLessThanOrEqual(window.highMin);
      expect(window.highMin).toBeLessThan(Infinity);
      for (const end of ['lowMin', 'likelyMin', 'highMin'] as const) {
        expect(window[end]).toBeGreaterThan(before[end]);
      }
      before = window;
    }
  });
  fc.assert(holds, { seed: 5, numRuns: 1000 });
});
