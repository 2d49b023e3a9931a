import { DateTime, FixedOffsetZone } from 'luxon';
import { LOCALE, toLocalDate } from './calendar';
import { MIN_PER_DAY, MS_PER_MIN, toEpochMin, toEpochMs, toInstant } from './instant';
import type { Instant, LocalDate, LocalTime, RaceZone } from './types';

/** The moment as the race's clocks show it. */
export function inZone(at: Instant, zone: RaceZone): DateTime {
  const offset = FixedOffsetZone.instance(offsetMinAt(toEpochMin(at), zone));
  return DateTime.fromMillis(toEpochMs(at), { zone: offset, locale: LOCALE });
}

export function localDateAt(at: Instant, zone: RaceZone): LocalDate {
  return toLocalDate(inZone(at, zone));
}

export function localTimeAt(at: Instant, zone: RaceZone): LocalTime {
  return inZone(at, zone).toFormat('HH:mm');
}

/** Earliest first: two in the hour that autumn repeats, and none in the hour that spring skips. */
export function instantsOn(date: LocalDate, time: LocalTime, zone: RaceZone): Instant[] {
  return epochMinsShowing(wallMinOf(date, time), zone).map(fromEpochMin);
}

/** For a scheduled time, which must exist: the first of a repeated hour, or just past a gap. */
export function scheduledInstant(date: LocalDate, time: LocalTime, zone: RaceZone): Instant {
  const wallMin = wallMinOf(date, time);
  const [first] = epochMinsShowing(wallMin, zone);
  return fromEpochMin(first ?? wallMin - offsetMinAt(wallMin - MIN_PER_DAY, zone));
}

/** Every moment at which the clocks show `time`, earliest first. Both ends' minutes count. */
export function instantsWithin(
  time: LocalTime,
  span: { from: Instant; to: Instant },
  zone: RaceZone,
): Instant[] {
  const firstWallMin = wallMinOf(localDateAt(span.from, zone), time) - MIN_PER_DAY;
  const lastWallMin = wallMinOf(localDateAt(span.to, zone), time) + MIN_PER_DAY;
  const found: number[] = [];
  for (let wallMin = firstWallMin; wallMin <= lastWallMin; wallMin += MIN_PER_DAY) {
    found.push(...epochMinsShowing(wallMin, zone));
  }
  const [fromMin, toMin] = [toEpochMin(span.from), toEpochMin(span.to)];
  return found.filter((epochMin) => epochMin >= fromMin && epochMin <= toMin).map(fromEpochMin);
}

function offsetMinAt(epochMin: number, zone: RaceZone): number {
  let offsetMin = zone.initial_offset_min;
  for (const [atEpochMin, nextOffsetMin] of zone.changes) {
    if (atEpochMin > epochMin) break;
    offsetMin = nextOffsetMin;
  }
  return offsetMin;
}

/** A clock reading as a count of minutes, as though the race were run in UTC. */
function wallMinOf(date: LocalDate, time: LocalTime): number {
  return toEpochMin(`${date}T${time}:00.000Z`);
}

function epochMinsShowing(wallMin: number, zone: RaceZone): number[] {
  const nearbyOffsets = new Set([
    offsetMinAt(wallMin - MIN_PER_DAY, zone),
    offsetMinAt(wallMin + MIN_PER_DAY, zone),
  ]);
  return [...nearbyOffsets]
    .filter((offsetMin) => offsetMinAt(wallMin - offsetMin, zone) === offsetMin)
    .map((offsetMin) => wallMin - offsetMin);
}

function fromEpochMin(epochMin: number): Instant {
  return toInstant(epochMin * MS_PER_MIN);
}
