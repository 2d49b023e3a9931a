import { summarizePlan } from '@pace/core/plan/summary';
import type { Plan, PlanSummary, Recorder } from '@pace/core/plan/types';
import { replayCommands } from '@pace/core/sync/applyCommand';
import type { Command } from '@pace/core/sync/commands';
import type { Refusal } from '@pace/core/sync/verdicts';
import { readConfirmed } from './confirmedPlans';
import { readSeenPlan } from './outbox';
import type { PlanDatabase } from './tables';
import type { LocalPlan } from './types';

/** What the device knows of one plan id, which may be nothing. */
export interface PlanState extends Omit<LocalPlan, 'plan'> {
  id: string;
  plan: Plan | null;
}

export async function readPlanStates(
  db: PlanDatabase,
  planIds: string[],
  recorder: Recorder,
): Promise<PlanState[]> {
  if (planIds.length === 0) return [];
  const confirmedPlans = await readConfirmed(db, planIds);
  const waiting = await db
    .selectFrom('outbox')
    .select(['plan_id', 'refusal', 'command'])
    .where('plan_id', 'in', planIds)
    .where('state', '!=', 'refused')
    .orderBy('seq')
    .execute();
  const states: PlanState[] = [];
  for (const id of planIds) {
    const rows = waiting.filter((row) => row.plan_id === id);
    const queued = rows.map(({ command }) => JSON.parse(command) as Command);
    const base =
      confirmedPlans.find((plan) => plan.id === id) ?? (await readFormerPlan(db, queued));
    const hold = rows.find(({ refusal }) => refusal !== null)?.refusal;
    const heldReason = hold ? (JSON.parse(hold) as Refusal).message : null;
    states.push({ id, plan: replayCommands(base, queued, recorder), queued, heldReason });
  }
  return states;
}

export async function readPlanState(
  db: PlanDatabase,
  planId: string,
  recorder: Recorder,
): Promise<PlanState> {
  const [state] = await readPlanStates(db, [planId], recorder);
  return state!;
}

/** A race stays on screen while its commands wait, even if its plan was deleted elsewhere. */
async function readFormerPlan(db: PlanDatabase, [first]: Command[]): Promise<Plan | null> {
  return first && first.type !== 'plan.create' ? readSeenPlan(db, first.id) : null;
}

export async function readSummaries(db: PlanDatabase): Promise<PlanSummary[]> {
  const rows = await db.selectFrom('plan_summaries').select('summary').execute();
  return rows.map(({ summary }) => JSON.parse(summary) as PlanSummary);
}

export async function storeSummary(trx: PlanDatabase, { id, plan }: PlanState): Promise<void> {
  if (!plan) {
    await trx.deleteFrom('plan_summaries').where('id', '=', id).execute();
    return;
  }
  const row = { id, status: plan.status, summary: JSON.stringify(summarizePlan(plan)) };
  await trx.replaceInto('plan_summaries').values(row).execute();
}

export async function isAnotherPlanLive(db: PlanDatabase, planId: string): Promise<boolean> {
  const other = await db
    .selectFrom('plan_summaries')
    .select('id')
    .where('status', '=', 'live')
    .where('id', '!=', planId)
    .executeTakeFirst();
  return other !== undefined;
}
