export const MAX_SPEED_KMH = 25;

/** The least time in which anybody runs this far in an ultramarathon. */
export function fastestPossibleMin(distanceKm: number): number {
  return (distanceKm / MAX_SPEED_KMH) * 60;
}
