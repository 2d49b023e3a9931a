/** The course that the checks run on. Its clock is worked out here without the app's own code. */
export const COURSE = { name: 'Western States', slug: 'western-states-100', stationCount: 21 };
export const STATION_SEQS = Array.from({ length: COURSE.stationCount }, (_, index) => index + 1);
export const MINUTE_MS = 60_000;

const raceClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/Los_Angeles',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

/** Such as `Sat 07:26`. */
export const dayAndClock = (epochMs: number) => raceClock.format(epochMs).replace(',', '');

/** Such as `0726`, as typed on a number pad. */
export const typedClock = (epochMs: number) => dayAndClock(epochMs).replace(/\D/g, '');

/** On the night that the clocks go back, a typed time can mean either of two moments. */
export const isInRepeatedHour = (epochMs: number) =>
  [-60, 60].some((minutes) => typedClock(epochMs + minutes * MINUTE_MS) === typedClock(epochMs));

export function toMinutes(elapsed: string) {
  const [hours, minutes] = elapsed.split(':');
  return Number(hours) * 60 + Number(minutes);
}

export const toElapsed = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const minutesFrom = (startMs: number, epochMs: number) =>
  Math.floor((epochMs - startMs) / MINUTE_MS);
