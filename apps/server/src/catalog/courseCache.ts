import type { Course, CourseData } from '@pace/core/catalog/types';
import type { Database } from '../database/database';
import { readCourse } from './read';

/** Gives the course with its rows, from memory for as long as the revision stays the same. */
type CourseCache = (current: Pick<Course, 'id' | 'revision'>) => Promise<CourseData>;

export function createCourseCache(db: Database): CourseCache {
  const held = new Map<string, { revision: string; data: Promise<CourseData> }>();
  return ({ id, revision }) => {
    const entry = held.get(id);
    if (entry?.revision === revision) return entry.data;
    const data = readCourse(db, id);
    held.set(id, { revision, data });
    data.catch(() => held.delete(id));
    return data;
  };
}
