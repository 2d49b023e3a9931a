import { formatPlanClock } from '../plan/table';
import { crewRows, formatWindow, raceOutlook } from '../race/outlook';
import type { RaceProgress, RaceRow } from '../race/progress';
import { formatDuration } from '../time/format';
import { distanceFigure } from '../units/units';
import { markup, type Content, type Markup } from './markup';
import { cutoffColumn, markedName, printedTable } from './printedTable';
import type { PrintOptions } from './types';

/** The crew's stations, with arrival windows, notes and room to write. */
export function crewSheet(progress: RaceProgress, { units, history }: PrintOptions): Markup {
  const { forecasts } = raceOutlook(progress, history);

  function arrival(row: RaceRow): Content {
    const forecast = forecasts.find((each) => each.row === row);
    const lines = [
      row.split.stop_min !== null && `${formatDuration(row.split.stop_min)} stop`,
      forecast?.setOffAt && `set off by ${formatPlanClock(forecast.setOffAt, progress)}`,
    ];
    const actual = row.arrival && `Arrived ${formatPlanClock(row.arrival.at, progress)}`;
    return [
      markup`<b>${forecast ? formatWindow(forecast, progress) : actual}</b>`,
      lines.map((line) => (line ? markup`<small>${line}</small>` : null)),
    ];
  }

  const table = printedTable(
    [
      { title: 'Station', style: 'text name', cell: (row) => markedName(row, progress) },
      { title: units, cell: ({ station }) => distanceFigure(station.cum_km, units) },
      { title: 'Planned', cell: (row) => formatPlanClock(row.arrivesAt, progress) },
      { title: 'Likely arrival', cell: arrival },
      cutoffColumn(progress),
      { title: 'Notes', style: 'text notes', cell: ({ split }) => split.note },
      { title: 'In', style: 'text blank', cell: () => null },
      { title: 'Out', style: 'text blank', cell: () => null },
    ],
    crewRows(progress.rows),
  );
  return markup`${table}<p>About 8 in 10 runners arrive inside the window. Be there by its early end.</p>`;
}
