import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { searchRaces, type DistanceClass } from '@pace/core/catalog/browse';
import { HISTORY_FORMAT } from '@pace/core/forecast/historyFormat';
import { toPlanCourse } from '@pace/core/plan/create';
import { planCourseSchema } from '@pace/core/plan/schemas';
import { sum } from 'simple-statistics';
import { expect, test } from 'vitest';
import { bundledCatalog } from '../../catalog/index';
import { bundledCourse } from '../support/catalog';
import { findImpossibleSegments } from '../support/planChecks';

const index = await bundledCatalog.loadIndex();
const summaries = index.races.flatMap((race) => race.courses);
const courses = await Promise.all(summaries.map(({ slug }) => bundledCourse(slug)));

test('the bundle is under 3 MB', () => {
  const files = readdirSync('catalog', { recursive: true, encoding: 'utf8' });
  expect(sum(files.map((file) => statSync(join('catalog', file)).size))).toBeLessThan(3e6);
});

test('it holds every course that it lists, as composites of at least five', async () => {
  expect(courses.length).toBeGreaterThanOrEqual(104);
  courses.forEach(({ course, rows }, at) => {
    expect(course).toMatchObject(summaries[at]!);
    expect(rows.finish_min.length).toBeLessThanOrEqual(200);
    expect(Math.min(...rows.runner_count)).toBeGreaterThanOrEqual(5);
    expect(sum(rows.runner_count)).toBe(course.finisher_count);
  });
  expect(await bundledCatalog.loadCourse('constructor')).toBeNull();
});

test('its forecast models are in the format that the app reads', () => {
  expect(new Set(courses.map(({ course }) => course.history.format))).toEqual(
    new Set([HISTORY_FORMAT]),
  );
});

test('every course gives a possible plan for every target, and one that can be saved', () => {
  expect(courses.flatMap(findImpossibleSegments)).toEqual([]);
  for (const { course } of courses) {
    expect(planCourseSchema.isValidSync(toPlanCourse(course), { strict: true })).toBe(true);
  }
});

test.each<[string, DistanceClass | null, string[]]>([
  ['SAINTÉLYON', null, ['saintelyon']],
  ['cote d’azur', '100 mi', ['nice-100m']],
  ['reunion fous', null, ['diagonale-des-fous']],
  ['  states  western ', null, ['western-states-100']],
  ['utmb', '100K', ['ccc']],
  ['utmb', '50K', ['occ']],
  ['western', '50 mi', []],
])('a search for %j in %s finds %j', (query, distanceClass, slugs) => {
  const found = searchRaces(index, query, distanceClass).flatMap((race) => race.courses);
  expect(found.map(({ slug }) => slug)).toEqual(slugs);
});

test('an inactive race is not offered', () => {
  const [first, ...others] = index.races;
  const races = [{ ...first!, active: false }, ...others];
  expect(searchRaces({ races }, '', null)).toEqual(others.filter(({ active }) => active));
});
