import type { BundledCatalog, CourseData } from '@pace/core/catalog/types';
import { bundledCatalog } from '../../catalog/index';

/** The bundled catalog cut down to a few courses, which a test's server loads in a moment. */
export function catalogOf(...slugs: string[]): BundledCatalog {
  return {
    async loadIndex() {
      const { races } = await bundledCatalog.loadIndex();
      return {
        races: races
          .map((race) => ({
            ...race,
            courses: race.courses.filter(({ slug }) => slugs.includes(slug)),
          }))
          .filter(({ courses }) => courses.length > 0),
      };
    },
    loadCourse: async (slug) => (slugs.includes(slug) ? bundledCatalog.loadCourse(slug) : null),
  };
}

export async function bundledCourse(slug: string): Promise<CourseData> {
  const data = await bundledCatalog.loadCourse(slug);
  if (!data) throw new Error(`The bundled catalog has no course ${slug}.`);
  return data;
}
