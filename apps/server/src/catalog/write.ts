import type { Course, CourseData } from '@pace/core/catalog/types';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { finisherId } from './ids';

interface CourseToWrite extends CourseData {
  /** Each real finisher's year. Without them the rows are a bundle's composites. */
  rowYears?: number[];
}

/** Runs `work` in a transaction, taking turns with every other import and server start. */
export function changeCatalog<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('catalog'))`.execute(transaction);
    return work(transaction);
  });
}

/** Leaves `active` alone on a known race, and hands it on when a course's race is renamed. */
async function addRace(db: Database, course: Course, isActive: boolean): Promise<void> {
  const former = await db
    .selectFrom('races')
    .innerJoin('courses', 'race_id', 'races.id')
    .select('active')
    .where('courses.id', '=', course.id)
    .executeTakeFirst();
  await db
    .insertInto('races')
    .values({
      id: course.race_id,
      name: course.race_name,
      year: course.course_as_of,
      location_region: course.location_region,
      timezone: course.zone.name,
      active: former?.active ?? isActive,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A race has its newest route's year and its longest course's start. Without a course it goes. */
async function summarizeRaces(db: Database): Promise<void> {
  await sql`
    UPDATE races SET (year, location_region, start_time_local, timezone) =
      (main.year, main.location_region, main.start_time_local, main.timezone)
    FROM (
      SELECT DISTINCT ON (race_id) race_id, location_region, start_time_local,
        max(course_as_of) OVER (PARTITION BY race_id) AS year, zone ->> 'name' AS timezone
      FROM courses ORDER BY race_id, distance_km DESC, slug
    ) AS main
    WHERE id = main.race_id
      AND (races.year, races.location_region, races.start_time_local, races.timezone)
        IS DISTINCT FROM (main.year, main.location_region, main.start_time_local, main.timezone);
    DELETE FROM races WHERE id NOT IN (SELECT race_id FROM courses);
  `.execute(db);
}

async function writeFacts(db: Database, { course, rowYears }: CourseToWrite): Promise<void> {
  const { race_name, station_count, stations, ...facts } = course;
  const row = {
    ...facts,
    zone: JSON.stringify(course.zone),
    start: JSON.stringify(course.start),
    credit: JSON.stringify(course.credit),
    history: JSON.stringify(course.history),
    revision: '',
    bundle_revision: rowYears ? null : course.revision,
  };
  await db
    .insertInto('courses')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Updates in place, since deleting a station makes PostgreSQL search every course's splits. */
async function writeStations(db: Database, { id, stations }: Course): Promise<void> {
  await db
    .deleteFrom('aid_stations')
    .where('course_id', '=', id)
    .where(
      'id',
      'not in',
      stations.map((station) => station.id),
    )
    .execute();
  const changes = Object.keys(stations[0]!).map((name) => [name, sql.ref(`excluded.${name}`)]);
  await db
    .insertInto('aid_stations')
    .values(stations.map((station) => ({ ...station, course_id: id })))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(changes)))
    .execute();
}

async function writeRows(
  db: Database,
  { course, rows, rowYears = [] }: CourseToWrite,
): Promise<void> {
  const finisherIds = rows.finish_min.map((_, row) => finisherId(course.id, row));
  await sql`
    INSERT INTO historical_finishers (course_id, id, year, finish_min, runner_count)
    SELECT ${course.id}, * FROM unnest(
      ${finisherIds}::uuid[], ${rowYears}::integer[],
      ${rows.finish_min}::numeric[], ${rows.runner_count}::integer[]
    )
  `.execute(db);

  const stationIds = course.stations.map(({ id }) => id);
  const width = rows.elapsed_min.length;
  const cellsMin = rows.finish_min.flatMap((_, row) =>
    rows.elapsed_min.map((column) => column[row]),
  );
  await sql`
    INSERT INTO historical_splits (finisher_id, station_id, elapsed_min)
    SELECT (${finisherIds}::uuid[])[(cell - 1) / ${width} + 1],
      (${stationIds}::uuid[])[(cell - 1) % ${width} + 1], elapsed_min
    FROM unnest(${cellsMin}::numeric[]) WITH ORDINALITY AS cells (elapsed_min, cell)
    WHERE elapsed_min IS NOT NULL
  `.execute(db);
}

/** Replaces a course whole, inside `changeCatalog`. `isActive` applies only to a new race. */
export async function writeCourse(
  db: Database,
  data: CourseToWrite,
  isActive = true,
): Promise<void> {
  const { id, revision } = data.course;
  await addRace(db, data.course, isActive);
  await writeFacts(db, data);
  await summarizeRaces(db);
  await db.deleteFrom('historical_finishers').where('course_id', '=', id).execute();
  await writeStations(db, data.course);
  await writeRows(db, data);
  // Last, because the triggers that watch for console edits have changed it meanwhile.
  await db.updateTable('courses').set({ revision }).where('id', '=', id).execute();
}

/** Without fresh statistics after a large load, PostgreSQL plans the first reads badly. */
export async function analyzeCatalog(db: Database): Promise<void> {
  await sql`ANALYZE aid_stations, historical_finishers, historical_splits`.execute(db);
}
