export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;
/** How far a volunteer's slip can put a time behind the one before it. */
export const LONGEST_SLIP_S = 2 * HOUR_S;

export function withinDay(seconds: number): number {
  return ((seconds % DAY_S) + DAY_S) % DAY_S;
}

export function formatSeconds(signedSeconds: number): string {
  const seconds = Math.round(Math.abs(signedSeconds));
  const twoDigits = (count: number): string => String(Math.floor(count) % 60).padStart(2, '0');
  const sign = signedSeconds < 0 ? '-' : '';
  return `${sign}${Math.floor(seconds / HOUR_S)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}
