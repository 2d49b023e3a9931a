import type {
  PlanContent,
  PlanCourse,
  PlanStatus,
  RaceOutcome,
  RecordKind,
  RecordSource,
} from '../plan/types';
import type { Instant } from '../time/types';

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

/** A change as it waits in the outbox and travels to the server. It never changes once made. */
export type Command = PlanChange & {
  id: string;
  plan_id: string;
  /** By the device's clock: data, never ordering. */
  issued_at: Instant;
  issued_offline: boolean;
};
