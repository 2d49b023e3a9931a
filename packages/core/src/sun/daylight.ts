import { getPosition, getTimes } from 'suncalc';
import { MS_PER_DAY, MS_PER_MIN, toEpochMs, toInstant } from '../time/instant';
import type { Instant } from '../time/types';

export interface Place {
  lat: number;
  lon: number;
}

export interface SunEvent {
  kind: 'sunrise' | 'sunset';
  at: Instant;
}

interface Daylight {
  startsDark: boolean;
  /** In order, on whole minutes. There are none under the midnight sun or in the polar night. */
  events: SunEvent[];
}

/** When the sun rises and sets over a level horizon, after `from` and up to `to`. */
export function daylightBetween({ lat, lon }: Place, from: Instant, to: Instant): Daylight {
  const [fromMs, toMs] = [toEpochMs(from), toEpochMs(to)];
  // Stepping from solar noon meets every solar day exactly once.
  const firstNoonMs = getTimes(new Date(fromMs), lat, lon).solarNoon.getTime();
  const events: SunEvent[] = [];
  for (let noonMs = firstNoonMs; noonMs <= toMs + MS_PER_DAY / 2; noonMs += MS_PER_DAY) {
    const times = getTimes(new Date(noonMs), lat, lon);
    for (const kind of ['sunrise', 'sunset'] as const) {
      const time = times[kind];
      if (time === null) continue;
      const atMs = Math.round(time.getTime() / MS_PER_MIN) * MS_PER_MIN;
      if (atMs > fromMs && atMs <= toMs) events.push({ kind, at: toInstant(atMs) });
    }
  }

  const [first] = events;
  const startsDark = first
    ? first.kind === 'sunrise'
    : getPosition(new Date((fromMs + toMs) / 2), lat, lon).altitude < 0;
  return { startsDark, events };
}
