import type { Plan, Recorder } from '../plan/types';
import type { Command } from './commands';
import { createPlan, deletePlan, editPlan } from './planCommands';
import {
  correctStart,
  endRace,
  followCorrection,
  reopenRace,
  returnToDraft,
  startRace,
} from './raceCommands';
import { addRecord, removeRecords } from './recordCommands';
import { applied, refused, type Outcome } from './verdicts';

const CREW_COMMANDS: Command['type'][] = [
  'race.start',
  'race.correct_start',
  'record.add',
  'record.remove',
];

/** The rules of every command, the same on a device and on the server. */
export function applyCommand(plan: Plan | null, command: Command, recorder: Recorder): Outcome {
  if (recorder.role === 'crew' && !CREW_COMMANDS.includes(command.type)) {
    return refused('not_allowed');
  }
  const outcome = dispatch(plan, command, recorder);
  if (outcome.verdict !== 'applied' || !plan || !outcome.plan || outcome.plan === plan) {
    return outcome;
  }
  return applied({ ...followCorrection(plan, outcome.plan), updated_at: command.issued_at });
}

/** The plan as a device shows it. A command that no longer fits waits for the server's verdict. */
export function replayCommands(
  confirmed: Plan | null,
  commands: Command[],
  recorder: Recorder,
): Plan | null {
  return commands.reduce((plan, command) => {
    const outcome = applyCommand(plan, command, recorder);
    return outcome.verdict === 'applied' ? outcome.plan : plan;
  }, confirmed);
}

function dispatch(plan: Plan | null, command: Command, recorder: Recorder): Outcome {
  if (command.type === 'plan.create') return createPlan(plan, command);
  if (command.type === 'plan.delete') return deletePlan(plan, command);
  if (!plan) return refused('plan_gone');
  if (command.type === 'plan.edit') return editPlan(plan, command);
  if (command.type === 'race.start') return startRace(plan, command, recorder);
  if (command.type === 'race.return_to_draft') return returnToDraft(plan, command);
  if (plan.status === 'draft') return refused('not_started');
  switch (command.type) {
    case 'race.correct_start':
      return correctStart(plan, command, recorder);
    case 'race.end':
      return endRace(plan, command);
    case 'race.reopen':
      return reopenRace(plan);
    case 'record.add':
      return addRecord(plan, command, recorder);
    case 'record.remove':
      return removeRecords(plan, command, recorder);
  }
}
