import { enterTime, keepOnlyRecord, moveRecord, removeRecord } from '@pace/core/race/corrections';
import { gunSpan, readTypedTime, recordSpan, startSpan } from '@pace/core/race/manualTime';
import { raceProgress } from '@pace/core/race/progress';
import { tapChange, undoableCheckIn } from '@pace/core/race/taps';
import { wrongStationHint } from '@pace/core/race/wrongStation';
import { applyCommand } from '@pace/core/sync/applyCommand';
import { RUNNER } from '@pace/core/sync/records';
import { formatMoment } from '@pace/core/time/format';
import { addMinutes, minutesBetween, toEpochMs, toInstant } from '@pace/core/time/instant';
import { localTimeAt } from '@pace/core/time/zone';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LOS_ANGELES, makeLivePlan, makePlan } from '../support/plans';

const CREW = { role: 'crew', id: 'crew-1', name: 'Ana' };
const START = '2027-06-26T12:00:00.000Z';
const at = (minutes, extraMs = 0) => toInstant(toEpochMs(addMinutes(START, minutes)) + extraMs);
const elapsedMins = (plan) => raceProgress(plan).rows.map((row) => row.arrival?.elapsedMin ?? null);

function apply(plan, changes, recorder = RUNNER, issued_at = START) {
  return [changes].flat().reduce((current, change) => {
    const stamp = { id: randomUUID(), plan_id: plan.id, issued_at, issued_offline: false };
    const outcome = applyCommand(current, { ...change, ...stamp }, recorder);
    expect(outcome.verdict).toBe('applied');
    return outcome.plan;
  }, plan);
}

function tap(plan, index, time, { recorder = RUNNER, kind = 'arrival' } = {}) {
  const stationId = plan.course.stations[index].id;
  const change = tapChange(plan, { kind, stationId, at: time, recorder });
  return change ? apply(plan, change, recorder, time) : plan;
}

function type(plan, index, text, now, kind = 'arrival') {
  const progress = raceProgress(plan);
  return readTypedTime(text, recordSpan(progress, progress.rows[index], kind, now));
}

describe('taps', () => {
  test('two taps 300 ms apart are one check-in, at the time of the first', () => {
    const plan = tap(tap(makeLivePlan(), 0, at(175, 12_345)), 1, at(175, 12_645));
    expect(plan.check_ins).toMatchObject([{ arrived_at: at(175, 12_345), source: 'tap' }]);
  });

  test('neither a crew’s tap nor a clock set back swallows the runner’s', () => {
    const withCrew = tap(tap(makeLivePlan(), 0, at(175), { recorder: CREW }), 0, at(175, 300));
    expect(withCrew.check_ins).toHaveLength(2);
    expect(tap(makeLivePlan([175]), 1, at(170)).check_ins).toHaveLength(2);
  });

  test('undo lasts two minutes, for one’s own check-in', () => {
    const progress = raceProgress(makeLivePlan([175]));
    expect(undoableCheckIn(progress, RUNNER, at(177, -1))).toBe(progress.plan.check_ins[0]);
    expect(undoableCheckIn(progress, RUNNER, at(177))).toBeNull();
    expect(undoableCheckIn(progress, CREW, at(176))).toBeNull();
  });
});

describe('typed times', () => {
  test('07:45 typed on Sunday at 08:00 is Sunday’s, elapsed 26:45, and Saturday is offered', () => {
    const { value } = type(makeLivePlan(), 4, '07:45', at(27 * 60));
    expect(minutesBetween(START, value.assumed)).toBe(26 * 60 + 45);
    expect(value.moments).toEqual([at(165), at(1605)]);
  });

  test('01:30 on the night that the clocks go back offers both hours', () => {
    const plan = makeLivePlan([180, 480, 810], { race_date: '2027-11-06' });
    const { value } = type(plan, 3, '0130', addMinutes(plan.started_at, 23 * 60));
    expect(value.moments.map((moment) => formatMoment(moment, LOS_ANGELES))).toEqual([
      'Sun 7 Nov 01:30, before the clocks go back',
      'Sun 7 Nov 01:30, after the clocks go back',
    ]);
  });

  test.each(['07:59', '08:00', '10:01'])(
    '%s is refused after a check-in at 08:00, at 10:00',
    (text) => {
      expect(type(makeLivePlan([180]), 1, text, at(300)).message).toBe(
        'Type a time after Sat 08:00 (Pine Hollow) and not in the future.',
      );
    },
  );

  test('a time filled in later lies between its neighbours', () => {
    const plan = makeLivePlan([180, null, 810]);
    expect(type(plan, 1, '13:10', at(3000)).value.moments).toEqual([at(490)]);
    expect(type(plan, 1, '18:30', at(3000)).message).toContain('before Sat 18:30 (Col de l’Épée)');
  });

  test('a finish corrected a week later stays on its day', () => {
    const live = makeLivePlan([180, 480, 810, 1140, 1500, 1680]);
    const result = apply(live, { type: 'race.end', outcome: 'finished' });
    expect(type(result, 5, '09:04', at(7 * 1440)).value.assumed).toBe(at(1684));
  });

  test('a departure may share the arrival’s minute and is never before it', () => {
    const plan = tap(makeLivePlan(), 0, at(180, 40_000));
    expect(type(plan, 0, '08:00', at(190), 'departure').value.assumed).toBe(at(180, 40_000));
    expect(type(plan, 0, '07:59', at(190), 'departure').ok).toBe(false);
  });

  test('a start typed at the line is today’s, and a corrected one precedes the first check-in', () => {
    const atLine = startSpan(raceProgress(makePlan()), at(20));
    expect(readTypedTime('05:30', atLine).value.assumed).toBe(at(30));
    const nextDay = startSpan(raceProgress(makeLivePlan([180])), at(1500));
    expect(readTypedTime('05:02', nextDay).value.assumed).toBe(at(2));
  });

  test('a start typed after the first check-in is refused, not moved to the day before', () => {
    const span = startSpan(raceProgress(makeLivePlan([180])), at(300));
    expect(readTypedTime('08:30', span).message).toContain('before Sat 08:00 (Pine Hollow)');
  });

  test('the gun is at the start or up to two hours before', () => {
    const span = gunSpan(raceProgress(makeLivePlan()));
    expect(
      ['02:59', '03:00', '05:00', '05:01'].map((text) => readTypedTime(text, span).ok),
    ).toEqual([false, true, true, false]);
  });

  test('whatever is accepted shows the typed time, after the last check-in and not in the future', () => {
    const minutes = (max) => fc.integer({ min: 1, max });
    const property = fc.property(
      minutes(1440),
      minutes(2000),
      minutes(3000),
      (typedMin, lastMin, sinceMin) => {
        const plan = makeLivePlan([lastMin], { race_date: '2027-11-06' });
        const text = localTimeAt(at(typedMin), LOS_ANGELES);
        const typed = type(plan, 1, text, addMinutes(plan.started_at, lastMin + sinceMin));
        expect(typed.ok || sinceMin < 1500).toBe(true);
        for (const moment of typed.ok ? typed.value.moments : []) {
          expect(localTimeAt(moment, LOS_ANGELES)).toBe(text);
          expect(minutesBetween(plan.started_at, moment)).toBeGreaterThan(lastMin);
          expect(minutesBetween(plan.started_at, moment)).toBeLessThanOrEqual(lastMin + sinceMin);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the wrong-station hint', () => {
  const hintFor = (plan, nowMin) => wrongStationHint(raceProgress(plan), RUNNER, at(nowMin));

  test.each([90, 180, 360])('says nothing after %i of 180 planned minutes', (minutes) => {
    expect(hintFor(makeLivePlan([minutes]), minutes)).toBeNull();
  });

  test('after a missed tap it offers the later station, and the move keeps both times', () => {
    const plan = tap(makeLivePlan([470]), 0, at(475), { kind: 'departure' });
    const { row, record, likelier } = hintFor(plan, 476);
    const moved = apply(plan, moveRecord(row, record, likelier.station.id));
    expect(elapsedMins(moved)).toEqual([null, 470, null, null, null, null]);
    expect(
      raceProgress(moved)
        .rows.map((each) => each.departure?.elapsedMin)
        .slice(0, 2),
    ).toEqual([undefined, 475]);
  });

  test('after a stray tap it offers only the undo', () => {
    const plan = makeLivePlan([180, 184]);
    const { row, record, likelier } = hintFor(plan, 190);
    expect(likelier).toBeNull();
    expect(elapsedMins(apply(plan, removeRecord(row, record))).slice(0, 2)).toEqual([180, null]);
  });

  test('offers the station before when the crew’s record had moved the button on', () => {
    const plan = tap(tap(makeLivePlan(), 0, at(180), { recorder: CREW }), 1, at(182));
    expect(hintFor(plan, 182).likelier.index).toBe(0);
  });
});

describe('two records of one station', () => {
  const plan = tap(tap(makeLivePlan(), 0, at(180), { recorder: CREW }), 0, at(480));
  const [row] = raceProgress(plan).rows;
  const [rival] = row.arrival.rivals;

  test('the runner can use the other, or move it to the next station', () => {
    expect(elapsedMins(plan)[0]).toBe(180);
    expect(elapsedMins(apply(plan, keepOnlyRecord(row, rival)))[0]).toBe(480);
    const moved = apply(plan, moveRecord(row, rival, plan.course.stations[1].id));
    expect(elapsedMins(moved).slice(0, 2)).toEqual([180, 480]);
  });

  test('a typed time replaces only what its recorder may correct', () => {
    expect(apply(plan, enterTime(row, 'arrival', at(200), RUNNER)).check_ins).toHaveLength(1);
    const byCrew = apply(plan, enterTime(row, 'arrival', at(185), CREW), CREW);
    expect(byCrew.check_ins.map((checkIn) => checkIn.arrived_at)).toEqual([at(185), at(480)]);
  });
});
