import type { CheckIn, Departure, Plan, PlanSplit } from '@pace/core/plan/types';
import type { PlanTag } from '@pace/core/sync/protocol';
import type { Verdict } from '@pace/core/sync/verdicts';
import type { ColumnType } from 'kysely';

/** The named fields are written as instants and read as dates. */
type WithTimestamps<Fields, Key extends keyof Fields> = Omit<Fields, Key> & {
  [K in Key]: ColumnType<Date | Extract<Fields[K], null>, Fields[K], Fields[K]>;
};

type PlanFields = WithTimestamps<
  Omit<Plan, 'splits' | 'check_ins' | 'departures'>,
  'gun_at' | 'started_at' | 'finished_at' | 'updated_at'
>;

interface PlansTable extends PlanFields {
  owner_id: string;
  course_id: string;
  tag: ColumnType<number, PlanTag, PlanTag>;
  deleted: boolean;
}

export interface SyncTables {
  plans: PlansTable;
  plan_splits: PlanSplit & { plan_id: string };
  check_ins: WithTimestamps<CheckIn, 'arrived_at' | 'recorded_at'>;
  departures: WithTimestamps<Departure, 'left_at' | 'recorded_at'>;
  command_receipts: { owner_id: string; plan_id: string; command_id: string; verdict: Verdict };
  stream_tickets: { ticket_hash: string; session_id: string; expires_at: Date };
}
