import {
  MAX_MEDIAN_FINISHES,
  type SetAsideReason,
  type SetAsideTime,
} from '@pace/core/pacing/believable';
import { MAX_SPEED_KMH } from '@pace/core/pacing/speedLimit';
import { formatElapsed } from '@pace/core/time/format';
import { formatCount } from '@pace/core/units/units';
import type { ImportedCourse } from '../catalog/importCourse';

const REASONS: Record<SetAsideReason, string> = {
  out_of_order: 'out of order',
  too_fast: `over ${MAX_SPEED_KMH} km/h`,
  far_from_field: 'far from the field',
  too_slow: `over ${MAX_MEDIAN_FINISHES} times the median finish`,
};

function countByReason(setAside: SetAsideTime[]): string {
  return Object.entries(REASONS)
    .map(([reason, words]) => ({
      words,
      count: setAside.filter((time) => time.reason === reason).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ words, count }) => `${formatCount(count)} ${words}`)
    .join(', ');
}

function describeTime({ course }: ImportedCourse, time: SetAsideTime): string {
  const { year, row, kind, stationIndex, elapsedMin, reason } = time;
  const what = kind === 'finish' ? 'finish' : `${course.stations[stationIndex]?.name} ${kind}`;
  const effect = kind === 'finish' ? ', so the runner is left out' : '';
  return `  ${year} runner ${row}: ${what} ${formatElapsed(elapsedMin)} is ${REASONS[reason]}${effect}`;
}

/** A course's lines of progress. A runner who is left out is always named. */
export function describeImport(imported: ImportedCourse, listsEveryTime: boolean): string {
  const { course, outcome, setAside, remarks } = imported;
  const listed = setAside.filter(({ kind }) => listsEveryTime || kind === 'finish');
  return [
    `${outcome}, ${formatCount(course.finisher_count)} finishers, ${course.station_count} stations`,
    ...remarks,
    ...(setAside.length > 0 ? [`Times set aside: ${countByReason(setAside)}`] : []),
    ...listed.map((time) => describeTime(imported, time)),
  ].join('\n    ');
}
