import { PLAN_LIMITS } from '@pace/core/plan/limits';
import { cleanLine } from '@pace/core/text/clean';
import { boolean, object, string } from 'yup';
import { blamingPath, InputError } from './inputError';
import { quoteAll } from './remarks';
import { parseCsv, readText, requireUtf8, requireWithinHeader } from './table';
import type { CourseStation } from './types';
import { cutoffText, decimal, metres, positionFields, toMinutes, validate } from './validation';
import { toWords } from './words';

const LONGEST_NAME = 200;

const yesOrNo = boolean()
  .transform((value: unknown) => {
    if (typeof value !== 'string' || !/^(y|yes|n|no)$/i.test(value)) return value;
    return /^y/i.test(value);
  })
  .typeError('${path} must be yes, no or empty')
  .nullable()
  .default(null);

const stationSchema = object({
  name: string()
    .max(LONGEST_NAME)
    .matches(/[\p{L}\p{N}]/u, '${path} must have a letter or a digit')
    .required(),
  cum_km: decimal.positive().max(1000).required(),
  seg_gain_m: metres.min(0),
  seg_loss_m: metres.min(0),
  cutoff_elapsed: cutoffText,
  crew: yesOrNo,
  pacer: yesOrNo,
  drop_bag: yesOrNo,
  aliases: string().max(2000).default(''),
  ...positionFields,
});

const COLUMNS = ['seq', ...Object.keys(stationSchema.fields)];

type StationFacts = Omit<CourseStation, 'seq' | 'is_finish'>;

interface StationsFile {
  stations: CourseStation[];
  remarks: string[];
}

function toColumnNames(cells: string[]): string[] {
  return cells.map((cell) => toWords(cell).replaceAll(' ', '_'));
}

/** A misspelt column would otherwise silently make every cutoff or crew station unknown. */
function checkColumns(names: string[]): string[] {
  const repeated = COLUMNS.filter((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (repeated.length > 0) throw new InputError(`Keep one column of ${quoteAll(repeated)}.`);
  const unknown = names.filter((name) => name && !COLUMNS.includes(name));
  return unknown.length > 0 ? [`Columns not used: ${quoteAll(unknown)}.`] : [];
}

function toStation(cells: string[], names: string[], rowNumber: number): StationFacts {
  requireWithinHeader(cells, names.length, rowNumber);
  const record = Object.fromEntries(names.map((name, at) => [name, cells[at] || undefined]));
  const { cutoff_elapsed, aliases, ...station } = validate(
    stationSchema,
    record,
    `Row ${rowNumber}: `,
  );
  return {
    ...station,
    name: cleanLine(station.name, LONGEST_NAME).normalize(),
    cutoff_elapsed_min: cutoff_elapsed === null ? null : toMinutes(cutoff_elapsed),
    aliases: aliases.split(/\s*\|\s*/).filter(Boolean),
  };
}

function toStations(rows: string[][]): StationsFile {
  const headerIndex = rows.findIndex((cells) => toColumnNames(cells).includes('cum_km'));
  if (headerIndex < 0) throw new InputError('No row is a header with "name" and "cum_km".');
  const names = toColumnNames(rows[headerIndex] ?? []);
  const remarks = checkColumns(names);

  const body = [...rows.entries()].filter(
    ([index, cells]) => index > headerIndex && cells.some(Boolean),
  );
  if (body.length < 2 || body.length > PLAN_LIMITS.stations) {
    throw new InputError(
      `A course needs 2 to ${PLAN_LIMITS.stations} stations, the finish included.`,
    );
  }
  let previousKm = 0;
  const stations = body.map(([index, cells], position) => {
    const station = toStation(cells, names, index + 1);
    if (station.cum_km <= previousKm) {
      throw new InputError(
        `Row ${index + 1}: cum_km must be more than the ${previousKm} before it. List the stations in course order.`,
      );
    }
    previousKm = station.cum_km;
    return { ...station, seq: position + 1, is_finish: position === body.length - 1 };
  });
  return { stations, remarks };
}

export function readStations(path: string): Promise<StationsFile> {
  return blamingPath(path, async () => {
    const text = await readText(path);
    requireUtf8(text);
    return toStations(parseCsv(text));
  });
}
