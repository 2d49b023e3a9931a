import type { Station } from '../catalog/types';
import { minutesBetween } from '../time/instant';
import type { Instant } from '../time/types';
import { paceMinPerKm } from '../units/units';
import type { RaceOutlook } from './outlook';
import type { RaceProgress } from './progress';

export interface NextCutoff {
  station: Station;
  at: Instant;
  /** From now until it closes. */
  leftMin: number;
  /** From the likely arrival, or from now once that has passed. Negative when over. */
  inHandMin: number;
  /** The average from the last recorded time and place; `null` once it has closed. */
  neededPaceMinPerKm: number | null;
}

export function nextCutoff(
  { last, startAt }: RaceProgress,
  { forecasts }: RaceOutlook,
  now: Instant,
): NextCutoff | null {
  const at = forecasts.find(({ row }) => row.cutoff)?.row.cutoff?.at;
  // Races give a station with no limit of its own the next one's, and the furthest is what binds.
  const binding = forecasts.findLast(({ row }) => row.cutoff?.at === at);
  if (at === undefined || !binding) return null;

  const { station } = binding.row;
  const leftMin = minutesBetween(now, at);
  const allowedMin = minutesBetween(last?.departure?.at ?? last?.arrival.at ?? startAt, at);
  const toGoKm = station.cum_km - (last?.station.cum_km ?? 0);
  return {
    station,
    at,
    leftMin,
    inHandMin: Math.min(leftMin, minutesBetween(binding.likelyAt, at)),
    neededPaceMinPerKm: leftMin > 0 && allowedMin > 0 ? paceMinPerKm(allowedMin, toGoKm) : null,
  };
}
