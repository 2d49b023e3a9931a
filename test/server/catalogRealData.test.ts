import type { CourseData } from '@pace/core/catalog/types';
import { keepBelievableTimes } from '@pace/core/pacing/believable';
import { toFinisherRows, toStoredMin } from '@pace/core/pacing/finisherRows';
import { generatePlan } from '@pace/core/pacing/generate';
import { finishPercentileTable } from '@pace/core/pacing/percentiles';
import { formatElapsed } from '@pace/core/time/format';
import { importCourse } from '@pace/server/catalog/importCourse';
import { listCourseFolders, readCourseFolder } from '@pace/server/results/courseFolder';
import { mean, sum } from 'simple-statistics';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { bundledCourse } from '../support/catalog';
import { findImpossibleSegments, gapsFromBundleMin } from '../support/planChecks';
import { hasRaceData, raceDataPath } from '../support/raceData';
import { startTestServer } from '../support/server';

/** What an import stores, without the time that fitting 104 forecast models takes. */
async function readFullCourse(dir: string): Promise<CourseData> {
  const { slug, stations, results } = await readCourseFolder(dir);
  const { years } = keepBelievableTimes(stations, results);
  const finish_percentiles_min = finishPercentileTable(years).map(toStoredMin);
  const { course } = await bundledCourse(slug);
  return { course: { ...course, finish_percentiles_min }, rows: toFinisherRows(years).rows };
}

describe.skipIf(!hasRaceData)('with the published results', () => {
  const courses: CourseData[] = [];
  const built = (slug: string) => courses.find(({ course }) => course.slug === slug)!;

  beforeAll(async () => {
    for (const dir of await listCourseFolders(raceDataPath('catalog'))) {
      courses.push(await readFullCourse(dir));
    }
  });

  test('Western States gives the known figures, from the server and from its rows alike', async () => {
    const slug = 'western-states-100';
    const server = await startTestServer();
    onTestFinished(server.close);
    await importCourse(server.db, raceDataPath('catalog', slug));
    const { course, rows } = (await server.call('GET', `/catalog/courses/${slug}`)).body;
    const generate = async (mode: string, value: number) =>
      (await server.call('POST', '/plans/generate', { course_id: course.id, mode, value })).body;

    expect([course.finisher_count, rows.finish_min.length]).toEqual([2780, 2780]);
    for (const [percentile, finish] of [
      [10, '19:41'],
      [50, '26:40'],
      [90, '29:32'],
    ] as const) {
      expect(formatElapsed((await generate('percentile', percentile)).target_finish_min)).toBe(
        finish,
      );
    }
    expect(course.stations).toEqual((await bundledCourse(slug)).course.stations);
    const plan = await generate('time', 28 * 60);
    expect(plan.reference_count).toBe(1554);
    const arrivals = built(slug).course.stations.map(({ name }, at) => [
      name,
      formatElapsed(plan.splits[at].planned_elapsed_min),
    ]);
    expect(Object.fromEntries(arrivals)).toMatchObject({
      'Robinson Flat': '7:26',
      Foresthill: '16:19',
      'Rucky Chucky': '21:08',
      Finish: '28:00',
    });
    expect(plan).toEqual(generatePlan(course, rows, { mode: 'time', value: 28 * 60 }));
  });

  test('no finisher is lost, and every course gives a possible plan for every target', () => {
    expect(courses).toHaveLength(104);
    expect(sum(courses.map(({ rows }) => rows.finish_min.length))).toBe(73_980);
    expect(courses.flatMap(findImpossibleSegments)).toEqual([]);
  });

  test('a station with no arrivals is estimated, and unknown gain stays unknown', () => {
    const { course, rows } = built('eastern-states-100');
    const { splits } = generatePlan(course, rows, { mode: 'percentile', value: 50 });
    expect(course.stations.filter((_, at) => splits[at]!.estimated)).toMatchObject([
      { name: 'Cedar Run' },
    ]);
    expect(courses.filter((each) => each.course.gain_m === null)).toHaveLength(3);
  });

  test('plans from the bundle are within 2.5 minutes of those from all rows, on average', async () => {
    const gapsMin: number[] = [];
    for (const full of courses)
      gapsMin.push(...gapsFromBundleMin(full, await bundledCourse(full.course.slug)));
    expect(mean(gapsMin)).toBeLessThanOrEqual(2.5);
  });

  test('the bundle has the same percentiles, and no runner’s row', async () => {
    const lines = ({ finish_min, elapsed_min }: CourseData['rows']) =>
      finish_min.map((_, row) =>
        [finish_min, ...elapsed_min].map((column) => column[row]?.toFixed(1)).join(),
      );
    for (const { course, rows } of courses) {
      const bundled = await bundledCourse(course.slug);
      expect(bundled.course.finish_percentiles_min).toEqual(course.finish_percentiles_min);
      const composites = new Set(lines(bundled.rows));
      expect(
        lines(rows).some((line) => composites.has(line)),
        course.slug,
      ).toBe(false);
    }
  });
});
