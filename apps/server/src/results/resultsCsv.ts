import Papa from 'papaparse';
import { formatSeconds } from './seconds';
import type { CourseStation, Runner } from './types';

interface TimeColumn {
  heading: string;
  minutesOf(runner: Runner): number | null | undefined;
}

function formatTime(minutes: number | null | undefined): string {
  return typeof minutes === 'number' ? formatSeconds(minutes * 60) : '';
}

function timedColumns(runners: Runner[], stations: CourseStation[]): TimeColumn[] {
  const columns = stations.slice(0, -1).flatMap(({ name }, index): TimeColumn[] => [
    { heading: name, minutesOf: (runner) => runner.arrival_min[index] },
    { heading: `${name} out`, minutesOf: (runner) => runner.departure_min[index] },
  ]);
  const timedHeadings = columns
    .filter((column) => runners.some((runner) => column.minutesOf(runner) !== null))
    .map(({ heading }) => heading);
  // By heading, so that a station passed twice keeps both columns and can be told apart.
  return columns.filter(({ heading }) => timedHeadings.includes(heading));
}

/** The catalog's own results format, ending in a newline. Reading it gives the same runners. */
export function formatResultsCsv(runners: Runner[], stations: CourseStation[]): string {
  const columns = timedColumns(runners, stations);
  const headings = ['gender', 'status', 'finish', ...columns.map(({ heading }) => heading)];
  const lines = runners.map((runner) =>
    [
      runner.gender ?? '',
      runner.finish_min === null ? 'dnf' : 'finished',
      formatTime(runner.finish_min),
      ...columns.map((column) => formatTime(column.minutesOf(runner))),
    ].join(','),
  );
  return [Papa.unparse([headings], { escapeFormulae: true }), ...lines, ''].join('\n');
}
