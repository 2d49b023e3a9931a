import { formatPlanClock } from '@pace/core/plan/table';
import { nextCutoff } from '@pace/core/race/nextCutoff';
import { crewRows, formatWindow, hasWindowPassed, raceOutlook } from '@pace/core/race/outlook';
import { raceProgress } from '@pace/core/race/progress';
import { movesGun, startTimes } from '@pace/core/race/start';
import { biggestSwings, formatSwing } from '@pace/core/race/swings';
import { addMinutes, minutesBetween } from '@pace/core/time/instant';
import { describe, expect, test } from 'vitest';
import { makeContent, makeCourse, makeLivePlan, makePlan } from '../support/plans';

const GUN = '2027-06-26T12:00:00.000Z';
const afterGun = (minutes) => addMinutes(GUN, minutes);

function cutoffAt(plan, nowMin) {
  const progress = raceProgress(plan);
  return nextCutoff(progress, raceOutlook(progress, null), afterGun(nowMin));
}

describe('progress', () => {
  test('a delta is actual minus planned, and the rest is projected by their ratio', () => {
    const { rows, last, next, startAt } = raceProgress(makeLivePlan([170, 528]));
    expect(rows.map((row) => row.deltaMin)).toEqual([-10, 48, null, null, null, null]);
    const projectedMins = rows.map(
      (row) => row.projectedAt && minutesBetween(startAt, row.projectedAt),
    );
    expect(projectedMins).toEqual([null, null, 891, 1254, 1650, 1848]);
    expect([last.index, next.index]).toEqual([1, 2]);
  });

  test('a skipped station shows as skipped, and the next segment is measured from the one before', () => {
    const { rows } = raceProgress(makeLivePlan([180, 490, null, 1130]));
    expect(rows.map((row) => row.state)).toEqual([
      'reached',
      'reached',
      'skipped',
      'reached',
      'next',
      'ahead',
    ]);
    expect(rows[3].leg).toMatchObject({
      fromIndex: 1,
      passesSkipped: true,
      actualMin: 640,
      plannedMin: 660,
      deltaMin: -20,
    });
    expect(rows[3].leg.paceMinPerKm).toBeCloseTo(640 / 60);
  });

  test('a check-in at the first Twin Lakes leaves the second one open', () => {
    const twins = raceProgress(makeLivePlan([180, 490])).rows.filter(
      (row) => row.station.name === 'Twin Lakes',
    );
    expect(twins.map((row) => row.state)).toEqual(['reached', 'ahead']);
  });

  test('a time before the start or the station before is flagged and gives no negative figure', () => {
    const swapped = raceProgress(makeLivePlan([500, 480])).rows;
    expect(swapped[1]).toMatchObject({ isOutOfOrder: true, leg: null });
    const early = raceProgress(makeLivePlan([-30])).rows;
    expect(early[0]).toMatchObject({ isOutOfOrder: true, deltaMin: null });
    expect(early[1].projectedAt).toBeNull();
  });

  test('a result names where most time was won, then lost', () => {
    const swings = biggestSwings(raceProgress(makeLivePlan([170, 440, 770, 1200, 1565, 1745])));
    expect(swings.map((swing) => `${swing.toName}: ${formatSwing(swing.deltaMin)}`)).toEqual([
      'Twin Lakes: won 30 min',
      'Pine Hollow: won 10 min',
      'Twin Lakes: lost 1 h 40 min',
      'Mill, Upper: lost 5 min',
    ]);
  });
});

describe('cutoffs', () => {
  test('a start 30 minutes after the gun moves elapsed times and leaves cutoffs on the clock', () => {
    const late = makeLivePlan([180], { started_at: afterGun(30) });
    expect(raceProgress(late).last).toMatchObject({ deltaMin: 0, arrival: { at: afterGun(210) } });
    const [fromGun, fromWave] = [cutoffAt(makeLivePlan([180]), 210), cutoffAt(late, 210)];
    expect(fromWave.at).toBe(afterGun(570));
    expect(fromWave.inHandMin).toBe(fromGun.inHandMin - 30);
    expect(fromWave.neededPaceMinPerKm).toBe(360 / 30);
  });

  test('time in hand runs down once the likely arrival has passed', () => {
    expect(cutoffAt(makeLivePlan([180]), 560).inHandMin).toBe(10);
    expect(cutoffAt(makeLivePlan([180]), 582)).toMatchObject({
      inHandMin: -12,
      neededPaceMinPerKm: null,
    });
  });

  test('the pace needed counts from Left when it was tapped', () => {
    const plan = makeLivePlan([180]);
    const { arrived_at, ...record } = plan.check_ins[0];
    const departures = [{ ...record, id: 'left', left_at: addMinutes(arrived_at, 30) }];
    expect(cutoffAt({ ...plan, departures }, 215).neededPaceMinPerKm).toBe(360 / 30);
  });

  test('of two stations that close at the same time, the further one binds', () => {
    const course = makeCourse();
    course.stations[0].cutoff_elapsed_min = 570;
    expect(cutoffAt(makeLivePlan([], { course }), 10).station.seq).toBe(2);
  });

  test('a course without cutoffs has none', () => {
    const course = makeCourse();
    for (const station of course.stations) station.cutoff_elapsed_min = null;
    expect(cutoffAt(makeLivePlan([], { course }), 10)).toBeNull();
  });
});

describe('the gun', () => {
  test.each([
    [0, 0],
    [30, 0],
    [120, 0],
    [121, 121],
    [-1, -1],
  ])('a start %i min after the scheduled gun puts it at %i', (startMin, gunMin) => {
    expect(startTimes(makePlan(), afterGun(startMin)).gun_at).toBe(afterGun(gunMin));
    expect(movesGun(makePlan(), afterGun(startMin))).toBe(gunMin !== 0);
  });

  test('returns to the schedule when an early Go Live is corrected', () => {
    const early = makeLivePlan([], { started_at: afterGun(-10), gun_at: afterGun(-10) });
    expect(startTimes(early, GUN).gun_at).toBe(GUN);
  });

  test('stays delayed when the start is corrected', () => {
    const delayed = makeLivePlan([], { started_at: afterGun(30), gun_at: afterGun(30) });
    expect(startTimes(delayed, afterGun(32)).gun_at).toBe(afterGun(30));
  });
});

describe('outlook', () => {
  test('names the next station, the next crew station and the finish, and when to set off', () => {
    const { splits } = makeContent();
    splits[3].drive_min = 45;
    const progress = raceProgress(makeLivePlan([180, 480], { splits }));
    const { next, nextCrew, finish } = raceOutlook(progress, null);
    expect([next, nextCrew, finish].map(({ row }) => row.station.seq)).toEqual([3, 4, 6]);
    expect(minutesBetween(nextCrew.setOffAt, nextCrew.earlyAt)).toBe(45);
    expect(next.setOffAt).toBeNull();
    expect(formatPlanClock(nextCrew.row.arrivesAt, progress)).toBe('Sun 00:00');
    expect(formatWindow(nextCrew, progress)).toMatch(/^Sat \d\d:\d\d to Sun \d\d:\d\d$/);
    expect(formatWindow(next, progress)).toMatch(/^Sat \d\d:\d\d to \d\d:\d\d$/);
    expect(hasWindowPassed(next, next.lateAt)).toBe(false);
    expect(hasWindowPassed(next, addMinutes(next.lateAt, 1))).toBe(true);
  });

  test('every station is a crew station where none is marked', () => {
    const splits = makeContent().splits.map((split) => ({ ...split, crew: null }));
    expect(crewRows(raceProgress(makePlan({ splits })).rows)).toHaveLength(6);
  });
});
