import { finishRecordAt } from '../forecast/finishRecord';
import { forecastArrivals } from '../forecast/forecastArrivals';
import type { CourseHistory, FinishRecord } from '../forecast/types';
import { formatPlanClock, type PlanRow, type PlanTable } from '../plan/table';
import { formatClock } from '../time/format';
import { addMinutes, minutesBetween } from '../time/instant';
import type { Instant } from '../time/types';
import { localDateAt } from '../time/zone';
import { formatCount } from '../units/units';
import type { RaceProgress, RaceRow } from './progress';

/** The 80% arrival window at one station. */
export interface Forecast {
  row: RaceRow;
  earlyAt: Instant;
  likelyAt: Instant;
  lateAt: Instant;
  /** When the crew must leave to beat the early end; `null` without a drive time. */
  setOffAt: Instant | null;
}

export interface RaceOutlook {
  /** One for each station still ahead, in course order. */
  forecasts: Forecast[];
  next: Forecast | null;
  nextCrew: Forecast | null;
  finish: Forecast | null;
  /** Of those who got to the last station about as late. */
  finishRecord: FinishRecord | null;
}

/** The stations marked for crew and the finish, or every station where none is marked. */
export function crewRows<Row extends PlanRow>(rows: Row[]): Row[] {
  if (!rows.some(({ split }) => split.crew)) return rows;
  return rows.filter(({ split, station }) => split.crew || station.is_finish);
}

export function raceOutlook(progress: RaceProgress, history: CourseHistory | null): RaceOutlook {
  const { rows, last, next } = progress;
  const forecasts = next ? forecastRows(progress, history) : [];
  const withCrew = crewRows(rows);
  return {
    forecasts,
    next: forecasts[0] ?? null,
    nextCrew: forecasts.find(({ row }) => withCrew.includes(row)) ?? null,
    finish: forecasts.at(-1) ?? null,
    finishRecord: last && next && finishRecordAt(history, last.station.id, last.arrival.elapsedMin),
  };
}

export function hasWindowPassed({ lateAt }: Forecast, now: Instant): boolean {
  return minutesBetween(lateAt, now) > 0;
}

/** `Sat 16:05 to 16:50`, naming the second day only when it is another. */
export function formatWindow({ earlyAt, lateAt }: Forecast, table: PlanTable): string {
  const crossesMidnight = localDateAt(earlyAt, table.zone) !== localDateAt(lateAt, table.zone);
  return `${formatPlanClock(earlyAt, table)} to ${formatClock(lateAt, table.zone, crossesMidnight)}`;
}

export function formatFinishRecord({ reachedCount, finishedCount }: FinishRecord): string {
  const [reached, finished] = [formatCount(reachedCount), formatCount(finishedCount)];
  return `Of ${reached} runners who got here about this late, ${finished} finished.`;
}

function forecastRows(
  { plan, rows, last, startAt }: RaceProgress,
  history: CourseHistory | null,
): Forecast[] {
  const windows = forecastArrivals({
    history,
    stations: plan.course.stations,
    splits: plan.splits,
    arrivalsMin: rows.map(({ arrival }) => arrival?.elapsedMin ?? null),
    lastDepartureMin: last?.departure?.elapsedMin ?? null,
  });
  return rows.flatMap((row) => {
    const arrivalWindow = windows[row.index];
    if (!arrivalWindow) return [];
    const earlyAt = addMinutes(startAt, arrivalWindow.lowMin);
    return {
      row,
      earlyAt,
      likelyAt: addMinutes(startAt, arrivalWindow.likelyMin),
      lateAt: addMinutes(startAt, arrivalWindow.highMin),
      setOffAt: row.split.drive_min === null ? null : addMinutes(earlyAt, -row.split.drive_min),
    };
  });
}
