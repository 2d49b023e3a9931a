import type { Columns } from './columns';
import { DAY_S, HOUR_S, withinDay } from './seconds';
import { arrivalSlot } from './slots';
import { parseTimeCell, type Stamp, type TimeCell } from './timeCell';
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
  /** The runner's own start on the clock, in seconds after midnight. */
  startS: number | null;
  /** The positions of cells that should hold a time and don't. */
  unreadable: number[];
}

const LONGEST_LAST_LEG_S = 4 * HOUR_S;
/** A smaller start is the wait from the gun to the start line, not a time of day. */
const EARLIEST_CLOCK_START_S = HOUR_S;

/** Some timers write 0:00:00 for no time. A zero finish shows it, unless it fell at midnight. */
function withoutZeroFill(stamps: Entry['stamps'], status: Status | null): Entry['stamps'] {
  const finish = stamps.at(-1);
  if (finish?.seconds !== 0 || status === 'finished') return stamps;
  const previousS = stamps.slice(0, -1).findLast(Boolean)?.seconds ?? 0;
  if (status === null && withinDay(previousS) > DAY_S - LONGEST_LAST_LEG_S) return stamps;
  return stamps.map((stamp) => (stamp?.seconds ? stamp : null));
}

function readStamps(
  { times, finishSlot }: Columns,
  read: (at: number) => TimeCell,
): Entry['stamps'] {
  const stamps = new Array<Stamp | null>(finishSlot + 1).fill(null);
  for (const { at, slot } of times) {
    const [first, second] = read(at);
    const firstSlot = second === undefined ? slot : arrivalSlot(slot);
    if (first) stamps[firstSlot] = first;
    if (second && slot < finishSlot) stamps[firstSlot + 1] = second;
  }
  return stamps;
}

/** Some timers show, as the total of a runner who dropped, the time at their last station. */
function unlessLastSplit(total: Stamp | null | undefined, stamps: Entry['stamps']): Stamp | null {
  const lastSplit = stamps.slice(0, -1).findLast((stamp) => stamp?.seconds);
  return total && total.seconds !== lastSplit?.seconds ? total : null;
}

export function toEntry(
  cells: string[],
  rowNumber: number,
  columns: Columns,
  numbersAreDays: boolean,
): Entry {
  const unreadable: number[] = [];
  const marks: Status[] = [];
  const read = (at: number): TimeCell => {
    const cell = cells[at];
    const times = cell ? parseTimeCell(cell, numbersAreDays) : [];
    if (times) return times;
    const mark = parseStatus(cell);
    if (mark) marks.push(mark);
    else unreadable.push(at);
    return [];
  };

  const stamps = readStamps(columns, read);
  const startS = read(columns.start)[0]?.seconds ?? 0;
  const verdicts = [columns.status, columns.place, columns.total, columns.finish];
  const status =
    marks.includes('neverStarted') && !stamps.some(Boolean)
      ? 'neverStarted'
      : (verdicts.map((at) => parseStatus(cells[at])).find(Boolean) ?? null);
  if (columns.hints.finishIsTotal && status === null) {
    stamps[columns.finishSlot] = unlessLastSplit(stamps.at(-1), stamps);
  }
  const total = read(columns.total)[0] ?? null;
  return {
    rowNumber,
    gender: parseGender(cells[columns.gender]),
    status,
    hasUnknownStatus: status === null && !parseTimeCell(cells[columns.status] ?? ''),
    isListed:
      status !== null || marks.length > 0 || /^[1-9][\d/.]*$/.test(cells[columns.place] ?? ''),
    stamps: withoutZeroFill(stamps, status),
    total: stamps.at(-1) || status ? total : unlessLastSplit(total, stamps),
    startS: startS >= EARLIEST_CLOCK_START_S ? startS : null,
    unreadable,
  };
}
