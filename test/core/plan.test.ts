import { contentOf, duplicateContent, newPlanContent } from '@pace/core/plan/create';
import {
  describeMissedCutoffs,
  describeStanding,
  leavesAfterCutoff,
} from '@pace/core/plan/describe';
import { planContentSchema, planCourseSchema, splitsMatchCourse } from '@pace/core/plan/schemas';
import { summarizePlan } from '@pace/core/plan/summary';
import {
  formatCutoffMargin,
  formatPlanClock,
  planTable,
  tightestCutoff,
} from '@pace/core/plan/table';
import { formatPace } from '@pace/core/units/units';
import { describe, expect, test } from 'vitest';
import { makeContent, makeCourse, makeLivePlan, makePlan } from '../support/plans';

const { splits } = makeContent();
const arriving = (...minutes: number[]) =>
  splits.map((split, index) => ({ ...split, planned_elapsed_min: minutes[index]! }));

describe('a new plan', () => {
  test('has whole minutes at least one apart, and the catalog’s marks', () => {
    const content = newPlanContent(makeCourse(), {
      ...makeContent(),
      target_finish_min: 1599.7,
      splits: arriving(179.5, 180.4999, 800.2, 1100, 1400, 1599.7),
    });
    expect(content).toMatchObject({ name: '26:40 plan', target_finish_min: 1600 });
    expect(content.splits).toEqual(arriving(180, 181, 800, 1100, 1400, 1600));
    expect(content.splits.map(({ crew }) => crew)).toEqual([false, true, false, true, null, true]);
  });

  test('a copy of a live plan carries no race, and its name still fits', () => {
    const copy = duplicateContent(makeLivePlan([190], { name: 'x'.repeat(80) }));
    expect(copy).toEqual(makeContent({ name: `${'x'.repeat(73)} (copy)` }));
  });
});

describe('the table', () => {
  test('gives each station its segment and pace, and sums up', () => {
    const table = planTable(makePlan());
    expect(table.rows.map((row) => row.segmentMin)).toEqual([180, 300, 330, 330, 360, 180]);
    expect(table.rows[1]).toMatchObject({ segmentKm: 30, paceMinPerKm: 10, leaveBy: null });
    expect(table.summary).toMatchObject({ distanceKm: 160.9, gainM: 4400, finishMin: 1680 });
    expect(formatPace(table.summary.paceMinPerKm, 'mi')).toBe('16:48/mi');
  });

  test('keeps both visits to Twin Lakes apart', () => {
    const table = planTable(makePlan());
    const visits = table.rows.filter((row) => row.station.name === 'Twin Lakes');
    const clocks = visits.map((row) => formatPlanClock(row.arrivesAt, table));
    expect(clocks).toEqual(['Sat 13:00', 'Sun 00:00']);
  });

  test('finishes at Sun 08:00 when the clocks go back in a 28:00 from 05:00', () => {
    const table = planTable(makePlan({ race_date: '2027-11-06' }));
    expect(formatPlanClock(table.summary.finishAt, table)).toBe('Sun 08:00');
  });

  test('from Friday 18:00, a 26:00 cutoff is Sat 20:00, and arriving at 25:00 is in time', () => {
    const table = planTable(makePlan({ race_date: '2027-06-25', start_time_local: '18:00' }));
    const { at, marginMin } = table.rows[4]!.cutoff!;
    expect(formatPlanClock(at, table)).toBe('Sat 20:00');
    expect(formatCutoffMargin(marginMin)).toBe('1 h in hand');
  });

  test.each([
    ['a later wave', makePlan({ wave_delay_min: 30 })],
    ['a late start', makeLivePlan([], { started_at: '2027-06-26T12:30:41.000Z' })],
  ])('%s moves the arrivals and leaves the cutoffs on the clock', (_, plan) => {
    const [onTime, late] = [planTable(makePlan()).rows[1]!, planTable(plan).rows[1]!];
    expect(late).toMatchObject({ elapsedMin: 480, arrivesAt: '2027-06-26T20:30:00.000Z' });
    expect(late.cutoff).toEqual({ at: onTime.cutoff!.at, marginMin: 60 });
  });

  test('names the tightest cutoff, in words when the plan is over it', () => {
    const tightest = tightestCutoff(planTable(makePlan({ wave_delay_min: 72 })).rows)!;
    expect(tightest.station.name).toBe('Mill, Upper');
    expect(formatCutoffMargin(tightest.marginMin)).toBe('12 min over cutoff');
  });

  test.each([
    [60, null],
    [72, 'This plan is over the cutoff by 12 min at Mill, Upper.'],
    [100, 'This plan is over the cutoff at 3 stations, by up to 40 min at Mill, Upper.'],
  ])('warns as it should of a start %d minutes after the gun', (wave_delay_min, warning) => {
    expect(describeMissedCutoffs(planTable(makePlan({ wave_delay_min })).rows)).toBe(warning);
  });

  test('flags a stop that runs past the cutoff', () => {
    const { rows } = planTable(makePlan({ splits: splits.map((s) => ({ ...s, stop_min: 90 })) }));
    expect(rows.filter(leavesAfterCutoff).map((row) => row.station.name)).toEqual(['Mill, Upper']);
  });

  test('a stop gives a leave-by time and moves no arrival', () => {
    const { rows } = planTable(makePlan({ splits: splits.map((s) => ({ ...s, stop_min: 10 })) }));
    expect(rows[0]!.leaveBy).toBe('2027-06-26T15:10:00.000Z');
    expect(rows[1]!.arrivesAt).toBe(planTable(makePlan()).rows[1]!.arrivesAt);
  });

  test('shows weekdays only for what lies past midnight', () => {
    const fast = { splits: arriving(100, 250, 420, 600, 800, 900) };
    const table = planTable(makePlan(fast));
    expect(formatPlanClock(table.summary.finishAt, table)).toBe('20:00');
    expect(formatPlanClock(table.rows[5]!.cutoff!.at, table)).toBe('Sun 11:00');
    expect(planTable(makeLivePlan([200, 500, 850, 1200], fast)).needsWeekday).toBe(true);
  });
});

test.each([
  [899, 'Faster than any finisher'],
  [990, 'Top 10%'],
  [1801, 'Slower than any finisher'],
])('a plan edited to %d minutes stands as "%s"', (finishMin, standing) => {
  const plan = makePlan({ target_percentile: 87, splits: arriving(1, 2, 3, 4, 5, finishMin) });
  expect(describeStanding(plan)).toBe(standing);
});

test('a finish is summarized with its time and percentile, and a DNF with neither', () => {
  const ended = { status: 'completed', finished_at: '2027-06-27T10:30:40.000Z' } as const;
  expect(summarizePlan(makeLivePlan([], { ...ended, outcome: 'finished' }))).toMatchObject({
    planned_finish_min: 1680,
    actual_finish_min: 1350,
    finish_percentile: 50,
  });
  expect(summarizePlan(makeLivePlan([], { ...ended, outcome: 'dnf' }))).toMatchObject({
    actual_finish_min: null,
    finish_percentile: null,
  });
});

test('a finish is ranked with its seconds, since a field is dense just before the cutoff', () => {
  const finish_percentiles_min = Array.from({ length: 101 }, (_, rank) => 1325 + rank / 2);
  const ended = { status: 'completed', finished_at: '2027-06-27T10:30:59.000Z' } as const;
  const plan = makeLivePlan([], { ...ended, outcome: 'finished' });
  const summary = summarizePlan({ ...plan, course: { ...plan.course, finish_percentiles_min } });
  expect(summary).toMatchObject({ actual_finish_min: 1350, finish_percentile: 52 });
});

describe('the schemas', () => {
  const strict = { strict: true };

  test('let NUL and half an emoji through, to be dropped', () => {
    const content = makeContent({ name: 'A\u0000 goal \ud83c' });
    expect(contentOf(planContentSchema.validateSync(content, strict)).name).toBe('A goal');
    expect(contentOf(makeContent({ name: '\u0000' })).name).toBe('Untitled plan');
  });

  test.each([
    [{ splits: arriving(180, 180, 810, 1140, 1500, 1680) }, /at least a minute/],
    [{ splits: arriving(180, 480, 810, 1140, 1500, 6000) }, /planned_elapsed_min/],
    [{ splits: [null] }, /splits|minute/],
    [{ race_date: '2027-02-30' }, /race_date must be a date/],
    [{ start_time_local: '5:00' }, /start_time_local/],
    [{ name: 'x'.repeat(81) }, /80 characters/],
    [{ status: 'live' }, /status/],
  ])('refuse content %# and name the cause', (change, cause) => {
    const content = { ...makeContent(), ...change };
    expect(() => planContentSchema.validateSync(content, strict)).toThrow(cause);
  });

  test('take a course only with its stations in order', () => {
    const course = makeCourse();
    expect(planCourseSchema.isValidSync(course, strict)).toBe(true);
    for (const stations of [course.stations.toReversed(), course.stations.slice(0, -1), [null]]) {
      expect(planCourseSchema.isValidSync({ ...course, stations }, strict)).toBe(false);
    }
  });

  test('splits must be the course’s own, in its order', () => {
    expect(splitsMatchCourse(makeContent(), makeCourse())).toBe(true);
    expect(splitsMatchCourse(makeContent({ splits: splits.toReversed() }), makeCourse())).toBe(
      false,
    );
  });
});
