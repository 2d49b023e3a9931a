import { DateTime, Settings } from 'luxon';
import type { LocalDate } from './types';

/** The years that a race date may lie in, and so the years that a `RaceZone` must cover. */
export const FIRST_RACE_YEAR = 2020;
export const LAST_RACE_YEAR = 2050;

/** Luxon has English built in. Any other locale, the device's included, would go through `Intl`. */
export const LOCALE = 'en-US';
// Its date arithmetic takes no locale, and would ask `Intl` for the device's.
Settings.defaultLocale = LOCALE;

export function calendarDay(date: LocalDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE });
}

export function toLocalDate(day: DateTime): LocalDate {
  return day.toFormat('yyyy-MM-dd');
}

export function isRaceDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const { isValid, year } = calendarDay(text);
  return isValid && year >= FIRST_RACE_YEAR && year <= LAST_RACE_YEAR;
}

/**
 * The next date, from today on, in the same week of the same month and on the same weekday,
 * since races are set as "the fourth Saturday of June".
 */
export function suggestRaceDate(lastKnown: LocalDate | null, today: LocalDate): LocalDate | null {
  if (lastKnown === null || lastKnown >= today) return lastKnown;
  const { year } = calendarDay(today);
  const thisYear = sameWeekendIn(year, calendarDay(lastKnown));
  return thisYear >= today ? thisYear : sameWeekendIn(year + 1, calendarDay(lastKnown));
}

function sameWeekendIn(year: number, known: DateTime): LocalDate {
  const firstOfMonth = known.set({ year, day: 1 });
  const day = firstOfMonth.plus({
    days: (known.weekday - firstOfMonth.weekday + 7) % 7,
    weeks: Math.floor((known.day - 1) / 7),
  });
  // Not every year has a fifth Friday in that month; the last one stands in.
  return toLocalDate(day.month === known.month ? day : day.minus({ weeks: 1 }));
}

interface CalendarMonth {
  title: string;
  /** Monday first, with `null` for the days of other months. */
  weeks: (LocalDate | null)[][];
  previous: LocalDate;
  next: LocalDate;
}

/** The calendar's page that holds this date. */
export function calendarMonth(date: LocalDate): CalendarMonth {
  const first = calendarDay(date).set({ day: 1 });
  const next = first.plus({ months: 1 });
  const weeks: CalendarMonth['weeks'] = [];
  for (let monday = first.set({ weekday: 1 }); monday < next; monday = monday.plus({ weeks: 1 })) {
    const days = Array.from({ length: 7 }, (_, index) => monday.plus({ days: index }));
    weeks.push(days.map((day) => (day.month === first.month ? toLocalDate(day) : null)));
  }
  return {
    title: first.toFormat('LLLL yyyy'),
    weeks,
    previous: toLocalDate(first.minus({ months: 1 })),
    next: toLocalDate(next),
  };
}
