import { readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import type { YearResults } from '@pace/core/catalog/types';
import { readCourseFacts, type CourseFacts } from './courseFacts';
import { blamingPath, InputError } from './inputError';
import { readResultsFile } from './resultsFile';
import { readStations } from './stations';
import type { CourseFolder, Runner } from './types';

const FACTS_FILE = 'course.json';
const STATIONS_FILE = 'stations.csv';
const RESULTS_FILE = /^results-(\d{4})\.(csv|xlsx)$/i;
const SPREADSHEET_FILE = /^[^.~].*\.(csv|tsv|xlsx?|ods)$/i;

async function listNames(dir: string): Promise<string[]> {
  return (await blamingPath(dir, () => readdir(dir))).sort();
}

/** One of its files is enough, so that a folder that lacks the others is reported. */
function holdsCourse(names: string[]): boolean {
  return names.some(
    (name) => name === FACTS_FILE || name === STATIONS_FILE || RESULTS_FILE.test(name),
  );
}

/** `dir` itself if it is a course folder, or else the course folders in it, by name. */
export async function listCourseFolders(dir: string): Promise<string[]> {
  const names = await listNames(dir);
  if (holdsCourse(names)) return [dir];
  const folders: string[] = [];
  for (const path of names.map((name) => join(dir, name))) {
    const entry = await blamingPath(path, () => stat(path));
    if (entry.isDirectory() && holdsCourse(await listNames(path))) folders.push(path);
  }
  if (folders.length > 0) return folders;
  throw new InputError(`${dir}: Neither this folder nor one inside it has a ${FACTS_FILE}.`);
}

function about(fileName: string, remarks: string[]): string[] {
  return remarks.map((remark) => `${fileName}: ${remark}`);
}

/** The course without its results. */
export async function readCourseDefinition(dir: string): Promise<Omit<CourseFolder, 'results'>> {
  const facts = await readCourseFacts(join(dir, FACTS_FILE));
  const { stations, remarks } = await readStations(join(dir, STATIONS_FILE));
  return { slug: basename(resolve(dir)), facts, stations, remarks: about(STATIONS_FILE, remarks) };
}

/** A year that `course.json` doesn't list is taken to hold the whole field. */
function toYearResults(year: number, runners: Runner[], facts: CourseFacts): YearResults {
  const stated = facts.years.find((candidate) => candidate.year === year);
  const finisherCount = runners.filter((runner) => runner.finish_min !== null).length;
  return {
    year,
    coverage: stated?.coverage ?? (finisherCount < runners.length ? 'starters' : 'finishers'),
    finishers_in_race: stated?.finishers_in_race ?? finisherCount,
    runners,
  };
}

/** Rejects with an `InputError` that names the file at fault. */
export async function readCourseFolder(dir: string): Promise<CourseFolder> {
  const course = await readCourseDefinition(dir);
  const results: YearResults[] = [];
  const remarks = [...course.remarks];
  for (const name of await listNames(dir)) {
    const year = Number(RESULTS_FILE.exec(name)?.[1]);
    if (results.some((earlier) => earlier.year === year)) {
      throw new InputError(`${dir}: There are two results files for ${year}. Keep one.`);
    }
    if (year) {
      const file = await readResultsFile(join(dir, name), course);
      results.push(toYearResults(year, file.runners, course.facts));
      remarks.push(...about(name, file.remarks));
    } else if (name !== STATIONS_FILE && SPREADSHEET_FILE.test(name)) {
      remarks.push(`${name}: Not read. Name a results file results-YEAR.csv or results-YEAR.xlsx.`);
    }
  }
  return { ...course, results: results.sort((a, b) => a.year - b.year), remarks };
}
