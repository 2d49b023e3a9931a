import type { Database } from '../database/database';
import { blamingPath } from '../results/inputError';
import { readCourseFolder } from '../results/courseFolder';
import { buildCourse, type BuiltCourse } from './buildCourse';
import { courseId } from './ids';
import { changeCatalog, writeCourse } from './write';

export interface ImportedCourse extends Pick<BuiltCourse, 'course' | 'setAside'> {
  outcome: 'added' | 'updated' | 'unchanged';
  remarks: string[];
}

/** Loads one course folder, whole or not at all. Rejects with an `InputError` for a bad one. */
export async function importCourse(db: Database, dir: string): Promise<ImportedCourse> {
  const folder = await readCourseFolder(dir);
  return changeCatalog(db, async (transaction) => {
    const known = await transaction
      .selectFrom('aid_stations')
      .innerJoin('courses', 'courses.id', 'course_id')
      .select(['aid_stations.id', 'name', 'cum_km', 'revision'])
      .where('course_id', '=', courseId(folder.slug))
      .orderBy('seq')
      .execute();
    const built = await blamingPath(dir, async () => buildCourse(folder, known));
    const imported = { course: built.course, setAside: built.setAside, remarks: folder.remarks };
    if (known[0]?.revision === built.course.revision) return { ...imported, outcome: 'unchanged' };
    await writeCourse(transaction, built);
    return { ...imported, outcome: known.length > 0 ? 'updated' : 'added' };
  });
}
