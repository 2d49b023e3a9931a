import type {
  CatalogIndex,
  Course,
  CourseData,
  CourseSummary,
  FinisherRows,
  Station,
} from '@pace/core/catalog/types';
import type { LocalTime } from '@pace/core/time/types';
import { sql } from 'kysely';
import type { Database } from '../database/database';

function startTime(table: 'races' | 'courses') {
  const column = sql.ref(`${table}.start_time_local`);
  return sql<LocalTime | null>`to_char(${column}, 'HH24:MI')`.as('start_time_local');
}

function selectSummaries(db: Database) {
  return db
    .selectFrom('courses')
    .select(['courses.id', 'slug', 'race_id', 'distance_label', 'distance_km', 'gain_m'])
    .select(['cutoff_minutes', 'course_as_of', 'finisher_count', 'revision'])
    .select(
      sql<number>`(SELECT count(*) FROM aid_stations WHERE course_id = courses.id)`.as(
        'station_count',
      ),
    );
}

/** One snapshot, so that an import that commits meanwhile is seen whole or not at all. */
function inSnapshot<Result>(
  db: Database,
  read: (db: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/** Races by name, each with its longest course first. */
export function readIndex(db: Database): Promise<CatalogIndex> {
  return inSnapshot(db, async (snapshot) => {
    const courses = await selectSummaries(snapshot)
      .orderBy('distance_km', 'desc')
      .orderBy('slug')
      .execute();
    const races = await snapshot
      .selectFrom('races')
      .select(['id', 'name', 'year', 'location_region', startTime('races'), 'timezone', 'active'])
      .execute();
    const coursesByRace = new Map(races.map(({ id }): [string, CourseSummary[]] => [id, []]));
    for (const course of courses) coursesByRace.get(course.race_id)?.push(course);
    return {
      races: races
        .sort((a, b) => a.name.localeCompare(b.name, 'en'))
        .map((race) => ({
          ...race,
          courses: coursesByRace.get(race.id) ?? [],
        })),
    };
  });
}

function readStations(db: Database, courseId: string): Promise<Station[]> {
  return db
    .selectFrom('aid_stations')
    .select(['id', 'seq', 'name', 'cum_km', 'seg_gain_m', 'seg_loss_m', 'is_finish'])
    .select(['cutoff_elapsed_min', 'lat', 'lon', 'elevation_m', 'crew', 'pacer', 'drop_bag'])
    .where('course_id', '=', courseId)
    .orderBy('seq')
    .execute();
}

/** PostgreSQL hands over a few JSON arrays far faster than a hundred thousand rows. */
async function readRows(db: Database, { id, stations }: Course): Promise<FinisherRows> {
  const { rows } = await sql<
    Omit<FinisherRows, 'elapsed_min'> & { timed: Record<string, [number[], number[]]> }
  >`
    WITH finishers AS (
      SELECT id, finish_min, runner_count, row_number() OVER (ORDER BY finish_min, id) - 1 AS place
      FROM historical_finishers WHERE course_id = ${id}
    ), stations AS (
      SELECT station_id, json_build_array(json_agg(place), json_agg(elapsed_min)) AS timed
      FROM finishers JOIN historical_splits ON finisher_id = id GROUP BY station_id
    )
    SELECT json_agg(finish_min ORDER BY place) AS finish_min,
      json_agg(runner_count ORDER BY place) AS runner_count,
      (SELECT json_object_agg(station_id, timed) FROM stations) AS timed
    FROM finishers
  `.execute(db);
  const { finish_min, runner_count, timed } = rows[0]!;
  const elapsed_min = stations.slice(0, -1).map((station) => {
    const [places = [], timesMin = []] = timed[station.id] ?? [];
    const column = finish_min.map((): number | null => null);
    places.forEach((place, index) => (column[place] = timesMin[index]!));
    return column;
  });
  return { finish_min, runner_count, elapsed_min };
}

export function readCourse(db: Database, courseId: string): Promise<CourseData> {
  return inSnapshot(db, async (snapshot) => {
    const facts = await selectSummaries(snapshot)
      .innerJoin('races', 'races.id', 'race_id')
      .select(['races.name as race_name', 'courses.location_region', 'zone', startTime('courses')])
      .select(['last_known_date', 'start', 'result_years', 'credit'])
      .select(['finish_percentiles_min', 'history'])
      .where('courses.id', '=', courseId)
      .executeTakeFirstOrThrow();
    const course = { ...facts, stations: await readStations(snapshot, courseId) };
    return { course, rows: await readRows(snapshot, course) };
  });
}
