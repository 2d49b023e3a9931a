import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  listCourseFolders,
  readCourseDefinition,
  readCourseFolder,
} from '@pace/server/results/courseFolder';
import { readResultsFile } from '@pace/server/results/resultsFile';
import type { RunnerResult } from '@pace/core/catalog/types';
import type { CourseStation } from '@pace/server/results/types';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { hasRaceData, raceDataPath } from '../support/raceData';

/** Each runner's times in seconds, read from a clean file without the reader's help. */
async function writtenSeconds(path: string, stations: CourseStation[]) {
  const names = stations.slice(0, -1).map(({ name }) => name);
  const columns = ['finish', ...names, ...names.map((name) => `${name} out`)];
  const toSeconds = (cell = '') =>
    cell &&
    (cell.startsWith('-') ? -1 : 1) *
      cell.split(':').reduce((sum, part) => sum * 60 + Math.abs(Number(part)), 0);
  const { data } = Papa.parse<Record<string, string>>(await readFile(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map((row) => columns.map((column) => toSeconds(row[column])).join());
}

function secondsOf({ finish_min, arrival_min, departure_min }: RunnerResult) {
  return [finish_min, ...arrival_min, ...departure_min]
    .map((min) => min && Math.round(min * 60))
    .join();
}

describe.skipIf(!hasRaceData)('real results', () => {
  test.each([
    ['western-states-workbook/western-states-2017.xlsx', 'western-states-100'],
    ['western-states-workbook/western-states-2024.xlsx', 'western-states-100'],
    ['opensplittime-export/high-lonesome-2022.csv', 'high-lonesome-100'],
    ['in-out-cells/bear-2024.csv', 'bear-100'],
    ['wrapped-elapsed/superior-2022.csv', 'superior-100'],
    ['clock-times/eastern-states-2023.csv', 'eastern-states-100'],
  ])('%s reads to its expected values', async (sample, slug) => {
    const course = await readCourseDefinition(raceDataPath('catalog', slug));
    const path = raceDataPath('samples', sample);
    const { runners } = await readResultsFile(path, course);
    const expected = await writtenSeconds(path.replace(/\.\w+$/, '.expected.csv'), course.stations);
    expect(runners.map(secondsOf)).toEqual(expected);
  });

  test('every clean file reads exactly as written', { timeout: 120_000 }, async () => {
    const counts = { files: 0, finishers: 0, drops: 0 };
    for (const dir of await listCourseFolders(raceDataPath('catalog'))) {
      const { results, stations } = await readCourseFolder(dir);
      for (const { year, runners } of results) {
        const path = join(dir, `results-${year}.csv`);
        expect(runners.map(secondsOf), path).toEqual(await writtenSeconds(path, stations));
        counts.files++;
        for (const runner of runners) counts[runner.finish_min === null ? 'drops' : 'finishers']++;
      }
    }
    expect(counts).toEqual({ files: 256, finishers: 73_980, drops: 10_524 });
  });
});
