import type { Plan, PlanContent } from '@pace/core/plan/types';
import type { Command } from '@pace/core/sync/commands';
import { recordsOf, timeOf } from '@pace/core/sync/records';
import type { Verdict } from '@pace/core/sync/verdicts';

export type Ledger = ReturnType<typeof createLedger>;

/** Each edit adds a word of its own to this note, so the note names all the edits behind it. */
export const editMarks = ({ splits }: PlanContent): string[] =>
  splits[0].note.split(' ').filter(Boolean);

/** No two simulated times are equal, so a time can be followed even when it gets a new id. */
export const timeMarks = (plan: Plan): string[] => recordsOf(plan).map(timeOf);

export function commandMarks(command: Command): string[] {
  if (command.type === 'record.add') return [command.at];
  return 'content' in command ? editMarks(command.content) : [];
}

export function undoneRecordIds(command: Command): string[] {
  if (command.type === 'record.add') return command.replaces_record_ids;
  if (command.type === 'record.remove') return command.record_ids;
  return command.type === 'race.return_to_draft' ? command.seen_record_ids : [];
}

/** What the users did and saw, kept apart from the code under test. */
export function createLedger() {
  const savedEditMarks = new Map<string, string[]>();

  function noteApplied(command: Command): void {
    if (ledger.appliedCommands.has(command.id)) return;
    ledger.appliedCommands.set(command.id, command);
    if ('content' in command) savedEditMarks.set(command.plan_id, editMarks(command.content));
    if (command.type === 'plan.delete') ledger.giveUp(savedEditMarks.get(command.plan_id) ?? []);
  }

  const ledger = {
    /** Every time that was recorded and every edit that was made. */
    marks: new Set<string>(),
    /** Those that a user had in front of them and chose to let go. */
    givenUpMarks: new Set<string>(),
    appliedCommands: new Map<string, Command>(),
    shownAsRefusedIds: new Set<string>(),
    /** How often each event and each verdict occurred. */
    tally: {} as Record<string, number>,

    count(name: string): void {
      ledger.tally[name] = (ledger.tally[name] ?? 0) + 1;
    },
    giveUp(marks: string[]): void {
      for (const mark of marks) ledger.givenUpMarks.add(mark);
    },
    noteVerdicts(commands: Command[], verdicts: Verdict[]): void {
      verdicts.forEach((verdict, index) => {
        if (verdict.verdict === 'applied') noteApplied(commands[index]);
        else ledger.count(`${verdict.verdict}: ${verdict.reason}`);
      });
    },
    wasDeleted: (planId: string | undefined): boolean =>
      [...ledger.appliedCommands.values()].some(
        ({ type, plan_id }) => type === 'plan.delete' && plan_id === planId,
      ),
  };
  return ledger;
}
