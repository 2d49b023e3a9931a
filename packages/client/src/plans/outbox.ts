import type { Plan, Recorder } from '@pace/core/plan/types';
import { applyCommand } from '@pace/core/sync/applyCommand';
import type { Command } from '@pace/core/sync/commands';
import { findCommandFault } from '@pace/core/sync/commandSchema';
import type { Outcome, Refusal, Verdict } from '@pace/core/sync/verdicts';
import type { PlanDatabase } from './tables';

/** The rules refuse a change. The message is fit to show to the user. */
export class RefusedError extends Error {
  override name = 'RefusedError';

  constructor({ message }: Refusal) {
    super(message);
  }
}

async function addToOutbox(trx: PlanDatabase, command: Command, seenPlan: Plan): Promise<void> {
  const { id, plan_id, type } = command;
  const texts = { command: JSON.stringify(command), seen_plan: JSON.stringify(seenPlan) };
  await trx
    .insertInto('outbox')
    .values({ id, plan_id, type, state: 'queued', ...texts })
    .execute();
}

/** The plan as the device showed it when the command was made. */
export async function readSeenPlan(db: PlanDatabase, commandId: string): Promise<Plan> {
  const row = await db
    .selectFrom('outbox')
    .select('seen_plan')
    .where('id', '=', commandId)
    .executeTakeFirstOrThrow();
  return JSON.parse(row.seen_plan) as Plan;
}

/** Queues the command if the rules allow it on this plan. */
export async function tryToQueue(
  trx: PlanDatabase,
  plan: Plan | null,
  command: Command,
  recorder: Recorder,
): Promise<Outcome> {
  const outcome = findCommandFault(command) ?? applyCommand(plan, command, recorder);
  const seenPlan = outcome.verdict === 'applied' && (plan ?? outcome.plan);
  if (seenPlan) await addToOutbox(trx, command, seenPlan);
  return outcome;
}

export async function keepRefused(
  trx: PlanDatabase,
  command: Command,
  seenPlan: Plan,
  refusal: Refusal,
): Promise<void> {
  await addToOutbox(trx, command, seenPlan);
  await storeVerdict(trx, command, refusal);
}

/** `false` if another tab has removed them already. */
export async function removeFromOutbox(trx: PlanDatabase, commands: Command[]): Promise<boolean> {
  const ids = commands.map(({ id }) => id);
  const removed = await trx.deleteFrom('outbox').where('id', 'in', ids).returning('id').execute();
  return removed.length > 0;
}

export async function storeVerdict(
  trx: PlanDatabase,
  command: Command,
  verdict: Verdict,
): Promise<void> {
  if (verdict.verdict === 'applied') {
    await removeFromOutbox(trx, [command]);
    return;
  }
  await trx
    .updateTable('outbox')
    .set({
      state: verdict.verdict === 'held' ? 'held' : 'refused',
      refusal: JSON.stringify(verdict),
    })
    .where('id', '=', command.id)
    .where('state', '!=', 'refused')
    .execute();
  // An edit includes the refused edit that it was built on, so a run of them is one decision.
  if (verdict.verdict === 'conflict' && command.type === 'plan.edit') {
    await trx
      .deleteFrom('outbox')
      .where('id', '=', command.base_edit_id)
      .where('state', '=', 'refused')
      .execute();
  }
}
