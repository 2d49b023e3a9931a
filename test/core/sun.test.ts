import { headlampCalls } from '@pace/core/plan/describe';
import { formatPlanClock, planTable } from '@pace/core/plan/table';
import { daylightBetween } from '@pace/core/sun/daylight';
import { expect, test } from 'vitest';
import { makeCourse, makePlan } from '../support/plans';

function sunTimes(table: ReturnType<typeof planTable>) {
  return table.darkness?.events.map(({ kind, at }) => `${kind} ${formatPlanClock(at, table)}`);
}

test('an evening start in the Alps runs into a second night', () => {
  const course = makeCourse({
    start: { lat: 45.92, lon: 6.87, elevation_m: 1036 },
    zone: { name: 'Europe/Paris', initial_offset_min: 120, changes: [] },
  });
  const table = planTable(makePlan({ course, race_date: '2027-08-27', start_time_local: '18:00' }));
  expect(sunTimes(table)).toEqual([
    expect.stringMatching(/^sunset Fri 20:[12]\d$/),
    expect.stringMatching(/^sunrise Sat 06:4\d$/),
    expect.stringMatching(/^sunset Sat 20:[12]\d$/),
  ]);
  expect(table.rows.map((row) => row.isDark)).toEqual([true, true, false, false, false, true]);
  expect(table.darkness?.events.map((event) => event.nextIndex)).toEqual([0, 2, 5]);
  expect(headlampCalls(table)).toEqual([
    { from: 'the start', reason: expect.stringMatching(/^Sunset Fri .+, sunrise Sat/) },
    { from: 'Mill, Upper', reason: expect.stringMatching(/^Sunset Sat .+, dark to the finish$/) },
  ]);
  const nightKms = table.darkness?.nights.map(({ fromKm, toKm }) => [fromKm, toKm].map(Math.round));
  expect(nightKms).toEqual([
    [16, 76],
    [151, 161],
  ]);
});

test('June in the southern hemisphere, far east of Greenwich, has a long night', () => {
  const course = makeCourse({
    start: { lat: -33.87, lon: 151.21, elevation_m: 20 },
    zone: { name: 'Australia/Sydney', initial_offset_min: 600, changes: [] },
  });
  const table = planTable(makePlan({ course }));
  expect(sunTimes(table)).toEqual([
    expect.stringMatching(/^sunrise Sat 07:0\d$/),
    expect.stringMatching(/^sunset Sat 16:5\d$/),
    expect.stringMatching(/^sunrise Sun 07:0\d$/),
  ]);
  expect(table.darkness).toMatchObject({ startsDark: true, nights: [{ fromKm: 0 }, {}] });
  expect(headlampCalls(table).map(({ from }) => from)).toEqual(['the start', 'Twin Lakes']);
});

test('a course with no position says nothing about darkness', () => {
  const course = makeCourse({ start: { lat: null, lon: null, elevation_m: null } });
  const table = planTable(makePlan({ course }));
  expect(table.darkness).toBeNull();
  expect(table.rows.map((row) => row.isDark)).toEqual(Array(6).fill(null));
});

test('a station’s position stands in for an unknown start', () => {
  const { start, stations } = makeCourse();
  const course = makeCourse({
    start: { lat: null, lon: null, elevation_m: null },
    stations: stations.map((station) => (station.is_finish ? { ...station, ...start } : station)),
  });
  expect(sunTimes(planTable(makePlan({ course })))).toEqual(sunTimes(planTable(makePlan())));
});

test.each([
  ['midnight sun', '2027-06', false],
  ['polar night', '2027-12', true],
])('the %s has neither sunset nor sunrise', (_, month, startsDark) => {
  const tromso = { lat: 69.65, lon: 18.96 };
  const daylight = daylightBetween(tromso, `${month}-20T08:00:00Z`, `${month}-21T14:00:00Z`);
  expect(daylight).toEqual({ startsDark, events: [] });
});
