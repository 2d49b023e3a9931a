import type { CheckIn, Departure, RaceState, Recorder, RecordKind } from '../plan/types';
import { MS_PER_MIN, toEpochMs } from '../time/instant';
import type { Instant } from '../time/types';

export const RUNNER: Recorder = { role: 'runner' };

const SAME_PASSAGE_MS = 15 * MS_PER_MIN;

export type TimeRecord = CheckIn | Departure;

export interface Counting<Kind extends TimeRecord> {
  record: Kind;
  /** The station's other records, earliest first. They are kept, and the runner may use one. */
  rivals: Kind[];
}

export function isSameRecorder(a: Recorder, b: Recorder): boolean {
  return a.role === 'crew' && b.role === 'crew' ? a.id === b.id : a.role === b.role;
}

/** The runner may correct any entry, and the crew only their own. */
export function mayCorrect(recorder: Recorder, enteredBy: Recorder | null): boolean {
  return recorder.role === 'runner' || (enteredBy !== null && isSameRecorder(recorder, enteredBy));
}

export function recordsOf(race: Pick<RaceState, 'check_ins' | 'departures'>): TimeRecord[] {
  return [...race.check_ins, ...race.departures];
}

export function kindOf(record: TimeRecord): RecordKind {
  return 'arrived_at' in record ? 'arrival' : 'departure';
}

export function timeOf(record: TimeRecord): Instant {
  return 'arrived_at' in record ? record.arrived_at : record.left_at;
}

export function isSamePassage(a: TimeRecord, b: TimeRecord): boolean {
  return Math.abs(epochMsOf(a) - epochMsOf(b)) <= SAME_PASSAGE_MS;
}

/** By time and then id, so that no order of syncing changes the result. */
export function inTimeOrder<Kind extends TimeRecord>(records: Kind[]): Kind[] {
  return [...records].sort((a, b) => epochMsOf(a) - epochMsOf(b) || (a.id < b.id ? -1 : 1));
}

export function countingArrival(
  race: Pick<RaceState, 'started_at' | 'check_ins'>,
  stationId: string,
): Counting<CheckIn> | null {
  return chooseCounting(race.check_ins, stationId, race.started_at);
}

export function countingDeparture(
  race: Pick<RaceState, 'started_at' | 'departures'>,
  stationId: string,
): Counting<Departure> | null {
  return chooseCounting(race.departures, stationId, race.started_at);
}

/**
 * The earliest counts, since a tap filed under a missed station is always the later, unless the
 * runner recorded the same passage. A time from before the start is left over from a try-out.
 */
function chooseCounting<Kind extends TimeRecord>(
  records: Kind[],
  stationId: string,
  startedAt: Instant | null,
): Counting<Kind> | null {
  const atStation = inTimeOrder(records.filter((record) => record.station_id === stationId));
  const startMs = startedAt === null ? -Infinity : toEpochMs(startedAt);
  const inRace = atStation.filter((record) => epochMsOf(record) >= startMs);
  const candidates = inRace.length > 0 ? inRace : atStation;
  const [earliest] = candidates;
  if (!earliest) return null;

  const byRunner = candidates.find((record) => record.recorded_by.role === 'runner');
  const record = byRunner && isSamePassage(byRunner, earliest) ? byRunner : earliest;
  return { record, rivals: atStation.filter((other) => other !== record) };
}

function epochMsOf(record: TimeRecord): number {
  return toEpochMs(timeOf(record));
}
