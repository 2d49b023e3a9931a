import type { Columns } from './columns';
import { toEntry, type Entry } from './entry';
import type { ResultsTable } from './header';
import { InputError } from './inputError';
import { remarkOn, remarkOnRows } from './remarks';
import { requireWithinHeader } from './table';
import { holdsTime, isDayFraction } from './timeCell';

const SUMMARY_LABEL =
  /^(average|avg|mean|median|fastest|slowest|totals?|cut[- ]?offs?|(course )?record|distance|mile(s|age)|\d+[- ]?h(ou)?r)( (times?|pace|splits?))?:?$/i;

function holdsMostlyDayFractions({ body }: ResultsTable, { times }: Columns): boolean {
  const cells = body.slice(0, 200).flatMap((row) => times.map(({ at }) => row[at] ?? ''));
  return 2 * cells.filter(isDayFraction).length > cells.filter(holdsTime).length;
}

function isRunner(entry: Entry, cells: string[]): boolean {
  if (entry.gender === null && SUMMARY_LABEL.test(cells.find(Boolean) ?? '')) return false;
  if (entry.total?.seconds || entry.stamps.some((stamp) => stamp?.seconds)) return true;
  // A cell alone on its row is a section's title or a footnote, such as "DNF = did not finish".
  return entry.isListed && (cells.filter(Boolean).length > 1 || !cells[0]);
}

/** A stray cell is only left empty, but a column of them is a format that must not be guessed. */
function requireReadableColumns(entries: Entry[], table: ResultsTable, columns: Columns): void {
  for (const { at, slot } of columns.times) {
    const cellOf = ({ rowNumber }: Entry): string =>
      table.body[rowNumber - table.headerRowNumber - 1]?.[at] ?? '';
    const faulty = entries.filter(
      (entry) => entry.unreadable.includes(at) && /^\d[\d:., ]{0,20}$/.test(cellOf(entry)),
    );
    if (!faulty[0] || faulty.length <= entries.filter(({ stamps }) => stamps[slot]).length)
      continue;
    throw new InputError(
      `Row ${faulty[0].rowNumber}: "${cellOf(faulty[0])}" under "${table.headings[at]}" is not clearly a time, like most of that column. Write the times as h:mm or h:mm:ss.`,
    );
  }
}

/** The rows of runners who started. */
export function readEntries(
  table: ResultsTable,
  columns: Columns,
): { entries: Entry[]; remarks: string[] } {
  const numbersAreDays = holdsMostlyDayFractions(table, columns);
  const entries: Entry[] = [];
  const absent: Entry[] = [];
  const others: Entry[] = [];
  table.body.forEach((cells, index) => {
    const repeatsHeader = cells[columns.finish] === table.headings[columns.finish];
    if (repeatsHeader || !cells.some(Boolean)) return;
    const entry = toEntry(cells, table.headerRowNumber + index + 1, columns, numbersAreDays);
    if (entry.status === 'neverStarted') absent.push(entry);
    else if (!isRunner(entry, cells)) others.push(entry);
    else {
      requireWithinHeader(cells, table.headings.length, entry.rowNumber);
      entries.push(entry);
    }
  });
  requireReadableColumns(entries.length > 0 ? entries : others, table, columns);

  const unreadable = entries.flatMap(({ rowNumber, unreadable }) =>
    unreadable.map((at) => `row ${rowNumber} under "${table.headings[at]}"`),
  );
  const remarks = [
    ...remarkOnRows('Left out, never started', absent),
    ...remarkOnRows("Left out, no runner's times", others),
    ...remarkOn('Not a time, so left empty', unreadable),
    ...remarkOnRows(
      'Unknown status, so the finish time decides',
      entries.filter((entry) => entry.hasUnknownStatus),
    ),
  ];
  return { entries, remarks };
}
