import type { Recorder, RecordKind } from '../plan/types';
import type { PlanChange } from '../sync/commands';
import { isSameRecorder, kindOf, mayCorrect, timeOf, type TimeRecord } from '../sync/records';
import { toEpochMs } from '../time/instant';
import type { Instant } from '../time/types';
import type { RaceRow } from './progress';

/** The one that counts comes first. */
export function recordsAt(row: RaceRow, kind: RecordKind): TimeRecord[] {
  const passage = row[kind];
  return passage ? [passage.record, ...passage.rivals] : [];
}

/** A typed time takes the place of every one there that the recorder may correct, so that it counts. */
export function enterTime(
  row: RaceRow,
  kind: RecordKind,
  at: Instant,
  recorder: Recorder,
): PlanChange {
  const replaced = recordsAt(row, kind).filter((record) =>
    mayCorrect(recorder, record.recorded_by),
  );
  return {
    type: 'record.add',
    kind,
    station_id: row.station.id,
    at,
    source: 'manual',
    replaces_record_ids: replaced.map(({ id }) => id),
  };
}

export function removeRecord(row: RaceRow, record: TimeRecord): PlanChange {
  return { type: 'record.remove', record_ids: withItsDepartures(row, record).map(({ id }) => id) };
}

/** Makes a rival the time that counts. */
export function keepOnlyRecord(row: RaceRow, kept: TimeRecord): PlanChange {
  const others = recordsAt(row, kindOf(kept)).filter(({ id }) => id !== kept.id);
  return { type: 'record.remove', record_ids: others.map(({ id }) => id) };
}

export function moveRecord(row: RaceRow, record: TimeRecord, toStationId: string): PlanChange[] {
  return withItsDepartures(row, record).map((moved) => ({
    type: 'record.add',
    kind: kindOf(moved),
    station_id: toStationId,
    at: timeOf(moved),
    source: moved.source,
    replaces_record_ids: [moved.id],
  }));
}

/** An arrival at the wrong station takes along the Left that the same person tapped after it. */
function withItsDepartures(row: RaceRow, record: TimeRecord): TimeRecord[] {
  const isByRecorder = (other: TimeRecord): boolean =>
    isSameRecorder(other.recorded_by, record.recorded_by);
  const isTheirOnlyArrival =
    kindOf(record) === 'arrival' && recordsAt(row, 'arrival').filter(isByRecorder).length === 1;
  if (!isTheirOnlyArrival) return [record];
  const departures = recordsAt(row, 'departure')
    .filter(isByRecorder)
    .filter((departure) => toEpochMs(timeOf(departure)) >= toEpochMs(timeOf(record)));
  return [record, ...departures];
}
