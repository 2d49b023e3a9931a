import type { Plan, StationRecord } from '../plan/types';
import { SYNC_LIMITS } from './limits';

/** Takes the records out and remembers them, so that a replay cannot put them back. */
export function withoutRecords(plan: Plan, records: StationRecord[]): Plan {
  const ids = records.map(({ id }) => id);
  const stays = ({ id }: StationRecord) => !ids.includes(id);
  return {
    ...plan,
    check_ins: plan.check_ins.filter(stays),
    departures: plan.departures.filter(stays),
    removed_record_ids: [...plan.removed_record_ids, ...ids].slice(-SYNC_LIMITS.rememberedRemovals),
  };
}
