import { formatPlanClock } from '../plan/table';
import type { RaceProgress } from '../race/progress';
import { formatElapsed } from '../time/format';
import { distanceFigure } from '../units/units';
import type { Markup } from './markup';
import { cutoffColumn, printedTable } from './printedTable';
import type { PrintOptions } from './types';

/** Small enough to cut out and carry. */
export function paceCard(progress: RaceProgress, { units }: PrintOptions): Markup {
  return printedTable(
    [
      { title: 'Station', style: 'text', cell: ({ station }) => station.name },
      { title: units, cell: ({ station }) => distanceFigure(station.cum_km, units) },
      { title: 'Elapsed', cell: (row) => formatElapsed(row.elapsedMin) },
      { title: 'Arrive', style: 'key', cell: (row) => formatPlanClock(row.arrivesAt, progress) },
      cutoffColumn(progress),
    ],
    progress.rows,
  );
}
