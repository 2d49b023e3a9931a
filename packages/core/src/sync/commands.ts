import type {
  Plan,
  PlanContent,
  PlanCourse,
  PlanStatus,
  RaceOutcome,
  RecordKind,
  RecordSource,
} from '../plan/types';
import type { Instant } from '../time/types';
import { recordsOf } from './records';

/** One change to one plan, as a screen asks for it. */
export type PlanChange =
  | { type: 'plan.create'; course: PlanCourse; content: PlanContent }
  | { type: 'plan.edit'; base_edit_id: string; content: PlanContent }
  /** Carries the status that the user saw, so a stale delete cannot erase a race. */
  | { type: 'plan.delete'; seen_status: PlanStatus }
  | { type: 'race.start'; started_at: Instant; gun_at: Instant }
  | { type: 'race.correct_start'; started_at: Instant; gun_at: Instant }
  /** Names the records that the user agreed to discard, so it cannot erase unseen ones. */
  | { type: 'race.return_to_draft'; seen_record_ids: string[] }
  | { type: 'race.end'; outcome: RaceOutcome }
  | { type: 'race.reopen' }
  /** The record takes the command's id. A correction or a move names what it replaces. */
  | {
      type: 'record.add';
      kind: RecordKind;
      station_id: string;
      at: Instant;
      source: RecordSource;
      replaces_record_ids: string[];
    }
  | { type: 'record.remove'; record_ids: string[] };

export interface CommandStamp {
  id: string;
  plan_id: string;
  /** By the device's clock: data, never ordering. */
  issued_at: Instant;
  issued_offline: boolean;
}

/** The race as the user saw it when they chose to erase it. */
export interface SeenRace {
  seen_started_at?: Instant | null;
  seen_record_ids?: string[];
}

/** A change as it waits in the outbox and travels to the server. It never changes once made. */
export type Command = PlanChange & CommandStamp & SeenRace;

export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export function issueCommand(change: PlanChange, plan: Plan | null, stamp: CommandStamp): Command {
  const erasesRace = change.type === 'plan.delete' || change.type === 'race.return_to_draft';
  if (!plan || !erasesRace) return { ...change, ...stamp };
  const seen_record_ids = recordsOf(plan).map(({ id }) => id);
  return { seen_record_ids, ...change, ...stamp, seen_started_at: plan.started_at };
}
