import { calendarDay } from './calendar';
import { MIN_PER_DAY, minutesBetween } from './instant';
import type { Instant, LocalDate, RaceZone } from './types';
import { inZone, instantsOn, localDateAt, localTimeAt } from './zone';

/** `07:45`, or `Sun 07:45`. For a plan's times, `formatPlanClock` decides on the weekday. */
export function formatClock(at: Instant, zone: RaceZone, withWeekday: boolean): string {
  return inZone(at, zone).toFormat(withWeekday ? 'ccc HH:mm' : 'HH:mm');
}

/** `Sun 7 Nov 01:30`, and which of the two it is when the clocks show that time twice. */
export function formatMoment(at: Instant, zone: RaceZone): string {
  const text = inZone(at, zone).toFormat('ccc d LLL HH:mm');
  const [, repeat] = instantsOn(localDateAt(at, zone), localTimeAt(at, zone), zone);
  if (repeat === undefined) return text;
  return `${text}, ${minutesBetween(at, repeat) > 0 ? 'before' : 'after'} the clocks go back`;
}

/** `Sat 26 Jun 2027` */
export function formatDate(date: LocalDate): string {
  return calendarDay(date).toFormat('ccc d LLL yyyy');
}

/** `0:05`, `46:00`: the hours run past 24. */
export function formatElapsed(minutes: number): string {
  const { sign, hours, mins } = wholeMinutes(minutes);
  return `${sign < 0 ? '-' : ''}${hours}:${String(mins).padStart(2, '0')}`;
}

/** `12 min`, `2 h`, `1 h 5 min`, with no sign. */
export function formatDuration(minutes: number): string {
  const { hours, mins } = wholeMinutes(minutes);
  if (hours === 0) return `${mins} min`;
  return mins === 0 ? `${hours} h` : `${hours} h ${mins} min`;
}

/** `12 min ahead`, `1 h 5 min behind`, `on plan`. A delta is actual minus planned. */
export function formatDelta(deltaMin: number): string {
  const { sign } = wholeMinutes(deltaMin);
  return sign === 0 ? 'on plan' : `${formatDuration(deltaMin)} ${sign < 0 ? 'ahead' : 'behind'}`;
}

/** `-0:12`, `+1:05`, `0:00` */
export function formatSignedDelta(deltaMin: number): string {
  return `${wholeMinutes(deltaMin).sign > 0 ? '+' : ''}${formatElapsed(deltaMin)}`;
}

/** `just now`, `1 h 5 min ago`, `3 days ago` */
export function formatAgo(at: Instant, now: Instant): string {
  const minutes = minutesBetween(at, now);
  if (minutes < 1) return 'just now';
  if (minutes < MIN_PER_DAY) return `${formatDuration(minutes)} ago`;
  const days = Math.floor(minutes / MIN_PER_DAY);
  return days === 1 ? '1 day ago' : `${days} days ago`;
}

function wholeMinutes(minutes: number): { sign: number; hours: number; mins: number } {
  const rounded = Math.round(minutes);
  const size = Math.abs(rounded);
  return { sign: Math.sign(rounded), hours: Math.floor(size / 60), mins: size % 60 };
}
