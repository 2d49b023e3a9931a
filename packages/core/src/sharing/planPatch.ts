import type { CheckIn, Departure, Plan } from '../plan/types';
import type { PlanTag } from '../sync/protocol';
import { inTimeOrder, type TimeRecord } from '../sync/records';

/** A record never changes, so it can only come or go. */
export interface RecordChanges<Kind extends TimeRecord> {
  added: Kind[];
  removed_ids: string[];
}

/** What differs between two states of a plan. It holds results, so applying it needs no rules. */
export interface PlanPatch {
  /** The only state that it may be applied to. */
  from_tag: PlanTag;
  fields: Partial<Omit<Plan, 'check_ins' | 'departures'>>;
  check_ins: RecordChanges<CheckIn>;
  departures: RecordChanges<Departure>;
}

function without<Kind extends TimeRecord>(records: Kind[], ids: string[]): Kind[] {
  const unwanted = new Set(ids);
  return records.filter(({ id }) => !unwanted.has(id));
}

const idsOf = (records: TimeRecord[]): string[] => records.map(({ id }) => id);

export function diffRecords<Kind extends TimeRecord>(
  before: Kind[],
  after: Kind[],
): RecordChanges<Kind> {
  return {
    added: without(after, idsOf(before)),
    removed_ids: idsOf(without(before, idsOf(after))),
  };
}

export function diffPlans(from_tag: PlanTag, before: Plan, after: Plan): PlanPatch {
  const { check_ins, departures, ...fields } = after;
  const changed = Object.entries(fields).filter(
    ([key, value]) => value !== before[key as keyof Plan],
  );
  return {
    from_tag,
    fields: Object.fromEntries(changed),
    check_ins: diffRecords(before.check_ins, check_ins),
    departures: diffRecords(before.departures, departures),
  };
}

function patchRecords<Kind extends TimeRecord>(
  records: Kind[],
  changes: RecordChanges<Kind>,
): Kind[] {
  return inTimeOrder([...without(records, changes.removed_ids), ...changes.added]);
}

export function applyPatch(plan: Plan, patch: PlanPatch): Plan {
  return {
    ...plan,
    ...patch.fields,
    check_ins: patchRecords(plan.check_ins, patch.check_ins),
    departures: patchRecords(plan.departures, patch.departures),
  };
}
