import { createHash } from 'node:crypto';
import type { Course, CourseData, FinisherRows } from '@pace/core/catalog/types';

/** The revision is a hash of the content, so that loading the same content again changes nothing. */
export function withRevision(course: Omit<Course, 'revision'>, rows: FinisherRows): CourseData {
  const content = JSON.stringify([{ ...course, revision: undefined }, rows]);
  const revision = createHash('sha256').update(content).digest('hex').slice(0, 16);
  return { course: { ...course, revision }, rows };
}
