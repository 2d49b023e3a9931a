import { matchesSearch } from '../text/fold';
import type { CatalogIndex, CourseSummary, Race } from './types';

export const INACTIVE_RACE_MESSAGE =
  'This race is not open for new plans. Choose another race; plans that you have keep working.';

/** The sport's usual distances. A course belongs to the nearest, so 120 km counts as a 100K. */
const CLASS_KM = { '50K': 50, '50 mi': 80.5, '100K': 100, '100 mi': 161 };

export type DistanceClass = keyof typeof CLASS_KM;
export const DISTANCE_CLASSES = Object.keys(CLASS_KM) as DistanceClass[];

function distanceClassOf({ distance_km }: CourseSummary): DistanceClass {
  const gapKm = (name: DistanceClass): number => Math.abs(CLASS_KM[name] - distance_km);
  return DISTANCE_CLASSES.reduce((nearest, name) =>
    gapKm(name) < gapKm(nearest) ? name : nearest,
  );
}

/** The races open for new plans, each with only those of its courses that match. */
export function searchRaces(
  { races }: CatalogIndex,
  query: string,
  distanceClass: DistanceClass | null,
): Race[] {
  return races.flatMap((race) => {
    const courses = race.courses.filter((course) => {
      const text = [race.name, race.location_region, course.distance_label, course.slug].join(' ');
      const isInClass = distanceClass === null || distanceClassOf(course) === distanceClass;
      return isInClass && matchesSearch(text, query);
    });
    if (!race.active || courses.length === 0) return [];
    return courses.length === race.courses.length ? race : { ...race, courses };
  });
}

export function findListing(
  { races }: CatalogIndex,
  slug: string,
): { race: Race; course: CourseSummary } | null {
  for (const race of races) {
    const course = race.courses.find((candidate) => candidate.slug === slug);
    if (course) return { race, course };
  }
  return null;
}
