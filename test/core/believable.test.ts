import type { RunnerResult } from '@pace/core/catalog/types';
import { keepBelievableTimes } from '@pace/core/pacing/believable';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const STATIONS = [10, 20, 30, 40, 50].map((cum_km) => ({ cum_km }));
const USUAL = [100, 200, 300, 400];
const NONE = [null, null, null, null];

function check(runner: Partial<RunnerResult>) {
  const usual = { finish_min: 500, arrival_min: USUAL, departure_min: NONE };
  const runners = [...Array(9).fill(usual), { ...usual, ...runner }];
  const year = { year: 2026, coverage: 'starters' as const, finishers_in_race: 10, runners };
  const { years, setAside } = keepBelievableTimes(STATIONS, [year]);
  return { kept: years[0]!.runners[9], setAside, reasons: setAside.map(({ reason }) => reason) };
}

test.each([
  ['after the finish', [100, 200, 300, 9000], [100, 200, 300, null], 'out_of_order'],
  ['before the start', [-5, 200, 300, 400], [null, 200, 300, 400], 'out_of_order'],
  ['at the gun', [0, 200, 300, 400], [null, 200, 300, 400], 'too_fast'],
  ['far from the field', [100, 200, 405, 440], [100, 200, null, 440], 'far_from_field'],
  ['too near the next one', [100, 290, 300, 400], [100, null, 300, 400], 'too_fast'],
  ['too near the one before', [100, 200, 210, 400], [100, 200, null, 400], 'too_fast'],
])('a finisher loses only an arrival that is %s', (_, arrival_min, expected, reason) => {
  expect(check({ arrival_min })).toMatchObject({
    kept: { arrival_min: expected },
    reasons: [reason],
  });
});

test('exactly 25 km/h is believed', () => {
  expect(check({ arrival_min: [24, 200, 224, 400] }).setAside).toEqual([]);
});

test('a runner who dropped is not held to the field, but to order and to a ceiling', () => {
  expect(check({ finish_min: null, arrival_min: [100, 900, null, null] }).reasons).toEqual([]);
  expect(check({ finish_min: null, arrival_min: [900, 200, 300, 99_999] })).toMatchObject({
    kept: { arrival_min: [null, 200, 300, null] },
    reasons: ['out_of_order', 'too_slow'],
  });
});

test('a departure lies between its arrival and the next, and never costs an arrival', () => {
  expect(check({ departure_min: [100, 195, 390, 410] })).toMatchObject({
    kept: { arrival_min: USUAL, departure_min: [100, null, null, 410] },
    reasons: ['out_of_order', 'too_fast'],
  });
});

test('an impossible finish leaves the runner out, and the report says which', () => {
  expect(check({ finish_min: 50 })).toMatchObject({
    kept: undefined,
    setAside: [{ year: 2026, row: 10, kind: 'finish', elapsedMin: 50, reason: 'too_fast' }],
  });
  expect(check({ finish_min: 50_000 }).reasons).toEqual(['too_slow']);
});

test('whatever one cell holds, the good ones around it stay', () => {
  const property = fc.property(fc.nat(3), fc.integer({ min: -100, max: 700 }), (at, timeMin) => {
    const { setAside } = check({ arrival_min: USUAL.with(at, timeMin) });
    expect(setAside.filter(({ stationIndex }) => stationIndex !== at)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
