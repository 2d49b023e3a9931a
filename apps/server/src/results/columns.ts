import { TOTAL_HEADING, type ResultsTable } from './header';
import { isOnlySide, type HeadingMatch, type HeadingMatcher } from './headings';
import { InputError } from './inputError';
import { quoteAll } from './remarks';
import { slotOf } from './slots';
import { holdsTime } from './timeCell';
import { toWords } from './words';

interface TimeColumn {
  at: number;
  slot: number;
}

export interface HeaderHints {
  /** The header is the catalog's own, whose times are elapsed by definition. */
  isCatalogFormat: boolean;
  /** The finish is headed "Time" or the like, which suggests a duration. */
  finishIsTotal: boolean;
}

/** Positions in a row; -1 where the file has no such column. */
export interface Columns {
  times: TimeColumn[];
  finishSlot: number;
  finish: number;
  /** The official time, when it stands beside the time at the finish line. */
  total: number;
  start: number;
  gender: number;
  status: number;
  place: number;
  hints: HeaderHints;
  remarks: string[];
}

interface StationColumn extends HeadingMatch {
  at: number;
}

function matchColumns(headings: string[], match: HeadingMatcher): StationColumn[] {
  return headings.flatMap((heading, at) => {
    const found = match(isOnlySide(heading) ? `${headings[at - 1]} time ${heading}` : heading);
    return found ? [{ ...found, at }] : [];
  });
}

function namesakesOf(column: StationColumn, all: StationColumn[]): StationColumn[] {
  return all.filter(
    ({ candidates, isDeparture }) =>
      candidates.join() === column.candidates.join() && isDeparture === column.isDeparture,
  );
}

/** Tells the visits to one place apart by their order, or else by the columns on either side. */
function possibleStations(column: StationColumn, all: StationColumn[]): number[] {
  const { at, candidates } = column;
  if (candidates.length === 1) return candidates;
  const namesakes = namesakesOf(column, all);
  if (namesakes.length === candidates.length) {
    return candidates.filter((_, visit) => namesakes[visit] === column);
  }
  const certain = all.filter((other) => other.candidates.length === 1);
  const before = certain.findLast((other) => other.at < at)?.candidates[0] ?? -1;
  const after = certain.find((other) => other.at > at)?.candidates[0] ?? Infinity;
  return candidates.filter((station) => station > before && station < after);
}

function toSplitColumns(columns: StationColumn[], table: ResultsTable): TimeColumn[] {
  const placed: TimeColumn[] = [];
  for (const column of columns) {
    const fault = (cause: string): InputError =>
      new InputError(`Row ${table.headerRowNumber}: "${table.headings[column.at]}" ${cause}`);
    const [station, ...others] = possibleStations(column, columns);
    if (station === undefined || others.length > 0) {
      throw fault('could be more than one station. Give every visit a column, in course order.');
    }
    const slot = slotOf(station, column.isDeparture);
    const twin = placed.find((other) => other.slot === slot);
    if (twin) throw fault(`and "${table.headings[twin.at]}" give the same time. Remove one.`);
    placed.push({ at: column.at, slot });
  }
  return placed;
}

/** On a loop the finish shares its name, and is the last of a full set of such columns. */
function setFinishApart(
  columns: StationColumn[],
  finish: number,
): { splits: StationColumn[]; finishes: number[] } {
  const splits: StationColumn[] = [];
  const finishes: number[] = [];
  for (const column of columns) {
    const { candidates, isDeparture } = column;
    const lastVisit = namesakesOf(column, columns)[candidates.length - 1];
    if (!candidates.includes(finish) || (candidates.length > 1 && column !== lastVisit)) {
      splits.push({ ...column, candidates: candidates.filter((station) => station !== finish) });
    } else if (!isDeparture) finishes.push(column.at);
  }
  return { splits, finishes };
}

function describeUnused({ headings, body }: ResultsTable, used: number[]): string[] {
  const timed: string[] = [];
  const others: string[] = [];
  headings.forEach((heading, at) => {
    if (used.includes(at)) return;
    const isTimed = !/^start/i.test(heading) && body.some((cells) => holdsTime(cells[at] ?? ''));
    if (isTimed) timed.push(heading || `column ${at + 1}`);
    else if (heading) others.push(heading);
  });
  const advice = "If one is a station, add it to that station's aliases in stations.csv.";
  return [
    ...(timed.length > 0 ? [`Unmatched columns of times: ${quoteAll(timed)}. ${advice}`] : []),
    ...(others.length > 0 ? [`Columns not used: ${quoteAll(others)}.`] : []),
  ];
}

export function findColumns(
  table: ResultsTable,
  match: HeadingMatcher,
  stationCount: number,
): Columns {
  const words = table.headings.map((heading) => toWords(heading));
  const find = (...patterns: RegExp[]): number =>
    patterns
      .map((pattern) => words.findIndex((text) => pattern.test(text)))
      .find((at) => at >= 0) ?? -1;

  const finishSlot = slotOf(stationCount - 1);
  const { splits, finishes } = setFinishApart(
    matchColumns(table.headings, match),
    stationCount - 1,
  );
  // A "Time" that is repeated after each station is not the total.
  const namedTotal = words.findIndex(
    (text) => TOTAL_HEADING.test(text) && words.indexOf(text) === words.lastIndexOf(text),
  );
  const totals = table.body.some((cells) => holdsTime(cells[namedTotal] ?? '')) ? [namedTotal] : [];
  const [finish, total = -1] = [...totals, ...finishes].reverse();
  const times = toSplitColumns(splits, table);
  const details = {
    total,
    start: find(/^start( time| out)?$/),
    gender: find(/^(gender|sexe?|gen|g|m f)$/, /^(category|cat|division|div|class|age group)$/),
    status: find(/^(\w+ )?status$/, /^(result|dnf)$/),
    place: find(/^((overall|o g) )?(place|plc?)$/),
  };
  const used = [...times.map(({ at }) => at), ...Object.values(details), finish ?? -1];
  const remarks = describeUnused(table, used);
  if (finish === undefined) {
    throw new InputError(
      `Row ${table.headerRowNumber}: No column holds the finish times. Head it "Finish", or add its heading to the last station's aliases in stations.csv.`,
    );
  }
  const hints = {
    isCatalogFormat: words.slice(0, 3).join() === 'gender,status,finish',
    finishIsTotal: finishes.length === 0,
  };
  return {
    ...details,
    hints,
    finish,
    times: [...times, { at: finish, slot: finishSlot }],
    finishSlot,
    remarks,
  };
}
