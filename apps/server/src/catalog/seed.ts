import type { BundledCatalog } from '@pace/core/catalog/types';
import type { Database } from '../database/database';
import { analyzeCatalog, changeCatalog, writeCourse } from './write';

/**
 * Loads the bundled courses that the database lacks, or holds from another release's bundle.
 * A course with imported results is never touched.
 */
export async function seedCatalog(db: Database, bundle: BundledCatalog): Promise<void> {
  const { races } = await bundle.loadIndex();
  await changeCatalog(db, async (transaction) => {
    const held = await transaction
      .selectFrom('courses')
      .select(['id', 'bundle_revision'])
      .execute();
    const heldRevisions = new Map(held.map(({ id, bundle_revision }) => [id, bundle_revision]));
    const due = races
      .flatMap(({ active, courses }) => courses.map((course) => ({ ...course, active })))
      .filter(
        ({ id, revision }) => ![null, revision].some((kept) => kept === heldRevisions.get(id)),
      );

    for (const { slug, active } of due) {
      const data = await bundle.loadCourse(slug);
      if (!data) throw new Error(`The bundled catalog lists ${slug} but does not hold it.`);
      await writeCourse(transaction, data, active);
    }
    if (due.length > 0) await analyzeCatalog(transaction);
  });
}
