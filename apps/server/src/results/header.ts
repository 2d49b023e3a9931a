import { isOnlySide, type HeadingMatcher } from './headings';
import { InputError } from './inputError';
import { requireWithinLimit } from './limits';
import { quoteAll } from './remarks';
import { requireUtf8, type Sheet } from './table';
import { holdsTime } from './timeCell';
import { toWords } from './words';

export interface ResultsTable {
  sheetName: string;
  headings: string[];
  /** Counts from 1, as a spreadsheet does. The body starts on the next row. */
  headerRowNumber: number;
  body: string[][];
}

const ROWS_SEARCHED = 100;

export const TOTAL_HEADING =
  /^((total|official|overall|final|race|elapsed|chip|net|gun) )?time$|^(total|elapsed|result|temps)$/;

function countTimeHeadings(cells: string[], match: HeadingMatcher): number {
  requireWithinLimit(cells.length, 'columns');
  // A runner's home town can share its name with a station.
  if (cells.some(holdsTime)) return 0;
  const hasTotal = cells.some((cell) => TOTAL_HEADING.test(toWords(cell)));
  return cells.filter(match).length + Number(hasTotal);
}

function isSubheading(cell: string): boolean {
  return isOnlySide(cell) || toWords(cell) === 'time';
}

/** A name that was merged across "In" and "Out" stands only above the first of them. */
function joinHeaderRows(upper: string[], lower: string[], match: HeadingMatcher): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const above = upper.slice(0, at + 1).findLast(Boolean) ?? '';
    if (!lower[at]) return upper[at] ?? '';
    const belongsAbove =
      match(above) || isOnlySide(lower[at]) || (upper[at] && isSubheading(lower[at]));
    return belongsAbove && !match(lower[at]) ? `${above} ${lower[at]}` : lower[at];
  });
}

function findTableIn({ name, rows }: Sheet, match: HeadingMatcher): ResultsTable {
  const counts = rows.slice(0, ROWS_SEARCHED).map((cells) => countTimeHeadings(cells, match));
  const index = counts.indexOf(Math.max(...counts));
  const [upper = [], lower = []] = rows.slice(index, Math.min(index + 2, ROWS_SEARCHED));
  const hasTwoRows = lower.filter(isSubheading).length > 1 && !lower.some(holdsTime);
  const headerRowNumber = index + (hasTwoRows ? 2 : 1);
  return {
    sheetName: name,
    headings: hasTwoRows ? joinHeaderRows(upper, lower, match) : upper,
    headerRowNumber,
    body: rows.slice(headerRowNumber),
  };
}

/** The header is the row that names the most stations, on the sheet that names the most. */
export function findTable(sheets: Sheet[], match: HeadingMatcher, year?: number): ResultsTable {
  const score = (table: ResultsTable): number => countTimeHeadings(table.headings, match);
  const tables = sheets.map((sheet) => findTableIn(sheet, match)).filter(score);
  const ofYear = tables.filter((table) => table.sheetName.includes(`${year}`) && score(table) > 1);
  const choices = ofYear.length > 0 ? ofYear : tables;
  const topScore = Math.max(...choices.map(score));
  const [table, ...rivals] = choices.filter((choice) => score(choice) === topScore);
  if (!table) {
    throw new InputError(
      `None of the first ${ROWS_SEARCHED} rows is a header that names this course's stations. Check the course, and that commas, semicolons or tabs part the cells.`,
    );
  }
  if (rivals.length > 0) {
    const names = quoteAll([table, ...rivals].map(({ sheetName }) => sheetName));
    throw new InputError(`Sheets ${names} all hold results. Save the right one as its own file.`);
  }
  requireUtf8(table.headings.join());
  return table;
}
