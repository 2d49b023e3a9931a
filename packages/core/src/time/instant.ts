/**
 * The one rounding convention. A moment counts as the minute that a clock shows for it, so its
 * seconds are dropped, and a computed duration is rounded to the nearest minute. Every figure on
 * a screen is a sum or difference of those whole minutes, so the figures always add up.
 */
import type { Instant } from './types';

export const MS_PER_MIN = 60_000;
export const MIN_PER_DAY = 1440;
export const MS_PER_DAY = MIN_PER_DAY * MS_PER_MIN;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function toEpochMs(at: Instant): number {
  return Date.parse(at);
}

/** The whole minute that a clock shows at this moment. */
export function toEpochMin(at: Instant): number {
  return Math.floor(toEpochMs(at) / MS_PER_MIN);
}

/** The difference between the two clock readings: negative when `to` is the earlier. */
export function minutesBetween(from: Instant, to: Instant): number {
  return toEpochMin(to) - toEpochMin(from);
}

/** Always lands on a whole minute. */
export function addMinutes(at: Instant, minutes: number): Instant {
  return toInstant((toEpochMin(at) + Math.round(minutes)) * MS_PER_MIN);
}
