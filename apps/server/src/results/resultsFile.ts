import { basename } from 'node:path';
import { findColumns } from './columns';
import { readEntries } from './entries';
import { studyField } from './field';
import { findTable } from './header';
import { createHeadingMatcher } from './headings';
import { blamingPath, InputError } from './inputError';
import { toRunners } from './runners';
import { readSheets, type Sheet } from './table';
import type { CourseDefinition, ResultsFile } from './types';

export function readResults(sheets: Sheet[], course: CourseDefinition, year?: number): ResultsFile {
  const match = createHeadingMatcher(course.stations);
  const table = findTable(sheets, match, year);
  const columns = findColumns(table, match, course.stations.length);
  const { entries, remarks: rowRemarks } = readEntries(table, columns);
  if (entries.length === 0) {
    throw new InputError(`There are no runners below the header in row ${table.headerRowNumber}.`);
  }
  const timed = entries.filter(({ stamps }) => stamps.slice(0, -1).some(Boolean));
  if (timed.length === 0) {
    const cause = 'There are no station splits, and a plan needs more than finish times.';
    throw new InputError([`Row ${table.headerRowNumber}:`, cause, ...columns.remarks].join(' '));
  }

  const field = studyField(timed, course, columns.hints, year);
  const { runners, remarks: timeRemarks } = toRunners(entries, field);
  const sheetRemarks = sheets.length > 1 ? [`Only the sheet "${table.sheetName}" was read.`] : [];
  return { runners, remarks: [...sheetRemarks, ...columns.remarks, ...rowRemarks, ...timeRemarks] };
}

/** A year in the file's name picks that year's start time. Rejects with an `InputError`. */
export function readResultsFile(path: string, course: CourseDefinition): Promise<ResultsFile> {
  const year = /(?<!\d)(19|20)\d\d(?!\d)/.exec(basename(path))?.[0];
  return blamingPath(path, async () =>
    readResults(await readSheets(path), course, year ? Number(year) : undefined),
  );
}
