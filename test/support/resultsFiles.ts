import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readCourseDefinition } from '@pace/server/results/courseFolder';
import { formatResultsCsv } from '@pace/server/results/resultsCsv';
import { readResultsFile } from '@pace/server/results/resultsFile';
import { onTestFinished } from 'vitest';

/** A made-up race, like every row that the tests give it. */
export const FACTS = {
  race: 'Made-up Hundred',
  distance_label: '100 mi',
  region: 'Nowhere',
  timezone: 'America/Denver',
  start_time_local: '05:00',
  cutoff: '36:00',
  course_as_of: 2025,
  credit: { publisher: 'Nobody' },
};

export const STATIONS = 'name,cum_km\nAsh Road,20\nBirch,80\nCôte (Hut),140\nFinish,160\n';

/** Removed when the test ends. */
export async function writeCourseFolder(files: Record<string, string | Uint8Array> = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'pace-course-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  const all = { 'course.json': JSON.stringify(FACTS), 'stations.csv': STATIONS, ...files };
  for (const [name, content] of Object.entries(all)) await writeFile(join(dir, name), content);
  return dir;
}

/** Reads a timer's file from disk, and gives the lines of the clean CSV. */
export async function readAsClean(
  content: string | Uint8Array,
  { name = 'results-2025.csv', facts = {}, stations = STATIONS } = {},
) {
  const dir = await writeCourseFolder({
    [name]: content,
    'course.json': JSON.stringify({ ...FACTS, ...facts }),
    'stations.csv': stations,
  });
  const course = await readCourseDefinition(dir);
  const { runners, remarks } = await readResultsFile(join(dir, name), course);
  const [header, ...rows] = formatResultsCsv(runners, course.stations).trimEnd().split('\n');
  return { header, rows, runners, remarks: remarks.join('\n') };
}
