import type { Command } from '@pace/core/sync/commands';
import type { PushReply } from '@pace/core/sync/protocol';
import { readVersions, storeUnlessOvertaken } from '../plans/confirmedPlans';
import { readPlanState } from '../plans/localPlans';
import { storeVerdict } from '../plans/outbox';
import type { Replica } from '../plans/replica';
import type { PlanDatabase } from '../plans/tables';
import type { Monitoring } from '../platform/monitoring';
import { nextBatch } from './batches';
import type { Step } from './sender';

/** Sends one plan's commands. It throws as `sendRequest` does. */
export type PushCommands = (planId: string, commands: Command[]) => Promise<PushReply>;

function readWaitingPlans(db: PlanDatabase) {
  return db
    .selectFrom('outbox')
    .leftJoin('confirmed_plans', 'confirmed_plans.id', 'plan_id')
    .leftJoin('plan_summaries', 'plan_summaries.id', 'plan_id')
    .select(['plan_id', 'plan_summaries.status', 'confirmed_plans.status as confirmed_status'])
    .where('state', '!=', 'refused')
    .groupBy('plan_id')
    .orderBy(({ fn }) => fn.min('seq'))
    .execute();
}

interface PushSteps {
  live: Step[];
  others: Step[];
}

export async function listPushSteps(
  replica: Replica,
  push: PushCommands,
  monitoring: Monitoring,
): Promise<PushSteps> {
  async function pushBatch(planId: string): Promise<boolean> {
    const [state, [asked]] = await replica.read(
      async (db) =>
        [
          await readPlanState(db, planId, replica.recorder),
          await readVersions(db, [planId]),
        ] as const,
    );
    if (!asked || state.queued.length === 0) return false;

    const batch = nextBatch(state);
    const { verdicts, current } = await push(planId, batch);
    const isStillHeld = state.heldReason !== null && verdicts[0]?.verdict === 'held';
    // Storing no news would wake the other tabs, and they this one, for as long as it is held.
    if (isStillHeld && (current?.tag ?? null) === asked.tag) return false;

    await replica.write(async (trx, touch) => {
      if (!(await storeUnlessOvertaken(trx, asked, current))) return;
      touch(planId);
      for (const [index, command] of batch.entries()) {
        const verdict = verdicts[index];
        if (!verdict) throw new Error('The server gave no verdict on a command');
        await storeVerdict(trx, command, verdict);
      }
    });
    if (verdicts.some(({ verdict }) => verdict === 'rejected')) {
      const context = { kind: 'sync', planStatus: state.plan?.status } as const;
      monitoring.report(new Error('The server rejected a command'), context);
    }
    return true;
  }

  const steps: PushSteps = { live: [], others: [] };
  for (const { plan_id, status, confirmed_status } of await replica.read(readWaitingPlans)) {
    const step = { run: () => pushBatch(plan_id), planStatus: status ?? undefined };
    // The end of the race that the server holds to be live must go ahead of the next one's start.
    if (confirmed_status === 'live') steps.live.unshift(step);
    else steps[status === 'live' ? 'live' : 'others'].push(step);
  }
  return steps;
}
