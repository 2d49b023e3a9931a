import { contentOf } from '../plan/create';
import type { Plan } from '../plan/types';
import type { Command, CommandStamp } from './commands';
import { countingArrival, countingDeparture, kindOf, timeOf, type TimeRecord } from './records';
import type { Refusal } from './verdicts';

/** Commands that the server refused for one cause, and that the user decides on together. */
export interface RefusedWrite {
  id: string;
  refusal: Refusal;
  commands: Command[];
  /** The plan that the first command was made on, kept in case it has gone since. */
  seenPlan: Plan;
}

/** These refuse everything that follows too, so a whole race is one decision. */
export function refusesWholeRace({ reason }: Refusal): boolean {
  return reason === 'plan_gone' || reason === 'not_started';
}

/**
 * The commands that make a refused write again, after putting back the plan or the start that it
 * needs. They take new ids, since the old ones have receipts.
 */
export function retryCommands(
  write: RefusedWrite,
  current: Plan | null,
  newId: () => string,
): Command[] {
  const groundwork =
    !current || refusesWholeRace(write.refusal) ? restoring(write.seenPlan, current) : [];
  const commands = write.commands.map((command) => overruling(command, write.refusal, current));
  const createsPlan = commands[0]?.type === 'plan.create';
  return withNewIds(
    [...(createsPlan ? [] : groundwork), ...commands],
    current?.id ?? newId(),
    newId,
  );
}

function overruling(command: Command, { reason }: Refusal, current: Plan | null): Command {
  if (current && command.type === 'plan.edit' && reason === 'edited_elsewhere') {
    return { ...command, base_edit_id: current.edit_id };
  }
  if (current?.started_at && command.type === 'race.start' && reason === 'already_started') {
    return { ...command, type: 'race.correct_start' };
  }
  return command;
}

function restoring(seen: Plan, current: Plan | null): Command[] {
  const { started_at, gun_at, outcome, course } = seen;
  const stamp = { id: '', plan_id: seen.id, issued_at: seen.updated_at, issued_offline: false };
  const start: Command[] =
    started_at && gun_at ? [{ ...stamp, type: 'race.start', started_at, gun_at }] : [];
  if (current) return current.status === 'draft' ? start : [];

  const issued_at = seen.finished_at ?? seen.updated_at;
  const end: Command[] = outcome ? [{ ...stamp, type: 'race.end', outcome, issued_at }] : [];
  const records = course.stations
    .flatMap(({ id }) => [countingArrival(seen, id), countingDeparture(seen, id)])
    .flatMap((counting) => (counting ? recording(counting.record, stamp) : []));
  return [
    { ...stamp, id: seen.edit_id, type: 'plan.create', course, content: contentOf(seen) },
    ...start,
    ...records,
    ...end,
  ];
}

function recording(record: TimeRecord, stamp: CommandStamp): Command {
  return {
    ...stamp,
    id: record.id,
    issued_at: record.recorded_at,
    issued_offline: record.created_offline,
    type: 'record.add',
    kind: kindOf(record),
    station_id: record.station_id,
    at: timeOf(record),
    source: record.source,
    replaces_record_ids: [],
  };
}

/** An undo or a correction must still name its record, and an edit its base. */
function withNewIds(commands: Command[], planId: string, newId: () => string): Command[] {
  const successors = new Map<string, string>();
  const follow = (id: string) => successors.get(id) ?? id;
  return commands.map((former): Command => {
    const command = { ...former, id: newId(), plan_id: planId };
    successors.set(former.id, command.id);
    switch (command.type) {
      case 'plan.edit':
        return { ...command, base_edit_id: follow(command.base_edit_id) };
      case 'record.add':
        return { ...command, replaces_record_ids: command.replaces_record_ids.map(follow) };
      case 'record.remove':
        return { ...command, record_ids: command.record_ids.map(follow) };
      case 'race.return_to_draft':
        return { ...command, seen_record_ids: command.seen_record_ids.map(follow) };
      default:
        return command;
    }
  });
}
