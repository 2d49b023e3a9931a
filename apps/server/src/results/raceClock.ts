import { DateTime } from 'luxon';
import { mode } from 'simple-statistics';
import type { CourseFacts, YearFacts } from './courseFacts';
import type { Entry } from './entry';
import { DAY_S, HOUR_S, withinDay } from './seconds';
import type { Stamp } from './timeCell';
import { toMinutes } from './validation';

/** What turns a clock time into an elapsed time. */
export interface RaceClock {
  /** The gun, in seconds after midnight. */
  startS: number;
  startWeekday: number | null;
  /** Daylight saving time begins or ends this long after the gun. */
  change: { afterS: number; shiftS: number } | null;
}

const WEEK_S = 7 * DAY_S;

function findClockChange(gun: DateTime): RaceClock['change'] {
  const shiftAfter = (seconds: number): number => (gun.plus({ seconds }).offset - gun.offset) * 60;
  const shiftS = shiftAfter(WEEK_S);
  if (!shiftS) return null;
  let afterS = 0;
  while (!shiftAfter(afterS)) afterS += HOUR_S / 12;
  return { afterS, shiftS };
}

function findStartWeekday(entries: Entry[], startS: number): number | null {
  const weekdays = entries.flatMap(({ stamps }) => {
    const first = stamps.find(Boolean);
    if (!first || first.weekday === null) return [];
    return [first.seconds < startS ? (first.weekday + 6) % 7 : first.weekday];
  });
  return weekdays.length > 0 ? mode(weekdays) : null;
}

/** `null` when neither the file nor the course says when the race started. */
export function findRaceClock(
  entries: Entry[],
  facts: CourseFacts,
  year?: YearFacts,
): RaceClock | null {
  const startTime = year?.start_time_local ?? facts.start_time_local;
  const ownStarts = entries.flatMap((entry) => entry.startS ?? []);
  if (startTime === null && ownStarts.length === 0) return null;
  const startS = startTime === null ? mode(ownStarts) : toMinutes(startTime) * 60;
  const gun =
    year?.date &&
    startTime &&
    DateTime.fromISO(`${year.date}T${startTime}`, { zone: facts.timezone });
  return {
    startS,
    startWeekday: findStartWeekday(entries, startS),
    change: gun ? findClockChange(gun) : null,
  };
}

export function namesItsDay(stamp: Stamp, clock: RaceClock): boolean {
  return stamp.weekday !== null && clock.startWeekday !== null;
}

/** Counts from the runner's own start if the file gives one. Under a day unless the day is named. */
export function sinceStartS(stamp: Stamp, entry: Entry, clock: RaceClock): number {
  const seconds = stamp.seconds - (entry.startS ?? clock.startS);
  if (stamp.weekday === null || clock.startWeekday === null) return withinDay(seconds);
  return seconds + ((stamp.weekday - clock.startWeekday + 7) % 7) * DAY_S;
}

/**
 * Takes a change of the clocks out of a time counted on them.
 * In the hour that happens twice, the one nearer to `expectedS` is meant.
 */
export function allowForClockChange(
  onClockS: number,
  expectedS: number,
  { change }: RaceClock,
): number {
  if (!change || onClockS - change.shiftS < change.afterS) return onClockS;
  const changedS = onClockS - change.shiftS;
  const isFirstPass = onClockS < change.afterS && expectedS < (onClockS + changedS) / 2;
  return isFirstPass ? onClockS : changedS;
}
