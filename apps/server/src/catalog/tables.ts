import type { Course, Race, Station } from '@pace/core/catalog/types';
import type { JSONColumnType } from 'kysely';

type JsonField = 'zone' | 'start' | 'credit' | 'history';
type JsonColumns = { [Field in JsonField]: JSONColumnType<Course[Field]> };

interface CourseTable
  extends Omit<Course, JsonField | 'race_name' | 'station_count' | 'stations'>, JsonColumns {
  /** The bundle that its composite finishers came from. `null` once real results are imported. */
  bundle_revision: string | null;
}

export interface CatalogTables {
  races: Omit<Race, 'courses'>;
  courses: CourseTable;
  aid_stations: Station & { course_id: string };
  historical_finishers: {
    id: string;
    course_id: string;
    /** `null` for a composite. */
    year: number | null;
    finish_min: number;
    runner_count: number;
  };
  historical_splits: {
    finisher_id: string;
    station_id: string;
    elapsed_min: number;
  };
}
