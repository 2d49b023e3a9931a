import Papa from 'papaparse';
import { formatPlanClock } from '../plan/table';
import type { Plan, Units } from '../plan/types';
import { raceProgress } from '../race/progress';
import { formatElapsed } from '../time/format';
import { distanceFigure, heightIn, paceFigure } from '../units/units';
import { summaryRow } from './summaryRow';

const HEADER = [
  'station',
  'cum_distance',
  'seg_gain',
  'planned_clock',
  'planned_elapsed',
  'seg_pace',
  'actual_clock',
  'delta',
];

/** Without it Excel reads accents in the machine's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** A line for each station, then the summary. An unknown figure is an empty cell. */
export function planCsv(plan: Plan, units: Units): string {
  const progress = raceProgress(plan);
  const lines = [...progress.rows, summaryRow(progress)].map((row) => [
    asText(row.station.name),
    distanceFigure(row.station.cum_km, units),
    row.station.seg_gain_m === null ? '' : Math.round(heightIn(row.station.seg_gain_m, units)),
    formatPlanClock(row.arrivesAt, progress),
    formatElapsed(row.elapsedMin),
    row.paceMinPerKm === null ? '' : paceFigure(row.paceMinPerKm, units),
    row.arrival ? formatPlanClock(row.arrival.at, progress) : '',
    // No plus sign, which a spreadsheet would take for the start of a formula.
    row.deltaMin === null ? '' : formatElapsed(row.deltaMin),
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...lines])}\r\n`;
}

/** Papa's own `escapeFormulae` would also mangle a delta such as -0:05. */
function asText(text: string): string {
  return /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
}
