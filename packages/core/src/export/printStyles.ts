import type { PlanRow } from '../plan/table';
import { crewRows } from '../race/outlook';
import type { Markup } from './markup';
import { PAGE_MARGIN_MM } from './paper';
import type { Paper } from './types';

/** What the rows may spend on padding, on Letter, which is the shorter paper. */
const PADDING_BUDGET_MM = 75;
const MOST_PADDING_MM = 2.5;
const CREW_ROWS_MM = 190;
const TALLEST_CREW_ROW_MM = 28;

/** Black and greys only. The fewer the stations, the more room each row gets. */
export function printStyles(paper: Paper, rows: PlanRow[]): Markup {
  const paddingMm = Math.min(MOST_PADDING_MM, PADDING_BUDGET_MM / (2 * rows.length)).toFixed(2);
  const crewRowMm = Math.min(TALLEST_CREW_ROW_MM, Math.floor(CREW_ROWS_MM / crewRows(rows).length));
  const source = `
@page { size: ${paper}; margin: ${PAGE_MARGIN_MM}mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #000; background: #fff; font: 9.5pt/1.2 Helvetica, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; }
header { display: flex; justify-content: space-between; gap: 6mm; margin-bottom: 3mm; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 1.7em; }
p { margin: 1mm 0 0; }
figure { flex: none; margin: 0; font-size: 0.8em; text-align: right; }
figure svg { width: 22mm; height: 22mm; margin-bottom: 2mm; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: ${paddingMm}mm 1.3mm; border-bottom: 0.2mm solid #888; text-align: right; }
td { white-space: nowrap; }
th { font-size: 0.85em; vertical-align: bottom; border-bottom: 0.5mm solid #000; }
small { font-size: 0.8em; }
em { display: block; font-size: 0.75em; font-weight: bold; }
.text { text-align: left; white-space: normal; }
.key { font-weight: bold; }
.dark { background: #e2e2e2; }
.total td { font-weight: bold; border-top: 0.5mm solid #000; border-bottom: 0; }
.crew td { padding-top: 0.3mm; padding-bottom: 0.3mm; height: ${crewRowMm}mm; }
.crew table { font-size: 9pt; }
.crew small { display: block; }
.crew .name { width: 27%; }
.notes { white-space: pre-line; overflow-wrap: anywhere; width: 28%; }
.notes, .blank { border-left: 0.2mm solid #888; }
.blank { width: 8%; min-width: 13mm; }
.card { width: 88mm; padding: 3mm; border: 0.3mm dashed #000; font-size: 7.5pt; }
.card header { margin-bottom: 1mm; }
.card h1 { font-size: 1.25em; }
.card th, .card td { padding: 0.5mm 0.8mm; }`;
  return { source };
}
