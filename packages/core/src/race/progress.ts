import { elapsedMinAt } from '../plan/splits';
import { planTable, type PlanRow, type PlanTable } from '../plan/table';
import type { CheckIn, Departure, Plan } from '../plan/types';
import {
  countingArrival,
  countingDeparture,
  timeOf,
  type Counting,
  type TimeRecord,
} from '../sync/records';
import { addMinutes, minutesBetween } from '../time/instant';
import type { Instant } from '../time/types';
import { paceMinPerKm } from '../units/units';

/** The record that counts at a station, with its rivals. */
export interface Passage<Kind extends TimeRecord = TimeRecord> extends Counting<Kind> {
  at: Instant;
  elapsedMin: number;
}

/** What was run to reach a station, measured from the last one that has a time. */
export interface Leg {
  /** -1 is the start. */
  fromIndex: number;
  fromName: string;
  passesSkipped: boolean;
  actualMin: number;
  plannedMin: number;
  deltaMin: number;
  paceMinPerKm: number | null;
}

export type StationState = 'reached' | 'skipped' | 'next' | 'ahead' | 'not_reached';

export interface RaceRow extends PlanRow {
  state: StationState;
  arrival: Passage<CheckIn> | null;
  departure: Passage<Departure> | null;
  /** Earlier than the start or the station before, as when two devices disagree. It has no leg. */
  isOutOfOrder: boolean;
  /** Actual minus planned: negative is ahead. */
  deltaMin: number | null;
  leg: Leg | null;
  /** Planned elapsed × (last actual ÷ last planned), for the stations ahead. */
  projectedAt: Instant | null;
}

export type ReachedRow = RaceRow & { arrival: Passage<CheckIn> };

export interface RaceProgress extends PlanTable {
  plan: Plan;
  rows: RaceRow[];
  /** The furthest station with a time. */
  last: ReachedRow | null;
  /** `null` at the finish and once the race has ended. */
  next: RaceRow | null;
}

export function isReached(row: RaceRow): row is ReachedRow {
  return row.arrival !== null;
}

/** The plan's table with everything that the recorded times add to it. */
export function raceProgress(plan: Plan): RaceProgress {
  const table = planTable(plan);
  const arrivals = table.rows.map(({ station }) =>
    toPassage(countingArrival(plan, station.id), table.startAt),
  );
  const lastIndex = arrivals.findLastIndex((arrival) => arrival !== null);
  const lastMin = arrivals[lastIndex]?.elapsedMin ?? -1;
  const ratio =
    plan.status === 'live' && lastMin >= 0 ? lastMin / elapsedMinAt(plan, lastIndex) : null;

  const rows: RaceRow[] = [];
  for (const row of table.rows) {
    const arrival = arrivals[row.index] ?? null;
    const leg = arrival && measureLeg(rows.findLast(isReached), row, arrival);
    const isProjected = ratio !== null && row.index > lastIndex;
    rows.push({
      ...row,
      state: arrival ? 'reached' : stateWithoutTime(row.index, lastIndex, plan),
      arrival,
      departure: toPassage(countingDeparture(plan, row.station.id), table.startAt),
      isOutOfOrder: arrival !== null && leg === null,
      deltaMin: arrival && arrival.elapsedMin >= 0 ? arrival.elapsedMin - row.elapsedMin : null,
      leg,
      projectedAt: isProjected ? addMinutes(table.startAt, row.elapsedMin * ratio) : null,
    });
  }
  const last = rows.findLast(isReached) ?? null;
  return { ...table, plan, rows, last, next: rows.find(({ state }) => state === 'next') ?? null };
}

function toPassage<Kind extends TimeRecord>(
  counting: Counting<Kind> | null,
  startAt: Instant,
): Passage<Kind> | null {
  if (!counting) return null;
  const at = timeOf(counting.record);
  return { ...counting, at, elapsedMin: minutesBetween(startAt, at) };
}

function stateWithoutTime(index: number, lastIndex: number, plan: Plan): StationState {
  if (index < lastIndex) return 'skipped';
  if (plan.status === 'completed') return 'not_reached';
  return index === lastIndex + 1 ? 'next' : 'ahead';
}

function measureLeg(previous: ReachedRow | undefined, row: PlanRow, arrival: Passage): Leg | null {
  const from = previous && previous.arrival.elapsedMin >= 0 ? previous : undefined;
  const actualMin = arrival.elapsedMin - (from?.arrival.elapsedMin ?? 0);
  if (actualMin < 0) return null;
  const fromIndex = from?.index ?? -1;
  const plannedMin = row.elapsedMin - (from?.elapsedMin ?? 0);
  return {
    fromIndex,
    fromName: from?.station.name ?? 'the start',
    passesSkipped: fromIndex < row.index - 1,
    actualMin,
    plannedMin,
    deltaMin: actualMin - plannedMin,
    paceMinPerKm: paceMinPerKm(actualMin, row.station.cum_km - (from?.station.cum_km ?? 0)),
  };
}
