import { formatCutoffMargin, formatPlanClock } from '../plan/table';
import type { RaceProgress, RaceRow } from '../race/progress';
import { markup, type Content, type Markup } from './markup';

interface PrintedColumn {
  title: string;
  cell(row: RaceRow): Content;
  /** Class names of the print styles. */
  style?: string;
}

/** Stations reached in the dark are shaded, which survives black and white. */
export function printedTable(
  wanted: (PrintedColumn | false)[],
  rows: RaceRow[],
  summary?: RaceRow,
): Markup {
  const columns = wanted.filter((column) => column !== false);
  const cellsOf = (row: RaceRow): Markup[] =>
    columns.map(({ cell, style = '' }) => markup`<td class="${style}">${cell(row)}</td>`);
  const titles = columns.map(({ title, style = '' }) => markup`<th class="${style}">${title}</th>`);
  const body = rows.map((row) => markup`<tr class="${row.isDark && 'dark'}">${cellsOf(row)}</tr>`);
  const total = summary !== undefined && markup`<tr class="total">${cellsOf(summary)}</tr>`;
  return markup`<table><thead><tr>${titles}</tr></thead><tbody>${body}${total}</tbody></table>`;
}

/** `false` on a course without cutoffs. */
export function cutoffColumn(progress: RaceProgress): PrintedColumn | false {
  function cell({ cutoff }: RaceRow): Content {
    if (!cutoff) return null;
    const warning =
      cutoff.marginMin < 0 && markup`<em>${formatCutoffMargin(cutoff.marginMin)}</em>`;
    return [formatPlanClock(cutoff.at, progress), warning];
  }
  return progress.rows.some(({ cutoff }) => cutoff) && { title: 'Cutoff', cell };
}

/** The station's name, with its marks in small type. */
export function markedName({ station, split, index }: RaceRow, { darkness }: RaceProgress): Markup {
  const isLastInLight = darkness?.events.some(
    ({ kind, nextIndex }) => kind === 'sunset' && nextIndex === index + 1,
  );
  const marks = [
    split.crew && 'crew',
    split.pacer && 'pacer',
    split.drop_bag && 'drop bag',
    split.estimated && 'estimated',
    isLastInLight && 'last before dark',
  ].filter(Boolean);
  return markup`<b>${station.name}</b> <small>${marks.join(', ')}</small>`;
}
