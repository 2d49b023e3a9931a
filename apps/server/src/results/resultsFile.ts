import { blamingPath } from './inputError';
import { readRows } from './table';
import type { CourseDefinition, Gender, ResultsFile } from './types';

function parseMinutes(cell = ''): number | null {
  const [, sign, hours, minutes, seconds] = /^(-?)(\d+):(\d\d):(\d\d)$/.exec(cell) ?? [];
  if (hours === undefined) return null;
  return ((sign ? -1 : 1) * (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds))) / 60;
}

export function readResultsFile(path: string, course: CourseDefinition): Promise<ResultsFile> {
  return blamingPath(path, async () => {
    const [header = [], ...rows] = await readRows(path);
    const names = course.stations.slice(0, -1).map(({ name }) => name);
    const arrivals = names.map((name) => header.indexOf(name));
    const departures = names.map((name) => header.indexOf(`${name} out`));
    const runners = rows.map((cells) => ({
      gender: (cells[0] || null) as Gender | null,
      finish_min: parseMinutes(cells[2]),
      arrival_min: arrivals.map((at) => parseMinutes(cells[at])),
      departure_min: departures.map((at) => parseMinutes(cells[at])),
    }));
    return { runners, remarks: [] };
  });
}
