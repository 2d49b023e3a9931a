import type { Plan, Recorder, StationRecord } from '../plan/types';
import type { CommandOf } from './commands';
import { SYNC_LIMITS } from './limits';
import { inTimeOrder, mayCorrect, recordsOf } from './records';
import { withoutRecords } from './removal';
import { applied, refused, type Outcome } from './verdicts';

type AddCommand = CommandOf<'record.add'>;

/** Takes any time, on a result too: whether a time is plausible is for the recording device. */
export function addRecord(plan: Plan, command: AddCommand, recorder: Recorder): Outcome {
  const isKnown =
    plan.removed_record_ids.includes(command.id) ||
    recordsOf(plan).some(({ id }) => id === command.id);
  if (isKnown) return applied(plan);
  if (!plan.course.stations.some(({ id }) => id === command.station_id)) {
    return refused('malformed', 'The station is not on this course.');
  }
  const cleared = clear(plan, command.replaces_record_ids, recorder);
  if (!cleared) return refused('not_allowed');
  const ofRole = recordsOf(cleared).filter((record) => record.recorded_by.role === recorder.role);
  if (ofRole.length >= SYNC_LIMITS.recordsPerRole) return refused('too_many_records');
  return applied(withRecord(cleared, command, recorder));
}

export function removeRecords(
  plan: Plan,
  command: CommandOf<'record.remove'>,
  recorder: Recorder,
): Outcome {
  const cleared = clear(plan, command.record_ids, recorder);
  return cleared ? applied(cleared) : refused('not_allowed');
}

/** `null` if one of the records is not the recorder's to correct. */
function clear(plan: Plan, recordIds: string[], recorder: Recorder): Plan | null {
  const records = recordsOf(plan).filter(({ id }) => recordIds.includes(id));
  if (!records.every((record) => mayCorrect(recorder, record.recorded_by))) return null;
  return records.length > 0 ? withoutRecords(plan, records) : plan;
}

function withRecord(plan: Plan, command: AddCommand, recorder: Recorder): Plan {
  const record: StationRecord = {
    id: command.id,
    plan_id: plan.id,
    station_id: command.station_id,
    source: command.source,
    created_offline: command.issued_offline,
    recorded_at: command.issued_at,
    recorded_by: recorder,
  };
  if (command.kind === 'arrival') {
    const checkIn = { ...record, arrived_at: command.at };
    return { ...plan, check_ins: inTimeOrder([...plan.check_ins, checkIn]) };
  }
  const departure = { ...record, left_at: command.at };
  return { ...plan, departures: inTimeOrder([...plan.departures, departure]) };
}
