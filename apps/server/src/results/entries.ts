import type { Columns } from './columns';
import type { ResultsTable } from './header';
import { InputError } from './inputError';
import { remarkOn, remarkOnRows } from './remarks';
import { requireWithinHeader } from './table';
import { DAY_S, HOUR_S, withinDay } from './seconds';
import { holdsTime, isDayFraction, parseTimeCell, type Stamp, type TimeCell } from './timeCell';
import type { Gender } from './types';
import { parseGender, parseStatus, type Status } from './words';

/** A row as written, without the runner's name, bib or town. */
export interface Entry {
  rowNumber: number;
  gender: Gender | null;
  status: Status | null;
  hasUnknownStatus: boolean;
  /** The row has a place or a word such as DNF, so this runner started even if no time shows it. */
  isListed: boolean;
  /** By slot. */
  stamps: (Stamp | null)[];
  total: Stamp | null;
  start: Stamp | null;
  /** The positions of cells that should hold a time and don't. */
  unreadable: number[];
}

const LONGEST_LAST_LEG_S = 4 * HOUR_S;
const SUMMARY_LABEL =
  /^(average|avg|mean|median|fastest|slowest|totals?|cut[- ]?offs?|(course )?record|distance|mile(s|age)|\d+[- ]?h(ou)?r)( (times?|pace|splits?))?:?$/i;

function holdsMostlyDayFractions({ body }: ResultsTable, { times }: Columns): boolean {
  const cells = body.slice(0, 200).flatMap((row) => times.map(({ at }) => row[at] ?? ''));
  return 2 * cells.filter(isDayFraction).length > cells.filter(holdsTime).length;
}

/** Some timers write 0:00:00 for no time. A zero finish shows it, unless it fell at midnight. */
function withoutZeroFill(stamps: Entry['stamps'], status: Status | null): Entry['stamps'] {
  const finish = stamps.at(-1);
  if (finish?.seconds !== 0 || status === 'finished') return stamps;
  const previousS = stamps.slice(0, -1).findLast(Boolean)?.seconds ?? 0;
  if (withinDay(previousS) > DAY_S - LONGEST_LAST_LEG_S) return stamps;
  return stamps.map((stamp) => (stamp?.seconds ? stamp : null));
}

function toEntry(
  cells: string[],
  rowNumber: number,
  columns: Columns,
  numbersAreDays: boolean,
): Entry {
  const unreadable: number[] = [];
  const marks: Status[] = [];
  const read = (at: number): TimeCell => {
    const cell = at < 0 ? undefined : cells[at];
    const times = cell ? parseTimeCell(cell, numbersAreDays) : [];
    if (times) return times;
    const mark = parseStatus(cell);
    if (mark) marks.push(mark);
    else unreadable.push(at);
    return [];
  };

  const stamps = new Array<Stamp | null>(columns.finishSlot + 1).fill(null);
  for (const { at, slot } of columns.times) {
    const [first, second] = read(at);
    const firstSlot = second === undefined ? slot : slot - (slot % 2);
    if (first) stamps[firstSlot] = first;
    if (second && slot < columns.finishSlot) stamps[firstSlot + 1] = second;
  }
  const total = read(columns.total)[0] ?? null;
  const start = read(columns.start)[0] ?? null;
  const statusCell = cells[columns.status] ?? '';
  const placeCell = cells[columns.place] ?? '';
  const markedAbsent = marks.includes('neverStarted') && !stamps.some(Boolean);
  const status = markedAbsent
    ? 'neverStarted'
    : (parseStatus(statusCell) ?? parseStatus(placeCell));
  return {
    rowNumber,
    gender: parseGender(cells[columns.gender]),
    status,
    hasUnknownStatus: status === null && !parseTimeCell(statusCell),
    isListed: status !== null || marks.length > 0 || /^[1-9][\d/.]*$/.test(placeCell),
    stamps: withoutZeroFill(stamps, status),
    total,
    start,
    unreadable,
  };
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
    if (!cells.some(Boolean)) return;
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
