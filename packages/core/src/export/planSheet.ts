import { formatPlanClock } from '../plan/table';
import type { RaceProgress } from '../race/progress';
import { formatElapsed, formatSignedDelta } from '../time/format';
import { localTimeAt } from '../time/zone';
import { distanceFigure, heightFigure, heightUnit, paceFigure } from '../units/units';
import type { Markup } from './markup';
import { cutoffColumn, markedName, printedTable } from './printedTable';
import { summaryRow } from './summaryRow';
import type { PrintOptions } from './types';

/** The whole plan as a single table. */
export function planSheet(progress: RaceProgress, { units }: PrintOptions): Markup {
  const { rows, zone } = progress;
  const summary = summaryRow(progress);
  const hasActuals = progress.last !== null;
  return printedTable(
    [
      {
        title: 'Station',
        style: 'text',
        cell: (row) => (row === summary ? row.station.name : markedName(row, progress)),
      },
      { title: units, cell: ({ station }) => distanceFigure(station.cum_km, units) },
      {
        title: `Gain ${heightUnit(units)}`,
        cell: ({ station }) => heightFigure(station.seg_gain_m, units),
      },
      { title: 'Arrive', style: 'key', cell: (row) => formatPlanClock(row.arrivesAt, progress) },
      rows.some(({ leaveBy }) => leaveBy) && {
        title: 'Leave by',
        cell: ({ leaveBy }) => leaveBy && localTimeAt(leaveBy, zone),
      },
      { title: 'Elapsed', cell: (row) => formatElapsed(row.elapsedMin) },
      { title: 'Segment', cell: (row) => formatElapsed(row.segmentMin) },
      { title: `Pace /${units}`, cell: (row) => paceFigure(row.paceMinPerKm, units) },
      !hasActuals && cutoffColumn(progress),
      hasActuals && {
        title: 'Actual',
        style: 'key',
        cell: ({ arrival }) => arrival && formatPlanClock(arrival.at, progress),
      },
      hasActuals && {
        title: 'Delta',
        cell: ({ deltaMin }) => deltaMin !== null && formatSignedDelta(deltaMin),
      },
    ],
    rows,
    summary,
  );
}
