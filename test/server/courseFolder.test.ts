import { cp, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { listCourseFolders, readCourseFolder } from '@pace/server/results/courseFolder';
import { expect, test } from 'vitest';
import { FACTS, writeCourseFolder } from '../support/resultsFiles';
import { makeWorkbook } from '../support/workbook';

const read = async (files: Record<string, string | Uint8Array>) =>
  readCourseFolder(await writeCourseFolder(files));

test('reads each year, as CSV or XLSX, and says what it passed over', async () => {
  const { results, remarks, facts } = await read({
    'course.json': JSON.stringify({
      ...FACTS,
      years: { 2024: { coverage: 'sample', finishers_in_race: 90 } },
    }),
    'stations.csv': 'name,cum_km,aliases,cutof\nAsh Road,20,Ash | The Ash,\nFinish,160,,',
    'results-2024.xlsx': makeWorkbook({
      Splits: [
        ['The Ash', 'Finish'],
        [0.125, 1.25],
      ],
    }),
    'results-2025.csv': 'Ash,Finish\n2:30,25:00\n3:00,',
    'results 2023.csv': '',
  });
  expect(facts.cutoff_minutes).toBe(2160);
  expect(results).toMatchObject([
    { year: 2024, coverage: 'sample', finishers_in_race: 90, runners: [{ finish_min: 1800 }] },
    { year: 2025, coverage: 'starters', finishers_in_race: 1 },
  ]);
  expect(remarks).toEqual([
    'stations.csv: Columns not used: "cutof".',
    expect.stringContaining('results 2023.csv: Not read'),
  ]);
});

test.each([
  'name,cum_km,cutoff_elapsed,crew\nAsh,20.5,5:30,yes\nFinish,160,,',
  '\uFEFFOur stations\r\n\r\nNAME;Cum km;CUTOFF_ELAPSED;Crew\r\nAsh;20,5;05:30:00;YES\r\n;;;\r\nFinish;160;;',
  'name\tcum_km\tcutoff_elapsed\tcrew\n Ash \t20.5\t5:30\tTRUE\nFinish\t160',
])('reads stations from %j, with unknown left unknown', async (content) => {
  expect((await read({ 'stations.csv': content })).stations).toMatchObject([
    { seq: 1, name: 'Ash', cum_km: 20.5, cutoff_elapsed_min: 330, crew: true, is_finish: false },
    { seq: 2, cutoff_elapsed_min: null, crew: null, seg_gain_m: null, is_finish: true },
  ]);
});

test.each([
  ['name,cum_km\nAsh,20\nFinish,15', 'Row 3: cum_km must be more than the 20 before it'],
  ['name,cum_km,crew\nAsh,20,maybe\nFinish,50,', 'Row 2: crew must be yes, no or empty'],
  ['name;cum_km;seg_gain_m\nAsh;20;1,250\nFinish;50;', 'Row 2: seg_gain_m "1,250" is ambiguous'],
  ['name,miles\nAsh,20', 'No row is a header'],
])('refuses the stations %j', async (content, cause) => {
  await expect(read({ 'stations.csv': content })).rejects.toThrow(`stations.csv: ${cause}`);
});

test.each([
  ['{"race": ', 'This is not valid JSON'],
  ['[]', 'The file must be an object'],
  [{ race: '' }, 'race is a required field'],
  [{ timezone: 'Mountain' }, 'timezone must be an IANA name'],
  [{ start_time_local: '5am' }, 'start_time_local must be a 24-hour time'],
  [{ cutoff: 36 }, 'cutoff must be hours and minutes'],
  [{ years: { 2025: { coverage: 'sample' } } }, 'Year 2025: finishers_in_race is a required'],
  [{ years: { 2025: { coverage: 'starters', date: '2025-02-30' } } }, 'Year 2025: date must be'],
])('refuses the course facts %j', async (change, cause) => {
  const content = typeof change === 'string' ? change : JSON.stringify({ ...FACTS, ...change });
  await expect(read({ 'course.json': content })).rejects.toThrow(`course.json: ${cause}`);
});

test('refuses two files for one year', async () => {
  const files = { 'results-2025.csv': 'Ash Road,Finish\n2:30,25:00', 'results-2025.xlsx': '' };
  await expect(read(files)).rejects.toThrow('two results files for 2025');
});

test('lists one course folder, or the ones inside a folder', async () => {
  const course = await writeCourseFolder();
  const parent = join(await writeCourseFolder(), 'courses');
  await mkdir(join(parent, 'notes'), { recursive: true });
  await expect(listCourseFolders(parent)).rejects.toThrow('has a course.json');
  await expect(listCourseFolders(join(parent, 'gone'))).rejects.toThrow('no such file or folder');

  await cp(course, join(parent, 'hundred'), { recursive: true });
  expect(await listCourseFolders(parent)).toEqual([join(parent, 'hundred')]);
  expect(await listCourseFolders(course)).toEqual([course]);
});
