import type { PlanCourse, Units } from '@pace/core/plan/types';
import type { RaceZone } from '@pace/core/time/types';
import { formatDistance } from '@pace/core/units/units';

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `CCC (62.8 mi)`: a label may be a name, so the distance always stands beside it. */
export function describeDistance(
  { distance_label, distance_km }: Pick<PlanCourse, 'distance_label' | 'distance_km'>,
  units: Units,
): string {
  return `${distance_label} (${formatDistance(distance_km, units)})`;
}

export function describeZone({ name }: RaceZone): string {
  return `Clock times are local to the race (${name.replaceAll('_', ' ')}).`;
}
