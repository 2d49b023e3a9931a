import type { Command } from '@pace/core/sync/commands';
import { SYNC_LIMITS } from '@pace/core/sync/limits';
import type { PushReply } from '@pace/core/sync/protocol';
import { readVersions, storeUnlessOvertaken } from '../plans/confirmedPlans';
import { readPlanStates, type PlanState } from '../plans/localPlans';
import { storeVerdict } from '../plans/outbox';
import type { Replica } from '../plans/replica';
import type { PlanDatabase } from '../plans/tables';
import type { Monitoring } from '../platform/monitoring';
import type { Step } from './sender';

/** Sends one plan's commands. It throws as `sendRequest` does. */
export type PushCommands = (planId: string, commands: Command[]) => Promise<PushReply>;

/** Even with a browser's headers, a request during a race stays under 2 kB. */
const LIVE_BATCH_CHARS = 1100;
const USUAL_BATCH_CHARS = 16_000;
const MOST_BYTES_PER_CHAR = 3;

function batchChars({ plan, heldReason }: PlanState): number {
  if (plan?.status === 'live') return LIVE_BATCH_CHARS;
  // A held race is let in only when the server sees its start and its end together.
  return heldReason ? SYNC_LIMITS.requestBytes / MOST_BYTES_PER_CHAR : USUAL_BATCH_CHARS;
}

/** Always from the head of the queue, so that not even a late request is out of order. */
function nextBatch(state: PlanState): Command[] {
  let roomChars = batchChars(state);
  return state.queued.slice(0, SYNC_LIMITS.commandsPerRequest).filter((command, index) => {
    roomChars -= JSON.stringify(command).length;
    return index === 0 || roomChars >= 0;
  });
}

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

export interface PushSteps {
  live: Step[];
  others: Step[];
}

export async function listPushSteps(
  replica: Replica,
  push: PushCommands,
  monitoring: Monitoring,
): Promise<PushSteps> {
  async function pushBatch(planId: string): Promise<boolean> {
    const [[state], [asked]] = await replica.read(
      async (db) =>
        [
          await readPlanStates(db, [planId], replica.recorder),
          await readVersions(db, [planId]),
        ] as const,
    );
    if (!state || !asked || state.queued.length === 0) return false;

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
