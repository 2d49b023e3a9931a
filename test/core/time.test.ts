import { calendarMonth, suggestRaceDate } from '@pace/core/time/calendar';
import {
  formatAgo,
  formatClock,
  formatDate,
  formatDelta,
  formatElapsed,
  formatMoment,
  formatSignedDelta,
} from '@pace/core/time/format';
import { addMinutes, minutesBetween, toEpochMs, toInstant } from '@pace/core/time/instant';
import { parseDate } from '@pace/core/time/parseDate';
import {
  instantsOn,
  instantsWithin,
  localDateAt,
  localTimeAt,
  scheduledInstant,
} from '@pace/core/time/zone';
import fc from 'fast-check';
import { DateTime, Settings } from 'luxon';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { LOS_ANGELES } from '../support/plans';

const msIn2027 = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) });

/** Names the device's language, as Hermes does, and formats nothing. */
class BrokenDateTimeFormat {
  resolvedOptions() {
    return { locale: 'ar-EG' };
  }
}

describe('race clocks, with Intl broken', () => {
  beforeAll(() => {
    Settings.resetCaches();
    vi.stubGlobal('Intl', { DateTimeFormat: BrokenDateTimeFormat });
  });
  afterAll(() => {
    vi.unstubAllGlobals();
    Settings.resetCaches();
  });

  test('a named zone is indeed broken here', () => {
    expect(DateTime.utc(2027, { locale: 'en' }).setZone(LOS_ANGELES.name).isValid).toBe(false);
  });

  test('28:00 from Saturday 05:00 is Sunday 08:00 on the night that the clocks go back', () => {
    const start = scheduledInstant('2027-11-06', '05:00', LOS_ANGELES);
    expect(formatClock(addMinutes(start, 28 * 60), LOS_ANGELES, true)).toBe('Sun 08:00');
  });

  test('01:30 typed that night offers both hours', () => {
    const from = scheduledInstant('2027-11-06', '05:00', LOS_ANGELES);
    const both = instantsWithin('01:30', { from, to: addMinutes(from, 28 * 60) }, LOS_ANGELES);
    expect(both).toEqual(['2027-11-07T08:30:00.000Z', '2027-11-07T09:30:00.000Z']);
    expect(both.map((at) => formatMoment(at, LOS_ANGELES))).toEqual([
      'Sun 7 Nov 01:30, before the clocks go back',
      'Sun 7 Nov 01:30, after the clocks go back',
    ]);
  });

  test('a time in the spring gap never happened, but a start scheduled then still does', () => {
    expect(instantsOn('2027-03-14', '02:30', LOS_ANGELES)).toEqual([]);
    const start = scheduledInstant('2027-03-14', '02:30', LOS_ANGELES);
    expect(formatMoment(start, LOS_ANGELES)).toBe('Sun 14 Mar 03:30');
  });

  test('07:45 typed on Sunday at 08:00 can be either morning, the later at 26:45', () => {
    const from = scheduledInstant('2027-06-26', '05:00', LOS_ANGELES);
    const to = scheduledInstant('2027-06-27', '08:00', LOS_ANGELES);
    const elapsed = instantsWithin('07:45', { from, to }, LOS_ANGELES).map((at) =>
      formatElapsed(minutesBetween(from, at)),
    );
    expect(elapsed).toEqual(['2:45', '26:45']);
  });

  test('an offset of three quarters of an hour, east of UTC', () => {
    const kathmandu = { name: 'Asia/Kathmandu', initial_offset_min: 345, changes: [] };
    expect(scheduledInstant('2027-05-01', '04:00', kathmandu)).toBe('2027-04-30T22:15:00.000Z');
    expect(formatMoment('2027-04-30T22:15:00Z', kathmandu)).toBe('Sat 1 May 04:00');
  });

  test('dates are written, read and laid out', () => {
    expect(formatDate('2027-06-26')).toBe('Sat 26 Jun 2027');
    expect(parseDate('26 June 2027')).toEqual({ ok: true, value: '2027-06-26' });
    const { title, weeks, previous, next } = calendarMonth('2027-01-31');
    expect([title, previous, next]).toEqual(['January 2027', '2026-12-01', '2027-02-01']);
    expect(weeks[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
    expect(weeks.flat().filter(Boolean)).toHaveLength(31);
  });

  test.each([
    ['the fourth Saturday of June', '2025-06-28', '2027-01-08', '2027-06-26'],
    ['race day itself', '2025-06-28', '2027-06-26', '2027-06-26'],
    ['next year, once it has passed', '2025-06-28', '2027-06-27', '2028-06-24'],
    ['the last Friday, where there is no fifth', '2025-08-29', '2027-01-08', '2027-08-27'],
    ['a leap day', '2020-02-29', '2027-01-08', '2027-02-27'],
    ['a known date that is still ahead', '2027-07-09', '2027-01-08', '2027-07-09'],
    ['nothing, when none is known', null, '2027-01-08', null],
  ])('suggested date: %s', (_, lastKnown, today, expected) => {
    expect(suggestRaceDate(lastKnown, today)).toBe(expected);
  });
});

test('fixed offsets agree with the named zone, both ways, all year and around each change', () => {
  const nearAChange = fc
    .tuple(fc.constantFrom(...LOS_ANGELES.changes), fc.integer({ min: -1500, max: 1500 }))
    .map(([[changeMin], offByMin]) => (changeMin + offByMin) * 60_000);
  fc.assert(
    fc.property(fc.oneof(msIn2027, nearAChange), (ms) => {
      const at = toInstant(ms);
      const named = DateTime.fromMillis(ms, { zone: LOS_ANGELES.name, locale: 'en-US' });
      expect(formatClock(at, LOS_ANGELES, true)).toBe(named.toFormat('ccc HH:mm'));
      expect(
        instantsOn(localDateAt(at, LOS_ANGELES), localTimeAt(at, LOS_ANGELES), LOS_ANGELES),
      ).toContain(addMinutes(at, 0));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the start shown plus the elapsed time shown is the arrival shown, whatever the seconds', () => {
  fc.assert(
    fc.property(msIn2027, fc.nat(48 * 3_600_000), (startMs, runMs) => {
      const start = toInstant(startMs);
      const arrival = toInstant(toEpochMs(start) + runMs);
      const summed = addMinutes(start, minutesBetween(start, arrival));
      expect(formatMoment(summed, LOS_ANGELES)).toBe(formatMoment(arrival, LOS_ANGELES));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test.each([
  [46 * 60, '46:00', '+46:00', '46 h behind'],
  [119.6, '2:00', '+2:00', '2 h behind'],
  [65, '1:05', '+1:05', '1 h 5 min behind'],
  [-12, '-0:12', '-0:12', '12 min ahead'],
  [-0.4, '0:00', '0:00', 'on plan'],
])('%d minutes', (minutes, elapsed, signed, words) => {
  expect(formatElapsed(minutes)).toBe(elapsed);
  expect(formatSignedDelta(minutes)).toBe(signed);
  expect(formatDelta(minutes)).toBe(words);
});

test.each([
  [-5, 'just now'],
  [75, '1 h 15 min ago'],
  [1500, '1 day ago'],
  [5000, '3 days ago'],
])('%d minutes later it reads "%s"', (minutes, expected) => {
  const at = '2027-06-26T12:00:00.000Z';
  expect(formatAgo(at, addMinutes(at, minutes))).toBe(expected);
});
